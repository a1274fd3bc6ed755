"""Draws the documents. Import these modules on first use: most API processes never need them."""
