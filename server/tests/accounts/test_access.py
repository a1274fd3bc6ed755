from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import jwt
import pytest

from beltround.accounts.tokens import load_signing_key
from tests.support.administration import add_membership, delete_memberships, update_user
from tests.support.api import assert_problem
from tests.support.oauth import get_current_user


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_me_describes_the_user_and_their_sites(technician, site):
    assert technician.get("/me").json() == {
        "id": str(technician.user.id),
        "name": "Test Technician",
        "role": "technician",
        "email": technician.user.email,
        "phone": technician.user.phone,
        "siteIds": [str(site.site_id)],
        "sites": [{"id": str(site.site_id), "name": "Test Site", "timezone": "Australia/Perth"}],
    }


def test_anonymous_request_is_401(client):
    response = client.get("/me")
    assert_problem(response, 401, "unauthenticated")
    assert response.headers["www-authenticate"] == "Bearer"


def test_malformed_token_is_401(client):
    assert_problem(get_current_user(client, "not.a.token"), 401, "unauthenticated")


def test_expired_token_is_401(client, settings, technician):
    claims = decode_claims(technician.token) | {"exp": 1}
    token = jwt.encode(claims, load_signing_key(settings.secret_key))
    assert_problem(get_current_user(client, token), 401, "unauthenticated")


def test_token_that_expires_after_its_first_use_is_401(client, technician, monkeypatch):
    assert get_current_user(client, technician.token).status_code == 200
    tomorrow = datetime.now(UTC) + timedelta(days=1)
    clock = Mock(wraps=datetime, now=Mock(return_value=tomorrow))
    monkeypatch.setattr("beltround.accounts.tokens.datetime", clock)
    assert_problem(get_current_user(client, technician.token), 401, "unauthenticated")


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_server_signature_is_401(client, technician, key, algorithm):
    token = jwt.encode(decode_claims(technician.token), key, algorithm)
    assert_problem(get_current_user(client, token), 401, "unauthenticated")


def test_deactivation_applies_to_the_next_request(technician, run_sql):
    run_sql(update_user(technician.user, is_active=False))
    assert_problem(technician.get("/me"), 401, "unauthenticated")


def test_role_change_applies_to_the_next_request(planner, run_sql):
    run_sql(update_user(planner.user, role="technician"))
    assert_problem(planner.get("/events"), 403, "forbidden")


def test_removed_site_applies_to_the_next_request(technician, site, run_sql):
    run_sql(delete_memberships(technician.user))
    assert technician.get("/me").json()["siteIds"] == []
    assert_problem(technician.get(f"/sites/{site.site_id}/bundle"), 404, "not_found")


def test_added_site_applies_to_the_next_request(technician, other_site, run_sql):
    run_sql(add_membership(technician.user, other_site))
    assert technician.get(f"/sites/{other_site.site_id}/bundle").status_code == 200
