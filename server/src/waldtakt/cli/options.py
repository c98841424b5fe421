"""Options that several commands share."""

from datetime import date, timedelta
from typing import Annotated

import typer

from waldtakt.erp.periods import Period
from waldtakt.schemas import check_year

USER_HELP = "Personnel number or e-mail address."

UserArgument = Annotated[str, typer.Argument(help=USER_HELP)]


def parse_month(text: str) -> Period:
    try:
        first_day = check_year(date.fromisoformat(f"{text}-01"))
    except ValueError:
        raise typer.BadParameter(f"{text!r} is not a month such as 2027-01") from None
    return Period.from_month(first_day.year, first_day.month)


def parse_week(text: str) -> Period:
    try:
        monday = check_year(date.fromisoformat(f"{text}-1"))
    except ValueError:
        raise typer.BadParameter(f"{text!r} is not an ISO week such as 2027-W02") from None
    return Period(monday, monday + timedelta(days=6))


MONTH_OPTION = typer.Option(parser=parse_month, metavar="YYYY-MM", help="Month of the entries.")
WEEK_OPTION = typer.Option(parser=parse_week, metavar="YYYY-Www", help="ISO week of the entries.")
