from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.media import service
from waldtakt.media.responses import build_photo_response
from waldtakt.media.schemas import MediaUpload
from waldtakt.storage import MULTIPART_OVERHEAD_BYTES, describe_download
from waldtakt.transactions import RequestSession

MAX_PHOTO_BYTES = 10 * 1024 * 1024

router = APIRouter(tags=["media"])


@router.post("/media", max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_photo(
    session: RequestSession,
    user: AuthenticatedUser,
    id: Annotated[UUID, Form()],
    file: UploadFile,
) -> MediaUpload:
    """Store a JPEG, PNG or WebP image of up to 10 MB as an upright JPEG without metadata."""
    if file.size and file.size > MAX_PHOTO_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    await service.store_photo(session, user.id, id, file.file)
    return MediaUpload(url=service.build_photo_url(id))


@router.get(
    "/media/{media_id}", response_class=FileResponse, responses=describe_download("image/jpeg")
)
async def download_photo(
    session: RequestSession, user: AuthenticatedUser, media_id: UUID
) -> FileResponse:
    return build_photo_response(await service.get_visible_photo_path(session, user.id, media_id))
