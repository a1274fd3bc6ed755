"""The links that labels hold. Printed labels last for years, so these forms never change."""


def build_conveyor_link(site_id: int, conveyor_id: int) -> str:
    return f"beltround://sites/{site_id}/conveyors/{conveyor_id}"


def build_station_link(site_id: int, station_id: int) -> str:
    return f"beltround://sites/{site_id}/stations/{station_id}"
