"""Record who saw each password link, and whether a password was set by the mailbox's holder."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("is_email_confirmed", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column(
        "password_links",
        sa.Column("is_email_only", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("password_links", sa.Column("shown_to_id", sa.BigInteger()))
    op.create_foreign_key(
        op.f("fk_password_links_shown_to_id"), "password_links", "users", ["shown_to_id"], ["id"]
    )
