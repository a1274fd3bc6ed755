"""The dependency through which an authenticated route opens its transaction."""

from collections.abc import Iterator, Set
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from beltround.accounts.access import ALL_ROLES, AuthenticatedUser, authenticate_users
from beltround.accounts.models import Role
from beltround.accounts.tokens import AccessToken, decode_access_token
from beltround.core.database import Database
from beltround.core.dependencies import get_database, get_settings
from beltround.core.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class Caller:
    """The holder of a valid access token.

    The route opens the transaction itself, instead of receiving a session from a dependency. A
    request then uses one worker thread once, and never holds a connection while it waits for one.
    """

    database: Database
    token: AccessToken

    @contextmanager
    def begin(
        self, roles: Set[Role] = ALL_ROLES, *, is_snapshot: bool = False
    ) -> Iterator[tuple[Session, AuthenticatedUser]]:
        """Authenticate, require one of `roles`, and commit when the block ends without an error.

        With `is_snapshot`, every statement reads the same state of the database.
        """
        with self.database.sessions.begin() as session:
            if is_snapshot:
                session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            [user] = authenticate_users(session, [self.token.family_id])
            if user.role not in roles:
                raise ApiError(ErrorCode.FORBIDDEN)
            yield session, user


async def get_caller(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    token = decode_access_token(await get_settings(request), credentials.credentials)
    return Caller(await get_database(request), token)


CallerDep = Annotated[Caller, Depends(get_caller)]
