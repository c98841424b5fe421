import socketio
from pydantic import BaseModel

SOCKET_SCHEMAS: list[type[BaseModel]] = []


def register_events(server: socketio.AsyncServer) -> None:
    """Register the chat's Socket.IO event handlers."""
