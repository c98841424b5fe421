"""Sending and listing messages, and the read cursors."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, Text, Uuid, bindparam, cast, func, null, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.models import User
from waldtakt.chat import schemas
from waldtakt.chat.membership import IS_MEMBER, select_per_member
from waldtakt.chat.models import Conversation, Message, ReadCursor
from waldtakt.database import get_current_time, read_rows
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.media.service import URL_PREFIX, build_photo_url, resolve_photo_urls
from waldtakt.realtime import queue_event

active_member_ids = select_per_member(select(User.id).where(User.active))

# The statements are built once, because each message runs one send and a read per member.
ACCESS_QUERY = select(
    Conversation.last_sequence_number,
    # The subquery yields NULL for a deactivated member.
    func.array_remove(
        func.array(active_member_ids.scalar_subquery()), null(), type_=ARRAY(Uuid)
    ).label("active_member_ids"),
).where(Conversation.id == bindparam("conversation_id"), IS_MEMBER)
LOCKING_ACCESS_QUERY = ACCESS_QUERY.with_for_update(of=Conversation, key_share=True)

MESSAGE_QUERY = select(
    Message.id,
    Message.conversation_id,
    Message.sender_id,
    User.display_name.label("sender_name"),
    Message.text,
    (URL_PREFIX + cast(Message.photo_id, Text)).label("photo_url"),
    Message.sent_at,
    Message.sequence_number,
).join_from(Message, User)
MESSAGE_BY_ID_QUERY = MESSAGE_QUERY.where(Message.id == bindparam("message_id"))
PAGE_QUERY = MESSAGE_QUERY.where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sequence_number > bindparam("after"),
    Message.sequence_number <= bindparam("last"),
).order_by(Message.sequence_number)

INSERT_MESSAGE = (
    insert(Message).on_conflict_do_nothing(index_elements=[Message.id]).returning(Message.id)
)
ADVANCE_CONVERSATION = (
    update(Conversation)
    .where(Conversation.id == bindparam("conversation_id"))
    .values(last_sequence_number=bindparam("sequence_number"))
)

# One statement checks the access and moves the cursor, because reads outnumber messages.
access = ACCESS_QUERY.cte()
insert_cursor = insert(ReadCursor).from_select(
    [ReadCursor.conversation_id, ReadCursor.user_id, ReadCursor.sequence_number],
    select(
        bindparam("conversation_id"),
        bindparam("user_id"),
        func.least(bindparam("sequence_number"), access.c.last_sequence_number),
    ),
)
moved_cursor = (
    insert_cursor.on_conflict_do_update(
        index_elements=[ReadCursor.conversation_id, ReadCursor.user_id],
        set_={"sequence_number": insert_cursor.excluded.sequence_number},
        where=ReadCursor.sequence_number < insert_cursor.excluded.sequence_number,
    )
    .returning(ReadCursor.sequence_number)
    .cte()
)
ADVANCE_CURSOR = select(access.c.active_member_ids, select(moved_cursor).scalar_subquery())


async def execute_as_member(
    session: AsyncSession, statement: Executable, **parameters: object
) -> Row[*tuple[Any, ...]]:
    """Execute a statement that yields no row unless `user_id` is in `conversation_id`."""
    connection = await session.connection()
    row = (await connection.execute(statement, parameters)).first()
    if row is None:
        conversation_id = parameters["conversation_id"]
        raise ApiError(ErrorCode.NOT_FOUND, f"Conversation {conversation_id} was not found.")
    return row


async def read_message(session: AsyncSession, message_id: UUID) -> schemas.Message | None:
    rows = await read_rows(session, MESSAGE_BY_ID_QUERY, message_id=message_id)
    return schemas.Message.model_validate(rows[0]) if rows else None


async def list_messages(
    session: AsyncSession, user_id: UUID, conversation_id: UUID, page: schemas.MessagePage
) -> list[schemas.Message]:
    last, _ = await execute_as_member(
        session, ACCESS_QUERY, user_id=user_id, conversation_id=conversation_id
    )
    if page.before_sequence_number is not None:
        last = min(last, page.before_sequence_number - 1)
    after = last - page.limit if page.after_sequence_number is None else page.after_sequence_number
    rows = await read_rows(
        session,
        PAGE_QUERY,
        conversation_id=conversation_id,
        after=after,
        last=min(last, after + page.limit),
    )
    return [schemas.Message.model_validate(row) for row in rows]


async def send_message(
    session: AsyncSession, sender: User, body: schemas.MessageSend
) -> schemas.Message:
    message = (
        await read_message(session, body.id)
        or await insert_message(session, sender, body)
        or await read_message(session, body.id)
    )
    if message is None or message.sender_id != sender.id:
        raise ApiError(ErrorCode.ID_CONFLICT, f"Message id {body.id} belongs to another user.")
    return message


async def insert_message(
    session: AsyncSession, sender: User, body: schemas.MessageSend
) -> schemas.Message | None:
    """Return None when a concurrent event has inserted the same id."""
    # The lock makes sequence numbers gapless and commits them in order.
    last_sequence_number, member_ids = await execute_as_member(
        session, LOCKING_ACCESS_QUERY, user_id=sender.id, conversation_id=body.conversation_id
    )
    photo_id = None
    if body.photo_url is not None:
        [photo_id] = await resolve_photo_urls(session, sender.id, [body.photo_url])
    position = {
        "conversation_id": body.conversation_id,
        "sequence_number": last_sequence_number + 1,
    }
    values = position | {
        "id": body.id,
        "sender_id": sender.id,
        "text": body.text or None,
        # A phone whose clock is ahead would otherwise pin its chat to the top of the list.
        "sent_at": min(body.sent_at, get_current_time()),
    }
    connection = await session.connection()
    if not await connection.scalar(INSERT_MESSAGE, values | {"photo_id": photo_id}):
        return None
    await connection.execute(ADVANCE_CONVERSATION, position)
    photo_url = build_photo_url(photo_id) if photo_id else None
    message = schemas.Message(**values, sender_name=sender.display_name, photo_url=photo_url)
    queue_event(session, "message:new", message, member_ids)
    return message


async def advance_read_cursor(
    session: AsyncSession, user_id: UUID, body: schemas.MessageRead
) -> None:
    """The cursor never moves back, and never past the last message."""
    member_ids, moved_to = await execute_as_member(
        session, ADVANCE_CURSOR, user_id=user_id, **dict(body)
    )
    if moved_to:
        cursor = schemas.MessageReadEvent(
            conversation_id=body.conversation_id, user_id=user_id, sequence_number=moved_to
        )
        queue_event(session, "message:read", cursor, member_ids)
