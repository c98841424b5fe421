import pytest

from tests.assertions import assert_error
from tests.factories import create_order, create_user, sign_in
from tests.field_factories import create_document, end_assignment


@pytest.fixture
async def worker():
    return await create_user()


@pytest.fixture
async def order(worker):
    return await create_order(worker)


@pytest.fixture
async def headers(worker):
    return await sign_in(worker)


async def test_list_describes_the_orders_documents(client, order, headers):
    document = await create_document(order, "Hiebsplan.pdf", b"12345")
    await create_document(await create_order(), "Other.pdf")

    [listed] = (await client.get(f"/orders/{order.id}/documents", headers=headers)).json()

    assert listed.pop("uploadedAt").endswith("Z")
    assert listed == {
        "id": str(document.id),
        "orderId": str(order.id),
        "name": "Hiebsplan.pdf",
        "mimeType": "application/pdf",
        "sizeBytes": 5,
        "url": f"/documents/{document.id}",
    }


@pytest.mark.parametrize("name", ["Hiebsplan.pdf", "Aufmaß.csv"])
async def test_download_states_its_length_for_the_progress_bar(client, order, headers, name):
    content = b"0123456789" * 10_000
    document = await create_document(order, name, content)

    response = await client.get(document.url, headers=headers)

    assert response.content == content
    assert response.headers["content-length"] == "100000"


async def test_range_request_returns_that_part(client, order, headers):
    document = await create_document(order, content=b"0123456789")

    response = await client.get(document.url, headers=headers | {"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")


async def test_range_beyond_the_end_is_refused(client, order, headers):
    document = await create_document(order, content=b"0123456789")

    response = await client.get(document.url, headers=headers | {"Range": "bytes=50-60"})

    assert_error(response, 416, "validation_failed")
    assert response.headers["content-range"] == "bytes */10"


async def test_malformed_range_is_a_json_error(client, order, headers):
    document = await create_document(order)

    response = await client.get(document.url, headers=headers | {"Range": "bytes"})

    assert_error(response, 400, "validation_failed")


@pytest.mark.parametrize(
    "name", ["page.html", "plan.pdf.HTML", "drawing.svg", "drawing.svgz", "script.js", "data.xml"]
)
async def test_active_content_is_served_as_bytes(client, order, headers, name):
    document = await create_document(order, name, b"<script></script>")

    response = await client.get(document.url, headers=headers)

    assert response.headers["content-type"] == "application/octet-stream"


@pytest.mark.parametrize("name", ["page.html", "plan.pdf", "photo.png"])
@pytest.mark.parametrize("range_header", [{}, {"Range": "bytes=0-5"}, {"Range": "bytes=0-1,8-9"}])
async def test_browser_may_not_render_a_download(client, order, headers, name, range_header):
    document = await create_document(order, name, b"<script></script>")

    response = await client.get(document.url, headers=headers | range_header)

    assert response.headers["content-disposition"].startswith("attachment")
    assert response.headers["x-content-type-options"] == "nosniff"
    assert "sandbox" in response.headers["content-security-policy"]


async def test_name_is_encoded_in_the_header(client, order, headers):
    document = await create_document(order, 'Rückung "Süd".pdf')

    response = await client.get(document.url, headers=headers)

    assert response.headers["content-disposition"].endswith("R%C3%BCckung%20%22S%C3%BCd%22.pdf")


async def test_replaced_document_is_gone(client, order, headers):
    previous = await create_document(order, content=b"first")
    current = await create_document(order, content=b"second")

    listed = (await client.get(f"/orders/{order.id}/documents", headers=headers)).json()

    assert [document["id"] for document in listed] == [str(current.id)]
    assert (await client.get(previous.url, headers=headers)).status_code == 404


async def test_former_assignee_gets_neither_list_nor_file(client, worker, order, headers):
    document = await create_document(order)
    await end_assignment(worker, order)

    responses = [
        await client.get(url, headers=headers)
        for url in (f"/orders/{order.id}/documents", document.url)
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_new_document_puts_its_order_into_the_delta_without_a_new_rev(client, order, headers):
    cursor = (await client.get("/orders", headers=headers)).json()["cursor"]

    await create_document(order)

    delta = await client.get("/orders", params={"since": cursor}, headers=headers)
    assert [changed["rev"] for changed in delta.json()["orders"]] == ["1"]
