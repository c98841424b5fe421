from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from waldtakt.accounts.dependencies import AuthenticatedUser, get_user
from waldtakt.maps import order_map
from waldtakt.maps.schemas import OrderMap
from waldtakt.maps.tile_math import MAX_ZOOM
from waldtakt.storage import DOWNLOAD_HEADERS, describe_download
from waldtakt.transactions import RequestSession

MIME_TYPE_BY_FORMAT = {"png": "image/png", "jpg": "image/jpeg", "webp": "image/webp"}
# The next import gives the same URL another tile.
TILE_HEADERS = DOWNLOAD_HEADERS | {"Cache-Control": "no-store"}

Zoom = Annotated[int, Path(ge=0, le=MAX_ZOOM)]
TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]

router = APIRouter(tags=["maps"])


@router.get("/orders/{order_id}/map")
async def get_order_map(
    session: RequestSession, user: AuthenticatedUser, order_id: UUID
) -> OrderMap:
    """The tiles around the order, and the three rescue points nearest to its meeting point."""
    return await order_map.get_order_map(session, user.id, order_id)


@router.get(
    "/tiles/{z}/{x}/{y}",
    dependencies=[Depends(get_user)],
    response_class=Response,
    responses=describe_download("image/*"),
)
async def download_tile(session: RequestSession, z: Zoom, x: TileIndex, y: TileIndex) -> Response:
    content, tile_format = await order_map.get_tile(session, z, x, y)
    return Response(content, media_type=MIME_TYPE_BY_FORMAT[tile_format], headers=TILE_HEADERS)
