import pytest
from sqlalchemy import delete

from beltround.alerts.delivery import claim_due_deliveries, send_deliveries
from beltround.alerts.messenger import create_messenger
from beltround.alerts.models import AlertDeliveryModel
from tests.support.message_servers import run_sms_gateway, run_smtp_server


@pytest.fixture(autouse=True)
def _delete_earlier_deliveries(run_sql):
    # A worker takes the due deliveries of every site.
    run_sql(delete(AlertDeliveryModel))


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def sms_gateway():
    with run_sms_gateway() as gateway:
        yield gateway


@pytest.fixture
def worker_settings(settings, inbox, sms_gateway):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": inbox.port,
            "smtp_security": "none",
            "smtp_sender": "Beltround <alerts@example.com>",
            "sms_gateway_url": sms_gateway.url,
        }
    )


@pytest.fixture
def deliver_alerts(worker_settings, database):
    """Send one batch of due deliveries, as the worker's task does."""

    def deliver_alerts(**changed_settings):
        settings = worker_settings.model_copy(update=changed_settings)
        with database.sessions.begin() as session:
            deliveries = claim_due_deliveries(session)
        send_deliveries(settings, database, create_messenger(settings), deliveries)

    return deliver_alerts


@pytest.fixture
def contacts(site):
    return [*site.recipients, site.users["planner"], site.users["secondPlanner"]]
