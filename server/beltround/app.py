"""Builds the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from beltround.accounts.oauth.clients import OAuthConfig, build_oauth_config
from beltround.accounts.oauth.router import router as oauth_router
from beltround.accounts.password_links.router import router as password_router
from beltround.alerts.queue import AlertQueue
from beltround.api import api_router
from beltround.core.body_limit import BodyLimitMiddleware
from beltround.core.broker import create_celery
from beltround.core.database import Database
from beltround.core.logs import RequestLogMiddleware
from beltround.core.problems import register_problem_handlers
from beltround.core.security_headers import SecurityHeadersMiddleware
from beltround.core.settings import Settings, load_settings
from beltround.inspections.intake import InspectionIntake
from beltround.live.hub import ChangeHub
from beltround.live.router import router as live_router
from beltround.photos.router import UPLOAD_BODY_LIMIT
from beltround.register_import.router import IMPORT_BODY_LIMIT, IMPORT_PATH_PATTERN
from beltround.web.assets import mount_assets
from beltround.web.portal import mount_portal

# At the default of 700, a collection runs for every second request.
GC_ALLOCATION_THRESHOLD = 20_000


def create_app(settings: Settings, oauth_config: OAuthConfig | None = None) -> FastAPI:
    database = Database(settings)
    change_hub = ChangeHub(database.engine.url)
    alert_queue = AlertQueue(create_celery(settings), database)

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with change_hub.listen():
            yield
        alert_queue.close()
        database.engine.dispose()
        await database.batch_engine.dispose()

    app = FastAPI(
        lifespan=run_lifespan,
        openapi_url=None,
        # No exporter is installed, and FastAPI would look for one on each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.database = database
    app.state.change_hub = change_hub
    app.state.inspection_intake = InspectionIntake(database)
    app.state.oauth_config = oauth_config or build_oauth_config(settings)

    register_problem_handlers(app)
    body_limits = {"/photos": UPLOAD_BODY_LIMIT, IMPORT_PATH_PATTERN: IMPORT_BODY_LIMIT}
    app.add_middleware(BodyLimitMiddleware, limits_by_path_pattern=body_limits)
    # Level 9, the default, takes three times as long for a slightly smaller bundle.
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=6)

    app.include_router(api_router)
    app.include_router(oauth_router)
    app.include_router(password_router)
    app.include_router(live_router)
    mount_assets(app)
    mount_portal(app, settings.portal_directory)
    # Added last, so that they wrap the portal's middleware.
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    app = create_app(load_settings(Settings))
    # The garbage collector then skips the modules and routes, which live as long as the process.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
