"""ERP keys: creation, revocation, and the check on every ERP request."""

import hashlib
import secrets
from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.erp.models import ErpKey
from waldtakt.errors import ApiError, ErrorCode

KEY_PREFIX = "wt_erp_"


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


async def create_key(session: AsyncSession, name: str) -> str:
    """Return the new key. Only its hash is stored."""
    key = KEY_PREFIX + secrets.token_urlsafe(32)
    statement = insert(ErpKey).values(name=name, key_hash=hash_key(key))
    statement = statement.on_conflict_do_nothing(index_elements=[ErpKey.name])
    if await session.scalar(statement.returning(ErpKey.id)) is None:
        raise ApiError(ErrorCode.ID_CONFLICT, f"An ERP key named {name!r} already exists.")
    return key


async def list_keys(session: AsyncSession) -> Sequence[ErpKey]:
    return (await session.scalars(select(ErpKey).order_by(ErpKey.name))).all()


async def revoke_key(session: AsyncSession, name: str) -> None:
    if await session.scalar(delete(ErpKey).where(ErpKey.name == name).returning(ErpKey.id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No ERP key is named {name!r}.")


async def authenticate_key(session: AsyncSession, key: str) -> ErpKey:
    stored_key = await session.scalar(select(ErpKey).where(ErpKey.key_hash == hash_key(key)))
    if stored_key is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The ERP key is unknown or revoked.")
    return stored_key
