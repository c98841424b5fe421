from datetime import timedelta
from uuid import uuid4

import pytest

from tests.assertions import get_ids
from tests.factories import (
    create_lead,
    create_machine,
    create_order,
    create_time_entry,
    create_user,
    parse_local_time,
    sign_in,
)
from tests.field_factories import (
    build_progress_body,
    create_document,
    create_message,
    create_photo,
    create_progress,
    create_rescue_points,
    create_tile_set,
)
from waldtakt.timesheets.models import TimeEntryStatus

pytestmark = pytest.mark.parametrize("record_count", [1, 4])

WEEK = "2027-W02"


async def create_entries(user, order, entry_count, status):
    monday = parse_local_time("2027-01-11 08:00")
    return [
        await create_time_entry(user, order, start=monday + timedelta(days=index), status=status)
        for index in range(entry_count)
    ]


async def create_team(worker_count):
    lead = await create_lead()
    return lead, [await create_user(team_id=lead.team_id) for _ in range(worker_count)]


@pytest.fixture
def count_queries(client, sql_statements):
    async def send_and_count(user, route, body=None):
        headers = await sign_in(user)
        sql_statements.clear()
        response = await client.request(*route.split(), json=body, headers=headers)
        response.raise_for_status()
        return len(sql_statements)

    return send_and_count


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/me", 2),
        ("/colleagues", 2),
        ("/machines", 2),
        ("/sync/versions", 2),
        ("/orders", 4),
        ("/orders?since=1:1:", 5),
        ("/orders/{order_id}/progress", 3),
        ("/orders/{order_id}/documents", 3),
        ("/orders/{order_id}/map", 5),
        (f"/time-entries?week={WEEK}", 2),
        ("/time-entries/returned", 2),
        (f"/team/time?week={WEEK}", 3),
        ("/team/time/submitted-weeks", 2),
        ("/conversations", 2),
        ("/conversations/{order_id}/messages", 3),
    ],
)
async def test_read_has_a_constant_query_count(count_queries, path, expected_count, record_count):
    lead, workers = await create_team(record_count)
    order = await create_order(lead, *workers, meeting_point={"lat": 50, "lng": 8})
    await create_tile_set((z, 0, 0) for z in range(record_count))
    await create_rescue_points(**{str(index): (50, index) for index in range(record_count)})
    await create_entries(lead, order, record_count, TimeEntryStatus.RETURNED)
    for user in workers:
        await create_machine()
        await create_time_entry(user, order, status="submitted")
        await create_message(user, order.id)
        await create_message(user, (await create_order(lead, *workers)).id)
        await create_progress(user, order, photoUrls=[await create_photo(user)])
        await create_document(order, f"{user.personnel_number}.pdf")

    assert await count_queries(lead, f"GET {path.format(order_id=order.id)}") == expected_count


async def test_submit_week_has_a_constant_query_count(count_queries, record_count):
    user = await create_user()
    entries = await create_entries(user, await create_order(user), record_count, "draft")
    body = {"mutationId": str(uuid4()), "week": WEEK, "entryIds": get_ids(entries)}

    assert await count_queries(user, "POST /time-entries/submit-week", body) == 6


@pytest.mark.parametrize("action", ["approve", "return"])
async def test_review_has_a_constant_query_count(count_queries, action, record_count):
    lead, workers = await create_team(record_count)
    order = await create_order(*workers)
    entries = [await create_time_entry(user, order, status="submitted") for user in workers]
    body = {"entryIds": get_ids(entries), "comment": "Pause fehlt"}

    assert await count_queries(lead, f"POST /team/time/{action}", body) == 6


async def test_order_creation_has_a_constant_query_count(count_queries, record_count):
    lead, workers = await create_team(record_count)
    fields = {"title": "Windwurf", "client": "Forstamt", "dueDate": "2027-03-31"}
    body = fields | {"id": str(uuid4()), "assigneeIds": get_ids(workers)}

    assert await count_queries(lead, "POST /orders", body) == 7


async def test_crew_change_has_a_constant_query_count(count_queries, record_count):
    lead, workers = await create_team(record_count)
    order = await create_order(lead)
    body = {"rev": "1", "mutationId": str(uuid4()), "assigneeIds": get_ids([lead, *workers])}

    assert await count_queries(lead, f"PATCH /orders/{order.id}", body) == 8


async def test_progress_creation_has_a_constant_query_count(count_queries, record_count):
    user = await create_user()
    photo_urls = [await create_photo(user) for _ in range(record_count)]
    body = build_progress_body(await create_order(user), photoUrls=photo_urls)

    assert await count_queries(user, "POST /progress", body) == 9
