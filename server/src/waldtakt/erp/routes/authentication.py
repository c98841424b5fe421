from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from waldtakt.database import create_session
from waldtakt.erp.keys import authenticate_key
from waldtakt.erp.models import ErpKey
from waldtakt.errors import ApiError, ErrorCode

bearer_scheme = HTTPBearer(scheme_name="ErpKey", auto_error=False)


class ErpRoute(APIRoute):
    """Checks the key before the body is read. A dependency would run only after a large upload."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            credentials = await bearer_scheme(request)
            if credentials is None:
                detail = "The Authorization header has no Bearer ERP key."
                raise ApiError(ErrorCode.UNAUTHORIZED, detail)
            async with create_session() as session:
                request.state.erp_key = await authenticate_key(session, credentials.credentials)
            return await handle_request(request)

        return authenticate_and_handle


async def get_key(request: Request, _: Annotated[object, Depends(bearer_scheme)]) -> ErpKey:
    """Return the key that `ErpRoute` checked, and declare the scheme in the OpenAPI file."""
    key: ErpKey = request.state.erp_key
    return key


AuthenticatedKey = Annotated[ErpKey, Depends(get_key)]
