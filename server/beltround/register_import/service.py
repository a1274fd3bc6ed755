from itertools import islice

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.dates import get_site_today
from beltround.core.errors import ApiError, ErrorCode
from beltround.core.statistics import analyze_after_insert
from beltround.idlers.models import IdlerStationModel, RollerModel
from beltround.register_import.checks import FILE_CHECKS, PLAN_CHECKS, run_checks
from beltround.register_import.layout import open_table
from beltround.register_import.limits import MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_ROW_NUMBER
from beltround.register_import.merging import merge_changes
from beltround.register_import.notation import Notation
from beltround.register_import.planning import plan_changes
from beltround.register_import.preview import count_actions, list_preview_items
from beltround.register_import.refusals import build_row_limit_error, build_unreadable_error
from beltround.register_import.row_errors import RowErrors
from beltround.register_import.rows import RowReader, build_parsers
from beltround.register_import.schemas import RegisterImport, RegisterUpload
from beltround.register_import.staging import stage_rollers
from beltround.register_import.tables import Table
from beltround.sites.service import get_site, lock_site


def import_register(
    session: Session,
    user: AuthenticatedUser,
    site_id: int,
    upload: RegisterUpload,
    *,
    is_dry_run: bool,
) -> RegisterImport:
    """Import every row or none. Logs from the field wait only from `lock_site` to the commit."""
    today = get_site_today(get_site(session, user, site_id).timezone)
    data = _read_file(upload)
    table, layout = open_table(data, upload)
    if table.delimiter and data.count(b"\n") > layout.header_row + MAX_ROW_COUNT:
        # Counting is several times faster than staging up to the limit.
        _refuse_too_many_rows(table, layout.header_row)
    errors = RowErrors(layout)
    reader = RowReader(table, layout, build_parsers(Notation(table, layout, upload), today), errors)
    roller_count = stage_rollers(session, reader)
    run_checks(session, site_id, FILE_CHECKS, errors)
    errors.raise_if_any()
    if roller_count == 0:
        raise build_unreadable_error("This file has no rollers below its header row.")

    if not is_dry_run:
        lock_site(session, site_id)
    plan_changes(session, site_id)
    run_checks(session, site_id, PLAN_CHECKS, errors)
    errors.raise_if_any()
    counts = count_actions(session)
    preview = list(list_preview_items(session, counts))
    if not is_dry_run and any(item.added or item.changed for _subject, item in counts):
        merge_changes(session, site_id)
        analyze_after_insert(session, IdlerStationModel, counts.station.added)
        analyze_after_insert(session, RollerModel, counts.roller.added)
    return RegisterImport(
        is_dry_run=is_dry_run,
        counts=counts,
        preview=preview,
        layout=layout,
        note_rows=reader.note_rows,
    )


def _refuse_too_many_rows(table: Table, header_row: int) -> None:
    if sum(map(any, islice(table.read_rows(), header_row, MAX_ROW_NUMBER))) > MAX_ROW_COUNT:
        raise build_row_limit_error()


def _read_file(upload: RegisterUpload) -> bytes:
    data = upload.file.file.read()
    if not data:
        raise build_unreadable_error("This file is empty.")
    if len(data) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.REGISTER_TOO_LARGE)
    return data
