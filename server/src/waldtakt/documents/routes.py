from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.documents import service
from waldtakt.documents.schemas import Document
from waldtakt.storage import build_file_response, describe_download, get_file_path
from waldtakt.transactions import RequestSession

# Every other type, such as HTML or SVG, is served as bytes, so that no browser runs its scripts.
PASSIVE_MIME_TYPES = {"application/pdf", "image/jpeg", "image/png", "image/webp"}

router = APIRouter(tags=["documents"])


@router.get("/orders/{order_id}/documents")
async def list_documents(
    session: RequestSession, user: AuthenticatedUser, order_id: UUID
) -> list[Document]:
    documents = await service.list_documents(session, user.id, order_id)
    return [Document.model_validate(document) for document in documents]


@router.get(
    "/documents/{document_id}", response_class=FileResponse, responses=describe_download("*/*")
)
async def download_document(
    session: RequestSession, user: AuthenticatedUser, document_id: UUID
) -> FileResponse:
    """The file as an attachment. Supports Range requests."""
    document = await service.get_visible_document(session, user.id, document_id)
    is_passive = document.mime_type in PASSIVE_MIME_TYPES
    return build_file_response(
        get_file_path("documents", document.id),
        document.mime_type if is_passive else service.BINARY_MIME_TYPE,
        document.name,
    )
