"""Access and refresh tokens: signed JWTs that name a user and a login session."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from typing import Literal
from uuid import UUID

import jwt

from waldtakt.config import get_settings
from waldtakt.errors import ApiError, ErrorCode

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(days=60)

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


def decode_token(token: str, token_type: TokenType) -> TokenClaims:
    try:
        payload = jwt.decode(token, get_signing_key(), algorithms=[ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise ApiError(
            ErrorCode.UNAUTHORIZED, f"The {token_type} token is invalid or expired."
        ) from error
    return TokenClaims(
        user_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
