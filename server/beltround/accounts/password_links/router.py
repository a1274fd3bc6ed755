"""HTML pages, so OpenAPI does not describe them."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from beltround.accounts.password_links import service
from beltround.accounts.password_links.content import format_lifetime
from beltround.accounts.password_links.models import LinkPurpose, PasswordLinkModel
from beltround.accounts.passwords import MIN_PASSWORD_LENGTH, find_password_problem
from beltround.core.contacts import TypedEmail
from beltround.core.dependencies import DatabaseDep, SettingsDep
from beltround.web.rendering import render_page

router = APIRouter(prefix="/password", include_in_schema=False)


@router.get("/forgot")
def show_forgotten_password_form(request: Request) -> Response:
    return render_page("password_forgot.html", sign_in_query=request.url.query)


@router.post("/forgot")
def request_password_link(
    request: Request, database: DatabaseDep, email: Annotated[TypedEmail, Form()] = ""
) -> Response:
    """The page is the same whether or not `email` has an account."""
    with database.sessions.begin() as session:
        service.request_forgotten_password_link(session, email)
    return render_page(
        "password_link_requested.html",
        email=email,
        lifetime=format_lifetime(LinkPurpose.FORGOTTEN_PASSWORD),
        sign_in_query=request.url.query,
    )


@router.get("/set")
def show_password_form(settings: SettingsDep, database: DatabaseDep, token: str = "") -> Response:
    """Leaves the link usable, because mail scanners open links before their reader does."""
    with database.sessions.begin() as session:
        link = service.authenticate_link(session, settings, token)
        return _render_password_form(link, error=None)


@router.post("/set")
def set_password(
    settings: SettingsDep,
    database: DatabaseDep,
    token: str = "",
    password: Annotated[str, Form()] = "",
    confirmation: Annotated[str, Form()] = "",
) -> Response:
    error = find_password_problem(password, confirmation)
    with database.sessions.begin() as session:
        link = service.authenticate_link(session, settings, token)
        if link is None or error:
            return _render_password_form(link, error)
        service.set_password(session, link.user, password, is_email_confirmed=link.is_email_only)
    return render_page("password_saved.html", user=link.user)


def _render_password_form(link: PasswordLinkModel | None, error: str | None) -> Response:
    if link is None:
        return render_page("password_link_invalid.html", status=410)
    return render_page(
        "password_set.html",
        status=400 if error else 200,
        user=link.user,
        error=error,
        min_length=MIN_PASSWORD_LENGTH,
    )
