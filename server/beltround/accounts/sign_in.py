"""Checks an email and password, with throttling."""

from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from beltround.accounts.models import SignInFailureModel, UserModel
from beltround.accounts.passwords import verify_password
from beltround.accounts.tokens import compute_digest

THROTTLE_WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL = 10
# A whole site may share one address.
MAX_FAILURES_PER_CLIENT_ADDRESS = 100


class SignInThrottledError(Exception):
    pass


def check_credentials(
    session: Session, email: str, password: str, client_address: str
) -> UserModel | None:
    """Return the active user, or record a failure, which the caller must commit.

    An unknown email is throttled and timed like a known one, so neither reveals an account.
    """
    email = email.strip().lower()
    email_digest = compute_digest(email)
    # Serialises attempts on one email, so that parallel guesses cannot pass the limit.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(email_digest))))
    _enforce_throttle(session, email_digest, client_address)

    # The lock makes a concurrent password change or deactivation precede or revoke this sign-in.
    user = session.scalar(
        select(UserModel)
        .where(UserModel.email == email, UserModel.is_active)
        .with_for_update(read=True)
    )
    if not verify_password(password, user.password_hash if user else None):
        session.add(SignInFailureModel(email_digest=email_digest, client_address=client_address))
        return None
    delete_sign_in_failures(session, email)
    return user


def delete_sign_in_failures(session: Session, email: str) -> None:
    session.execute(
        delete(SignInFailureModel).where(SignInFailureModel.email_digest == compute_digest(email))
    )


def delete_expired_sign_in_failures(session: Session) -> None:
    session.execute(
        delete(SignInFailureModel).where(
            SignInFailureModel.created_at < func.now() - THROTTLE_WINDOW
        )
    )


def _enforce_throttle(session: Session, email_digest: str, client_address: str) -> None:
    email_failure_count, address_failure_count = session.execute(
        select(
            func.count().filter(SignInFailureModel.email_digest == email_digest),
            func.count().filter(SignInFailureModel.client_address == client_address),
        ).where(SignInFailureModel.created_at >= func.now() - THROTTLE_WINDOW)
    ).one()
    if (
        email_failure_count >= MAX_FAILURES_PER_EMAIL
        or address_failure_count >= MAX_FAILURES_PER_CLIENT_ADDRESS
    ):
        raise SignInThrottledError
