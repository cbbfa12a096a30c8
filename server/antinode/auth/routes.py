from fastapi import APIRouter

from antinode.auth import codes, service
from antinode.auth.dependencies import CurrentCaller
from antinode.auth.schemas import (
    SignInCodeReceipt,
    SignInCodeRequest,
    SignInResult,
    SignInVerification,
)
from antinode.dependencies import AppSettings, ClientNetwork, Database, UnqueuedDatabase
from antinode.errors import ErrorCode, declare_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", responses=declare_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE))
async def request_sign_in_code(
    body: SignInCodeRequest,
    database: UnqueuedDatabase,
    settings: AppSettings,
    network: ClientNetwork,
) -> SignInCodeReceipt:
    """Mails a six-digit code. The response does not reveal whether an account exists."""
    return await codes.send_sign_in_code(database, settings, body.email, body.language, network)


@router.post("/verify", responses=declare_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED))
async def verify_sign_in_code(
    body: SignInVerification, database: Database, settings: AppSettings
) -> SignInResult:
    """Exchanges a code for a session token, and creates the account if there is none."""
    return await service.sign_in(database, settings, body.email, body.code)


@router.post("/sign-out", status_code=204, responses=declare_errors(ErrorCode.UNAUTHENTICATED))
async def sign_out(database: Database, caller: CurrentCaller) -> None:
    """Revokes this token. The account's other devices stay signed in."""
    await service.sign_out(database, caller.session_id)
