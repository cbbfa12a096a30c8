"""Converts every exception to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from antinode.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

FRAMEWORK_ERROR_CODES = {
    400: ErrorCode.VALIDATION_FAILED,  # The body is not decodable.
    401: ErrorCode.UNAUTHENTICATED,
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    response = JSONResponse(error.body.model_dump(), error.status_code)
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.body.code is ErrorCode.UNAUTHENTICATED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The rejected input is not echoed: NaN and lone surrogates cannot be encoded as JSON.
        messages_by_field = {
            next(part for part in reversed(detail["loc"]) if isinstance(part, str)): detail["msg"]
            for detail in error.errors()
        }
        message = "; ".join(f"{field}: {text}" for field, text in messages_by_field.items())
        return build_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, message, invalid_fields=list(messages_by_field))
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INTERNAL_ERROR)
        response = build_error_response(ApiError(code))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("Database request failed: %s", error)
        return build_error_response(ApiError(ErrorCode.DATABASE_UNAVAILABLE))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette re-raises `error` after this response, and Uvicorn logs it.
        return build_error_response(ApiError(ErrorCode.INTERNAL_ERROR))
