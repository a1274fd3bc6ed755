"""Signs and verifies the token in a password link."""

from uuid import UUID

import jwt

from beltround.accounts.tokens import SIGNING_ALGORITHM, load_signing_key
from beltround.core.settings import Settings

LINK_AUDIENCE = "beltround-password"


def build_link_url(settings: Settings, link_id: UUID) -> str:
    claims = {"aud": LINK_AUDIENCE, "jti": link_id.hex}
    token = jwt.encode(claims, load_signing_key(settings.secret_key), SIGNING_ALGORITHM)
    return f"{settings.public_url}/password/set?token={token}"


def decode_link_id(settings: Settings, token: str) -> UUID | None:
    try:
        claims = jwt.decode(
            token.encode(errors="replace"),
            load_signing_key(settings.secret_key),
            algorithms=[SIGNING_ALGORITHM],
            audience=LINK_AUDIENCE,
        )
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["jti"])
