"""Statements that read posts as `FeedPost` rows. They are built once, at import."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import (
    Result,
    Select,
    Uuid,
    bindparam,
    case,
    exists,
    func,
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Block
from antinode.posts.cursors import PAGE_SIZE, build_next_cursor, decode_cursor
from antinode.posts.models import Like, Post, Report
from antinode.posts.schemas import FeedPage, FeedPost, PostStatus

PostT = TypeVar("PostT", bound=FeedPost)

_viewer_id = bindparam("viewer_id", type_=Uuid[UUID]())
_own_like = aliased(Like)
_own_report = aliased(Report)

IS_HIDDEN = col(Post.hidden_at).is_not(None)

_like_count = select(func.count()).where(col(Like.post_id) == Post.id)
_report_count = select(func.count()).where(
    col(Report.post_id) == Post.id, ~col(Report.is_dismissed)
)
_is_author_blocked = exists().where(
    col(Block.blocker_id) == _viewer_id, col(Block.blocked_id) == Post.author_id
)

# Takes the parameter `viewer_id`.
SELECT_POSTS: Select[*tuple[Any, ...]] = (
    select(
        col(Post.id),
        col(Post.author_id).label("author_uid"),
        col(Account.display_name).label("author_name"),
        col(Post.text),
        col(Post.tone_id),
        col(Post.tone_hz),
        col(Post.tone_waveform),
        _like_count.scalar_subquery().label("like_count"),
        col(_own_like.post_id).is_not(None).label("liked_by_me"),
        _report_count.scalar_subquery().label("report_count"),
        col(_own_report.post_id).is_not(None).label("reported_by_me"),
        case((IS_HIDDEN, PostStatus.HIDDEN.value), else_=PostStatus.VISIBLE.value).label("status"),
        col(Post.created_at),
    )
    .join_from(Post, Account)
    .outerjoin(
        _own_like, (col(_own_like.post_id) == Post.id) & (col(_own_like.account_id) == _viewer_id)
    )
    .outerjoin(
        _own_report,
        (col(_own_report.post_id) == Post.id) & (col(_own_report.account_id) == _viewer_id),
    )
)

_SELECT_POST = SELECT_POSTS.where(col(Post.id) == bindparam("post_id"))
_SELECT_FIRST_PAGE = (
    SELECT_POSTS.where(~IS_HIDDEN, ~col(Account.is_suspended), ~_is_author_blocked)
    .order_by(col(Post.created_at).desc(), col(Post.id).desc())
    # A literal limit lets PostgreSQL reuse one plan for the prepared statement.
    .limit(literal_column(str(PAGE_SIZE + 1)))
)
_SELECT_NEXT_PAGE = _SELECT_FIRST_PAGE.where(
    tuple_(col(Post.created_at), col(Post.id))
    < tuple_(bindparam("created_at"), bindparam("post_id"))
)


def parse_rows(result: Result[*tuple[Any, ...]], model: type[PostT]) -> list[PostT]:
    # Row._asdict() would rebuild the list of column names for every row.
    column_names = tuple(result.keys())
    return [model.model_validate(dict(zip(column_names, row, strict=True))) for row in result.all()]


async def get_feed_post(database: AsyncSession, viewer_id: UUID, post_id: UUID) -> FeedPost:
    """The caller has locked or inserted the post."""
    connection = await database.connection()
    result = await connection.execute(_SELECT_POST, {"viewer_id": viewer_id, "post_id": post_id})
    return parse_rows(result, FeedPost)[0]


async def get_feed_page(database: AsyncSession, viewer_id: UUID, cursor: str | None) -> FeedPage:
    statement = _SELECT_NEXT_PAGE if cursor else _SELECT_FIRST_PAGE
    position = decode_cursor(cursor)._asdict() if cursor else {}
    connection = await database.connection()
    rows = await connection.execute(statement, {"viewer_id": viewer_id, **position})
    posts = parse_rows(rows, FeedPost)
    return FeedPage(posts=posts[:PAGE_SIZE], next_cursor=build_next_cursor(posts))
