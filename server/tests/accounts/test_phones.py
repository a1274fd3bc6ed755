"""A site sends its SMS alerts only to numbers that its own administrators entered."""

import pytest

from tests.support.administration import add_membership, update_user
from tests.support.api import read_json
from tests.support.users import get_users_path, invite_user, put_user

NEW_PHONE = "+61491570156"


def get_alert_phone(admin, site, user):
    recipients = admin.list_items(f"/sites/{site.site_id}/alert-recipients")
    [phone] = [recipient["phone"] for recipient in recipients if recipient["email"] == user.email]
    return phone


def invite_planner(admin, user, **fields):
    return invite_user(admin, email=user.email, role="planner", **fields)


def put_planner(admin, user, sites, **details):
    read_json(put_user(admin, user, [site.site_id for site in sites], role="planner", **details))


@pytest.fixture
def user(planner, run_sql):
    run_sql(update_user(planner.user, is_email_confirmed=True))
    return planner.user


@pytest.fixture
def admin_of_both_sites(admin, other_site, run_sql):
    run_sql(add_membership(admin.user, other_site))
    return admin


@pytest.mark.parametrize("phone", [NEW_PHONE, None])
def test_joined_site_uses_the_phone_of_its_invitation(other_admin, other_site, user, phone):
    invite_planner(other_admin, user, phone=phone)
    assert get_alert_phone(other_admin, other_site, user) == phone


def test_first_site_keeps_its_phone_when_the_user_joins_another(admin, site, other_admin, user):
    invite_planner(other_admin, user, phone=NEW_PHONE)
    assert get_alert_phone(admin, site, user) == user.phone


def test_user_list_hides_the_phone_of_another_site(other_admin, other_site, user):
    invite_planner(other_admin, user)
    users = other_admin.list_items(get_users_path(other_site))
    assert [item["phone"] for item in users if item["email"] == user.email] == [None]


def test_edit_of_a_shared_user_changes_only_the_phone_of_the_own_site(
    admin, site, other_admin, other_site, user
):
    invite_planner(other_admin, user)
    put_planner(other_admin, user, [other_site], phone=NEW_PHONE)
    assert get_alert_phone(other_admin, other_site, user) == NEW_PHONE
    assert get_alert_phone(admin, site, user) == user.phone


def test_changed_phone_applies_to_every_site_of_the_admin(
    admin_of_both_sites, site, other_site, user, run_sql
):
    run_sql(add_membership(user, other_site))
    put_planner(admin_of_both_sites, user, [site, other_site], phone=NEW_PHONE)
    assert get_alert_phone(admin_of_both_sites, other_site, user) == NEW_PHONE


def test_unchanged_phone_does_not_replace_the_phone_of_another_site(
    admin_of_both_sites, other_admin, site, other_site, user
):
    invite_planner(other_admin, user, phone=NEW_PHONE)
    put_planner(admin_of_both_sites, user, [site, other_site], name="Renamed")
    assert get_alert_phone(other_admin, other_site, user) == NEW_PHONE


def test_site_added_by_an_edit_gets_the_submitted_phone(
    admin_of_both_sites, site, other_site, user
):
    put_planner(admin_of_both_sites, user, [site, other_site])
    assert get_alert_phone(admin_of_both_sites, other_site, user) == user.phone


def test_site_added_without_details_gets_no_phone(admin_of_both_sites, site, other_site, user):
    read_json(put_user(admin_of_both_sites, user, [site.site_id, other_site.site_id]))
    assert get_alert_phone(admin_of_both_sites, other_site, user) is None
