"""Requests that Schemathesis generates from the OpenAPI file, valid and invalid.

`FUZZ_EXAMPLE_COUNT=500 pytest tests/security/test_schemathesis.py` searches for longer.
"""

import asyncio
import json
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, assume, given, note, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.factories import build_headers
from tests.security.sample_requests import build_sample_request, get_permitted_token
from waldtakt.openapi import build_openapi

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
MAX_HTTPX_URL_LENGTH = 65_536
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]

DOCUMENT = build_openapi()
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
DOCUMENTED_ROUTES = [
    f"{method.upper()} {path}" for path, methods in DOCUMENT["paths"].items() for method in methods
]


def mix_values(data, generated, sample):
    """Takes about half of the values from `sample`, whose ids exist and whose values agree."""
    if isinstance(generated, dict) and isinstance(sample, dict):
        return {
            key: mix_values(data, value, sample[key]) if key in sample else value
            for key, value in generated.items()
        }
    if isinstance(generated, list) and isinstance(sample, list) and generated:
        return [mix_values(data, generated[0], sample[0]), *generated[1:]]
    return generated if data.draw(st.booleans()) else sample


def draw_case(data, operation, sample):
    case = data.draw(st.one_of(operation.as_strategy(mode) for mode in GenerationMode))
    path_parameters, body = json.loads(
        json.dumps([sample.path_parameters, sample.body], default=str)
    )
    case.path_parameters = mix_values(data, case.path_parameters, path_parameters)
    case.query = mix_values(data, case.query, sample.query)
    if body is not None:
        case.body = mix_values(data, case.body, body)
    return case


def build_request(client, case, token):
    arguments = case.as_transport_kwargs(str(client.base_url), build_headers(token))
    request = requests.Request(**arguments).prepare()
    assume(len(request.url) <= MAX_HTTPX_URL_LENGTH)
    note(f"{request.method} {request.url} {request.body!r}")
    headers = dict(request.headers) | build_headers(token)
    return client.build_request(request.method, request.url, content=request.body, headers=headers)


@pytest.mark.parametrize("route", DOCUMENTED_ROUTES)
async def test_generated_request_gets_a_documented_response(
    client, scenario, disable_commits, route
):
    method, path = route.split()
    sample = build_sample_request(scenario, route)
    token = get_permitted_token(scenario, route)
    loop = asyncio.get_running_loop()
    disable_commits()

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.data())
    def check_example(data):
        case = draw_case(data, SCHEMA[path][method], sample)
        request = build_request(client, case, token)
        response = asyncio.run_coroutine_threadsafe(client.send(request), loop).result()
        case.validate_response(response, checks=CHECKS)

    # Hypothesis is synchronous, and the application's connections belong to this event loop.
    await asyncio.to_thread(check_example)
