"""Authlib's grants and revocation endpoint, on this server's tables."""

from datetime import UTC, datetime, timedelta
from typing import cast

from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, OAuth2Request, RefreshTokenGrant
from authlib.oauth2.rfc7009 import RevocationEndpoint
from authlib.oauth2.rfc7636 import CodeChallenge
from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.accounts.oauth import store
from beltround.accounts.oauth.clients import Client
from beltround.accounts.oauth.models import (
    AuthorizationCodeModel,
    RefreshTokenModel,
    TokenFamilyModel,
)
from beltround.accounts.oauth.request import OAuthRequest
from beltround.accounts.tokens import compute_digest

CODE_LIFETIME = timedelta(minutes=5)
PUBLIC_CLIENT_AUTH_METHODS = ["none"]
CODE_CHALLENGE_METHODS = ["S256"]


def _get_session(request: OAuth2Request[Client, UserModel]) -> Session:
    return cast(OAuthRequest, request).session


class S256CodeChallenge(CodeChallenge):
    """Refuses `plain`, which is also what a missing `code_challenge_method` means."""

    SUPPORTED_CODE_CHALLENGE_METHOD = CODE_CHALLENGE_METHODS


class CodeGrant(AuthorizationCodeGrant[Client, UserModel, AuthorizationCodeModel]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS

    def save_authorization_code(self, code: str, request: OAuth2Request[Client, UserModel]) -> None:
        parameters = request.payload.data
        family = TokenFamilyModel(
            user=request.user, client_id=request.client.client_id, scope=request.scope
        )
        _get_session(request).add(
            AuthorizationCodeModel(
                digest=compute_digest(code),
                family=family,
                redirect_uri=parameters["redirect_uri"],
                code_challenge=parameters["code_challenge"],
                code_challenge_method=parameters["code_challenge_method"],
                nonce=parameters.get("nonce"),
                expires_at=datetime.now(UTC) + CODE_LIFETIME,
            )
        )

    def query_authorization_code(self, code: str, client: Client) -> AuthorizationCodeModel | None:
        return store.authenticate_code(_get_session(self.request), code, client.client_id)

    def delete_authorization_code(self, authorization_code: AuthorizationCodeModel) -> None:
        # Kept until it expires, so that a second use is recognised.
        authorization_code.used_at = datetime.now(UTC)

    def authenticate_user(self, authorization_code: AuthorizationCodeModel) -> UserModel:
        return authorization_code.family.user


class RotatingRefreshGrant(RefreshTokenGrant[Client, UserModel, RefreshTokenModel]):
    TOKEN_ENDPOINT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    INCLUDE_NEW_REFRESH_TOKEN = True

    def authenticate_refresh_token(self, refresh_token: str) -> RefreshTokenModel | None:
        return store.authenticate_refresh_token(_get_session(self.request), refresh_token)

    def authenticate_user(self, refresh_token: RefreshTokenModel) -> UserModel:
        return refresh_token.family.user

    def revoke_old_credential(self, refresh_token: RefreshTokenModel) -> None:
        refresh_token.family.last_used_token_id = refresh_token.id


class FamilyRevocationEndpoint(RevocationEndpoint[Client, UserModel, RefreshTokenModel]):
    """Revoking a refresh token also ends the access tokens of its family."""

    CLIENT_AUTH_METHODS = PUBLIC_CLIENT_AUTH_METHODS
    SUPPORTED_TOKEN_TYPES = ("refresh_token",)

    def __init__(self, session: Session) -> None:
        super().__init__()
        self._session = session

    def query_token(self, token_string: str, token_type_hint: str) -> RefreshTokenModel | None:
        return store.find_refresh_token(self._session, token_string)

    def revoke_token(
        self, token: RefreshTokenModel, request: OAuth2Request[Client, UserModel]
    ) -> None:
        store.revoke_family(token.family)
