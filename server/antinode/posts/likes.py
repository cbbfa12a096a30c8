from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.database import FOR_KEY_SHARE
from antinode.errors import ApiError, ErrorCode
from antinode.posts.models import Like
from antinode.posts.schemas import LikeState
from antinode.posts.service import lock_post


async def set_like(
    database: AsyncSession, account_id: UUID, post_id: UUID, *, is_liked: bool
) -> LikeState:
    post = await lock_post(database, post_id, FOR_KEY_SHARE)
    if post.hidden_at is not None:
        raise ApiError(ErrorCode.POST_NOT_FOUND)

    is_for_post = col(Like.post_id) == post_id
    if is_liked:
        like = insert(Like).values(post_id=post_id, account_id=account_id)
        await database.exec(like.on_conflict_do_nothing())
    else:
        await database.exec(delete(Like).where(is_for_post, col(Like.account_id) == account_id))

    like_count = (await database.exec(select(func.count()).where(is_for_post))).one()
    await database.commit()
    return LikeState(like_count=like_count, liked_by_me=is_liked)
