"""Imports a register file: read, validate and stage it, plan the changes, then merge."""
