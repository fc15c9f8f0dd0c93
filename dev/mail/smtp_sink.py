"""An SMTP server that delivers nothing: it prints each mail and appends it to a JSON Lines file."""

import argparse
import asyncio
import json
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class RecordingHandler:
    def __init__(self, output_path: Path) -> None:
        output_path.touch()
        self.output_path = output_path

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(preferencelist=("plain",))
        mail = {
            "to": ", ".join(envelope.rcpt_tos),
            "subject": message["Subject"],
            "body": body.get_content() if body else "",
        }
        with self.output_path.open("a", encoding="utf-8") as output_file:
            output_file.write(json.dumps(mail) + "\n")
        print(f"To: {mail['to']}\nSubject: {mail['subject']}\n\n{mail['body']}\n", flush=True)
        return "250 OK"


async def run_sink(port: int, output_path: Path) -> None:
    handler = RecordingHandler(output_path)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", port
    )
    print(f"SMTP sink listening on 127.0.0.1:{port}", flush=True)
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    parser.add_argument("--output", type=Path, required=True, help="the JSON Lines file")
    arguments = parser.parse_args()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_sink(arguments.port, arguments.output))
