"""Imports every table module, so that `metadata` describes the whole database."""

from sqlmodel import SQLModel

from antinode.accounts import models as account_models
from antinode.auth import models as auth_models
from antinode.posts import models as post_models
from antinode.rate_limits import models as rate_limit_models
from antinode.usage import models as usage_models

__all__ = [
    "account_models",
    "auth_models",
    "metadata",
    "post_models",
    "rate_limit_models",
    "usage_models",
]

metadata = SQLModel.metadata
