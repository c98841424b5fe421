import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import delete

from tests.factories import build_headers, create_tokens, create_user, sign_in
from waldtakt.accounts import events
from waldtakt.accounts.models import LoginSession
from waldtakt.accounts.sessions import revoke_sessions
from waldtakt.accounts.tokens import decode_token, encode_token
from waldtakt.database import get_current_time
from waldtakt.realtime import announce_change, get_socket_server
from waldtakt.transactions import begin_transaction, run_transaction


@pytest.fixture
async def user():
    return await create_user()


@pytest.fixture
async def tokens(user):
    return await create_tokens(user)


async def announce(resource, user_ids):
    async with begin_transaction() as session:
        announce_change(session, resource, user_ids)


async def test_write_in_one_process_reaches_a_socket_in_another(client, connect_socket, tokens):
    socket = await connect_socket(tokens.access_token)

    await client.patch("/me", json={"language": "en"}, headers=build_headers(tokens.access_token))

    assert await socket.receive_event("sync:changed") == {"resource": "me"}


async def test_change_made_by_a_command_reaches_the_socket(connect_socket, user, tokens):
    socket = await connect_socket(tokens.access_token)

    async def announce_orders(session):
        announce_change(session, "orders", [user.id])

    await asyncio.to_thread(run_transaction, announce_orders)

    assert await socket.receive_event("sync:changed") == {"resource": "orders"}


async def test_event_for_another_user_is_not_delivered(client, connect_socket, tokens):
    socket = await connect_socket(tokens.access_token)

    await client.patch("/me", json={"language": "en"}, headers=await sign_in(await create_user()))
    await announce("machines", None)

    assert await socket.receive_event("sync:changed") == {"resource": "machines"}


async def test_event_without_recipients_is_not_broadcast(connect_socket, tokens):
    socket = await connect_socket(tokens.access_token)

    await announce("orders", [])
    await announce("machines", None)

    assert await socket.receive_event("sync:changed") == {"resource": "machines"}


@pytest.mark.parametrize("token", [None, 7, "not-a-token", "\ud800"], ids=ascii)
async def test_connection_without_a_valid_token_is_refused(connect_socket, token):
    socket = await connect_socket(token)

    assert (await socket.receive_event("connect_error"))["data"]["code"] == "unauthorized"


async def test_connection_of_a_deactivated_user_is_refused_as_inactive(connect_socket):
    tokens = await create_tokens(await create_user(active=False))

    socket = await connect_socket(tokens.access_token)

    assert (await socket.receive_event("connect_error"))["data"]["code"] == "inactive"


async def test_socket_is_disconnected_when_its_token_expires(connect_socket, tokens):
    claims = decode_token(tokens.access_token, "access")
    expires_at = get_current_time() + timedelta(seconds=3)

    socket = await connect_socket(encode_token(replace(claims, expires_at=expires_at), "access"))

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_signing_out_disconnects_the_socket(client, connect_socket, tokens):
    socket = await connect_socket(tokens.access_token)

    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_revocation_by_a_command_disconnects_the_socket(connect_socket, user, tokens):
    socket = await connect_socket(tokens.access_token)

    await asyncio.to_thread(run_transaction, lambda session: revoke_sessions(session, [user.id]))

    assert await socket.receive_event("disconnect") == "server disconnect"


async def test_revoking_the_other_sessions_keeps_this_socket(connect_socket, user, tokens):
    socket = await connect_socket(tokens.access_token)
    session_id = decode_token(tokens.access_token, "access").session_id

    async with begin_transaction() as session:
        await revoke_sessions(session, [user.id], except_session_id=session_id)
    await announce("me", [user.id])

    assert await socket.receive_event("sync:changed") == {"resource": "me"}


async def test_unannounced_revocation_disconnects_at_the_next_check(monkeypatch, tokens):
    disconnect = AsyncMock()
    monkeypatch.setattr(get_socket_server(), "disconnect", disconnect)
    monkeypatch.setattr(events, "SESSION_CHECK_INTERVAL_SECONDS", 0)
    async with begin_transaction() as session:
        await session.execute(delete(LoginSession))

    await events.disconnect_when_unauthorized("socket", decode_token(tokens.access_token, "access"))

    disconnect.assert_awaited_once_with("socket")
