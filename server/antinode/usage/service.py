from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.clock import get_utc_now
from antinode.config import Settings
from antinode.rate_limits.service import HOUR, build_quota, consume_quota
from antinode.usage.models import UsageCounter
from antinode.usage.schemas import UsageEvent


async def record_usage(
    database: AsyncSession, settings: Settings, usage: UsageEvent, client_network: str
) -> None:
    max_count = settings.usage_events_per_ip_per_hour
    await consume_quota(database, build_quota(settings, "usage", client_network, max_count, HOUR))
    counter = insert(UsageCounter).values(
        day=get_utc_now().date(), event=usage.event, tone_id=usage.tone_id or "", event_count=1
    )
    await database.exec(
        counter.on_conflict_do_update(
            index_elements=["day", "event", "tone_id"],
            set_={"event_count": UsageCounter.event_count + 1},
        )
    )
    await database.commit()
