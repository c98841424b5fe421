import asyncio
from decimal import Decimal
from uuid import uuid4

import pytest

from tests.factories import create_order, create_user, reload, sign_in
from tests.field_factories import build_progress_body, create_photo, create_progress, end_assignment
from waldtakt.orders.models import OrderStatus


@pytest.fixture
async def worker():
    return await create_user(display_name="Jonas Weber")


@pytest.fixture
async def order(worker):
    return await create_order(worker, planned_volume_m3=Decimal(200))


async def post_progress(client, user, body):
    return await client.post("/progress", json=body, headers=await sign_in(user))


async def post_void(client, user, entry, reason="Vertippt"):
    return await client.post(
        f"/progress/{entry.id}/void", json={"reason": reason}, headers=await sign_in(user)
    )


async def get_timeline(client, user, order):
    return await client.get(f"/orders/{order.id}/progress", headers=await sign_in(user))


async def test_saved_entry_appears_in_the_timeline_with_every_field(client, worker, order):
    body = build_progress_body(
        order,
        volumeM3=12.5,
        areaHa=0.125,
        photoUrls=[await create_photo(worker), await create_photo(worker)],
        location={"lat": 50.8, "lng": 8.77, "accuracyM": 6.0},
    )

    response = await post_progress(client, worker, body)

    expected = body | {
        "userId": str(worker.id),
        "userName": "Jonas Weber",
        "createdAt": "2026-01-12T09:00:00Z",
        "voidedAt": None,
        "voidReason": None,
    }
    assert response.json() == expected
    assert (await get_timeline(client, worker, order)).json() == [expected]


async def test_timeline_is_ordered_by_creation_time_newest_first(client, worker, order):
    await create_progress(worker, order, note="later", createdAt="2026-01-13T08:00:00Z")
    await create_progress(worker, order, note="earlier", createdAt="2026-01-12T08:00:00Z")

    response = await get_timeline(client, worker, order)

    assert [entry["note"] for entry in response.json()] == ["later", "earlier"]


async def test_first_entry_starts_the_order_without_a_new_rev(client, worker, order):
    await post_progress(client, worker, build_progress_body(order))

    started_order = await reload(order)
    assert (started_order.status, started_order.rev) == (OrderStatus.IN_PROGRESS, order.rev)


@pytest.mark.parametrize(("volume_m3", "expected_pct"), [(25, 13), (29, 15), (500, 100)])
async def test_entry_updates_the_percentage(client, worker, order, volume_m3, expected_pct):
    await post_progress(client, worker, build_progress_body(order, volumeM3=volume_m3))

    assert (await reload(order)).progress_pct == expected_pct


async def test_entry_without_quantities_puts_its_order_into_the_delta(client, worker):
    order = await create_order(worker, status=OrderStatus.IN_PROGRESS)
    headers = await sign_in(worker)
    cursor = (await client.get("/orders", headers=headers)).json()["cursor"]

    await post_progress(client, worker, build_progress_body(order))

    delta = await client.get("/orders", params={"since": cursor}, headers=headers)
    assert [changed["id"] for changed in delta.json()["orders"]] == [str(order.id)]


async def test_entry_is_announced_to_the_crew(client, worker, order, emitted_events):
    await post_progress(client, worker, build_progress_body(order))

    payload = {"resource": "orders", "id": str(order.id)}
    assert ("sync:changed", payload, {str(worker.id)}) in emitted_events


