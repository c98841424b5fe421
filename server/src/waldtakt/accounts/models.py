from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.change_cursor import ChangeXid
from waldtakt.database import Base


class Role(StrEnum):
    WORKER = auto()
    LEAD = auto()


class Language(StrEnum):
    DE = auto()
    EN = auto()


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)


class User(Base):
    __tablename__ = "users"
    # Deferred, so that one import can move an address from one person to another.
    __table_args__ = (UniqueConstraint("email", deferrable=True, initially="DEFERRED"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    personnel_number: Mapped[str] = mapped_column(unique=True)
    # Stored trimmed and in lower case.
    email: Mapped[str]
    # None until an invited user has chosen a password.
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    role: Mapped[Role]
    phone: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.DE)
    active: Mapped[bool] = mapped_column(default=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    daily_target_min: Mapped[int] = mapped_column(default=480)
    last_synced_at: Mapped[datetime | None]
    # Advances with every column that the app reads; the trigger lists them.
    change_xid: Mapped[ChangeXid]


class LoginSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "login_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    # Lets any process disconnect the session's sockets when it is revoked.
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class Machine(Base):
    __tablename__ = "machines"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)
