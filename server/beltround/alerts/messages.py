"""Loads the wording of a delivery from what caused it: an event, a test or a password link."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from beltround.accounts.models import UserModel
from beltround.accounts.password_links.content import build_link_email
from beltround.accounts.password_links.models import PasswordLinkModel
from beltround.alerts.content import AlertContent, build_alert_content
from beltround.alerts.email import Email
from beltround.alerts.models import AlertDeliveryModel, AlertTestModel
from beltround.core.settings import Settings
from beltround.events.queries import load_event
from beltround.sites.models import SiteModel
from beltround.web.rendering import render_template


def load_contents(
    session: Session, settings: Settings, deliveries: Sequence[AlertDeliveryModel]
) -> dict[int, AlertContent]:
    """Return the content by delivery id. Deliveries with the same cause share one."""
    contents, contents_by_cause = {}, {}
    for delivery in deliveries:
        cause = (delivery.event_id, delivery.alert_test_id, delivery.password_link_id)
        if cause not in contents_by_cause:
            contents_by_cause[cause] = _load_content(session, settings, delivery)
        contents[delivery.id] = contents_by_cause[cause]
    return contents


def _load_content(
    session: Session, settings: Settings, delivery: AlertDeliveryModel
) -> AlertContent:
    if delivery.event_id:
        event = load_event(session, delivery.event_id)
        site = session.get_one(SiteModel, event.site_id)
        return build_alert_content(event, site, settings.public_url)
    if delivery.alert_test_id:
        alert_test = session.get_one(AlertTestModel, delivery.alert_test_id)
        return _build_test_content(session, alert_test)
    link = session.get_one(PasswordLinkModel, delivery.password_link_id)
    # A password link goes by email only.
    return AlertContent(sms_body="", email=build_link_email(session, settings, link))


def _build_test_content(session: Session, alert_test: AlertTestModel) -> AlertContent:
    site_name = session.get_one(SiteModel, alert_test.site_id).name
    sender_name = session.get_one(UserModel, alert_test.requested_by_id).name
    summary = (
        f"{sender_name} is checking that critical alerts for {site_name} reach you. "
        "No action is needed."
    )
    html = render_template("test_alert_email.html", summary=summary, site_name=site_name)
    return AlertContent(
        sms_body=f"Beltround TEST: {summary}",
        email=Email(subject=f"Test alert ({site_name})", text=f"TEST: {summary}\n", html=html),
    )
