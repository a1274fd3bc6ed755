"""Schemathesis sends valid and invalid input to every operation of the OpenAPI document."""

import pytest
import requests
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from beltround.api import build_openapi_document
from tests.support.authorization import TABLE, SiteResources
from tests.support.environment import PUBLIC_URL

SCHEMA = schemathesis.openapi.from_dict(build_openapi_document())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def generate_cases(operation, resources):
    """Paths name the caller's own rows, because a random id stops at 404."""
    path_parameters = {
        parameter.name: str(getattr(resources, parameter.name))
        for parameter in operation.path_parameters
    }
    has_input = operation.body or operation.query
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    return st.one_of(operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes)


def mix_with_valid_fields(data, generated, valid):
    """Keep a few generated fields, so that the request passes the checks on the others."""
    if not (isinstance(generated, dict) and generated and valid):
        return generated
    names = data.draw(st.sets(st.sampled_from(sorted(generated)), min_size=1))
    return valid | {name: generated[name] for name in names}


def send_case(admin, case):
    arguments = case.as_transport_kwargs(PUBLIC_URL, admin.headers)
    request = requests.Request(**arguments).prepare()
    return admin.client.request(
        request.method, request.url, content=request.body, headers=request.headers
    )


@pytest.fixture
def resources(admin):
    return SiteResources(admin, admin)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@given(data=st.data())
def test_response_matches_the_document(operation, admin, resources, data):
    case = data.draw(generate_cases(operation, resources))
    valid_arguments = TABLE[operation.label].build_arguments(resources)
    case.query = mix_with_valid_fields(data, case.query, valid_arguments.get("params"))
    case.body = mix_with_valid_fields(data, case.body, valid_arguments.get("json"))
    case.validate_response(send_case(admin, case), checks=CHECKS)
