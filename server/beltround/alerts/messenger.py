"""The interface through which the worker sends email and SMS."""

from dataclasses import dataclass
from typing import Protocol

from beltround.alerts.email import Email, SmtpMailer
from beltround.alerts.sms import HttpSmsGateway, SmsGateway
from beltround.core.settings import Settings


class ChannelNotConfiguredError(Exception):
    pass


class Messenger(Protocol):
    """Each method returns once the message is handed over, and raises otherwise."""

    async def send_email(self, to: str, email: Email) -> None: ...

    async def send_sms(self, to: str, body: str) -> None: ...


@dataclass(frozen=True)
class NetworkMessenger:
    mailer: SmtpMailer | None
    sms_gateway: SmsGateway | None

    async def send_email(self, to: str, email: Email) -> None:
        if self.mailer is None:
            raise ChannelNotConfiguredError("SMTP_HOST is not set")
        await self.mailer.send_email(to, email)

    async def send_sms(self, to: str, body: str) -> None:
        if self.sms_gateway is None:
            raise ChannelNotConfiguredError("SMS_GATEWAY_URL is not set")
        await self.sms_gateway.send_sms(to, body)


def create_messenger(settings: Settings) -> Messenger:
    sms_gateway_url = settings.sms_gateway_url
    return NetworkMessenger(
        mailer=SmtpMailer(settings) if settings.smtp_host else None,
        sms_gateway=HttpSmsGateway(sms_gateway_url, settings) if sms_gateway_url else None,
    )
