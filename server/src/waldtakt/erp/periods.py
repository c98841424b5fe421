"""Ranges of days in the company's time zone."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression

from waldtakt.errors import ApiError, ErrorCode
from waldtakt.schemas import MAX_YEAR, MIN_YEAR
from waldtakt.timesheets.weeks import get_day_start


@dataclass(frozen=True)
class Period:
    """Local dates, both inclusive."""

    start_date: date
    end_date: date

    def __post_init__(self) -> None:
        if self.end_date < self.start_date:
            detail = f"The end date {self.end_date} is before the start date {self.start_date}."
            raise ApiError(ErrorCode.VALIDATION_FAILED, detail)

    @classmethod
    def from_month(cls, year: int, month: int) -> "Period":
        return cls(date(year, month, 1), date(year, month, monthrange(year, month)[1]))

    def match_instant(self, instant: SQLColumnExpression[datetime]) -> ColumnElement[bool]:
        end = get_day_start(self.end_date + timedelta(days=1))
        return (instant >= get_day_start(self.start_date)) & (instant < end)


ALL_DATES = Period(date(MIN_YEAR, 1, 1), date(MAX_YEAR, 12, 31))
