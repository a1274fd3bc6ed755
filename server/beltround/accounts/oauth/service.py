"""The authorization endpoint: the sign-in page, and its submission."""

from functools import partial
from urllib.parse import urlencode

from authlib.oauth2 import OAuth2Error
from fastapi import Response
from sqlalchemy.orm import Session

from beltround.accounts.oauth.request import OAuthRequest
from beltround.accounts.oauth.server import OAuthServer
from beltround.accounts.sign_in import THROTTLE_WINDOW, SignInThrottledError, check_credentials
from beltround.core.settings import Settings
from beltround.web.rendering import render_page

INVALID_CREDENTIALS_MESSAGE = "That email and password do not match. Check them and try again."
THROTTLED_MESSAGE = (
    f"Too many attempts. Wait {THROTTLE_WINDOW.seconds // 60} minutes, then try again."
)


def authorize(settings: Settings, session: Session, request: OAuthRequest) -> Response:
    """No cookie is set or read: phones are shared, so every sign-in asks for the password."""
    server = OAuthServer(settings, session, request)
    try:
        grant = server.get_consent_grant(request)
    except OAuth2Error as error:
        if error.redirect_uri:
            return server.handle_error_response(request, error)
        return render_page("sign_in_invalid.html", status=400)
    render_form = partial(render_page, "sign_in.html", sign_in_query=urlencode(request.args))
    if request.method == "GET":
        return render_form(email="", error=None)

    email, password = request.form.get("email", ""), request.form.get("password", "")
    try:
        user = check_credentials(session, email, password, request.client_address)
    except SignInThrottledError:
        return render_form(status=429, email=email, error=THROTTLED_MESSAGE)
    if user is None:
        return render_form(status=400, email=email, error=INVALID_CREDENTIALS_MESSAGE)
    return server.create_authorization_response(request, grant_user=user, grant=grant)
