import asyncio

from sqlalchemy import select

from tests.factories import PASSWORD, create_machine, create_user, fetch_all, reload, sign_in
from waldtakt.accounts.models import Team, User

JONAS = {
    "personnelNumber": "0042",
    "email": "jonas@example.org",
    "displayName": "Jonas Weiß",
    "role": "worker",
    "teamName": "Rotte Nord",
}


async def send_login(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def test_repeated_team_keeps_its_id(erp):
    first = await erp.put("/teams", json=[{"name": "Rotte Nord"}])

    second = await erp.put("/teams", json=[{"name": "Rotte Nord"}])

    assert second.json() == [{"id": first.json()[0]["id"], "name": "Rotte Nord"}]


async def test_created_user_can_sign_in(client, erp):
    [created] = (await erp.put("/users", json=[JONAS | {"password": PASSWORD}])).json()

    response = await send_login(client, "jonas@example.org", PASSWORD)

    assert response.json()["user"]["id"] == created["id"]


async def test_unknown_team_name_creates_the_team(erp):
    await erp.put("/users", json=[JONAS])

    assert await fetch_all(select(Team.name)) == ["Rotte Nord"]


async def test_email_is_stored_trimmed_and_in_lower_case(erp):
    response = await erp.put("/users", json=[JONAS | {"email": " Jonas@Example.org "}])

    assert response.json()[0]["email"] == "jonas@example.org"


async def test_omitted_user_fields_stay_unchanged(erp):
    [created] = (await erp.put("/users", json=[JONAS | {"phone": "0171 1"}])).json()

    response = await erp.put("/users", json=[{"personnelNumber": "0042", "role": "lead"}])

    assert response.json() == [created | {"role": "lead"}]


async def test_password_is_ignored_for_an_existing_user(erp):
    user = await create_user(personnel_number="0042")

    await erp.put("/users", json=[JONAS | {"password": "another-password-1"}])

    assert (await reload(user)).password_hash == user.password_hash


async def test_weak_password_is_refused(erp):
    response = await erp.put("/users", json=[JONAS | {"password": "abc123"}])

    assert response.json()["code"] == "weak_password"


async def test_new_user_without_a_required_field_is_refused(erp):
    record = {name: value for name, value in JONAS.items() if name != "role"}

    response = await erp.put("/users", json=[record])

    assert response.json()["detail"] == "body.0.role: is required, because '0042' is new"


async def test_misspelt_field_is_refused(erp):
    response = await erp.put("/users", json=[JONAS | {"activ": False}])

    assert response.status_code == 422


async def test_one_refused_record_stores_none(erp):
    await erp.put("/users", json=[JONAS, {"personnelNumber": "43"}])

    assert await fetch_all(select(User)) == []


async def test_repeated_key_is_refused(erp):
    response = await erp.put("/users", json=[JONAS, JONAS])

    assert response.json()["detail"] == "body.1.personnelNumber: '0042' occurs more than once"


async def test_email_of_another_user_is_refused(erp):
    await create_user(personnel_number="7", email="jonas@example.org")

    response = await erp.put("/users", json=[JONAS])

    assert "belongs to personnel number '7'" in response.json()["detail"]


async def test_two_users_can_swap_their_emails(erp):
    first, second = await create_user(), await create_user()

    await erp.put(
        "/users",
        json=[
            {"personnelNumber": first.personnel_number, "email": second.email},
            {"personnelNumber": second.personnel_number, "email": first.email},
        ],
    )

    assert (await reload(first)).email == second.email


async def test_concurrent_creations_of_one_user_both_succeed(erp):
    responses = await asyncio.gather(*(erp.put("/users", json=[JONAS]) for _ in range(4)))

    assert len({response.json()[0]["id"] for response in responses}) == 1


async def test_session_stays_revoked_after_reactivation(client, erp):
    headers = await sign_in(await create_user(personnel_number="7"))

    await erp.put("/users", json=[{"personnelNumber": "7", "active": False}])
    await erp.put("/users", json=[{"personnelNumber": "7", "active": True}])

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_changed_user_is_told_to_refetch_the_profile(erp, emitted_events):
    user = await create_user(personnel_number="7")

    await erp.put("/users", json=[{"personnelNumber": "7", "dailyTargetMin": 240}])

    assert ("sync:changed", {"resource": "me"}, {str(user.id)}) in emitted_events


async def test_unchanged_user_announces_nothing(erp, emitted_events):
    await erp.put("/users", json=[JONAS])
    emitted_events.clear()

    await erp.put("/users", json=[JONAS])

    assert emitted_events == []


async def test_machine_is_updated_by_name(erp):
    machine = await create_machine(name="Ponsse", kind="Harvester")

    response = await erp.put("/machines", json=[{"name": "Ponsse", "active": False}])

    expected = {"id": str(machine.id), "name": "Ponsse", "kind": "Harvester", "active": False}
    assert response.json() == [expected]


async def test_new_machine_is_announced_to_everyone(erp, emitted_events):
    await erp.put("/machines", json=[{"name": "Ponsse", "kind": "Harvester"}])

    assert emitted_events == [("sync:changed", {"resource": "machines"}, None)]


async def test_more_records_than_the_limit_are_refused(erp):
    response = await erp.put("/teams", json=[{"name": f"Rotte {n}"} for n in range(10_001)])

    assert "at most 10000 items" in response.json()["detail"]
