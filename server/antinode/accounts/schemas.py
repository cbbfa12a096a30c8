import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from antinode.accounts.models import Account, Role
from antinode.schemas import ApiModel
from antinode.text import trim_text, validate_member_text

# Control characters, and bidirectional controls, which would reorder the text beside a name.
_CONTROL_CHARACTER = re.compile("[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def normalize_display_name(display_name: str) -> str:
    single_line = " ".join(display_name.split())
    if _CONTROL_CHARACTER.search(single_line):
        raise ValueError("must not contain control characters")
    return validate_member_text(single_line)


class AccountUpdate(ApiModel):
    display_name: Annotated[
        str,
        Field(min_length=1, max_length=40, description="Length in code points, after trimming."),
        BeforeValidator(trim_text),
        AfterValidator(normalize_display_name),
    ]


class UserProfile(ApiModel):
    """Sent only to the account's owner."""

    uid: UUID
    email: str
    display_name: str
    role: Role
    is_suspended: bool
    created_at: datetime


class Member(ApiModel):
    uid: UUID
    display_name: str


class MemberList(ApiModel):
    members: list[Member]


def build_profile(account: Account) -> UserProfile:
    return UserProfile(uid=account.id, **account.model_dump(exclude={"id"}))
