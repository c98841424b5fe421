"""Real server processes and Socket.IO clients, for what an in-process request cannot show."""

import asyncio
import os
import socket
import subprocess
import sys
from collections import defaultdict
from contextlib import asynccontextmanager, suppress

import httpx
import socketio

TIMEOUT_SECONDS = 10
STARTUP_TIMEOUT_SECONDS = 60


def get_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@asynccontextmanager
async def run_server(*, log_file=None, **environment):
    """Runs a server process on the test database, and yields its address."""
    # The socket already listens, so the first request simply waits for the start.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        arguments = ["--factory", "waldtakt.main:create_app", "--fd", str(listener.fileno())]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments, "--timeout-graceful-shutdown", "1"],
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        async with httpx.AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS) as client:
            await client.get(f"{url}/health")
        yield url
    finally:
        process.terminate()
        await asyncio.to_thread(process.wait)


class SocketClient:
    """Queues every event by name, including "disconnect" and "connect_error"."""

    def __init__(self):
        self.client = socketio.AsyncClient(reconnection=False)
        self.queues = defaultdict(asyncio.Queue)
        self.client.on("*", lambda name, payload: self.queues[name].put_nowait(payload))
        self.client.on("disconnect", self.queues["disconnect"].put_nowait)
        self.client.on("connect_error", self.queues["connect_error"].put_nowait)

    async def connect(self, url, token):
        """Returns after a refusal too, which `receive_event("connect_error")` then reads."""
        with suppress(socketio.exceptions.ConnectionError):
            await self.client.connect(
                url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
            )

    async def receive_event(self, name):
        return await asyncio.wait_for(self.queues[name].get(), TIMEOUT_SECONDS)

    async def send_event(self, name, payload):
        """Returns the acknowledgement."""
        return await self.client.call(name, payload, timeout=TIMEOUT_SECONDS)
