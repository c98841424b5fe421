from typing import Annotated

import typer
import uvicorn

from waldtakt.config import get_settings
from waldtakt.realtime import MAX_SOCKET_MESSAGE_BYTES

SHUTDOWN_TIMEOUT_SECONDS = 10
# Longer than the app's 60 s pull and than the idle timeout of common proxies.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65_535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of processes.")] = 1,
    forwarded_allow_ips: Annotated[
        str,
        typer.Option(
            envvar="FORWARDED_ALLOW_IPS",
            help="Comma-separated proxies whose X-Forwarded-For header is trusted.",
        ),
    ] = "127.0.0.1",
    access_log: Annotated[bool, typer.Option(help="Log each request.")] = True,
) -> None:
    """Serve the HTTP API and Socket.IO."""
    # Invalid settings are reported once here, instead of by every worker as a traceback.
    get_settings()
    uvicorn.run(
        "waldtakt.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        loop="uvloop",
        proxy_headers=True,
        forwarded_allow_ips=forwarded_allow_ips,
        access_log=access_log,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Events are a few hundred bytes, and a compressor costs memory for each socket.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
