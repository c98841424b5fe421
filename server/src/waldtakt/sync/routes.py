from fastapi import APIRouter

from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.sync import service
from waldtakt.sync.schemas import SyncVersions
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["sync"])


@router.get("/sync/versions")
async def get_sync_versions(session: RequestSession, user: AuthenticatedUser) -> SyncVersions:
    """The app polls this route, and refetches only the resources whose version has changed."""
    return await service.get_versions(session, user.id)
