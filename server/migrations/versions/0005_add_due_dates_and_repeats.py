"""Add template intervals, the time that an inspection counts as done, and what repeats match on."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

DONE_AT = (
    "CASE WHEN submitted_at <= received_at "
    "AND received_at - submitted_at < '365 days'::interval "
    "THEN submitted_at ELSE received_at END"
)
FILL_EVENT_QUESTIONS = """
    UPDATE events
    SET template_id = inspections.template_id,
        question_section = (
            SELECT question ->> 'section'
            FROM json_array_elements(template_versions.questions) AS question
            WHERE question ->> 'id' = events.question_id
        )
    FROM inspections
    JOIN template_versions
        ON template_versions.template_id = inspections.template_id
        AND template_versions.version = inspections.template_version
    WHERE events.source_type = 'inspection_answer' AND events.source_id = inspections.id
"""


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.add_column("templates", sa.Column("interval_days", sa.Integer()))
    op.add_column(
        "templates",
        sa.Column("scheduled_at", timestamp, server_default=sa.text("now()"), nullable=False),
    )
    op.add_column(
        "inspections",
        sa.Column("done_at", timestamp, sa.Computed(DONE_AT, persisted=True), nullable=False),
    )
    op.create_index("ix_inspections_template_id_done_at", "inspections", ["template_id", "done_at"])

    op.add_column("events", sa.Column("template_id", sa.BigInteger()))
    op.add_column("events", sa.Column("question_section", sa.Text()))
    op.execute(FILL_EVENT_QUESTIONS)
    op.create_index(
        "ix_events_conveyor_id",
        "events",
        ["conveyor_id"],
        postgresql_where=sa.text("status <> 'closed' AND question_id IS NOT NULL"),
    )
