from datetime import date

from sqlalchemy import create_engine, text

from beltround.core.database import parse_database_url
from beltround.core.migrations import upgrade_schema
from dev.databases import create_database_if_missing
from tests.support.environment import reserve_database_url

INSERT_SITE = text(
    "INSERT INTO sites (name, timezone, created_at) "
    "VALUES ('Pit', 'Australia/Perth', '2026-01-08T16:30Z')"
)


def test_existing_site_is_observed_from_its_local_creation_day():
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        engine = create_engine(parse_database_url(database_url))
        upgrade_schema(engine, "0002")
        with engine.begin() as connection:
            connection.execute(INSERT_SITE)
        upgrade_schema(engine)
        with engine.begin() as connection:
            site = connection.execute(text("SELECT name, observation_start_date FROM sites")).one()
        engine.dispose()
    assert site == ("Pit", date(2026, 1, 9))
