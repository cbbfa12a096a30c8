from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Receive, Scope, Send

from antinode.error_handlers import build_error_response
from antinode.errors import ApiError, ErrorCode

MAX_BODY_BYTES = 16 * 1024


class JsonBodyLimitMiddleware(RequestBodyLimitMiddleware):
    """Answers an oversized Content-Length with an `ErrorResponse`; the base class sends text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = int(Headers(scope=scope).get("content-length", 0))
            if content_length > self.max_body_size:
                response = build_error_response(ApiError(ErrorCode.BODY_TOO_LARGE))
                await response(scope, receive, send)
                return
        await super().__call__(scope, receive, send)
