from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.change_cursor import ChangeXid
from waldtakt.database import Base


class ProgressEntry(Base):
    """A report of work done. It never changes, except that its author can void it."""

    __tablename__ = "progress_entries"
    __table_args__ = (
        Index(None, "order_id", "created_at"),
        Index(None, "photo_ids", postgresql_using="gin"),
        CheckConstraint("volume_m3 >= 0 AND area_ha >= 0", name="quantities"),
        CheckConstraint("(voided_at IS NULL) = (void_reason IS NULL)", name="void_reason"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    note: Mapped[str]
    volume_m3: Mapped[Decimal | None]
    area_ha: Mapped[Decimal | None]
    # Ids of `Media`, in display order.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    # The time on the phone, which may be long before the entry reaches the server.
    created_at: Mapped[datetime] = mapped_column(index=True)
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    change_xid: Mapped[ChangeXid] = mapped_column(index=True)
