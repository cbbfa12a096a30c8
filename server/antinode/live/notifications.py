"""Publishes post events with NOTIFY, which PostgreSQL delivers only if the transaction commits."""

from uuid import UUID

from pydantic import BaseModel
from sqlmodel import ARRAY, Text, cast, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.live.schemas import LiveEvent, LiveEventType
from antinode.posts.models import Post

CHANNEL = "post_events"

# An author's older posts leave a client's cache at its next refresh.
MAX_EVENTS_PER_AUTHOR = 200


class Notification(BaseModel):
    """The payload between workers. `author_id` applies blocks and is not sent to clients."""

    event: LiveEvent
    author_id: UUID


async def publish_events(
    database: AsyncSession, event_type: LiveEventType, author_id: UUID, post_ids: list[UUID]
) -> None:
    events = [LiveEvent(type=event_type, post_id=post_id) for post_id in post_ids]
    payloads = [
        Notification(event=event, author_id=author_id).model_dump_json() for event in events
    ]
    await database.exec(select(func.pg_notify(CHANNEL, func.unnest(cast(payloads, ARRAY(Text))))))


async def publish_post_event(database: AsyncSession, event_type: LiveEventType, post: Post) -> None:
    await publish_events(database, event_type, post.author_id, [post.id])


async def publish_author_removal(database: AsyncSession, author_id: UUID) -> None:
    post_ids = await database.exec(
        select(Post.id)
        .where(Post.author_id == author_id)
        .order_by(col(Post.created_at).desc())
        .limit(MAX_EVENTS_PER_AUTHOR)
    )
    await publish_events(database, LiveEventType.REMOVED, author_id, list(post_ids))
