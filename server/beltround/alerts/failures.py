"""Classifies a failed send, so that users see a cause and not an exception."""

import aiosmtplib
import httpx

from beltround.alerts.models import FailureReason
from beltround.alerts.sms import SmsRefusedError

# The first match wins: aiosmtplib's exceptions inherit from several of these.
_REASONS: list[tuple[tuple[type[Exception], ...], FailureReason]] = [
    ((TimeoutError, httpx.TimeoutException), FailureReason.TIMEOUT),
    ((aiosmtplib.SMTPAuthenticationError,), FailureReason.CREDENTIALS_REFUSED),
    ((aiosmtplib.SMTPRecipientsRefused,), FailureReason.ADDRESS_REFUSED),
    ((aiosmtplib.SMTPResponseException, SmsRefusedError), FailureReason.MESSAGE_REFUSED),
    ((OSError, httpx.TransportError), FailureReason.UNREACHABLE),
]


def classify_failure(error: Exception) -> FailureReason:
    reasons = (reason for error_types, reason in _REASONS if isinstance(error, error_types))
    return next(reasons, FailureReason.OTHER)
