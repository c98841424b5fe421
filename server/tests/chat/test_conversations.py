import asyncio

from tests.factories import create_order, create_team, create_user, sign_in
from tests.field_factories import create_message, create_messages, end_assignment, mark_read
from waldtakt.orders.models import OrderStatus


async def get_conversations(client, user):
    response = await client.get("/conversations", headers=await sign_in(user))
    return {conversation["id"]: conversation for conversation in response.json()}


async def open_direct(client, user, other_user):
    body = {"userId": str(other_user.id)}
    return await client.post("/conversations", json=body, headers=await sign_in(user))


async def test_team_channel_has_the_teams_id_name_and_members(client):
    team = await create_team(name="Rotte Nord")
    anna = await create_user(team_id=team.id, display_name="Anna")
    ben = await create_user(team_id=team.id, display_name="Ben", active=False)

    assert (await get_conversations(client, anna))[str(team.id)] == {
        "id": str(team.id),
        "kind": "team",
        "orderId": None,
        "title": "Rotte Nord",
        "memberIds": [str(anna.id), str(ben.id)],
        "members": [
            {
                "userId": str(anna.id),
                "displayName": "Anna",
                "active": True,
                "readSequenceNumber": 0,
            },
            {"userId": str(ben.id), "displayName": "Ben", "active": False, "readSequenceNumber": 0},
        ],
        "lastMessage": None,
        "lastMessageAt": None,
        "unreadCount": 0,
    }


async def test_order_chat_has_the_orders_id_title_and_current_crew(client):
    worker = await create_user()
    order = await create_order(worker, former_assignees=[await create_user()], title="Käferholz")

    chat = (await get_conversations(client, worker))[str(order.id)]

    assert (chat["kind"], chat["orderId"], chat["title"]) == ("order", str(order.id), "Käferholz")
    assert chat["memberIds"] == [str(worker.id)]


async def test_chat_of_a_done_order_is_listed_only_with_a_message(client):
    worker = await create_user()
    await create_order(worker, status=OrderStatus.DONE)
    discussed_order = await create_order(worker, status=OrderStatus.DONE)
    await create_message(worker, discussed_order.id)

    conversations = await get_conversations(client, worker)

    assert list(conversations) == [str(discussed_order.id), str(worker.team_id)]


async def test_removed_member_loses_the_conversation(client):
    worker = await create_user()
    order = await create_order(worker)

    await end_assignment(worker, order)

    assert str(order.id) not in await get_conversations(client, worker)


async def test_order_with_the_id_of_another_team_grants_no_access_to_its_channel(client):
    member, outsider = await create_user(), await create_user()
    await create_order(outsider, id=member.team_id)

    assert list(await get_conversations(client, outsider)) == [str(outsider.team_id)]
    channel = (await get_conversations(client, member))[str(member.team_id)]
    assert channel["memberIds"] == [str(member.id)]


async def test_last_message_is_the_one_with_the_greatest_number(client):
    worker = await create_user()
    await create_message(worker, worker.team_id, text="first", sentAt="2026-01-12T12:00:00Z")
    await create_message(worker, worker.team_id, text="delayed", sentAt="2026-01-12T07:00:00Z")

    channel = (await get_conversations(client, worker))[str(worker.team_id)]

    assert channel["lastMessage"]["text"] == "delayed"


async def test_unread_counts_the_messages_of_others_after_the_cursor(client):
    reader = await create_user()
    colleague = await create_user(team_id=reader.team_id)
    for sender in (colleague, reader, colleague, reader, colleague):
        await create_message(sender, reader.team_id)
    await mark_read(reader, reader.team_id, 2)

    assert (await get_conversations(client, reader))[str(reader.team_id)]["unreadCount"] == 2


async def test_250_missed_messages_are_all_unread(client):
    reader = await create_user()
    await create_messages(await create_user(team_id=reader.team_id), reader.team_id, 250)

    assert (await get_conversations(client, reader))[str(reader.team_id)]["unreadCount"] == 250


async def test_cursor_belongs_to_one_member_of_one_conversation(client):
    anna, ben = await create_user(display_name="Anna"), await create_user(display_name="Ben")
    read_order, unread_order = await create_order(anna, ben), await create_order(anna, ben)
    await create_message(anna, read_order.id)
    await create_message(anna, unread_order.id)
    await mark_read(ben, read_order.id, 1)

    conversations = await get_conversations(client, anna)

    cursors = [
        [member["readSequenceNumber"] for member in conversations[str(order.id)]["members"]]
        for order in (read_order, unread_order)
    ]
    assert cursors == [[0, 1], [0, 0]]


async def test_direct_conversation_is_titled_with_the_other_person(client):
    anna = await create_user(display_name="Anna")
    ben = await create_user(display_name="Ben", team_id=anna.team_id)

    conversation = (await open_direct(client, anna, ben)).json()

    assert conversation["title"] == "Ben"
    assert (await get_conversations(client, ben))[conversation["id"]]["title"] == "Anna"


async def test_pair_has_one_conversation_whoever_opens_it(client):
    anna, ben = await create_user(), await create_user()
    await create_order(anna, ben)

    responses = await asyncio.gather(open_direct(client, anna, ben), open_direct(client, ben, anna))

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_direct_conversation_is_invisible_to_a_third_colleague(client):
    anna = await create_user()
    ben, carl = await create_user(team_id=anna.team_id), await create_user(team_id=anna.team_id)

    conversation = (await open_direct(client, anna, ben)).json()

    assert conversation["id"] not in await get_conversations(client, carl)


async def test_direct_conversation_outlives_the_shared_order(client):
    anna, ben = await create_user(), await create_user()
    order = await create_order(anna, ben)
    conversation = (await open_direct(client, anna, ben)).json()
    await end_assignment(ben, order)

    assert (await open_direct(client, anna, ben)).json()["id"] == conversation["id"]


async def test_direct_conversation_with_a_stranger_is_refused(client):
    response = await open_direct(client, await create_user(), await create_user())

    assert response.status_code == 404


async def test_direct_conversation_with_oneself_is_refused(client):
    worker = await create_user()

    assert (await open_direct(client, worker, worker)).status_code == 404
