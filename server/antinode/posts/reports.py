from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.auth.service import Caller
from antinode.clock import get_utc_now
from antinode.config import Settings
from antinode.database import FOR_NO_KEY_UPDATE
from antinode.errors import ApiError, ErrorCode
from antinode.live.notifications import publish_post_event
from antinode.live.schemas import LiveEventType
from antinode.posts.models import Report
from antinode.posts.schemas import PostStatus, ReportState
from antinode.posts.service import lock_post
from antinode.rate_limits import service as rate_limits
from antinode.rate_limits.service import DAY, build_quota

REPORT_COUNT_TO_HIDE = 3
MAX_REPORTS_PER_DAY = 20


async def report_post(
    database: AsyncSession, settings: Settings, reporter: Caller, post_id: UUID
) -> ReportState:
    # Without this lock, simultaneous reports would not see each other and none would hide the post.
    post = await lock_post(database, post_id, FOR_NO_KEY_UPDATE)
    if post.author_id == reporter.account_id:
        raise ApiError(ErrorCode.CANNOT_REPORT_OWN_POST)

    if await database.get(Report, (post_id, reporter.account_id)) is None:
        quota = build_quota(settings, "reports", reporter.email, MAX_REPORTS_PER_DAY, DAY)
        await rate_limits.consume_quota(database, quota)
        database.add(Report(post_id=post_id, account_id=reporter.account_id))

    result = await database.exec(
        select(func.count()).where(Report.post_id == post_id, ~col(Report.is_dismissed))
    )
    report_count = result.one()
    if report_count >= REPORT_COUNT_TO_HIDE and post.hidden_at is None:
        post.hidden_at = get_utc_now()
        await publish_post_event(database, LiveEventType.REMOVED, post)
    await database.commit()

    status = PostStatus.HIDDEN if post.hidden_at else PostStatus.VISIBLE
    return ReportState(post_id=post_id, report_count=report_count, status=status)
