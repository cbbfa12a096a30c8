from collections import Counter
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlmodel import Date, cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.clock import get_utc_now
from antinode.moderation.queue import QUEUED_POST_IDS, get_queue_page
from antinode.moderation.schemas import DailyCount, Kpis, ToneCount, UsageTotal
from antinode.posts.models import Post
from antinode.posts.queries import IS_HIDDEN
from antinode.posts.schemas import ReportState
from antinode.usage.models import UsageCounter
from antinode.usage.schemas import UsageEventType

DAY_COUNT = 30
TOP_TONE_COUNT = 10


async def count_posts(database: AsyncSession, since: date) -> tuple[Counter[date], Counter[str]]:
    """Return post counts by UTC day and by tone id, from one index scan."""
    day_column = cast(func.timezone("UTC", Post.created_at), Date).label("day")
    rows = await database.exec(
        select(day_column, col(Post.tone_id), func.count())
        .where(Post.created_at >= datetime.combine(since, time.min, UTC))
        .group_by(day_column, col(Post.tone_id))
    )
    counts_by_day: Counter[date] = Counter()
    counts_by_tone: Counter[str] = Counter()
    for day, tone_id, post_count in rows:
        counts_by_day[day] += post_count
        if tone_id is not None:
            counts_by_tone[tone_id] += post_count
    return counts_by_day, counts_by_tone


async def count_usage(
    database: AsyncSession, since: date
) -> tuple[Counter[date], list[UsageTotal]]:
    """Return `open` events by day, and the totals of all events."""
    opens_by_day: Counter[date] = Counter()
    totals: Counter[tuple[str, str]] = Counter()
    for counter in await database.exec(select(UsageCounter).where(UsageCounter.day >= since)):
        totals[counter.event, counter.tone_id] += counter.event_count
        if counter.event == UsageEventType.OPEN:
            opens_by_day[counter.day] += counter.event_count
    return opens_by_day, [
        UsageTotal(event=UsageEventType(event), tone_id=tone_id or None, count=count)
        for (event, tone_id), count in sorted(totals.items())
    ]


async def compute_kpis(database: AsyncSession, viewer_id: UUID) -> Kpis:
    today = get_utc_now().date()
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    posts_by_day, posts_by_tone = await count_posts(database, days[0])
    opens_by_day, usage_totals = await count_usage(database, days[0])
    ranked_tones = sorted(posts_by_tone.items(), key=lambda item: (-item[1], item[0]))
    queue_size = await database.exec(select(func.count()).select_from(QUEUED_POST_IDS.subquery()))
    hidden_count = await database.exec(select(func.count()).where(IS_HIDDEN))
    queue_page = await get_queue_page(database, viewer_id, cursor=None)
    return Kpis(
        daily_active_users=[DailyCount(day=day, count=opens_by_day[day]) for day in days],
        posts_per_day=[DailyCount(day=day, count=posts_by_day[day]) for day in days],
        most_shared_tones=[
            ToneCount(tone_id=tone_id, count=count)
            for tone_id, count in ranked_tones[:TOP_TONE_COUNT]
        ],
        usage_totals=usage_totals,
        reported_post_count=queue_size.one(),
        hidden_post_count=hidden_count.one(),
        reported_posts=[
            ReportState(post_id=post.id, report_count=post.report_count, status=post.status)
            for post in queue_page.posts
        ],
    )
