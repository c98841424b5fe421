import pytest
from sqlalchemy import select

from tests.factories import create_order, create_tokens, create_user, fetch_all, save
from tests.field_factories import build_message_body, create_message, end_assignment
from tests.servers import run_server
from waldtakt.chat.events import SOCKET_EVENTS
from waldtakt.chat.models import Message


@pytest.fixture
async def anna():
    return await create_user(display_name="Anna")


@pytest.fixture
async def ben():
    return await create_user(display_name="Ben")


@pytest.fixture
async def order(anna, ben):
    return await create_order(anna, ben)


@pytest.fixture
def connect_user(connect_socket, server_url):
    async def connect(user, url=server_url):
        return await connect_socket((await create_tokens(user)).access_token, url)

    return connect


async def test_acknowledgement_is_the_stored_message(connect_user, anna, order):
    socket = await connect_user(anna)
    body = build_message_body(order.id)

    acknowledgement = await socket.send_event("message:send", body)

    expected = body | {
        "senderId": str(anna.id),
        "senderName": "Anna",
        "photoUrl": None,
        "sentAt": "2026-01-12T09:00:00Z",
        "sequenceNumber": 1,
    }
    assert acknowledgement == {"message": expected}


async def test_users_on_different_processes_exchange_messages(connect_user, anna, ben, order):
    async with run_server() as second_url:
        sockets = [await connect_user(anna), await connect_user(ben, second_url)]
        received = []

        for sender_socket in sockets:
            await sender_socket.send_event("message:send", build_message_body(order.id))
            for socket in sockets:
                received.append((await socket.receive_event("message:new"))["senderName"])

    assert received == ["Anna", "Anna", "Ben", "Ben"]


async def test_burst_keeps_its_order(connect_user, anna, ben, order):
    sender, receiver = await connect_user(anna), await connect_user(ben)
    texts = [str(index) for index in range(20)]

    for text in texts:
        await sender.client.emit("message:send", build_message_body(order.id, text=text))

    assert [(await receiver.receive_event("message:new"))["text"] for _ in texts] == texts


async def test_three_retries_leave_one_message(connect_user, anna, order):
    socket = await connect_user(anna)
    body = build_message_body(order.id)

    acknowledgements = [await socket.send_event("message:send", body) for _ in range(4)]

    assert acknowledgements == [acknowledgements[0]] * 4
    assert len(await fetch_all(select(Message))) == 1


async def test_read_cursor_reaches_the_other_member(connect_user, anna, ben, order):
    await create_message(anna, order.id)
    sender, reader = await connect_user(anna), await connect_user(ben)
    body = {"conversationId": str(order.id), "sequenceNumber": 1}

    acknowledgement = await reader.send_event("message:read", body)

    assert acknowledgement == {}
    assert await sender.receive_event("message:read") == body | {"userId": str(ben.id)}


async def test_removed_member_stops_receiving(connect_user, anna, ben, order):
    socket = await connect_user(ben)
    await end_assignment(ben, order)

    await create_message(anna, order.id, text="after the removal")
    await create_message(ben, ben.team_id, text="marker")

    assert (await socket.receive_event("message:new"))["text"] == "marker"


@pytest.mark.parametrize("event", ["message:send", "message:read"])
async def test_removed_member_is_refused(connect_user, ben, order, event):
    socket = await connect_user(ben)
    await end_assignment(ben, order)

    acknowledgement = await socket.send_event(event, build_message_body(order.id, sequenceNumber=1))

    assert acknowledgement["error"]["code"] == "not_found"


async def test_replay_by_a_removed_member_is_acknowledged(connect_user, ben, order):
    socket = await connect_user(ben)
    body = build_message_body(order.id)
    first_acknowledgement = await socket.send_event("message:send", body)
    await end_assignment(ben, order)

    acknowledgement = await socket.send_event("message:send", body)

    assert acknowledgement == {"message": first_acknowledgement["message"]}


async def test_deactivated_user_is_refused_on_an_open_socket(connect_user, ben, order):
    socket = await connect_user(ben)
    ben.active = False
    await save(ben)

    acknowledgement = await socket.send_event("message:send", build_message_body(order.id))

    assert acknowledgement["error"]["code"] == "inactive"


async def test_text_limit_counts_code_points(connect_user, anna, order):
    socket = await connect_user(anna)
    body = build_message_body(order.id, text="🌲" * 4000)

    assert (await socket.send_event("message:send", body))["message"]["text"] == body["text"]


@pytest.mark.parametrize(
    "text",
    ["a" * 4001, " \n\t", None, "a\0", "\ud83c"],
    ids=["long", "blank", "null", "nul", "cut"],
)
async def test_invalid_text_is_acknowledged_with_an_error(connect_user, anna, order, text):
    socket = await connect_user(anna)

    acknowledgement = await socket.send_event(
        "message:send", build_message_body(order.id, text=text)
    )

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("payload", [None, "text", [1], ({}, {})])
async def test_malformed_payload_is_acknowledged_with_an_error(connect_user, anna, payload):
    socket = await connect_user(anna)

    acknowledgement = await socket.send_event("message:send", payload)

    assert acknowledgement["error"]["code"] == "validation_failed"


async def test_payload_over_64_kb_closes_the_socket(connect_user, anna, order):
    socket = await connect_user(anna)

    await socket.client.emit("message:send", build_message_body(order.id, text="a" * 70_000))

    assert await socket.receive_event("disconnect")


async def test_events_beyond_the_rate_limit_are_refused(connect_user, anna, order):
    socket = await connect_user(anna)
    for _ in range(SOCKET_EVENTS.max_count):
        await socket.send_event("message:read", {})

    acknowledgement = await socket.send_event("message:send", build_message_body(order.id))

    assert acknowledgement["error"]["code"] == "rate_limited"
