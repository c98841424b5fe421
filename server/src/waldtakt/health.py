from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from waldtakt.redis_client import get_redis
from waldtakt.schemas import Schema
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["health"])


class Health(Schema):
    database: Literal["ok"]
    redis: Literal["ok", "unavailable"]


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Answer 503 without PostgreSQL. Without Redis the API still works, so that is a 200."""
    await session.execute(select(1))
    try:
        await get_redis().ping()
    except RedisError:
        return Health(database="ok", redis="unavailable")
    return Health(database="ok", redis="ok")
