"""Files in `STORAGE_DIRECTORY`. A file is named by its record's id and never changes."""

import asyncio
import os
from pathlib import Path
from typing import Any, BinaryIO, Literal
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi.responses import FileResponse

from waldtakt.config import get_settings

CHUNK_BYTES = 1024 * 1024
# What an upload route allows on top of its file: the boundaries, part headers and other fields.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
TEMPORARY_SUFFIX = ".tmp"

FileKind = Literal["media", "documents"]

DOWNLOAD_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    # A cache on a shared phone must not answer one user with another user's download.
    "Vary": "Authorization",
    "Content-Security-Policy": "sandbox; default-src 'none'",
    "X-Content-Type-Options": "nosniff",
}


def get_file_path(kind: FileKind, record_id: UUID) -> Path:
    return get_settings().storage_directory / kind / record_id.hex[:2] / record_id.hex


def get_pending_directory(kind: FileKind) -> Path:
    """Return the directory of partial files, and of an empty marker per recently written file.

    The cleanup task follows the markers to the files whose transaction did not commit.
    """
    return get_settings().storage_directory / "pending" / kind


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file(kind: FileKind, record_id: UUID, source: BinaryIO) -> None:
    """Write `source` atomically and durably, because the app then deletes its own copy."""
    path = get_file_path(kind, record_id)
    marker_path = get_pending_directory(kind) / record_id.hex
    temporary_path = marker_path.with_name(f"{uuid4().hex}{TEMPORARY_SUFFIX}")
    for directory in (path.parent, marker_path.parent):
        await aiofiles.os.makedirs(directory, exist_ok=True)
    await asyncio.to_thread(marker_path.touch)
    try:
        async with aiofiles.open(temporary_path, "wb") as target:
            while chunk := await asyncio.to_thread(source.read, CHUNK_BYTES):
                await target.write(chunk)
            await target.flush()
            await asyncio.to_thread(os.fsync, target.fileno())
        await aiofiles.os.replace(temporary_path, path)
        await asyncio.to_thread(flush_directory, path.parent)
    finally:
        temporary_path.unlink(missing_ok=True)


def build_file_response(path: Path, mime_type: str, filename: str | None = None) -> FileResponse:
    """Serve `path` with Range support; with `filename`, as an attachment."""
    return FileResponse(path, media_type=mime_type, filename=filename, headers=DOWNLOAD_HEADERS)


def describe_download(mime_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that answers with a file."""
    return {200: {"content": {mime_type: {}}}}
