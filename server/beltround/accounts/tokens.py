"""Signs and verifies tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from hashlib import sha256
from uuid import UUID

import jwt
from pydantic import SecretStr

from beltround.accounts.models import UserModel
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.settings import Settings

SIGNING_ALGORITHM = "HS256"
API_AUDIENCE = "beltround-api"


@dataclass(frozen=True)
class AccessToken:
    family_id: UUID
    expires_at: datetime


def compute_digest(value: str) -> str:
    return sha256(value.encode(errors="replace")).hexdigest()


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), SIGNING_ALGORITHM)


def encode_access_token(settings: Settings, user_id: int, family_id: UUID) -> str:
    return _sign_claims(settings, {"aud": API_AUDIENCE, "sub": str(user_id), "sid": str(family_id)})


def encode_id_token(
    settings: Settings, user: UserModel, *, issuer: str, client_id: str, nonce: str | None
) -> str:
    claims = {"iss": issuer, "aud": client_id, "sub": str(user.id), "name": user.name}
    return _sign_claims(settings, claims | ({"nonce": nonce} if nonce else {}))


def decode_access_token(settings: Settings, token: str) -> AccessToken:
    access_token = _verify_access_token(settings.secret_key, token)
    if access_token.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return access_token


@lru_cache(maxsize=1024)
def _verify_access_token(secret_key: SecretStr, token: str) -> AccessToken:
    """Cached, since a client sends one token many times. A cached token may have expired since."""
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            load_signing_key(secret_key),
            algorithms=[SIGNING_ALGORITHM],
            audience=API_AUDIENCE,
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None
    return AccessToken(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def _sign_claims(settings: Settings, claims: dict[str, str]) -> str:
    issued_at = datetime.now(UTC)
    expires_at = issued_at + timedelta(seconds=settings.access_token_lifetime_seconds)
    return jwt.encode(
        {**claims, "iat": issued_at, "exp": expires_at},
        load_signing_key(settings.secret_key),
        SIGNING_ALGORITHM,
    )
