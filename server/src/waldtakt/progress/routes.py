from uuid import UUID

from fastapi import APIRouter

from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.progress import service
from waldtakt.progress.schemas import ProgressCreate, ProgressEntry, ProgressVoid
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["progress"])


@router.get("/orders/{order_id}/progress")
async def list_progress(
    session: RequestSession, user: AuthenticatedUser, order_id: UUID
) -> list[ProgressEntry]:
    """The order's entries, newest first, including voided ones."""
    return await service.list_entries(session, user.id, order_id)


@router.post("/progress")
async def create_progress(
    session: RequestSession, user: AuthenticatedUser, body: ProgressCreate
) -> ProgressEntry:
    """Accepted from anyone who was ever assigned, also on a done order."""
    entry = await service.create_entry(session, user.id, body)
    return service.serialize_entry(entry, user.display_name)


@router.post("/progress/{entry_id}/void")
async def void_progress(
    session: RequestSession, user: AuthenticatedUser, entry_id: UUID, body: ProgressVoid
) -> ProgressEntry:
    """Take the caller's own entry out of the order's sums. It stays in the timeline."""
    entry = await service.void_entry(session, user.id, entry_id, body.reason)
    return service.serialize_entry(entry, user.display_name)
