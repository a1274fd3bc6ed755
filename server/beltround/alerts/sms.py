"""Sends SMS through an HTTP gateway."""

from typing import Protocol

import httpx

from beltround.core.settings import Settings


class SmsGateway(Protocol):
    async def send_sms(self, to: str, body: str) -> None:
        """Return once the gateway has accepted the message for the E.164 number `to`."""


class SmsRefusedError(Exception):
    pass


class HttpSmsGateway:
    """Posts one request per message. Any 2xx status means accepted."""

    def __init__(self, url: str, settings: Settings) -> None:
        self._url = url
        self._settings = settings
        # Loading the CA bundle blocks for tens of milliseconds, so it is done once.
        self._ssl_context = httpx.create_ssl_context()

    async def send_sms(self, to: str, body: str) -> None:
        settings = self._settings
        fields = settings.sms_gateway_extra_fields | {
            settings.sms_gateway_to_field: to,
            settings.sms_gateway_body_field: body,
        }
        headers = {}
        if auth_value := settings.sms_gateway_auth_value:
            headers[settings.sms_gateway_auth_header] = auth_value.get_secret_value()
        async with httpx.AsyncClient(
            verify=self._ssl_context, timeout=settings.alert_timeout_seconds
        ) as client:
            response = await client.post(
                self._url,
                headers=headers,
                json=fields if settings.sms_gateway_encoding == "json" else None,
                data=fields if settings.sms_gateway_encoding == "form" else None,
            )
        if not response.is_success:
            # Not `raise_for_status`: its message holds the URL, which may hold a key.
            raise SmsRefusedError(f"SMS gateway answered with status {response.status_code}")
