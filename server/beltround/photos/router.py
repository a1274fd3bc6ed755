from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response
from fastapi.responses import FileResponse

from beltround.accounts.caller import CallerDep
from beltround.core.body_limit import BodyLimit
from beltround.core.dependencies import SettingsDep
from beltround.core.errors import ErrorCode
from beltround.core.idempotency import describe_idempotent_route
from beltround.photos import service
from beltround.photos.images import MAX_PHOTO_BYTES
from beltround.photos.schemas import PhotoSize, PhotoUpload, UploadedPhoto

MULTIPART_OVERHEAD_BYTES = 16 * 1024
UPLOAD_BODY_LIMIT = BodyLimit(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, ErrorCode.PHOTO_TOO_LARGE)
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=86400",
    "Vary": "Authorization",
}

router = APIRouter(tags=["photos"])


@router.post("/photos", **describe_idempotent_route(UploadedPhoto))
def upload_photo(
    body: Annotated[PhotoUpload, File()], caller: CallerDep, settings: SettingsDep
) -> Response:
    with caller.begin() as (session, user):
        return service.upload_photo(
            session, user, settings.media_directory, body.id, body.file.file
        ).build_response()


@router.get(
    "/photos/{photo_id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_photo(
    photo_id: UUID, caller: CallerDep, settings: SettingsDep, size: PhotoSize = PhotoSize.FULL
) -> FileResponse:
    with caller.begin() as (session, user):
        path = service.get_readable_photo_path(
            session, user, settings.media_directory, photo_id, size
        )
    return FileResponse(path, headers=DOWNLOAD_HEADERS)
