"""Add template drafts, password links, test alerts and site archiving."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "alert_tests",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("site_id", sa.BigInteger(), nullable=False),
        sa.Column("requested_by_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["requested_by_id"], ["users.id"], name=op.f("fk_alert_tests_requested_by_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_alert_tests_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_tests")),
    )
    op.create_table(
        "password_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "invitation",
                "reset",
                "forgotten_password",
                name="linkpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_links_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_links")),
    )
    op.create_index(op.f("ix_password_links_user_id"), "password_links", ["user_id"], unique=False)
    op.create_table(
        "template_drafts",
        sa.Column("template_id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("questions", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("saved_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_template_drafts_template_id")
        ),
        sa.PrimaryKeyConstraint("template_id", name=op.f("pk_template_drafts")),
    )
    op.add_column("alert_deliveries", sa.Column("alert_test_id", sa.BigInteger(), nullable=True))
    op.add_column("alert_deliveries", sa.Column("password_link_id", sa.Uuid(), nullable=True))
    op.add_column(
        "alert_deliveries",
        sa.Column(
            "failure_reason",
            sa.Enum(
                "timeout",
                "unreachable",
                "credentials_refused",
                "address_refused",
                "message_refused",
                "other",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.alter_column("alert_deliveries", "event_id", existing_type=sa.BIGINT(), nullable=True)
    op.create_index(
        op.f("ix_alert_deliveries_alert_test_id"),
        "alert_deliveries",
        ["alert_test_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alert_deliveries_password_link_id"),
        "alert_deliveries",
        ["password_link_id"],
        unique=False,
    )
    op.create_foreign_key(
        op.f("fk_alert_deliveries_alert_test_id"),
        "alert_deliveries",
        "alert_tests",
        ["alert_test_id"],
        ["id"],
    )
    op.create_foreign_key(
        op.f("fk_alert_deliveries_password_link_id"),
        "alert_deliveries",
        "password_links",
        ["password_link_id"],
        ["id"],
    )
    op.add_column(
        "sites",
        sa.Column(
            "observation_start_date",
            sa.Date(),
            server_default=sa.text("CURRENT_DATE"),
            nullable=False,
        ),
    )
    op.add_column("sites", sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "templates", sa.Column("edit_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_check_constraint(
        op.f("ck_alert_deliveries_has_one_cause"),
        "alert_deliveries",
        "num_nonnulls(event_id, alert_test_id, password_link_id) = 1",
    )
    op.execute("UPDATE sites SET observation_start_date = (created_at AT TIME ZONE timezone)::date")
