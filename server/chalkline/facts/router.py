from functools import partial

from fastapi import APIRouter, Request, Response

from chalkline.facts.schemas import PreMatch
from chalkline.facts.service import load_pre_match
from chalkline.matches.parameters import DelaySeconds, MatchId
from chalkline.matches.response_cache import cache_response

router = APIRouter(tags=["matches"])


@router.get("/matches/{matchId}/facts", response_model=PreMatch)
async def get_pre_match(request: Request, match_id: MatchId, delay_seconds: DelaySeconds = 0) -> Response:
    """Form, head to head and facts, from the results before this match's kick-off."""
    load = partial(load_pre_match, match_id=match_id, delay_seconds=delay_seconds)
    return await cache_response(request, load, delay_seconds=delay_seconds)
