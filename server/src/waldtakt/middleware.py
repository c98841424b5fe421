from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waldtakt.error_handlers import build_response
from waldtakt.errors import ApiError, ErrorCode

API_HEADER = "Waldtakt-Api"


class ApiHeaderMiddleware:
    """Marks every response, so that the app can tell it from that of a captive portal."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (API_HEADER.lower().encode(), b"1")]
            await send(message)

        await self.app(scope, receive, send_with_header)


class PayloadTooLargeMiddleware:
    """Replaces the plain-text 413 of FastAPI's `max_body_size`, which bypasses the handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The body exceeds the size limit.")
                await build_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
