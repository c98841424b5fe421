"""Route parameters that authenticate the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waldtakt.accounts.models import Role, User
from waldtakt.accounts.sessions import authenticate
from waldtakt.accounts.tokens import TokenClaims, decode_token
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.transactions import RequestSession

bearer_scheme = HTTPBearer(scheme_name="AccessToken", auto_error=False)


async def get_access_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The Authorization header has no Bearer token.")
    return decode_token(credentials.credentials, "access")


AccessClaims = Annotated[TokenClaims, Depends(get_access_claims)]


async def get_user(session: RequestSession, claims: AccessClaims) -> User:
    return await authenticate(session, claims)


async def get_locked_user(session: RequestSession, claims: AccessClaims) -> User:
    return await authenticate(session, claims, lock=True)


AuthenticatedUser = Annotated[User, Depends(get_user)]
# Serialises the requests of one user, without a statement of its own.
LockedUser = Annotated[User, Depends(get_locked_user)]


async def get_lead(user: AuthenticatedUser) -> User:
    if user.role != Role.LEAD:
        raise ApiError(ErrorCode.FORBIDDEN, "This route requires the role 'lead'.")
    return user


AuthenticatedLead = Annotated[User, Depends(get_lead)]
