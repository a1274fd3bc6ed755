"""The API with development redirect URIs, CORS and the /dev routes."""

from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from beltround.accounts.oauth.clients import OAuthConfig, build_oauth_config
from beltround.app import create_app
from dev.router import router
from dev.settings import load_dev_settings

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d{1,5})?"
DEV_REDIRECT_URI_PATTERNS = [r"exp://[\w.:-]+(/[!-~]*)?", LOOPBACK_ORIGIN_PATTERN + r"(/[!-~]*)?"]


def create_dev_app() -> FastAPI:
    settings = load_dev_settings()
    oauth_config = OAuthConfig(
        clients=[
            replace(
                client,
                redirect_uri_patterns=[*client.redirect_uri_patterns, *DEV_REDIRECT_URI_PATTERNS],
            )
            for client in build_oauth_config(settings).clients
        ],
        # A phone reaches this machine by its network address, a browser by localhost.
        get_issuer=lambda request: str(request.base_url).rstrip("/"),
    )
    app = create_app(settings, oauth_config)
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
