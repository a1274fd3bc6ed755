import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import update
from sqlalchemy.exc import DBAPIError

from beltround.core.migrations import upgrade_schema
from beltround.inspection_templates.models import TemplateVersionModel
from beltround.models import metadata


def test_models_match_migrations(database):
    with database.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, metadata) == []


def test_second_upgrade_keeps_data(database, technician):
    upgrade_schema(database.engine)
    assert technician.get("/me").status_code == 200


def test_published_template_version_cannot_be_updated(site, run_sql):
    with pytest.raises(DBAPIError, match="immutable"):
        run_sql(update(TemplateVersionModel).values(name="Renamed"))
