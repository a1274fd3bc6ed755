"""Settings, read from environment variables."""

from pathlib import Path
from typing import Literal, Self, TypeVar

from authlib.common.security import is_secure_transport
from pydantic import Field, SecretStr, ValidationError, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    broker_url: str = Field(repr=False)
    media_directory: Path
    portal_directory: Path = Path(__file__).parents[3] / "portal" / "dist"

    access_token_lifetime_seconds: int = Field(default=900, ge=1)
    refresh_token_lifetime_days: int = Field(default=90, ge=1)
    websocket_heartbeat_seconds: float = Field(default=20, gt=0)
    alert_timeout_seconds: float = Field(default=10, gt=0, le=20)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_ca_file: Path | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    sms_gateway_url: str | None = None
    sms_gateway_encoding: Literal["json", "form"] = "json"
    sms_gateway_auth_header: str = "Authorization"
    sms_gateway_auth_value: SecretStr | None = None
    sms_gateway_to_field: str = "to"
    sms_gateway_body_field: str = "body"
    sms_gateway_extra_fields: dict[str, str] = Field(default_factory=dict)

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        if not is_secure_transport(public_url):
            raise ValueError("must be an https:// URL")
        return public_url.rstrip("/")

    @model_validator(mode="after")
    def validate_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        messages = [
            ": ".join([*(str(name).upper() for name in item["loc"]), item["msg"]])
            for item in error.errors()
        ]
        raise SystemExit("Invalid settings. " + "; ".join(messages)) from None
