from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel

from chalkline.jobs.models import JobRow


class ImportRow(JobRow, table=True):
    __tablename__ = "imports"

    format: str
    # `MatchOverrides` as JSON.
    overrides: dict[str, str] = Field(sa_type=JSON)
    match_id: str | None = Field(default=None, index=True)
    kept_event_count: int | None = None
    skipped_event_count: int | None = None
    changed_event_count: int | None = None


class UploadRow(SQLModel, table=True):
    """The files of a pending import. They are in the database so that a worker on another host can read them."""

    __tablename__ = "uploads"

    import_id: UUID = Field(primary_key=True, foreign_key="imports.id")
    events_content: bytes
    lineups_content: bytes
