"""Progress entries as the office reads them."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.database import match_any
from waldtakt.erp.schemas import ErpProgressEntry
from waldtakt.orders.models import Order
from waldtakt.progress.models import ProgressEntry
from waldtakt.progress.service import serialize_entry


async def serialize_progress(
    session: AsyncSession, entries: Sequence[ProgressEntry]
) -> list[ErpProgressEntry]:
    """The photo URLs point to `GET /erp/media/{id}`, which accepts the ERP key."""
    rows = await session.execute(
        select(ProgressEntry, User.display_name, User.personnel_number, Order.number)
        .join(User, User.id == ProgressEntry.user_id)
        .join(Order, Order.id == ProgressEntry.order_id)
        .where(match_any(ProgressEntry.id, (entry.id for entry in entries)))
        .order_by(ProgressEntry.created_at)
    )
    return [
        ErpProgressEntry(
            **dict(serialize_entry(entry, user_name))
            | {"photo_urls": [f"/erp/media/{photo_id}" for photo_id in entry.photo_ids]},
            order_number=order_number,
            personnel_number=personnel_number,
        )
        for entry, user_name, personnel_number, order_number in rows
    ]
