from datetime import date

from pydantic import Field

from antinode.posts.schemas import FeedPost, ReportState
from antinode.schemas import ApiModel
from antinode.usage.schemas import UsageEventType


class ReportedPost(FeedPost):
    is_author_suspended: bool


class ReportedPostPage(ApiModel):
    posts: list[ReportedPost]
    next_cursor: str | None


class DailyCount(ApiModel):
    day: date
    count: int


class ToneCount(ApiModel):
    tone_id: str
    count: int


class UsageTotal(ApiModel):
    event: UsageEventType
    tone_id: str | None
    count: int


class Kpis(ApiModel):
    """Counts only. Series have one entry for each of the last 30 UTC days, oldest first."""

    daily_active_users: list[DailyCount] = Field(description="Opt-in `open` events.")
    posts_per_day: list[DailyCount] = Field(description="Posts that still exist.")
    most_shared_tones: list[ToneCount] = Field(description="The 10 tones attached to most posts.")
    usage_totals: list[UsageTotal] = Field(description="All opt-in events of the 30 days.")
    reported_post_count: int = Field(description="Posts that await review, hidden or not.")
    hidden_post_count: int
    reported_posts: list[ReportState] = Field(description="The first 20 posts that await review.")
