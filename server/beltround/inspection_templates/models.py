from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, CreatedAt, PrimaryKey


class TemplateModel(Base):
    __tablename__ = "templates"

    id: Mapped[PrimaryKey]
    site_id: Mapped[int] = mapped_column(ForeignKey("sites.id"), index=True)
    conveyor_id: Mapped[int] = mapped_column(ForeignKey("conveyors.id"))
    # 0 until the first version is published.
    current_version: Mapped[int] = mapped_column(server_default="0")
    retired_at: Mapped[datetime | None]
    # The site revision of the last change to this row.
    revision: Mapped[int] = mapped_column(BigInteger)
    # Counts the builder's saves, so that a stale editor cannot overwrite a newer one unawares.
    edit_count: Mapped[int] = mapped_column(server_default="0")
    # Null for a template that is never due. It applies to every version.
    interval_days: Mapped[int | None]
    # When the interval was last changed, or the template first published or last restored.
    scheduled_at: Mapped[CreatedAt]


class TemplateDraftModel(Base):
    """Unpublished changes. Phones never receive them."""

    __tablename__ = "template_drafts"

    template_id: Mapped[int] = mapped_column(ForeignKey("templates.id"), primary_key=True)
    name: Mapped[str]
    # A list of `DraftQuestion`.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    saved_at: Mapped[datetime]


class TemplateVersionModel(Base):
    """Immutable: a trigger rejects updates."""

    __tablename__ = "template_versions"

    template_id: Mapped[int] = mapped_column(ForeignKey("templates.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    # A list of `Question`. JSON rather than JSONB, because it is only ever read whole, as text.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    published_at: Mapped[CreatedAt]
