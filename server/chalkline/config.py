"""Settings, read from environment variables of the same name in upper case."""

from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from pydantic import HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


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


@cache
def load_settings() -> Settings:
    return Settings()


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
