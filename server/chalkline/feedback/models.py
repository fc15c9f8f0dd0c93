from datetime import datetime

from chalkline.jobs.models import JobRow


class FeedbackRow(JobRow, table=True):
    """A fan's message. Its id and `created_at` come from the device, and its job is the mail."""

    __tablename__ = "feedback"

    message: str
    app_version: str
    created_at: datetime
