"""Works out a roller's columns from the part that an administrator chose for it."""

from datetime import date
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from beltround.core.dates import get_site_today
from beltround.core.errors import ApiError, ErrorCode
from beltround.idlers.models import SPECIFICATION_FIELDS, PartModel
from beltround.register.schemas import RollerInput
from beltround.sites.models import SiteModel


def get_specification(part: PartModel) -> dict[str, Any]:
    return {field: getattr(part, field) for field in SPECIFICATION_FIELDS}


def get_fitted_values(session: Session, site_id: int, body: RollerInput) -> dict[str, Any]:
    require_past_date(session, site_id, body.installed_at)
    part = session.scalar(
        select(PartModel).filter_by(site_id=site_id, part_number=body.part_number)
    )
    if part is None:
        detail = f"{body.part_number} is not in the catalogue. Add it there first."
        raise ApiError(ErrorCode.PART_NOT_IN_CATALOGUE, detail)
    return get_specification(part) | {"installed_at": body.installed_at}


def require_past_date(session: Session, site_id: int, installed_at: date | None) -> None:
    today = get_site_today(session.get_one(SiteModel, site_id).timezone)
    if installed_at and installed_at > today:
        raise ApiError(ErrorCode.DATE_IN_FUTURE)
