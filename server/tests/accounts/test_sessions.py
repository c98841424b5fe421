import asyncio
from dataclasses import replace
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from tests.assertions import assert_error
from tests.factories import build_headers, create_tokens, create_user, fetch_all, save, sign_in
from waldtakt.accounts.models import LoginSession
from waldtakt.accounts.sessions import revoke_sessions
from waldtakt.accounts.tokens import decode_token, encode_token
from waldtakt.database import get_current_time
from waldtakt.transactions import begin_transaction


@pytest.fixture
async def user():
    return await create_user()


@pytest.fixture
async def tokens(user):
    return await create_tokens(user)


def get_profile(client, token):
    return client.get("/me", headers=build_headers(token))


def post_refresh(client, token):
    return client.post("/auth/refresh", json={"refreshToken": token})


def post_logout(client, token):
    return client.post("/auth/logout", json={"refreshToken": token})


def expire_token(token, token_type):
    claims = decode_token(token, token_type)
    expires_at = get_current_time() - timedelta(seconds=1)
    return encode_token(replace(claims, expires_at=expires_at), token_type)


def get_remaining_min(expires_at):
    return round((expires_at - get_current_time()) / timedelta(minutes=1))


async def deactivate(user):
    user.active = False
    await save(user)
    async with begin_transaction() as session:
        await revoke_sessions(session, [user.id])


async def test_request_without_a_token_is_unauthorized(client):
    assert_error(await client.get("/me"), 401, "unauthorized")


async def test_access_token_lasts_15_minutes(tokens):
    assert get_remaining_min(decode_token(tokens.access_token, "access").expires_at) == 15


async def test_expired_access_token_is_unauthorized(client, tokens):
    response = await get_profile(client, expire_token(tokens.access_token, "access"))

    assert_error(response, 401, "unauthorized")


async def test_token_with_another_signature_is_unauthorized(client, tokens):
    payload = jwt.decode(tokens.access_token, options={"verify_signature": False})
    forged_token = jwt.encode(payload, jwt.Key.load("another-secret" * 3, "HS256"), "HS256")

    assert_error(await get_profile(client, forged_token), 401, "unauthorized")


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert_error(await get_profile(client, tokens.refresh_token), 401, "unauthorized")


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert_error(await post_refresh(client, tokens.access_token), 401, "unauthorized")


async def test_refresh_returns_a_working_access_token(client, tokens):
    body = (await post_refresh(client, tokens.refresh_token)).json()

    assert (await get_profile(client, body["accessToken"])).status_code == 200


async def test_refresh_extends_the_session_to_60_days(client, tokens):
    async with begin_transaction() as session:
        tomorrow = get_current_time() + timedelta(days=1)
        await session.execute(update(LoginSession).values(expires_at=tomorrow))

    body = (await post_refresh(client, tokens.refresh_token)).json()

    [session_expiry] = await fetch_all(select(LoginSession.expires_at))
    token_expiry = decode_token(body["refreshToken"], "refresh").expires_at
    assert get_remaining_min(session_expiry) == get_remaining_min(token_expiry) == 60 * 24 * 60


async def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    await post_refresh(client, tokens.refresh_token)

    assert (await post_refresh(client, tokens.refresh_token)).status_code == 200


async def test_concurrent_refreshes_all_succeed(client, tokens):
    responses = await asyncio.gather(
        *(post_refresh(client, tokens.refresh_token) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}


async def test_expired_refresh_token_is_unauthorized(client, tokens):
    response = await post_refresh(client, expire_token(tokens.refresh_token, "refresh"))

    assert_error(response, 401, "unauthorized")


async def test_signing_out_revokes_both_tokens(client, tokens):
    await post_logout(client, tokens.refresh_token)

    assert_error(await get_profile(client, tokens.access_token), 401, "unauthorized")
    assert_error(await post_refresh(client, tokens.refresh_token), 401, "unauthorized")


async def test_signing_out_keeps_the_session_of_another_device(client, user, tokens):
    other_headers = await sign_in(user)

    await post_logout(client, tokens.refresh_token)

    assert (await client.get("/me", headers=other_headers)).status_code == 200


async def test_signing_out_twice_succeeds(client, tokens):
    await post_logout(client, tokens.refresh_token)

    assert (await post_logout(client, tokens.refresh_token)).json() == {}


async def test_deactivated_user_is_told_inactive_although_the_session_is_revoked(
    client, user, tokens
):
    await deactivate(user)

    assert_error(await get_profile(client, tokens.access_token), 403, "inactive")
    assert_error(await post_refresh(client, tokens.refresh_token), 403, "inactive")


async def test_reactivation_does_not_restore_a_revoked_session(client, user, tokens):
    await deactivate(user)
    user.active = True
    await save(user)

    assert_error(await post_refresh(client, tokens.refresh_token), 401, "unauthorized")


async def test_token_that_was_accepted_before_its_expiry_is_refused_after_it(client, monkeypatch):
    headers = await sign_in(await create_user())
    (await client.get("/me", headers=headers)).raise_for_status()
    later = get_current_time() + timedelta(minutes=16)
    monkeypatch.setattr("waldtakt.accounts.tokens.get_current_time", lambda: later)

    assert_error(await client.get("/me", headers=headers), 401, "unauthorized")
