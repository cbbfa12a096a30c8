"""A block removes an author from one member's feed. The author is not told."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from antinode.accounts.models import Account, Block
from antinode.accounts.schemas import MemberList
from antinode.accounts.service import list_members
from antinode.database import FOR_KEY_SHARE
from antinode.errors import ApiError, ErrorCode


async def list_blocked_members(database: AsyncSession, blocker_id: UUID) -> MemberList:
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == blocker_id)
    return await list_members(database, col(Account.id).in_(blocked_ids))


async def block_member(database: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise ApiError(ErrorCode.CANNOT_BLOCK_SELF)
    if await database.get(Account, blocked_id, with_for_update=FOR_KEY_SHARE) is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND)
    await database.exec(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await database.commit()


async def unblock_member(database: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await database.exec(
        delete(Block).where(
            col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id
        )
    )
    await database.commit()
