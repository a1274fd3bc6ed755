"""Templates and assets of the server's own pages and emails."""
