from tests.factories import build_headers


async def create_key(run_cli):
    return (await run_cli("erp-keys", "create", "ERP")).stdout.removesuffix("\n")


async def test_printed_key_opens_the_api(client, run_cli):
    headers = build_headers(await create_key(run_cli))

    assert (await client.get("/erp/orders", headers=headers)).status_code == 200


async def test_revoked_key_is_unauthorized(client, run_cli):
    headers = build_headers(await create_key(run_cli))

    await run_cli("erp-keys", "revoke", "ERP")

    assert (await client.get("/erp/orders", headers=headers)).status_code == 401


async def test_list_shows_the_name_but_not_the_key(run_cli):
    key = await create_key(run_cli)

    result = await run_cli("erp-keys", "list")

    assert result.stdout.startswith("ERP\t")
    assert key not in result.stdout


async def test_name_is_unique(run_cli):
    await create_key(run_cli)

    result = await run_cli("erp-keys", "create", "ERP")

    assert (result.exit_code, result.stdout) == (1, "")


async def test_revoking_an_unknown_name_fails(run_cli):
    assert (await run_cli("erp-keys", "revoke", "ERP")).exit_code == 1
