"""Sites and their conveyors."""
