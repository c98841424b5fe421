from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

import typer
from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.cli.options import MONTH_OPTION, USER_HELP, WEEK_OPTION, UserArgument
from waldtakt.config import get_settings
from waldtakt.erp import time_entries
from waldtakt.erp.accounts import get_user
from waldtakt.erp.periods import ALL_DATES, Period
from waldtakt.erp.schemas import ErpTimeEntry
from waldtakt.schemas import Name, check_year
from waldtakt.timesheets import closeout, review
from waldtakt.timesheets.actor import Actor
from waldtakt.timesheets.models import TimeEntry, TimeEntryStatus
from waldtakt.timesheets.schemas import ReturnComment
from waldtakt.transactions import run_transaction

DEFAULT_ACTOR_NAME = "Office"

EntryIds = Annotated[list[UUID] | None, typer.Argument(help="Ids, as `list` prints them.")]
Month = Annotated[Period | None, MONTH_OPTION]
Week = Annotated[Period | None, WEEK_OPTION]
UserOption = Annotated[str | None, typer.Option(help=USER_HELP)]
ActorName = Annotated[str, typer.Option("--by", help="Your name, for the history and exports.")]

app = typer.Typer(help="Review and close out time entries.", no_args_is_help=True)


def build_actor(name: str) -> Actor:
    return Actor.from_office(TypeAdapter(Name).validate_python(name))


async def build_filter(
    session: AsyncSession,
    month: Period | None,
    week: Period | None,
    user: str | None,
    status: TimeEntryStatus | None,
) -> time_entries.EntryFilter:
    if month and week:
        raise typer.BadParameter("give either --month or --week")
    user_id = None if user is None else (await get_user(session, user)).id
    return time_entries.EntryFilter(month or week or ALL_DATES, status, user_id)


async def select_entry_ids(
    session: AsyncSession,
    entry_ids: list[UUID] | None,
    month: Period | None,
    week: Period | None,
    user: str | None,
) -> Sequence[UUID]:
    """Return the named ids, or those of the submitted entries that match the options."""
    if bool(entry_ids) == bool(month or week or user):
        raise typer.BadParameter("give either entry ids, or --month, --week or --user")
    if entry_ids:
        return entry_ids
    entry_filter = await build_filter(session, month, week, user, TimeEntryStatus.SUBMITTED)
    return (await session.scalars(select(TimeEntry.id).where(entry_filter.build_condition()))).all()


def print_total(verb: str, entries: Sequence[TimeEntry]) -> None:
    minutes = sum(entry.duration_min for entry in entries)
    typer.echo(f"{verb} entries: {len(entries)} ({minutes} min)")


@app.command("list")
def list_entries(
    month: Month = None,
    week: Week = None,
    user: UserOption = None,
    status: TimeEntryStatus | None = None,
) -> None:
    """Print id, personnel number, name, start, minutes, order and state, separated by tabs."""

    async def read_entries(session: AsyncSession) -> list[ErpTimeEntry]:
        entry_filter = await build_filter(session, month, week, user, status)
        return await time_entries.list_entries(session, entry_filter)

    for entry in run_transaction(read_entries):
        start = entry.start.astimezone(get_settings().time_zone)
        state = entry.status if entry.end else "running"
        typer.echo(
            f"{entry.id}\t{entry.personnel_number}\t{entry.display_name}\t{start:%Y-%m-%d %H:%M}\t"
            f"{entry.duration_min}\t{entry.order_number}\t{state}"
        )


@app.command("approve")
def approve_entries(
    entry_ids: EntryIds = None,
    month: Month = None,
    week: Week = None,
    user: UserOption = None,
    actor_name: ActorName = DEFAULT_ACTOR_NAME,
) -> None:
    """Approve the named entries, or all submitted entries that match the options."""

    async def approve_selection(session: AsyncSession) -> Sequence[TimeEntry]:
        selected_ids = await select_entry_ids(session, entry_ids, month, week, user)
        return await review.approve_entries(session, build_actor(actor_name), selected_ids)

    print_total("Approved", run_transaction(approve_selection))


@app.command("return")
def return_entries(
    comment: Annotated[str, typer.Option(help="Shown to the worker.")],
    entry_ids: EntryIds = None,
    month: Month = None,
    week: Week = None,
    user: UserOption = None,
    actor_name: ActorName = DEFAULT_ACTOR_NAME,
) -> None:
    """Return the named entries, or all submitted entries that match the options."""
    valid_comment = TypeAdapter(ReturnComment).validate_python(comment)

    async def return_selection(session: AsyncSession) -> Sequence[TimeEntry]:
        selected_ids = await select_entry_ids(session, entry_ids, month, week, user)
        actor = build_actor(actor_name)
        return await review.return_entries(session, actor, selected_ids, valid_comment)

    print_total("Returned", run_transaction(return_selection))


def parse_end(text: str) -> datetime:
    format_error = typer.BadParameter(f"{text!r} is not a time such as '2027-01-11 16:00'")
    try:
        end = check_year(datetime.fromisoformat(text))
    except ValueError:
        raise format_error from None
    # A bare date would be read as midnight.
    if ":" not in text:
        raise format_error
    if end.tzinfo is not None:
        return end
    first, second = (end.replace(tzinfo=get_settings().time_zone, fold=fold) for fold in (0, 1))
    if first.utcoffset() != second.utcoffset():
        raise typer.BadParameter(f"{text!r} falls into a clock change; add an offset, like +01:00")
    return first.astimezone(UTC)


@app.command("stop")
def stop_timer(
    user: UserArgument,
    end: Annotated[
        datetime,
        typer.Option(parser=parse_end, metavar="'YYYY-MM-DD HH:MM'", help="Local end of the work."),
    ],
    break_min: Annotated[int | None, typer.Option(help="Defaults to the recorded break.")] = None,
    actor_name: ActorName = DEFAULT_ACTOR_NAME,
) -> None:
    """Stop the running timer of a deactivated user."""

    async def finish_timer(session: AsyncSession) -> TimeEntry:
        user_id = (await get_user(session, user)).id
        actor = build_actor(actor_name)
        return await closeout.stop_timer_of_inactive_user(session, actor, user_id, end, break_min)

    print_total("Stopped", [run_transaction(finish_timer)])


@app.command("submit")
def submit_entries(user: UserArgument, actor_name: ActorName = DEFAULT_ACTOR_NAME) -> None:
    """Submit all draft and returned entries of a deactivated user."""

    async def submit_all(session: AsyncSession) -> Sequence[TimeEntry]:
        user_id = (await get_user(session, user)).id
        return await closeout.submit_entries_of_inactive_user(
            session, build_actor(actor_name), user_id
        )

    print_total("Submitted", run_transaction(submit_all))
