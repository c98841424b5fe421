from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from waldtakt.accounts.dependencies import AuthenticatedUser
from waldtakt.chat import conversations, messages
from waldtakt.chat.schemas import Conversation, ConversationCreate, Message, MessagePage
from waldtakt.transactions import RequestSession

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    session: RequestSession, user: AuthenticatedUser
) -> list[Conversation]:
    """The team channel, direct chats, and chats of orders that have a message or are not done."""
    return await conversations.list_conversations(session, user.id)


@router.post("/conversations")
async def open_direct_conversation(
    session: RequestSession, user: AuthenticatedUser, body: ConversationCreate
) -> Conversation:
    """The caller's conversation with a colleague, created on first use."""
    return await conversations.open_direct_conversation(session, user.id, body.user_id)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    session: RequestSession,
    user: AuthenticatedUser,
    conversation_id: UUID,
    page: Annotated[MessagePage, Query()],
) -> list[Message]:
    """Ascending: the newest `limit` messages, or the first `limit` after `afterSequenceNumber`."""
    return await messages.list_messages(session, user.id, conversation_id, page)
