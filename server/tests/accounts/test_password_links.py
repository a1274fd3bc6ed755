import html
import re

import pytest
from sqlalchemy import func, update

from beltround.accounts.models import UserModel
from beltround.accounts.password_links.models import PasswordLinkModel
from beltround.accounts.password_links.service import set_password
from tests.support.api import assert_problem, run_in_parallel
from tests.support.locks import start_blocked_request
from tests.support.oauth import get_sign_in_page, post_credentials
from tests.support.users import NEW_PASSWORD, get_users_path, post_password


@pytest.fixture
def create_link_url(admin, user):
    path = f"{get_users_path(admin.site, user.id)}/password-links"
    return lambda: admin.post(path).json()["url"]


def follow_link(client, page, label):
    return client.get(html.unescape(re.search(f'href="([^"]+)">{label}', page.text)[1]))


def test_new_password_replaces_the_old_one(client, user, create_link_url):
    post_password(client, create_link_url())
    assert post_credentials(client, user.email, NEW_PASSWORD).status_code == 303
    assert post_credentials(client, user.email, user.password).status_code == 400


def test_old_password_works_until_the_link_is_used(client, user, create_link_url):
    create_link_url()
    assert post_credentials(client, user.email, user.password).status_code == 303


def test_opening_a_link_does_not_use_it(client, create_link_url):
    link_url = create_link_url()
    client.get(link_url)
    assert post_password(client, link_url).status_code == 200


def test_link_works_once_even_in_parallel(client, create_link_url):
    link_url = create_link_url()
    responses = run_in_parallel(*[lambda: post_password(client, link_url)] * 3)
    assert sorted(response.status_code for response in responses) == [200, 410, 410]


def test_expired_link_is_refused(client, create_link_url, run_sql):
    link_url = create_link_url()
    run_sql(update(PasswordLinkModel).values(expires_at=func.now()))
    assert post_password(client, link_url).status_code == 410


def test_newer_link_replaces_the_older(client, create_link_url):
    older_url = create_link_url()
    create_link_url()
    assert client.get(older_url).status_code == 410


def test_access_token_is_not_a_link_token(client, technician):
    assert client.get("/password/set", params={"token": technician.token}).status_code == 410


@pytest.mark.parametrize(
    ("password", "confirmation"), [("short", None), ("x" * 257, None), (NEW_PASSWORD, "different")]
)
def test_refused_password_leaves_the_link_usable(client, create_link_url, password, confirmation):
    link_url = create_link_url()
    assert post_password(client, link_url, password, confirmation).status_code == 400
    assert post_password(client, link_url).status_code == 200


def test_new_password_ends_existing_sign_ins(client, technician, create_link_url):
    post_password(client, create_link_url())
    assert_problem(technician.get("/me"), 401, "unauthenticated")


def test_old_password_fails_while_a_new_one_is_being_saved(client, database, user):
    with database.sessions() as session:
        set_password(
            session, session.get_one(UserModel, user.id), NEW_PASSWORD, is_email_confirmed=False
        )
        with start_blocked_request(
            session, lambda: post_credentials(client, user.email, user.password)
        ) as sign_in:
            session.commit()
    assert sign_in.result().status_code == 400


def test_new_password_lifts_the_sign_in_throttle(client, user, create_link_url):
    for _ in range(10):
        post_credentials(client, user.email, "wrong")
    post_password(client, create_link_url())
    assert post_credentials(client, user.email, NEW_PASSWORD).status_code == 303


def test_forgotten_password_page_does_not_reveal_accounts(client, user):
    def get_page_text(email):
        return client.post("/password/forgot", data={"email": email}).text.replace(email, "")

    assert get_page_text(user.email) == get_page_text("nobody@example.com")


def test_forgotten_password_request_keeps_an_earlier_link(client, user, create_link_url):
    link_url = create_link_url()
    client.post("/password/forgot", data={"email": user.email})
    assert client.get(link_url).status_code == 200


def test_forgotten_password_page_leads_back_to_the_same_sign_in(client):
    sign_in_page = get_sign_in_page(client)
    forgotten_password_page = follow_link(client, sign_in_page, "Forgot your password")
    assert follow_link(client, forgotten_password_page, "Back to sign-in").url == sign_in_page.url
