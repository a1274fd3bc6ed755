"""The due date rules. Every date is a calendar day in the site's timezone."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import NamedTuple


class DueState(StrEnum):
    DONE = auto()
    DUE = auto()
    OVERDUE = auto()


class Punctuality(NamedTuple):
    on_time_count: int
    missed_count: int


@dataclass(frozen=True)
class Schedule:
    interval_days: int
    scheduled_on: date
    last_done_on: date | None

    @property
    def due_on(self) -> date:
        return (self.last_done_on or self.scheduled_on) + timedelta(days=self.interval_days)

    def get_state(self, today: date) -> DueState:
        """A template that was never done is due throughout its first interval."""
        if today > self.due_on:
            return DueState.OVERDUE
        return DueState.DUE if today == self.due_on or not self.last_done_on else DueState.DONE


def measure_punctuality(
    schedule: Schedule, done_days: Iterable[date], first_day: date, today: date
) -> Punctuality:
    """Count the days on which it was done by its due date, and the due dates that passed.

    `schedule` is the state before `first_day`; `done_days` run from then until `today`. A template
    that stays overdue misses one more due date each interval, and a late inspection adds nothing.
    """
    interval = timedelta(days=schedule.interval_days)
    on_time_count = missed_count = 0
    due_on = schedule.due_on

    def count_missed(end_day: date) -> int:
        due_days = range(due_on.toordinal(), end_day.toordinal(), schedule.interval_days)
        return sum(day >= first_day.toordinal() for day in due_days)

    for done_on in sorted(set(done_days)):
        on_time_count += done_on <= due_on
        missed_count += count_missed(done_on)
        due_on = done_on + interval
    return Punctuality(on_time_count, missed_count + count_missed(today))
