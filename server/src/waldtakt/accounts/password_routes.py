from fastapi import APIRouter, Request

from waldtakt.accounts import password_page, password_service
from waldtakt.accounts.dependencies import AccessClaims, LockedUser
from waldtakt.accounts.mail_tasks import enqueue_reset_mail
from waldtakt.accounts.password_schemas import PasswordChange, PasswordResetRequest
from waldtakt.accounts.rate_limits import limit_password_change, limit_reset_request
from waldtakt.schemas import EmptyResponse
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["accounts"])
router.include_router(password_page.router)


@router.post("/auth/password")
async def change_password(
    session: RequestSession, user: LockedUser, claims: AccessClaims, body: PasswordChange
) -> EmptyResponse:
    """Change the caller's password and end their other sessions."""
    await limit_password_change(claims.session_id)
    await password_service.change_password(session, user, claims.session_id, body)
    return EmptyResponse()


@router.post("/auth/reset", status_code=202)
async def request_password_reset(request: Request, body: PasswordResetRequest) -> EmptyResponse:
    """Mail a reset link. The response is the same for an unknown address."""
    await limit_reset_request(request, body.email)
    await enqueue_reset_mail(body.email)
    return EmptyResponse()
