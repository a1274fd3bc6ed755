from sqlalchemy import create_engine, text

from beltround.core.database import parse_database_url
from beltround.core.migrations import upgrade_schema
from dev.databases import create_database_if_missing
from tests.support.environment import reserve_database_url

INSERT_USER = text(
    "INSERT INTO users (name, email, role, password_hash) "
    "VALUES ('Sam', 'sam@example.com', 'technician', 'hash')"
)
SELECT_USER = text("SELECT password_hash, is_email_confirmed FROM users")


def test_existing_account_keeps_its_password_and_is_unconfirmed():
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        engine = create_engine(parse_database_url(database_url))
        upgrade_schema(engine, "0005")
        with engine.begin() as connection:
            connection.execute(INSERT_USER)
        upgrade_schema(engine)
        with engine.begin() as connection:
            user = connection.execute(SELECT_USER).one()
        engine.dispose()
    assert user == ("hash", False)
