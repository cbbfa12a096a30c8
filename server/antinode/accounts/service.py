import secrets
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Role, SuspendedAddress
from antinode.accounts.schemas import Member, MemberList
from antinode.config import Settings
from antinode.database import FOR_NO_KEY_UPDATE, FOR_UPDATE, acquire_advisory_lock
from antinode.digests import compute_digest
from antinode.errors import ApiError, ErrorCode
from antinode.live.notifications import publish_author_removal

# Musical terms, which read the same in all of the app's languages.
DISPLAY_NAME_WORDS = ("Adagio", "Allegro", "Andante", "Aria", "Coda", "Legato", "Tempo", "Vibrato")


def generate_display_name() -> str:
    return f"{secrets.choice(DISPLAY_NAME_WORDS)} {1000 + secrets.randbelow(9000)}"


def compute_suspension_digest(settings: Settings, email: str) -> str:
    return compute_digest(settings, "suspended-address", email)


async def find_account_by_email(database: AsyncSession, email: str) -> Account | None:
    """Return the account, which cannot be deleted until the transaction ends."""
    statement = select(Account).where(Account.email == email)
    result = await database.exec(statement.with_for_update(read=True, key_share=True))
    return result.first()


async def lock_account(database: AsyncSession, account_id: UUID) -> Account:
    """Return the account, which cannot be changed or deleted until the transaction ends."""
    account = await database.get(Account, account_id, with_for_update=FOR_NO_KEY_UPDATE)
    if account is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND)
    return account


async def add_account(database: AsyncSession, settings: Settings, email: str) -> Account:
    """Insert a member. The caller commits."""
    email_digest = compute_suspension_digest(settings, email)
    suspensions = await database.exec(
        delete(SuspendedAddress).where(col(SuspendedAddress.email_digest) == email_digest)
    )
    account = Account(
        email=email, display_name=generate_display_name(), is_suspended=suspensions.rowcount > 0
    )
    database.add(account)
    await database.flush()
    return account


async def rename_account(database: AsyncSession, account_id: UUID, display_name: str) -> Account:
    account = await lock_account(database, account_id)
    account.display_name = display_name
    await database.commit()
    return account


async def set_role(database: AsyncSession, email: str, role: Role) -> None:
    account = await find_account_by_email(database, email)
    if account is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND)
    account.role = role.value
    await database.commit()


async def delete_account(database: AsyncSession, settings: Settings, account_id: UUID) -> None:
    """Delete the account. Foreign keys cascade to sessions, posts, likes, reports and blocks."""
    # The cascades of two accounts that liked each other's posts would otherwise deadlock.
    await acquire_advisory_lock(database, "delete-account")
    account = await database.get(Account, account_id, with_for_update=FOR_UPDATE)
    if account is None:
        return
    if account.is_suspended:
        email_digest = compute_suspension_digest(settings, account.email)
        database.add(SuspendedAddress(email_digest=email_digest))
    await publish_author_removal(database, account_id)
    await database.delete(account)
    await database.commit()


async def list_members(database: AsyncSession, condition: ColumnElement[bool]) -> MemberList:
    rows = await database.exec(
        select(Account.id, Account.display_name)
        .where(condition)
        .order_by(func.lower(Account.display_name), col(Account.id))
    )
    return MemberList(members=[Member(uid=uid, display_name=name) for uid, name in rows])
