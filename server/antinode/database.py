"""Engine, sessions and locks."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, func, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.config import DatabaseSettings

# Both are below the app's 10 s request timeout, so an outage reaches it as a 503.
CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 8

# PostgreSQL row locks, as values of SQLAlchemy's `with_for_update`.
FOR_KEY_SHARE = {"read": True, "key_share": True}  # Blocks deletion.
FOR_NO_KEY_UPDATE = {"read": False, "key_share": True}  # Also blocks updates.
FOR_UPDATE = {"read": False, "key_share": False}  # Also blocks new references to the row.


def build_sqlalchemy_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_sqlalchemy_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Keeps e-mail addresses and post text out of logged exceptions.
        hide_parameters=True,
    )


def create_session(engine: AsyncEngine) -> AsyncSession:
    return AsyncSession(engine, expire_on_commit=False)


@asynccontextmanager
async def open_standalone_session(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """Open a session on its own engine, for commands and tasks that run outside the API."""
    engine = create_database_engine(settings)
    try:
        async with create_session(engine) as database:
            yield database
    finally:
        await engine.dispose()


async def acquire_advisory_lock(database: AsyncSession, name: str) -> None:
    """Block other transactions that lock `name`, on any worker, until this one ends."""
    await database.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
