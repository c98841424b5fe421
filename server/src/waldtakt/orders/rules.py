"""Order rules without I/O. The app has the same ones; both run tests/rule_cases.json."""

import math
from decimal import Decimal
from fractions import Fraction

from waldtakt.accounts.models import Role
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Order, OrderStatus

NEXT_STATUSES = {
    OrderStatus.OPEN: {OrderStatus.IN_PROGRESS},
    OrderStatus.IN_PROGRESS: {OrderStatus.PAUSED, OrderStatus.DONE},
    OrderStatus.PAUSED: {OrderStatus.IN_PROGRESS},
    OrderStatus.DONE: {OrderStatus.IN_PROGRESS},
}


def check_status_transition(current: OrderStatus, requested: OrderStatus, role: Role) -> None:
    if requested == current:
        return
    if requested not in NEXT_STATUSES[current]:
        raise ApiError(
            ErrorCode.INVALID_STATUS_TRANSITION,
            f"status cannot change from '{current}' to '{requested}'.",
        )
    if current == OrderStatus.DONE and role != Role.LEAD:
        raise ApiError(ErrorCode.FORBIDDEN, "Reopening an order requires the role 'lead'.")


def compute_percentage(done: Decimal, planned: Decimal) -> int:
    """Round half up in exact arithmetic, and cap the result at 100."""
    return min(100, math.floor(Fraction(done) / Fraction(planned) * 100 + Fraction(1, 2)))


def compute_progress_pct(order: Order) -> int | None:
    """Return None for an order without a plan, whose percentage is set manually."""
    if order.planned_volume_m3:
        return compute_percentage(order.done_volume_m3, order.planned_volume_m3)
    if order.planned_area_ha:
        return compute_percentage(order.done_area_ha, order.planned_area_ha)
    return None
