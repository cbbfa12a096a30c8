"""Validation of text that members write."""

import re
import unicodedata

# Python's whitespace plus U+FEFF, which JavaScript's trim() also removes.
_TRIMMED_CHARACTERS = "".join(filter(str.isspace, map(chr, range(0x3001)))) + "\ufeff"

# Unassigned code points (Cn) count as visible: they include emoji newer than Python's tables.
_INVISIBLE_CATEGORIES = {"Cc", "Cf", "Me", "Mn", "Zl", "Zp", "Zs"}

# Hangul fillers, the blank Braille pattern and reserved default-ignorable code points.
_BLANK_GLYPH = re.compile(
    "[\u115f\u1160\u2065\u2800\u3164\uffa0\ufff0-\ufff8\U000e0000-\U000e0fff]"
)
_UNSTORABLE_CHARACTER = re.compile("[\0\ud800-\udfff]")


def trim_text(value: object) -> object:
    """Trim before length constraints apply. Other types are left for Pydantic to reject."""
    return value.strip(_TRIMMED_CHARACTERS) if isinstance(value, str) else value


def is_visible(character: str) -> bool:
    has_glyph = unicodedata.category(character) not in _INVISIBLE_CATEGORIES
    return has_glyph and not _BLANK_GLYPH.match(character)


def validate_member_text(text: str) -> str:
    if _UNSTORABLE_CHARACTER.search(text):
        raise ValueError("must not contain NUL or a lone surrogate")
    if not any(map(is_visible, text)):
        raise ValueError("must contain at least one visible character")
    return text
