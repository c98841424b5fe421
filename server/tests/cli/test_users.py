from unittest.mock import AsyncMock

import pytest

from tests.factories import PASSWORD, create_user, reload, sign_in
from waldtakt.accounts import mail_tasks

CREATE_JONAS = [
    *("users", "create", "--personnel-number=007", "--email=jonas@example.org"),
    *("--name=Jonas Weiß", "--team=Nord"),
]


@pytest.fixture
def enqueue_invitation(monkeypatch):
    mock = AsyncMock()
    monkeypatch.setattr(mail_tasks, "enqueue_invitation", mock)
    return mock


async def test_created_user_is_listed(run_cli):
    await run_cli(*CREATE_JONAS)

    result = await run_cli("users", "list")

    assert result.stdout == "007\tJonas Weiß\tjonas@example.org\tworker\tNord\tactive\n"


async def test_create_does_not_overwrite_an_existing_user(run_cli):
    user = await create_user(personnel_number="007")

    result = await run_cli(*CREATE_JONAS)

    assert (result.exit_code, (await reload(user)).email) == (1, user.email)


async def test_piped_password_signs_in(client, run_cli):
    user = await create_user(password_hash=None)

    await run_cli("users", "set-password", user.email.upper(), stdin=f"{PASSWORD}\n")

    response = await client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    assert response.status_code == 200


async def test_weak_password_is_refused_with_the_rule(run_cli):
    result = await run_cli("users", "set-password", (await create_user()).email, stdin="abc123\n")

    assert "at least 10 characters" in result.stderr


async def test_deactivated_user_is_told_so(client, run_cli):
    user = await create_user()
    headers = await sign_in(user)

    await run_cli("users", "deactivate", user.personnel_number)

    assert (await client.get("/me", headers=headers)).json()["code"] == "inactive"


async def test_activate_reverses_a_deactivation(run_cli):
    user = await create_user(active=False)

    await run_cli("users", "activate", user.personnel_number)

    assert (await reload(user)).active


async def test_revoked_session_is_unauthorized(client, run_cli):
    user = await create_user()
    headers = await sign_in(user)

    await run_cli("users", "revoke-sessions", user.personnel_number)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_unknown_user_is_named(run_cli):
    result = await run_cli("users", "deactivate", "9999")

    assert result.stderr == "Error: No user has the personnel number or e-mail address '9999'.\n"


async def test_invite_all_selects_active_users_without_a_password(run_cli, enqueue_invitation):
    new_user = await create_user(password_hash=None)
    await create_user(password_hash=None, active=False)
    await create_user()

    await run_cli("users", "invite", "--all")

    enqueue_invitation.assert_awaited_once_with(new_user.id)


async def test_deactivated_user_is_not_invited(run_cli, enqueue_invitation):
    result = await run_cli("users", "invite", (await create_user(active=False)).email)

    assert (result.exit_code, enqueue_invitation.await_count) == (1, 0)
