"""Mutation ids make the app's queued updates idempotent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base


class Mutation(Base):
    __tablename__ = "mutations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The rev that an order edit produced, which its replay reports again.
    order_rev: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


async def record_mutation(
    session: AsyncSession, user_id: UUID, mutation_id: UUID
) -> Mutation | None:
    """Record `mutation_id`, or return None when it is a replay.

    A concurrent request with the same id waits here for the first one. A refusal rolls the
    record back, so the corrected request may reuse the id.
    """
    return await session.scalar(
        insert(Mutation)
        .values(user_id=user_id, id=mutation_id)
        .on_conflict_do_nothing()
        .returning(Mutation)
    )
