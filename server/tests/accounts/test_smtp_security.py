"""Delivery to a local SMTP server that requires encryption and a login."""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.factories import create_user
from tests.mail import run_smtp_sink
from waldtakt.accounts.mail import MailDeliveryError, build_link_mail, send_mail
from waldtakt.accounts.texts import RESET_MAIL
from waldtakt.config import get_settings

SMTP_USERNAME = "waldtakt"
SMTP_PASSWORD = "Geheim für SMTP"


def check_login(_server, _session, _envelope, _mechanism, credentials):
    is_valid = tuple(credentials) == (SMTP_USERNAME.encode(), SMTP_PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


def run_starttls_sink(tls_context):
    return run_smtp_sink(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    )


@pytest.fixture
def tls_context(monkeypatch, tmp_path):
    """A server context whose certificate the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def send_link(monkeypatch):
    async def send_to_mailbox(mailbox, security="starttls", password=SMTP_PASSWORD):
        monkeypatch.setattr(get_settings(), "smtp_port", mailbox.port)
        monkeypatch.setattr(get_settings(), "smtp_security", security)
        monkeypatch.setattr(get_settings(), "smtp_username", SMTP_USERNAME)
        monkeypatch.setattr(get_settings(), "smtp_password", SecretStr(password))
        await send_mail(build_link_mail(await create_user(), RESET_MAIL["en"], "token"))

    return send_to_mailbox


async def test_mail_arrives_with_starttls_and_a_login(tls_context, send_link):
    async with run_starttls_sink(tls_context) as mailbox:
        await send_link(mailbox)

    assert mailbox.messages.qsize() == 1


async def test_mail_arrives_with_implicit_tls_and_a_login(tls_context, send_link):
    # aiosmtpd recognises only STARTTLS as encryption.
    options = {"auth_require_tls": False, "authenticator": check_login}
    async with run_smtp_sink(implicit_tls_context=tls_context, **options) as mailbox:
        await send_link(mailbox, security="tls")

    assert mailbox.messages.qsize() == 1


async def test_refused_login_is_reported_without_the_password(tls_context, send_link):
    async with run_starttls_sink(tls_context) as mailbox:
        with pytest.raises(MailDeliveryError, match="535") as error:
            await send_link(mailbox, password="hunter2")

    assert "hunter2" not in str(error.value)


async def test_untrusted_certificate_is_refused(tls_context, send_link, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with run_starttls_sink(tls_context) as mailbox:
        with pytest.raises(MailDeliveryError, match="CERTIFICATE_VERIFY_FAILED"):
            await send_link(mailbox)


async def test_server_without_starttls_gets_no_login(send_link):
    async with run_smtp_sink(auth_require_tls=False, authenticator=check_login) as mailbox:
        with pytest.raises(MailDeliveryError, match="STARTTLS"):
            await send_link(mailbox)
