"""When each template is due, and how often it was done on time."""
