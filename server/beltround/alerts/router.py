from fastapi import APIRouter

from beltround.accounts.access import ADMIN_ROLES, REVIEWER_ROLES
from beltround.accounts.caller import CallerDep
from beltround.alerts import alert_tests, recipients, reports, service
from beltround.alerts.schemas import (
    AlertDeliveryPage,
    AlertRecipient,
    AlertRecipientInput,
    AlertRecipientPage,
    AlertTest,
    AlertTestCreate,
)
from beltround.core.pagination import PageRequestDep
from beltround.core.schemas import Id

router = APIRouter(tags=["alerts"])


@router.get("/sites/{site_id}/alert-recipients")
def list_alert_recipients(
    site_id: Id, caller: CallerDep, page: PageRequestDep
) -> AlertRecipientPage:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return service.list_alert_recipients(session, user, site_id, page)


@router.post("/sites/{site_id}/alert-recipients", status_code=201)
def create_alert_recipient(
    site_id: Id, body: AlertRecipientInput, caller: CallerDep
) -> AlertRecipient:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return recipients.create_recipient(session, user, site_id, body)


@router.put("/alert-recipients/{recipient_id}")
def update_alert_recipient(
    recipient_id: Id, body: AlertRecipientInput, caller: CallerDep
) -> AlertRecipient:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return recipients.update_recipient(session, user, recipient_id, body)


@router.delete("/alert-recipients/{recipient_id}", status_code=204)
def delete_alert_recipient(recipient_id: Id, caller: CallerDep) -> None:
    with caller.begin(ADMIN_ROLES) as (session, user):
        recipients.delete_recipient(session, user, recipient_id)


@router.post("/sites/{site_id}/alert-tests", status_code=201)
def create_alert_test(site_id: Id, body: AlertTestCreate, caller: CallerDep) -> AlertTest:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return alert_tests.create_alert_test(session, user, site_id, body)


@router.get("/alert-tests/{alert_test_id}")
def get_alert_test(alert_test_id: Id, caller: CallerDep) -> AlertTest:
    with caller.begin(ADMIN_ROLES) as (session, user):
        return alert_tests.get_alert_test(session, user, alert_test_id)


@router.get("/events/{event_id}/deliveries")
def list_event_deliveries(event_id: Id, caller: CallerDep) -> AlertDeliveryPage:
    with caller.begin(REVIEWER_ROLES) as (session, user):
        return reports.list_event_deliveries(session, user, event_id)
