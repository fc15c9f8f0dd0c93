"""Settings, read from environment variables of the same name in upper case."""

from functools import cache
from typing import Annotated, Literal, Self

import limits
from fastapi import Depends, Request
from pydantic import AfterValidator, EmailStr, Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


def check_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = "sqlite:///chalkline.db"

    feed_url: HttpUrl | None = None
    feed_api_key: SecretStr | None = None
    feed_timeout_seconds: PositiveFloat = 5
    feed_match_interval_seconds: PositiveFloat = 1
    feed_stale_match_interval_seconds: PositiveFloat = 30
    feed_possession_interval_seconds: PositiveFloat = 10
    feed_fixtures_interval_seconds: PositiveFloat = 30
    feed_max_backoff_seconds: PositiveFloat = 8
    feed_lease_seconds: PositiveFloat = 6

    response_cache_megabytes: PositiveInt = 64

    socket_max_connections: PositiveInt = 5000
    socket_max_connections_per_address: PositiveInt = 200
    socket_heartbeat_seconds: PositiveFloat = 10
    socket_send_timeout_seconds: PositiveFloat = 10

    broker_url: str | None = None
    broker_namespace: str = "chalkline"
    job_retry_seconds: PositiveFloat = 10
    job_lease_seconds: PositiveFloat = 60

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    feedback_recipient: EmailStr | None = None

    secret_key: SecretStr | None = Field(default=None, min_length=32)
    access_token_lifetime_seconds: PositiveInt = 8 * 3600
    login_rate_limit: RateLimit = "10/5 minutes"
    feedback_rate_limit: RateLimit = "30/hour"

    @property
    def redis_url(self) -> str | None:
        is_redis = self.broker_url and self.broker_url.startswith(("redis://", "rediss://"))
        return self.broker_url if is_redis else None

    @model_validator(mode="after")
    def check_mail_settings(self) -> Self:
        if self.smtp_host and not (self.mail_from and self.feedback_recipient):
            raise ValueError("SMTP_HOST requires MAIL_FROM and FEEDBACK_RECIPIENT")
        return self


@cache
def load_settings() -> Settings:
    return Settings()


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
