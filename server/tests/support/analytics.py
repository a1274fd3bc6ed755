"""Arranges roller histories on a test site, and reads its dashboards."""

from uuid import uuid4

from tests.support.api import read_json
from tests.support.idlers import (
    PART_NUMBER,
    ROLLER_KEY,
    get_past_date,
    get_roller,
    log_replacement,
)

# 25 hours apart, so their calendar dates always differ.
EASTERN_TIMEZONE, WESTERN_TIMEZONE = "Pacific/Kiritimati", "Pacific/Pago_Pago"


def replace_roller(author, roller_key=ROLLER_KEY, *, age_days=0, **fields):
    """Log a replacement `age_days` ago, of the roller that is fitted now."""
    roller = get_roller(author, roller_key)
    defaults = {
        "replacedAt": get_past_date(age_days),
        "previousInstalledAt": roller["installedAt"],
        "newPartNumber": roller["partNumber"],
    }
    return log_replacement(author, roller_key, **defaults | fields)


def read_dashboard(reader, name, **params):
    return read_json(reader.get(f"/sites/{reader.site.site_id}/{name}", **params))


def get_part_life(reader, part_number=PART_NUMBER):
    items = read_dashboard(reader, "part-life")["items"]
    return next(item for item in items if item["partNumber"] == part_number)


def build_change_out(site, roller_keys=(ROLLER_KEY,), *, replaced_at=None, **roller_fields):
    rollers = [
        {
            "id": str(uuid4()),
            "rollerId": str(site.roller_ids[key]),
            "newPartNumber": PART_NUMBER,
            "previousInstalledAt": get_past_date(300),
            "resolvedFaultIds": [],
        }
        | roller_fields
        for key in roller_keys
    ]
    return {"replacedAt": replaced_at or get_past_date(0), "rollers": rollers}
