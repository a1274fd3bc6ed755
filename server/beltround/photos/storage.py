"""Photo files in the media directory."""

import os
from pathlib import Path
from uuid import UUID

from beltround.photos.images import DecodedPhoto
from beltround.photos.schemas import PhotoSize


def build_remote_key(photo_id: UUID, suffix: str) -> str:
    return f"photos/{photo_id.hex[:2]}/{photo_id}{suffix}"


def get_photo_path(media_directory: Path, remote_key: str, size: PhotoSize) -> Path:
    path = media_directory / remote_key
    return path if size is PhotoSize.FULL else path.with_suffix(".thumbnail.jpg")


def write_photo(media_directory: Path, remote_key: str, photo: DecodedPhoto) -> None:
    """Flush both files to disk: the phone deletes its copy once the record has synced."""
    for size, content in ((PhotoSize.FULL, photo.content), (PhotoSize.THUMBNAIL, photo.thumbnail)):
        path = get_photo_path(media_directory, remote_key, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
