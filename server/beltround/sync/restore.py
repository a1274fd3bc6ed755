"""Keeps phones consistent with a database that was restored from a backup.

Phones still hold the ids and bundle revisions that the server issued after the backup.
"""

from sqlalchemy import text, update
from sqlalchemy.orm import Session

from beltround.sites.models import SiteModel

# More ids of one table, or revisions of one site, than are issued between two backups.
SKIPPED_NUMBER_COUNT = 10_000_000
MAX_REVISION_LAG = SKIPPED_NUMBER_COUNT // 2

_ADVANCE_SEQUENCES = text("""
    SELECT setval(quote_ident(sequencename), coalesce(last_value, 0) + :count)
    FROM pg_sequences WHERE schemaname = current_schema()
""")


def skip_lost_numbers(session: Session) -> None:
    """Ensure that a queued record never names a new row, and that phones reload their bundles."""
    session.execute(_ADVANCE_SEQUENCES, {"count": SKIPPED_NUMBER_COUNT})
    session.execute(update(SiteModel).values(revision=SiteModel.revision + SKIPPED_NUMBER_COUNT))


def predates_restore(since_revision: int, site_revision: int) -> bool:
    return not 0 <= site_revision - since_revision <= MAX_REVISION_LAG
