import pytest
from sqlalchemy import delete, insert

from beltround.alerts.models import AlertRecipientModel
from tests.support.administration import update_memberships, update_user
from tests.support.api import assert_problem, sign_in_as
from tests.support.records import create_event


def get_recipients_path(site):
    return f"/sites/{site.site_id}/alert-recipients"


def test_lists_entered_recipients_then_planners(admin, site, other_site, contacts):
    pages = admin.list_pages(get_recipients_path(site), limit=3)
    recipients = [recipient for page in pages for recipient in page]
    assert [item["source"] for item in recipients] == ["entered"] * 2 + ["planner"] * 2
    assert [(item["name"], item["phone"], item["email"]) for item in recipients] == [
        (contact.name, contact.phone, contact.email) for contact in contacts
    ]


@pytest.mark.parametrize("user_key", ["technician", "planner"])
def test_only_admins_list_recipients(client, site, user_key):
    response = sign_in_as(client, site, user_key).get(get_recipients_path(site))
    assert_problem(response, 403, "forbidden")


def test_deactivated_planner_is_not_alerted(technician, planner, run_sql, deliver_alerts, inbox):
    run_sql(update_user(planner.user, is_active=False))
    create_event(technician, "critical")
    deliver_alerts()
    assert len(inbox.recipients) == 3
    assert planner.user.email not in inbox.recipients


def test_planner_without_a_phone_gets_only_an_email(technician, planner, run_sql):
    run_sql(update_memberships(planner.user, phone=None))
    alert = create_event(technician, "critical")["alert"]
    assert (alert["recipientCount"], alert["deliveryCount"]) == (4, 7)


def test_each_address_is_alerted_once(technician, planner, site, run_sql):
    contact = {"name": "Planning", "phone": planner.user.phone, "email": planner.user.email.upper()}
    run_sql(insert(AlertRecipientModel).values(site_id=site.site_id, **contact))
    alert = create_event(technician, "critical")["alert"]
    assert (alert["recipientCount"], alert["deliveryCount"]) == (4, 8)


def test_site_without_recipients_shows_as_not_alerted(technician, site, run_sql):
    run_sql(delete(AlertRecipientModel).where(AlertRecipientModel.site_id == site.site_id))
    for user_key in ("planner", "secondPlanner"):
        run_sql(update_user(site.users[user_key], is_active=False))
    assert create_event(technician, "critical")["alert"]["state"] == "not_alerted"
