from datetime import date

from sqlmodel import Field, SQLModel


class UsageCounter(SQLModel, table=True):
    """All that is stored of usage events. `tone_id` is empty for events without a tone."""

    __tablename__ = "usage_counters"

    day: date = Field(primary_key=True)
    event: str = Field(primary_key=True)
    tone_id: str = Field(primary_key=True)
    event_count: int
