"""Dashboards and the change-out list. `docs/dashboards.md` defines every figure."""
