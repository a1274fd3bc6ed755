from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES
from beltround.accounts.caller import CallerDep
from beltround.alerts import service
from beltround.alerts.schemas import AlertRecipientPage
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id

router = APIRouter(tags=["alerts"])


@router.get("/sites/{site_id}/alert-recipients")
def list_alert_recipients(
    site_id: Id, caller: CallerDep, page: PageRequestDep
) -> AlertRecipientPage:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return service.list_alert_recipients(session, user, site_id, page)
