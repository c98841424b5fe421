"""Settings, read from the environment or from `.env` in the working directory."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import HttpUrl, PostgresDsn, RedisDsn, SecretStr, TypeAdapter, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

MIN_JWT_SECRET_BYTES = 32


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str
    redis_url: str
    jwt_secret: SecretStr
    storage_directory: Path
    public_url: str
    time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str | None = None
    cors_origins: Annotated[list[str], NoDecode] = []

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, url: str) -> str:
        TypeAdapter(PostgresDsn).validate_python(url)
        if not make_url(url).database:
            raise ValueError("must name a database, as in postgresql://user@host/waldtakt")
        return url

    @field_validator("redis_url")
    @classmethod
    def check_redis_url(cls, url: str) -> str:
        TypeAdapter(RedisDsn).validate_python(url)
        return url

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, secret: SecretStr) -> SecretStr:
        if len(secret.get_secret_value().encode()) < MIN_JWT_SECRET_BYTES:
            raise ValueError(f"must be at least {MIN_JWT_SECRET_BYTES} bytes long")
        return secret

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, url: str) -> str:
        return str(HttpUrl(url)).rstrip("/")

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, origins: str | list[str]) -> list[str]:
        return origins.replace(",", " ").split() if isinstance(origins, str) else origins

    @property
    def redis_prefix(self) -> str:
        """Prefix of Redis keys, channels and queues, so that installations can share a Redis."""
        return f"{make_url(self.database_url).database}:"


@cache
def get_settings() -> Settings:
    return Settings()
