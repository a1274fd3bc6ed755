"""Password hashing."""

from threading import BoundedSemaphore

from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256

_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=3, argon2__parallelism=1
)
# Each Argon2 hash allocates 19 MiB, so a burst of sign-ins has to queue.
_hash_semaphore = BoundedSemaphore(2)


def find_password_problem(password: str, confirmation: str) -> str | None:
    """Return the message for the user, or None if `password` is acceptable."""
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        return f"Use between {MIN_PASSWORD_LENGTH} and {MAX_PASSWORD_LENGTH} characters."
    if "\x00" in password:
        return "The password contains a character that cannot be used. Type it again."
    if password != confirmation:
        return "The two passwords do not match. Type them again."
    return None


def hash_password(password: str) -> str:
    with _hash_semaphore:
        return _context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take as long for a null `password_hash` as for a wrong password."""
    if len(password) > MAX_PASSWORD_LENGTH:
        return False
    with _hash_semaphore:
        return _context.verify(password, password_hash)
