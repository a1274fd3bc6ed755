import re
from datetime import timedelta

import pytest
from sqlalchemy import func, insert, update

from beltround.accounts.models import SignInFailureModel
from beltround.accounts.sign_in import MAX_FAILURES_PER_CLIENT_ADDRESS, MAX_FAILURES_PER_EMAIL
from beltround.accounts.tokens import compute_digest
from tests.support.administration import update_user
from tests.support.api import assert_problem, run_in_parallel
from tests.support.environment import PUBLIC_URL
from tests.support.oauth import get_sign_in_page, parse_redirect_query, post_credentials


def insert_failures(email, failure_count):
    failure = {"email_digest": compute_digest(email), "client_address": "testclient"}
    return insert(SignInFailureModel).values([failure] * failure_count)


def test_discovery_names_the_public_url_whatever_the_host_header(client):
    response = client.get("/.well-known/openid-configuration", headers={"Host": "other.example"})
    assert response.json()["token_endpoint"] == f"{PUBLIC_URL}/oauth/token"


def test_page_has_labelled_fields(client):
    page = get_sign_in_page(client).text
    assert re.findall(r'<label for="(\w+)">(\w+)<', page) == [
        ("email", "Email"),
        ("password", "Password"),
    ]


def test_page_cannot_be_framed(client):
    assert "frame-ancestors 'none'" in get_sign_in_page(client).headers["content-security-policy"]


def test_serves_the_font_that_the_style_sheet_names(client):
    [font_name] = re.findall(r"url\('(.+?)'\)", client.get("/static/page.css").text)
    assert client.get(f"/static/{font_name}").status_code == 200


def test_correct_password_redirects_with_state(client, user):
    response = post_credentials(client, user.email, user.password)
    assert response.headers["location"].startswith("beltround://auth?code=")
    assert parse_redirect_query(response)["state"] == "state-1"


def test_email_ignores_case_and_surrounding_spaces(client, user):
    assert post_credentials(client, f" {user.email.upper()} ", user.password).is_redirect


def test_asks_for_the_password_again_after_a_sign_in(client, user):
    response = post_credentials(client, user.email, user.password)
    assert "set-cookie" not in response.headers
    assert 'type="password"' in get_sign_in_page(client).text


def test_unknown_email_and_wrong_password_get_the_same_page(client, user):
    known = post_credentials(client, user.email, "incorrect")
    unknown = post_credentials(client, "nobody@example.com", "incorrect")
    assert (known.status_code, unknown.status_code) == (400, 400)
    assert known.text.replace(user.email, "nobody@example.com") == unknown.text


@pytest.mark.parametrize("values", [{"is_active": False}, {"password_hash": None}])
def test_refuses_user_who_is_deactivated_or_has_no_password(client, user, run_sql, values):
    run_sql(update_user(user, **values))
    assert "do not match" in post_credentials(client, user.email, user.password).text


@pytest.mark.parametrize("password", ["", "x" * 100_000])
def test_refuses_empty_or_oversize_password(client, user, password):
    assert "do not match" in post_credentials(client, user.email, password).text


def test_refuses_nul_in_email(client, user):
    assert_problem(post_credentials(client, "a\x00@example.com", "x"), 400, "bad_request")


def test_escapes_the_typed_email(client, user):
    assert "<script>" not in post_credentials(client, '"><script>', "incorrect").text


def test_throttles_an_email_even_with_the_correct_password(client, user, run_sql):
    run_sql(insert_failures(user.email, MAX_FAILURES_PER_EMAIL))
    assert post_credentials(client, user.email, user.password).status_code == 429


def test_throttles_parallel_attempts_on_an_unknown_email(client, user, run_sql):
    run_sql(insert_failures("nobody@example.com", MAX_FAILURES_PER_EMAIL - 1))
    responses = run_in_parallel(*[lambda: post_credentials(client, "nobody@example.com", "x")] * 4)
    assert sorted(response.status_code for response in responses) == [400, 429, 429, 429]


def test_throttled_email_does_not_block_another_user(client, user, run_sql):
    run_sql(insert_failures("nobody@example.com", MAX_FAILURES_PER_EMAIL))
    assert post_credentials(client, user.email, user.password).is_redirect


def test_throttles_a_client_address(client, user, run_sql):
    run_sql(insert_failures("nobody@example.com", MAX_FAILURES_PER_CLIENT_ADDRESS))
    assert post_credentials(client, user.email, user.password).status_code == 429


def test_throttle_ends_after_15_minutes(client, user, run_sql):
    run_sql(insert_failures(user.email, MAX_FAILURES_PER_EMAIL))
    run_sql(update(SignInFailureModel).values(created_at=func.now() - timedelta(minutes=16)))
    assert post_credentials(client, user.email, user.password).is_redirect


@pytest.mark.parametrize(
    "parameters",
    [
        {"client_id": "unknown"},
        {"redirect_uri": None},
        {"redirect_uri": "beltround://auth/other"},
        {"redirect_uri": "http://localhost:8081/"},
        {"redirect_uri": "exp://192.0.2.1:8081"},
        {"redirect_uri": "https://other.example", "response_type": "token"},
    ],
)
def test_never_redirects_to_an_unregistered_uri(client, parameters):
    response = get_sign_in_page(client, **parameters)
    assert response.status_code == 400
    assert "This sign-in link does not work" in response.text


@pytest.mark.parametrize(
    "parameters",
    [
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge_method": None},
        {"code_challenge_method": "plain"},
    ],
)
def test_requires_pkce_s256(client, user, parameters):
    response = post_credentials(client, user.email, user.password, **parameters)
    assert parse_redirect_query(response)["error"] == "invalid_request"
