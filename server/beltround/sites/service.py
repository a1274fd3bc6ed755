from sqlalchemy import select, update
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import build_not_found_error
from beltround.live.changes import Entity, publish_change
from beltround.sites.models import ConveyorModel, SiteModel


def get_site(session: Session, user: AuthenticatedUser, site_id: int) -> SiteModel:
    if site_id not in user.site_ids:
        raise build_not_found_error("site")
    return session.get_one(SiteModel, site_id)


def lock_site(session: Session, site_id: int) -> None:
    """Take the lock of `advance_revision` without announcing a change."""
    query = select(SiteModel.id).where(SiteModel.id == site_id)
    session.execute(query.with_for_update(key_share=True))


def advance_revision(session: Session, site_id: int) -> int:
    """Return the revision to stamp on changed bundle rows, and announce the change.

    Call it before the transaction's other writes. The site's row stays locked until commit, so
    revisions become visible in order; values from a sequence would not.
    """
    revision = session.scalars(
        update(SiteModel)
        .where(SiteModel.id == site_id)
        .values(revision=SiteModel.revision + 1)
        .returning(SiteModel.revision)
    ).one()
    publish_change(session, Entity.BUNDLE, site_id, [site_id], author_id=None)
    return revision


def create_conveyor(session: Session, site_id: int, code: str, name: str) -> ConveyorModel:
    revision = advance_revision(session, site_id)
    conveyor = ConveyorModel(site_id=site_id, code=code, name=name, revision=revision)
    session.add(conveyor)
    session.flush()
    return conveyor
