"""Sending and listing messages, and the read cursors."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, null, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.chat import schemas
from waldtakt.chat.membership import IS_MEMBER, select_per_member
from waldtakt.chat.models import Conversation, Message, ReadCursor
from waldtakt.database import get_current_time
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.media.service import build_photo_url, resolve_photo_urls
from waldtakt.realtime import queue_event

active_member_ids = select_per_member(select(User.id).where(User.active))

# The statements are built once, because each message runs one send and a read per member.
ACCESS_QUERY = select(
    Conversation.last_sequence_number,
    # The subquery yields NULL for a deactivated member.
    func.array_remove(func.array(active_member_ids.scalar_subquery()), null(), type_=ARRAY(Uuid)),
).where(Conversation.id == bindparam("conversation_id"), IS_MEMBER)
LOCKING_ACCESS_QUERY = ACCESS_QUERY.with_for_update(of=Conversation, key_share=True)

INSERT_MESSAGE = (
    insert(Message).on_conflict_do_nothing(index_elements=[Message.id]).returning(Message)
)
ADVANCE_CONVERSATION = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(last_sequence_number=bindparam("sequence_number"))
    .execution_options(synchronize_session=False)
)
insert_cursor = insert(ReadCursor)
ADVANCE_CURSOR = insert_cursor.on_conflict_do_update(
    index_elements=[ReadCursor.conversation_id, ReadCursor.user_id],
    set_={"sequence_number": insert_cursor.excluded.sequence_number},
    where=ReadCursor.sequence_number < insert_cursor.excluded.sequence_number,
).returning(ReadCursor.sequence_number)


class ConversationAccess(NamedTuple):
    last_sequence_number: int
    active_member_ids: list[UUID]


async def check_member(
    session: AsyncSession, user_id: UUID, conversation_id: UUID, *, lock: bool = False
) -> ConversationAccess:
    result = await session.execute(
        LOCKING_ACCESS_QUERY if lock else ACCESS_QUERY,
        {"user_id": user_id, "conversation_id": conversation_id},
    )
    row = result.first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Conversation {conversation_id} was not found.")
    return ConversationAccess(*row)


def serialize_message(message: Message, sender_name: str) -> schemas.Message:
    return schemas.Message(
        id=message.id,
        conversation_id=message.conversation_id,
        sender_id=message.sender_id,
        sender_name=sender_name,
        text=message.text,
        photo_url=build_photo_url(message.photo_id) if message.photo_id else None,
        sent_at=message.sent_at,
        sequence_number=message.sequence_number,
    )


async def list_messages(
    session: AsyncSession, user_id: UUID, conversation_id: UUID, page: schemas.MessagePage
) -> list[schemas.Message]:
    access = await check_member(session, user_id, conversation_id)
    last = access.last_sequence_number
    if page.before_sequence_number is not None:
        last = min(last, page.before_sequence_number - 1)
    after = last - page.limit if page.after_sequence_number is None else page.after_sequence_number
    rows = await session.execute(
        select(Message, User.display_name)
        .join(User)
        .where(
            Message.conversation_id == conversation_id,
            Message.sequence_number > after,
            Message.sequence_number <= min(last, after + page.limit),
        )
        .order_by(Message.sequence_number)
    )
    return [serialize_message(message, sender_name) for message, sender_name in rows]


async def send_message(
    session: AsyncSession, sender: User, body: schemas.MessageSend
) -> schemas.Message:
    message = (
        await session.get(Message, body.id)
        or await insert_message(session, sender, body)
        or await session.get_one(Message, body.id)
    )
    if message.sender_id != sender.id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Message id {body.id} belongs to another user.")
    return serialize_message(message, sender.display_name)


async def insert_message(
    session: AsyncSession, sender: User, body: schemas.MessageSend
) -> Message | None:
    """Return None when a concurrent event has inserted the same id."""
    # The lock makes sequence numbers gapless and commits them in order.
    access = await check_member(session, sender.id, body.conversation_id, lock=True)
    photo_id = None
    if body.photo_url is not None:
        [photo_id] = await resolve_photo_urls(session, sender.id, [body.photo_url])
    position = {
        "conversation_id": body.conversation_id,
        "sequence_number": access.last_sequence_number + 1,
    }
    message = await session.scalar(
        INSERT_MESSAGE,
        {
            **position,
            "id": body.id,
            "sender_id": sender.id,
            "text": body.text or None,
            "photo_id": photo_id,
            # A phone whose clock is ahead would otherwise pin its chat to the top of the list.
            "sent_at": min(body.sent_at, get_current_time()),
        },
    )
    if message is not None:
        await session.execute(ADVANCE_CONVERSATION, position)
        payload = serialize_message(message, sender.display_name)
        queue_event(session, "message:new", payload, access.active_member_ids)
    return message


async def advance_read_cursor(
    session: AsyncSession, user_id: UUID, body: schemas.MessageRead
) -> None:
    """The cursor never moves back, and never past the last message."""
    access = await check_member(session, user_id, body.conversation_id)
    cursor = schemas.MessageReadEvent(
        conversation_id=body.conversation_id,
        user_id=user_id,
        sequence_number=min(body.sequence_number, access.last_sequence_number),
    )
    if await session.scalar(ADVANCE_CURSOR, cursor.model_dump(by_alias=False)):
        queue_event(session, "message:read", cursor, access.active_member_ids)
