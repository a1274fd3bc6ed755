"""An administrator's management of users."""
