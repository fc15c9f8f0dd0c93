from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from chalkline.accounts.authentication import require_operator
from chalkline.body_limit import SmallBodyRoute
from chalkline.config import SettingsDependency
from chalkline.database import SessionDependency
from chalkline.feedback.models import FeedbackRow
from chalkline.feedback.schemas import FeedbackDelivery, FeedbackRequest
from chalkline.jobs.queue import JobQueueDependency
from chalkline.pagination import DEFAULT_LIMIT, Limit, Offset
from chalkline.rate_limits import RateLimiterDependency, get_client_key

router = APIRouter(tags=["feedback"], route_class=SmallBodyRoute)


async def limit_feedback_rate(request: Request, limiter: RateLimiterDependency, settings: SettingsDependency) -> None:
    await limiter.enforce_limit(settings.feedback_rate_limit, "feedback", get_client_key(request))


@router.post(
    "/feedback", status_code=HTTPStatus.ACCEPTED, response_class=Response, dependencies=[Depends(limit_feedback_rate)]
)
async def create_feedback(
    feedback: FeedbackRequest,
    session: SessionDependency,
    job_queue: JobQueueDependency,
    background_tasks: BackgroundTasks,
) -> None:
    """Stores the message before answering, and mails it later. Repeating an id succeeds and changes nothing."""
    session.add(FeedbackRow(**feedback.model_dump(by_alias=False)))
    try:
        await session.commit()
    except IntegrityError:
        return
    background_tasks.add_task(job_queue.enqueue_due_jobs)


@router.get("/feedback", dependencies=[Depends(require_operator)])
async def list_feedback(
    session: SessionDependency, limit: Limit = DEFAULT_LIMIT, offset: Offset = 0
) -> list[FeedbackDelivery]:
    """Feedback with the state of its mail, newest first."""
    statement = select(FeedbackRow).order_by(col(FeedbackRow.received_at).desc()).limit(limit).offset(offset)
    return [FeedbackDelivery.model_validate(row) for row in await session.exec(statement)]
