"""Who is in which conversation. Membership is derived, so it can never be out of date."""

from typing import TypeVar

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Text,
    bindparam,
    exists,
    literal_column,
    select,
    true,
    union_all,
)

from waldtakt.accounts.models import User
from waldtakt.chat.models import Conversation, ConversationKind
from waldtakt.orders.models import Assignment

ValueT = TypeVar("ValueT")


def build_kind_column(kind: ConversationKind) -> ColumnElement[str]:
    return literal_column(f"'{kind}'::text", Text).label("kind")


def build_memberships() -> Subquery:
    # PostgreSQL joins a union through its indexes only if no branch has a join or a WHERE clause.
    return union_all(
        select(
            Assignment.order_id.label("conversation_id"),
            build_kind_column(ConversationKind.ORDER),
            Assignment.user_id,
            Assignment.ended_at.is_(None).label("is_current"),
        ),
        select(User.team_id, build_kind_column(ConversationKind.TEAM), User.id, true()),
        *(
            select(Conversation.id, build_kind_column(ConversationKind.DIRECT), user_id, true())
            for user_id in (Conversation.first_user_id, Conversation.second_user_id)
        ),
    ).subquery()


def match_conversation(memberships: Subquery) -> ColumnElement[bool]:
    # Clients choose order ids. The kind keeps an order with a team's id out of that team's chat.
    return (
        (memberships.c.conversation_id == Conversation.id)
        & (memberships.c.kind == Conversation.kind)
        & memberships.c.is_current
    )


own_memberships = build_memberships()
member_rows = build_memberships()

# True for each `Conversation` of the user in the parameter `user_id`.
IS_MEMBER = (
    exists()
    .where(match_conversation(own_memberships), own_memberships.c.user_id == bindparam("user_id"))
    .correlate_except(own_memberships)
)


def select_per_member(query: Select[ValueT]) -> Select[ValueT]:
    """Evaluate `query`, which reads one `User`, for each member of the enclosing `Conversation`."""
    # A subquery and not a join, for which PostgreSQL scans all users once per conversation.
    value = query.where(User.id == member_rows.c.user_id).correlate(member_rows, Conversation)
    return (
        select(value.scalar_subquery())
        .select_from(member_rows)
        .where(match_conversation(member_rows))
        .order_by(member_rows.c.user_id)
        .correlate(Conversation)
    )
