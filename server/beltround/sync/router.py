from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Response

from beltround.accounts.caller import CallerDep
from beltround.core.schemas import MAX_BIGINT, Id
from beltround.core.spooling import SpooledResponse
from beltround.sync import service
from beltround.sync.schemas import SiteBundle

router = APIRouter(tags=["sync"])

SinceRevisionQuery = Annotated[
    int,
    Query(
        alias="sinceRevision",
        ge=0,
        le=MAX_BIGINT,
        description="The revision of the caller's copy. 0 asks for the full bundle.",
    ),
]


@router.get("/sites/{site_id}/bundle", response_model=SiteBundle)
def get_site_bundle(
    site_id: Id, caller: CallerDep, since_revision: SinceRevisionQuery = 0
) -> Response:
    with caller.begin(is_snapshot=True) as (session, user):
        write_bundle = partial(service.write_site_bundle, session, user, site_id, since_revision)
        return SpooledResponse(write_bundle, "application/json")
