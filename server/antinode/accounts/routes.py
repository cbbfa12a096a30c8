from uuid import UUID

from fastapi import APIRouter

from antinode.accounts import blocks, service
from antinode.accounts.models import Account
from antinode.accounts.schemas import AccountUpdate, MemberList, UserProfile, build_profile
from antinode.auth.dependencies import CurrentCaller, LockedCaller
from antinode.dependencies import AppSettings, Database
from antinode.errors import ApiError, ErrorCode, declare_errors

router = APIRouter(
    prefix="/account", tags=["account"], responses=declare_errors(ErrorCode.UNAUTHENTICATED)
)


@router.get("")
async def get_account(database: Database, caller: CurrentCaller) -> UserProfile:
    account = await database.get(Account, caller.account_id)
    if account is None:  # Deleted since the token was checked.
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return build_profile(account)


@router.patch("")
async def update_account(
    body: AccountUpdate, database: Database, caller: LockedCaller
) -> UserProfile:
    account = await service.rename_account(database, caller.account_id, body.display_name)
    return build_profile(account)


@router.delete("", status_code=204)
async def delete_account(database: Database, settings: AppSettings, caller: CurrentCaller) -> None:
    """Deletes the profile with its sessions, posts, likes, reports and blocks."""
    await service.delete_account(database, settings, caller.account_id)


@router.get("/blocks")
async def list_blocked_members(database: Database, caller: CurrentCaller) -> MemberList:
    return await blocks.list_blocked_members(database, caller.account_id)


@router.put(
    "/blocks/{uid}",
    status_code=204,
    responses=declare_errors(ErrorCode.CANNOT_BLOCK_SELF, ErrorCode.ACCOUNT_NOT_FOUND),
)
async def block_member(uid: UUID, database: Database, caller: LockedCaller) -> None:
    """Removes the member's posts from the caller's feed. Idempotent."""
    await blocks.block_member(database, caller.account_id, uid)


@router.delete("/blocks/{uid}", status_code=204)
async def unblock_member(uid: UUID, database: Database, caller: CurrentCaller) -> None:
    """Idempotent."""
    await blocks.unblock_member(database, caller.account_id, uid)
