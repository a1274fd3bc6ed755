from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from beltround.accounts.oauth.models import AuthorizationCodeModel, RefreshTokenModel
from beltround.accounts.oauth.store import delete_expired_credentials
from tests.support.administration import update_user
from tests.support.api import run_in_parallel
from tests.support.environment import PUBLIC_URL
from tests.support.oauth import (
    assert_invalid_grant,
    exchange_code,
    get_current_user,
    obtain_code,
    obtain_tokens,
    refresh_tokens,
)

PORTAL_PARAMETERS = {
    "client_id": "beltround-portal",
    "redirect_uri": f"{PUBLIC_URL}/portal/auth/callback",
    "scope": "openid profile",
}


@pytest.fixture
def tokens(client, user):
    return obtain_tokens(client, user)


def expire_all(model):
    return update(model).values(expires_at=func.now() - timedelta(seconds=1))


def revoke_token(client, token):
    return client.post("/oauth/revoke", data={"client_id": "beltround-app", "token": token})


def test_code_flow_gives_a_working_access_token(client, user, tokens):
    assert get_current_user(client, tokens["access_token"]).json()["email"] == user.email


def test_openid_scope_adds_an_id_token(client, user):
    id_token = obtain_tokens(client, user, **PORTAL_PARAMETERS, nonce="nonce-1")["id_token"]
    claims = jwt.decode(id_token, options={"verify_signature": False})
    expected_claims = {"sub": str(user.id), "aud": "beltround-portal", "nonce": "nonce-1"}
    assert claims.items() >= expected_claims.items()


def test_id_token_is_not_an_access_token(client, user):
    id_token = obtain_tokens(client, user, **PORTAL_PARAMETERS)["id_token"]
    assert get_current_user(client, id_token).status_code == 401


@pytest.mark.parametrize(
    "parameters",
    [
        {"code_verifier": "w" * 43},
        {"redirect_uri": "beltround://other"},
        {"client_id": "beltround-portal"},
    ],
)
def test_code_is_bound_to_its_request(client, user, parameters):
    assert_invalid_grant(exchange_code(client, obtain_code(client, user), **parameters))


def test_expired_code_is_refused(client, user, run_sql):
    code = obtain_code(client, user)
    run_sql(expire_all(AuthorizationCodeModel))
    assert_invalid_grant(exchange_code(client, code))


def test_second_use_of_a_code_revokes_its_tokens(client, user):
    code = obtain_code(client, user)
    tokens = exchange_code(client, code).json()
    assert_invalid_grant(exchange_code(client, code))
    assert_invalid_grant(refresh_tokens(client, tokens))


def test_refresh_rotates_the_token(client, tokens):
    new_tokens = refresh_tokens(client, tokens).json()
    assert new_tokens["refresh_token"] != tokens["refresh_token"]
    assert get_current_user(client, new_tokens["access_token"]).status_code == 200


def test_lost_refresh_response_signs_nobody_out(client, tokens):
    refresh_tokens(client, tokens)
    retried_tokens = refresh_tokens(client, tokens).json()
    assert refresh_tokens(client, retried_tokens).status_code == 200


def test_parallel_refreshes_all_succeed(client, tokens):
    responses = run_in_parallel(*[lambda: refresh_tokens(client, tokens)] * 5)
    assert {response.status_code for response in responses} == {200}


def test_replay_after_a_successor_was_used_revokes_the_family(client, tokens):
    newest_tokens = refresh_tokens(client, refresh_tokens(client, tokens).json()).json()
    assert_invalid_grant(refresh_tokens(client, tokens))
    assert_invalid_grant(refresh_tokens(client, newest_tokens))
    assert get_current_user(client, newest_tokens["access_token"]).status_code == 401


def test_sibling_of_a_used_token_is_refused(client, tokens):
    first_successor, second_successor = (refresh_tokens(client, tokens).json() for _ in range(2))
    refresh_tokens(client, second_successor)
    assert_invalid_grant(refresh_tokens(client, first_successor))


def test_refresh_of_a_deactivated_user_is_refused(client, user, tokens, run_sql):
    run_sql(update_user(user, is_active=False))
    assert_invalid_grant(refresh_tokens(client, tokens))


def test_expired_refresh_token_is_refused(client, tokens, run_sql):
    run_sql(expire_all(RefreshTokenModel))
    assert_invalid_grant(refresh_tokens(client, tokens))


def test_refresh_token_of_another_client_is_refused(client, tokens):
    assert_invalid_grant(refresh_tokens(client, tokens, client_id="beltround-portal"))


def test_revocation_ends_both_tokens(client, tokens):
    assert revoke_token(client, tokens["refresh_token"]).status_code == 200
    assert_invalid_grant(refresh_tokens(client, tokens))
    assert get_current_user(client, tokens["access_token"]).status_code == 401


def test_revocation_leaves_another_phone_signed_in(client, user, tokens):
    revoke_token(client, obtain_tokens(client, user)["refresh_token"])
    assert refresh_tokens(client, tokens).status_code == 200


def test_revoking_an_unknown_token_succeeds(client):
    assert revoke_token(client, "unknown").status_code == 200


@pytest.mark.parametrize("path", ["/oauth/token", "/oauth/revoke"])
@pytest.mark.parametrize(
    "form",
    [
        {},
        {"grant_type": "password", "client_id": "beltround-app"},
        {"grant_type": 'é"\\', "client_id": "beltround-app"},
        {"grant_type": "refresh_token", "client_id": "é"},
        {"grant_type": "authorization_code", "client_id": "beltround-app", "code": "é"},
    ],
)
def test_malformed_request_gets_an_oauth_error(client, path, form):
    response = client.post(path, data=form)
    assert response.status_code == 400
    assert "error" in response.json()


def test_clean_up_deletes_only_expired_credentials(client, user, tokens, database, run_sql):
    run_sql(expire_all(AuthorizationCodeModel))
    with database.sessions.begin() as session:
        delete_expired_credentials(session)
    assert run_sql(select(AuthorizationCodeModel.digest)) == []
    assert refresh_tokens(client, tokens).status_code == 200
