"""Sliding-window rate limits, kept in PostgreSQL so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.clock import get_utc_now
from antinode.config import Settings
from antinode.database import acquire_advisory_lock
from antinode.digests import compute_digest
from antinode.errors import ApiError, ErrorCode
from antinode.rate_limits.models import RateLimitEvent

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class Quota:
    """At most `max_count` events with this `key` in any period of length `window`."""

    key: str
    max_count: int
    window: timedelta


def build_quota(
    settings: Settings, name: str, subject: str, max_count: int, window: timedelta
) -> Quota:
    """`subject` is an e-mail or IP address; only its digest is stored."""
    return Quota(compute_digest(settings, name, subject), max_count, window)


async def lock_quotas(database: AsyncSession, *quotas: Quota) -> None:
    """Serialize the transactions that use `quotas`. Sorting the keys prevents deadlocks."""
    for key in sorted(quota.key for quota in quotas):
        await acquire_advisory_lock(database, key)


async def get_wait_seconds(database: AsyncSession, *quotas: Quota) -> int:
    """Return the time until all `quotas` allow another event, or 0 if they do now."""
    now = get_utc_now()
    available_at = now
    for quota in quotas:
        result = await database.exec(
            select(RateLimitEvent.expires_at)
            .where(RateLimitEvent.key == quota.key, RateLimitEvent.expires_at > now)
            .order_by(col(RateLimitEvent.expires_at).desc())
            .offset(quota.max_count - 1)
            .limit(1)
        )
        available_at = max(available_at, result.first() or now)
    return math.ceil((available_at - now).total_seconds())


async def check_quotas(database: AsyncSession, *quotas: Quota) -> None:
    """Raise `rate_limited` if one of `quotas` is exhausted. The caller holds their locks."""
    if wait_seconds := await get_wait_seconds(database, *quotas):
        raise ApiError(ErrorCode.RATE_LIMITED, retry_after_seconds=wait_seconds)


def record_event(database: AsyncSession, quota: Quota) -> RateLimitEvent:
    event = RateLimitEvent(key=quota.key, expires_at=get_utc_now() + quota.window)
    database.add(event)
    return event


async def consume_quota(database: AsyncSession, quota: Quota) -> None:
    """Count one event when the transaction commits, or raise `rate_limited`."""
    await lock_quotas(database, quota)
    await check_quotas(database, quota)
    record_event(database, quota)
