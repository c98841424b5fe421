"""Days and ISO weeks in the company's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from waldtakt.config import get_settings


def check_week_exists(week: str) -> str:
    try:
        date.fromisoformat(week)
    except ValueError:
        raise ValueError(f"{week} is not an ISO week") from None
    return week


Week = Annotated[
    str, StringConstraints(pattern=r"^2[0-9]{3}-W[0-9]{2}$"), AfterValidator(check_week_exists)
]


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, get_settings().time_zone).astimezone(UTC)


def get_week_bounds(week: str) -> tuple[datetime, datetime]:
    """Return the half-open interval of `week`, such as "2027-W02"."""
    monday = date.fromisoformat(week)
    return get_day_start(monday), get_day_start(monday + timedelta(weeks=1))
