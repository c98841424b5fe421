"""The changes that work on an order causes. None of them changes `rev`."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Update, update
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import get_current_time, match_any
from waldtakt.orders.edits import lock_orders, update_progress_pct
from waldtakt.orders.models import Order, OrderStatus
from waldtakt.realtime import announce_change


async def update_and_announce(session: AsyncSession, statement: Update) -> None:
    rows = await session.execute(statement.returning(Order.id, Order.assignee_ids))
    for order_id, assignee_ids in rows:
        announce_change(session, "orders", assignee_ids, order_id)


async def touch_orders(session: AsyncSession, order_ids: Iterable[UUID]) -> None:
    """Put the orders into the next delta, because their documents or progress changed."""
    await update_and_announce(
        session,
        update(Order).where(match_any(Order.id, order_ids)).values(updated_at=get_current_time()),
    )


async def start_order(session: AsyncSession, order_id: UUID) -> None:
    """Move an open order to in progress. A paused or done order keeps its status."""
    await update_and_announce(
        session,
        update(Order)
        .where(Order.id == order_id, Order.status == OrderStatus.OPEN)
        .values(status=OrderStatus.IN_PROGRESS),
    )


async def add_done_quantities(
    session: AsyncSession, order_id: UUID, volume_m3: Decimal | None, area_ha: Decimal | None
) -> None:
    """Add a progress entry's quantities to the order's sums; negative ones undo a voided entry."""
    [order] = await lock_orders(session, Order.id == order_id)
    order.done_volume_m3 += volume_m3 or 0
    order.done_area_ha += area_ha or 0
    update_progress_pct(order)
    # An entry without quantities must also put the order into the delta.
    order.updated_at = get_current_time()
    announce_change(session, "orders", order.assignee_ids, order.id)
