"""The single-use tokens in reset and invitation links."""

import hashlib
import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.accounts.models import User
from waldtakt.database import Base, get_current_time

RESET_LIFETIME = timedelta(hours=1)
INVITATION_LIFETIME = timedelta(days=7)


class PasswordToken(Base):
    __tablename__ = "password_tokens"

    # Only the hash is stored, so that a database dump contains no usable link.
    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The recipient. A link that went to a mistyped address ends when the office corrects it.
    email: Mapped[str]
    expires_at: Mapped[datetime]


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


def create_password_token(session: AsyncSession, user: User, lifetime: timedelta) -> str:
    """Earlier tokens stay valid, so that a stranger's request cannot void the owner's link."""
    token = secrets.token_urlsafe(32)
    session.add(
        PasswordToken(
            token_hash=hash_token(token),
            user_id=user.id,
            email=user.email,
            expires_at=get_current_time() + lifetime,
        )
    )
    return token


async def find_token_user(session: AsyncSession, token: str) -> User | None:
    """Return the user of a valid `token`. The lock lets only one concurrent request use it."""
    return await session.scalar(
        select(User)
        .join(PasswordToken)
        .where(
            PasswordToken.token_hash == hash_token(token),
            PasswordToken.expires_at > get_current_time(),
            PasswordToken.email == User.email,
            User.active,
        )
        .with_for_update(key_share=True)
    )
