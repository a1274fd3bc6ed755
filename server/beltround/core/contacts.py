"""Normalises the phone numbers and email addresses that users type."""

from functools import cache
from importlib.resources import files
from typing import Annotated

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from pydantic import StringConstraints

from beltround.core.errors import ApiError, ErrorCode
from beltround.core.schemas import STORABLE_TEXT

TypedPhone = Annotated[str, StringConstraints(strip_whitespace=True, max_length=40), STORABLE_TEXT]
TypedEmail = Annotated[str, StringConstraints(strip_whitespace=True, max_length=254), STORABLE_TEXT]


@cache
def load_countries_by_timezone() -> dict[str, str]:
    """Map each IANA zone that belongs to a country to its ISO 3166 code."""
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text("utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {row[2]: row[0] for row in rows}


def parse_phone(text: str | None, timezone: str, stored_phone: str | None = None) -> str | None:
    """Return E.164. A number without a country code is read in the country of `timezone`.

    `stored_phone` is accepted even if the numbering plan no longer lists it.
    """
    if not text:
        return None
    try:
        number = phonenumbers.parse(text, load_countries_by_timezone().get(timezone))
    except phonenumbers.NumberParseException:
        raise ApiError(ErrorCode.INVALID_PHONE) from None
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    if number.extension or not (phonenumbers.is_valid_number(number) or phone == stored_phone):
        raise ApiError(ErrorCode.INVALID_PHONE)
    return phone


def parse_email(text: str) -> str:
    try:
        email = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, str(error)) from None
    return (email.ascii_email or email.normalized).lower()
