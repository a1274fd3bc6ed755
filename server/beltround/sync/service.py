from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from typing import IO, Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import BigInteger, ColumnElement, Text, cast, func, select, union
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.schemas import Schema
from beltround.idlers.log_models import FaultModel, RollerLogModel
from beltround.idlers.logs import FAULT_CLEARANCES, FAULTS, REPLACEMENTS
from beltround.idlers.schemas import IdlerStation, Part, Roller
from beltround.inspection_templates.models import TemplateModel, TemplateVersionModel
from beltround.inspection_templates.schemas import Template
from beltround.inspection_templates.service import QUESTIONS_JSON, parse_questions
from beltround.sites.schemas import Conveyor
from beltround.sites.service import get_site
from beltround.sync.restore import predates_restore
from beltround.sync.row_sets import RowSet, build_row_sets
from beltround.sync.schemas import DeletedIds

RECENT_LOG_AGE = timedelta(days=180)
# For each kind of log. It bounds the size of a full bundle, whatever the site's history.
MAX_RECENT_LOG_COUNT = 1000
FETCH_ROW_COUNT = 5000

_FLAT_SCHEMAS: dict[str, type[Schema]] = {
    "conveyors": Conveyor,
    "stations": IdlerStation,
    "rollers": Roller,
    "catalogue": Part,
}


def write_site_bundle(
    session: Session, user: AuthenticatedUser, site_id: int, since_revision: int, output: IO[bytes]
) -> None:
    """Write a `SiteBundle` as JSON. `session` must read one snapshot, to match the revision."""
    site = get_site(session, user, site_id)
    if predates_restore(since_revision, site.revision):
        since_revision = 0
    row_sets = build_row_sets(site_id, since_revision)

    def match_logs(model: type[RollerLogModel]) -> ColumnElement[bool]:
        if since_revision == 0:
            return _match_recent_logs(model, site_id)
        return (model.site_id == site_id) & (model.revision > since_revision)

    values = {
        "revision": site.revision,
        "isFull": since_revision == 0,
        "templates": _list_templates(session, row_sets["templates"]),
        "faults": FAULTS.list_logs(session, match_logs(FAULTS.model)),
        "faultClearances": FAULT_CLEARANCES.list_logs(session, match_logs(FAULT_CLEARANCES.model)),
        "replacements": REPLACEMENTS.list_logs(session, match_logs(REPLACEMENTS.model)),
        "deletedIds": DeletedIds.model_validate(
            {name: _list_deleted_ids(session, row_set) for name, row_set in row_sets.items()}
        ),
    }
    output.write(to_json(values).removesuffix(b"}"))
    for name, schema in _FLAT_SCHEMAS.items():
        output.write(f',"{name}":['.encode())
        for index, rows in enumerate(_render_rows(session, row_sets[name], schema)):
            output.write((("," if index else "") + ",".join(rows)).encode())
        output.write(b"]")
    output.write(b"}")


def _render_rows(
    session: Session, row_set: RowSet, schema: type[Schema]
) -> Iterator[Sequence[str]]:
    """Have PostgreSQL write each row's JSON: a Python object per roller is several times slower."""
    columns = []
    for name in schema.model_fields:
        column = row_set.model.__table__.columns[name]
        is_id = isinstance(column.type, BigInteger)
        columns.append((cast(column, Text) if is_id else column).label(to_camel(name)))
    # In id order, consecutive rows differ little, which gzip rewards.
    rows = row_set.select_current_rows(*columns).order_by(row_set.model.id).subquery()
    query = select(cast(func.row_to_json(rows.table_valued()), Text))
    result = session.connection().scalars(query.execution_options(yield_per=FETCH_ROW_COUNT))
    return result.partitions()


def _list_deleted_ids(session: Session, row_set: RowSet) -> list[int]:
    return list(session.scalars(row_set.select_deleted_ids())) if row_set.since_revision else []


def _match_recent_logs(model: type[RollerLogModel], site_id: int) -> ColumnElement[bool]:
    """Match the newest logs, and every open fault."""
    site_log_ids = select(model.id).where(model.site_id == site_id).correlate(None)
    log_ids: Any = (
        site_log_ids.where(model.received_at > datetime.now(UTC) - RECENT_LOG_AGE)
        .order_by(model.received_at.desc())
        .limit(MAX_RECENT_LOG_COUNT)
    )
    if model is FaultModel:
        log_ids = union(log_ids, site_log_ids.where(FaultModel.resolved_at.is_(None)))
    return model.id.in_(log_ids)


def _list_templates(session: Session, row_set: RowSet) -> list[Template]:
    rows = session.execute(
        row_set.select_current_rows(TemplateModel, TemplateVersionModel.name, QUESTIONS_JSON)
        .join_from(TemplateModel, TemplateVersionModel)
        .where(TemplateVersionModel.version == TemplateModel.current_version)
        .order_by(TemplateModel.id)
    )
    return [
        Template(
            id=template.id,
            site_id=template.site_id,
            conveyor_id=template.conveyor_id,
            name=name,
            version=template.current_version,
            questions=parse_questions(questions_json),
        )
        for template, name, questions_json in rows
    ]
