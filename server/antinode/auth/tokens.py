"""Session tokens. A token names an `AuthSession` row and says nothing about the account."""

from uuid import UUID

import jwt

from antinode.auth.models import AuthSession
from antinode.config import Settings
from antinode.errors import ApiError, ErrorCode

ALGORITHM = "HS256"


def build_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, session: AuthSession) -> str:
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, build_signing_key(settings), ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            build_signing_key(settings),
            [ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
        return UUID(claims["sid"])
    except (jwt.InvalidTokenError, ValueError):
        raise ApiError(ErrorCode.UNAUTHENTICATED) from None
