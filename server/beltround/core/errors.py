"""The catalogue of API errors. Clients branch on the code and show the detail."""

from collections.abc import Sequence
from enum import StrEnum, auto
from uuid import UUID

from starlette.exceptions import HTTPException


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ID_CONFLICT = auto()
    EVENT_CLOSED = auto()
    PHOTO_IN_USE = auto()
    BODY_TOO_LARGE = auto()
    PHOTO_TOO_LARGE = auto()
    INVALID_INPUT = auto()
    INVALID_CURSOR = auto()
    INVALID_ANSWER = auto()
    ANSWER_REQUIRED = auto()
    CONVEYOR_MISMATCH = auto()
    TEMPLATE_RETIRED = auto()
    INVALID_PHOTO = auto()
    PHOTO_MISSING = auto()
    DATE_BEFORE_INSTALL = auto()
    DATE_IN_FUTURE = auto()
    STATION_CODE_IN_USE = auto()
    SLOT_IN_USE = auto()
    PART_NUMBER_IN_USE = auto()
    ROLLER_REPLACED = auto()
    REPLACEMENT_VOIDED = auto()
    REPLACEMENT_NOT_LATEST = auto()
    PART_NOT_IN_CATALOGUE = auto()
    INVALID_RANGE = auto()
    REGISTER_TOO_LARGE = auto()
    REGISTER_UNREADABLE = auto()
    REGISTER_AMBIGUOUS = auto()
    REGISTER_INVALID = auto()
    INTERNAL_ERROR = auto()
    UNAVAILABLE = auto()
    SITE_BUSY = auto()
    CONVEYOR_CODE_IN_USE = auto()
    EMAIL_IN_USE = auto()
    EMAIL_UNCONFIRMED = auto()
    EDIT_CONFLICT = auto()
    LAST_ADMIN = auto()
    USER_DEACTIVATED = auto()
    USER_SHARED = auto()
    NO_RECIPIENTS = auto()
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    TEMPLATE_INCOMPLETE = auto()


# Code: (HTTP status, default detail).
ERROR_CATALOGUE: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.BAD_REQUEST: (400, "The server could not read this request."),
    ErrorCode.UNAUTHENTICATED: (401, "Your session has ended. Sign in again."),
    ErrorCode.FORBIDDEN: (403, "Your role does not allow this."),
    ErrorCode.NOT_FOUND: (404, "This does not exist, or you do not have access to it."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "This action is not available here."),
    ErrorCode.ID_CONFLICT: (409, "Another user has already sent this."),
    ErrorCode.EVENT_CLOSED: (409, "This event has already been closed."),
    ErrorCode.PHOTO_IN_USE: (409, "One of the photos belongs to a record of another site."),
    ErrorCode.BODY_TOO_LARGE: (413, "This is too large to send. The limit is 1 MB."),
    ErrorCode.PHOTO_TOO_LARGE: (413, "This photo is too large. The limit is 10 MB."),
    ErrorCode.INVALID_INPUT: (422, "Some of the details are not valid."),
    ErrorCode.INVALID_CURSOR: (422, "This page of the list is not available. Reload the list."),
    ErrorCode.INVALID_ANSWER: (422, "An answer does not match this template."),
    ErrorCode.ANSWER_REQUIRED: (422, "A required question has no answer."),
    ErrorCode.CONVEYOR_MISMATCH: (422, "This template belongs to another conveyor."),
    ErrorCode.TEMPLATE_RETIRED: (422, "This template was retired."),
    ErrorCode.INVALID_PHOTO: (422, "This file is damaged, or is not a JPEG or PNG photo."),
    ErrorCode.PHOTO_MISSING: (422, "Some photos have not reached the server yet."),
    ErrorCode.DATE_BEFORE_INSTALL: (422, "Date is before install date"),
    ErrorCode.DATE_IN_FUTURE: (422, "Date is in the future"),
    ErrorCode.STATION_CODE_IN_USE: (
        409,
        "This side of the conveyor already has a station with this code.",
    ),
    ErrorCode.SLOT_IN_USE: (409, "This station already has a roller in that slot."),
    ErrorCode.PART_NUMBER_IN_USE: (409, "The catalogue already has this part number."),
    ErrorCode.ROLLER_REPLACED: (
        409,
        "A logged replacement set this roller's part and date. To correct them, void it.",
    ),
    ErrorCode.REPLACEMENT_VOIDED: (409, "This replacement has been voided."),
    ErrorCode.REPLACEMENT_NOT_LATEST: (409, "Only a roller's latest replacement can be voided."),
    ErrorCode.PART_NOT_IN_CATALOGUE: (422, "This part is not in the catalogue."),
    ErrorCode.INVALID_RANGE: (
        422,
        "The two codes must differ only in their number, like C-0001 and C-2600.",
    ),
    ErrorCode.REGISTER_TOO_LARGE: (413, "This file is too large. The limit is 50 MB."),
    ErrorCode.REGISTER_UNREADABLE: (422, "This file cannot be read as a register."),
    ErrorCode.REGISTER_AMBIGUOUS: (422, "This file can be read in more than one way."),
    ErrorCode.REGISTER_INVALID: (422, "Some rows of this file have errors."),
    ErrorCode.INTERNAL_ERROR: (500, "Something went wrong on the server. Try again shortly."),
    ErrorCode.UNAVAILABLE: (503, "The server is not available right now. Try again shortly."),
    ErrorCode.SITE_BUSY: (503, "The register is being updated. Try again shortly."),
    ErrorCode.CONVEYOR_CODE_IN_USE: (409, "Another conveyor of this site has this code."),
    ErrorCode.EMAIL_IN_USE: (409, "Another account uses this email."),
    ErrorCode.EMAIL_UNCONFIRMED: (
        409,
        "This email has an account that its owner has not confirmed. Ask them to set a password "
        "with “Forgot your password?” on the sign-in page, then add them again.",
    ),
    ErrorCode.EDIT_CONFLICT: (409, "Someone else has saved changes since you opened this."),
    ErrorCode.LAST_ADMIN: (409, "A site must keep at least one administrator."),
    ErrorCode.USER_DEACTIVATED: (409, "This user is deactivated. Reactivate them first."),
    ErrorCode.USER_SHARED: (403, "This user also belongs to a site that you do not manage."),
    ErrorCode.NO_RECIPIENTS: (409, "This site has no alert recipients yet."),
    ErrorCode.INVALID_EMAIL: (422, "This is not an email address."),
    ErrorCode.INVALID_PHONE: (
        422,
        "This is not a complete phone number. For another country, start with + and its code.",
    ),
    ErrorCode.TEMPLATE_INCOMPLETE: (422, "This template is not ready to publish."),
}


class ApiError(HTTPException):
    """Becomes a problem document, and rolls back the transaction that it leaves."""

    def __init__(
        self, code: ErrorCode, detail: str | None = None, *, photo_ids: Sequence[UUID] | None = None
    ) -> None:
        status, default_detail = ERROR_CATALOGUE[code]
        headers = {"WWW-Authenticate": "Bearer"} if code is ErrorCode.UNAUTHENTICATED else None
        super().__init__(status, detail or default_detail, headers)
        self.code = code
        self.photo_ids = photo_ids


def build_not_found_error(subject: str) -> ApiError:
    """Build the 404 that a missing row and a row of another site share."""
    return ApiError(
        ErrorCode.NOT_FOUND,
        f"This {subject} does not exist, or you no longer have access to it. "
        "Ask your site administrator.",
    )
