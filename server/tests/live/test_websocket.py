from contextlib import contextmanager
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.websockets import WebSocketDisconnect

from beltround.accounts.tokens import load_signing_key
from beltround.inspection_templates.service import retire_template
from beltround.live.changes import Entity, publish_change
from beltround.live.hub import LISTENER_APPLICATION_NAME
from tests.support.administration import (
    add_membership,
    change_template,
    delete_memberships,
    update_user,
)
from tests.support.api import sign_in_as, start_client
from tests.support.records import build_answers, create_event, post_inspection, submit_inspection


@contextmanager
def connect_as(listener):
    with listener.client.websocket_connect("/ws") as websocket:
        websocket.send_json({"token": listener.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def build_message(entity, site, changed_id):
    site_id = str(site.site_id)
    return {"type": "changed", "entity": entity, "siteId": site_id, "ids": [str(changed_id)]}


def assert_no_earlier_message(websocket, database, site):
    """Changes arrive in commit order, so a later change to `site` must be the first message."""
    change_template(database, site, retire_template)
    assert websocket.receive_json() == build_message("bundle", site, site.site_id)


def assert_closed_as_unauthenticated(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    assert disconnect.value.code == 4401


def test_planner_is_notified_of_a_new_inspection_and_its_event(technician, planner, site):
    with connect_as(planner) as websocket:
        event = create_event(technician)
        assert websocket.receive_json() == build_message("event", site, event["id"])
        assert websocket.receive_json() == build_message("inspection", site, event["sourceId"])


def test_technician_is_notified_when_their_event_changes(technician, planner, settings, site):
    event = create_event(technician)
    with (
        start_client(settings) as second_client,
        connect_as(sign_in_as(second_client, site, "technician")) as websocket,
    ):
        planner.post(f"/events/{event['id']}/acknowledge")
        assert websocket.receive_json() == build_message("event", site, event["id"])


def test_technician_receives_no_id_of_another_author(technician, second_technician, database, site):
    with connect_as(technician) as websocket:
        submit_inspection(second_technician)
        assert websocket.receive_json() == build_message("inspection_status", site, site.site_id)
        assert_no_earlier_message(websocket, database, site)


def test_technician_is_notified_that_another_authors_event_closed(technician, planner, site):
    event = create_event(planner)
    with connect_as(technician) as websocket:
        planner.post(f"/events/{event['id']}/close", {"note": "Done"})
        assert websocket.receive_json() == build_message("inspection_status", site, site.site_id)


def test_technician_is_notified_of_a_new_interval(technician, admin, site):
    with connect_as(technician) as websocket:
        admin.put(f"/templates/{site.template_id}/interval", {"intervalDays": 7})
        assert websocket.receive_json() == build_message("inspection_status", site, site.site_id)


def test_planner_is_not_notified_of_another_site(technician, other_planner, database, other_site):
    with connect_as(other_planner) as websocket:
        create_event(technician)
        assert_no_earlier_message(websocket, database, other_site)


def test_rejected_record_announces_nothing(technician, planner, database, site):
    with connect_as(planner) as websocket:
        post_inspection(technician, build_answers("critical", photoIds=[str(uuid4())]))
        assert_no_earlier_message(websocket, database, site)


def test_removed_site_applies_to_an_open_socket(technician, planner, other_site, database, run_sql):
    run_sql(add_membership(planner.user, other_site))
    with connect_as(planner) as websocket:
        run_sql(delete_memberships(planner.user))
        run_sql(add_membership(planner.user, other_site))
        create_event(technician)
        assert_no_earlier_message(websocket, database, other_site)


def test_deactivation_closes_an_open_socket(technician, planner, run_sql):
    with connect_as(planner) as websocket:
        run_sql(update_user(planner.user, is_active=False))
        submit_inspection(technician)
        assert_closed_as_unauthenticated(websocket)


def test_token_expiry_closes_an_open_socket(planner, settings):
    claims = jwt.decode(planner.token, options={"verify_signature": False})
    claims["exp"] = claims["iat"] + 3
    planner.token = jwt.encode(claims, load_signing_key(settings.secret_key))
    with connect_as(planner) as websocket:
        assert_closed_as_unauthenticated(websocket)


@pytest.mark.parametrize("message", ['{"token":"invalid"}', '{"token":1}', "[]", "not JSON"])
def test_invalid_first_message_closes_the_socket(client, message):
    with client.websocket_connect("/ws") as websocket:
        websocket.send_text(message)
        assert_closed_as_unauthenticated(websocket)


def test_binary_first_message_closes_the_socket(client):
    with client.websocket_connect("/ws") as websocket:
        websocket.send_bytes(b"\x00")
        assert_closed_as_unauthenticated(websocket)


def test_exhausted_connection_pool_closes_the_socket_for_a_retry(technician, monkeypatch):
    def raise_pool_timeout(*_arguments):
        raise PoolTimeoutError

    monkeypatch.setattr("beltround.accounts.caller.authenticate_users", raise_pool_timeout)
    with pytest.raises(WebSocketDisconnect) as disconnect, connect_as(technician):
        pass
    assert disconnect.value.code == 1013


def test_sends_heartbeats(settings, site):
    with (
        start_client(settings, websocket_heartbeat_seconds=0.05) as client,
        connect_as(sign_in_as(client, site, "planner")) as websocket,
    ):
        assert [websocket.receive_json() for _ in range(2)] == [{"type": "heartbeat"}] * 2


def test_sends_resync_then_changes_after_losing_the_listen_connection(planner, site, run_sql):
    with connect_as(planner) as websocket:
        run_sql(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = :name"
            ).bindparams(name=LISTENER_APPLICATION_NAME)
        )
        assert websocket.receive_json() == {"type": "resync"}
        inspection = submit_inspection(planner)
        assert websocket.receive_json() == build_message("inspection", site, inspection["id"])


def test_splits_a_change_that_exceeds_the_notification_size(planner, site, database):
    ids = [str(uuid4()) for _ in range(300)]
    with connect_as(planner) as websocket:
        with database.sessions.begin() as session:
            publish_change(session, Entity.INSPECTION, site.site_id, ids, author_id=None)
        assert [item for _ in range(3) for item in websocket.receive_json()["ids"]] == ids
