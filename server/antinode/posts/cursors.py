"""Keyset cursors: the sort key of a page's last post, in a form that clients treat as opaque."""

import base64
import struct
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from typing import Annotated, NamedTuple
from uuid import UUID

from fastapi import Query

from antinode.errors import ApiError, ErrorCode
from antinode.posts.schemas import FeedPost, PostStatus

PAGE_SIZE = 20

_LAYOUT = struct.Struct(">?q16s")
_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)

CursorParameter = Annotated[
    str | None, Query(description="`nextCursor` of the previous page; omitted for the first.")
]


class SortKey(NamedTuple):
    is_hidden: bool
    created_at: datetime
    post_id: UUID


def encode_cursor(key: SortKey) -> str:
    microseconds = (key.created_at - _EPOCH) // _MICROSECOND
    packed = _LAYOUT.pack(key.is_hidden, microseconds, key.post_id.bytes)
    return base64.urlsafe_b64encode(packed).decode().rstrip("=")


def decode_cursor(cursor: str) -> SortKey:
    try:
        packed = base64.b64decode(f"{cursor}==", altchars="-_", validate=True)
        is_hidden, microseconds, post_id = _LAYOUT.unpack(packed)
        return SortKey(is_hidden, _EPOCH + microseconds * _MICROSECOND, UUID(bytes=post_id))
    except (ValueError, OverflowError, struct.error):
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "cursor: must be the nextCursor of an earlier response",
            invalid_fields=["cursor"],
        ) from None


def build_next_cursor(posts: Sequence[FeedPost]) -> str | None:
    """`posts` was queried with a limit of PAGE_SIZE + 1; the extra post signals another page."""
    if len(posts) <= PAGE_SIZE:
        return None
    last = posts[PAGE_SIZE - 1]
    return encode_cursor(SortKey(last.status is PostStatus.HIDDEN, last.created_at, last.id))
