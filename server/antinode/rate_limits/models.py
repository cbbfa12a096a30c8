from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel


class RateLimitEvent(SQLModel, table=True):
    """One counted action. It has no foreign key, so it outlives posts and accounts."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index("ix_rate_limit_events_key_expires_at", "key", "expires_at"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    key: str
    expires_at: datetime
