"""Serves the portal's build at /portal/."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

PORTAL_PATH = "/portal"
SECURITY_HEADERS = {
    # Mantine writes style elements, and photos are shown from blob URLs.
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
}


class PortalHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not scope["path"].startswith(PORTAL_PATH):
            await self._app(scope, receive, send)
            return

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                # An asset's name holds a hash of its content; the page that names it must be fresh.
                is_asset = scope["path"].startswith(f"{PORTAL_PATH}/assets/")
                is_immutable = is_asset and message["status"] in (200, 304)
                cache_control = "max-age=31536000, immutable" if is_immutable else "no-cache"
                headers = MutableHeaders(scope=message)
                headers.update(SECURITY_HEADERS | {"Cache-Control": cache_control})
            await send(message)

        await self._app(scope, receive, send_with_headers)


def mount_portal(app: FastAPI, directory: Path) -> None:
    @app.get("/", include_in_schema=False)
    async def redirect_to_portal() -> RedirectResponse:
        return RedirectResponse(f"{PORTAL_PATH}/")

    # The API also runs without a portal build.
    if directory.is_dir():
        app.frontend(PORTAL_PATH, directory=directory, fallback="index.html")
    app.add_middleware(PortalHeadersMiddleware)
