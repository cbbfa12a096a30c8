from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, UniqueConstraint, text

from antinode.clock import get_utc_now


class Post(SQLModel, table=True):
    __tablename__ = "posts"
    __table_args__ = (
        # Also the index of the author_id foreign key.
        UniqueConstraint("author_id", "request_id"),
        # Orders the feed. With tone_id included, the KPIs read no table rows.
        Index("ix_posts_created_at_id", "created_at", "id", postgresql_include=["tone_id"]),
        Index("ix_posts_hidden", "id", postgresql_where=text("hidden_at IS NOT NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    request_id: str | None = None
    text: str
    tone_id: str | None = None
    tone_hz: float | None = None
    tone_waveform: str | None = None
    created_at: datetime = Field(default_factory=get_utc_now)
    hidden_at: datetime | None = None
    is_review_mail_sent: bool = False


class Like(SQLModel, table=True):
    __tablename__ = "likes"

    post_id: UUID = Field(primary_key=True, foreign_key="posts.id", ondelete="CASCADE")
    account_id: UUID = Field(
        primary_key=True, foreign_key="accounts.id", ondelete="CASCADE", index=True
    )


class Report(SQLModel, table=True):
    """A dismissed report no longer counts, but keeps its account from reporting the post again."""

    __tablename__ = "reports"
    __table_args__ = (
        Index("ix_reports_open", "post_id", postgresql_where=text("NOT is_dismissed")),
    )

    post_id: UUID = Field(primary_key=True, foreign_key="posts.id", ondelete="CASCADE")
    account_id: UUID = Field(
        primary_key=True, foreign_key="accounts.id", ondelete="CASCADE", index=True
    )
    is_dismissed: bool = False
