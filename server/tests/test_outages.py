import socket

import httpx
import pytest
from sqlalchemy import func, make_url, select, text

from tests.assertions import assert_error
from tests.factories import PASSWORD, build_headers, create_tokens, create_user, sign_in
from tests.servers import get_unused_port, run_server
from waldtakt.database import create_engine


@pytest.fixture(scope="module", params=["refusing", "unresponsive"])
async def url_without_redis(request):
    with socket.socket() as fake_redis:
        fake_redis.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            fake_redis.listen()
        async with run_server(REDIS_URL=f"redis://127.0.0.1:{fake_redis.getsockname()[1]}") as url:
            yield url


@pytest.fixture
async def client_without_redis(url_without_redis):
    async with httpx.AsyncClient(base_url=url_without_redis, timeout=10) as client:
        yield client


async def test_without_redis_health_names_it(client_without_redis):
    response = await client_without_redis.get("/health")

    assert (response.status_code, response.json()["redis"]) == (200, "unavailable")


async def test_without_redis_sign_in_succeeds(client_without_redis):
    credentials = {"email": (await create_user()).email, "password": PASSWORD}

    assert (await client_without_redis.post("/auth/login", json=credentials)).status_code == 200


async def test_without_redis_a_write_is_stored_and_read(client_without_redis):
    headers = await sign_in(await create_user())

    await client_without_redis.patch("/me", json={"language": "en"}, headers=headers)

    assert (await client_without_redis.get("/me", headers=headers)).json()["language"] == "en"


async def test_without_redis_a_socket_of_the_same_process_is_notified(
    url_without_redis, client_without_redis, connect_socket
):
    token = (await create_tokens(await create_user())).access_token
    socket_client = await connect_socket(token, url_without_redis)

    await client_without_redis.patch("/me", json={"language": "en"}, headers=build_headers(token))

    assert await socket_client.receive_event("sync:changed") == {"resource": "me"}


async def test_without_postgresql_refresh_is_unavailable_and_not_unauthorized(database_url):
    tokens = await create_tokens(await create_user())
    unreachable_url = make_url(database_url).set(host="127.0.0.1", port=get_unused_port())

    async with (
        run_server(DATABASE_URL=str(unreachable_url)) as url,
        httpx.AsyncClient(base_url=url) as client,
    ):
        response = await client.post("/auth/refresh", json={"refreshToken": tokens.refresh_token})

    assert_error(response, 503, "service_unavailable")


async def test_request_succeeds_after_postgresql_closed_every_connection(client):
    headers = await sign_in(await create_user())
    engine = create_engine()
    async with engine.connect() as connection:
        await connection.execute(
            select(func.pg_terminate_backend(text("pid"), 5000))
            .select_from(text("pg_stat_activity"))
            .where(text("datname = current_database() AND pid <> pg_backend_pid()"))
        )
    await engine.dispose()

    assert (await client.get("/me", headers=headers)).status_code == 200
