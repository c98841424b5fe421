"""Tasks are used through their module: collecting a task would read the settings too early."""

import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select

from tests.factories import create_user, fetch_all
from tests.mail import extract_link_path, run_celery_worker, run_smtp_sink
from tests.servers import get_unused_port, run_server
from waldtakt.accounts import mail_tasks
from waldtakt.accounts.models import Language
from waldtakt.accounts.password_tokens import PasswordToken
from waldtakt.config import get_settings
from waldtakt.database import get_current_time

NEW_PASSWORD = "Harvester2027"


@pytest.fixture
async def mailbox(monkeypatch):
    async with run_smtp_sink() as mailbox:
        monkeypatch.setattr(get_settings(), "smtp_port", mailbox.port)
        monkeypatch.setattr(get_settings(), "smtp_security", "none")
        yield mailbox


@pytest.fixture
async def celery_worker(mailbox):
    async with run_celery_worker(mailbox.port):
        yield


async def submit_new_password(client, link_path):
    form = {"newPassword": NEW_PASSWORD, "repeatedPassword": NEW_PASSWORD}
    return await client.post(link_path, data=form)


async def sign_in_with_new_password(client, user):
    return await client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})


@pytest.mark.usefixtures("celery_worker")
async def test_reset_works_from_the_request_to_signing_in(client, mailbox):
    user = await create_user(email="jonas@example.org")

    await client.post("/auth/reset", json={"email": " Jonas@Example.org "})
    message = await mailbox.receive_mail()
    await submit_new_password(client, extract_link_path(message))

    assert message["To"] == "jonas@example.org"
    assert (await sign_in_with_new_password(client, user)).status_code == 200


@pytest.mark.usefixtures("celery_worker")
async def test_invitation_arrives_after_a_refusal_by_the_mail_server(client, mailbox):
    user = await create_user(password_hash=None)
    mailbox.pending_refusal_count = 1

    await mail_tasks.enqueue_invitation(user.id)
    await submit_new_password(client, extract_link_path(await mailbox.receive_mail()))

    assert (await sign_in_with_new_password(client, user)).status_code == 200


@pytest.mark.parametrize(
    ("language", "subject"),
    [
        (Language.DE, "Waldtakt: Passwort zurücksetzen"),
        (Language.EN, "Waldtakt: reset your password"),
    ],
)
async def test_mail_is_in_the_users_language(mailbox, language, subject):
    user = await create_user(language=language)

    await asyncio.to_thread(mail_tasks.send_reset_mail, user.email)

    assert (await mailbox.receive_mail())["Subject"] == subject


async def test_name_stays_text_in_both_parts(mailbox):
    user = await create_user(display_name="Jörg <b>O'Neil")

    await asyncio.to_thread(mail_tasks.send_reset_mail, user.email)

    message = await mailbox.receive_mail()
    assert "Jörg <b>O'Neil" in message.get_body(["plain"]).get_content()
    assert "Jörg &lt;b&gt;O&#39;Neil" in message.get_body(["html"]).get_content()


async def test_unknown_or_deactivated_address_gets_no_mail(mailbox):
    user = await create_user(active=False)

    await asyncio.to_thread(mail_tasks.send_reset_mail, user.email)
    await asyncio.to_thread(mail_tasks.send_reset_mail, "unknown@example.org")

    assert mailbox.messages.empty()


@pytest.mark.usefixtures("mailbox")
@pytest.mark.parametrize(
    ("task_name", "field", "lifetime"),
    [
        ("send_reset_mail", "email", timedelta(hours=1)),
        ("send_invitation_mail", "id", timedelta(days=7)),
    ],
)
async def test_link_has_its_stated_lifetime(task_name, field, lifetime):
    user = await create_user()
    started_at = get_current_time()

    await asyncio.to_thread(getattr(mail_tasks, task_name), getattr(user, field))

    [token] = await fetch_all(select(PasswordToken))
    assert started_at <= token.expires_at - lifetime <= get_current_time()


async def test_reset_answers_alike_for_an_unknown_address(client):
    user = await create_user()

    responses = [
        await client.post("/auth/reset", json={"email": email})
        for email in (user.email, "unknown@example.org")
    ]

    assert [(response.status_code, response.json()) for response in responses] == [(202, {})] * 2


async def test_reset_without_a_mail_server_names_the_settings(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_host", None)

    response = await client.post("/auth/reset", json={"email": "jonas@example.org"})

    assert response.status_code == 503
    assert "SMTP_HOST" in response.json()["detail"]


async def test_reset_while_redis_is_down_is_a_503():
    async with (
        run_server(REDIS_URL=f"redis://127.0.0.1:{get_unused_port()}") as url,
        httpx.AsyncClient(base_url=url) as client,
    ):
        response = await client.post("/auth/reset", json={"email": "jonas@example.org"})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
