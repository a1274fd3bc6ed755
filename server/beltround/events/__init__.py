"""Events raised by findings, and their status transitions."""
