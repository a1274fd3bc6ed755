"""The log of a real `beltround api` process."""

import json
import logging
from types import SimpleNamespace

import httpx
import pytest

from beltround.accounts.models import UserModel
from beltround.accounts.password_links.service import replace_links
from beltround.accounts.password_links.tokens import build_link_url
from beltround.core.logs import RedactingFormatter
from dev.checklists import DAILY
from dev.isolated_site import create_isolated_site
from tests.support import oauth
from tests.support.environment import PUBLIC_URL, find_unused_port
from tests.support.processes import build_api_process

PASSWORD = "a password for the log test"


@pytest.fixture(scope="module")
def log(settings, database, tmp_path_factory):
    """Set a password, sign in, refresh and call the API."""
    with database.sessions.begin() as session:
        user = create_isolated_site(session, DAILY).users["technician"]
        link = replace_links(session, session.get_one(UserModel, user.id))
    link_path = build_link_url(settings, link.id).removeprefix(PUBLIC_URL)
    port = find_unused_port()
    with (
        build_api_process(settings, tmp_path_factory.mktemp("log"), port) as api,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        client.post(link_path, data={"password": PASSWORD, "confirmation": PASSWORD})
        code = oauth.obtain_code(client, user.model_copy(update={"password": PASSWORD}))
        tokens = oauth.exchange_code(client, code).json()
        client.get("/portal/auth/callback", params={"code": code})
        oauth.refresh_tokens(client, tokens)
        oauth.get_current_user(client, tokens["access_token"])
    secrets = [PASSWORD, code, link_path[-40:], tokens["access_token"], tokens["refresh_token"]]
    return SimpleNamespace(entries=api.read_log_entries(), secrets=secrets)


def test_request_is_logged_as_fields(log):
    expected = {"method": "GET", "path": "/me", "status": 200, "client_address": "127.0.0.1"}
    assert log.entries[-1].items() >= expected.items()


def test_log_holds_no_credential(log):
    text = json.dumps(log.entries)
    assert [secret for secret in log.secrets if secret in text] == []


def test_link_in_an_error_message_is_redacted():
    record = logging.makeLogRecord({"msg": f"550 {PUBLIC_URL}/password/set?token=a.b-c_d refused"})
    message = json.loads(RedactingFormatter().format(record))["message"]
    assert message == f"550 {PUBLIC_URL}/password/set?token=[redacted] refused"
