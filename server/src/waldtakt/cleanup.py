"""The nightly removal of records and files that nothing needs any more."""

import logging
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import LoginSession
from waldtakt.accounts.password_tokens import PasswordToken
from waldtakt.celery_app import app
from waldtakt.chat.models import Message
from waldtakt.database import get_current_time
from waldtakt.documents.models import Document
from waldtakt.media.models import Media
from waldtakt.mutations import Mutation
from waldtakt.progress.models import ProgressEntry
from waldtakt.storage import TEMPORARY_SUFFIX, FileKind, get_file_path, get_pending_directory
from waldtakt.transactions import run_transaction

logger = logging.getLogger(__name__)

# A phone may be offline for weeks, and then replay a mutation or use an earlier upload.
RETENTION_PERIOD = timedelta(days=90)
# Longer than any transaction that writes a file.
PENDING_PERIOD = timedelta(days=1)

MODEL_BY_FILE_KIND: dict[FileKind, type[Media | Document]] = {"media": Media, "documents": Document}


async def delete_expired_records(session: AsyncSession) -> list[Path]:
    """Return the files of the deleted records, which may be removed after the commit."""
    now = get_current_time()
    cutoff = now - RETENTION_PERIOD
    await session.execute(delete(LoginSession).where(LoginSession.expires_at < now))
    await session.execute(delete(PasswordToken).where(PasswordToken.expires_at < now))
    await session.execute(delete(Mutation).where(Mutation.created_at < cutoff))
    media_ids = await session.scalars(
        delete(Media)
        .where(
            Media.created_at < cutoff,
            ~exists().where(Message.photo_id == Media.id),
            ~exists().where(ProgressEntry.photo_ids.contains(array([Media.id]))),
        )
        .returning(Media.id)
    )
    document_ids = await session.scalars(
        delete(Document).where(Document.replaced_at < cutoff).returning(Document.id)
    )
    return [
        *(get_file_path("media", media_id) for media_id in media_ids),
        *(get_file_path("documents", document_id) for document_id in document_ids),
    ]


def is_past_pending_period(path: Path) -> bool:
    return path.stat().st_mtime < (get_current_time() - PENDING_PERIOD).timestamp()


async def delete_uncommitted_files(session: AsyncSession) -> None:
    """Delete the files that a rolled-back or interrupted transaction wrote.

    Deleting every file without a record would empty the storage while the database awaits a
    restore, so only marked files are considered.
    """
    for kind, model in MODEL_BY_FILE_KIND.items():
        for path in get_pending_directory(kind).glob("*"):
            is_marker = path.suffix != TEMPORARY_SUFFIX
            is_uncommitted = is_marker and await session.get(model, UUID(path.name)) is None
            # The age is checked after the query, because a retried upload renews its marker.
            with suppress(FileNotFoundError):
                if is_past_pending_period(path):
                    if is_uncommitted:
                        get_file_path(kind, UUID(path.name)).unlink(missing_ok=True)
                    path.unlink()


@app.task
def run_cleanup() -> None:
    paths = run_transaction(delete_expired_records)
    for path in paths:
        path.unlink(missing_ok=True)
    logger.info("Cleanup removed %d expired files.", len(paths))
    run_transaction(delete_uncommitted_files)
