from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, SQLModel, text

from antinode.clock import get_utc_now


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class Account(SQLModel, table=True):
    __tablename__ = "accounts"
    __table_args__ = (Index("ix_accounts_suspended", "id", postgresql_where=text("is_suspended")),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    role: str = Role.MEMBER.value
    is_suspended: bool = False
    created_at: datetime = Field(default_factory=get_utc_now)


class Block(SQLModel, table=True):
    __tablename__ = "blocks"

    blocker_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    blocked_id: UUID = Field(
        primary_key=True, foreign_key="accounts.id", ondelete="CASCADE", index=True
    )


class SuspendedAddress(SQLModel, table=True):
    """Carries a suspension from a deleted account to the next account with the same address."""

    __tablename__ = "suspended_addresses"

    email_digest: str = Field(primary_key=True)
