"""An SMTP sink, and a real Celery worker that sends to it."""

import asyncio
import email
import email.policy
import os
import re
import subprocess
import sys
from contextlib import asynccontextmanager
from urllib.parse import urlparse

from aiosmtpd.smtp import SMTP

from tests.servers import STARTUP_TIMEOUT_SECONDS


class Mailbox:
    def __init__(self):
        self.messages = asyncio.Queue()
        self.pending_refusal_count = 0
        self.refused_links = []
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        if self.pending_refusal_count:
            self.pending_refusal_count -= 1
            self.refused_links.append(extract_link_path(message))
            return f"451 Suspicious link {self.refused_links[-1]}"
        self.messages.put_nowait(message)
        return "250 OK"

    async def receive_mail(self):
        return await asyncio.wait_for(self.messages.get(), STARTUP_TIMEOUT_SECONDS)


def extract_link_path(message):
    text = message.get_body(["plain"]).get_content()
    return urlparse(re.search(r"http\S+", text).group()).path


@asynccontextmanager
async def run_smtp_sink(*, implicit_tls_context=None, **smtp_options):
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options),
        "127.0.0.1",
        0,
        ssl=implicit_tls_context,
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox


@asynccontextmanager
async def run_celery_worker(smtp_port, log_file=None):
    arguments = ["--app", "waldtakt.celery_app", "worker", "--concurrency", "1", "--without-mingle"]
    environment = os.environ | {"SMTP_PORT": str(smtp_port), "SMTP_SECURITY": "none"}
    process = subprocess.Popen(
        [sys.executable, "-m", "celery", *arguments, "--loglevel", "DEBUG"],
        env=environment,
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield
    finally:
        process.terminate()
        await asyncio.to_thread(process.wait)
