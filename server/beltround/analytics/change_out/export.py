"""The change-out list as a workbook: one sheet for the crew, and one for the store."""

from collections.abc import Iterator

from fastapi import Response

from beltround.analytics.change_out.listing import WALKING_ORDER, ChangeOutList
from beltround.analytics.change_out.schemas import ChangeOutItem, PartTotal
from beltround.core.xlsx_export import Sheet, SheetColumn, build_xlsx_response
from beltround.idlers.labels import format_slot

BATCH_ROW_COUNT = 1000


def _describe_faults(item: ChangeOutItem) -> str:
    faults = (f"{fault.type} ({fault.severity})" for fault in item.faults)
    return "; ".join(fault.replace("_", " ").capitalize() for fault in faults) or "Past rated life"


def _join_comments(item: ChangeOutItem) -> str | None:
    return "; ".join(fault.comment for fault in item.faults if fault.comment) or None


_ITEM_COLUMNS: dict[str, SheetColumn[ChangeOutItem]] = {
    "Done": SheetColumn(7, lambda _item: None),
    "Conveyor": SheetColumn(12, lambda item: item.conveyor_code),
    "Station": SheetColumn(12, lambda item: item.station_code),
    "Chainage (m)": SheetColumn(14, lambda item: item.chainage),
    "Position": SheetColumn(10, lambda item: item.position.capitalize()),
    "Slot": SheetColumn(12, lambda item: format_slot(item.slot)),
    "Fault": SheetColumn(32, _describe_faults),
    "Part number": SheetColumn(22, lambda item: item.part_number),
    "Site item number": SheetColumn(18, lambda item: item.item_number),
    "Installed": SheetColumn(12, lambda item: item.installed_at),
    "Days in service": SheetColumn(16, lambda item: item.age_days),
    "Rated life (days)": SheetColumn(17, lambda item: item.rated_life_days),
    "Comment": SheetColumn(50, _join_comments),
}
_TOTAL_COLUMNS: dict[str, SheetColumn[PartTotal]] = {
    "Part number": SheetColumn(22, lambda total: total.part_number),
    "Site item number": SheetColumn(18, lambda total: total.item_number),
    "Quantity": SheetColumn(10, lambda total: total.quantity),
}


def export_change_out_list(change_out_list: ChangeOutList, timezone: str) -> Response:
    part_totals = change_out_list.list_part_totals()

    def iterate_items() -> Iterator[ChangeOutItem]:
        result = change_out_list.session.execute(
            WALKING_ORDER.sort_query(change_out_list.select_items()),
            execution_options={"yield_per": BATCH_ROW_COUNT},
        )
        for rows in result.partitions():
            yield from change_out_list.build_items(rows, part_totals)

    sheets = (
        Sheet("Change-out list", _ITEM_COLUMNS, iterate_items()),
        Sheet("Parts for the store", _TOTAL_COLUMNS, part_totals),
    )
    return build_xlsx_response("change-out-list", sheets, timezone)
