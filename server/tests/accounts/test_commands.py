from uuid import uuid4

import pytest
from typer.testing import CliRunner

from beltround.cli import cli
from tests.support.oauth import exchange_code, parse_redirect_query, post_credentials
from tests.support.users import NEW_PASSWORD, find_link_url, post_password


@pytest.fixture
def run_command(settings, user):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "BROKER_URL": settings.broker_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    return lambda *arguments: CliRunner().invoke(cli, arguments, env=environment)


def test_created_admin_can_set_a_password_and_create_a_site(client, run_command):
    email = f"{uuid4().hex}@example.com"
    result = run_command("create-admin", "--name", "First Admin", "--email", email)
    post_password(client, find_link_url(result.output))
    code = parse_redirect_query(post_credentials(client, email, NEW_PASSWORD))["code"]
    headers = {"Authorization": f"Bearer {exchange_code(client, code).json()['access_token']}"}
    response = client.post("/sites", json={"name": "Port", "timezone": "UTC"}, headers=headers)
    assert response.status_code == 201


def test_create_admin_does_not_promote_an_existing_user(run_command, user):
    result = run_command("create-admin", "--name", "Other", "--email", user.email)
    assert result.exit_code == 1
    assert "already has an account" in result.output


def test_create_admin_names_an_invalid_email(run_command):
    result = run_command("create-admin", "--name", "First Admin", "--email", "nobody")
    assert "--email is not valid" in result.output


def test_password_link_recovers_an_existing_account(client, run_command, user):
    result = run_command("create-password-link", "--email", user.email.upper())
    assert post_password(client, find_link_url(result.output)).status_code == 200
