"""SMS and email alerts for critical events."""
