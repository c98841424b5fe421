"""Celery tasks that mail a password link.

The task looks up the user and creates the token. A reset request therefore takes the same time
for an unknown address, and no token passes through Redis.
"""

import asyncio
from datetime import timedelta
from uuid import UUID

from celery.canvas import Signature
from celery.exceptions import OperationalError
from fastapi_mail import MessageSchema
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from waldtakt.accounts.mail import build_link_mail, send_mail
from waldtakt.accounts.models import User
from waldtakt.accounts.password_tokens import (
    INVITATION_LIFETIME,
    RESET_LIFETIME,
    create_password_token,
)
from waldtakt.accounts.texts import INVITATION_MAIL, RESET_MAIL, MailText
from waldtakt.celery_app import app
from waldtakt.config import get_settings
from waldtakt.errors import ApiError, ErrorCode
from waldtakt.transactions import run_transaction

# Waits 2, 4, 8, ... seconds and at most 10 minutes: about an hour in all.
mail_task = app.task(
    autoretry_for=(Exception,), retry_backoff=2, retry_jitter=False, max_retries=13
)


def send_password_link(
    recipient: ColumnElement[bool], texts: dict[str, MailText], lifetime: timedelta
) -> None:
    async def prepare_mail(session: AsyncSession) -> MessageSchema | None:
        user = await session.scalar(select(User).where(recipient, User.active))
        if user is None:
            return None
        token = create_password_token(session, user, lifetime)
        return build_link_mail(user, texts[user.language], token)

    # The token is committed first, so that the link works as soon as the mail arrives.
    if message := run_transaction(prepare_mail):
        asyncio.run(send_mail(message))


@mail_task
def send_reset_mail(email: str) -> None:
    send_password_link(User.email == email, RESET_MAIL, RESET_LIFETIME)


@mail_task
def send_invitation_mail(user_id: UUID) -> None:
    send_password_link(User.id == user_id, INVITATION_MAIL, INVITATION_LIFETIME)


async def enqueue_mail(task: "Signature[None]") -> None:
    settings = get_settings()
    if not (settings.smtp_host and settings.mail_from):
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Mail needs SMTP_HOST and MAIL_FROM.")
    try:
        await asyncio.to_thread(task.delay)
    except OperationalError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The mail queue is unavailable.") from error


async def enqueue_reset_mail(email: str) -> None:
    await enqueue_mail(send_reset_mail.s(email))


async def enqueue_invitation(user_id: UUID) -> None:
    """Call this after the transaction that created the user has committed."""
    await enqueue_mail(send_invitation_mail.s(user_id))
