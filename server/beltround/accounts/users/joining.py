"""The conditions under which an administrator may add an existing account to a site."""

from sqlalchemy.orm import Session

from beltround.accounts.access import AuthenticatedUser
from beltround.accounts.models import UserModel
from beltround.accounts.password_links.service import invalidate_links_for_new_site
from beltround.accounts.users.memberships import is_manageable, load_site_ids
from beltround.core.errors import ApiError, ErrorCode


def prepare_for_new_site(session: Session, admin: AuthenticatedUser, user: UserModel) -> None:
    """Refuse `user` if another administrator may know their password, and revoke their links.

    Call it with the row of `user` locked, before adding the membership.
    """
    site_ids = load_site_ids(session, user.id)
    if not user.is_active and not site_ids:
        # This account can neither request a link nor be reactivated, so a refusal would be final.
        user.password_hash, user.is_email_confirmed = None, False
    has_unconfirmed_password = user.password_hash is not None and not user.is_email_confirmed
    if has_unconfirmed_password and not is_manageable(admin, site_ids):
        raise _build_unconfirmed_error(user)
    invalidate_links_for_new_site(session, user)


def _build_unconfirmed_error(user: UserModel) -> ApiError:
    if user.is_active:
        return ApiError(ErrorCode.EMAIL_UNCONFIRMED)
    return ApiError(
        ErrorCode.EMAIL_UNCONFIRMED,
        "This email has a deactivated account. Once their administrator has reactivated it, ask "
        "them to use “Forgot your password?” on the sign-in page, then add them again.",
    )
