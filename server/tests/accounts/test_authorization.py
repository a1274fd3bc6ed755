"""Every operation of the OpenAPI file, called by every kind of caller."""

import json

import pytest

from beltround.core.migrations import SERVER_DIRECTORY
from tests.support.api import sign_in_as
from tests.support.authorization import ROLES, TABLE, Audience, Scope, SiteResources

OPENAPI_OPERATIONS = {
    f"{method.upper()} {path}"
    for path, item in json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"].items()
    for method in item
}
SITE_OPERATIONS = [name for name, rule in TABLE.items() if rule.scope is Scope.SITE]


@pytest.fixture
def send_request(client, site):
    """Send a valid request about `site`, whose records `author` has made."""

    def send_request(operation, headers, author):
        method, path = operation.split()
        resources = SiteResources(author, sign_in_as(client, site, "admin"))
        arguments = TABLE[operation].build_arguments(resources)
        return client.request(method, resources.fill_path(path), headers=headers, **arguments)

    return send_request


def test_table_lists_every_operation():
    assert set(TABLE) == OPENAPI_OPERATIONS


@pytest.mark.parametrize("operation", TABLE)
def test_anonymous_caller(send_request, technician, operation):
    expected_status = 200 if TABLE[operation].audience is Audience.ANYONE else 401
    assert send_request(operation, {}, technician).status_code == expected_status


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("operation", TABLE)
def test_member_of_the_site(send_request, client, site, operation, role):
    caller = sign_in_as(client, site, role)
    response = send_request(operation, caller.headers, caller)
    if role in TABLE[operation].audience.roles:
        assert response.is_success, response.text
    else:
        assert response.status_code == 403, response.text


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("operation", SITE_OPERATIONS)
def test_member_of_another_site(send_request, client, technician, other_site, operation, role):
    caller = sign_in_as(client, other_site, role)
    expected_status = 404 if role in TABLE[operation].audience.roles else 403
    assert send_request(operation, caller.headers, technician).status_code == expected_status
