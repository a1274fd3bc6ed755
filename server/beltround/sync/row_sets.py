"""Selects the rows of a bundle. A row changes, or is removed, along with its parent."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, any_, func, select, true, union
from sqlalchemy.orm import InstrumentedAttribute

from beltround.idlers.models import IdlerStationModel, PartModel, RollerModel
from beltround.inspection_templates.models import TemplateModel
from beltround.sites.models import ConveyorModel

BundleModel = type[ConveyorModel | TemplateModel | IdlerStationModel | RollerModel | PartModel]


@dataclass(frozen=True)
class RowSet:
    """The rows of one table that changed after `since_revision`; with 0, all of them."""

    model: BundleModel
    site_id: int
    since_revision: int
    removed_at: InstrumentedAttribute[Any]
    parent: tuple["RowSet", InstrumentedAttribute[int]] | None = None

    def select_current_rows(self, *columns: Any) -> Select[*tuple[Any, ...]]:
        return self._select_changed_rows(*columns).where(self._match_current())

    def select_deleted_ids(self) -> Select[*tuple[Any, ...]]:
        return self._select_changed_rows(self.model.id).where(~self._match_current())

    def _select_changed_rows(self, *columns: Any) -> Select[*tuple[Any, ...]]:
        query = self._join_parents(select(*columns).select_from(self.model))
        if self.since_revision == 0:
            return query.where(self.model.site_id == self.site_id)
        return query.where(self._match_changed_ids(self.model.id))

    def _join_parents(self, query: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
        if self.parent is None:
            return query
        parent, parent_id = self.parent
        return parent._join_parents(query.join(parent.model, parent.model.id == parent_id))

    def _match_changed_ids(self, id_column: InstrumentedAttribute[int]) -> ColumnElement[bool]:
        # With IN, the planner expects many changes and scans the table; an array uses the index.
        return id_column == any_(func.array(self._select_changed_ids().scalar_subquery()))

    def _select_changed_ids(self) -> Any:
        all_ids = select(self.model.id).correlate(None)
        own_changes = all_ids.where(
            self.model.site_id == self.site_id, self.model.revision > self.since_revision
        )
        if self.parent is None:
            return own_changes
        parent, parent_id = self.parent
        # A union, unlike OR, lets each side use its index.
        return union(own_changes, all_ids.where(parent._match_changed_ids(parent_id)))

    def _match_current(self) -> ColumnElement[bool]:
        is_parent_current = self.parent[0]._match_current() if self.parent else true()
        return and_(self.removed_at.is_(None), is_parent_current)


def build_row_sets(site_id: int, since_revision: int) -> dict[str, RowSet]:
    """Return the row sets by the name of their field in the bundle."""
    scope = (site_id, since_revision)
    conveyors = RowSet(ConveyorModel, *scope, ConveyorModel.archived_at)
    stations = RowSet(
        IdlerStationModel,
        *scope,
        IdlerStationModel.archived_at,
        parent=(conveyors, IdlerStationModel.conveyor_id),
    )
    return {
        "conveyors": conveyors,
        "templates": RowSet(
            TemplateModel,
            *scope,
            TemplateModel.retired_at,
            parent=(conveyors, TemplateModel.conveyor_id),
        ),
        "stations": stations,
        "rollers": RowSet(
            RollerModel, *scope, RollerModel.archived_at, parent=(stations, RollerModel.station_id)
        ),
        "catalogue": RowSet(PartModel, *scope, PartModel.archived_at),
    }
