"""Settings, database access, errors and the types that every domain shares."""
