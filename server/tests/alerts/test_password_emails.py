from aiosmtplib import SMTPResponseException
from sqlalchemy import select

from beltround.alerts.email import SmtpMailer
from beltround.alerts.models import AlertDeliveryModel
from tests.support.users import find_link_url, get_users_path, invite_user, post_password


def request_link(client, email):
    client.post("/password/forgot", data={"email": email})


def read_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def test_invitation_names_the_site_and_carries_the_link(admin, deliver_alerts, inbox):
    invitation = invite_user(admin)
    deliver_alerts()
    [message] = inbox.messages
    assert message["To"] == invitation["user"]["email"]
    assert "as a technician at Test Site" in read_body(message)
    assert find_link_url(read_body(message)) == invitation["passwordLink"]["url"]


def test_invitation_escapes_names_in_html(admin, site, deliver_alerts, inbox):
    admin.put(f"/sites/{site.site_id}", {"name": "<u>Pit</u>", "timezone": "UTC"})
    invite_user(admin, name="<u>Name</u>")
    deliver_alerts()
    body = read_body(inbox.messages[0], "html")
    assert "<u>" not in body
    assert "&lt;u&gt;Pit" in body


def test_user_list_shows_that_email_is_not_configured(admin, site, deliver_alerts):
    invite_user(admin)
    deliver_alerts(smtp_host=None)
    assert admin.list_items(get_users_path(site))[-1]["linkEmailStatus"] == "not_configured"


def test_replaced_link_is_not_sent(admin, site, deliver_alerts, inbox):
    user = invite_user(admin)["user"]
    link = admin.post(f"{get_users_path(site, user['id'])}/password-links").json()
    deliver_alerts()
    assert [find_link_url(read_body(message)) for message in inbox.messages] == [link["url"]]


def test_stored_error_holds_no_link(admin, deliver_alerts, run_sql, monkeypatch):
    async def quote_message(_mailer, _to, email):
        raise SMTPResponseException(554, f"Blocked URL {find_link_url(email.text)}")

    monkeypatch.setattr(SmtpMailer, "send_email", quote_message)
    email = invite_user(admin)["user"]["email"]
    deliver_alerts()
    [last_error] = run_sql(select(AlertDeliveryModel.last_error).filter_by(address=email))
    assert "/password/set?token=[redacted]" in last_error


def test_forgotten_password_email_sets_a_password(client, technician, deliver_alerts, inbox):
    request_link(client, technician.user.email.upper())
    deliver_alerts()
    assert post_password(client, find_link_url(read_body(inbox.messages[0]))).status_code == 200


def test_forgotten_password_sends_three_emails_an_hour(client, technician, deliver_alerts, inbox):
    for _ in range(5):
        request_link(client, technician.user.email)
    deliver_alerts()
    assert len(inbox.messages) == 3


def test_deactivated_user_gets_no_email(client, admin, technician, deliver_alerts, inbox):
    admin.post(f"{get_users_path(admin.site, technician.user.id)}/deactivate")
    request_link(client, technician.user.email)
    deliver_alerts()
    assert inbox.messages == []
