from fastapi import APIRouter

from antinode.auth.dependencies import CurrentCaller, UnsuspendedCaller
from antinode.dependencies import AppSettings, Database
from antinode.errors import ErrorCode, declare_errors
from antinode.posts import likes, queries, reports, service
from antinode.posts.cursors import CursorParameter
from antinode.posts.schemas import (
    FeedPage,
    FeedPost,
    LikeState,
    PostDraft,
    PostIdParameter,
    ReportState,
)

router = APIRouter(
    prefix="/posts", tags=["posts"], responses=declare_errors(ErrorCode.UNAUTHENTICATED)
)


@router.get("")
async def list_posts(
    database: Database, caller: CurrentCaller, cursor: CursorParameter = None
) -> FeedPage:
    """Returns 20 visible posts, newest first, without blocked or suspended authors."""
    return await queries.get_feed_page(database, caller.account_id, cursor)


@router.post(
    "",
    status_code=201,
    responses=declare_errors(ErrorCode.ACCOUNT_SUSPENDED, ErrorCode.RATE_LIMITED),
)
async def create_post(
    body: PostDraft, database: Database, settings: AppSettings, caller: UnsuspendedCaller
) -> FeedPost:
    return await service.create_post(database, settings, caller, body)


@router.delete(
    "/{postId}",
    status_code=204,
    responses=declare_errors(ErrorCode.ACCESS_DENIED, ErrorCode.POST_NOT_FOUND),
)
async def delete_post(post_id: PostIdParameter, database: Database, caller: CurrentCaller) -> None:
    """Allowed for the author and for admins."""
    await service.delete_post(database, caller, post_id)


@router.post(
    "/{postId}/like",
    responses=declare_errors(ErrorCode.ACCOUNT_SUSPENDED, ErrorCode.POST_NOT_FOUND),
)
async def like_post(
    post_id: PostIdParameter, database: Database, caller: UnsuspendedCaller
) -> LikeState:
    """Idempotent."""
    return await likes.set_like(database, caller.account_id, post_id, is_liked=True)


@router.delete("/{postId}/like", responses=declare_errors(ErrorCode.POST_NOT_FOUND))
async def unlike_post(
    post_id: PostIdParameter, database: Database, caller: CurrentCaller
) -> LikeState:
    """Idempotent."""
    return await likes.set_like(database, caller.account_id, post_id, is_liked=False)


@router.post(
    "/{postId}/report",
    responses=declare_errors(
        ErrorCode.ACCOUNT_SUSPENDED,
        ErrorCode.CANNOT_REPORT_OWN_POST,
        ErrorCode.POST_NOT_FOUND,
        ErrorCode.RATE_LIMITED,
    ),
)
async def report_post(
    post_id: PostIdParameter, database: Database, settings: AppSettings, caller: UnsuspendedCaller
) -> ReportState:
    """Idempotent. The third report hides the post until an admin reviews it."""
    return await reports.report_post(database, settings, caller, post_id)
