import asyncio
import hashlib
import mimetypes
import os
import unicodedata
from collections.abc import Sequence
from pathlib import PurePosixPath
from typing import BinaryIO, Literal, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.database import get_current_time
from waldtakt.documents.models import Document
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Order
from waldtakt.orders.service import touch_orders
from waldtakt.orders.visibility import OrderNotFoundError, check_assigned, select_assigned_order_ids
from waldtakt.storage import CHUNK_BYTES, write_file

MAX_DOCUMENT_BYTES = 500 * 1024 * 1024
MAX_NAME_LENGTH = 255
BINARY_MIME_TYPE = "application/octet-stream"

CURRENT_DOCUMENTS = select(Document).where(Document.replaced_at.is_(None))
ORDER_DOCUMENTS = CURRENT_DOCUMENTS.where(Document.order_id == bindparam("order_id"))


class StoredDocument(NamedTuple):
    document: Document
    outcome: Literal["created", "updated", "unchanged"]


async def list_documents(
    session: AsyncSession, user_id: UUID, order_id: UUID
) -> Sequence[Document]:
    await check_assigned(session, user_id, order_id)
    query = ORDER_DOCUMENTS.order_by(Document.name)
    return (await session.scalars(query, {"order_id": order_id})).all()


async def get_visible_document(session: AsyncSession, user_id: UUID, document_id: UUID) -> Document:
    document = await session.scalar(
        CURRENT_DOCUMENTS.where(
            Document.id == document_id, Document.order_id.in_(select_assigned_order_ids(user_id))
        )
    )
    if document is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Document {document_id} was not found.")
    return document


def normalize_name(name: str) -> str:
    """Drop any directory, and compose umlauts, which macOS stores as two code points."""
    base_name = unicodedata.normalize("NFC", name.replace("\\", "/").rpartition("/")[2]).strip()
    has_control_character = any(unicodedata.category(char) in {"Cc", "Cs"} for char in base_name)
    if not base_name.strip(".") or len(base_name) > MAX_NAME_LENGTH or has_control_character:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            f"File name {name!r} must have 1 to {MAX_NAME_LENGTH} printable characters.",
        )
    return base_name


def guess_mime_type(name: str) -> str:
    mime_type, _ = mimetypes.guess_type(f"document{PurePosixPath(name).suffix}")
    return mime_type or BINARY_MIME_TYPE


def compute_sha256(file: BinaryIO) -> bytes:
    digest = hashlib.sha256()
    file.seek(0)
    while chunk := file.read(CHUNK_BYTES):
        digest.update(chunk)
    file.seek(0)
    return digest.digest()


async def store_document(
    session: AsyncSession, order_id: UUID, name: str, file: BinaryIO
) -> StoredDocument:
    """Add `file` to the order, replacing a document of the same name with other content."""
    name = normalize_name(name)
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_DOCUMENT_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"{name} exceeds {MAX_DOCUMENT_BYTES} bytes.")
    sha256 = await asyncio.to_thread(compute_sha256, file)

    # The lock serialises concurrent uploads of one name.
    if await session.get(Order, order_id, with_for_update={"key_share": True}) is None:
        raise OrderNotFoundError(order_id)
    query = ORDER_DOCUMENTS.where(Document.name == name)
    previous = await session.scalar(query, {"order_id": order_id})
    if previous is not None:
        if previous.sha256 == sha256:
            return StoredDocument(previous, "unchanged")
        previous.replaced_at = get_current_time()
        await session.flush()

    document = Document(
        id=uuid4(),
        order_id=order_id,
        name=name,
        mime_type=guess_mime_type(name),
        size_bytes=size_bytes,
        sha256=sha256,
    )
    await write_file("documents", document.id, file)
    session.add(document)
    await session.flush()
    await touch_orders(session, [order_id])
    return StoredDocument(document, "created" if previous is None else "updated")
