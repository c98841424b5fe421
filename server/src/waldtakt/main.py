"""The ASGI application: `uvicorn --factory waldtakt.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES
from starlette.types import ASGIApp

from waldtakt import health
from waldtakt.accounts import events as account_events
from waldtakt.accounts import password_routes
from waldtakt.accounts import routes as account_routes
from waldtakt.chat import events as chat_events
from waldtakt.chat import routes as chat_routes
from waldtakt.config import get_settings
from waldtakt.database import get_engine
from waldtakt.documents import routes as document_routes
from waldtakt.erp import routes as erp_routes
from waldtakt.error_handlers import register_error_handlers
from waldtakt.errors import ErrorResponse
from waldtakt.log_redaction import install_log_redaction
from waldtakt.maps import routes as map_routes
from waldtakt.media import routes as media_routes
from waldtakt.middleware import API_HEADER, DefaultHeadersMiddleware, JsonErrorMiddleware
from waldtakt.orders import routes as order_routes
from waldtakt.progress import routes as progress_routes
from waldtakt.realtime import get_socket_server
from waldtakt.redis_client import get_redis
from waldtakt.sync import routes as sync_routes
from waldtakt.timesheets import review_routes
from waldtakt.timesheets import routes as timesheet_routes

# Upload and ERP routes set their own `max_body_size`.
MAX_BODY_BYTES = 256 * 1024
MIN_GZIP_BYTES = 8 * 1024

# Routes are matched in this order, so the most frequent ones come first.
ROUTERS = (
    timesheet_routes.router,
    order_routes.router,
    sync_routes.router,
    health.router,
    chat_routes.router,
    account_routes.router,
    password_routes.router,
    review_routes.router,
    progress_routes.router,
    media_routes.router,
    document_routes.router,
    map_routes.router,
    erp_routes.router,
)


@asynccontextmanager
async def manage_process(_api: FastAPI) -> AsyncIterator[None]:
    # A full garbage collection would otherwise pause all sockets to scan the loaded modules.
    gc.freeze()
    yield
    await get_engine().dispose()
    await get_redis().aclose()


def create_api() -> FastAPI:
    """Build the HTTP routes. This needs no settings, so the OpenAPI export can call it."""
    api = FastAPI(
        title="Waldtakt",
        version=version("waldtakt"),
        lifespan=manage_process,
        max_body_size=MAX_BODY_BYTES,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # The interactive pages load their scripts from a CDN.
        docs=None,
    )
    register_error_handlers(api)
    api.add_middleware(
        GZipMiddleware,
        minimum_size=MIN_GZIP_BYTES,
        compresslevel=1,
        exclude_content_types=(
            *DEFAULT_EXCLUDED_CONTENT_TYPES,
            "application/pdf",
            "application/octet-stream",
        ),
    )
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app() -> ASGIApp:
    install_log_redaction()
    socket_server = get_socket_server()
    account_events.register_events(socket_server)
    chat_events.register_events(socket_server)
    # CORS wraps the whole API, so that a browser can also read the 413 and 500 responses.
    http_app = CORSMiddleware(
        DefaultHeadersMiddleware(JsonErrorMiddleware(create_api())),
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[API_HEADER, "Retry-After", "Content-Range"],
    )
    app: ASGIApp = socketio.ASGIApp(socket_server, http_app)
    return app
