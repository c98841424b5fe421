"""Redis connections. They fail fast, because requests must succeed while Redis is down."""

from functools import cache
from typing import Any

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from waldtakt.config import get_settings

REDIS_TIMEOUT_SECONDS = 0.5
REDIS_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    # The one retry replaces a pooled connection that a Redis restart has closed.
    "retry": Retry(NoBackoff(), retries=1),
}


@cache
def get_redis() -> Redis:
    client: Redis = Redis.from_url(get_settings().redis_url, **REDIS_OPTIONS)
    return client
