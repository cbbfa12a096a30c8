from uuid import UUID

from sqlalchemy import true
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Role
from antinode.accounts.schemas import MemberList
from antinode.accounts.service import list_members, lock_account
from antinode.database import FOR_NO_KEY_UPDATE
from antinode.errors import ApiError, ErrorCode
from antinode.live.notifications import publish_author_removal
from antinode.posts.models import Report
from antinode.posts.service import lock_post


async def restore_post(database: AsyncSession, post_id: UUID) -> None:
    post = await lock_post(database, post_id, FOR_NO_KEY_UPDATE)
    post.hidden_at = None
    post.is_review_mail_sent = False
    await database.exec(
        update(Report).where(col(Report.post_id) == post_id).values(is_dismissed=True)
    )
    await database.commit()


async def list_suspended_members(database: AsyncSession) -> MemberList:
    return await list_members(database, col(Account.is_suspended) == true())


async def suspend_member(database: AsyncSession, account_id: UUID) -> None:
    account = await lock_account(database, account_id)
    if account.role == Role.ADMIN:
        raise ApiError(ErrorCode.CANNOT_SUSPEND_ADMIN)
    account.is_suspended = True
    await publish_author_removal(database, account_id)
    await database.commit()


async def unsuspend_member(database: AsyncSession, account_id: UUID) -> None:
    account = await lock_account(database, account_id)
    account.is_suspended = False
    await database.commit()
