from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.auth.service import Caller
from antinode.config import Settings
from antinode.database import FOR_UPDATE
from antinode.errors import ApiError, ErrorCode
from antinode.live.notifications import publish_post_event
from antinode.live.schemas import LiveEventType
from antinode.posts.models import Post
from antinode.posts.queries import get_feed_post
from antinode.posts.schemas import FeedPost, PostDraft
from antinode.rate_limits import service as rate_limits
from antinode.rate_limits.service import HOUR, build_quota

MAX_POSTS_PER_HOUR = 10


async def lock_post(database: AsyncSession, post_id: UUID, mode: dict[str, bool]) -> Post:
    """Return the post under the row lock `mode`, or raise `post_not_found`."""
    post = await database.get(Post, post_id, with_for_update=mode)
    if post is None:
        raise ApiError(ErrorCode.POST_NOT_FOUND)
    return post


async def find_requested_post(
    database: AsyncSession, author_id: UUID, request_id: str | None
) -> Post | None:
    if request_id is None:
        return None
    statement = select(Post).where(Post.author_id == author_id, Post.request_id == request_id)
    result = await database.exec(statement.with_for_update(read=True, key_share=True))
    return result.first()


async def create_post(
    database: AsyncSession, settings: Settings, author: Caller, draft: PostDraft
) -> FeedPost:
    # Keyed by address, so deleting the account does not reset the limit.
    quota = build_quota(settings, "posts", author.email, MAX_POSTS_PER_HOUR, HOUR)
    # The lock also makes a retry wait for the request that it repeats.
    await rate_limits.lock_quotas(database, quota)

    post = await find_requested_post(database, author.account_id, draft.request_id)
    if post is None:
        await rate_limits.check_quotas(database, quota)
        rate_limits.record_event(database, quota)
        post = Post(author_id=author.account_id, **draft.model_dump(mode="json", by_alias=False))
        database.add(post)
        await database.flush()
        await publish_post_event(database, LiveEventType.CREATED, post)

    feed_post = await get_feed_post(database, author.account_id, post.id)
    await database.commit()
    return feed_post


async def delete_post(database: AsyncSession, caller: Caller, post_id: UUID) -> None:
    post = await lock_post(database, post_id, FOR_UPDATE)
    if post.author_id != caller.account_id and not caller.is_admin:
        raise ApiError(ErrorCode.ACCESS_DENIED)
    await publish_post_event(database, LiveEventType.REMOVED, post)
    await database.delete(post)
    await database.commit()
