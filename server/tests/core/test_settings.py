import pytest

from beltround.app import create_production_app
from beltround.core.settings import Settings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://beltround@database.example.com/beltround",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://beltround.example.com/",
    "BROKER_URL": "memory://",
    "MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    for name in [*Settings.model_fields, "authlib_insecure_transport"]:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_strips_trailing_slash_from_public_url():
    assert load_settings(Settings).public_url == "https://beltround.example.com"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_exits_naming_the_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)
    with pytest.raises(SystemExit, match=name):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("SECRET_KEY", "change-me", "SECRET_KEY"),
        ("PUBLIC_URL", "http://beltround.example.com", "PUBLIC_URL"),
        ("DATABASE_URL", "sqlite:///beltround.db", "DATABASE_URL"),
        ("SMTP_HOST", "mail.example.com", "SMTP_SENDER"),
    ],
)
def test_exits_naming_the_variable_but_not_its_value(monkeypatch, name, value, expected_name):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=expected_name) as exit_info:
        load_settings(Settings)
    assert value not in str(exit_info.value)
