from enum import StrEnum

from antinode.schemas import ApiModel
from antinode.tones import ToneId


class UsageEventType(StrEnum):
    OPEN = "open"
    POST_CREATED = "postCreated"
    TONE_SHARED = "toneShared"


class UsageEvent(ApiModel):
    event: UsageEventType
    tone_id: ToneId | None = None
