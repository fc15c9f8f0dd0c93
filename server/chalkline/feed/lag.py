"""The operators' view of how far each live match is behind the feed."""

from datetime import datetime

from fastapi import APIRouter, Depends
from pydantic import Field
from sqlmodel import col, select

from chalkline.accounts.authentication import require_operator
from chalkline.clock import get_current_time
from chalkline.database import SessionDependency
from chalkline.matches.enums import IN_PLAY_STATUSES, DataSource
from chalkline.matches.models import MatchRow
from chalkline.schemas import ApiModel

router = APIRouter(tags=["feed"], dependencies=[Depends(require_operator)])


class FeedLag(ApiModel):
    match_id: str
    lag_seconds: float | None = Field(description="The time since the last successful poll; null before the first.")
    pending_event_count: int = Field(description="How far the feed's `lastEventSeq` is ahead of the stored one.")
    updated_at: datetime = Field(description="When the match last had an event or another change.")


@router.get("/feed/lag")
async def list_feed_lag(session: SessionDependency) -> list[FeedLag]:
    """One entry for each of the feed's matches that is live or at half-time."""
    statement = (
        select(MatchRow)
        .where(MatchRow.source == DataSource.FEED, col(MatchRow.status).in_(IN_PLAY_STATUSES))
        .order_by(col(MatchRow.kickoff_utc), col(MatchRow.id))
    )
    matches = (await session.exec(statement)).all()
    now = get_current_time()
    return [
        FeedLag(
            match_id=match.id,
            lag_seconds=round((now - match.feed_synced_at).total_seconds(), 1) if match.feed_synced_at else None,
            pending_event_count=max(0, (match.feed_event_seq or 0) - match.last_event_seq),
            updated_at=match.updated_at,
        )
        for match in matches
    ]
