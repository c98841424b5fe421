from uuid import uuid4

import pytest

from tests.assertions import assert_error, get_ids
from tests.factories import create_machine, create_order, create_team, create_user, sign_in


@pytest.fixture
async def user():
    team = await create_team(name="Rotte Nord")
    return await create_user(team_id=team.id, emergency_contact="Eva, 0170 1234")


@pytest.fixture(autouse=True)
async def authorize_client(client, user):
    client.headers.update(await sign_in(user))


async def test_profile_has_the_team_name_and_the_company_time_zone(client):
    profile = (await client.get("/me")).json()

    assert (profile["teamName"], profile["timeZone"]) == ("Rotte Nord", "Europe/Berlin")


async def test_update_changes_only_the_named_field(client):
    await client.patch("/me", json={"language": "en"})

    profile = (await client.get("/me")).json()
    assert (profile["language"], profile["emergencyContact"]) == ("en", "Eva, 0170 1234")


@pytest.mark.parametrize("contact", [None, "  "])
async def test_empty_emergency_contact_is_stored_as_null(client, contact):
    response = await client.patch("/me", json={"emergencyContact": contact})

    assert response.json()["emergencyContact"] is None


async def test_language_cannot_be_null(client):
    assert_error(await client.patch("/me", json={"language": None}), 422, "validation_failed")


async def test_fields_that_the_office_manages_cannot_be_changed(client, user):
    profile = (await client.patch("/me", json={"role": "lead", "displayName": "Chef"})).json()

    assert (profile["role"], profile["displayName"]) == ("worker", user.display_name)


async def test_replayed_update_does_not_undo_a_later_one(client):
    first_update = {"mutationId": str(uuid4()), "language": "en"}
    await client.patch("/me", json=first_update)
    await client.patch("/me", json={"mutationId": str(uuid4()), "language": "de"})

    response = await client.patch("/me", json=first_update)

    assert response.json()["language"] == "de"


async def test_colleagues_are_those_who_share_a_team_or_an_order(client, user):
    team_member = await create_user(display_name="Anna", team_id=user.team_id, active=False)
    crew_member = await create_user(display_name="Bernd")
    await create_order(user, crew_member)
    await create_order(await create_user(), crew_member)

    response = await client.get("/colleagues")

    assert get_ids(response.json()) == get_ids([team_member, crew_member])


async def test_ended_assignment_makes_no_colleague(client, user):
    await create_order(user, former_assignees=[await create_user()])
    await create_order(await create_user(), former_assignees=[user])

    assert (await client.get("/colleagues")).json() == []


async def test_colleague_shows_no_private_data(client, user):
    await create_user(team_id=user.team_id)

    [colleague] = (await client.get("/colleagues")).json()

    assert colleague.keys() == {"id", "displayName", "role", "phone", "teamId", "active"}


async def test_machines_include_deactivated_ones(client):
    machine = await create_machine(name="Forwarder", kind="forwarder", active=False)

    response = await client.get("/machines")

    assert response.json() == [
        {"id": str(machine.id), "name": "Forwarder", "kind": "forwarder", "active": False}
    ]
