"""Imports a directory that has one subdirectory of documents per order number."""

import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.documents.service import MAX_DOCUMENT_BYTES, normalize_name
from waldtakt.erp.importers.problems import InputFileError, build_file_error
from waldtakt.errors import ApiError
from waldtakt.orders.models import Order

# Left behind by Windows, macOS and open Office files.
SYSTEM_FILE_PREFIXES = (".", "~$", "thumbs.db", "desktop.ini", "__macosx")


@dataclass(frozen=True)
class DocumentFile:
    order_id: UUID
    path: Path


async def find_document_files(session: AsyncSession, directory: Path) -> list[DocumentFile]:
    """Check the whole directory, so that a refused import stores no file."""
    order_ids = await _read_order_ids_by_directory_name(session)
    files: list[DocumentFile] = []
    problems = []
    for subdirectory in _list_children(directory):
        order_id = order_ids.get(unicodedata.normalize("NFC", subdirectory.name))
        if not subdirectory.is_dir():
            problems.append(f"{subdirectory}: the file is not in an order's subdirectory")
        elif order_id is None:
            problems.append(f"{subdirectory}: no order has the number {subdirectory.name!r}")
        else:
            paths = list(_list_files(subdirectory))
            problems.extend(_find_file_problems(paths))
            files.extend(DocumentFile(order_id, path) for path in paths)
    if problems:
        raise InputFileError(problems)
    if not files:
        raise build_file_error(directory.resolve(), "the directory has no documents")
    return files


async def _read_order_ids_by_directory_name(session: AsyncSession) -> dict[str, UUID]:
    order_ids = dict((await session.execute(select(Order.number, Order.id))).all())
    # A directory name cannot hold the slash of a number such as 2027/14.
    return {number.replace("/", "_"): each for number, each in order_ids.items()} | order_ids


def _list_children(directory: Path) -> list[Path]:
    children = sorted(directory.iterdir())
    return [each for each in children if not each.name.lower().startswith(SYSTEM_FILE_PREFIXES)]


def _list_files(directory: Path) -> Iterator[Path]:
    for child in _list_children(directory):
        yield from _list_files(child) if child.is_dir() else [child]


def _find_file_problems(paths: list[Path]) -> Iterator[str]:
    paths_by_name: dict[str, Path] = {}
    for path in paths:
        try:
            first_path = paths_by_name.setdefault(normalize_name(path.name), path)
        except ApiError as error:
            yield f"{path}: {error.detail}"
            continue
        if first_path != path:
            yield f"{path}: the order already has this name in {first_path.parent}"
        if path.stat().st_size > MAX_DOCUMENT_BYTES:
            yield f"{path}: the file exceeds the limit of {MAX_DOCUMENT_BYTES >> 20} MB"
