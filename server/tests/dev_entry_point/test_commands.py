"""Runs `python -m dev` as the npm scripts do."""

import json
import os
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress

import httpx
import pytest

from beltround.core.migrations import SERVER_DIRECTORY
from beltround.core.settings import Settings
from dev.demo.seed import ACCOUNTS_PATH
from dev.isolated_site import IsolatedSite, IsolatedUser
from tests.support.api import UserClient
from tests.support.environment import find_unused_port, reserve_database_url, wait_until
from tests.support.oauth import get_sign_in_page, obtain_tokens
from tests.support.records import create_event, post_inspection


def start_command(database_url, *arguments, **options):
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    environment["DATABASE_URL"] = database_url
    command = [sys.executable, "-m", "dev", *arguments]
    return subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment, text=True, **options)


@contextmanager
def run_service(database_url, *arguments):
    with start_command(database_url, *arguments) as process:
        try:
            yield process
        finally:
            process.terminate()


def is_healthy(client):
    with suppress(httpx.TransportError):
        return client.get("/health").is_success


@pytest.fixture(scope="module")
def database_url():
    with reserve_database_url() as database_url:
        assert start_command(database_url, "prepare").wait() == 0
        yield database_url


@pytest.fixture(scope="module")
def client(database_url):
    port = find_unused_port()
    with (
        run_service(database_url, "api", "--host", "127.0.0.1", "--port", str(port)),
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as client,
    ):
        wait_until(lambda: is_healthy(client))
        yield client


@pytest.fixture
def technician(client):
    site = IsolatedSite.model_validate(client.post("/dev/test-sites").json())
    user = site.users["technician"]
    return UserClient(client, site, user, obtain_tokens(client, user)["access_token"])


@pytest.fixture(scope="module")
def demo_planner(client):
    [account] = [
        item for item in json.loads(ACCOUNTS_PATH.read_text()) if item["role"] == "planner"
    ]
    user = IsolatedUser.model_construct(email=account["email"], password=account["password"])
    return UserClient(client, None, user, obtain_tokens(client, user)["access_token"])


def test_demo_data_has_events_in_every_status(demo_planner):
    statuses = {event["status"] for event in demo_planner.list_items("/events", limit=200)}
    assert statuses == {"open", "acknowledged", "closed"}


def test_demo_mine_has_about_20000_rollers_with_history(demo_planner):
    site_id = demo_planner.list_items("/events", limit=1)[0]["siteId"]
    bundle = demo_planner.get(f"/sites/{site_id}/bundle").json()
    assert len(bundle["rollers"]) == pytest.approx(20_000, rel=0.05)
    assert {roller["status"] for roller in bundle["rollers"]} == {"ok", "faulty", "replaced"}


def test_second_prepare_seeds_nothing(database_url, demo_planner):
    assert start_command(database_url, "prepare").wait() == 0
    assert len(demo_planner.get("/me").json()["sites"]) == 2


def test_prepare_names_postgresql_in_one_line_when_it_is_unreachable():
    database_url = f"postgresql://127.0.0.1:{find_unused_port()}/beltround"
    process = start_command(database_url, "prepare", stderr=subprocess.PIPE)
    [line] = process.communicate()[1].splitlines()
    assert "PostgreSQL" in line
    assert process.returncode == 1


def test_drop_needs_an_explicit_database_url():
    process = start_command("", "drop", stderr=subprocess.PIPE)
    assert "Set DATABASE_URL" in process.communicate()[1]


def test_discovery_answers_with_the_address_that_the_phone_used(client):
    response = client.get("/.well-known/openid-configuration", headers={"Host": "192.0.2.7:8000"})
    assert response.json()["token_endpoint"] == "http://192.0.2.7:8000/oauth/token"


@pytest.mark.parametrize(
    ("redirect_uri", "expected_status"),
    [
        ("exp://192.0.2.7:8081/--/auth", 200),
        ("http://localhost:8082", 200),
        ("http://127.0.0.1:5173/portal/auth/callback", 200),
        ("http://localhost.example.com/auth", 400),
    ],
)
def test_registers_development_redirect_uris(client, redirect_uri, expected_status):
    assert get_sign_in_page(client, redirect_uri=redirect_uri).status_code == expected_status


def test_problem_documents_allow_a_loopback_origin(client):
    response = client.get("/me", headers={"Origin": "http://localhost:8082"})
    assert response.headers["access-control-allow-origin"] == "http://localhost:8082"


def test_retires_and_restores_a_template(client, technician):
    client.post(f"/dev/templates/{technician.site.template_id}/retire")
    assert post_inspection(technician).json()["code"] == "template_retired"
    client.post(f"/dev/templates/{technician.site.template_id}/restore")
    assert post_inspection(technician).status_code == 201


def test_beat_delivers_an_alert_whose_broker_message_was_lost(database_url, technician):
    event_id = create_event(technician, "critical")["id"]
    # `prepare` purges the broker's queue.
    start_command(database_url, "prepare").wait()
    with run_service(database_url, "worker"):
        assert wait_until(lambda: technician.get(f"/events/{event_id}").json()["notifiedAt"])


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_worker_records_alerts_and_exits_cleanly(database_url, client, technician, stop_signal):
    recipient = technician.site.recipients[0]
    with run_service(database_url, "worker") as worker:
        event_id = create_event(technician, "critical")["id"]
        wait_until(lambda: technician.get(f"/events/{event_id}").json()["notifiedAt"])
        worker.send_signal(stop_signal)
        assert worker.wait(30) == 0
    destinations = [(item["channel"], item["to"]) for item in client.get("/dev/messages").json()]
    assert destinations.count(("sms", recipient.phone)) == 1
    assert destinations.count(("email", recipient.email)) == 1
