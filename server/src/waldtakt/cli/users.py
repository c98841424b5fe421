import asyncio
import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts import password_service, sessions
from waldtakt.accounts.models import Language, Role, User
from waldtakt.accounts.passwords import NewPassword
from waldtakt.cli.options import USER_HELP, UserArgument
from waldtakt.erp import accounts
from waldtakt.erp.schemas import ErpUser, ErpUserUpsert
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.transactions import run_transaction

app = typer.Typer(help="Manage accounts.", no_args_is_help=True)


@app.command("create")
def create_user(
    personnel_number: Annotated[str, typer.Option()],
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    team: Annotated[str, typer.Option(help="Created if it does not exist.")],
    role: Role = Role.WORKER,
    phone: str | None = None,
    language: Language = Language.DE,
) -> None:
    """Create an account without a password; continue with invite or set-password."""
    record = ErpUserUpsert(
        personnel_number=personnel_number,
        email=email,
        display_name=name,
        team_name=team,
        role=role,
        phone=phone,
        language=language,
    )

    async def insert_user(session: AsyncSession) -> None:
        if not (await accounts.upsert_users(session, [record])).created:
            detail = f"The personnel number {personnel_number!r} already exists."
            raise ApiError(ErrorCode.ID_CONFLICT, detail)

    run_transaction(insert_user)
    typer.echo(f"Created {record.display_name}.")


@app.command("invite")
def invite_users(
    users: Annotated[list[str] | None, typer.Argument(help=USER_HELP)] = None,
    invite_all: Annotated[
        bool, typer.Option("--all", help="Invite every active user without a password.")
    ] = False,
) -> None:
    """Mail a link for choosing a password. Needs SMTP settings and a Celery worker."""
    # Loading Celery and the mail libraries would slow down every other command.
    from waldtakt.accounts.mail_tasks import enqueue_invitation

    if bool(users) == invite_all:
        raise typer.BadParameter("name either users or --all")

    async def read_recipients(session: AsyncSession) -> list[User]:
        if invite_all:
            everyone = await accounts.list_users(session)
            return [user for user in everyone if user.active and user.password_hash is None]
        return [await accounts.get_user(session, identifier) for identifier in users or ()]

    recipients = run_transaction(read_recipients)
    if inactive_names := [user.display_name for user in recipients if not user.active]:
        raise ApiError(ErrorCode.INACTIVE, f"Activate first: {', '.join(inactive_names)}.")
    for user in recipients:
        asyncio.run(enqueue_invitation(user.id))
    typer.echo(f"Invitations queued: {len(recipients)}")


@app.command("set-password")
def set_password(user: UserArgument) -> None:
    """Set a password, read from a prompt or from piped input, and end all sessions."""
    entered_password = (
        typer.prompt("Password", hide_input=True, confirmation_prompt=True)
        if sys.stdin.isatty()
        else sys.stdin.readline().rstrip("\r\n")
    )
    password = TypeAdapter(NewPassword).validate_python(entered_password)

    async def store_password(session: AsyncSession) -> None:
        account = await accounts.get_user(session, user)
        await password_service.set_password(session, account, password)

    run_transaction(store_password)
    typer.echo(f"Set the password of {user}.")


def set_active(identifier: str, *, active: bool) -> None:
    async def update_user(session: AsyncSession) -> None:
        user = await accounts.get_user(session, identifier)
        record = ErpUserUpsert(personnel_number=user.personnel_number, active=active)
        await accounts.upsert_users(session, [record])

    run_transaction(update_user)


@app.command("activate")
def activate_user(user: UserArgument) -> None:
    """Allow a deactivated user to sign in again."""
    set_active(user, active=True)
    typer.echo(f"Activated {user}.")


@app.command("deactivate")
def deactivate_user(user: UserArgument) -> None:
    """Sign the user out and refuse further sign-ins. Recorded hours are kept."""
    set_active(user, active=False)
    typer.echo(f"Deactivated {user}.")


@app.command("revoke-sessions")
def revoke_sessions(user: UserArgument) -> None:
    """Sign the user out on every device, such as after the loss of a phone."""

    async def delete_sessions(session: AsyncSession) -> None:
        await sessions.revoke_sessions(session, [(await accounts.get_user(session, user)).id])

    run_transaction(delete_sessions)
    typer.echo(f"Revoked the sessions of {user}.")


@app.command("list")
def list_users() -> None:
    """Print personnel number, name, e-mail, role, team and state, separated by tabs."""

    async def read_users(session: AsyncSession) -> list[ErpUser]:
        return await accounts.serialize_users(session, await accounts.list_users(session))

    for user in run_transaction(read_users):
        state = "active" if user.active else "inactive"
        fields = [user.personnel_number, user.display_name, user.email, user.role, user.team_name]
        typer.echo("\t".join([*fields, state]))
