from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from waldtakt.documents import service as documents
from waldtakt.documents.schemas import Document
from waldtakt.erp.documents import remove_document
from waldtakt.erp.orders import serialize_orders, upsert_orders
from waldtakt.erp.paging import read_change_page
from waldtakt.erp.progress import serialize_progress
from waldtakt.erp.routes.authentication import ErpRoute
from waldtakt.erp.routes.limits import MAX_BODY_BYTES, Records
from waldtakt.erp.schemas import ErpOrder, ErpOrderPage, ErpOrderUpsert, ErpProgressPage
from waldtakt.media.responses import build_photo_response
from waldtakt.orders.models import Order
from waldtakt.progress.models import ProgressEntry
from waldtakt.progress.service import get_photo_path
from waldtakt.schemas import EmptyResponse
from waldtakt.storage import MULTIPART_OVERHEAD_BYTES, describe_download
from waldtakt.transactions import RequestSession

DEFAULT_PAGE_SIZE = 500
MAX_PAGE_SIZE = 1_000

PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]

router = APIRouter(route_class=ErpRoute)


@router.put("/orders", max_body_size=MAX_BODY_BYTES)
async def upsert_erp_orders(
    session: RequestSession, body: Records[ErpOrderUpsert]
) -> list[ErpOrder]:
    result = await upsert_orders(session, body)
    return await serialize_orders(session, result.models)


@router.get("/orders")
async def list_erp_orders(
    session: RequestSession, since: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> ErpOrderPage:
    """The orders changed since the cursor; all orders without one. Records can repeat."""
    page = await read_change_page(session, Order, since, limit)
    records = await serialize_orders(session, page.models)
    return ErpOrderPage(records=records, cursor=page.cursor, has_more=page.has_more)


@router.get("/progress")
async def list_erp_progress(
    session: RequestSession, since: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> ErpProgressPage:
    """The entries added or voided since the cursor; all without one. Records can repeat."""
    page = await read_change_page(session, ProgressEntry, since, limit)
    records = await serialize_progress(session, page.models)
    return ErpProgressPage(records=records, cursor=page.cursor, has_more=page.has_more)


@router.get(
    "/media/{media_id}", response_class=FileResponse, responses=describe_download("image/jpeg")
)
async def download_erp_photo(session: RequestSession, media_id: UUID) -> FileResponse:
    """A progress photo. Chat photos are not available to the office."""
    return build_photo_response(await get_photo_path(session, media_id))


@router.post(
    "/orders/{order_id}/documents",
    max_body_size=documents.MAX_DOCUMENT_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_erp_document(
    session: RequestSession, order_id: UUID, file: UploadFile
) -> Document:
    """Adds the file, or replaces the order's document of the same name."""
    stored = await documents.store_document(session, order_id, file.filename or "", file.file)
    return Document.model_validate(stored.document)


@router.delete("/documents/{document_id}")
async def delete_erp_document(session: RequestSession, document_id: UUID) -> EmptyResponse:
    await remove_document(session, document_id)
    return EmptyResponse()
