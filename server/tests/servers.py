"""Real server processes and Socket.IO clients, for what an in-process request cannot show."""

import asyncio
import os
import socket
import subprocess
import sys
from collections import defaultdict
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx
import socketio

TIMEOUT_SECONDS = 10
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def get_unused_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until_serving(url, process):
    async with httpx.AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS) as client:
        while process.poll() is None:
            with suppress(httpx.ConnectError):
                return await client.get(f"{url}/health")
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"The server exited with code {process.returncode}.")


@asynccontextmanager
async def run_server(*, log_file=None, **environment):
    """Runs `waldtakt serve` on the test database, and yields its address."""
    port = get_unused_port()
    url = f"http://127.0.0.1:{port}"
    process = subprocess.Popen(
        [Path(sys.executable).with_name("waldtakt"), "serve", "--port", str(port)],
        env=os.environ | environment,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        await asyncio.wait_for(wait_until_serving(url, process), STARTUP_TIMEOUT_SECONDS)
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
