from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from antinode.auth.service import Caller, authenticate_token
from antinode.dependencies import AppSettings, Database
from antinode.errors import ApiError, ErrorCode

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials, Depends(HTTPBearer(scheme_name="sessionToken"))
]


async def get_caller(
    credentials: BearerCredentials, database: Database, settings: AppSettings
) -> Caller:
    return await authenticate_token(database, settings, credentials.credentials)


async def get_locked_caller(
    credentials: BearerCredentials, database: Database, settings: AppSettings
) -> Caller:
    """For routes that need the account row to exist until they commit."""
    return await authenticate_token(database, settings, credentials.credentials, lock=True)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
LockedCaller = Annotated[Caller, Depends(get_locked_caller)]


async def require_unsuspended(caller: LockedCaller) -> Caller:
    if caller.is_suspended:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED)
    return caller


async def require_admin(caller: CurrentCaller) -> None:
    if not caller.is_admin:
        raise ApiError(ErrorCode.ACCESS_DENIED)


UnsuspendedCaller = Annotated[Caller, Depends(require_unsuspended)]
