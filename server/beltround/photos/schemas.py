from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from beltround.core.schemas import Schema

MAX_PHOTO_COUNT = 5

PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]


class PhotoSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


class PhotoUpload(Schema):
    id: UUID
    file: UploadFile


class UploadedPhoto(Schema):
    id: UUID
    remote_key: str
