import re
import unicodedata
from enum import StrEnum
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BeforeValidator, Field

from antinode.accounts.schemas import UserProfile
from antinode.schemas import ApiModel
from antinode.text import trim_text


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"
    FRENCH = "fr"
    PORTUGUESE = "pt"
    HAITIAN_CREOLE = "ht"
    SWAHILI = "sw"


def normalize_email(email: str) -> str:
    """Return the address in lower case with an ASCII domain, or raise `ValueError`."""
    # Mail software decodes "=?...?=" as an encoded word, which would name another mailbox.
    if "=?" in email:
        raise ValueError('must not contain "=?"')
    address = validate_email(email.strip(), allow_smtputf8=False, check_deliverability=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def normalize_code(value: object) -> object:
    """Accept "123 456", "123-456" and full-width digits."""
    if not isinstance(value, str):
        return value
    return re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", value))


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    BeforeValidator(trim_text),
    AfterValidator(normalize_email),
]


class SignInCodeRequest(ApiModel):
    email: EmailAddress
    language: Language = Language.ENGLISH


class SignInCodeReceipt(ApiModel):
    resend_after_seconds: int = Field(description="Wait until another code can be requested.")
    expires_in_seconds: int


class SignInVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(normalize_code)]


class SignInResult(ApiModel):
    token: str
    profile: UserProfile
    is_new_account: bool = Field(description="True if this request created the account.")
