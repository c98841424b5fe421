"""Explicit edits of orders and their crews, one from the app or thousands from the office."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, inspect, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from waldtakt.database import get_current_time, match_any
from waldtakt.orders.models import Assignment, Order
from waldtakt.orders.rules import compute_progress_pct
from waldtakt.realtime import announce_change

# An order's chat shows its title, and is listed depending on its status.
CONVERSATION_FIELDS = {"title", "status"}
# Bounds the memory that a flush needs for its statements and their results.
EDITS_PER_FLUSH = 1_000


@dataclass(frozen=True)
class OrderEdit:
    """`order` comes from `lock_orders`, or is a new `Order` with an id and a number."""

    order: Order
    # Values by attribute name. JSON columns take plain dicts and lists.
    fields: Mapping[str, Any]
    # None keeps the crew.
    assignee_ids: Set[UUID] | None = None

    @property
    def is_creation(self) -> bool:
        return inspect(self.order).transient

    def get_changed_fields(self) -> dict[str, Any]:
        return {
            name: value for name, value in self.fields.items() if getattr(self.order, name) != value
        }

    def get_previous_crew(self) -> set[UUID]:
        return set() if self.is_creation else set(self.order.assignee_ids)

    def get_resulting_crew(self) -> set[UUID]:
        crew = self.get_previous_crew() if self.assignee_ids is None else set(self.assignee_ids)
        return crew | {self.order.created_by} if self.order.created_by else crew

    def has_effect(self) -> bool:
        return (
            self.is_creation
            or bool(self.get_changed_fields())
            or self.get_resulting_crew() != self.get_previous_crew()
        )


async def lock_orders(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Order]:
    """Load the matching orders, locked until the transaction ends."""
    order_ids = await session.scalars(
        select(Order.id).where(*conditions).order_by(Order.id).with_for_update(key_share=True)
    )
    # A statement that waited for the lock would still read the crew from before the wait.
    orders = await session.scalars(
        select(Order)
        .where(match_any(Order.id, order_ids))
        .execution_options(populate_existing=True)
    )
    return list(orders)


def update_progress_pct(order: Order) -> None:
    progress_pct = compute_progress_pct(order)
    if progress_pct is not None:
        order.progress_pct = progress_pct


def apply_fields(session: AsyncSession, edit: OrderEdit) -> None:
    order = edit.order
    for name, value in edit.fields.items():
        setattr(order, name, value)
    if edit.is_creation:
        order.done_volume_m3 = order.done_area_ha = Decimal(0)
        session.add(order)
    else:
        order.rev += 1
    update_progress_pct(order)


async def save_assignments(session: AsyncSession, assignments: list[dict[str, Any]]) -> None:
    if not assignments:
        return
    statement = insert(Assignment)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Assignment.order_id, Assignment.user_id],
            set_={"ended_at": statement.excluded.ended_at},
        ).execution_options(render_nulls=True),
        assignments,
    )


def announce_edits(session: AsyncSession, edits: Sequence[OrderEdit]) -> None:
    """Queue one event per resource. Call it before the edits are applied."""
    order_user_ids: set[UUID] = set()
    colleague_user_ids: set[UUID] = set()
    conversation_user_ids: set[UUID] = set()
    for edit in edits:
        previous_crew, crew = edit.get_previous_crew(), edit.get_resulting_crew()
        order_user_ids |= previous_crew | crew
        if crew != previous_crew:
            colleague_user_ids |= previous_crew | crew
        if CONVERSATION_FIELDS & edit.get_changed_fields().keys():
            conversation_user_ids |= crew
    order_id = edits[0].order.id if len(edits) == 1 else None
    announce_change(session, "orders", order_user_ids, order_id)
    announce_change(session, "colleagues", colleague_user_ids)
    announce_change(session, "conversations", colleague_user_ids | conversation_user_ids)


async def flush_edits(session: AsyncSession, edits: Sequence[OrderEdit]) -> None:
    now = get_current_time()
    assignments = []
    for edit in edits:
        previous_crew, crew = edit.get_previous_crew(), edit.get_resulting_crew()
        assignments += [
            {"order_id": edit.order.id, "user_id": id_, "ended_at": None if id_ in crew else now}
            for id_ in crew ^ previous_crew
        ]
        apply_fields(session, edit)
        set_committed_value(edit.order, "assignee_ids", sorted(crew))
    await session.flush()
    await save_assignments(session, assignments)


async def save_order_edits(session: AsyncSession, edits: Sequence[OrderEdit]) -> list[Order]:
    """Apply the edits and return the orders that were created or changed.

    An edit that repeats the stored values leaves its order, including `rev`, untouched.
    """
    edits = [edit for edit in edits if edit.has_effect()]
    announce_edits(session, edits)
    for start in range(0, len(edits), EDITS_PER_FLUSH):
        await flush_edits(session, edits[start : start + EDITS_PER_FLUSH])
    return [edit.order for edit in edits]
