from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Role
from antinode.accounts.schemas import build_profile
from antinode.accounts.service import add_account, find_account_by_email
from antinode.auth.codes import redeem_sign_in_code
from antinode.auth.models import AuthSession
from antinode.auth.schemas import SignInResult
from antinode.auth.tokens import decode_session_id, encode_token
from antinode.clock import get_utc_now
from antinode.config import Settings
from antinode.errors import ApiError, ErrorCode

SESSION_LIFETIME = timedelta(days=180)


class Caller(NamedTuple):
    """The session and account behind a request's token."""

    session_id: UUID
    account_id: UUID
    email: str
    is_admin: bool
    is_suspended: bool


# Built once, because every authenticated request runs one of them.
_SELECT_CALLER = (
    select(
        col(AuthSession.id),
        col(Account.id),
        col(Account.email),
        col(Account.role) == Role.ADMIN.value,
        col(Account.is_suspended),
    )
    .join_from(AuthSession, Account)
    .where(col(AuthSession.id) == bindparam("session_id"), col(AuthSession.expires_at) > func.now())
)
_SELECT_LOCKED_CALLER = _SELECT_CALLER.with_for_update(read=True, key_share=True, of=Account)


async def authenticate_token(
    database: AsyncSession, settings: Settings, token: str, *, lock: bool = False
) -> Caller:
    """With `lock`, the account cannot be deleted until the transaction ends."""
    session_id = decode_session_id(settings, token)
    connection = await database.connection()
    statement = _SELECT_LOCKED_CALLER if lock else _SELECT_CALLER
    row = (await connection.execute(statement, {"session_id": session_id})).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return Caller(*row)


async def sign_in(
    database: AsyncSession, settings: Settings, email: str, code: str
) -> SignInResult:
    await redeem_sign_in_code(database, settings, email, code)
    existing_account = await find_account_by_email(database, email)
    account = existing_account or await add_account(database, settings, email)
    session = AuthSession(account_id=account.id, expires_at=get_utc_now() + SESSION_LIFETIME)
    database.add(session)
    await database.commit()
    return SignInResult(
        token=encode_token(settings, session),
        profile=build_profile(account),
        is_new_account=existing_account is None,
    )


async def sign_out(database: AsyncSession, session_id: UUID) -> None:
    await database.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))
    await database.commit()
