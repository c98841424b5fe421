"""Factories for photos, progress, documents, chat, maps and links. They run the real services."""

from io import BytesIO
from uuid import uuid4

from sqlalchemy import update

from tests.images import build_image
from waldtakt.accounts.password_tokens import RESET_LIFETIME, create_password_token
from waldtakt.chat.messages import advance_read_cursor, send_message
from waldtakt.chat.schemas import MessageRead, MessageSend
from waldtakt.database import get_current_time
from waldtakt.documents.service import store_document
from waldtakt.maps.schemas import RescuePoint
from waldtakt.maps.service import replace_rescue_points, replace_tile_set
from waldtakt.media.service import build_photo_url, store_photo
from waldtakt.orders.models import Assignment
from waldtakt.progress.schemas import ProgressCreate
from waldtakt.progress.service import create_entry
from waldtakt.transactions import begin_transaction


async def create_photo(owner):
    """Returns the photo's URL."""
    media_id = uuid4()
    async with begin_transaction() as session:
        await store_photo(session, owner.id, media_id, BytesIO(build_image()))
    return build_photo_url(media_id)


def build_progress_body(order, **fields):
    return {
        "id": str(uuid4()),
        "orderId": str(order.id),
        "note": "Rückegasse 3 fertig",
        "createdAt": "2026-01-12T10:00:00+01:00",
    } | fields


async def create_progress(author, order, **fields):
    body = ProgressCreate.model_validate(build_progress_body(order, **fields))
    async with begin_transaction() as session:
        return await create_entry(session, author.id, body)


async def create_document(order, name="Hiebsplan.pdf", content=b"%PDF-1.7 plan"):
    async with begin_transaction() as session:
        return (await store_document(session, order.id, name, BytesIO(content))).document


def build_message_body(conversation_id, **fields):
    return {
        "id": str(uuid4()),
        "conversationId": str(conversation_id),
        "text": "Bin am Polter",
        "sentAt": "2026-01-12T10:00:00+01:00",
    } | fields


async def create_message(sender, conversation_id, **fields):
    body = MessageSend.model_validate(build_message_body(conversation_id, **fields))
    async with begin_transaction() as session:
        return await send_message(session, sender, body)


async def create_messages(sender, conversation_id, count):
    async with begin_transaction() as session:
        for _ in range(count):
            body = MessageSend.model_validate(build_message_body(conversation_id))
            await send_message(session, sender, body)


async def mark_read(user, conversation_id, sequence_number):
    body = MessageRead(conversation_id=conversation_id, sequence_number=sequence_number)
    async with begin_transaction() as session:
        await advance_read_cursor(session, user.id, body)


async def end_assignment(user, order):
    async with begin_transaction() as session:
        await session.execute(
            update(Assignment)
            .where(Assignment.user_id == user.id, Assignment.order_id == order.id)
            .values(ended_at=get_current_time())
        )


async def create_tile_set(coordinates, tile_format="png", attribution="© Forstamt"):
    """The content of each tile is its own "z/x/y"."""
    tiles = ((z, x, y, f"{z}/{x}/{y}".encode()) for z, x, y in coordinates)
    async with begin_transaction() as session:
        await replace_tile_set(session, tile_format, attribution, tiles)


async def create_rescue_points(**position_by_number):
    points = [
        RescuePoint(number=number, description="Schranke", lat=lat, lng=lng)
        for number, (lat, lng) in position_by_number.items()
    ]
    async with begin_transaction() as session:
        await replace_rescue_points(session, points)


async def create_password_link(user, lifetime=RESET_LIFETIME):
    """Returns the link's path."""
    async with begin_transaction() as session:
        return f"/auth/reset/{create_password_token(session, user, lifetime)}"
