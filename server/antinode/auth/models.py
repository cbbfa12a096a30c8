from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class SignInCode(SQLModel, table=True):
    """A mailed code. Only the newest row of an address is accepted."""

    __tablename__ = "sign_in_codes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email_digest: str = Field(index=True)
    code_digest: str
    failure_count: int = 0
    expires_at: datetime


class AuthSession(SQLModel, table=True):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime
