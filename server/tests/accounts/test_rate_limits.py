import asyncio
from dataclasses import replace
from unittest.mock import patch

import httpx
import psycopg
import pytest

from tests.factories import PASSWORD, create_user, sign_in
from tests.servers import get_unused_port, run_server
from waldtakt.accounts import rate_limits, service

# Documentation addresses. They only label in-process requests.
WORKER_IP = "192.0.2.1"
OUTSIDER_IP = "198.51.100.1"


@pytest.fixture
async def user():
    return await create_user()


@pytest.fixture
def post_from(app):
    async def post(ip_address, path, body):
        transport = httpx.ASGITransport(app, client=(ip_address, 1))
        async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
            return await client.post(path, json=body)

    return post


@pytest.fixture
def attempt_sign_in(post_from):
    async def attempt(ip_address, user, password, count=1):
        body = {"email": user.email, "password": password}
        return [
            (await post_from(ip_address, "/auth/login", body)).status_code for _ in range(count)
        ]

    return attempt


async def test_correct_password_is_refused_after_10_failures(attempt_sign_in, user):
    assert await attempt_sign_in(WORKER_IP, user, "wrong", count=10) == [401] * 10
    assert await attempt_sign_in(WORKER_IP, user, PASSWORD) == [429]


async def test_successful_sign_ins_are_not_counted(attempt_sign_in, user):
    assert await attempt_sign_in(WORKER_IP, user, PASSWORD, count=12) == [200] * 12


async def test_attempts_during_a_database_outage_are_not_counted(attempt_sign_in, user):
    with patch.object(service, "verify_credentials", side_effect=psycopg.OperationalError):
        assert await attempt_sign_in(WORKER_IP, user, PASSWORD, count=10) == [503] * 10

    assert await attempt_sign_in(WORKER_IP, user, PASSWORD) == [200]


async def test_outsider_cannot_lock_a_worker_out(attempt_sign_in, user):
    await attempt_sign_in(OUTSIDER_IP, user, "wrong", count=20)

    assert await attempt_sign_in(WORKER_IP, user, PASSWORD) == [200]


async def test_one_persons_retries_do_not_block_their_network(attempt_sign_in, user):
    await attempt_sign_in(WORKER_IP, await create_user(), "wrong", count=101)

    assert await attempt_sign_in(WORKER_IP, user, PASSWORD) == [200]


async def test_parallel_attempts_do_not_exceed_the_limit(attempt_sign_in, user):
    results = await asyncio.gather(*(attempt_sign_in(WORKER_IP, user, "wrong") for _ in range(14)))

    assert results.count([401]) == 10


async def test_failures_across_accounts_limit_the_network(attempt_sign_in, user, monkeypatch):
    limit = replace(rate_limits.SIGN_IN_PER_NETWORK, max_count=3)
    monkeypatch.setattr(rate_limits, "SIGN_IN_PER_NETWORK", limit)
    for _ in range(3):
        await attempt_sign_in(OUTSIDER_IP, await create_user(), "wrong")

    assert await attempt_sign_in(OUTSIDER_IP, user, "wrong") == [429]


@pytest.mark.parametrize(("ip_address", "expected"), [("2001:db8::2", 429), ("2001:db8:1::1", 401)])
async def test_ipv6_is_counted_per_64_network(attempt_sign_in, user, ip_address, expected):
    await attempt_sign_in("2001:db8::1", user, "wrong", count=10)

    assert await attempt_sign_in(ip_address, user, "wrong") == [expected]


async def test_sign_in_works_and_stays_limited_while_redis_is_down(user):
    async with (
        run_server(REDIS_URL=f"redis://127.0.0.1:{get_unused_port()}") as url,
        httpx.AsyncClient(base_url=url) as client,
    ):
        responses = [
            await client.post("/auth/login", json={"email": user.email, "password": password})
            for password in [PASSWORD] + ["wrong"] * 11
        ]

    assert [response.status_code for response in responses] == [200] + [401] * 10 + [429]


async def test_sixth_reset_is_refused_for_the_requester_only(post_from, user):
    body = {"email": user.email}
    for _ in range(5):
        await post_from(OUTSIDER_IP, "/auth/reset", body)

    assert (await post_from(OUTSIDER_IP, "/auth/reset", body)).status_code == 429
    assert (await post_from(WORKER_IP, "/auth/reset", body)).status_code == 202


async def test_password_change_is_limited_per_session(client, user):
    lost_phone, own_phone = await sign_in(user), await sign_in(user)
    body = {"currentPassword": "wrong", "newPassword": "Harvester2027"}
    for _ in range(10):
        await client.post("/auth/password", json=body, headers=lost_phone)

    assert (await client.post("/auth/password", json=body, headers=lost_phone)).status_code == 429
    assert (await client.post("/auth/password", json=body, headers=own_phone)).status_code == 400
