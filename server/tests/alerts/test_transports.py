import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.support.message_servers import run_smtp_server
from tests.support.records import create_event


@pytest.fixture(autouse=True)
def _create_critical_event(technician):
    create_event(technician, "critical")


@pytest.fixture
def tls_context(tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def authenticate_sender(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"alerts", b"smtp-secret"), handled=False)


@pytest.mark.filterwarnings("ignore:Session.login_data is deprecated")
def test_sends_with_starttls_and_credentials(deliver_alerts, tls_context, tmp_path):
    with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate_sender,
    ) as inbox:
        deliver_alerts(
            smtp_port=inbox.port,
            smtp_security="starttls",
            smtp_ca_file=tmp_path / "ca.pem",
            smtp_username="alerts",
            smtp_password=SecretStr("smtp-secret"),
        )
    assert len(inbox.messages) == 4


def test_sends_with_implicit_tls(deliver_alerts, tls_context, tmp_path):
    with run_smtp_server(ssl_context=tls_context) as inbox:
        deliver_alerts(smtp_port=inbox.port, smtp_security="tls", smtp_ca_file=tmp_path / "ca.pem")
    assert len(inbox.messages) == 4


def test_sends_nothing_to_an_untrusted_certificate(deliver_alerts, tls_context):
    with run_smtp_server(tls_context=tls_context) as inbox:
        deliver_alerts(smtp_port=inbox.port, smtp_security="starttls")
    assert inbox.messages == []


def test_starttls_never_falls_back_to_plain_text(deliver_alerts, inbox):
    deliver_alerts(smtp_security="starttls")
    assert inbox.messages == []


def test_sms_request_has_the_configured_authorization_header(deliver_alerts, sms_gateway):
    deliver_alerts(sms_gateway_auth_header="X-Api-Key", sms_gateway_auth_value=SecretStr("key-1"))
    assert sms_gateway.requests[0].headers["X-Api-Key"] == "key-1"


@pytest.mark.parametrize(
    ("encoding", "expected_media_type"),
    [("json", "application/json"), ("form", "application/x-www-form-urlencoded")],
)
def test_sms_request_has_the_configured_fields(
    deliver_alerts, sms_gateway, encoding, expected_media_type
):
    deliver_alerts(
        sms_gateway_encoding=encoding,
        sms_gateway_to_field="msisdn",
        sms_gateway_body_field="text",
        sms_gateway_extra_fields={"sender": "Beltround"},
    )
    headers, fields = sms_gateway.requests[0]
    assert (headers["Content-Type"], set(fields)) == (
        expected_media_type,
        {"msisdn", "text", "sender"},
    )
