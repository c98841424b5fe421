"""The order list of the app's sync.

PostgreSQL builds its JSON, because parsing and serialising the boundaries would double the time.
"""

import json

from pydantic.alias_generators import to_camel
from sqlalchemy import Text, bindparam, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.change_cursor import is_from_later_state, match_changes_since, read_cursor
from waldtakt.database import get_current_time
from waldtakt.orders import schemas
from waldtakt.orders.models import Assignment, Order
from waldtakt.orders.visibility import select_assigned_order_ids, select_ever_assigned_order_ids

COLUMN_BY_FIELD = {name: getattr(Order, name) for name in schemas.Order.model_fields} | {
    "rev": cast(Order.rev, Text),
    "updated_at": func.to_char(Order.updated_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
}
order_fields = (
    select(*(column.label(to_camel(name)) for name, column in COLUMN_BY_FIELD.items()))
    .correlate(Order)
    .lateral()
)
ORDER_JSON_QUERY = (
    select(cast(func.to_json(order_fields.table_valued()), Text))
    .join_from(Order, order_fields, true())
    .where(Order.id.in_(select_assigned_order_ids(bindparam("user_id"))))
    .order_by(Order.due_date, Order.number)
)


async def read_delta_json(session: AsyncSession, user: User, since: str | None) -> str:
    """Return a `schemas.OrderDelta` as JSON, and record that `user` has synced."""
    cursor = await read_cursor(session)
    query = ORDER_JSON_QUERY
    removed_order_ids = []
    if since is not None and not is_from_later_state(since, cursor):
        query = query.where(match_changes_since(Order.change_xid, since))
        ended_order_ids = await session.scalars(
            select_ever_assigned_order_ids(user.id).where(
                Assignment.ended_at.is_not(None), match_changes_since(Assignment.change_xid, since)
            )
        )
        removed_order_ids = [str(order_id) for order_id in ended_order_ids]
    orders = await session.scalars(query, {"user_id": user.id})
    user.last_synced_at = get_current_time()
    return (
        f'{{"orders":[{",".join(orders.all())}],'
        f'"removedOrderIds":{json.dumps(removed_order_ids)},"cursor":{json.dumps(cursor)}}}'
    )
