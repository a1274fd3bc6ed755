"""The JSON API's routes, and the OpenAPI document that describes them."""

from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from pydantic.alias_generators import to_camel

from beltround.accounts.router import router as accounts_router
from beltround.accounts.users.router import router as users_router
from beltround.alerts.router import router as alerts_router
from beltround.analytics.router import router as analytics_router
from beltround.core.health import router as health_router
from beltround.core.problems import PROBLEM_MEDIA_TYPE, Problem
from beltround.events.portal_router import router as portal_events_router
from beltround.events.router import router as events_router
from beltround.idlers.router import router as idlers_router
from beltround.inspection_templates.router import router as templates_router
from beltround.inspections.router import router as inspections_router
from beltround.photos.router import router as photos_router
from beltround.register.part_router import router as parts_router
from beltround.register.roller_router import router as rollers_router
from beltround.register.router import router as register_router
from beltround.register_import.router import router as register_import_router
from beltround.reports.router import router as reports_router
from beltround.schedules.router import router as schedules_router
from beltround.sites.router import router as sites_router
from beltround.sync.router import router as sync_router

ERROR_STATUS_RANGES = {"4XX": "The request was refused", "5XX": "The server failed; retry later"}

api_router = APIRouter(
    responses={
        status_range: {"model": Problem, "description": description}
        for status_range, description in ERROR_STATUS_RANGES.items()
    },
    # The operation id is the route function's name, so renaming one changes the generated types.
    generate_unique_id_function=lambda route: to_camel(route.name),
)
api_router.include_router(inspections_router)
api_router.include_router(idlers_router)
api_router.include_router(photos_router)
api_router.include_router(sync_router)
api_router.include_router(events_router)
api_router.include_router(accounts_router)
api_router.include_router(alerts_router)
api_router.include_router(health_router)
api_router.include_router(sites_router)
api_router.include_router(register_router)
api_router.include_router(register_import_router)
api_router.include_router(rollers_router)
api_router.include_router(parts_router)
api_router.include_router(templates_router)
api_router.include_router(reports_router)
api_router.include_router(users_router)
api_router.include_router(portal_events_router)
api_router.include_router(analytics_router)
api_router.include_router(schedules_router)


def build_openapi_document() -> dict[str, Any]:
    document = get_openapi(title="Beltround API", version="1.0.0", routes=api_router.routes)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            for status, response in operation["responses"].items():
                if status[0] not in "45":
                    continue
                # FastAPI files an extra response's model under the route's own media type.
                response["content"] = {PROBLEM_MEDIA_TYPE: response["content"]["application/json"]}
    return document
