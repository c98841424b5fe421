import pytest

from tests.factories import create_lead, create_order, create_user, sign_in


@pytest.fixture
async def worker():
    return await create_user()


@pytest.fixture
async def lead(worker):
    return await create_lead(team_id=worker.team_id)


@pytest.fixture
async def order(worker):
    return await create_order(worker)


@pytest.fixture
async def client(client, worker):
    """Signed in as `worker`."""
    client.headers.update(await sign_in(worker))
    return client
