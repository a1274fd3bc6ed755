from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, update

from beltround.accounts.oauth.models import (
    AuthorizationCodeModel,
    RefreshTokenModel,
    TokenFamilyModel,
)
from beltround.accounts.password_links.models import LinkPurpose, PasswordLinkModel
from beltround.alerts.messenger import create_messenger
from beltround.photos.models import PhotoModel
from beltround.worker import DELETE_EXPIRED_ROWS_TASK, create_worker
from tests.support.oauth import obtain_tokens, refresh_tokens
from tests.support.records import build_answers, post_inspection, upload_photo

LAST_YEAR = datetime.now(UTC) - timedelta(days=365)


@pytest.fixture
def run_cleanup(settings):
    celery = create_worker(settings, create_messenger(settings))
    return celery.tasks[celery.conf.beat_schedule[DELETE_EXPIRED_ROWS_TASK]["task"]]


@pytest.fixture
def user(site):
    return site.users["secondTechnician"]


@pytest.fixture
def old_tokens(client, user, run_sql):
    tokens = obtain_tokens(client, user)
    is_own_family = TokenFamilyModel.user_id == user.id
    run_sql(update(TokenFamilyModel).where(is_own_family).values(created_at=LAST_YEAR))
    return tokens


@pytest.fixture
def create_link(client, user, run_sql):
    """Create a link and its email, and return the query for its id."""

    def create_link(**values):
        client.post("/password/forgot", data={"email": user.email})
        is_own_link = PasswordLinkModel.user_id == user.id
        run_sql(update(PasswordLinkModel).where(is_own_link).values(user_id=user.id, **values))
        return select(PasswordLinkModel.id).where(is_own_link)

    return create_link


def test_keeps_an_old_sign_in_that_is_still_in_use(client, old_tokens, run_cleanup):
    run_cleanup()
    assert refresh_tokens(client, old_tokens).status_code == 200


@pytest.mark.usefixtures("old_tokens")
def test_deletes_a_sign_in_whose_tokens_expired(user, run_sql, run_cleanup):
    family_ids = select(TokenFamilyModel.id).where(TokenFamilyModel.user_id == user.id)
    for model in (AuthorizationCodeModel, RefreshTokenModel):
        run_sql(update(model).where(model.family_id.in_(family_ids)).values(expires_at=LAST_YEAR))
    run_cleanup()
    assert run_sql(family_ids) == []


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({}, 1),
        ({"expires_at": LAST_YEAR}, 0),
        ({"expires_at": LAST_YEAR, "purpose": LinkPurpose.INVITATION}, 1),
        ({"expires_at": LAST_YEAR, "purpose": LinkPurpose.INVITATION, "revoked_at": LAST_YEAR}, 0),
    ],
    ids=["valid", "expired", "unanswered invitation", "used invitation"],
)
def test_deletes_expired_links(create_link, run_sql, run_cleanup, values, expected_count):
    link_ids = create_link(**values)
    run_cleanup()
    assert len(run_sql(link_ids)) == expected_count


def test_keeps_a_photo_whose_record_arrives_a_year_later(technician, run_sql, run_cleanup):
    photo_id = upload_photo(technician)
    run_sql(update(PhotoModel).where(PhotoModel.id == photo_id).values(created_at=LAST_YEAR))
    run_cleanup()
    assert post_inspection(technician, build_answers(photoIds=[photo_id])).status_code == 201
    assert technician.get(f"/photos/{photo_id}").status_code == 200
