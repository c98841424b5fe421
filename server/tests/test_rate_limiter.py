import pytest

from waldtakt import rate_limiter
from waldtakt.config import get_settings
from waldtakt.errors import ApiError
from waldtakt.rate_limiter import RateLimit, add_to_local_window, enforce_shared_limit
from waldtakt.redis_client import get_redis

LIMIT = RateLimit("test", max_count=1, window_seconds=60)


@pytest.fixture(autouse=True)
def local_windows(monkeypatch):
    monkeypatch.setattr(rate_limiter, "local_windows", {})
    return rate_limiter.local_windows


async def test_refusal_says_when_to_retry():
    await enforce_shared_limit(LIMIT, "subject")

    with pytest.raises(ApiError) as refusal:
        await enforce_shared_limit(LIMIT, "subject")

    assert 1 <= int(refusal.value.headers["Retry-After"]) <= 60


async def test_shared_window_expires():
    await enforce_shared_limit(LIMIT, "subject")

    [key] = await get_redis().keys(f"{get_settings().redis_prefix}rate-limit:*")
    assert 0 < await get_redis().ttl(key) <= 60


def test_local_window_starts_again_after_its_end():
    add_to_local_window(LIMIT, "subject", 5).ends_at -= 60

    assert add_to_local_window(LIMIT, "subject", 1).count == 1


def test_least_recently_used_local_window_is_evicted(local_windows, monkeypatch):
    monkeypatch.setattr(rate_limiter, "MAX_LOCAL_WINDOWS", 2)

    for subject in ("a", "b", "a", "c"):
        add_to_local_window(LIMIT, subject, 1)

    assert [subject for _, subject in local_windows] == ["a", "c"]
