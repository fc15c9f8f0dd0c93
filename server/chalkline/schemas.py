"""Schemas that every feature shares."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class ErrorResponse(ApiModel):
    code: str
    message: str


class Health(ApiModel):
    status: Literal["ok"]
