import pytest

from tests.assertions import assert_error
from tests.factories import PASSWORD, build_headers, create_user
from tests.rule_cases import parametrize_cases
from waldtakt.accounts.passwords import hash_password, is_strong_password, verify_password


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


async def test_correct_credentials_return_the_user_and_a_working_token(client):
    user = await create_user()

    body = (await post_login(client, user.email)).json()

    profile = await client.get("/me", headers=build_headers(body["accessToken"]))
    assert body["user"] == profile.json()
    assert body["user"]["id"] == str(user.id)


async def test_email_is_trimmed_and_case_insensitive(client):
    await create_user(email="anna@example.org")

    response = await post_login(client, "  Anna@Example.ORG ")

    assert response.status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_answer(client):
    user = await create_user()

    wrong_password = await post_login(client, user.email, "wrong-password-1")
    unknown_email = await post_login(client, "nobody@example.org")

    assert_error(wrong_password, 401, "sign_in_failed")
    assert unknown_email.json() == wrong_password.json()


async def test_invited_user_without_a_password_cannot_sign_in(client):
    user = await create_user(password_hash=None)

    assert_error(await post_login(client, user.email, ""), 401, "sign_in_failed")


async def test_deactivated_account_is_inactive_after_a_correct_password(client):
    user = await create_user(active=False)

    assert_error(await post_login(client, user.email), 403, "inactive")


async def test_deactivated_account_is_not_revealed_by_a_wrong_password(client):
    user = await create_user(active=False)

    assert_error(await post_login(client, user.email, "wrong-password-1"), 401, "sign_in_failed")


@pytest.mark.parametrize("password", ["secret1" * 100, "secret1\0"], ids=["too long", "NUL"])
async def test_unusable_password_is_refused_without_being_echoed(client, password):
    response = await post_login(client, "anna@example.org", password)

    assert_error(response, 422, "validation_failed")
    assert "secret1" not in response.text


async def test_passwords_that_differ_after_72_bytes_do_not_match():
    password_hash = await hash_password("a1" * 36 + "x")

    assert not await verify_password("a1" * 36 + "y", password_hash)


@parametrize_cases("passwords")
def test_password_rule(case):
    assert is_strong_password(case["password"]) == case["valid"]
