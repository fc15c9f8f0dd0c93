from datetime import datetime
from uuid import UUID

from pydantic import Field

from chalkline.jobs.models import JobState
from chalkline.matches.records import TEXT_PATTERN, Instant
from chalkline.schemas import ApiModel

MAX_MESSAGE_LENGTH = 2000


class FeedbackRequest(ApiModel):
    id: UUID
    message: str = Field(
        min_length=1,
        max_length=MAX_MESSAGE_LENGTH,
        pattern=TEXT_PATTERN,
        description="Its length is counted in Unicode code points.",
    )
    app_version: str = Field(min_length=1, max_length=64, pattern=r"^[ -~]+$")
    created_at: Instant


class FeedbackDelivery(ApiModel):
    id: UUID
    message: str
    app_version: str
    created_at: datetime
    received_at: datetime
    state: JobState = Field(description="`succeeded` once the SMTP server has accepted the mail.")
    finished_at: datetime | None
    attempt_count: int
    error: str | None = Field(description="Why the last attempt failed.")
