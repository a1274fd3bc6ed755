from collections.abc import Collection
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.core.errors import ApiError, ErrorCode, build_not_found_error
from beltround.core.idempotency import StoredRecord, store_once
from beltround.photos import storage
from beltround.photos.images import decode_photo
from beltround.photos.models import PhotoModel
from beltround.photos.schemas import PhotoSize, UploadedPhoto


def upload_photo(
    session: Session, user: AuthenticatedUser, media_directory: Path, photo_id: UUID, file: BinaryIO
) -> StoredRecord[UploadedPhoto]:
    def find_own_photo() -> UploadedPhoto | None:
        photo = session.get(PhotoModel, photo_id)
        is_own_photo = photo is not None and photo.uploader_id == user.id
        return UploadedPhoto.model_validate(photo) if is_own_photo else None

    def insert_photo() -> UploadedPhoto | None:
        photo = decode_photo(file)
        remote_key = storage.build_remote_key(photo_id, photo.suffix)
        inserted_id = session.scalar(
            insert(PhotoModel)
            .values(id=photo_id, uploader_id=user.id, remote_key=remote_key)
            .on_conflict_do_nothing()
            .returning(PhotoModel.id)
        )
        if inserted_id is None:
            return None
        # The row commits after this write, so no reader sees a partial file.
        storage.write_photo(media_directory, remote_key, photo)
        return UploadedPhoto(id=photo_id, remote_key=remote_key)

    return store_once(find_own_photo, insert_photo)


def attach_photos(
    session: Session, user: AuthenticatedUser, site_id: int, photo_ids: Collection[UUID]
) -> None:
    """Make the user's own uploads readable by the site of the record that names them."""
    if not photo_ids:
        return
    photos = session.scalars(
        select(PhotoModel)
        .where(PhotoModel.id.in_(photo_ids), PhotoModel.uploader_id == user.id)
        .order_by(PhotoModel.id)
        .with_for_update()
    ).all()
    if missing_ids := set(photo_ids) - {photo.id for photo in photos}:
        raise ApiError(ErrorCode.PHOTO_MISSING, photo_ids=sorted(missing_ids))
    for photo in photos:
        if photo.site_id not in (None, site_id):
            raise ApiError(ErrorCode.PHOTO_IN_USE)
        photo.site_id = site_id


def get_readable_photo_path(
    session: Session,
    user: AuthenticatedUser,
    media_directory: Path,
    photo_id: UUID,
    size: PhotoSize,
) -> Path:
    photo = session.get(PhotoModel, photo_id)
    if photo is None or not _can_read_photo(user, photo):
        raise build_not_found_error("photo")
    path = storage.get_photo_path(media_directory, photo.remote_key, size)
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, "This photo is no longer on the server.")
    return path


def _can_read_photo(user: AuthenticatedUser, photo: PhotoModel) -> bool:
    if photo.site_id is None:
        return photo.uploader_id == user.id
    return photo.site_id in user.site_ids
