from uuid import UUID

from fastapi import APIRouter, Depends

from antinode.accounts.schemas import MemberList
from antinode.auth.dependencies import CurrentCaller, require_admin
from antinode.dependencies import Database
from antinode.errors import ErrorCode, declare_errors
from antinode.moderation import kpis, queue, service
from antinode.moderation.schemas import Kpis, ReportedPostPage
from antinode.posts.cursors import CursorParameter
from antinode.posts.schemas import PostIdParameter
from antinode.posts.service import delete_post

router = APIRouter(
    prefix="/admin",
    tags=["admin"],
    dependencies=[Depends(require_admin)],
    responses=declare_errors(ErrorCode.UNAUTHENTICATED, ErrorCode.ACCESS_DENIED),
)


@router.get("/kpis")
async def get_kpis(database: Database, admin: CurrentCaller) -> Kpis:
    return await kpis.compute_kpis(database, admin.account_id)


@router.get("/reported-posts")
async def list_reported_posts(
    database: Database, admin: CurrentCaller, cursor: CursorParameter = None
) -> ReportedPostPage:
    """Returns 20 posts that await review: hidden ones first, then newest first."""
    return await queue.get_queue_page(database, admin.account_id, cursor)


@router.post(
    "/posts/{postId}/remove", status_code=204, responses=declare_errors(ErrorCode.POST_NOT_FOUND)
)
async def remove_post(post_id: PostIdParameter, database: Database, admin: CurrentCaller) -> None:
    """Deletes the post permanently."""
    await delete_post(database, admin, post_id)


@router.post(
    "/posts/{postId}/restore", status_code=204, responses=declare_errors(ErrorCode.POST_NOT_FOUND)
)
async def restore_post(post_id: PostIdParameter, database: Database) -> None:
    """Makes the post visible and dismisses its reports. Idempotent."""
    await service.restore_post(database, post_id)


@router.get("/suspensions")
async def list_suspended_members(database: Database) -> MemberList:
    return await service.list_suspended_members(database)


@router.put(
    "/suspensions/{uid}",
    status_code=204,
    responses=declare_errors(
        ErrorCode.ACCESS_DENIED, ErrorCode.CANNOT_SUSPEND_ADMIN, ErrorCode.ACCOUNT_NOT_FOUND
    ),
)
async def suspend_member(uid: UUID, database: Database) -> None:
    """Takes the member's posts out of the feed, and refuses posting, liking and reporting."""
    await service.suspend_member(database, uid)


@router.delete(
    "/suspensions/{uid}", status_code=204, responses=declare_errors(ErrorCode.ACCOUNT_NOT_FOUND)
)
async def unsuspend_member(uid: UUID, database: Database) -> None:
    """Idempotent."""
    await service.unsuspend_member(database, uid)
