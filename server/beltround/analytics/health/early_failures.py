"""The share of replacements that were early failures: overall, by part and by month."""

from calendar import monthrange
from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from typing import Any

from pydantic import computed_field
from sqlalchemy import Date, DateTime, Row, cast, func, select
from sqlalchemy.orm import Session

from beltround.analytics.health.scope import HealthScope
from beltround.analytics.outcomes import IS_DATED, IS_EARLY_FAILURE
from beltround.core.schemas import Schema
from beltround.idlers.log_models import ReplacementModel
from beltround.sites.models import SiteModel

CountRow = Row[*tuple[Any, ...]]


class EarlyFailureRate(Schema):
    replacement_count: int
    dated_count: int
    """Replacements with a known `serviceDays`."""
    early_count: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def share(self) -> float | None:
        """`earlyCount` over `datedCount`; null when `datedCount` is 0."""
        return self.early_count / self.dated_count if self.dated_count else None


class PartEarlyFailures(EarlyFailureRate):
    part_number: str


class MonthEarlyFailures(EarlyFailureRate):
    first_day: date
    last_day: date
    """The month's days that are inside the period."""


class EarlyFailures(Schema):
    overall: EarlyFailureRate
    by_part: list[PartEarlyFailures]
    """By the part removed, most early failures first."""
    by_month: list[MonthEarlyFailures]
    """Every month from the first replacement to the end of the period."""


def get_early_failures(
    session: Session, site: SiteModel, scope: HealthScope, today: date
) -> EarlyFailures:
    # Truncating a timestamp is faster than truncating a date, which converts timezones.
    month = cast(func.date_trunc("month", cast(ReplacementModel.replaced_at, DateTime)), Date)
    rows = session.execute(
        select(
            ReplacementModel.old_part_number,
            month.label("month"),
            func.count().label("replacement_count"),
            func.count().filter(IS_DATED).label("dated_count"),
            func.count().filter(IS_EARLY_FAILURE).label("early_count"),
        )
        .where(scope.build_replacement_filter(site))
        .group_by(ReplacementModel.old_part_number, "month")
    ).all()
    rows_by_part: defaultdict[str, list[CountRow]] = defaultdict(list)
    rows_by_month: defaultdict[date, list[CountRow]] = defaultdict(list)
    for row in rows:
        rows_by_part[row.old_part_number].append(row)
        rows_by_month[row.month].append(row)

    by_part = [
        PartEarlyFailures(part_number=part_number, **_sum_counts(part_rows))
        for part_number, part_rows in rows_by_part.items()
    ]
    first_day = scope.period.first_day or date.min
    last_day = min(scope.period.last_day or date.max, max([today, *rows_by_month]))
    return EarlyFailures(
        overall=EarlyFailureRate(**_sum_counts(rows)),
        by_part=sorted(by_part, key=lambda part: (-part.early_count, part.part_number)),
        by_month=[
            MonthEarlyFailures(
                first_day=max(month_start, first_day),
                last_day=min(month_end, last_day),
                **_sum_counts(rows_by_month[month_start]),
            )
            for month_start, month_end in _iterate_months(
                min(rows_by_month, default=date.max), last_day
            )
        ],
    )


def _sum_counts(rows: Sequence[CountRow]) -> dict[str, int]:
    return {name: sum(getattr(row, name) for row in rows) for name in EarlyFailureRate.model_fields}


def _iterate_months(month_start: date, last_day: date) -> Iterator[tuple[date, date]]:
    while month_start <= last_day:
        month_end = month_start.replace(day=monthrange(month_start.year, month_start.month)[1])
        yield month_start, month_end
        month_start = month_end + timedelta(days=1)