async def test_concurrent_replays_count_once(client, worker, order):
    body = build_progress_body(order, volumeM3=10)

    responses = await asyncio.gather(*(post_progress(client, worker, body) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert (await reload(order)).done_volume_m3 == 10


async def test_concurrent_entries_all_count(client, worker, order):
    bodies = [build_progress_body(order, volumeM3=10) for _ in range(8)]

    await asyncio.gather(*(post_progress(client, worker, body) for body in bodies))

    assert (await reload(order)).done_volume_m3 == 80


async def test_replay_does_not_restore_a_voided_entry(client, worker, order):
    entry = await create_progress(worker, order, volumeM3=10)
    await post_void(client, worker, entry)

    body = build_progress_body(order, id=str(entry.id), volumeM3=10)
    response = await post_progress(client, worker, body)

    assert response.json()["voidReason"] == "Vertippt"
    assert (await reload(order)).done_volume_m3 == 0


async def test_id_of_another_users_entry_is_a_conflict(client, worker, order):
    entry = await create_progress(worker, order)

    body = build_progress_body(order, id=str(entry.id))
    response = await post_progress(client, await create_user(), body)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_former_assignee_adds_to_a_done_order_without_reopening_it(client, worker):
    order = await create_order(former_assignees=[worker], status=OrderStatus.DONE)

    response = await post_progress(client, worker, build_progress_body(order))

    assert response.status_code == 200
    assert (await reload(order)).status == OrderStatus.DONE


async def test_user_who_was_never_assigned_cannot_add_an_entry(client, order):
    response = await post_progress(client, await create_user(), build_progress_body(order))

    assert response.status_code == 404


async def test_former_assignee_cannot_read_the_timeline(client, worker, order):
    await end_assignment(worker, order)

    assert (await get_timeline(client, worker, order)).status_code == 404


async def test_photo_of_another_user_is_refused(client, worker, order):
    body = build_progress_body(order, photoUrls=[await create_photo(await create_user())])

    response = await post_progress(client, worker, body)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo_url")


@pytest.mark.parametrize("url", ["https://example.org/a.jpg", f"/media/{uuid4()}", ""], ids=len)
async def test_url_that_is_no_upload_is_refused(client, worker, order, url):
    response = await post_progress(client, worker, build_progress_body(order, photoUrls=[url]))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo_url")


@pytest.mark.parametrize(
    "fields",
    [
        {"note": " \n"},
        {"note": "a" * 2001},
        {"note": "a\0"},
        {"volumeM3": -1},
        {"areaHa": 1e30},
        {"photoUrls": ["/media/x"] * 11},
        {"location": {"lat": 91, "lng": 0, "accuracyM": 5}},
    ],
)
async def test_invalid_field_is_named(client, worker, order, fields):
    response = await post_progress(client, worker, build_progress_body(order, **fields))

    assert response.json()["code"] == "validation_failed"
    assert next(iter(fields)) in response.json()["detail"]


async def test_note_limit_counts_code_points(client, worker, order):
    response = await post_progress(client, worker, build_progress_body(order, note="🌲" * 2000))

    assert response.status_code == 200


async def test_voided_entry_stays_visible_and_leaves_the_sums(client, worker, order):
    await create_progress(worker, order, volumeM3=20)
    mistyped = await create_progress(worker, order, volumeM3=2000)

    await post_void(client, worker, mistyped)

    assert len((await get_timeline(client, worker, order)).json()) == 2
    assert (await reload(order)).progress_pct == 10


async def test_concurrent_voids_subtract_once(client, worker, order):
    await create_progress(worker, order, volumeM3=20)
    entry = await create_progress(worker, order, volumeM3=5)

    responses = await asyncio.gather(*(post_void(client, worker, entry) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}
    assert (await reload(order)).done_volume_m3 == 20


async def test_former_assignee_can_void_their_entry(client, worker, order):
    entry = await create_progress(worker, order)
    await end_assignment(worker, order)

    assert (await post_void(client, worker, entry)).status_code == 200


async def test_colleague_cannot_void_an_entry(client, worker):
    colleague = await create_user()
    entry = await create_progress(worker, await create_order(worker, colleague))

    assert (await post_void(client, colleague, entry)).status_code == 403


async def test_void_needs_a_reason(client, worker, order):
    entry = await create_progress(worker, order)

    assert (await post_void(client, worker, entry, reason=" ")).status_code == 422
