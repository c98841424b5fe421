"""Each factory commits one record with plain defaults; keyword arguments override its fields."""

from datetime import date, datetime, timedelta
from functools import cache
from itertools import count
from uuid import uuid4
from zoneinfo import ZoneInfo

from waldtakt.accounts.models import Machine, Role, Team, User
from waldtakt.accounts.passwords import password_context
from waldtakt.accounts.sessions import start_session
from waldtakt.database import create_session
from waldtakt.orders.models import Assignment, Order
from waldtakt.timesheets.models import TimeEntry, TimeEntryType
from waldtakt.transactions import begin_transaction

PASSWORD = "Rückegasse7"
sequence = count(1)


def parse_local_time(text):
    """Parses "2027-01-11 08:00" in the company's time zone."""
    return datetime.fromisoformat(text).replace(tzinfo=ZoneInfo("Europe/Berlin"))


@cache
def get_password_hash():
    return password_context.handler().using(rounds=4).hash(PASSWORD)


async def save(*records):
    """Inserts or updates the records, in order, and returns the first."""
    async with begin_transaction() as session:
        for record in records:
            session.add(record)
            await session.flush()
    return records[0]


async def reload(record):
    async with create_session() as session:
        return await session.get(type(record), record.id)


async def fetch_all(query):
    async with create_session() as session:
        return list(await session.scalars(query))


async def create_team(**fields):
    return await save(Team(**{"name": f"Rotte {next(sequence)}"} | fields))


async def create_user(**fields):
    """Creates a worker in a team of their own, unless `team_id` is given."""
    number = next(sequence)
    defaults = {
        "personnel_number": str(number),
        "email": f"user{number}@example.org",
        "password_hash": get_password_hash(),
        "display_name": f"User {number}",
        "role": Role.WORKER,
        "team_id": fields.get("team_id") or (await create_team()).id,
    }
    return await save(User(**defaults | fields))


async def create_lead(**fields):
    return await create_user(role=Role.LEAD, **fields)


async def create_machine(**fields):
    return await save(
        Machine(**{"name": f"Harvester {next(sequence)}", "kind": "harvester"} | fields)
    )


async def create_order(*assignees, former_assignees=(), **fields):
    defaults = {
        "id": uuid4(),
        "number": f"A-{next(sequence):04}",
        "title": "Durchforstung",
        "client": "Forstamt Burgwald",
        "due_date": date(2027, 3, 31),
    }
    order = Order(**defaults | fields)
    ended_at = parse_local_time("2027-01-01 12:00")
    await save(
        order,
        *(Assignment(order_id=order.id, user_id=user.id) for user in assignees),
        *(
            Assignment(order_id=order.id, user_id=user.id, ended_at=ended_at)
            for user in former_assignees
        ),
    )
    return await reload(order)


async def create_time_entry(user, order, **fields):
    """Creates a draft Work entry of 4 h, by default on Monday of 2027-W02 from 08:00."""
    start = fields.get("start", parse_local_time("2027-01-11 08:00"))
    defaults = {
        "id": uuid4(),
        "user_id": user.id,
        "order_id": order.id,
        "type": TimeEntryType.WORK,
        "start": start,
        "end": start + timedelta(hours=4),
        "changed_by": str(user.id),
    }
    return await save(TimeEntry(**defaults | fields))


async def create_tokens(user):
    async with begin_transaction() as session:
        return start_session(session, user.id)


def build_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


async def sign_in(user):
    """Starts a session and returns its request headers."""
    return build_headers((await create_tokens(user)).access_token)
