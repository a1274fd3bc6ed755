import pytest
from sqlalchemy import func, update

from beltround.idlers.log_models import ReplacementModel
from beltround.idlers.models import RollerModel
from beltround.sites.models import SiteModel


@pytest.fixture
def update_site(run_sql, site):
    def update_site(**values):
        run_sql(update(SiteModel).where(SiteModel.id == site.site_id).values(values))

    return update_site


@pytest.fixture
def update_roller(run_sql, site):
    def update_roller(roller_key, **values):
        roller_id = site.roller_ids[roller_key]
        run_sql(update(RollerModel).where(RollerModel.id == roller_id).values(values))

    return update_roller


@pytest.fixture
def mark_voided(run_sql):
    def mark_voided(replacement):
        is_replacement = ReplacementModel.id == replacement["id"]
        run_sql(update(ReplacementModel).where(is_replacement).values(voided_at=func.now()))

    return mark_voided
