"""Who may see an order, and who may still book work on it. Any other order is a 404."""

from uuid import UUID

from sqlalchemy import BindParameter, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Assignment


class OrderNotFoundError(ApiError):
    def __init__(self, order_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Order {order_id} was not found.")


def select_ever_assigned_order_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    """Select the orders that accept the user's time and progress, which may arrive days late."""
    return select(Assignment.order_id).where(Assignment.user_id == user_id)


def select_assigned_order_ids(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    """Select the orders that the user may read and edit."""
    return select_ever_assigned_order_ids(user_id).where(Assignment.ended_at.is_(None))


async def check_contains(session: AsyncSession, order_ids: Select[UUID], order_id: UUID) -> None:
    if await session.scalar(order_ids.where(Assignment.order_id == order_id)) is None:
        raise OrderNotFoundError(order_id)


async def check_assigned(session: AsyncSession, user_id: UUID, order_id: UUID) -> None:
    await check_contains(session, select_assigned_order_ids(user_id), order_id)


async def check_ever_assigned(session: AsyncSession, user_id: UUID, order_id: UUID) -> None:
    await check_contains(session, select_ever_assigned_order_ids(user_id), order_id)
