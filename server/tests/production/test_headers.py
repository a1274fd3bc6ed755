import pytest

from beltround.core.security_headers import SECURITY_HEADERS
from tests.support.api import sign_in_as, start_client
from tests.support.oauth import get_sign_in_page

PATHS = ["/health", "/me", "/unknown", "/password/forgot", "/static/page.css", "/portal/"]


def assert_security_headers(response):
    assert "frame-ancestors 'none'" in response.headers["content-security-policy"]
    assert response.headers["strict-transport-security"] == "max-age=31536000"
    assert response.headers["x-content-type-options"] == "nosniff"
    assert response.headers["referrer-policy"] == "no-referrer"


@pytest.mark.parametrize("path", PATHS)
def test_response_has_the_security_headers(client, path):
    assert_security_headers(client.get(path))


def test_internal_error_has_the_security_headers(settings, site, monkeypatch):
    monkeypatch.setattr("beltround.accounts.service.get_current_user", None)
    with start_client(settings) as client:
        response = sign_in_as(client, site, "technician").get("/me")
    assert response.status_code == 500
    assert_security_headers(response)


def test_page_keeps_its_own_content_security_policy(client):
    [policy] = get_sign_in_page(client).headers.get_list("content-security-policy")
    assert policy != SECURITY_HEADERS["Content-Security-Policy"]


def test_api_response_is_not_stored(technician):
    assert technician.get("/me").headers["cache-control"] == "no-store"


def test_static_file_may_be_stored(client):
    assert client.get("/static/page.css").headers["cache-control"] == "no-cache"


@pytest.mark.parametrize("origin", ["https://other.example.com", "http://localhost:8082"])
def test_no_other_origin_is_allowed(client, origin):
    headers = {"Origin": origin, "Access-Control-Request-Method": "GET"}
    assert "access-control-allow-origin" not in client.options("/me", headers=headers).headers
