import pytest

from tests.support.administration import add_membership, update_user
from tests.support.api import assert_problem, read_json, run_in_parallel
from tests.support.users import (
    get_users_path,
    invite_user,
    post_invitation,
    post_password,
    put_user,
)


def post_action(admin, user, action):
    return admin.post(f"{get_users_path(admin.site, user.id)}/{action}")


@pytest.fixture
def shared_user(technician, other_site, run_sql):
    run_sql(add_membership(technician.user, other_site))
    return technician.user


def test_invited_user_is_listed_with_a_lower_case_email(admin, site):
    invite_user(admin, email=f" New.{site.site_id}@Example.com ")
    user = admin.list_items(get_users_path(site))[-1]
    assert (user["email"], user["status"]) == (f"new.{site.site_id}@example.com", "invited")


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("0491 570 156", "+61491570156"),
        ("(08) 5550 1234", "+61855501234"),
        ("+61 (0)491-570-156", "+61491570156"),
        ("0011 1 202 555 0142", "+12025550142"),
        ("", None),
    ],
)
def test_stores_a_naturally_typed_phone_as_e164(admin, typed_phone, expected_phone):
    assert invite_user(admin, phone=typed_phone)["user"]["phone"] == expected_phone


@pytest.mark.parametrize("phone", ["0491 570 15", "call me", "+999 123", "08 5550 1234 ext 5"])
def test_rejects_an_unusable_phone(admin, phone):
    assert_problem(post_invitation(admin, phone=phone), 422, "invalid_phone")


@pytest.mark.parametrize("email", ["", "nobody", "a@example.com, b@example.com", "a@b\nBcc: c@d"])
def test_rejects_an_invalid_email(admin, email):
    assert_problem(post_invitation(admin, email=email), 422, "invalid_email")


def test_rejects_inviting_a_member_again(admin, technician):
    assert_problem(post_invitation(admin, email=technician.user.email), 409, "email_in_use")


def test_cannot_invite_to_a_site_of_another_admin(admin, other_site):
    assert_problem(post_invitation(admin, siteIds=[other_site.site_id]), 404, "not_found")


def test_existing_account_joins_unchanged_and_without_a_link(other_admin, technician, run_sql):
    run_sql(update_user(technician.user, is_email_confirmed=True))
    invitation = invite_user(other_admin, email=technician.user.email, name="Renamed")
    assert (invitation["user"]["name"], invitation["passwordLink"]) == ("Test Technician", None)
    assert len(technician.get("/me").json()["siteIds"]) == 2


def test_existing_account_does_not_join_with_an_unexpected_role(other_admin, admin):
    response = post_invitation(other_admin, email=admin.user.email, role="technician")
    assert_problem(response, 409, "email_in_use")


def test_joining_another_site_revokes_the_link_that_the_first_admin_saw(client, admin, other_admin):
    invitation = invite_user(admin)
    invite_user(other_admin, email=invitation["user"]["email"])
    assert post_password(client, invitation["passwordLink"]["url"]).status_code == 410


def test_site_added_by_an_edit_revokes_the_link_that_the_first_admin_saw(
    client, admin, other_admin, technician, site, other_site, run_sql
):
    link = post_action(admin, technician.user, "password-links").json()
    run_sql(add_membership(other_admin.user, site))
    body = {"siteIds": [site.site_id, other_site.site_id]}
    read_json(other_admin.put(get_users_path(site, technician.user.id), body))
    assert post_password(client, link["url"]).status_code == 410


def test_creating_a_site_revokes_the_link_that_another_admin_saw(client, admin, planner, run_sql):
    run_sql(update_user(planner.user, role="admin"))
    link = post_action(admin, planner.user, "password-links").json()
    read_json(planner.post("/sites", {"name": "New Site", "timezone": "UTC"}), 201)
    assert post_password(client, link["url"]).status_code == 410


def test_edit_that_adds_no_site_keeps_the_link(client, admin, technician):
    link = post_action(admin, technician.user, "password-links").json()
    read_json(put_user(admin, technician.user, name="Renamed"))
    assert post_password(client, link["url"]).status_code == 200


def test_role_change_applies_at_once(admin, technician):
    read_json(put_user(admin, technician.user, role="planner"))
    assert technician.get("/events").status_code == 200


def test_rejects_the_email_of_another_account(admin, technician, planner):
    assert_problem(put_user(admin, technician.user, email=planner.user.email), 409, "email_in_use")


def test_email_change_revokes_links(client, admin, technician):
    link = post_action(admin, technician.user, "password-links").json()
    put_user(admin, technician.user, email=f"new.{technician.user.email}")
    assert post_password(client, link["url"]).status_code == 410


def test_reactivation_does_not_revive_an_old_sign_in(admin, technician):
    post_action(admin, technician.user, "deactivate")
    assert post_action(admin, technician.user, "reactivate").json()["status"] == "active"
    assert_problem(technician.get("/me"), 401, "unauthenticated")


def test_deactivated_user_gets_no_link(admin, technician):
    post_action(admin, technician.user, "deactivate")
    assert_problem(post_action(admin, technician.user, "password-links"), 409, "user_deactivated")


@pytest.mark.parametrize(
    "details", [{"name": "Renamed"}, {"email": "renamed@example.com"}, {"role": "planner"}]
)
def test_cannot_edit_a_user_who_also_belongs_to_another_site(admin, shared_user, details):
    assert_problem(put_user(admin, shared_user, **details), 403, "user_shared")


@pytest.mark.parametrize("action", ["deactivate", "reactivate", "password-links"])
def test_cannot_act_on_a_user_who_also_belongs_to_another_site(admin, shared_user, action):
    assert_problem(post_action(admin, shared_user, action), 403, "user_shared")


def test_removing_a_shared_user_keeps_their_other_site(admin, technician, shared_user, other_site):
    read_json(put_user(admin, shared_user, site_ids=[]))
    assert technician.get("/me").json()["siteIds"] == [str(other_site.site_id)]


def test_list_hides_the_other_sites_of_a_shared_user(admin, site, shared_user):
    user = admin.list_items(get_users_path(site))[0]
    assert (user["siteIds"], user["isManageable"]) == ([str(site.site_id)], False)


def test_cannot_reach_a_user_of_another_site_through_an_own_site(admin, other_planner):
    assert_problem(put_user(admin, other_planner.user), 404, "not_found")


@pytest.mark.parametrize(
    "remove_admin",
    [
        lambda admin: put_user(admin, admin.user, role="planner"),
        lambda admin: put_user(admin, admin.user, site_ids=[]),
        lambda admin: post_action(admin, admin.user, "deactivate"),
    ],
    ids=["role", "membership", "deactivation"],
)
def test_site_keeps_its_last_admin(admin, site, remove_admin):
    assert_problem(remove_admin(admin), 409, "last_admin")
    assert admin.get(get_users_path(site)).status_code == 200


def test_two_admins_cannot_both_leave_at_once(admin, planner, run_sql):
    run_sql(update_user(planner.user, role="admin"))
    responses = run_in_parallel(
        lambda: put_user(admin, admin.user, site_ids=[]),
        lambda: put_user(planner, planner.user, site_ids=[]),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
