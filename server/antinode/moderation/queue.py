"""The review queue: hidden posts first, then visible posts with an open report."""

from uuid import UUID

from sqlalchemy import any_, func, literal, select, tuple_, union
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account
from antinode.moderation.schemas import ReportedPost, ReportedPostPage
from antinode.posts.cursors import PAGE_SIZE, build_next_cursor, decode_cursor
from antinode.posts.models import Post, Report
from antinode.posts.queries import IS_HIDDEN, SELECT_POSTS, parse_rows

_hidden_post = aliased(Post)

# A hidden post stays in the queue even if its reporters delete their accounts.
QUEUED_POST_IDS = union(
    select(col(Report.post_id)).where(~col(Report.is_dismissed)),
    select(col(_hidden_post.id)).where(col(_hidden_post.hidden_at).is_not(None)),
)

_SORT_COLUMNS = (IS_HIDDEN, col(Post.created_at), col(Post.id))
_SORT_ORDER = [column.desc() for column in _SORT_COLUMNS]


async def get_queue_page(
    database: AsyncSession, viewer_id: UUID, cursor: str | None
) -> ReportedPostPage:
    # With IN instead of an array, PostgreSQL scans all posts once a few thousand are queued.
    is_queued = col(Post.id) == any_(func.array(QUEUED_POST_IDS.scalar_subquery()))
    page_ids = select(col(Post.id)).where(is_queued)
    if cursor:
        position = tuple_(*map(literal, decode_cursor(cursor)))
        page_ids = page_ids.where(tuple_(*_SORT_COLUMNS) < position)
    page_ids = page_ids.order_by(*_SORT_ORDER).limit(PAGE_SIZE + 1).correlate(None)

    statement = (
        SELECT_POSTS.add_columns(col(Account.is_suspended).label("is_author_suspended"))
        .where(col(Post.id).in_(page_ids))
        .order_by(*_SORT_ORDER)
    )
    connection = await database.connection()
    rows = await connection.execute(statement, {"viewer_id": viewer_id})
    posts = parse_rows(rows, ReportedPost)
    return ReportedPostPage(posts=posts[:PAGE_SIZE], next_cursor=build_next_cursor(posts))
