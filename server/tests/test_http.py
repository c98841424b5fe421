"""Behaviour that every route shares."""

from unittest.mock import AsyncMock

import httpx
import pytest

from tests.assertions import assert_error
from tests.factories import create_order, create_user, sign_in
from waldtakt.accounts import service
from waldtakt.errors import HTTP_STATUS_BY_CODE, ErrorCode

JSON_HEADERS = {"Content-Type": "application/json"}


def test_every_error_code_has_a_status():
    assert HTTP_STATUS_BY_CODE.keys() == set(ErrorCode)


async def test_unknown_path_is_a_json_error(client):
    assert_error(await client.get("/unknown"), 404, "not_found")


async def test_unknown_method_is_a_json_error(client):
    assert_error(await client.delete("/me"), 405, "method_not_allowed")


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\x00", b"[" * 100_000, rb'{"email": "\ud800", "password": "\ud800"}'],
    ids=["truncated", "not UTF-8", "deeply nested", "lone surrogate"],
)
async def test_malformed_body_is_a_validation_error(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert_error(response, 422, "validation_failed")


async def test_unexpected_exception_is_a_marked_json_error_without_its_message(app, monkeypatch):
    monkeypatch.setattr(service, "read_profile", AsyncMock(side_effect=RuntimeError("secret")))
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        response = await client.get("/me", headers=await sign_in(await create_user()))

    assert_error(response, 500, "internal_error")
    assert "secret" not in response.text
    assert response.headers["Waldtakt-Api"] == "1"


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_response_carries_the_api_header(client, path):
    assert (await client.get(path)).headers["Waldtakt-Api"] == "1"


async def test_json_response_may_not_be_cached(client):
    response = await client.get("/me", headers=await sign_in(await create_user()))

    assert response.headers["Cache-Control"] == "no-store"


async def test_large_json_is_compressed(client):
    user = await create_user()
    await create_order(user, description="Rückegasse " * 1000)

    response = await client.get("/orders", headers=await sign_in(user))

    assert response.headers["Content-Encoding"] == "gzip"


async def test_refused_write_emits_no_event(client, emitted_events):
    user = await create_user()
    order = await create_order(user, planned_area_ha=1)
    body = {"rev": "1", "mutationId": str(order.id), "progressPct": 40}

    response = await client.patch(f"/orders/{order.id}", json=body, headers=await sign_in(user))

    assert (response.status_code, emitted_events) == (409, [])
