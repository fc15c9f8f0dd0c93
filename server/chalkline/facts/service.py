"""Form, head to head and facts, from the results stored before a kick-off."""

from collections import Counter
from collections.abc import Iterable

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.facts.rules import Fact, find_shared_meeting_facts, find_team_facts, find_team_meeting_facts
from chalkline.facts.schemas import FormResult, HeadToHead, MatchResult, PreMatch, PreMatchFact
from chalkline.matches.enums import MatchStatus
from chalkline.matches.models import MatchRow
from chalkline.matches.queries import require_snapshot
from chalkline.matches.schemas import Match
from chalkline.matches.snapshots import load_matches

FORM_LENGTH = 5
LISTED_MEETING_COUNT = 5
# Enough for ten home and ten away games. A longer run is reported at this length, which is still true.
TEAM_HISTORY_LENGTH = 24


def build_form_result(match: Match, team_id: str) -> FormResult:
    """A match decided by a shoot-out counts as a draw, as in official records."""
    is_home = match.home_team_id == team_id
    goals_for, goals_against = (match.home_score, match.away_score) if is_home else (match.away_score, match.home_score)
    if goals_for == goals_against:
        result = MatchResult.DRAW
    else:
        result = MatchResult.WIN if goals_for > goals_against else MatchResult.LOSS
    return FormResult(
        match_id=match.id,
        kickoff_utc=match.kickoff_utc,
        opponent=match.away_team if is_home else match.home_team,
        is_home=is_home,
        goals_for=goals_for,
        goals_against=goals_against,
        result=result,
    )


def involves_team(team_id: str) -> ColumnElement[bool]:
    return or_(MatchRow.home_team_id == team_id, MatchRow.away_team_id == team_id)


async def load_pre_match(session: AsyncSession, match_id: str, delay_seconds: int) -> PreMatch:
    match = (await require_snapshot(session, match_id, delay_seconds)).match
    home_id, away_id = match.home_team_id, match.away_team_id

    async def load_earlier_results(condition: ColumnElement[bool], limit: int | None) -> list[Match]:
        statement = (
            select(MatchRow)
            .where(condition, MatchRow.kickoff_utc < match.kickoff_utc, MatchRow.status == MatchStatus.FINISHED)
            .order_by(col(MatchRow.kickoff_utc).desc())
            .limit(limit)
        )
        matches = await load_matches(session, statement, delay_seconds)
        return [earlier_match for earlier_match in matches if earlier_match.status == MatchStatus.FINISHED]

    async def load_team_results(team_id: str) -> list[FormResult]:
        matches = await load_earlier_results(involves_team(team_id), TEAM_HISTORY_LENGTH)
        return [build_form_result(earlier_match, team_id) for earlier_match in matches]

    def attribute_facts(team_id: str | None, facts: Iterable[Fact]) -> list[PreMatchFact]:
        return [
            PreMatchFact(match_id=match_id, team_id=team_id, category=fact.category, text=fact.text) for fact in facts
        ]

    home_results = await load_team_results(home_id)
    away_results = await load_team_results(away_id)
    meetings = await load_earlier_results(and_(involves_team(home_id), involves_team(away_id)), None)
    home_meetings = [build_form_result(meeting, home_id) for meeting in meetings]
    away_meetings = [build_form_result(meeting, away_id) for meeting in meetings]
    result_counts = Counter(meeting.result for meeting in home_meetings)
    return PreMatch(
        home_form=home_results[:FORM_LENGTH][::-1],
        away_form=away_results[:FORM_LENGTH][::-1],
        head_to_head=HeadToHead(
            home_win_count=result_counts[MatchResult.WIN],
            draw_count=result_counts[MatchResult.DRAW],
            away_win_count=result_counts[MatchResult.LOSS],
            meetings=meetings[:LISTED_MEETING_COUNT],
        ),
        facts=[
            *attribute_facts(home_id, find_team_facts(home_results, is_home=True)),
            *attribute_facts(away_id, find_team_facts(away_results, is_home=False)),
            *attribute_facts(home_id, find_team_meeting_facts(home_meetings)),
            *attribute_facts(away_id, find_team_meeting_facts(away_meetings)),
            *attribute_facts(None, find_shared_meeting_facts(home_meetings)),
        ],
    )
