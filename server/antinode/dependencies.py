"""Request dependencies that every feature uses.

They are coroutines because FastAPI runs plain functions in a thread pool.
"""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.config import Settings
from antinode.database import create_session
from antinode.session_pool import SessionPool


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Services commit; anything uncommitted is rolled back."""
    pool: SessionPool = request.app.state.session_pool
    async with pool.open_session(is_read_only=request.method == "GET") as database:
        yield database


async def open_unqueued_database(request: Request) -> AsyncIterator[AsyncSession]:
    """For a route that waits on SMTP between transactions, and must not hold a pool slot then."""
    pool: SessionPool = request.app.state.session_pool
    async with create_session(pool.engine) as database:
        yield database


async def get_client_network(request: Request) -> str:
    """Return the subject of per-IP limits: an IPv4 address, or the /64 of an IPv6 address."""
    try:
        address = ip_address(request.client.host if request.client else "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return str(address)


AppSettings = Annotated[Settings, Depends(get_settings)]
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
UnqueuedDatabase = Annotated[AsyncSession, Depends(open_unqueued_database, scope="function")]
ClientNetwork = Annotated[str, Depends(get_client_network)]
