from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from waldtakt.database import Base


class ConversationKind(StrEnum):
    DIRECT = auto()
    TEAM = auto()
    ORDER = auto()


class Conversation(Base):
    """A trigger creates the conversation of each team and order, with the same id."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("first_user_id", "second_user_id"),
        CheckConstraint(
            "(kind = 'direct') = coalesce(first_user_id < second_user_id, false)", name="pair"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[ConversationKind]
    # The two members of a direct conversation, in ascending order.
    first_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    second_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_sequence_number: Mapped[int] = mapped_column(server_default="0")


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        # Counts a member's own messages after their read cursor.
        Index(None, "sender_id", "conversation_id", "sequence_number"),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
        CheckConstraint("text IS NOT NULL OR photo_id IS NOT NULL", name="content"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Gapless from 1 within the conversation.
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    sent_at: Mapped[datetime]


class ReadCursor(Base):
    """The greatest sequence number that a user has read. A missing row means 0."""

    __tablename__ = "read_cursors"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    sequence_number: Mapped[int]
