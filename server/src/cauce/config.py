"""Settings, read from CAUCE_* environment variables."""

from typing import Annotated

from pydantic import Field, HttpUrl, IPvAnyNetwork, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from cauce.errors import ConfigurationError

ENVIRONMENT_PREFIX = "CAUCE_"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, hide_input_in_errors=True, frozen=True
    )

    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(default="sqlite:///cauce.db", repr=False)
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = "Cauce <no-reply@localhost>"
    biller_gateway_url: HttpUrl | None = None
    biller_gateway_token: SecretStr = SecretStr("")
    push_gateway_url: HttpUrl | None = Field(default=None, repr=False)
    card_bin: str = Field(default="999999", pattern=r"^[1-9][0-9]{5}([0-9]{2})?$")
    anonymous_requests_per_minute: int = Field(default=600, ge=1)
    holder_requests_per_minute: int = Field(default=6_000, ge=1)
    partner_requests_per_minute: int = Field(default=60_000, ge=1)
    trusted_proxies: Annotated[tuple[IPvAnyNetwork, ...], NoDecode] = ()

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_trusted_proxies(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        try:
            url = make_url(value)
        except (ArgumentError, ValueError):
            raise ValueError("not a database URL") from None
        is_sqlite_file = url.drivername == "sqlite" and url.database not in (None, "", ":memory:")
        if not is_sqlite_file and url.drivername not in ("postgresql", "postgresql+psycopg"):
            raise ValueError("expected sqlite:///FILE or postgresql://HOST/DATABASE")
        return value


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{ENVIRONMENT_PREFIX}{str(problem['loc'][0]).upper()}: {problem['msg']}"
            for problem in error.errors()
        )
        raise ConfigurationError("; ".join(problems)) from None
