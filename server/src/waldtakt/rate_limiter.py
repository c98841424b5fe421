"""Fixed-window rate limits, counted in Redis or in the current process."""

import hashlib
import logging
import math
import time
from dataclasses import dataclass

from redis.exceptions import RedisError

from waldtakt.config import get_settings
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.redis_client import get_redis

logger = logging.getLogger(__name__)

MAX_LOCAL_WINDOWS = 10_000


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


@dataclass
class Window:
    count: int
    # On the clock of `time.monotonic`.
    ends_at: float


local_windows: dict[tuple[RateLimit, str], Window] = {}


def add_to_local_window(limit: RateLimit, subject: str, amount: int) -> Window:
    now = time.monotonic()
    window = local_windows.pop((limit, subject), None)
    if window is None or window.ends_at <= now:
        window = Window(0, now + limit.window_seconds)
    window.count += amount
    # Reinserting keeps the least recently used window first.
    local_windows[limit, subject] = window
    if len(local_windows) > MAX_LOCAL_WINDOWS:
        del local_windows[next(iter(local_windows))]
    return window


async def add_to_shared_window(limit: RateLimit, subject: str, amount: int) -> Window:
    """Count across all processes or, while Redis is down, in this process alone."""
    # Subjects contain e-mail and IP addresses, which Redis need not store.
    digest = hashlib.sha256(subject.encode()).hexdigest()
    key = f"{get_settings().redis_prefix}rate-limit:{limit.name}:{digest}"
    try:
        async with get_redis().pipeline() as pipeline:
            pipeline.set(key, 0, ex=limit.window_seconds, nx=True)
            pipeline.incrby(key, amount)
            pipeline.ttl(key)
            _, count, remaining_seconds = await pipeline.execute()
    except RedisError as error:
        logger.warning("Rate limit %s is counted per process: %s", limit.name, error)
        return add_to_local_window(limit, subject, amount)
    return Window(count, time.monotonic() + remaining_seconds)


def check_window(limit: RateLimit, window: Window) -> None:
    if window.count > limit.max_count:
        retry_seconds = max(1, math.ceil(window.ends_at - time.monotonic()))
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit '{limit.name}' is {limit.max_count} per {limit.window_seconds} s.",
            {"Retry-After": str(retry_seconds)},
        )


async def enforce_shared_limit(limit: RateLimit, subject: str) -> None:
    check_window(limit, await add_to_shared_window(limit, subject, 1))


def enforce_local_limit(limit: RateLimit, subject: str) -> None:
    check_window(limit, add_to_local_window(limit, subject, 1))
