"""Limits the size of request bodies."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from beltround.core.errors import ApiError, ErrorCode

MEGABYTE = 1024 * 1024


class BodyLimit(NamedTuple):
    max_bytes: int
    error_code: ErrorCode


DEFAULT_BODY_LIMIT = BodyLimit(MEGABYTE, ErrorCode.BODY_TOO_LARGE)


class BodyLimitMiddleware:
    """Raises `ApiError` from `receive` once the declared or received size passes the limit.

    FastAPI's `max_body_size` is not used because it answers in plain text, which the app
    treats as a network error and retries.
    """

    def __init__(self, app: ASGIApp, limits_by_path_pattern: Mapping[str, BodyLimit]) -> None:
        self._app = app
        self._limits_by_path_pattern = limits_by_path_pattern

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        limit = self._get_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit.max_bytes:
                raise ApiError(limit.error_code)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise ApiError(limit.error_code)
            return message

        await self._app(scope, receive_within_limit, send)

    def _get_limit(self, path: str) -> BodyLimit:
        for pattern, limit in self._limits_by_path_pattern.items():
            if re.fullmatch(pattern, path):
                return limit
        return DEFAULT_BODY_LIMIT
