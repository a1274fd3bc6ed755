"""Account commands for whoever runs the server."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.orm import Session

from beltround.accounts.models import Role, UserModel
from beltround.accounts.password_links.content import format_lifetime
from beltround.accounts.password_links.service import replace_links
from beltround.accounts.password_links.tokens import build_link_url
from beltround.accounts.users.schemas import UserDetails
from beltround.accounts.users.service import find_user_by_email
from beltround.core.contacts import parse_email
from beltround.core.database import Database
from beltround.core.errors import ApiError
from beltround.core.settings import Settings, load_settings

commands = typer.Typer()

PromptedText = Annotated[str, typer.Option(prompt=True)]


@commands.command("create-admin")
def create_admin(name: PromptedText, email: PromptedText) -> None:
    """Create an administrator, and print the link that sets their password."""
    try:
        details = UserDetails(name=name, email=parse_email(email), role=Role.ADMIN)
    except ApiError as error:
        raise SystemExit(f"--email is not valid. {error.detail}") from None
    except ValidationError:
        raise SystemExit("--name must have 1 to 100 characters.") from None
    settings = load_settings(Settings)
    with _begin_transaction(settings) as session:
        if find_user_by_email(session, details.email):
            raise SystemExit(f"{details.email} already has an account. Use create-password-link.")
        user = UserModel(name=details.name, email=details.email, role=details.role)
        session.add(user)
        session.flush()
        instructions = _issue_link(session, settings, user)
    typer.echo(f"Created the administrator {user.email}.\n{instructions}")


@commands.command("create-password-link")
def create_password_link(email: PromptedText) -> None:
    """Print a link that sets the password of an existing user."""
    settings = load_settings(Settings)
    with _begin_transaction(settings) as session:
        user = find_user_by_email(session, email.strip().lower())
        if user is None or not user.is_active:
            raise SystemExit(f"No active user has the email {email}.")
        instructions = _issue_link(session, settings, user)
    typer.echo(instructions)


@contextmanager
def _begin_transaction(settings: Settings) -> Iterator[Session]:
    database = Database(settings)
    try:
        with database.sessions.begin() as session:
            yield session
    finally:
        database.engine.dispose()


def _issue_link(session: Session, settings: Settings, user: UserModel) -> str:
    link = replace_links(session, user)
    return (
        f"Set the password within {format_lifetime(link.purpose)}. The link works once:\n"
        f"{build_link_url(settings, link.id)}"
    )
