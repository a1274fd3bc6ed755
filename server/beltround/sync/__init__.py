"""The site bundle that phones cache for offline work."""
