"""One migrated database per run. Tests stay independent by each creating a site of their own."""

import hypothesis
import pytest
from fastapi.testclient import TestClient

from beltround.app import create_app
from beltround.core.database import Database
from beltround.core.migrations import upgrade_schema
from dev.checklists import DAILY
from dev.databases import create_database_if_missing
from dev.isolated_site import create_isolated_site
from tests.support.api import sign_in_as
from tests.support.environment import PUBLIC_URL, build_settings, reserve_database_url

# Examples share their test's fixtures, and a busy machine must not fail them.
hypothesis.settings.register_profile(
    "seeded",
    max_examples=15,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.register_profile(
    "thorough", hypothesis.settings.get_profile("seeded"), max_examples=150, derandomize=False
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with reserve_database_url() as database_url:
        create_database_if_missing(database_url)
        yield build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def database(settings):
    database = Database(settings)
    upgrade_schema(database.engine)
    yield database
    database.engine.dispose()


@pytest.fixture(scope="session")
def client(settings, database):
    with TestClient(create_app(settings), base_url=PUBLIC_URL, follow_redirects=False) as client:
        yield client


@pytest.fixture
def run_sql(database):
    """Execute and commit one statement; return its first column, if it has one."""

    def run_sql(statement):
        with database.engine.begin() as connection:
            result = connection.execute(statement)
            return result.scalars().all() if result.returns_rows else None

    return run_sql


@pytest.fixture
def create_site(database):
    def create_site(checklist=DAILY):
        with database.sessions.begin() as session:
            return create_isolated_site(session, checklist)

    return create_site


@pytest.fixture
def site(create_site):
    return create_site()


@pytest.fixture
def other_site(create_site):
    return create_site()


@pytest.fixture
def technician(client, site):
    return sign_in_as(client, site, "technician")


@pytest.fixture
def second_technician(client, site):
    return sign_in_as(client, site, "secondTechnician")


@pytest.fixture
def planner(client, site):
    return sign_in_as(client, site, "planner")


@pytest.fixture
def second_planner(client, site):
    return sign_in_as(client, site, "secondPlanner")


@pytest.fixture
def admin(client, site):
    return sign_in_as(client, site, "admin")


@pytest.fixture
def other_planner(client, other_site):
    return sign_in_as(client, other_site, "planner")


@pytest.fixture
def other_admin(client, other_site):
    return sign_in_as(client, other_site, "admin")
