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


async def write_file(path: Path, source: BinaryIO) -> None:
    """Write `source` atomically and durably, because the app then deletes its own copy."""
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        async with aiofiles.open(temporary_path, "wb") as target:
            while chunk := await asyncio.to_thread(source.read, CHUNK_BYTES):
                await target.write(chunk)
            await target.flush()
            await asyncio.to_thread(os.fsync, target.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        temporary_path.unlink(missing_ok=True)


def build_file_response(path: Path, mime_type: str, filename: str | None = None) -> FileResponse:
    """Serve `path` with Range support; with `filename`, as an attachment."""
    return FileResponse(path, media_type=mime_type, filename=filename, headers=DOWNLOAD_HEADERS)


def describe_download(mime_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that answers with a file."""
    return {200: {"content": {mime_type: {}}}}
