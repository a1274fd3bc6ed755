import pytest

from beltround.api import build_openapi_document
from beltround.core.errors import ERROR_CATALOGUE, ErrorCode
from tests.support.api import assert_problem, sign_in_as, start_client
from tests.support.environment import find_unused_port

OVERSIZE_CHUNKS = [b" " * 1024] * 1025


def test_catalogue_describes_every_code():
    assert set(ERROR_CATALOGUE) == set(ErrorCode)


def test_openapi_describes_every_error_as_a_problem():
    error_media_types = {
        media_type
        for path_item in build_openapi_document()["paths"].values()
        for operation in path_item.values()
        for status, response in operation["responses"].items()
        for media_type in response.get("content", {})
        if status >= "4"
    }
    assert error_media_types == {"application/problem+json"}


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/unknown", "/dev/messages", "/static/%00"])
def test_unknown_route_is_404(client, path):
    assert_problem(client.get(path), 404, "not_found")


def test_wrong_method_is_405_with_allow_header(client):
    response = client.delete("/me")
    assert_problem(response, 405, "method_not_allowed")
    assert "GET" in response.headers["allow"]


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 5000])
def test_unreadable_json_is_400(technician, content):
    assert_problem(technician.post_content("/inspections", content), 400, "bad_request")


@pytest.mark.parametrize("content", [b"", b"null", b"[]", b'"text"'])
def test_json_that_is_not_an_object_is_422(technician, content):
    assert_problem(technician.post_content("/inspections", content), 422, "invalid_input")


def test_body_over_1_mb_is_413_naming_the_limit(technician):
    response = technician.post_content("/inspections", b"".join(OVERSIZE_CHUNKS))
    assert "1 MB" in assert_problem(response, 413, "body_too_large")["detail"]


def test_chunked_body_over_1_mb_is_413(technician):
    response = technician.post_content("/inspections", iter(OVERSIZE_CHUNKS))
    assert_problem(response, 413, "body_too_large")


@pytest.mark.parametrize(
    "path", ["/sites/{}/bundle", "/events/{}", "/inspections/{}", "/photos/{}"]
)
@pytest.mark.parametrize("path_id", ["abc", "0", "-1", "9" * 18, "9" * 30, "%00"])
def test_malformed_path_id_is_404(planner, path, path_id):
    assert_problem(planner.get(path.format(path_id)), 404, "not_found")


def test_database_outage_is_503(settings):
    database_url = f"postgresql://127.0.0.1:{find_unused_port()}/beltround"
    with start_client(settings, database_url=database_url) as client:
        assert_problem(client.get("/health"), 503, "unavailable")


def test_unexpected_error_is_500_without_its_message(settings, site, monkeypatch):
    def raise_error(*_arguments):
        raise RuntimeError("internal state")

    monkeypatch.setattr("beltround.accounts.service.get_current_user", raise_error)
    with start_client(settings) as client:
        response = sign_in_as(client, site, "technician").get("/me")
    assert "internal state" not in assert_problem(response, 500, "internal_error")["detail"]
