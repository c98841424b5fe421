"""Access and refresh tokens: signed JWTs that name a user and a login session."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache, lru_cache
from typing import Literal
from uuid import UUID

import jwt

from waldtakt.config import get_settings
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=60)
VERIFIED_TOKEN_CACHE_SIZE = 4_096

TokenType = Literal["access", "refresh"]


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    session_id: UUID
    expires_at: datetime


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, token_type: TokenType) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "exp": claims.expires_at,
        "aud": token_type,
    }
    return jwt.encode(payload, get_signing_key(), ALGORITHM)


# A phone sends the same token for 15 minutes, and verifying it takes a tenth of a simple request.
@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_token(token: str, token_type: TokenType) -> TokenClaims:
    payload = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], audience=token_type)
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def decode_token(token: str, token_type: TokenType) -> TokenClaims:
    with suppress(jwt.InvalidTokenError):
        claims = verify_token(token, token_type)
        if claims.expires_at > get_current_time():
            return claims
    raise ApiError(ErrorCode.UNAUTHORIZED, f"The {token_type} token is invalid or expired.")
