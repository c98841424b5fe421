from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base, get_current_time


class Document(Base):
    """A file of an order. New content gets a new id, so that the app can cache by id."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "order_id", "name", unique=True, postgresql_where=text("replaced_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[bytes]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # A replaced document is invisible. The cleanup task removes it with its file.
    replaced_at: Mapped[datetime | None]

    @property
    def url(self) -> str:
        return f"/documents/{self.id}"
