"""Logs as one JSON object per line, without credentials."""

import logging
import re
from time import perf_counter
from typing import Any

from pythonjsonlogger.json import JsonFormatter
from starlette.types import ASGIApp, Message, Receive, Scope, Send

request_logger = logging.getLogger("beltround.requests")

# A mail server that refuses a password email may quote its link in the reply.
LINK_TOKEN_PATTERN = re.compile(r"token=[\w.-]+")


def redact_link_tokens(text: str) -> str:
    return LINK_TOKEN_PATTERN.sub("token=[redacted]", text)


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "process", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        return redact_link_tokens(super().format(record))


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Below WARNING, uvicorn and httpx log whole URLs, and Authlib logs tokens.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"beltround": {"level": "INFO"}},
}


class RequestLogMiddleware:
    """Replaces uvicorn's access log, whose query strings hold codes and password link tokens."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at = perf_counter()
        fields = {
            "method": scope["method"],
            "path": scope["path"],
            "client_address": scope["client"][0] if scope["client"] else None,
            # An unhandled exception is answered outside this middleware.
            "status": 500,
        }

        async def send_and_record_status(message: Message) -> None:
            if message["type"] == "http.response.start":
                fields["status"] = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            fields["duration_ms"] = round((perf_counter() - started_at) * 1000, 1)
            request_logger.info("Request", extra=fields)
