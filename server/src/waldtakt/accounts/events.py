"""Socket authentication. A socket lives only as long as its access token and its session."""

import asyncio
from contextlib import suppress

import socketio
from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import LoginSession, User
from waldtakt.accounts.sessions import authenticate
from waldtakt.accounts.tokens import TokenClaims, decode_token
from waldtakt.database import get_current_time
from waldtakt.error_handlers import DATABASE_OUTAGE_ERRORS, convert_exception
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.realtime import get_socket_server, get_user_room
from waldtakt.transactions import begin_transaction

SESSION_CHECK_INTERVAL_SECONDS = 60


async def authenticate_socket(session: AsyncSession, socket_id: str) -> User:
    """Return the sender of a socket event, checked like the caller of a route."""
    claims: TokenClaims = (await get_socket_server().get_session(socket_id))["claims"]
    if claims.expires_at <= get_current_time():
        raise ApiError(ErrorCode.UNAUTHORIZED, "The access token is expired.")
    return await authenticate(session, claims)


async def disconnect_when_unauthorized(socket_id: str, claims: TokenClaims) -> None:
    """Enforce the token's expiry, and a revocation whose Redis message was lost."""
    with suppress(ApiError):
        while (remaining_seconds := (claims.expires_at - get_current_time()).total_seconds()) > 0:
            await asyncio.sleep(min(remaining_seconds, SESSION_CHECK_INTERVAL_SECONDS))
            with suppress(*DATABASE_OUTAGE_ERRORS):
                async with begin_transaction() as session:
                    await authenticate(session, claims)
    # Shielded, because the disconnect handler cancels this task.
    await asyncio.shield(get_socket_server().disconnect(socket_id))


async def register_socket(socket_id: str, auth: object) -> TokenClaims:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise ApiError(ErrorCode.UNAUTHORIZED, "auth.token must be an access token.")
    claims = decode_token(token, "access")
    async with begin_transaction() as session:
        # The update comes first: its row lock orders this connection against a revocation.
        await session.execute(
            update(LoginSession)
            .where(LoginSession.id == claims.session_id)
            .values(socket_ids=func.array_append(LoginSession.socket_ids, socket_id))
        )
        await authenticate(session, claims)
    return claims


async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
    try:
        claims = await register_socket(socket_id, auth)
    except (ApiError, *DATABASE_OUTAGE_ERRORS) as error:
        body = convert_exception(error).build_body().model_dump(mode="json")
        raise socketio.exceptions.ConnectionRefusedError(body["code"], body) from error
    server = get_socket_server()
    await server.enter_room(socket_id, get_user_room(claims.user_id))
    async with server.session(socket_id) as socket_state:
        socket_state["claims"] = claims
        socket_state["expiry_task"] = asyncio.create_task(
            disconnect_when_unauthorized(socket_id, claims)
        )


async def handle_disconnect(socket_id: str, _reason: str) -> None:
    socket_state = await get_socket_server().get_session(socket_id)
    # The client left while `handle_connect` was still running.
    if "claims" not in socket_state:
        return
    socket_state["expiry_task"].cancel()
    # A socket id that is left behind is harmless, and is deleted with its session.
    with suppress(*DATABASE_OUTAGE_ERRORS):
        async with begin_transaction() as session:
            await session.execute(
                update(LoginSession)
                .where(LoginSession.id == socket_state["claims"].session_id)
                .values(socket_ids=func.array_remove(LoginSession.socket_ids, socket_id))
            )


def register_events(server: socketio.AsyncServer) -> None:
    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
