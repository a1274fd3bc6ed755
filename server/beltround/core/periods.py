"""Filters a list by calendar days in a site's timezone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from beltround.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP


@dataclass(frozen=True)
class Period:
    """Both days are included. A null day leaves that end open."""

    first_day: date | None
    last_day: date | None

    def build_filter(
        self, column: SQLColumnExpression[datetime | None], timezone: str
    ) -> ColumnElement[bool]:
        def get_midnight(day: date) -> datetime:
            return datetime.combine(day, time.min, ZoneInfo(timezone))

        return and_(
            column >= get_midnight(self.first_day) if self.first_day else true(),
            column < get_midnight(self.last_day + timedelta(days=1)) if self.last_day else true(),
        )


_MIN_DAY, _MAX_DAY = MIN_TIMESTAMP.date(), MAX_TIMESTAMP.date()


async def get_period(
    first_day: Annotated[date | None, Query(alias="from")] = None,
    last_day: Annotated[date | None, Query(alias="to")] = None,
) -> Period:
    return Period(_clamp_day(first_day), _clamp_day(last_day))


def _clamp_day(day: date | None) -> date | None:
    return min(max(day, _MIN_DAY), _MAX_DAY) if day else None


PeriodDep = Annotated[Period, Depends(get_period)]
