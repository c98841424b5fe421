import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.chat.membership import IS_MEMBER
from waldtakt.chat.models import Conversation, Message
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.media.images import normalize_photo
from waldtakt.media.models import Media
from waldtakt.orders.visibility import select_assigned_order_ids
from waldtakt.progress.models import ProgressEntry
from waldtakt.storage import get_file_path, write_file

URL_PREFIX = "/media/"

# The thread count bounds the memory that decoded images take.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")

# A photo is visible to its owner and to everyone who can read a record that contains it.
VISIBLE_MEDIA_QUERY = select(Media.id).where(
    Media.id == bindparam("media_id"),
    (Media.owner_id == bindparam("user_id"))
    | exists().where(
        ProgressEntry.photo_ids.contains(array([Media.id])),
        ProgressEntry.order_id.in_(select_assigned_order_ids(bindparam("user_id"))),
    )
    | exists().where(
        Message.photo_id == Media.id, Conversation.id == Message.conversation_id, IS_MEMBER
    ),
)


def build_photo_url(media_id: UUID) -> str:
    return f"{URL_PREFIX}{media_id}"


async def store_photo(session: AsyncSession, user_id: UUID, media_id: UUID, file: BinaryIO) -> None:
    inserted_id = await session.scalar(
        insert(Media)
        .values(id=media_id, owner_id=user_id)
        .on_conflict_do_nothing(index_elements=[Media.id])
        .returning(Media.id)
    )
    if inserted_id is None:
        existing = await session.get_one(Media, media_id)
        if existing.owner_id != user_id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"Media id {media_id} belongs to another user.")
        return
    photo = await asyncio.get_running_loop().run_in_executor(image_executor, normalize_photo, file)
    await write_file("media", media_id, BytesIO(photo))


async def get_visible_photo_path(session: AsyncSession, user_id: UUID, media_id: UUID) -> Path:
    if not await session.scalar(VISIBLE_MEDIA_QUERY, {"user_id": user_id, "media_id": media_id}):
        raise ApiError(ErrorCode.NOT_FOUND, f"Photo {media_id} was not found.")
    return get_file_path("media", media_id)


async def resolve_photo_urls(
    session: AsyncSession, user_id: UUID, urls: Sequence[str]
) -> list[UUID]:
    """Return the media ids of `urls`, each of which must be an upload of `user_id`."""
    if not urls:
        return []
    error = ApiError(ErrorCode.INVALID_PHOTO_URL, "A photo URL is not an upload of its author.")
    try:
        media_ids = [UUID(url.removeprefix(URL_PREFIX)) for url in urls]
    except ValueError:
        raise error from None
    own_ids = await session.scalars(
        select(Media.id).where(Media.id.in_(media_ids), Media.owner_id == user_id)
    )
    if set(map(build_photo_url, own_ids)) != set(urls):
        raise error
    return media_ids
