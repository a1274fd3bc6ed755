"""Builds and sends logs for a test site's rollers, which were installed 300 days ago."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, update

from beltround.core.dates import get_site_today
from beltround.sites.service import advance_revision
from dev.factories import DEFAULT_TIMEZONE

ROLLER_KEY = "C-0001 centre"
PART_NUMBER = "RS-152-530-6306"
LOGGED_AT = "2026-01-08T00:30:00Z"


def get_past_date(age_days):
    today = get_site_today(DEFAULT_TIMEZONE)
    return (today - timedelta(days=age_days)).isoformat()


def _build_log(site, roller_key):
    return {"id": str(uuid4()), "rollerId": str(site.roller_ids[roller_key]), "loggedAt": LOGGED_AT}


def build_fault(site, roller_key=ROLLER_KEY, **fields):
    return _build_log(site, roller_key) | {"type": "seized", "severity": "needs_repair"} | fields


def build_clearance(site, roller_key=ROLLER_KEY, **fields):
    return _build_log(site, roller_key) | {"faultId": str(uuid4()), "note": "Freed it"} | fields


def build_replacement(site, roller_key=ROLLER_KEY, **fields):
    defaults = {
        "reason": "worn",
        "newPartNumber": PART_NUMBER,
        "replacedAt": get_past_date(0),
        "previousInstalledAt": get_past_date(300),
    }
    return _build_log(site, roller_key) | defaults | fields


def _create_log(author, path, body):
    response = author.post(path, body)
    assert response.status_code == 201, response.text
    return response.json()


def log_fault(author, roller_key=ROLLER_KEY, **fields):
    return _create_log(author, "/faults", build_fault(author.site, roller_key, **fields))


def log_clearance(author, **fields):
    return _create_log(author, "/fault-clearances", build_clearance(author.site, **fields))


def log_replacement(author, roller_key=ROLLER_KEY, **fields):
    body = build_replacement(author.site, roller_key, **fields)
    return _create_log(author, "/replacements", body)


def get_bundle(reader, **params):
    return reader.get(f"/sites/{reader.site.site_id}/bundle", **params).json()


def get_roller(reader, roller_key=ROLLER_KEY):
    roller_id = str(reader.site.roller_ids[roller_key])
    return next(item for item in get_bundle(reader)["rollers"] if item["id"] == roller_id)


def list_history(reader, roller_key=ROLLER_KEY):
    return reader.list_items(f"/rollers/{reader.site.roller_ids[roller_key]}/history")


def set_archived(database, site, model, row_id, *, is_archived=True):
    with database.sessions.begin() as session:
        revision = advance_revision(session, site.site_id)
        values = {"archived_at": func.now() if is_archived else None, "revision": revision}
        session.execute(update(model).where(model.id == int(row_id)).values(values))
