import logging
from uuid import UUID

from chalkline.config import Settings
from chalkline.database import SessionFactory
from chalkline.feedback.models import FeedbackRow
from chalkline.jobs.leases import claim_job
from chalkline.jobs.models import NO_LEASE
from chalkline.mail import MailError, send_mail

logger = logging.getLogger(__name__)


async def deliver_feedback(session_factory: SessionFactory, settings: Settings, feedback_id: UUID) -> None:
    """Mail the feedback. After a failure it stays pending, so `JobQueue` sends it again."""
    async with session_factory() as session:
        feedback = await claim_job(session, FeedbackRow, feedback_id, settings.job_lease_seconds)
        if feedback is None:
            return
        try:
            subject = f"Chalkline feedback {feedback.id}"
            await send_mail(settings, settings.feedback_recipient, subject, format_body(feedback))
        except MailError as error:
            logger.warning("Feedback %s was not mailed: %s", feedback.id, error)
            feedback.error = str(error)
            feedback.lease_expires_at = NO_LEASE
        else:
            feedback.finish_job()
        await session.commit()


def format_body(feedback: FeedbackRow) -> str:
    return (
        f"App version: {feedback.app_version}\nWritten: {feedback.created_at:%Y-%m-%d %H:%M} UTC\n\n{feedback.message}"
    )
