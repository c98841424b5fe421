import pytest

from tests.factories import create_order, create_user, sign_in
from tests.field_factories import (
    create_document,
    create_message,
    create_photo,
    create_progress,
    create_rescue_points,
    create_tile_set,
)


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/sync/versions", 2),
        ("/conversations", 2),
        ("/conversations/{order_id}/messages", 3),
        ("/orders/{order_id}/progress", 3),
        ("/orders/{order_id}/documents", 3),
        ("/orders/{order_id}/map", 5),
    ],
)
@pytest.mark.parametrize("record_count", [1, 4])
async def test_query_count_is_constant(client, sql_statements, path, expected_count, record_count):
    crew = [await create_user() for _ in range(record_count)]
    order = await create_order(*crew, meeting_point={"lat": 50, "lng": 8})
    await create_tile_set((z, 0, 0) for z in range(record_count))
    await create_rescue_points(**{str(index): (50, index) for index in range(record_count)})
    for user in crew:
        await create_message(user, order.id)
        await create_message(user, (await create_order(*crew)).id)
        await create_progress(user, order, photoUrls=[await create_photo(user)])
        await create_document(order, f"{user.personnel_number}.pdf")
    headers = await sign_in(crew[0])
    sql_statements.clear()

    response = await client.get(path.format(order_id=order.id), headers=headers)

    assert (response.status_code, len(sql_statements)) == (200, expected_count)
