import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_order, create_user, sign_in
from tests.field_factories import (
    create_message,
    create_messages,
    create_photo,
    end_assignment,
    mark_read,
)
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError


async def get_messages(client, user, conversation_id, **params):
    path = f"/conversations/{conversation_id}/messages"
    return await client.get(path, params=params, headers=await sign_in(user))


def list_sequence_numbers(response):
    return [message["sequenceNumber"] for message in response.json()]


async def test_default_page_is_the_newest_200_ascending(client):
    user = await create_user()
    await create_messages(user, user.team_id, 250)

    response = await get_messages(client, user, user.team_id)

    assert list_sequence_numbers(response) == list(range(51, 251))


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"limit": 2}, [5, 6]),
        ({"beforeSequenceNumber": 5, "limit": 2}, [3, 4]),
        ({"beforeSequenceNumber": 99, "limit": 2}, [5, 6]),
        ({"beforeSequenceNumber": 1}, []),
        ({"afterSequenceNumber": 0, "limit": 2}, [1, 2]),
        ({"afterSequenceNumber": 4}, [5, 6]),
        ({"afterSequenceNumber": 2, "beforeSequenceNumber": 5}, [3, 4]),
        ({"afterSequenceNumber": 2**31 - 1}, []),
    ],
)
async def test_page_parameters_select_messages(client, params, expected):
    user = await create_user()
    await create_messages(user, user.team_id, 6)

    response = await get_messages(client, user, user.team_id, **params)

    assert list_sequence_numbers(response) == expected


async def test_removed_member_cannot_read_messages(client):
    user = await create_user()
    order = await create_order(user)
    await create_message(user, order.id)
    await end_assignment(user, order)

    assert (await get_messages(client, user, order.id)).status_code == 404


async def test_concurrent_messages_are_numbered_without_a_gap():
    user = await create_user()

    messages = await asyncio.gather(*(create_message(user, user.team_id) for _ in range(10)))

    assert sorted(message.sequence_number for message in messages) == list(range(1, 11))


async def test_concurrent_replays_use_one_number():
    user, message_id = await create_user(), str(uuid4())
    await asyncio.gather(*(create_message(user, user.team_id, id=message_id) for _ in range(4)))

    assert (await create_message(user, user.team_id)).sequence_number == 2


async def test_replay_after_removal_returns_the_stored_message():
    user = await create_user()
    order = await create_order(user)
    message = await create_message(user, order.id)
    await end_assignment(user, order)

    assert await create_message(user, order.id, id=str(message.id), text="other") == message


async def test_id_of_another_users_message_is_a_conflict():
    sender, other_user = await create_user(), await create_user()
    message = await create_message(sender, sender.team_id)

    with pytest.raises(ApiError, match="belongs to another user"):
        await create_message(other_user, other_user.team_id, id=str(message.id))


async def test_photo_of_another_user_is_refused():
    sender = await create_user()
    url = await create_photo(await create_user())

    with pytest.raises(ApiError, match="not an upload of its author"):
        await create_message(sender, sender.team_id, photoUrl=url)


async def test_photo_with_a_blank_caption_has_no_text():
    sender = await create_user()
    url = await create_photo(sender)

    message = await create_message(sender, sender.team_id, text=" ", photoUrl=url)

    assert (message.text, message.photo_url) == (None, url)


async def test_time_in_the_future_is_replaced_by_the_servers_time():
    sender = await create_user()

    message = await create_message(sender, sender.team_id, sentAt="2099-01-01T00:00:00Z")

    assert message.sent_at <= get_current_time()


async def test_message_goes_to_current_active_members_only(emitted_events):
    sender, member = await create_user(), await create_user()
    inactive_member, former_member = await create_user(active=False), await create_user()
    order = await create_order(sender, member, inactive_member, former_assignees=[former_member])

    await create_message(sender, order.id)

    [(name, _, user_ids)] = emitted_events
    assert (name, user_ids) == ("message:new", {str(sender.id), str(member.id)})


async def test_cursor_neither_moves_back_nor_passes_the_last_message(emitted_events):
    user = await create_user()
    await create_messages(user, user.team_id, 3)

    for sequence_number in (2, 1, 99):
        await mark_read(user, user.team_id, sequence_number)

    cursors = [
        payload["sequenceNumber"] for name, payload, _ in emitted_events if name == "message:read"
    ]
    assert cursors == [2, 3]
