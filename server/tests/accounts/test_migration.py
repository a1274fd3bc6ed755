import pytest
from sqlalchemy import create_engine, text

from beltround.core.database import parse_database_url
from beltround.core.migrations import upgrade_schema
from dev.databases import create_database_if_missing
from tests.support.environment import reserve_database_url

INSERT_USER = text(
    "INSERT INTO users (name, email, phone, role, password_hash) "
    "VALUES ('Sam', 'sam@example.com', '+61491570156', 'planner', 'hash')"
)
INSERT_SITES = text(
    "INSERT INTO sites (name, timezone, observation_start_date) "
    "VALUES ('Mine', 'UTC', '2026-01-01'), ('Port', 'UTC', '2026-01-01')"
)
INSERT_MEMBERSHIPS = text(
    "INSERT INTO site_memberships (user_id, site_id) SELECT users.id, sites.id FROM users, sites"
)


@pytest.fixture(scope="module")
def connection():
    """To a database that stored one user of two sites on schema 0005, and was then upgraded."""
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        engine = create_engine(parse_database_url(database_url))
        upgrade_schema(engine, "0005")
        with engine.begin() as connection:
            for statement in (INSERT_USER, INSERT_SITES, INSERT_MEMBERSHIPS):
                connection.execute(statement)
        upgrade_schema(engine)
        with engine.connect() as connection:
            yield connection
        engine.dispose()


def test_existing_account_keeps_its_password_and_is_unconfirmed(connection):
    user = connection.execute(text("SELECT password_hash, is_email_confirmed FROM users")).one()
    assert user == ("hash", False)


def test_each_site_of_an_existing_account_keeps_its_phone(connection):
    phones = connection.scalars(text("SELECT phone FROM site_memberships")).all()
    assert phones == ["+61491570156"] * 2
