"""The API's errors. The app translates `code`; `message` is for developers."""

from enum import StrEnum
from typing import Any

from pydantic import Field

from antinode.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_CODE = "invalid_code"
    UNAUTHENTICATED = "unauthenticated"
    ACCESS_DENIED = "access_denied"
    ACCOUNT_SUSPENDED = "account_suspended"
    CANNOT_REPORT_OWN_POST = "cannot_report_own_post"
    CANNOT_BLOCK_SELF = "cannot_block_self"
    CANNOT_SUSPEND_ADMIN = "cannot_suspend_admin"
    POST_NOT_FOUND = "post_not_found"
    ACCOUNT_NOT_FOUND = "account_not_found"
    ROUTE_NOT_FOUND = "route_not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    VALIDATION_FAILED = "validation_failed"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    MAIL_UNAVAILABLE = "mail_unavailable"
    DATABASE_UNAVAILABLE = "database_unavailable"


STATUS_AND_MESSAGE = {
    ErrorCode.INVALID_CODE: (400, "code is wrong, expired or already used."),
    ErrorCode.UNAUTHENTICATED: (401, "The bearer token is missing, invalid or revoked."),
    ErrorCode.ACCESS_DENIED: (403, "The account is not allowed to perform this operation."),
    ErrorCode.ACCOUNT_SUSPENDED: (403, "A suspended account cannot post, like or report."),
    ErrorCode.CANNOT_REPORT_OWN_POST: (403, "postId belongs to the reporting account."),
    ErrorCode.CANNOT_BLOCK_SELF: (403, "uid is the blocking account."),
    ErrorCode.CANNOT_SUSPEND_ADMIN: (403, "uid has the admin role."),
    ErrorCode.POST_NOT_FOUND: (404, "No available post has this postId."),
    ErrorCode.ACCOUNT_NOT_FOUND: (404, "No such account exists."),
    ErrorCode.ROUTE_NOT_FOUND: (404, "No route matches the path."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "The route does not accept this method."),
    ErrorCode.BODY_TOO_LARGE: (413, "The request body exceeds 16 KiB."),
    ErrorCode.VALIDATION_FAILED: (422, "The request is malformed."),
    ErrorCode.RATE_LIMITED: (429, "A rate limit is exhausted; wait retryAfterSeconds."),
    ErrorCode.INTERNAL_ERROR: (500, "The server raised an unexpected exception."),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The SMTP server did not accept the mail."),
    ErrorCode.DATABASE_UNAVAILABLE: (503, "The database did not complete the request."),
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    invalid_fields: list[str] = Field(description="Filled for `validation_failed`.")
    retry_after_seconds: int | None = Field(
        description="Set for `rate_limited`; equal to the `Retry-After` header."
    )


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str | None = None,
        *,
        invalid_fields: list[str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        self.status_code, default_message = STATUS_AND_MESSAGE[code]
        self.body = ErrorResponse(
            code=code,
            message=message or default_message,
            invalid_fields=invalid_fields or [],
            retry_after_seconds=retry_after_seconds,
        )
        super().__init__(self.body.message)


def declare_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`: `codes`, plus the errors that any route can return."""
    common_codes = (
        ErrorCode.BODY_TOO_LARGE,
        ErrorCode.VALIDATION_FAILED,
        ErrorCode.DATABASE_UNAVAILABLE,
    )
    lines_by_status: dict[int, list[str]] = {}
    for code in (*codes, *common_codes):
        status_code, message = STATUS_AND_MESSAGE[code]
        lines_by_status.setdefault(status_code, []).append(f"`{code}`: {message}")

    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorResponse, "description": " ".join(lines)}
        for status_code, lines in sorted(lines_by_status.items())
    }
    if ErrorCode.RATE_LIMITED in codes:
        responses[429]["headers"] = {"Retry-After": {"schema": {"type": "integer"}}}
    return responses
