from datetime import UTC, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from chalkline.clock import get_current_time
from chalkline.database import create_enum_type

NO_LEASE = datetime.fromtimestamp(0, UTC)


class JobState(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class JobRow(SQLModel):
    """The columns of a table whose rows a Celery task processes.

    The row holds the job's state and the broker's message only its id, so a lost message loses nothing.
    """

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    state: JobState = Field(default=JobState.PENDING, sa_type=create_enum_type(JobState), index=True)
    received_at: datetime = Field(default_factory=get_current_time, index=True)
    finished_at: datetime | None = None
    # When the job is sent to the broker next, if it is still pending.
    enqueue_at: datetime = Field(default_factory=get_current_time)
    # Until this time one task has the job, and no other starts it.
    lease_expires_at: datetime = NO_LEASE
    attempt_count: int = 0
    error: str | None = None

    def finish_job(self, error: str | None = None) -> None:
        self.state = JobState.SUCCEEDED if error is None else JobState.FAILED
        self.finished_at = get_current_time()
        self.error = error
