"""These routes follow the OAuth RFCs, so the discovery document describes them, not OpenAPI."""

from fastapi import APIRouter, Response

from beltround.accounts.oauth import service
from beltround.accounts.oauth.clients import GRANT_TYPES, SCOPES
from beltround.accounts.oauth.grants import CODE_CHALLENGE_METHODS, PUBLIC_CLIENT_AUTH_METHODS
from beltround.accounts.oauth.request import OAuthRequestDep
from beltround.accounts.oauth.server import OAuthServer
from beltround.accounts.tokens import SIGNING_ALGORITHM
from beltround.core.dependencies import DatabaseDep, SettingsDep

router = APIRouter(include_in_schema=False)


@router.get("/.well-known/openid-configuration")
async def get_discovery_document(request: OAuthRequestDep) -> dict[str, object]:
    return {
        "issuer": request.issuer,
        "authorization_endpoint": f"{request.issuer}/oauth/authorize",
        "token_endpoint": f"{request.issuer}/oauth/token",
        "revocation_endpoint": f"{request.issuer}/oauth/revoke",
        "response_types_supported": ["code"],
        "grant_types_supported": GRANT_TYPES,
        "scopes_supported": SCOPES,
        "subject_types_supported": ["public"],
        "code_challenge_methods_supported": CODE_CHALLENGE_METHODS,
        "token_endpoint_auth_methods_supported": PUBLIC_CLIENT_AUTH_METHODS,
        "revocation_endpoint_auth_methods_supported": PUBLIC_CLIENT_AUTH_METHODS,
        "id_token_signing_alg_values_supported": [SIGNING_ALGORITHM],
    }


@router.api_route("/oauth/authorize", methods=["GET", "POST"])
def authorize(request: OAuthRequestDep, settings: SettingsDep, database: DatabaseDep) -> Response:
    with database.sessions.begin() as session:
        return service.authorize(settings, session, request)


@router.post("/oauth/token")
def issue_token(request: OAuthRequestDep, settings: SettingsDep, database: DatabaseDep) -> Response:
    # Authlib returns its errors instead of raising them, so a replay's revocation commits.
    with database.sessions.begin() as session:
        return OAuthServer(settings, session, request).create_token_response(request)


@router.post("/oauth/revoke")
def revoke_token(
    request: OAuthRequestDep, settings: SettingsDep, database: DatabaseDep
) -> Response:
    with database.sessions.begin() as session:
        return OAuthServer(settings, session, request).create_endpoint_response("revocation")
