import re
from uuid import uuid4

import pytest

from tests.factories import create_lead, sign_in
from waldtakt.main import create_api

ERP_ROUTES = [
    (method, re.sub(r"{\w+}", str(uuid4()), path))
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith("/erp/")
]


def name_route(value):
    return re.sub(r"[0-9a-f-]{36}", "id", value)


@pytest.mark.parametrize(("method", "path"), ERP_ROUTES, ids=name_route)
async def test_route_without_a_key_is_unauthorized(client, method, path):
    response = await client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_access_token_of_a_lead_is_not_an_erp_key(client):
    response = await client.get("/erp/time-entries", headers=await sign_in(await create_lead()))

    assert response.status_code == 401


async def test_erp_key_is_not_an_access_token(client, erp):
    response = await client.get("/me", headers=erp.headers)

    assert response.status_code == 401


async def test_body_is_not_read_without_a_key(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"[]")
        yield b"[]"

    await client.put("/erp/orders", content=stream_body())

    assert read_chunks == []
