"""Replaces each value of a valid request in turn, so that it passes every other check."""

from dataclasses import replace
from urllib.parse import quote
from uuid import uuid4

import pytest

from tests.field_factories import build_message_body
from tests.security.routes import ROUTES
from tests.security.sample_requests import build_sample_request, get_permitted_token, send_request

EXTREME_TEXTS = (
    "",
    "a\0b",
    "🌲" * 200,
    "9" * 5_000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
)
HUGE_INTEGER = 10**400
EXTREME_NUMBERS = (-1, 2**31, 2**63, HUGE_INTEGER, 1e308, 5e-324, float("inf"), float("nan"))
URL_VALUES = (*EXTREME_TEXTS, *map(str, EXTREME_NUMBERS))


def list_replacements(value):
    if isinstance(value, int | float):
        return [*EXTREME_NUMBERS, "1e-999999999", "1e999999999", None]
    return [*EXTREME_TEXTS, "\ud800", HUGE_INTEGER, None]


def vary_json(value):
    if isinstance(value, dict):
        yield value | {"\ud800\0": 1}
        for key, child in value.items():
            yield from (value | {key: variant} for variant in vary_json(child))
    elif isinstance(value, list):
        yield from ([], value * 2)
        yield from ([variant, *value[1:]] for variant in vary_json(value[0]))
    else:
        yield from list_replacements(value)


def vary_parameters(parameters, values):
    return (parameters | {name: value} for name in parameters or {} for value in values)


def vary_request(request):
    yield request
    path_values = [quote(value, safe="") for value in URL_VALUES]
    for parameters in vary_parameters(request.path_parameters, path_values):
        yield replace(request, path_parameters=parameters)
    for query in vary_parameters(request.query, URL_VALUES):
        yield replace(request, query=query)
    for form in vary_parameters(request.form, URL_VALUES):
        yield replace(request, form=form)
    for files in vary_parameters(request.files, [(name, b"") for name in EXTREME_TEXTS]):
        yield replace(request, files=files)
    if request.body is not None:
        yield from (replace(request, body=body) for body in vary_json(request.body))


@pytest.mark.parametrize("route", ROUTES)
async def test_extreme_value_in_a_request_is_no_server_error(
    client, scenario, disable_commits, route
):
    token = get_permitted_token(scenario, route)
    disable_commits()

    for request in vary_request(build_sample_request(scenario, route)):
        response = await send_request(client, route, request, token)

        assert not response.is_server_error, request


@pytest.mark.parametrize("event", ["message:send", "message:read"])
async def test_extreme_value_in_an_event_is_no_server_error(connect_socket, scenario, event):
    socket = await connect_socket(scenario.lead_tokens.access_token)
    payload = build_message_body(scenario.order.id, photoUrl=scenario.photo_url, sequenceNumber=1)
    # Engine.IO drops a packet with an integer of over 100 digits, so that gets no answer.
    variants = [variant for variant in vary_json(payload) if HUGE_INTEGER not in variant.values()]

    for variant in variants:
        # A repeated id would be answered as a replay.
        if variant["id"] == payload["id"]:
            variant["id"] = str(uuid4())
        acknowledgement = await socket.send_event(event, variant)

        error_code = acknowledgement.get("error", {}).get("code")
        assert error_code not in {"internal_error", "service_unavailable"}, variant
