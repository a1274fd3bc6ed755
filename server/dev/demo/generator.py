"""What the generators of demo records share."""

from pathlib import Path
from random import Random
from uuid import UUID

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.photos.service import upload_photo
from dev.demo.photos import draw_conveyor_photo

HISTORY_DAYS = 548
SITE_LATITUDE, SITE_LONGITUDE = -22.69412, 117.79305


class RecordGenerator:
    def __init__(
        self, session: Session, technician: AuthenticatedUser, media_directory: Path, seed: int
    ) -> None:
        self._session = session
        self._technician = technician
        self._media_directory = media_directory
        self._random = Random(seed)

    def _upload_photo(self) -> UUID:
        photo_id, file = self._generate_id(), draw_conveyor_photo(self._random)
        upload_photo(self._session, self._technician, self._media_directory, photo_id, file)
        return photo_id

    def _generate_id(self) -> UUID:
        return UUID(bytes=self._random.randbytes(16), version=4)
