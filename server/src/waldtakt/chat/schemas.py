from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from waldtakt.chat.models import ConversationKind
from waldtakt.errors import ErrorResponse
from waldtakt.media.schemas import PhotoUrl
from waldtakt.schemas import Instant, Schema, Text

MAX_TEXT_LENGTH = 4_000
MAX_PAGE_SIZE = 200

SequenceNumber = Annotated[int, Field(ge=0, le=2**31 - 1)]


class Message(Schema):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sender_name: str
    text: str | None
    photo_url: str | None
    sent_at: datetime
    sequence_number: int


class ConversationMember(Schema):
    user_id: UUID
    display_name: str
    active: bool
    read_sequence_number: int


class Conversation(Schema):
    id: UUID
    kind: ConversationKind
    order_id: UUID | None
    title: str
    member_ids: list[UUID]
    members: list[ConversationMember]
    last_message: Message | None
    last_message_at: datetime | None
    unread_count: int


class ConversationCreate(Schema):
    user_id: UUID


class MessagePage(Schema):
    before_sequence_number: SequenceNumber | None = None
    after_sequence_number: SequenceNumber | None = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE


class MessageSend(Schema):
    id: UUID
    conversation_id: UUID
    text: Annotated[Text, Field(max_length=MAX_TEXT_LENGTH)] | None = None
    photo_url: PhotoUrl | None = None
    sent_at: Instant

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if not self.text and self.photo_url is None:
            raise ValueError("text or photoUrl is required")
        return self


class MessageAck(Schema):
    message: Message | None = None
    error: ErrorResponse | None = None


class MessageRead(Schema):
    conversation_id: UUID
    sequence_number: SequenceNumber


class MessageReadAck(Schema):
    error: ErrorResponse | None = None


class MessageReadEvent(MessageRead):
    user_id: UUID
