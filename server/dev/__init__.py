"""The development entry point: defaults, fakes and demo data. Never deployed."""
