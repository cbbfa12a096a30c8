from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.auth.models import AuthSession, SignInCode
from antinode.clock import get_utc_now
from antinode.rate_limits.models import RateLimitEvent


async def delete_expired_rows(database: AsyncSession) -> int:
    """Delete the rows that queries already ignore, and return their number."""
    row_count = 0
    for table in (SignInCode, AuthSession, RateLimitEvent):
        result = await database.exec(delete(table).where(col(table.expires_at) <= get_utc_now()))
        await database.commit()
        row_count += result.rowcount
    return row_count
