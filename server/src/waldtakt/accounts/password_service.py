"""Changing and setting a password."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.accounts.password_schemas import PasswordChange
from waldtakt.accounts.password_tokens import PasswordToken
from waldtakt.accounts.passwords import hash_password, verify_password
from waldtakt.accounts.sessions import revoke_sessions
from waldtakt.errors import ApiError, ErrorCode


async def set_password(
    session: AsyncSession, user: User, password: str, *, except_session_id: UUID | None = None
) -> None:
    """Store `password`, and end the user's sessions and open links."""
    user.password_hash = await hash_password(password)
    await session.execute(delete(PasswordToken).where(PasswordToken.user_id == user.id))
    await revoke_sessions(session, [user.id], except_session_id=except_session_id)


async def change_password(
    session: AsyncSession, user: User, session_id: UUID, change: PasswordChange
) -> None:
    if not await verify_password(change.current_password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_PASSWORD, "currentPassword is not the user's password.")
    if change.new_password == change.current_password:
        raise ApiError(ErrorCode.PASSWORD_UNCHANGED, "newPassword equals currentPassword.")
    await set_password(session, user, change.new_password, except_session_id=session_id)
