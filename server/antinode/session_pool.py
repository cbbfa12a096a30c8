import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.config import DatabaseSettings
from antinode.database import POOL_TIMEOUT_SECONDS, create_database_engine, create_session
from antinode.errors import ApiError, ErrorCode


class SessionPool:
    """Hands out a worker's database sessions in order of arrival.

    SQLAlchemy's pool lets a new request take a connection ahead of those that wait, which under
    load starves some of them for seconds. `asyncio.Semaphore` is first in, first out.
    """

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_database_engine(settings)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._slots = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def open_session(self, *, is_read_only: bool) -> AsyncIterator[AsyncSession]:
        """A read-only session has no transaction.

        That saves two round trips and keeps psycopg's prepared statements, which ROLLBACK discards.
        """
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._slots.acquire()
        except TimeoutError:
            raise ApiError(ErrorCode.DATABASE_UNAVAILABLE) from None
        try:
            engine = self._autocommit_engine if is_read_only else self.engine
            async with create_session(engine) as database:
                yield database
        finally:
            self._slots.release()
