"""Sends email over SMTP."""

from contextlib import closing, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib

from beltround.core.settings import Settings

QUIT_TIMEOUT_SECONDS = 0.5


@dataclass(frozen=True)
class Email:
    subject: str
    text: str
    html: str


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_email(self, to: str, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        message = self._build_message(to, email)
        client = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            timeout=settings.alert_timeout_seconds,
        )
        with closing(client):
            await client.connect()
            await client.send_message(message)
            # The message is accepted by now: failing on QUIT would make a retry send it twice.
            with suppress(aiosmtplib.SMTPException, OSError):
                await client.quit(timeout=QUIT_TIMEOUT_SECONDS)

    def _build_message(self, to: str, email: Email) -> EmailMessage:
        sender = self._settings.smtp_sender or ""
        message = EmailMessage()
        message["From"] = sender
        # Raises unless `to` is exactly one address.
        message["To"] = Address(addr_spec=to)
        # The header parser decodes "=?charset?…?=" in the value, even into line breaks.
        message["Subject"] = email.subject.replace("=?", "= ?")
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.text, cte="quoted-printable")
        message.add_alternative(email.html, subtype="html", cte="quoted-printable")
        return message
