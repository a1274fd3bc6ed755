import pytest

from tests.support.api import assert_problem, start_client

BROWSER_HEADERS = {"Accept": "text/html"}


@pytest.fixture
def portal_client(settings, database, tmp_path):
    (tmp_path / "assets").mkdir()
    (tmp_path / "assets" / "index-1.js").write_text("export {}")
    (tmp_path / "index.html").write_text("<title>Portal</title>")
    with start_client(settings, portal_directory=tmp_path) as client:
        yield client


@pytest.mark.parametrize("path", ["/", "/portal", "/portal/", "/portal/events/7"])
def test_address_opens_the_portal(portal_client, path):
    response = portal_client.get(path, headers=BROWSER_HEADERS)
    assert response.text == "<title>Portal</title>"
    assert response.headers["cache-control"] == "no-cache"


def test_portal_runs_only_its_own_scripts(portal_client):
    response = portal_client.get("/portal/", headers=BROWSER_HEADERS)
    assert response.headers["content-security-policy"].startswith("default-src 'self'")


def test_hashed_asset_is_cached(portal_client):
    assert "immutable" in portal_client.get("/portal/assets/index-1.js").headers["cache-control"]


def test_missing_asset_is_404(portal_client):
    assert_problem(portal_client.get("/portal/assets/index-2.js"), 404, "not_found")


def test_portal_without_a_build_is_404(settings, database, tmp_path):
    with start_client(settings, portal_directory=tmp_path / "missing") as client:
        assert_problem(client.get("/portal/", headers=BROWSER_HEADERS), 404, "not_found")
