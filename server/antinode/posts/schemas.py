from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from antinode.schemas import ApiModel
from antinode.text import trim_text, validate_member_text
from antinode.tones import ToneId, Waveform

PostIdParameter = Annotated[UUID, Path(alias="postId")]


class PostStatus(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class PostDraft(ApiModel):
    text: Annotated[
        str,
        Field(min_length=1, max_length=1000, description="Length in code points, after trimming."),
        BeforeValidator(trim_text),
        AfterValidator(validate_member_text),
    ]
    tone_id: ToneId | None = Field(default=None, description="Omitted for a custom tone.")
    tone_hz: float | None = Field(default=None, ge=20, le=20_000, allow_inf_nan=False)
    tone_waveform: Waveform | None = None
    request_id: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z0-9_-]{1,64}$",
        description="An author's repeated requestId returns the first post and creates none.",
    )

    @model_validator(mode="after")
    def require_tone_for_waveform(self) -> Self:
        if self.tone_waveform and self.tone_hz is None and self.tone_id is None:
            raise ValueError("toneWaveform requires toneHz or toneId")
        return self


class FeedPost(ApiModel):
    id: UUID
    author_uid: UUID
    author_name: str
    text: str
    tone_id: str | None = Field(
        description="A `ToneId`. Not an enum, so that an older app can read posts of newer tones."
    )
    tone_hz: float | None
    tone_waveform: Waveform | None
    like_count: int
    liked_by_me: bool
    report_count: int
    reported_by_me: bool
    status: PostStatus
    created_at: datetime


class FeedPage(ApiModel):
    posts: list[FeedPost]
    next_cursor: str | None


class LikeState(ApiModel):
    like_count: int
    liked_by_me: bool


class ReportState(ApiModel):
    post_id: UUID
    report_count: int
    status: PostStatus
