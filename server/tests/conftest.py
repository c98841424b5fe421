import os
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import event, make_url

from tests.servers import SocketClient, run_server
from waldtakt.config import get_settings
from waldtakt.database import Base, get_engine
from waldtakt.main import create_app
from waldtakt.migrations import upgrade_database
from waldtakt.realtime import get_socket_server
from waldtakt.redis_client import get_redis

POSTGRES_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@localhost:5432/postgres")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost:6379/0")


@pytest.fixture(scope="session", autouse=True)
def database_url(tmp_path_factory):
    """Creates and migrates a randomly named database, and points the settings at it."""
    name = f"waldtakt_test_{uuid4().hex}"
    server_url = make_url(POSTGRES_URL)
    url = server_url.set(database=name).render_as_string(hide_password=False)
    os.environ.update(
        DATABASE_URL=url,
        REDIS_URL=REDIS_URL,
        JWT_SECRET="test-secret-with-at-least-32-bytes",
        STORAGE_DIRECTORY=str(tmp_path_factory.mktemp("storage")),
        PUBLIC_URL="http://waldtakt.example.org",
        SMTP_HOST="127.0.0.1",
        MAIL_FROM="waldtakt@example.org",
        TIME_ZONE="Europe/Berlin",
    )
    get_settings.cache_clear()
    maintenance_url = server_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            upgrade_database()
            yield url
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session", autouse=True)
async def app(database_url):
    yield create_app()
    await get_engine().dispose()
    await get_redis().aclose()


@pytest.fixture(autouse=True)
async def delete_stored_data(app):
    yield
    async with get_engine().begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    async for key in get_redis().scan_iter(f"{get_settings().redis_prefix}*", count=1000):
        await get_redis().delete(key)


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://test") as client:
        yield client


@pytest.fixture(scope="session")
async def server_url(database_url):
    """A server in another process. It shares PostgreSQL and Redis with `client`."""
    async with run_server() as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect(token, url=server_url):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect(url, token)
        return socket

    yield connect
    for socket in sockets:
        await socket.client.disconnect()


@pytest.fixture
def emitted_events(monkeypatch):
    """Collects (event, payload, user ids) of each emit. The user ids of a broadcast are None."""
    events = []

    async def record_emit(name, payload, to=None):
        events.append((name, payload, to and {room.removeprefix("user:") for room in to}))

    monkeypatch.setattr(get_socket_server(), "emit", record_emit)
    return events


@pytest.fixture
def sql_statements():
    """Collects the SQL that the pool executes. Clear the list before the request under test."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = get_engine().sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)
