"""Dates and times as users read them, in a site's timezone."""

from datetime import date, datetime
from zoneinfo import ZoneInfo


def format_day(timestamp: datetime, timezone: str) -> str:
    """Return, for example, "8 Jan"."""
    local_time = timestamp.astimezone(ZoneInfo(timezone))
    return f"{local_time.day} {local_time:%b}"


def format_day_and_time(timestamp: datetime, timezone: str) -> str:
    """Return, for example, "8 Jan 2027, 14:05"."""
    return f"{format_day(timestamp, timezone)} {timestamp.astimezone(ZoneInfo(timezone)):%Y, %H:%M}"


def format_date(calendar_date: date) -> str:
    """Return, for example, "8 Jan 2027"."""
    return f"{calendar_date.day} {calendar_date:%b %Y}"


def get_site_date(timestamp: datetime, timezone: str) -> date:
    return timestamp.astimezone(ZoneInfo(timezone)).date()


def get_site_today(timezone: str) -> date:
    return datetime.now(ZoneInfo(timezone)).date()
