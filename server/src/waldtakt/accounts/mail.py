"""Composes the mail with a password link, and sends it over SMTP."""

from email.utils import parseaddr

from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from pydantic import NameEmail

from waldtakt.accounts.models import User
from waldtakt.accounts.rendering import render_template
from waldtakt.accounts.texts import MailText
from waldtakt.config import get_settings
from waldtakt.log_redaction import redact_reset_token

SMTP_TIMEOUT_SECONDS = 30


class MailDeliveryError(Exception):
    pass


def build_connection_config() -> ConnectionConfig:
    settings = get_settings()
    sender_name, sender_address = parseaddr(settings.mail_from or "")
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host or "",
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=sender_address,
        MAIL_FROM_NAME=sender_name or "Waldtakt",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


def build_link_mail(user: User, text: MailText, token: str) -> MessageSchema:
    context = {
        "language": user.language,
        "text": text,
        "display_name": user.display_name,
        "link": f"{get_settings().public_url}/auth/reset/{token}",
    }
    return MessageSchema(
        recipients=[NameEmail("", user.email)],
        subject=text.subject,
        body=render_template("mail.txt", **context),
        alternative_body=render_template("mail.html", **context),
        subtype=MessageType.plain,
        multipart_subtype=MultipartSubtypeEnum.alternative,
    )


async def send_mail(message: MessageSchema) -> None:
    try:
        await FastMail(build_connection_config()).send_message(message)
    except Exception as error:
        # The worker logs the error, and a spam filter's refusal may quote the link.
        raise MailDeliveryError(redact_reset_token(repr(error))) from None
