"""A local SMTP server that delivers nothing: it prints each mail and saves it as JSON."""

import argparse
import asyncio
import json
import time
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain", "html"))
        text = body.get_content() if body else ""
        subject = str(message["Subject"])
        print(f"To: {', '.join(envelope.rcpt_tos)}\nSubject: {subject}\n\n{text}")

        # The rename keeps a reader from seeing a partly written file.
        partial_path = self.output_directory / f"{time.time_ns()}.partial"
        partial_path.write_text(
            json.dumps({"recipients": envelope.rcpt_tos, "subject": subject, "text": text})
        )
        partial_path.rename(partial_path.with_suffix(".json"))
        return "250 OK"


async def serve_smtp(port: int, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    sink = MailSink(output_directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", port
    )
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("port", type=int)
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_smtp(arguments.port, arguments.output_directory))
