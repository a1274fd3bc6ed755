"""Creates, edits and archives sites."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import SiteMembershipModel, UserModel
from beltround.accounts.password_links.service import invalidate_links_for_new_site
from beltround.core.contacts import load_countries_by_timezone
from beltround.core.dates import get_site_today
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.pagination import PageRequest
from beltround.core.sorting import SortOrder, build_id_key
from beltround.sites.models import SiteModel
from beltround.sites.service import advance_revision, get_site
from beltround.sites.setup_schemas import (
    SiteDetail,
    SiteDetailPage,
    SiteInput,
    Timezone,
    TimezonePage,
)

_OLDEST_FIRST = SortOrder([build_id_key(SiteModel.id)])


def list_sites(session: Session, user: AuthenticatedUser, page: PageRequest) -> SiteDetailPage:
    query = select(SiteModel.__table__).where(user.restrict_to_sites(SiteModel.id))
    rows, next_cursor = _OLDEST_FIRST.fetch_page(session, query, page)
    return SiteDetailPage(items=rows, next_cursor=next_cursor)


def list_timezones() -> TimezonePage:
    timezones = [
        Timezone(name=name, country_code=country_code)
        for name, country_code in sorted(load_countries_by_timezone().items())
    ]
    return TimezonePage(
        items=[*timezones, Timezone(name="UTC", country_code=None)], next_cursor=None
    )


def create_site(session: Session, user: AuthenticatedUser, body: SiteInput) -> SiteDetail:
    site = SiteModel(observation_start_date=get_site_today(body.timezone))
    _apply_input(site, body)
    session.add(site)
    session.flush()
    invalidate_links_for_new_site(session, session.get_one(UserModel, user.id))
    session.add(SiteMembershipModel(user_id=user.id, site_id=site.id))
    return SiteDetail.model_validate(site)


def update_site(
    session: Session, user: AuthenticatedUser, site_id: int, body: SiteInput
) -> SiteDetail:
    site = get_site(session, user, site_id)
    advance_revision(session, site_id)
    _apply_input(site, body)
    return SiteDetail.model_validate(site)


def set_site_archived(
    session: Session, user: AuthenticatedUser, site_id: int, *, is_archived: bool
) -> SiteDetail:
    site = get_site(session, user, site_id)
    advance_revision(session, site_id)
    site.archived_at = (site.archived_at or datetime.now(UTC)) if is_archived else None
    return SiteDetail.model_validate(site)


def _apply_input(site: SiteModel, body: SiteInput) -> None:
    site.name, site.timezone = body.name, body.timezone
    if body.high_rate_threshold:
        site.high_rate_threshold = body.high_rate_threshold
    if start_date := body.observation_start_date:
        today = get_site_today(body.timezone)
        # A move to a timezone further west can put the stored date a day ahead.
        if start_date > today and start_date != site.observation_start_date:
            raise ApiError(ErrorCode.INVALID_INPUT, "The start of records cannot be in the future.")
        site.observation_start_date = min(start_date, today)
