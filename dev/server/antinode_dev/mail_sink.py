"""A loopback SMTP server that hands each mail to a callback and delivers nothing."""

import email
import email.policy
import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from antinode_dev.processes import LOOPBACK_HOST, find_free_port


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    body: str

    @property
    def code(self) -> str | None:
        match = re.search(r"\b\d{6}\b", self.body)
        return match and match.group()


@dataclass
class MailHandler:
    handle_mail: Callable[[ReceivedMail], None]

    async def handle_DATA(self, _: SMTP, __: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        for recipient in envelope.rcpt_tos:
            self.handle_mail(ReceivedMail(recipient, message["Subject"], message.get_content()))
        return "250 OK"


@contextmanager
def run_mail_sink(
    handle_mail: Callable[[ReceivedMail], None],
    port: int | None = None,
    **smtp_options: Any,  # noqa: ANN401
) -> Iterator[int]:
    """Serve on a background thread and yield the port, a free one if `port` is None."""
    port = port or find_free_port()
    controller = Controller(
        MailHandler(handle_mail),
        hostname=LOOPBACK_HOST,
        port=port,
        server_hostname="localhost",
        ready_timeout=30,
        **smtp_options,
    )
    controller.start()
    try:
        yield port
    finally:
        controller.stop()
