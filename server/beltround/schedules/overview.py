"""What is due at a site, and the counts behind its share done on time."""

from dataclasses import replace
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import Session

from beltround.core.dates import get_site_date, get_site_today
from beltround.core.periods import Period
from beltround.inspection_templates.models import TemplateModel
from beltround.inspections.models import InspectionModel
from beltround.schedules.due_dates import Schedule, measure_punctuality
from beltround.schedules.queries import select_active_templates, select_last_done_at
from beltround.schedules.schemas import ScheduledTemplate, SiteSchedule
from beltround.sites.models import SiteModel

PERIOD_DAYS = 90


def get_site_schedule(session: Session, site: SiteModel) -> SiteSchedule:
    today = get_site_today(site.timezone)
    period_start = today - timedelta(days=PERIOD_DAYS - 1)
    is_in_period = Period(period_start, None).build_filter(InspectionModel.done_at, site.timezone)
    done_times = select(InspectionModel.done_at).where(
        InspectionModel.template_id == TemplateModel.id, is_in_period
    )
    rows = session.execute(
        select_active_templates(site.id)
        .add_columns(
            select_last_done_at(~is_in_period).label("done_before_period_at"),
            func.array(done_times.scalar_subquery()).label("done_times"),
        )
        .where(TemplateModel.interval_days.is_not(None))
    )
    templates = [_build_template(row, site.timezone, period_start, today) for row in rows]
    return SiteSchedule(
        templates=sorted(templates, key=lambda template: template.due_on),
        period_days=PERIOD_DAYS,
        on_time_count=sum(template.on_time_count for template in templates),
        missed_count=sum(template.missed_count for template in templates),
    )


def _build_template(
    row: Row[*tuple[Any, ...]], timezone: str, period_start: date, today: date
) -> ScheduledTemplate:
    timestamps = filter(None, [row.done_before_period_at, *row.done_times])
    done_days = {get_site_date(timestamp, timezone) for timestamp in timestamps}
    scheduled_on = get_site_date(row.scheduled_at, timezone)
    schedule = Schedule(row.interval_days, scheduled_on, max(done_days, default=None))

    # Days before `scheduled_on` had another interval, or none.
    first_day = max(period_start, scheduled_on)
    earlier_days = {day for day in done_days if day < first_day}
    earlier_schedule = replace(schedule, last_done_on=max(earlier_days, default=None))
    punctuality = measure_punctuality(earlier_schedule, done_days - earlier_days, first_day, today)

    values = {
        "due_on": schedule.due_on,
        "state": schedule.get_state(today),
        "overdue_days": max((today - schedule.due_on).days, 0),
    }
    return ScheduledTemplate.model_validate(row._asdict() | punctuality._asdict() | values)
