import asyncio
from datetime import timedelta

import pytest

from tests.factories import PASSWORD, create_user, save, sign_in
from tests.field_factories import create_password_link
from waldtakt.accounts.models import Language


@pytest.fixture
async def user():
    return await create_user(language=Language.EN)


@pytest.fixture
async def link(user):
    return await create_password_link(user)


async def submit_form(client, link, password="Harvester2027", repeated_password=None):
    form = {"newPassword": password, "repeatedPassword": repeated_password or password}
    return await client.post(link, data=form)


@pytest.mark.parametrize(
    ("language", "button"), [(Language.DE, "Passwort speichern"), (Language.EN, "Save password")]
)
async def test_form_is_in_the_users_language(client, language, button):
    link = await create_password_link(await create_user(language=language))

    assert button in (await client.get(link, headers={"Accept-Language": "pl"})).text


async def test_page_is_neither_cached_nor_named_as_referrer(client, link):
    headers = (await client.get(link)).headers

    assert (headers["cache-control"], headers["referrer-policy"]) == ("no-store", "no-referrer")


async def test_opening_the_link_does_not_consume_it(client, link):
    await client.get(link)

    assert "Password saved" in (await submit_form(client, link)).text


async def test_link_works_only_once(client, link):
    await submit_form(client, link)

    assert (await submit_form(client, link, "Forwarder2027")).status_code == 404


async def test_only_one_of_two_concurrent_submissions_succeeds(client, link):
    responses = await asyncio.gather(
        submit_form(client, link, "Harvester2027"), submit_form(client, link, "Forwarder2027")
    )

    assert sorted(response.status_code for response in responses) == [200, 404]


@pytest.mark.parametrize(
    ("password", "repeated_password", "message"),
    [
        ("abc123", None, "At least 10 characters"),
        ("", None, "At least 10 characters"),
        ("Harvester2027", "Harvester2028", "do not match"),
        (PASSWORD, None, "must differ"),
    ],
)
async def test_refused_password_shows_the_cause_and_keeps_the_link(
    client, link, password, repeated_password, message
):
    response = await submit_form(client, link, password, repeated_password)

    assert response.status_code == 422
    assert message in response.text
    assert (await client.get(link)).status_code == 200


async def test_reset_revokes_all_sessions(client, user, link):
    headers = await sign_in(user)

    await submit_form(client, link)

    assert (await client.get("/me", headers=headers)).status_code == 401


async def test_newer_link_leaves_the_earlier_one_valid(client, user, link):
    await create_password_link(user)

    assert (await client.get(link)).status_code == 200


async def test_reset_ends_the_other_links(client, user, link):
    other_link = await create_password_link(user)

    await submit_form(client, link)

    assert (await client.get(other_link)).status_code == 404


async def test_expired_link_is_refused(client, user):
    link = await create_password_link(user, lifetime=timedelta(seconds=-1))

    assert (await submit_form(client, link)).status_code == 404


@pytest.mark.parametrize(("field", "value"), [("active", False), ("email", "new@example.org")])
async def test_link_ends_when_the_office_changes_the_account(client, user, link, field, value):
    setattr(user, field, value)
    await save(user)

    assert (await submit_form(client, link)).status_code == 404


@pytest.mark.parametrize(
    ("accept_language", "title"),
    [("de-AT,de;q=0.9", "Dieser Link gilt nicht mehr"), ("en-GB", "This link is no longer valid")],
)
async def test_unknown_link_is_explained_in_the_browsers_language(client, accept_language, title):
    response = await client.get("/auth/reset/unknown", headers={"Accept-Language": accept_language})

    assert title in response.text
