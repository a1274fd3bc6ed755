"""Photo upload, attachment and download."""
