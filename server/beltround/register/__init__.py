"""The idler register, the parts catalogue and the review of replacements, for the portal."""
