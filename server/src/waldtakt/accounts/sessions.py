"""Login sessions: their tokens, the check on every request, and revocation."""

from collections.abc import Iterable
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import LoginSession, User
from waldtakt.accounts.schemas import TokenPair
from waldtakt.accounts.tokens import (
    ACCESS_TOKEN_LIFETIME,
    SESSION_LIFETIME,
    TokenClaims,
    decode_token,
    encode_token,
)
from waldtakt.database import get_current_time, match_any
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.realtime import get_publish_queue

# Built once, because every request runs one of them.
USER_QUERY = select(User, exists().where(LoginSession.id == bindparam("session_id"))).where(
    User.id == bindparam("user_id")
)
LOCKING_USER_QUERY = USER_QUERY.with_for_update(of=User, key_share=True)


def check_active(user: User) -> None:
    if not user.active:
        raise ApiError(ErrorCode.INACTIVE, "The account is deactivated.")


async def authenticate(session: AsyncSession, claims: TokenClaims, *, lock: bool = False) -> User:
    """Return the user of `claims`; with `lock`, locked until the transaction ends."""
    result = await session.execute(
        LOCKING_USER_QUERY if lock else USER_QUERY,
        {"user_id": claims.user_id, "session_id": claims.session_id},
    )
    user, has_session = result.first() or (None, False)
    # Deactivation also revokes the sessions, and the app must learn the real cause.
    if user is not None:
        check_active(user)
    if user is None or not has_session:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The session has ended.")
    return user


def issue_tokens(user_id: UUID, session_id: UUID) -> TokenPair:
    now = get_current_time()
    access_claims = TokenClaims(user_id, session_id, now + ACCESS_TOKEN_LIFETIME)
    refresh_claims = TokenClaims(user_id, session_id, now + SESSION_LIFETIME)
    return TokenPair(
        access_token=encode_token(access_claims, "access"),
        refresh_token=encode_token(refresh_claims, "refresh"),
    )


def start_session(session: AsyncSession, user_id: UUID) -> TokenPair:
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(LoginSession(id=session_id, user_id=user_id, expires_at=expires_at))
    return issue_tokens(user_id, session_id)


async def refresh_session(session: AsyncSession, refresh_token: str) -> TokenPair:
    """Extend the session. `refresh_token` stays valid, so a lost response does no harm."""
    claims = decode_token(refresh_token, "refresh")
    await authenticate(session, claims)
    await session.execute(
        update(LoginSession)
        .where(LoginSession.id == claims.session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )
    return issue_tokens(claims.user_id, claims.session_id)


async def delete_sessions(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    statement = delete(LoginSession).where(*conditions).returning(LoginSession.socket_ids)
    for socket_ids in await session.scalars(statement):
        get_publish_queue(session).revoked_socket_ids.extend(socket_ids)


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    claims = decode_token(refresh_token, "refresh")
    await delete_sessions(session, LoginSession.id == claims.session_id)


async def revoke_sessions(
    session: AsyncSession, user_ids: Iterable[UUID], *, except_session_id: UUID | None = None
) -> None:
    """Invalidate the users' tokens, and disconnect their sockets after the commit."""
    await delete_sessions(
        session, match_any(LoginSession.user_id, user_ids), LoginSession.id != except_session_id
    )
