"""Keeps phones consistent with a database that was restored from a backup.

Phones still hold the ids and bundle revisions that the server issued after the backup. The new
numbers depend on the time of the restore, because one backup may be restored more than once.
"""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, text, update
from sqlalchemy.orm import Session

from beltround.sites.models import SiteModel

# More ids of one table, or revisions of one site, than are issued between two backups.
SKIPPED_NUMBER_COUNT = 10_000_000
MAX_REVISION_LAG = SKIPPED_NUMBER_COUNT // 2
RESTORE_EPOCH = datetime(2027, 1, 1, tzinfo=UTC)

_ADVANCE_SEQUENCES = text("""
    SELECT setval(quote_ident(sequencename), coalesce(last_value, 0) + :count)
    FROM pg_sequences WHERE schemaname = current_schema() AND data_type = 'bigint'::regtype
""")


def skip_lost_numbers(session: Session, restored_at: datetime) -> None:
    """Ensure that a queued record never names a new row, and that phones reload their bundles."""
    elapsed = max(restored_at - RESTORE_EPOCH, timedelta())
    # Ids are printed on labels, so they advance in larger time steps to stay short.
    id_count = SKIPPED_NUMBER_COUNT + elapsed // timedelta(milliseconds=1)
    session.execute(_ADVANCE_SEQUENCES, {"count": id_count})
    min_revision = elapsed // timedelta(microseconds=1)
    revision = func.greatest(SiteModel.revision + SKIPPED_NUMBER_COUNT, min_revision)
    session.execute(update(SiteModel).values(revision=revision))


def predates_restore(since_revision: int, site_revision: int) -> bool:
    return not 0 <= site_revision - since_revision <= MAX_REVISION_LAG
