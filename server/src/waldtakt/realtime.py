"""The Socket.IO server, and the events that a transaction publishes after its commit."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cache
from typing import Literal
from uuid import UUID

import socketio
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.config import get_settings
from waldtakt.redis_client import REDIS_OPTIONS
from waldtakt.schemas import Schema

MAX_SOCKET_MESSAGE_BYTES = 64 * 1024

Resource = Literal[
    "me", "colleagues", "machines", "orders", "timeEntries", "teamTime", "conversations", "maps"
]


class SyncChanged(Schema):
    resource: Resource
    id: UUID | None = None


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload: Schema
    # None addresses every connected user.
    user_ids: frozenset[UUID] | None


@dataclass
class PublishQueue:
    events: list[SocketEvent] = field(default_factory=list)
    revoked_socket_ids: list[str] = field(default_factory=list)


def create_redis_manager(*, write_only: bool) -> socketio.AsyncRedisManager:
    settings = get_settings()
    return socketio.AsyncRedisManager(
        settings.redis_url,
        channel=f"{settings.redis_prefix}socketio",
        write_only=write_only,
        redis_options=REDIS_OPTIONS,
    )


@cache
def get_socket_server() -> socketio.AsyncServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_redis_manager(write_only=False),
        transports=["websocket"],
        # Concurrent handlers would reorder one client's burst of messages.
        async_handlers=False,
        # A socket authenticates with a token and not a cookie, so its origin grants nothing.
        # React Native sends an Origin header that differs by platform and proxy.
        cors_allowed_origins="*",
        cors_credentials=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_publish_queue(session: AsyncSession) -> PublishQueue:
    queue: PublishQueue = session.info.setdefault("publish_queue", PublishQueue())
    return queue


def queue_event(
    session: AsyncSession, name: str, payload: Schema, user_ids: Iterable[UUID] | None
) -> None:
    """Emit the event to `user_ids` (None: to everyone) once `session` has committed."""
    event = SocketEvent(name, payload, None if user_ids is None else frozenset(user_ids))
    get_publish_queue(session).events.append(event)


def announce_change(
    session: AsyncSession,
    resource: Resource,
    user_ids: Iterable[UUID] | None,
    record_id: UUID | None = None,
) -> None:
    """Queue `sync:changed`, which makes the apps of `user_ids` refetch `resource`."""
    payload = SyncChanged(resource=resource, id=record_id)
    queue_event(session, "sync:changed", payload, user_ids)


async def publish_queue(session: AsyncSession, server: socketio.AsyncServer) -> None:
    """Publish what the committed `session` queued. The manager logs a Redis failure."""
    queue = get_publish_queue(session)
    for socket_id in queue.revoked_socket_ids:
        await server.disconnect(socket_id)
    for event in queue.events:
        payload = event.payload.model_dump(mode="json", exclude_defaults=True)
        if event.user_ids is None:
            await server.emit(event.name, payload)
        # Socket.IO would broadcast to an empty list of rooms.
        elif event.user_ids:
            await server.emit(event.name, payload, to=list(map(get_user_room, event.user_ids)))
