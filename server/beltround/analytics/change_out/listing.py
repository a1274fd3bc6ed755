"""The rollers to change, in walking order."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Annotated, Any

from fastapi import Query
from pydantic import FiniteFloat
from sqlalchemy import (
    ColumnElement,
    Row,
    false,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.orm import Session

from beltround.analytics.change_out.schemas import (
    ChangeOutFault,
    ChangeOutItem,
    ChangeOutPage,
    PartTotal,
)
from beltround.analytics.locations import (
    IS_IN_SERVICE,
    ROLLER_LOCATION_COLUMNS,
    AnySelect,
    select_rollers,
)
from beltround.core import sorting
from beltround.core.pagination import PageRequest
from beltround.core.schemas import Id
from beltround.core.sorting import SortKey, SortOrder
from beltround.idlers.log_models import FaultModel, FaultSeverity
from beltround.idlers.models import (
    IdlerStationModel,
    PartModel,
    RollerModel,
    RollerStatus,
)
from beltround.register.queries import SLOT_ORDER
from beltround.register.station_list import NATURAL_CODE
from beltround.sites.models import ConveyorModel

WALKING_ORDER = SortOrder(
    [
        sorting.build_text_key(ConveyorModel.code),
        sorting.build_id_key(ConveyorModel.id),
        SortKey(IdlerStationModel.chainage, FiniteFloat),
        SortKey(IdlerStationModel.is_return_strand, bool),
        sorting.build_text_key(NATURAL_CODE),
        sorting.build_id_key(IdlerStationModel.id),
        sorting.build_integer_key(SLOT_ORDER),
    ]
)


@dataclass
class ChangeOutQuery:
    conveyor_ids: Annotated[
        list[Id] | None,
        Query(alias="conveyorId", max_length=1000, description="Defaults to every conveyor."),
    ] = None
    include_past_rated_life: Annotated[bool, Query(alias="includePastRatedLife")] = False


@dataclass(frozen=True)
class ChangeOutList:
    session: Session
    site_id: int
    query: ChangeOutQuery
    today: date

    def fetch_page(self, page: PageRequest) -> ChangeOutPage:
        rows, next_cursor = WALKING_ORDER.fetch_page(self.session, self.select_items(), page)
        part_totals = self.list_part_totals()
        any_roller = self._select_in_service(literal_column("1")).exists()
        return ChangeOutPage(
            items=self.build_items(rows, part_totals),
            next_cursor=next_cursor,
            total_count=sum(total.quantity for total in part_totals),
            part_totals=part_totals,
            has_register=self.session.scalar(select(any_roller)),
        )

    def select_items(self) -> AnySelect:
        return self._select_due(
            *ROLLER_LOCATION_COLUMNS,
            RollerModel.part_number,
            RollerModel.installed_at,
            RollerModel.rated_life_days,
            self._build_past_rated_life_filter().is_(True).label("is_past_rated_life"),
        )

    def list_part_totals(self) -> list[PartTotal]:
        item_number = (
            select(PartModel.item_number)
            .where(
                PartModel.site_id == self.site_id, PartModel.part_number == RollerModel.part_number
            )
            .scalar_subquery()
        )
        rows = self.session.execute(
            self._select_due(
                RollerModel.part_number,
                item_number.label("item_number"),
                func.count().label("quantity"),
            )
            .group_by(RollerModel.part_number)
            .order_by(RollerModel.part_number)
        )
        return [PartTotal.model_validate(row) for row in rows]

    def build_items(
        self, rows: Sequence[Row[*tuple[Any, ...]]], part_totals: list[PartTotal]
    ) -> list[ChangeOutItem]:
        """`rows` come from `select_items`."""
        item_numbers = {total.part_number: total.item_number for total in part_totals}
        faults = self._load_open_faults([row.roller_id for row in rows])
        return [
            ChangeOutItem(
                **row._asdict(),
                item_number=item_numbers[row.part_number],
                age_days=(self.today - row.installed_at).days if row.installed_at else None,
                faults=faults[row.roller_id],
            )
            for row in rows
        ]

    def _load_open_faults(self, roller_ids: list[int]) -> dict[int, list[ChangeOutFault]]:
        open_faults = self.session.scalars(
            select(FaultModel)
            .where(FaultModel.roller_id.in_(roller_ids), FaultModel.resolved_at.is_(None))
            .order_by(FaultModel.received_at)
        )
        faults = defaultdict(list)
        for fault in sorted(
            open_faults, key=lambda item: -list(FaultSeverity).index(item.severity)
        ):
            faults[fault.roller_id].append(ChangeOutFault.model_validate(fault))
        return faults

    def _select_due(self, *columns: Any) -> AnySelect:
        is_included = self.query.include_past_rated_life
        is_overdue = self._build_past_rated_life_filter() if is_included else false()
        is_faulty = RollerModel.status == RollerStatus.FAULTY
        return self._select_in_service(*columns).where(is_faulty | is_overdue)

    def _select_in_service(self, *columns: Any) -> AnySelect:
        conveyor_ids = self.query.conveyor_ids
        return select_rollers(self.site_id, *columns).where(
            IS_IN_SERVICE, ConveyorModel.id.in_(conveyor_ids) if conveyor_ids else true()
        )

    def _build_past_rated_life_filter(self) -> ColumnElement[bool]:
        return self.today - RollerModel.installed_at > RollerModel.rated_life_days
