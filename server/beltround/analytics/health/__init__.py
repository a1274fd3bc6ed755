"""Idler health: early failures, high rate of change, fault types and the heat strip."""
