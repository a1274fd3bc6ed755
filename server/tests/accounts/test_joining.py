"""An existing account gains a site only if no other administrator can know its password."""

import pytest
from sqlalchemy import select

from beltround.accounts.models import UserModel
from beltround.accounts.password_links.service import set_password
from beltround.accounts.password_links.tokens import build_link_url
from beltround.alerts.models import AlertDeliveryModel
from tests.support.administration import add_membership, delete_memberships, update_user
from tests.support.api import assert_problem, read_json
from tests.support.locks import start_blocked_request
from tests.support.oauth import post_credentials
from tests.support.users import (
    NEW_PASSWORD,
    get_users_path,
    invite_user,
    post_invitation,
    post_password,
)


@pytest.fixture
def set_password_from_email(client, settings, run_sql):
    """Use the link in the newest email to an address."""

    def set_password_from_email(email):
        query = select(AlertDeliveryModel.password_link_id).filter_by(address=email)
        link_id = run_sql(query.order_by(AlertDeliveryModel.id))[-1]
        assert post_password(client, build_link_url(settings, link_id)).status_code == 200

    return set_password_from_email


@pytest.fixture
def confirmed_user(client, user, set_password_from_email):
    client.post("/password/forgot", data={"email": user.email})
    set_password_from_email(user.email)
    return user


def create_link_url(admin, user):
    path = f"{get_users_path(admin.site, user.id)}/password-links"
    return read_json(admin.post(path), 201)["url"]


def put_sites(admin, user, *sites):
    body = {"siteIds": [site.site_id for site in sites]}
    return admin.put(get_users_path(admin.site, user.id), body)


def put_details(admin, user, **fields):
    details = {"name": user.name, "email": user.email, "role": "technician"} | fields
    body = {"details": details, "siteIds": [admin.site.site_id]}
    read_json(admin.put(get_users_path(admin.site, user.id), body))


def assert_unconfirmed(response):
    assert_problem(response, 409, "email_unconfirmed")


def test_refuses_a_password_set_through_a_shown_invitation(client, admin, other_admin):
    invitation = invite_user(admin)
    post_password(client, invitation["passwordLink"]["url"])
    assert_unconfirmed(post_invitation(other_admin, email=invitation["user"]["email"]))


def test_refusal_names_the_remedy(other_admin, user):
    detail = post_invitation(other_admin, email=user.email).json()["detail"]
    assert "“Forgot your password?” on the sign-in page, then add them again" in detail


def test_forgotten_password_link_confirms_the_email(other_admin, confirmed_user):
    invitation = invite_user(other_admin, email=confirmed_user.email)
    assert invitation["user"]["siteIds"] == [str(other_admin.site.site_id)]


def test_unused_forgotten_password_link_confirms_nothing(client, other_admin, user):
    client.post("/password/forgot", data={"email": user.email})
    assert_unconfirmed(post_invitation(other_admin, email=user.email))


def test_shown_reset_link_clears_the_confirmation(client, admin, other_admin, confirmed_user):
    post_password(client, create_link_url(admin, confirmed_user))
    assert_unconfirmed(post_invitation(other_admin, email=confirmed_user.email))


def test_email_edit_clears_the_confirmation(admin, other_admin, confirmed_user):
    email = f"new.{confirmed_user.email}"
    put_details(admin, confirmed_user, email=email)
    assert_unconfirmed(post_invitation(other_admin, email=email))


def test_name_edit_keeps_the_confirmation(admin, other_admin, confirmed_user):
    put_details(admin, confirmed_user, name="Renamed")
    assert post_invitation(other_admin, email=confirmed_user.email).status_code == 201


def test_joining_revokes_a_shown_reset_link(client, admin, other_admin, confirmed_user):
    link_url = create_link_url(admin, confirmed_user)
    invite_user(other_admin, email=confirmed_user.email)
    assert post_password(client, link_url).status_code == 410


def test_account_without_a_password_is_confirmed_by_its_new_invitation(
    admin, other_admin, set_password_from_email, run_sql
):
    email = invite_user(admin)["user"]["email"]
    assert invite_user(other_admin, email=email)["passwordLink"] is None
    set_password_from_email(email)
    assert run_sql(select(UserModel.is_email_confirmed).filter_by(email=email)) == [True]


def test_refuses_a_password_that_is_set_during_the_invitation(admin, other_admin, database):
    invited = invite_user(admin)["user"]
    with database.sessions() as session:
        account = session.get_one(UserModel, int(invited["id"]))
        set_password(session, account, NEW_PASSWORD, is_email_confirmed=False)
        with start_blocked_request(
            session, lambda: post_invitation(other_admin, email=invited["email"])
        ) as invitation:
            session.commit()
    assert_unconfirmed(invitation.result())


def test_refuses_an_unconfirmed_account_without_sites(other_admin, user, run_sql):
    run_sql(delete_memberships(user))
    assert_unconfirmed(post_invitation(other_admin, email=user.email))


def test_refusal_of_a_deactivated_account_asks_for_reactivation(other_admin, user, run_sql):
    run_sql(update_user(user, is_active=False))
    assert "reactivated" in post_invitation(other_admin, email=user.email).json()["detail"]


def test_deactivated_account_without_sites_joins_without_its_password(
    client, other_admin, user, run_sql
):
    run_sql(update_user(user, is_active=False))
    run_sql(delete_memberships(user))
    invite_user(other_admin, email=user.email)
    read_json(other_admin.post(f"{get_users_path(other_admin.site, user.id)}/reactivate"))
    assert post_credentials(client, user.email, user.password).status_code == 400


def test_admin_of_all_its_sites_adds_an_unconfirmed_account(other_admin, site, user, run_sql):
    run_sql(add_membership(other_admin.user, site))
    assert post_invitation(other_admin, email=user.email).status_code == 201


def test_edit_cannot_add_a_site_to_an_unconfirmed_shared_account(
    admin, user, site, other_site, create_site, run_sql
):
    run_sql(add_membership(user, create_site()))
    run_sql(add_membership(admin.user, other_site))
    assert_unconfirmed(put_sites(admin, user, site, other_site))


@pytest.mark.parametrize(
    "remove_admin",
    [
        lambda admin, user: put_sites(admin, user),
        lambda admin, user: put_details(admin, user, role="planner"),
        lambda admin, user: admin.post(f"{get_users_path(admin.site, user.id)}/deactivate"),
    ],
    ids=["membership", "role", "deactivation"],
)
def test_removing_an_admin_revokes_only_the_links_that_they_saw(
    client, admin, planner, run_sql, remove_admin
):
    run_sql(update_user(planner.user, role="admin"))
    link_urls = [invite_user(inviter)["passwordLink"]["url"] for inviter in (planner, admin)]
    remove_admin(admin, planner.user)
    assert [client.get(link_url).status_code for link_url in link_urls] == [410, 200]


def test_admin_who_leaves_one_site_keeps_the_links_of_another(
    client, admin, other_admin, site, run_sql
):
    run_sql(add_membership(other_admin.user, site))
    link_url = invite_user(other_admin)["passwordLink"]["url"]
    read_json(put_sites(admin, other_admin.user))
    assert client.get(link_url).status_code == 200
