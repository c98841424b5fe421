"""Versions are digests of the data itself, so no writer has to remember to advance one."""

from typing import Any
from uuid import UUID

from sqlalchemy import Label, Select, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import Machine, Team, User
from waldtakt.accounts.service import select_colleagues
from waldtakt.chat.conversations import CONVERSATION_STATES
from waldtakt.config import get_settings
from waldtakt.maps.models import RescuePoint, TileSet
from waldtakt.orders.models import Order
from waldtakt.orders.visibility import select_ever_assigned_order_ids
from waldtakt.sync.schemas import SyncVersions
from waldtakt.timesheets.models import TimeEntryChange

# A phone can fetch a record between a change and its reversal. The id of the writing transaction
# keeps the version from returning to the value that this phone has recorded.
USER_COLUMNS = (User.id, User.change_xid)


def build_digest(label: str, query: Select[*tuple[Any, ...]]) -> Label[str]:
    """Sum a 64-bit hash of each row of `query`; a sum does not depend on the order of rows."""
    rows = query.subquery()
    row_hash = func.hashtextextended(cast(rows.table_valued(), Text), 0)
    digest = select(cast(func.coalesce(func.sum(row_hash), 0), Text)).select_from(rows)
    return digest.scalar_subquery().label(label)


VERSIONS_QUERY = select(
    build_digest(
        "me",
        select(*USER_COLUMNS, Team.name, cast(bindparam("time_zone"), Text))
        .join(Team)
        .where(User.id == bindparam("user_id")),
    ),
    build_digest(
        "colleagues", select_colleagues(bindparam("user_id")).with_only_columns(*USER_COLUMNS)
    ),
    build_digest("machines", select(Machine.id, literal_column("machines.xmin"))),
    build_digest(
        "time_entries",
        select(
            func.max(TimeEntryChange.id),
            # An entry shows its order's title, also after the assignment has ended.
            build_digest(
                "order_titles",
                select(Order.id, Order.title).where(
                    Order.id.in_(select_ever_assigned_order_ids(bindparam("user_id")))
                ),
            ),
        ).where(TimeEntryChange.user_id == bindparam("user_id")),
    ),
    build_digest("conversations", CONVERSATION_STATES),
    build_digest("maps", select(func.max(RescuePoint.id), select(TileSet.id).scalar_subquery())),
)


async def get_versions(session: AsyncSession, user_id: UUID) -> SyncVersions:
    result = await session.execute(
        VERSIONS_QUERY, {"user_id": user_id, "time_zone": get_settings().time_zone.key}
    )
    return SyncVersions.model_validate(result.one())
