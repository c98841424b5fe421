"""The conversation list, and the start of a direct conversation."""

from operator import itemgetter
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from waldtakt.accounts.models import Team, User
from waldtakt.accounts.service import select_colleagues
from waldtakt.chat import schemas
from waldtakt.chat.membership import IS_MEMBER, select_per_member
from waldtakt.chat.messages import MESSAGE_QUERY
from waldtakt.chat.models import Conversation, ConversationKind, Message, ReadCursor
from waldtakt.database import read_rows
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
own_unread_count = select(func.count()).where(
    own_message.sender_id == bindparam("user_id"),
    own_message.conversation_id == Conversation.id,
    own_message.sequence_number > read_sequence_number,
)
# Numbers are gapless, so a subtraction replaces counting the unread messages one by one.
count_after_cursor = Conversation.last_sequence_number - read_sequence_number
unread_count = case(
    (count_after_cursor > 0, count_after_cursor - own_unread_count.scalar_subquery()), else_=0
)

last_message = MESSAGE_QUERY.subquery()

CONVERSATIONS_QUERY = (
    CONVERSATION_STATES.add_columns(
        func.to_json(last_message.table_valued(), type_=JSON).label("last_message"),
        unread_count.label("unread_count"),
    )
    .outerjoin(
        own_cursor,
        (own_cursor.conversation_id == Conversation.id)
        & (own_cursor.user_id == bindparam("user_id")),
    )
    .outerjoin(
        last_message,
        (last_message.c.conversation_id == Conversation.id)
        & (last_message.c.sequence_number == Conversation.last_sequence_number),
    )
    .order_by(last_message.c.sent_at.desc().nulls_last(), Conversation.id)
)
DIRECT_CONVERSATION_QUERY = CONVERSATIONS_QUERY.where(
    Conversation.first_user_id == bindparam("first_user_id"),
    Conversation.second_user_id == bindparam("second_user_id"),
)
COLLEAGUE_QUERY = select_colleagues(bindparam("user_id")).where(
    User.id == bindparam("other_user_id")
)


def serialize_conversation(row: dict[str, Any], user_id: UUID) -> schemas.Conversation:
    members = [
        {"user_id": member_id, "display_name": name, "active": active, "read_sequence_number": read}
        for member_id, name, active, read in sorted(row["members"], key=itemgetter(1))
    ]
    other_names = (each["display_name"] for each in members if each["user_id"] != str(user_id))
    derived_fields = {
        "order_id": row["id"] if row["kind"] == ConversationKind.ORDER else None,
        "title": next(other_names) if row["kind"] == ConversationKind.DIRECT else row["title"],
        "member_ids": [member["user_id"] for member in members],
        "members": members,
        "last_message_at": row["last_message"] and row["last_message"]["sent_at"],
    }
    return schemas.Conversation.model_validate(row | derived_fields)


async def list_conversations(session: AsyncSession, user_id: UUID) -> list[schemas.Conversation]:
    rows = await read_rows(session, CONVERSATIONS_QUERY, user_id=user_id)
    return [serialize_conversation(row, user_id) for row in rows]


async def open_direct_conversation(
    session: AsyncSession, user_id: UUID, other_user_id: UUID
) -> schemas.Conversation:
    """Return the pair's conversation. A new one requires that they are colleagues."""
    first_user_id, second_user_id = sorted([user_id, other_user_id])
    pair = {"first_user_id": first_user_id, "second_user_id": second_user_id}
    if await session.scalar(COLLEAGUE_QUERY, {"user_id": user_id, "other_user_id": other_user_id}):
        created_id = await session.scalar(
            insert(Conversation)
            .values(kind=ConversationKind.DIRECT, **pair)
            .on_conflict_do_nothing()
            .returning(Conversation.id)
        )
        if created_id:
            announce_change(session, "conversations", pair.values(), created_id)
    rows = await read_rows(session, DIRECT_CONVERSATION_QUERY, user_id=user_id, **pair)
    if not rows:
        raise ApiError(ErrorCode.NOT_FOUND, f"User {other_user_id} is not a colleague.")
    return serialize_conversation(rows[0], user_id)
