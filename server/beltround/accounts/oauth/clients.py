"""The registered OAuth clients. Both are public: they hold no secret and must use PKCE."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from authlib.oauth2.rfc6749 import ClientMixin
from fastapi import Request

from beltround.core.settings import Settings

APP_CLIENT_ID = "beltround-app"
PORTAL_CLIENT_ID = "beltround-portal"
GRANT_TYPES = ("authorization_code", "refresh_token")
SCOPES = ("openid", "profile")


@dataclass(frozen=True)
class Client(ClientMixin):
    client_id: str
    redirect_uri_patterns: Sequence[str]

    def get_client_id(self) -> str:
        return self.client_id

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return " ".join(name for name in (scope or "").split() if name in SCOPES)

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return any(re.fullmatch(pattern, redirect_uri) for pattern in self.redirect_uri_patterns)

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type in GRANT_TYPES


@dataclass(frozen=True)
class OAuthConfig:
    clients: Sequence[Client]
    get_issuer: Callable[[Request], str]


def build_oauth_config(settings: Settings) -> OAuthConfig:
    return OAuthConfig(
        clients=[
            Client(APP_CLIENT_ID, [re.escape("beltround://auth")]),
            Client(PORTAL_CLIENT_ID, [re.escape(f"{settings.public_url}/portal/auth/callback")]),
        ],
        get_issuer=lambda _request: settings.public_url,
    )
