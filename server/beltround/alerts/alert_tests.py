"""Test alerts. They take the path of real ones, but are tried only once."""

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.alerts.models import AlertDeliveryModel, AlertTestModel
from beltround.alerts.reports import list_deliveries
from beltround.alerts.scheduling import schedule_alert_test
from beltround.alerts.schemas import AlertTest, AlertTestCreate
from beltround.alerts.service import load_all_recipients
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.sites.service import get_site


def create_alert_test(
    session: Session, user: AuthenticatedUser, site_id: int, body: AlertTestCreate
) -> AlertTest:
    recipients = load_all_recipients(session, get_site(session, user, site_id).id)
    if key := body.recipient:
        recipients = [item for item in recipients if (item.source, item.id) == (key.source, key.id)]
    if not recipients:
        raise build_not_found_error("recipient") if key else ApiError(ErrorCode.NO_RECIPIENTS)
    alert_test = AlertTestModel(site_id=site_id, requested_by_id=user.id)
    session.add(alert_test)
    session.flush()
    schedule_alert_test(session, alert_test.id, recipients)
    return get_alert_test(session, user, alert_test.id)


def get_alert_test(session: Session, user: AuthenticatedUser, alert_test_id: int) -> AlertTest:
    alert_test = user.require_site_row(session.get(AlertTestModel, alert_test_id), "test alert")
    deliveries = list_deliveries(session, AlertDeliveryModel.alert_test_id == alert_test_id)
    return AlertTest(id=alert_test.id, created_at=alert_test.created_at, deliveries=deliveries)
