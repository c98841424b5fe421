"""The billing export: one row per order with approved hours or progress in the month."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import match_any
from waldtakt.erp.exporters.month_entries import MonthEntries
from waldtakt.erp.exporters.table_writer import Cell, Hours, write_table
from waldtakt.erp.periods import Period
from waldtakt.orders.models import Order
from waldtakt.progress.models import ProgressEntry

HEADER = ("orderNumber", "title", "client", "volumeM3", "areaHa", "workHours", "machineHours")


@dataclass(frozen=True)
class BilledOrder:
    number: str
    title: str
    client: str
    volume_m3: Decimal
    area_ha: Decimal
    work_minutes: int
    minutes_by_machine: Counter[str]


async def read_billed_orders(
    session: AsyncSession, month: Period, entries: MonthEntries
) -> list[BilledOrder]:
    work_minutes: Counter[UUID] = Counter()
    machine_minutes: defaultdict[UUID, Counter[str]] = defaultdict(Counter)
    for entry in entries.approved:
        if entry.machine_name is None:
            work_minutes[entry.order_id] += entry.duration_min
        else:
            machine_minutes[entry.order_id][entry.machine_name] += entry.duration_min

    progress = (
        select(
            ProgressEntry.order_id,
            func.sum(ProgressEntry.volume_m3).label("volume_m3"),
            func.sum(ProgressEntry.area_ha).label("area_ha"),
        )
        .where(month.match_instant(ProgressEntry.created_at), ProgressEntry.voided_at.is_(None))
        .group_by(ProgressEntry.order_id)
        .subquery()
    )
    has_hours = match_any(Order.id, work_minutes.keys() | machine_minutes.keys())
    orders = await session.execute(
        select(Order.id, Order.number, Order.title, Order.client, progress)
        .outerjoin(progress, progress.c.order_id == Order.id)
        .where(has_hours | progress.c.order_id.is_not(None))
        .order_by(Order.number)
    )
    return [
        BilledOrder(
            number=order.number,
            title=order.title,
            client=order.client,
            volume_m3=order.volume_m3 or Decimal(0),
            area_ha=order.area_ha or Decimal(0),
            work_minutes=work_minutes[order.id],
            minutes_by_machine=machine_minutes[order.id],
        )
        for order in orders
    ]


def write_billing_export(path: Path, orders: list[BilledOrder]) -> None:
    machine_names = sorted({name for order in orders for name in order.minutes_by_machine})
    header = [*HEADER, *(f"hours: {name}" for name in machine_names)]
    write_table(path, header, (_build_row(order, machine_names) for order in orders))


def _build_row(order: BilledOrder, machine_names: list[str]) -> list[Cell]:
    machine_minutes = (order.minutes_by_machine[name] for name in machine_names)
    return [
        order.number,
        order.title,
        order.client,
        order.volume_m3,
        order.area_ha,
        Hours.from_minutes(order.work_minutes),
        Hours.from_minutes(order.minutes_by_machine.total()),
        *(Hours.from_minutes(minutes) if minutes else None for minutes in machine_minutes),
    ]
