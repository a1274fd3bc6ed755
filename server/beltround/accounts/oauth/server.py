"""Authlib's authorization server, bound to one request and its transaction."""

from datetime import timedelta
from typing import Any

from authlib.oauth2.rfc6749 import AuthorizationServer
from fastapi import Response
from fastapi.responses import JSONResponse
from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.accounts.oauth import grants
from beltround.accounts.oauth.clients import Client
from beltround.accounts.oauth.request import OAuthRequest
from beltround.accounts.oauth.store import issue_refresh_token
from beltround.accounts.tokens import encode_access_token, encode_id_token
from beltround.core.settings import Settings


class OAuthServer(AuthorizationServer[Client, UserModel, Response]):
    # Only registered redirect URIs receive errors, so none has to wait for a sign-in.
    defer_anonymous_errors = False

    def __init__(self, settings: Settings, session: Session, request: OAuthRequest) -> None:
        super().__init__()
        request.session = session
        self._settings = settings
        self._request = request
        self.register_grant(grants.CodeGrant, [grants.S256CodeChallenge()])
        self.register_grant(grants.RotatingRefreshGrant)
        self.register_endpoint(grants.FamilyRevocationEndpoint(session))
        self.register_token_generator("default", self._issue_tokens)

    def query_client(self, client_id: str) -> Client | None:
        clients = self._request.clients
        return next((client for client in clients if client.client_id == client_id), None)

    def create_oauth2_request(self, request: object) -> OAuthRequest:
        return self._request

    def handle_response(
        self, status: int | None, body: dict[str, Any] | str | None, headers: list[tuple[str, str]]
    ) -> Response:
        response_class = JSONResponse if isinstance(body, dict) else Response
        return response_class(body, status or 200, dict(headers))

    def save_token(self, token: dict[str, Any], request: object) -> None:
        """Do nothing: `_issue_tokens` stores the refresh token as it creates it."""

    def send_signal(self, name: str, *args: object, **kwargs: object) -> None:
        """Do nothing: Authlib's signals have no subscriber here."""

    def _issue_tokens(self, **_arguments: object) -> dict[str, Any]:
        settings, request = self._settings, self._request
        code, parent_token = request.authorization_code, request.refresh_token
        family = (code or parent_token).family
        tokens = {
            "token_type": "Bearer",
            "access_token": encode_access_token(settings, family.user_id, family.id),
            "expires_in": settings.access_token_lifetime_seconds,
            "refresh_token": issue_refresh_token(
                request.session,
                family,
                parent_id=parent_token.id if parent_token else None,
                lifetime=timedelta(days=settings.refresh_token_lifetime_days),
            ),
        }
        if family.scope:
            tokens["scope"] = family.scope
        if "openid" in family.scope.split():
            tokens["id_token"] = encode_id_token(
                settings,
                family.user,
                issuer=request.issuer,
                client_id=family.client_id,
                nonce=code.nonce if code else None,
            )
        return tokens
