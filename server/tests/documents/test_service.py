import asyncio
from io import BytesIO
from uuid import uuid4

import pytest

from tests.factories import create_order
from waldtakt.documents.service import MAX_DOCUMENT_BYTES, normalize_name, store_document
from waldtakt.errors import ApiError
from waldtakt.transactions import begin_transaction


async def store_file(order_id, file):
    async with begin_transaction() as session:
        return (await store_document(session, order_id, "Hiebsplan.pdf", file)).outcome


async def test_outcome_follows_the_content():
    order = await create_order()

    outcomes = [await store_file(order.id, BytesIO(content)) for content in (b"a", b"a", b"b")]

    assert outcomes == ["created", "unchanged", "updated"]


async def test_concurrent_uploads_of_one_name_create_one_document():
    order = await create_order()

    outcomes = await asyncio.gather(*(store_file(order.id, BytesIO(b"a")) for _ in range(3)))

    assert sorted(outcomes) == ["created", "unchanged", "unchanged"]


async def test_unknown_order_is_refused():
    with pytest.raises(ApiError, match="was not found"):
        await store_file(uuid4(), BytesIO(b"a"))


async def test_file_over_the_limit_is_refused(tmp_path):
    order = await create_order()
    with (tmp_path / "sparse").open("w+b") as file:
        file.truncate(MAX_DOCUMENT_BYTES + 1)

        with pytest.raises(ApiError, match="exceeds"):
            await store_file(order.id, file)


@pytest.mark.parametrize(
    "name", ["../../Rückung.pdf", "C:\\Akten\\Rückung.pdf", "Ru\u0308ckung.pdf", " Rückung.pdf "]
)
def test_name_is_normalized(name):
    assert normalize_name(name) == "Rückung.pdf"


@pytest.mark.parametrize("name", ["", "..", "a\r\nb.pdf", "a\0.pdf", "a" * 256])
def test_unusable_name_is_refused(name):
    with pytest.raises(ApiError, match="printable characters"):
        normalize_name(name)
