"""Settings, read from environment variables of the same name."""

from typing import Annotated

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the command line need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)

    smtp_host: str
    smtp_port: int = 587
    smtp_from: str
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_implicit_tls: bool = False

    cors_origins: Annotated[list[str], NoDecode] = []

    sign_in_resend_seconds: int = Field(default=60, ge=0)
    sign_in_mails_per_ip_per_hour: int = Field(default=60, ge=1)
    usage_events_per_ip_per_hour: int = Field(default=120, ge=1)

    celery_broker_url: str = Field(default="redis://localhost:6379/0", repr=False)

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value
