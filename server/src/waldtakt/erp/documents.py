from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import get_current_time
from waldtakt.documents.models import Document
from waldtakt.documents.service import CURRENT_DOCUMENTS
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.service import touch_orders


async def remove_document(session: AsyncSession, document_id: UUID) -> None:
    """Hide the document like a replaced one, whose file the periodic cleanup deletes."""
    document = await session.scalar(CURRENT_DOCUMENTS.where(Document.id == document_id))
    if document is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Document {document_id} does not exist.")
    # An upload also locks the order before the document.
    await touch_orders(session, [document.order_id])
    document.replaced_at = get_current_time()
