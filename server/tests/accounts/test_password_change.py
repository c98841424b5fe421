import pytest

from tests.factories import PASSWORD, create_user, sign_in
from tests.field_factories import create_password_link

NEW_PASSWORD = "Harvester2027"


@pytest.fixture
async def user():
    return await create_user()


async def change_password(client, headers, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, headers=headers)


async def test_only_the_new_password_signs_in(client, user):
    await change_password(client, await sign_in(user))

    responses = [
        await client.post("/auth/login", json={"email": user.email, "password": password})
        for password in (NEW_PASSWORD, PASSWORD)
    ]

    assert [response.status_code for response in responses] == [200, 401]


async def test_change_keeps_this_session_and_revokes_the_others(client, user):
    this_session, other_session = await sign_in(user), await sign_in(user)

    await change_password(client, this_session)

    assert (await client.get("/me", headers=this_session)).status_code == 200
    assert (await client.get("/me", headers=other_session)).status_code == 401


async def test_change_ends_open_reset_links(client, user):
    link = await create_password_link(user)

    await change_password(client, await sign_in(user))

    assert (await client.get(link)).status_code == 404


async def test_wrong_current_password_is_not_a_401(client, user):
    response = await change_password(client, await sign_in(user), current_password="wrong")

    assert (response.status_code, response.json()["code"]) == (400, "wrong_password")


async def test_password_of_6_characters_is_refused(client, user):
    response = await change_password(client, await sign_in(user), new_password="abc123")

    assert (response.status_code, response.json()["code"]) == (422, "weak_password")


async def test_unchanged_password_is_refused(client, user):
    response = await change_password(client, await sign_in(user), new_password=PASSWORD)

    assert (response.status_code, response.json()["code"]) == (422, "password_unchanged")
