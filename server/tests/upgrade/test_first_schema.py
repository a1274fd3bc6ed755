"""Upgrades rows that were stored on schema 0001, and compares with the responses of that time."""

import json
from pathlib import Path

import pytest

from beltround.alerts.delivery import claim_due_deliveries, send_deliveries
from beltround.alerts.messenger import create_messenger
from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from dev.databases import create_database_if_missing
from dev.isolated_site import IsolatedUser
from tests.support.api import UserClient, read_json, start_client
from tests.support.environment import build_settings, reserve_database_url
from tests.support.message_servers import run_sms_gateway
from tests.support.oauth import obtain_tokens, refresh_tokens

DIRECTORY = Path(__file__).parent
RECORDED = json.loads((DIRECTORY / "first_schema.json").read_text(encoding="utf-8"))
TECHNICIAN = IsolatedUser.model_construct(
    email="test.technician.1@example.com", password="first schema password"
)


@pytest.fixture
def settings(tmp_path):
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        yield build_settings(database_url, tmp_path)


@pytest.fixture
def database(settings):
    database = Database(settings)
    upgrade_schema(database.engine, "0001")
    with database.engine.begin() as connection:
        rows = (DIRECTORY / "first_schema.sql").read_text(encoding="utf-8")
        connection.exec_driver_sql(rows, execution_options={"no_parameters": True})
    upgrade_schema(database.engine)
    yield database
    database.engine.dispose()


@pytest.fixture
def client(settings, database):
    with start_client(settings) as client:
        client.follow_redirects = False
        yield client


@pytest.fixture
def planner(client):
    """Signed in before the upgrade."""
    tokens = read_json(refresh_tokens(client, {"refresh_token": RECORDED["refreshToken"]}))
    return UserClient(client, None, None, tokens["access_token"])


@pytest.fixture
def technician(client):
    """Signs in with a password that was set before the upgrade."""
    return UserClient(client, None, None, obtain_tokens(client, TECHNICIAN)["access_token"])


def drop_added_fields(value, recorded_value):
    if isinstance(recorded_value, dict):
        return {key: drop_added_fields(value[key], item) for key, item in recorded_value.items()}
    if isinstance(recorded_value, list):
        return [drop_added_fields(*pair) for pair in zip(value, recorded_value, strict=True)]
    return value


def test_every_recorded_response_is_unchanged(planner):
    responses = {path: read_json(planner.get(path)) for path in RECORDED["responses"]}
    assert drop_added_fields(responses, RECORDED["responses"]) == RECORDED["responses"]


def test_resent_inspection_is_a_duplicate(technician):
    assert technician.post("/inspections", RECORDED["inspection"]).status_code == 200


def test_new_inspection_uses_the_old_template_and_photo(technician):
    inspection = RECORDED["inspection"] | {"id": "00000000-0000-4000-8000-000000000001"}
    assert technician.post("/inspections", inspection).status_code == 201


def test_pending_alert_is_sent(settings, database, planner):
    with run_sms_gateway() as gateway:
        worker_settings = settings.model_copy(update={"sms_gateway_url": gateway.url})
        with database.sessions.begin() as session:
            deliveries = claim_due_deliveries(session)
        send_deliveries(worker_settings, database, create_messenger(worker_settings), deliveries)
    [event] = planner.list_items("/events", priority="critical")
    assert (len(gateway.requests), event["alert"]["state"]) == (1, "sent")
