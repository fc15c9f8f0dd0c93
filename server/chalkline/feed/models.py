from datetime import datetime

from sqlmodel import Field, SQLModel


class PollerLeaseRow(SQLModel, table=True):
    """A single row naming the worker that polls the feed."""

    __tablename__ = "poller_lease"

    id: int = Field(primary_key=True)
    holder_id: str
    expires_at: datetime
