"""One transaction per request, socket event or command. Services never commit."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

import socketio
from fastapi import BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import create_engine, create_session
from waldtakt.realtime import create_redis_manager, get_socket_server, publish_queue

ResultT = TypeVar("ResultT")


async def provide_session(background_tasks: BackgroundTasks) -> AsyncIterator[AsyncSession]:
    async with create_session() as session:
        yield session
        await session.commit()
    background_tasks.add_task(publish_queue, session, get_socket_server())


# The "function" scope commits before the response is sent; events go out after it.
RequestSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]


@asynccontextmanager
async def begin_transaction() -> AsyncIterator[AsyncSession]:
    """Open a transaction in the server process but outside a request, as a socket event does."""
    async with create_session() as session:
        yield session
        await session.commit()
    await publish_queue(session, get_socket_server())


def run_transaction(
    operation: Callable[[AsyncSession], Awaitable[ResultT]], *, dry_run: bool = False
) -> ResultT:
    """Run `operation` from synchronous code: a CLI command or a Celery task.

    Connections are bound to their event loop, so each call opens and closes its own.
    """

    async def run_operation() -> ResultT:
        engine = create_engine()
        manager = create_redis_manager(write_only=True)
        try:
            async with create_session(engine) as session:
                result = await operation(session)
                if not dry_run:
                    await session.commit()
                    await publish_queue(session, socketio.AsyncServer(client_manager=manager))
                return result
        finally:
            await engine.dispose()
            if manager.redis is not None:
                await manager.redis.aclose()

    return asyncio.run(run_operation())
