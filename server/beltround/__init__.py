"""Beltround API server and alert worker."""
