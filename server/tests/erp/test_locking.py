"""An import of users runs while those users work."""

import asyncio
from uuid import UUID

from sqlalchemy import select, text

from tests.factories import PASSWORD, create_user, fetch_all
from tests.servers import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS
from waldtakt.accounts.models import User
from waldtakt.erp import accounts
from waldtakt.transactions import begin_transaction

UNLOCKED_USER_IDS = select(User.id).with_for_update(key_share=True, skip_locked=True)
WAITING_CONNECTIONS = text(
    "SELECT pid FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked():
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await fetch_all(WAITING_CONNECTIONS):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def test_stored_users_are_not_locked_while_passwords_are_hashed(erp, monkeypatch):
    user = await create_user()
    new_user = {
        "personnelNumber": "P-1",
        "email": "neu@example.org",
        "displayName": "Neu",
        "role": "worker",
        "teamName": "Rotte Nord",
        "password": PASSWORD,
    }
    unlocked_ids = []

    async def record_unlocked_users(_password):
        unlocked_ids.extend(await fetch_all(UNLOCKED_USER_IDS))
        return "hash"

    monkeypatch.setattr(accounts, "hash_password", record_unlocked_users)

    await erp.put("/users", json=[{"personnelNumber": user.personnel_number}, new_user])

    assert unlocked_ids == [user.id]


async def test_users_are_locked_in_the_order_of_their_ids(erp):
    second = await create_user(id=UUID(int=2), personnel_number="A")
    first = await create_user(id=UUID(int=1), personnel_number="B")
    records = [{"personnelNumber": number} for number in "AB"]

    async with begin_transaction() as session:
        await session.get(User, first.id, with_for_update=True)
        upsert = asyncio.create_task(erp.put("/users", json=records))
        await wait_until_blocked()
        unlocked_ids = await fetch_all(UNLOCKED_USER_IDS)
    await upsert

    assert unlocked_ids == [second.id]
