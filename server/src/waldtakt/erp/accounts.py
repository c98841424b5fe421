"""The office's changes to teams, users and machines."""

import asyncio
from collections.abc import Iterator, Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Machine, Team, User
from waldtakt.accounts.passwords import hash_password
from waldtakt.accounts.sessions import revoke_sessions
from waldtakt.database import match_any
from waldtakt.erp.schemas import ErpMachineUpsert, ErpTeamUpsert, ErpUser, ErpUserUpsert
from waldtakt.erp.upserts import (
    RecordProblem,
    UpsertResult,
    apply_fields,
    find_record_problems,
    get_sent_fields,
    lock_existing,
    lock_upserts,
    raise_problems,
)
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.realtime import announce_change

REQUIRED_USER_FIELDS = ("email", "display_name", "role", "team_name")
# Sign-ins and uploads share the default thread pool, which has at least five threads.
MAX_CONCURRENT_HASHES = 4


async def upsert_teams(
    session: AsyncSession, records: Sequence[ErpTeamUpsert]
) -> UpsertResult[Team]:
    teams = await lock_existing(session, Team, Team.name, (each.name for each in records))
    raise_problems(find_record_problems(records, "name", teams))
    result = UpsertResult[Team]()
    for record in records:
        if team := teams.get(record.name):
            result.add_existing(team, is_changed=False)
        else:
            result.add_new(session, Team(name=record.name))
    await session.flush()
    return result


async def upsert_machines(
    session: AsyncSession, records: Sequence[ErpMachineUpsert]
) -> UpsertResult[Machine]:
    names = (record.name for record in records)
    machines = await lock_existing(session, Machine, Machine.name, names)
    raise_problems(find_record_problems(records, "name", machines, ["kind"]))
    result = UpsertResult[Machine]()
    for record in records:
        values = get_sent_fields(record)
        if machine := machines.get(record.name):
            result.add_existing(machine, is_changed=apply_fields(machine, values))
        else:
            result.add_new(session, Machine(**values))
    await session.flush()
    if result.changed:
        announce_change(session, "machines", None)
    return result


async def upsert_users(
    session: AsyncSession, records: Sequence[ErpUserUpsert]
) -> UpsertResult[User]:
    """Create and update users, and create the teams that they name."""
    await lock_upserts(session)
    numbers = [record.personnel_number for record in records]
    query = select(User.personnel_number).where(match_any(User.personnel_number, numbers))
    stored_numbers = set(await session.scalars(query))
    raise_problems(
        find_record_problems(records, "personnel_number", stored_numbers, REQUIRED_USER_FIELDS),
        _find_email_problems(records, await _read_email_owners(session, records)),
    )
    # Hashing can take minutes, and a locked user could book no time meanwhile.
    password_hashes = await _hash_passwords(
        [record for record in records if record.personnel_number not in stored_numbers]
    )
    users = await lock_existing(session, User, User.personnel_number, numbers)
    team_names = {record.team_name for record in records if record.team_name}
    teams = await upsert_teams(session, [ErpTeamUpsert(name=name) for name in team_names])
    team_ids = {team.name: team.id for team in teams.models}

    result = UpsertResult[User]()
    for record in records:
        values = get_sent_fields(record, exclude={"team_name", "password"})
        if record.team_name:
            values["team_id"] = team_ids[record.team_name]
        if user := users.get(record.personnel_number):
            result.add_existing(user, is_changed=apply_fields(user, values))
        else:
            password_hash = password_hashes.get(record.personnel_number)
            result.add_new(session, User(**values, password_hash=password_hash))
    await session.flush()

    await revoke_sessions(session, (user.id for user in result.updated if not user.active))
    if result.changed:
        announce_change(session, "me", (user.id for user in result.updated))
        for resource in ("colleagues", "conversations", "teamTime"):
            announce_change(session, resource, None)
    return result


async def _hash_passwords(records: Sequence[ErpUserUpsert]) -> dict[str, str]:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_HASHES)

    async def hash_with_semaphore(password: str) -> str:
        async with semaphore:
            return await hash_password(password)

    passwords = {each.personnel_number: each.password for each in records if each.password}
    hashes = await asyncio.gather(*map(hash_with_semaphore, passwords.values()))
    return dict(zip(passwords, hashes, strict=True))


async def _read_email_owners(
    session: AsyncSession, records: Sequence[ErpUserUpsert]
) -> dict[str, str]:
    """Map the addresses of `records` to the other personnel numbers that will keep them."""
    emails = {record.personnel_number: record.email for record in records if record.email}
    rows = await session.execute(
        select(User.email, User.personnel_number).where(match_any(User.email, emails.values()))
    )
    return {email: number for email, number in rows if number not in emails}


def _find_email_problems(
    records: Sequence[ErpUserUpsert], stored_owners: Mapping[str, str]
) -> Iterator[RecordProblem]:
    owners = dict(stored_owners)
    for index, record in enumerate(records):
        if record.email:
            owner = owners.setdefault(record.email, record.personnel_number)
            if owner != record.personnel_number:
                cause = f"{record.email!r} belongs to personnel number {owner!r}"
                yield RecordProblem(index, "email", cause)


async def list_users(session: AsyncSession) -> Sequence[User]:
    return (await session.scalars(select(User).order_by(User.personnel_number))).all()


async def get_user(session: AsyncSession, identifier: str) -> User:
    """Find a user by personnel number or e-mail address."""
    is_match = (User.personnel_number == identifier) | (User.email == identifier.lower())
    user = await session.scalar(select(User).where(is_match))
    if user is None:
        detail = f"No user has the personnel number or e-mail address {identifier!r}."
        raise ApiError(ErrorCode.NOT_FOUND, detail)
    return user


async def serialize_users(session: AsyncSession, users: Sequence[User]) -> list[ErpUser]:
    rows = await session.execute(
        select(User.__table__, Team.name.label("team_name"))
        .join(Team)
        .where(match_any(User.id, (user.id for user in users)))
    )
    records = {row.id: ErpUser.model_validate(row) for row in rows}
    return [records[user.id] for user in users]
