from starlette.datastructures import Headers, MutableHeaders
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from waldtakt.error_handlers import build_response
from waldtakt.errors import ApiError, ErrorCode

API_HEADER = "Waldtakt-Api"

# `max_body_size` sends the 413, and `FileResponse` the other two.
ERROR_BY_STATUS = {
    400: (ErrorCode.VALIDATION_FAILED, "The Range header is malformed."),
    413: (ErrorCode.PAYLOAD_TOO_LARGE, "The body exceeds the size limit."),
    416: (ErrorCode.VALIDATION_FAILED, "The Range header lies beyond the end of the file."),
}


class DefaultHeadersMiddleware:
    """Adds the headers that every response carries."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                # By this header the app tells the server from a captive portal.
                headers[API_HEADER] = "1"
                # A phone's HTTP cache would keep the data after sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)


class JsonErrorMiddleware:
    """Replaces the plain-text errors that the framework sends without raising an exception."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_error(message):
                is_replaced = True
                await build_json_error(message)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_error(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] in ERROR_BY_STATUS
        and Headers(raw=message["headers"]).get("Content-Type") != "application/json"
    )


def build_json_error(response_start: Message) -> Response:
    response = build_response(ApiError(*ERROR_BY_STATUS[response_start["status"]]))
    response.status_code = response_start["status"]
    if content_range := Headers(raw=response_start["headers"]).get("Content-Range"):
        response.headers["Content-Range"] = content_range
    return response
