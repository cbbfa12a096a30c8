import asyncio
from uuid import UUID

from antinode.live.schemas import CloseCode

MAX_PENDING_MESSAGES = 1000


class Subscription:
    """The outbox of one WebSocket: JSON messages, ended by a close code."""

    def __init__(self) -> None:
        self.session_id: UUID | None = None
        self.outbox: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self.is_closed = False

    def enqueue_message(self, message: str) -> None:
        if self.outbox.qsize() >= MAX_PENDING_MESSAGES:
            self.close(CloseCode.TRY_AGAIN)
        if not self.is_closed:
            self.outbox.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.outbox.put_nowait(code)
