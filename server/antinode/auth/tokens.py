"""Session tokens. A token names an `AuthSession` row and says nothing about the account."""

from uuid import UUID

import jwt

from antinode.auth.models import AuthSession
from antinode.config import Settings
from antinode.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


def encode_token(settings: Settings, session: AuthSession) -> str:
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            settings.jwt_secret.get_secret_value(),
            [ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
        return UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError):
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None
