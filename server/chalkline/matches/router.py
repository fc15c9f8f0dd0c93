from datetime import datetime, timedelta
from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.errors import ApiError
from chalkline.feed.on_demand import get_backfill
from chalkline.matches import queries
from chalkline.matches.parameters import AfterSeq, CompetitionId, DelaySeconds, MatchId
from chalkline.matches.records import TEXT_PATTERN, Id, Instant
from chalkline.matches.response_cache import cache_response
from chalkline.matches.schemas import Competition, Match, MatchDetail, MatchSearchResult, MatchUpdate, PossessionSample
from chalkline.matches.search import find_matches
from chalkline.matches.snapshots import serialize_update

MAX_FIXTURE_RANGE = timedelta(days=62)
MAX_MATCH_ID_COUNT = 100
MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["matches"])


@router.get("/matches/{matchId}/events", response_model=MatchUpdate)
async def get_match_events(
    request: Request, match_id: MatchId, after_seq: AfterSeq = 0, delay_seconds: DelaySeconds = 0
) -> Response:
    """The match, its possession samples and its events after `afterSeq`, as one snapshot."""

    async def load(session: AsyncSession) -> bytes:
        snapshot = await get_backfill(request).load_complete_snapshot(session, match_id, delay_seconds)
        return await serialize_update(session, snapshot, after_seq)

    return await cache_response(request, load, match_id=match_id, delay_seconds=delay_seconds)


@router.get("/matches/{matchId}/possession", response_model=list[PossessionSample])
async def get_possession(request: Request, match_id: MatchId, delay_seconds: DelaySeconds = 0) -> Response:
    async def load(session: AsyncSession) -> bytes:
        snapshot = await get_backfill(request).load_complete_snapshot(session, match_id, delay_seconds)
        return snapshot.serialize_possession()

    return await cache_response(request, load, match_id=match_id, delay_seconds=delay_seconds)


@router.get("/matches/live", response_model=list[Match])
async def list_live_matches(request: Request, delay_seconds: DelaySeconds = 0) -> Response:
    """Matches that are live or at half-time, by kick-off."""
    load = partial(queries.load_live_matches, delay_seconds=delay_seconds)
    return await cache_response(request, load, delay_seconds=delay_seconds)


@router.get("/matches/search", response_model=list[MatchSearchResult])
async def search_matches(
    request: Request,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH, pattern=TEXT_PATTERN)] = "",
    delay_seconds: DelaySeconds = 0,
) -> Response:
    """Started, full-coverage matches with a team or player whose name contains `query`. Newest first, at most 30."""
    load = partial(find_matches, query=query, delay_seconds=delay_seconds)
    return await cache_response(request, load, delay_seconds=delay_seconds)


@router.get("/matches/{matchId}", response_model=MatchDetail)
async def get_match(request: Request, match_id: MatchId, delay_seconds: DelaySeconds = 0) -> Response:
    """The match and its lineups."""

    async def load(session: AsyncSession) -> MatchDetail:
        snapshot = await get_backfill(request).load_snapshot(session, match_id, delay_seconds)
        return MatchDetail(match=snapshot.match, players=await queries.load_players(session, match_id))

    return await cache_response(request, load, match_id=match_id, delay_seconds=delay_seconds)


@router.get("/matches", response_model=list[Match])
async def list_matches(
    request: Request,
    match_ids: Annotated[list[Id], Query(alias="id", default_factory=list, max_length=MAX_MATCH_ID_COUNT)],
    delay_seconds: DelaySeconds = 0,
) -> Response:
    """The matches with these ids, by kick-off. Unknown ids are left out."""
    load = partial(queries.load_matches_by_id, match_ids=match_ids, delay_seconds=delay_seconds)
    return await cache_response(request, load, delay_seconds=delay_seconds)


@router.get("/competitions", response_model=list[Competition])
async def list_competitions(request: Request) -> Response:
    return await cache_response(request, queries.load_competitions)


@router.get("/competitions/{competitionId}/kickoffs", response_model=list[datetime])
async def list_kickoffs(request: Request, competition_id: CompetitionId) -> Response:
    """The distinct kick-off instants of the current season, ascending."""
    load = partial(queries.load_kickoffs, competition_id=competition_id)
    return await cache_response(request, load)


@router.get("/competitions/{competitionId}/matches", response_model=list[Match])
async def list_fixtures(
    request: Request,
    competition_id: CompetitionId,
    start: Annotated[Instant, Query(alias="from", description="Inclusive.")],
    end: Annotated[Instant, Query(alias="to", description="Exclusive, and at most 62 days after `from`.")],
    delay_seconds: DelaySeconds = 0,
) -> Response:
    """The competition's matches that kick off in the range, by kick-off."""
    if not timedelta(0) <= end - start <= MAX_FIXTURE_RANGE:
        message = f"query.to must be 0 to {MAX_FIXTURE_RANGE.days} days after query.from."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message)
    load = partial(
        queries.load_fixtures, competition_id=competition_id, start=start, end=end, delay_seconds=delay_seconds
    )
    return await cache_response(request, load, delay_seconds=delay_seconds)
