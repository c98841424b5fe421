"""The chat's Socket.IO events. Every event is acknowledged, also when it fails."""

import logging
from collections.abc import Awaitable, Callable
from functools import partial
from typing import Any

import socketio
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.events import authenticate_socket
from waldtakt.accounts.models import User
from waldtakt.chat import messages
from waldtakt.chat.schemas import (
    Message,
    MessageAck,
    MessageRead,
    MessageReadAck,
    MessageReadEvent,
    MessageSend,
)
from waldtakt.error_handlers import convert_exception, convert_validation_error
from waldtakt.errors import ErrorCode
from waldtakt.rate_limiter import RateLimit, enforce_local_limit
from waldtakt.transactions import begin_transaction

logger = logging.getLogger(__name__)

SOCKET_SCHEMAS: list[type[BaseModel]] = [
    Message,
    MessageSend,
    MessageAck,
    MessageRead,
    MessageReadAck,
    MessageReadEvent,
]
# High enough for a phone to send 500 queued messages at once.
SOCKET_EVENTS = RateLimit("socket-events", max_count=600, window_seconds=60)

EventHandler = Callable[[AsyncSession, User, object], Awaitable[BaseModel]]


async def handle_send(session: AsyncSession, user: User, payload: object) -> MessageAck:
    body = MessageSend.model_validate(payload)
    return MessageAck(message=await messages.send_message(session, user, body))


async def handle_read(session: AsyncSession, user: User, payload: object) -> MessageReadAck:
    await messages.advance_read_cursor(session, user.id, MessageRead.model_validate(payload))
    return MessageReadAck()


async def acknowledge_event(
    handler: EventHandler, socket_id: str, payload: object = None, *_extra_arguments: object
) -> dict[str, Any]:
    """Run `handler` in a transaction. An uncaught exception would leave the client waiting."""
    try:
        enforce_local_limit(SOCKET_EVENTS, socket_id)
        async with begin_transaction() as session:
            user = await authenticate_socket(session, socket_id)
            acknowledgement = await handler(session, user, payload)
        return acknowledgement.model_dump(mode="json", exclude_unset=True)
    except ValidationError as error:
        failure = convert_validation_error(error)
    except Exception as error:
        failure = convert_exception(error)
        if failure.code == ErrorCode.INTERNAL_ERROR:
            logger.exception("Socket event handler %s failed.", handler.__name__)
    return {"error": failure.build_body().model_dump(mode="json")}


def register_events(server: socketio.AsyncServer) -> None:
    server.on("message:send", partial(acknowledge_event, handle_send))
    server.on("message:read", partial(acknowledge_event, handle_read))
