from enum import IntEnum, StrEnum
from uuid import UUID

from antinode.schemas import ApiModel


class LiveAuthentication(ApiModel):
    """The client's only message on `/posts/live`, due within 10 seconds of connecting."""

    token: str


class LiveEventType(StrEnum):
    CREATED = "created"
    REMOVED = "removed"


class LiveEvent(ApiModel):
    """The server's only kind of message on `/posts/live`."""

    type: LiveEventType
    post_id: UUID


class CloseCode(IntEnum):
    # The client can have missed events, so it reconnects and reloads the feed.
    TRY_AGAIN = 1013
    AUTHENTICATION_TIMEOUT = 4408
    # Equivalent to HTTP 401.
    UNAUTHENTICATED = 4401
