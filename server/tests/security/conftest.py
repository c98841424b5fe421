import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from tests.security.scenario import create_scenario
from waldtakt import rate_limiter
from waldtakt.accounts import passwords


@pytest.fixture(autouse=True)
def disable_throttling(monkeypatch):
    """Slow hashes and rate limits would keep most requests from reaching their route's logic."""
    fast_context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", fast_context)
    monkeypatch.setattr(rate_limiter, "check_window", lambda _limit, _window: None)


@pytest.fixture
async def scenario():
    return await create_scenario()


@pytest.fixture
def disable_commits(monkeypatch):
    """Returns a function after whose call every request finds the same data."""

    async def check_and_roll_back(session):
        await session.flush()
        await session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
        await session.rollback()

    return lambda: monkeypatch.setattr(AsyncSession, "commit", check_and_roll_back)
