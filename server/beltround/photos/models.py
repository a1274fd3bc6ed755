from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from beltround.core.database import Base, CreatedAt


class PhotoModel(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    uploader_id: Mapped[int] = mapped_column(ForeignKey("users.id"))
    # Null until a record attaches the photo.
    site_id: Mapped[int | None] = mapped_column(ForeignKey("sites.id"))
    # The path of the full-size file, relative to the media directory.
    remote_key: Mapped[str]
    created_at: Mapped[CreatedAt]
