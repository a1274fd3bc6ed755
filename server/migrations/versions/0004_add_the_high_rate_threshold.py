"""Add each site's threshold for a high rate of change."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "sites", sa.Column("high_rate_threshold", sa.Integer(), server_default="3", nullable=False)
    )
