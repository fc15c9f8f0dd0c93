"""Finds started matches by team or player name, ignoring accents and case."""

import unicodedata

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from chalkline.matches.enums import STARTED_STATUSES, CoverageLevel
from chalkline.matches.models import CompetitionRow, MatchRow, PlayerRow, TeamRow
from chalkline.matches.schemas import MatchSearchResult, Player
from chalkline.matches.snapshots import load_matches

MAX_RESULT_COUNT = 30
# Letters that Unicode does not decompose into a base letter and an accent, and the apostrophe of phone keyboards.
CHARACTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "\u0131": "i", "æ": "ae", "œ": "oe", "þ": "th", "\u2019": "'", "-": " "}
)


def normalize_search_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().translate(CHARACTER_REPLACEMENTS)
    return " ".join("".join(character for character in decomposed_text if not unicodedata.combining(character)).split())


async def find_matches(session: AsyncSession, query: str, delay_seconds: int) -> list[MatchSearchResult]:
    search_text = normalize_search_text(query)
    is_matching_player = col(PlayerRow.search_text).contains(search_text, autoescape=True)
    statement = (
        select(MatchRow)
        .join(CompetitionRow)
        .where(col(MatchRow.status).in_(STARTED_STATUSES), CompetitionRow.coverage_level == CoverageLevel.FULL)
        .order_by(col(MatchRow.kickoff_utc).desc(), col(MatchRow.id))
        .limit(MAX_RESULT_COUNT)
    )
    if search_text:
        team_ids = select(TeamRow.id).where(col(TeamRow.search_text).contains(search_text, autoescape=True))
        statement = statement.where(
            or_(
                col(MatchRow.home_team_id).in_(team_ids),
                col(MatchRow.away_team_id).in_(team_ids),
                select(PlayerRow.id).where(PlayerRow.match_id == MatchRow.id, is_matching_player).exists(),
            )
        )
    results = {
        match.id: MatchSearchResult(match=match, players=[])
        for match in await load_matches(session, statement, delay_seconds)
        if match.status in STARTED_STATUSES
    }
    if search_text:
        players = select(PlayerRow).where(col(PlayerRow.match_id).in_(results), is_matching_player)
        for player in await session.exec(players.order_by(col(PlayerRow.sort_index))):
            results[player.match_id].players.append(Player.model_validate(player))
    return list(results.values())
