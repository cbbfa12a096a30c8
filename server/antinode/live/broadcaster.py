"""Holds a worker's LISTEN connection and fans notifications out to its WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import ARRAY, Uuid, any_, cast, exists
from sqlmodel import col, func, select

from antinode.accounts.models import Block
from antinode.auth.models import AuthSession
from antinode.database import CONNECT_TIMEOUT_SECONDS
from antinode.live.notifications import CHANNEL, Notification
from antinode.live.schemas import CloseCode, LiveEventType
from antinode.live.subscription import Subscription
from antinode.session_pool import SessionPool

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10


class Broadcaster:
    def __init__(self, database_url: str, session_pool: SessionPool) -> None:
        self._database_url = database_url
        self._session_pool = session_pool
        self._subscriptions: set[Subscription] = set()
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def wait_until_listening(self) -> bool:
        """Return False if the LISTEN connection is still down after the connect timeout."""
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SECONDS)
        return self._is_listening.is_set()

    @contextmanager
    def subscribe(self) -> Iterator[Subscription]:
        subscription = Subscription()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                logger.error("LISTEN %s failed, reconnecting: %r", CHANNEL, error)
            self._is_listening.clear()
            for subscription in self._subscriptions:
                subscription.close(CloseCode.TRY_AGAIN)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # This connection only reads, so nothing else would detect a silent network failure.
            keepalives_idle=KEEPALIVE_SECONDS,
            keepalives_interval=KEEPALIVE_SECONDS,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notify in connection.notifies():
                if self._subscriptions:
                    await self._broadcast(Notification.model_validate_json(notify.payload))

    async def _broadcast(self, notification: Notification) -> None:
        # A snapshot, because sockets connect and authenticate while the query runs.
        session_ids = {subscriber: subscriber.session_id for subscriber in self._subscriptions}
        is_blocking_by_session = await self._load_valid_sessions(
            [session_id for session_id in session_ids.values() if session_id is not None],
            notification.author_id,
        )
        message = notification.event.model_dump_json()
        is_removal = notification.event.type is LiveEventType.REMOVED
        for subscription, session_id in session_ids.items():
            if session_id is None:
                # The outbox is sent only if the socket goes on to authenticate.
                subscription.enqueue_message(message)
            elif session_id not in is_blocking_by_session:
                subscription.close(CloseCode.UNAUTHENTICATED)
            elif is_removal or not is_blocking_by_session[session_id]:
                subscription.enqueue_message(message)

    async def _load_valid_sessions(
        self, session_ids: list[UUID], author_id: UUID
    ) -> dict[UUID, bool]:
        """Map each of `session_ids` that is still valid to whether it blocks `author_id`."""
        is_blocking = exists().where(
            col(Block.blocker_id) == AuthSession.account_id, col(Block.blocked_id) == author_id
        )
        async with self._session_pool.open_session(is_read_only=True) as database:
            rows = await database.exec(
                select(AuthSession.id, is_blocking).where(
                    col(AuthSession.id) == any_(cast(session_ids, ARRAY(Uuid))),
                    col(AuthSession.expires_at) > func.now(),
                )
            )
            return dict(rows.all())
