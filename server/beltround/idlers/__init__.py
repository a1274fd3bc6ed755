"""The idler register, and the faults, clearances and replacements logged against it."""
