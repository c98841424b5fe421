from decimal import Decimal
from pathlib import Path
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.media.service import build_photo_url, resolve_photo_urls
from waldtakt.orders.service import add_done_quantities, start_order
from waldtakt.orders.visibility import check_assigned, check_ever_assigned
from waldtakt.progress import schemas
from waldtakt.progress.models import ProgressEntry
from waldtakt.storage import get_file_path

TIMELINE_QUERY = (
    select(ProgressEntry, User.display_name)
    .join(User)
    .where(ProgressEntry.order_id == bindparam("order_id"))
    .order_by(ProgressEntry.created_at.desc(), ProgressEntry.id)
)


def serialize_entry(entry: ProgressEntry, user_name: str) -> schemas.ProgressEntry:
    return schemas.ProgressEntry(
        id=entry.id,
        order_id=entry.order_id,
        user_id=entry.user_id,
        user_name=user_name,
        note=entry.note,
        volume_m3=entry.volume_m3,
        area_ha=entry.area_ha,
        photo_urls=[build_photo_url(photo_id) for photo_id in entry.photo_ids],
        location=None if entry.lat is None else schemas.ProgressLocation.model_validate(entry),
        created_at=entry.created_at,
        voided_at=entry.voided_at,
        void_reason=entry.void_reason,
    )


async def list_entries(
    session: AsyncSession, user_id: UUID, order_id: UUID
) -> list[schemas.ProgressEntry]:
    await check_assigned(session, user_id, order_id)
    rows = await session.execute(TIMELINE_QUERY, {"order_id": order_id})
    return [serialize_entry(entry, user_name) for entry, user_name in rows]


async def create_entry(
    session: AsyncSession, user_id: UUID, body: schemas.ProgressCreate
) -> ProgressEntry:
    entry = (
        await session.get(ProgressEntry, body.id)
        or await insert_entry(session, user_id, body)
        or await session.get_one(ProgressEntry, body.id)
    )
    if entry.user_id != user_id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Progress id {body.id} belongs to another user.")
    return entry


async def insert_entry(
    session: AsyncSession, user_id: UUID, body: schemas.ProgressCreate
) -> ProgressEntry | None:
    """Return None when a concurrent request has inserted the same id."""
    await check_ever_assigned(session, user_id, body.order_id)
    entry = await session.scalar(
        insert(ProgressEntry)
        .values(
            user_id=user_id,
            photo_ids=await resolve_photo_urls(session, user_id, body.photo_urls),
            **body.model_dump(by_alias=False, exclude={"photo_urls", "location"}),
            **(body.location.model_dump(by_alias=False) if body.location else {}),
        )
        .on_conflict_do_nothing(index_elements=[ProgressEntry.id])
        .returning(ProgressEntry)
    )
    if entry is not None:
        await start_order(session, entry.order_id)
        await add_to_order(session, entry, sign=1)
    return entry


async def void_entry(
    session: AsyncSession, user_id: UUID, entry_id: UUID, reason: str
) -> ProgressEntry:
    entry = await session.get(ProgressEntry, entry_id, with_for_update=True)
    if entry is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Progress entry {entry_id} was not found.")
    if entry.user_id != user_id:
        await check_assigned(session, user_id, entry.order_id)
        raise ApiError(ErrorCode.FORBIDDEN, "Only its author can void a progress entry.")
    if entry.voided_at is None:
        entry.voided_at = get_current_time()
        entry.void_reason = reason
        await add_to_order(session, entry, sign=-1)
    return entry


async def add_to_order(session: AsyncSession, entry: ProgressEntry, *, sign: int) -> None:
    volume_m3, area_ha = entry.volume_m3 or Decimal(0), entry.area_ha or Decimal(0)
    await add_done_quantities(session, entry.order_id, sign * volume_m3, sign * area_ha)


async def get_photo_path(session: AsyncSession, media_id: UUID) -> Path:
    """For the office, which may read progress photos but no chat photo."""
    if not await session.scalar(
        select(exists().where(ProgressEntry.photo_ids.contains([media_id])))
    ):
        raise ApiError(ErrorCode.NOT_FOUND, f"Photo {media_id} was not found.")
    return get_file_path("media", media_id)
