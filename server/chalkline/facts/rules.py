"""Chooses the notable facts in a team's results. Every list of results is newest first."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from itertools import takewhile

from chalkline.facts.results import TeamScore
from chalkline.facts.schemas import FactCategory, MatchResult

RECENT_GAME_COUNT = 10
MIN_GAME_COUNT = 3
HIGH_SCORING_GOAL_COUNT = 3

ResultPredicate = Callable[[TeamScore], bool]


@dataclass(frozen=True)
class Fact:
    category: FactCategory
    text: str


@dataclass(frozen=True)
class RunRule:
    """Notable when `predicate` holds for at least the last `min_length` games."""

    template: str
    predicate: ResultPredicate
    min_length: int


@dataclass(frozen=True)
class FrequencyRule:
    """Notable when `predicate` holds for at least `min_share` of the recent games."""

    template: str
    predicate: ResultPredicate
    min_share: float


# Within each group, the first notable rule gives the fact.
FORM_RULES = (
    RunRule("Won last {games}", lambda game: game.result == MatchResult.WIN, 3),
    RunRule("Lost last {games}", lambda game: game.result == MatchResult.LOSS, 3),
    RunRule("Unbeaten in last {games}", lambda game: game.result != MatchResult.LOSS, 4),
    RunRule("Without a win in last {games}", lambda game: game.result != MatchResult.WIN, 4),
    FrequencyRule("Won {games}", lambda game: game.result == MatchResult.WIN, 0.6),
    FrequencyRule("Lost {games}", lambda game: game.result == MatchResult.LOSS, 0.6),
)
GOALS_RULES = (
    FrequencyRule("Scored two or more in {games}", lambda game: game.goals_for >= 2, 0.7),
    FrequencyRule("Scored in {games}", lambda game: game.goals_for > 0, 0.75),
    FrequencyRule("Failed to score in {games}", lambda game: game.goals_for == 0, 0.5),
)
DEFENCE_RULES = (
    FrequencyRule("Kept a clean sheet in {games}", lambda game: game.goals_against == 0, 0.5),
    FrequencyRule("Conceded in {games}", lambda game: game.goals_against > 0, 0.9),
)
TEAM_MEETING_RULES = (
    RunRule("Won last {games}", lambda game: game.result == MatchResult.WIN, 2),
    RunRule("Unbeaten in last {games}", lambda game: game.result != MatchResult.LOSS, 4),
)
SHARED_MEETING_RULES = (
    FrequencyRule("Both teams scored in {games}", lambda game: game.goals_for > 0 and game.goals_against > 0, 0.75),
    FrequencyRule(
        "Three or more goals in {games}",
        lambda game: game.goals_for + game.goals_against >= HIGH_SCORING_GOAL_COUNT,
        0.75,
    ),
)


def apply_rule(rule: RunRule | FrequencyRule, results: Sequence[TeamScore], noun: str) -> str | None:
    if isinstance(rule, RunRule):
        run_length = len(list(takewhile(rule.predicate, results)))
        return rule.template.format(games=f"{run_length} {noun}") if run_length >= rule.min_length else None
    recent_results = results[:RECENT_GAME_COUNT]
    game_count = len(recent_results)
    hit_count = sum(map(rule.predicate, recent_results))
    if game_count < MIN_GAME_COUNT or hit_count / game_count < rule.min_share:
        return None
    quantity = "each" if hit_count == game_count else hit_count
    return rule.template.format(games=f"{quantity} of last {game_count} {noun}")


def find_fact(
    category: FactCategory, rules: Sequence[RunRule | FrequencyRule], results: Sequence[TeamScore], noun: str
) -> Iterator[Fact]:
    """Yield the fact of the first notable rule, if there is one."""
    for rule in rules:
        if text := apply_rule(rule, results, noun):
            yield Fact(category, text)
            return


def find_team_facts(results: Sequence[TeamScore], is_home: bool) -> Iterator[Fact]:
    """Goals and defence count the games on the side where the team plays next, once there are enough of them."""
    side_results: Sequence[TeamScore] = [result for result in results if result.is_home == is_home]
    noun = "home games" if is_home else "away games"
    if len(side_results) < MIN_GAME_COUNT:
        side_results, noun = results, "games"
    yield from find_fact(FactCategory.GOALS, GOALS_RULES, side_results, noun)
    yield from find_fact(FactCategory.FORM, FORM_RULES, results, "games")
    yield from find_fact(FactCategory.DEFENCE, DEFENCE_RULES, side_results, noun)


def find_team_meeting_facts(meetings: Sequence[TeamScore]) -> Iterator[Fact]:
    return find_fact(FactCategory.HEAD_TO_HEAD, TEAM_MEETING_RULES, meetings, "meetings")


def find_shared_meeting_facts(meetings: Sequence[TeamScore]) -> Iterator[Fact]:
    return find_fact(FactCategory.HEAD_TO_HEAD, SHARED_MEETING_RULES, meetings, "meetings")
