"""Submitted inspections."""
