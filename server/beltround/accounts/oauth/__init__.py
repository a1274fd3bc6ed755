"""The OAuth 2.0 authorization server: sign-in, refresh and revocation."""
