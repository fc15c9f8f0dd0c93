"""The tables that fastapi-users reads and writes. It dictates their column names."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from chalkline.clock import get_current_time


class OperatorRow(SQLModel, table=True):
    __tablename__ = "operators"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    hashed_password: str
    is_active: bool = True
    is_superuser: bool = False
    is_verified: bool = False


class AccessTokenRow(SQLModel, table=True):
    __tablename__ = "access_tokens"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="operators.id", ondelete="CASCADE", index=True)
    created_at: datetime = Field(default_factory=get_current_time)
