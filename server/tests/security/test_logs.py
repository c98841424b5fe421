"""Tokens, keys and passwords never reach the log of the server or of the Celery worker."""

import httpx
import pytest
from sqlalchemy import text

from tests.factories import PASSWORD, create_user
from tests.mail import extract_link_path, run_celery_worker, run_smtp_sink
from tests.security.routes import ROUTES
from tests.security.sample_requests import (
    NEW_PASSWORD,
    build_sample_request,
    get_permitted_token,
    send_request,
)
from tests.servers import run_server
from waldtakt.transactions import begin_transaction

# Signing out and changing the password end the session that the other requests need.
SESSION_ENDING_ROUTES = ["POST /auth/password", "POST /auth/logout", "POST /auth/reset/{token}"]


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "process.log"


@pytest.fixture
async def unwritable_users(scenario):
    """Makes each write to a user a 500 whose database error describes the whole row."""
    async with begin_transaction() as session:
        await session.execute(text("ALTER TABLE users ADD CONSTRAINT f CHECK (false) NOT VALID"))
    yield
    async with begin_transaction() as session:
        await session.execute(text("ALTER TABLE users DROP CONSTRAINT f"))


async def call_every_route(scenario, connect_socket, log_path):
    routes = [route for route in ROUTES if route not in SESSION_ENDING_ROUTES]
    # Uvicorn closes the connection after a 500.
    limits = httpx.Limits(max_keepalive_connections=0)
    with log_path.open("w") as log_file:
        async with (
            run_server(log_file=log_file) as url,
            httpx.AsyncClient(base_url=url, limits=limits, timeout=30) as client,
        ):
            for token in (scenario.lead_tokens.access_token, scenario.erp_key):
                await connect_socket(token, url)
            for route in routes + SESSION_ENDING_ROUTES:
                request = build_sample_request(scenario, route)
                await send_request(client, route, request, get_permitted_token(scenario, route))
    return log_path.read_text()


def find_secrets(log, scenario):
    secrets = [
        PASSWORD,
        NEW_PASSWORD,
        "$bcrypt",
        scenario.lead_tokens.access_token,
        scenario.lead_tokens.refresh_token,
        scenario.erp_key,
        scenario.password_link,
    ]
    return [secret for secret in secrets if secret in log]


async def test_server_log_contains_no_secret(scenario, connect_socket, log_path):
    log = await call_every_route(scenario, connect_socket, log_path)

    assert "POST /auth/reset/[redacted]" in log
    assert find_secrets(log, scenario) == []


@pytest.mark.usefixtures("unwritable_users")
async def test_traceback_of_a_500_contains_no_secret(scenario, connect_socket, log_path):
    log = await call_every_route(scenario, connect_socket, log_path)

    assert "in submit_password_form" in log
    assert "CheckViolation" in log
    assert find_secrets(log, scenario) == []


async def test_worker_log_omits_a_link_that_the_mail_server_quotes(client, log_path):
    user = await create_user()

    with log_path.open("w") as log_file:
        async with run_smtp_sink() as mailbox, run_celery_worker(mailbox.port, log_file):
            mailbox.pending_refusal_count = 1
            await client.post("/auth/reset", json={"email": user.email})
            delivered_link = extract_link_path(await mailbox.receive_mail())

    log = log_path.read_text()
    assert "Suspicious link /auth/reset/[redacted]" in log
    assert [link for link in (*mailbox.refused_links, delivered_link) if link in log] == []
