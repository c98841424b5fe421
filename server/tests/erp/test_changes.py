from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.factories import create_lead, create_order, create_user, sign_in
from tests.images import build_image
from waldtakt.orders.models import Order
from waldtakt.transactions import begin_transaction


async def read_page(erp, path, **params):
    return (await erp.get(path, params=params)).raise_for_status().json()


def get_titles(page):
    return [order["title"] for order in page["records"]]


@pytest.fixture
async def worker(client):
    user = await create_user(personnel_number="007")
    client.headers.update(await sign_in(user))
    return user


async def add_progress(client, order, **fields):
    body = {
        "id": str(uuid4()),
        "orderId": str(order.id),
        "note": "Polter 1",
        "createdAt": "2027-01-11T08:00:00Z",
    }
    return (await client.post("/progress", json=body | fields)).raise_for_status().json()


async def upload_photo(client):
    response = await client.post(
        "/media", data={"id": str(uuid4())}, files={"file": ("a.jpg", build_image(), "image/jpeg")}
    )
    return response.raise_for_status().json()["url"]


async def test_field_order_flows_back(client, erp):
    cursor = (await read_page(erp, "/orders"))["cursor"]
    body = {"id": str(uuid4()), "title": "Windwurf", "client": "Bühl", "dueDate": "2027-03-31"}
    headers = await sign_in(await create_lead(personnel_number="001"))
    await client.post("/orders", json=body | {"assigneeIds": []}, headers=headers)

    [order] = (await read_page(erp, "/orders", since=cursor))["records"]

    assert (order["source"], order["assigneePersonnelNumbers"]) == ("field", ["001"])


async def test_automatic_start_and_progress_flow_back(client, erp, worker):
    order = await create_order(worker, planned_volume_m3=200)
    cursor = (await read_page(erp, "/orders"))["cursor"]
    await add_progress(client, order, volumeM3=25)

    [record] = (await read_page(erp, "/orders", since=cursor))["records"]

    assert (record["status"], record["progressPct"]) == ("in_progress", 13)


async def test_unchanged_order_is_not_read_again(erp):
    await create_order()
    cursor = (await read_page(erp, "/orders"))["cursor"]

    assert (await read_page(erp, "/orders", since=cursor))["records"] == []


async def test_pages_contain_every_order_once(erp):
    for title in "abcde":
        await create_order(title=title)

    pages = [await read_page(erp, "/orders", limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(await read_page(erp, "/orders", limit=2, since=pages[-1]["cursor"]))

    assert sorted(title for page in pages for title in get_titles(page)) == list("abcde")


async def test_change_to_an_earlier_page_arrives_in_the_next_pass(erp):
    await create_order()
    await create_order()
    first_page = await read_page(erp, "/orders", limit=1)
    await erp.put("/orders", json=[{"number": first_page["records"][0]["number"], "title": "new"}])
    last_page = await read_page(erp, "/orders", limit=1, since=first_page["cursor"])

    next_page = await read_page(erp, "/orders", since=last_page["cursor"])

    assert get_titles(next_page) == ["new"]


async def test_change_that_commits_after_a_later_one_is_not_skipped(erp):
    order = await create_order()
    async with begin_transaction() as session:
        await session.execute(update(Order).where(Order.id == order.id).values(title="slow"))
        await create_order(title="fast")
        cursor = (await read_page(erp, "/orders"))["cursor"]

    assert get_titles(await read_page(erp, "/orders", since=cursor)) == ["slow"]


async def test_cursor_from_before_a_database_restore_lists_everything(erp):
    await create_order(title="restored")

    page = await read_page(erp, "/orders", since="900000000000:900000000000:")

    assert get_titles(page) == ["restored"]


@pytest.mark.parametrize("cursor", ["2027-01-11", "1:2:_1:2:", "1:2:_1:2:_x", "9" * 30 + ":1:"])
async def test_malformed_cursor_is_refused(erp, cursor):
    assert (await erp.get("/orders", params={"since": cursor})).status_code == 422


async def test_progress_carries_the_keys_of_the_office(client, erp, worker):
    await add_progress(client, await create_order(worker, number="A-1"), volumeM3=12.5)

    [entry] = (await read_page(erp, "/progress"))["records"]

    expected = {"orderNumber": "A-1", "personnelNumber": "007", "volumeM3": 12.5}
    assert entry.items() >= expected.items()


async def test_voided_entry_reappears_flagged(client, erp, worker):
    entry = await add_progress(client, await create_order(worker))
    cursor = (await read_page(erp, "/progress"))["cursor"]
    await client.post(f"/progress/{entry['id']}/void", json={"reason": "Tippfehler"})

    [record] = (await read_page(erp, "/progress", since=cursor))["records"]

    assert record["voidReason"] == "Tippfehler"


async def test_progress_photo_is_readable_with_the_key(client, erp, worker):
    await add_progress(client, await create_order(worker), photoUrls=[await upload_photo(client)])
    [entry] = (await read_page(erp, "/progress"))["records"]

    response = await client.get(entry["photoUrls"][0], headers=erp.headers)

    assert (response.status_code, response.headers["content-type"]) == (200, "image/jpeg")


@pytest.mark.usefixtures("worker")
async def test_photo_outside_of_progress_is_not_found(client, erp):
    assert (await erp.get(await upload_photo(client))).status_code == 404
