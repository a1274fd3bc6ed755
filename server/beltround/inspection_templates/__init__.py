"""Inspection templates and their immutable versions."""
