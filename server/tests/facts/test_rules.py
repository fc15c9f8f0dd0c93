from chalkline.facts.results import TeamScore
from chalkline.facts.rules import find_shared_meeting_facts, find_team_facts, find_team_meeting_facts


def build_games(scores, is_home=True):
    """`scores` is newest first, such as "2-0 1-1"."""
    return [TeamScore(is_home, *map(int, score.split("-"))) for score in scores.split()]


def list_texts(facts):
    return [fact.text for fact in facts]


def list_team_texts(games, is_home=True):
    return list_texts(find_team_facts(games, is_home))


def test_new_team_is_judged_on_the_games_that_exist():
    assert "Scored in 3 of last 4 home games" in list_team_texts(build_games("1-1 0-2 1-2 1-0"))


def test_frequency_counts_only_the_last_ten_games():
    games = build_games("1-1 " * 8 + "0-1 " * 12)

    assert "Scored in 8 of last 10 home games" in list_team_texts(games)


def test_away_team_is_judged_on_its_away_games():
    games = build_games("0-3 0-3 0-3", is_home=True) + build_games("1-0 1-0 1-0", is_home=False)

    assert "Kept a clean sheet in each of last 3 away games" in list_team_texts(games, is_home=False)


def test_all_games_count_until_there_are_enough_home_games():
    games = build_games("1-1", is_home=True) + build_games("1-1 1-2", is_home=False)

    assert "Scored in each of last 3 games" in list_team_texts(games)


def test_run_ends_at_the_first_other_result():
    assert "Won last 3 games" in list_team_texts(build_games("1-0 2-1 3-0 1-1 4-0"))


def test_draw_continues_an_unbeaten_run():
    assert "Unbeaten in last 4 games" in list_team_texts(build_games("1-0 1-1 0-0 2-0 0-1"))


def test_two_games_give_no_fact():
    assert list_team_texts(build_games("5-0 5-0")) == []


def test_ordinary_results_give_no_fact():
    assert list_team_texts(build_games("1-0 0-1 1-1 0-2 2-1")) == []


def test_run_of_wins_in_meetings():
    assert list_texts(find_team_meeting_facts(build_games("2-0 1-0 0-1"))) == ["Won last 2 meetings"]


def test_both_teams_scoring_in_meetings():
    facts = find_shared_meeting_facts(build_games("2-1 1-1 0-1 1-3"))

    assert list_texts(facts) == ["Both teams scored in 3 of last 4 meetings"]
