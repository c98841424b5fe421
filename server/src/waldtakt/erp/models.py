from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base, get_current_time


class ErpKey(Base):
    """A credential of the ERP API. Revoking it deletes the row."""

    __tablename__ = "erp_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    # SHA-256 is enough, because a key is 256 random bits.
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
