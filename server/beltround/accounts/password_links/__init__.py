"""Single-use links through which users set a password."""
