from fastapi import APIRouter

from beltround.accounts.caller import CallerDep
from beltround.core.schemas import Id
from beltround.sync import service
from beltround.sync.schemas import SiteBundle

router = APIRouter(tags=["sync"])


@router.get("/sites/{site_id}/bundle")
def get_site_bundle(site_id: Id, caller: CallerDep) -> SiteBundle:
    with caller.begin(is_snapshot=True) as (session, user):
        return service.get_site_bundle(session, user, site_id)
