"""Change notifications, from PostgreSQL NOTIFY to WebSocket clients."""
