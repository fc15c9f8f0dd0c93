"""Form, head to head and facts, from the results stored before a kick-off."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.facts.results import IS_FINISHED, StoredResult, TeamScore, load_results
from chalkline.facts.rules import find_shared_meeting_facts, find_team_facts, find_team_meeting_facts
from chalkline.facts.schemas import FormResult, HeadToHead, MatchResult, PreMatch, PreMatchFact
from chalkline.matches.models import MatchRow, TeamRow
from chalkline.matches.queries import require_snapshot
from chalkline.matches.schemas import Match, Team
from chalkline.matches.snapshots import load_matches

FORM_LENGTH = 5
LISTED_MEETING_COUNT = 5
# Enough for ten home and ten away games. A longer run is reported at this length, which is still true.
TEAM_HISTORY_LENGTH = 24


def is_recent_game(team_id: str, before: datetime) -> ColumnElement[bool]:
    """Limiting home and away games separately reads each index only as far back as is needed."""
    return or_(
        *(
            col(MatchRow.id).in_(
                select(MatchRow.id)
                .where(team_column == team_id, MatchRow.kickoff_utc < before, IS_FINISHED)
                .order_by(col(MatchRow.kickoff_utc).desc())
                .limit(TEAM_HISTORY_LENGTH)
                .correlate(None)
            )
            for team_column in (col(MatchRow.home_team_id), col(MatchRow.away_team_id))
        )
    )


def is_fixture(home_team_id: str, away_team_id: str) -> ColumnElement[bool]:
    return and_(MatchRow.home_team_id == home_team_id, MatchRow.away_team_id == away_team_id)


def list_team_scores(results: Sequence[StoredResult], team_id: str) -> list[TeamScore]:
    return [result.get_team_score(team_id) for result in results]


async def load_form(session: AsyncSession, results: Sequence[StoredResult], team_id: str) -> list[FormResult]:
    recent_results = results[:FORM_LENGTH]
    opponent_ids = [result.get_opponent_id(team_id) for result in recent_results]
    columns = select(TeamRow.id, TeamRow.name, TeamRow.short_name, TeamRow.colour_hex)
    opponents = map(Team.model_validate, await session.exec(columns.where(col(TeamRow.id).in_(opponent_ids))))
    opponents_by_id = {opponent.id: opponent for opponent in opponents}
    form = []
    for result in reversed(recent_results):
        score = result.get_team_score(team_id)
        form.append(
            FormResult(
                match_id=result.id,
                kickoff_utc=result.kickoff_utc,
                opponent=opponents_by_id[result.get_opponent_id(team_id)],
                result=score.result,
                **score._asdict(),
            )
        )
    return form


async def load_head_to_head(
    session: AsyncSession, meetings: Sequence[StoredResult], home_team_id: str, delay_seconds: int
) -> HeadToHead:
    result_counts = Counter(score.result for score in list_team_scores(meetings, home_team_id))
    listed_ids = [meeting.id for meeting in meetings[:LISTED_MEETING_COUNT]]
    statement = select(MatchRow).where(col(MatchRow.id).in_(listed_ids)).order_by(col(MatchRow.kickoff_utc).desc())
    return HeadToHead(
        home_win_count=result_counts[MatchResult.WIN],
        draw_count=result_counts[MatchResult.DRAW],
        away_win_count=result_counts[MatchResult.LOSS],
        meetings=await load_matches(session, statement, delay_seconds),
    )


def list_facts(
    match: Match,
    home_results: Sequence[StoredResult],
    away_results: Sequence[StoredResult],
    meetings: Sequence[StoredResult],
) -> list[PreMatchFact]:
    home_id, away_id = match.home_team_id, match.away_team_id
    fact_groups = (
        (home_id, find_team_facts(list_team_scores(home_results, home_id), is_home=True)),
        (away_id, find_team_facts(list_team_scores(away_results, away_id), is_home=False)),
        (home_id, find_team_meeting_facts(list_team_scores(meetings, home_id))),
        (away_id, find_team_meeting_facts(list_team_scores(meetings, away_id))),
        (None, find_shared_meeting_facts(list_team_scores(meetings, home_id))),
    )
    return [
        PreMatchFact(match_id=match.id, team_id=team_id, category=fact.category, text=fact.text)
        for team_id, facts in fact_groups
        for fact in facts
    ]


async def load_pre_match(session: AsyncSession, match_id: str, delay_seconds: int) -> PreMatch:
    match = (await require_snapshot(session, match_id, delay_seconds)).match
    home_id, away_id = match.home_team_id, match.away_team_id
    is_earlier = col(MatchRow.kickoff_utc) < match.kickoff_utc
    is_meeting = is_fixture(home_id, away_id) | is_fixture(away_id, home_id)

    home_results = await load_results(
        session, is_recent_game(home_id, match.kickoff_utc), TEAM_HISTORY_LENGTH, delay_seconds
    )
    away_results = await load_results(
        session, is_recent_game(away_id, match.kickoff_utc), TEAM_HISTORY_LENGTH, delay_seconds
    )
    meetings = await load_results(session, is_earlier & is_meeting, None, delay_seconds)
    return PreMatch(
        home_form=await load_form(session, home_results, home_id),
        away_form=await load_form(session, away_results, away_id),
        head_to_head=await load_head_to_head(session, meetings, home_id, delay_seconds),
        facts=list_facts(match, home_results, away_results, meetings),
    )
