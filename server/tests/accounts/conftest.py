import pytest
from sqlalchemy import delete

from beltround.accounts.models import SignInFailureModel


@pytest.fixture
def user(site, run_sql):
    # Every test signs in from one client address, which is throttled too.
    run_sql(delete(SignInFailureModel))
    return site.users["technician"]
