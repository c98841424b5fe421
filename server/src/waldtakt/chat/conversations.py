"""The conversation list, and the start of a direct conversation."""

from operator import attrgetter
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waldtakt.accounts.models import Team, User
from waldtakt.accounts.service import select_colleagues
from waldtakt.chat import schemas
from waldtakt.chat.membership import IS_MEMBER, select_per_member
from waldtakt.chat.messages import serialize_message
from waldtakt.chat.models import Conversation, ConversationKind, Message, ReadCursor
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.orders.models import Order, OrderStatus
from waldtakt.realtime import announce_change

member_objects = select_per_member(
    select(
        func.json_build_array(
            User.id, User.display_name, User.active, func.coalesce(ReadCursor.sequence_number, 0)
        )
    ).outerjoin_from(
        User,
        ReadCursor,
        (ReadCursor.conversation_id == Conversation.id) & (ReadCursor.user_id == User.id),
    )
)

# Everything that determines the list of the user in the parameter `user_id`.
CONVERSATION_STATES = (
    select(
        Conversation.id,
        Conversation.kind,
        Conversation.last_sequence_number,
        func.coalesce(Team.name, Order.title).label("title"),
        func.to_json(func.array(member_objects.scalar_subquery()), type_=JSON).label("members"),
    )
    .outerjoin(Team, (Team.id == Conversation.id) & (Conversation.kind == ConversationKind.TEAM))
    .outerjoin(Order, (Order.id == Conversation.id) & (Conversation.kind == ConversationKind.ORDER))
    .where(
        IS_MEMBER,
        Order.status.is_distinct_from(OrderStatus.DONE) | (Conversation.last_sequence_number > 0),
    )
)

own_cursor = aliased(ReadCursor)
own_message = aliased(Message)
read_sequence_number = func.coalesce(own_cursor.sequence_number, 0)
# Numbers are gapless, so a subtraction replaces counting the unread messages one by one.
unread_count = (
    Conversation.last_sequence_number
    - read_sequence_number
    - select(func.count())
    .where(
        own_message.sender_id == bindparam("user_id"),
        own_message.conversation_id == Conversation.id,
        own_message.sequence_number > read_sequence_number,
    )
    .scalar_subquery()
)

CONVERSATIONS_QUERY = (
    CONVERSATION_STATES.add_columns(
        Message, User.display_name.label("sender_name"), unread_count.label("unread_count")
    )
    .outerjoin(
        own_cursor,
        (own_cursor.conversation_id == Conversation.id)
        & (own_cursor.user_id == bindparam("user_id")),
    )
    .outerjoin(
        Message,
        (Message.conversation_id == Conversation.id)
        & (Message.sequence_number == Conversation.last_sequence_number),
    )
    .outerjoin(User, User.id == Message.sender_id)
    .order_by(Message.sent_at.desc().nulls_last(), Conversation.id)
)
DIRECT_CONVERSATION_QUERY = CONVERSATIONS_QUERY.where(
    Conversation.first_user_id == bindparam("first_user_id"),
    Conversation.second_user_id == bindparam("second_user_id"),
)


def serialize_conversation(row: Row[*tuple[Any, ...]], user_id: UUID) -> schemas.Conversation:
    members = [
        schemas.ConversationMember(
            user_id=member_id, display_name=name, active=active, read_sequence_number=cursor
        )
        for member_id, name, active, cursor in row.members
    ]
    members.sort(key=attrgetter("display_name"))
    other_names = (member.display_name for member in members if member.user_id != user_id)
    last_message = serialize_message(row.Message, row.sender_name) if row.Message else None
    return schemas.Conversation(
        id=row.id,
        kind=row.kind,
        order_id=row.id if row.kind == ConversationKind.ORDER else None,
        title=next(other_names) if row.kind == ConversationKind.DIRECT else row.title,
        member_ids=[member.user_id for member in members],
        members=members,
        last_message=last_message,
        last_message_at=last_message.sent_at if last_message else None,
        unread_count=row.unread_count,
    )


async def list_conversations(session: AsyncSession, user_id: UUID) -> list[schemas.Conversation]:
    rows = await session.execute(CONVERSATIONS_QUERY, {"user_id": user_id})
    return [serialize_conversation(row, user_id) for row in rows]


async def open_direct_conversation(
    session: AsyncSession, user_id: UUID, other_user_id: UUID
) -> schemas.Conversation:
    """Return the pair's conversation. A new one requires that they are colleagues."""
    first_user_id, second_user_id = sorted([user_id, other_user_id])
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    if await session.scalar(select_colleagues(user_id).where(User.id == other_user_id)):
        created_id = await session.scalar(
            insert(Conversation)
            .values(kind=ConversationKind.DIRECT, **pair)
            .on_conflict_do_nothing()
            .returning(Conversation.id)
        )
        if created_id:
            announce_change(session, "conversations", pair.values(), created_id)
    row = (await session.execute(DIRECT_CONVERSATION_QUERY, {"user_id": user_id, **pair})).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {other_user_id} is not a colleague.")
    return serialize_conversation(row, user_id)
