"""Give each site its own phone number for a user, starting from the number of the account."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column("site_memberships", sa.Column("phone", sa.Text()))
    op.execute(
        "UPDATE site_memberships SET phone = users.phone FROM users WHERE users.id = user_id"
    )
    op.drop_column("users", "phone")
