from uuid import uuid4

import pytest

from tests.factories import create_order, create_user, sign_in


@pytest.fixture
async def order(client):
    user = await create_user()
    client.headers.update(await sign_in(user))
    return await create_order(user)


async def upload_document(erp, order_id, content):
    files = {"file": ("Hiebsplan Süd.pdf", content)}
    return await erp.post(f"/orders/{order_id}/documents", files=files)


async def test_crew_downloads_an_upload_larger_than_other_bodies(client, erp, order):
    content = bytes(1024 * 1024)

    document = (await upload_document(erp, order.id, content)).json()

    assert (await client.get(document["url"])).content == content


async def test_upload_to_an_unknown_order_is_not_found(erp):
    assert (await upload_document(erp, uuid4(), b"plan")).status_code == 404


async def test_deleted_document_leaves_the_order(client, erp, order):
    document = (await upload_document(erp, order.id, b"plan")).json()

    await erp.delete(f"/documents/{document['id']}")

    assert (await client.get(f"/orders/{order.id}/documents")).json() == []
