import pytest
from kloppy.domain import PositionType

from chalkline.imports.errors import InvalidImportError
from chalkline.imports.providers.lineups import map_position
from tests.imports import opta_files as opta
from tests.imports import statsbomb_files as statsbomb
from tests.imports.opta_files import Action
from tests.imports.parsing import parse_files, parse_opta, parse_statsbomb
from tests.imports.statsperform_files import build_statsperform_files

SUBSTITUTION = [Action(opta.PLAYER_OFF, shirt_number=3), Action(opta.PLAYER_ON, shirt_number=12)]


def get_score(match_file):
    return match_file.match.home_score, match_file.match.away_score


def list_ids(match_file):
    return [record.id for record in (match_file.match, *match_file.teams, *match_file.players)]


def test_own_goal_counts_for_the_opponent():
    assert get_score(parse_opta(Action(opta.GOAL, team_id=opta.HOME, qualifiers={opta.OWN_GOAL: ""}))) == (0, 1)


def test_score_is_counted_when_kloppy_has_none():
    shot = {"outcome": {"id": statsbomb.GOAL_OUTCOME}, "type": {"id": statsbomb.OPEN_PLAY}, "end_location": [120, 40]}

    assert get_score(parse_statsbomb(statsbomb.build_event(statsbomb.SHOT, statsbomb.AWAY, shot=shot))) == (0, 1)


def test_score_excludes_a_shootout():
    match_file = parse_opta(Action(opta.GOAL, period=5), period_count=5, score=(1, 0))

    assert get_score(match_file) == (0, 0)
    assert [(event.period, event.type, event.set_piece) for event in match_file.events] == [(5, "goal", "penalty")]


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"period_count": 1, "is_in_play": True}, "live"),
        ({"period_count": 1}, "halftime"),
        ({"period_count": 2}, "finished"),
        ({"period_count": 3}, "live"),
        ({"period_count": 5}, "finished"),
    ],
)
def test_status_follows_the_periods(options, expected):
    assert parse_opta(Action(opta.PASS), **options).match.status == expected


@pytest.mark.parametrize("syntax", ["xml", "json"])
def test_statsperform_period_in_play_is_live(syntax):
    files = build_statsperform_files([Action(opta.GOAL, period=2, seconds=60)], syntax, is_in_play=True)

    match = parse_files("statsperform", files).match

    assert (match.status, match.minute, match.home_score) == ("live", 46, 1)


def test_statsbomb_period_in_play_is_live():
    files = statsbomb.build_statsbomb_files([statsbomb.build_pass(period=2, seconds=60)], is_in_play=True)

    match = parse_files("statsbomb", files, **statsbomb.FORM_FIELDS).match

    assert (match.status, match.minute) == ("live", 46)


def test_equal_ids_of_two_providers_do_not_collide():
    statsperform_file = parse_files("statsperform", build_statsperform_files([], "xml"))

    all_ids = [*list_ids(parse_opta()), *list_ids(statsperform_file), *list_ids(parse_statsbomb())]

    assert len(all_ids) == len(set(all_ids))


def test_providers_share_a_competition_of_the_same_name_and_country():
    assert parse_opta().competition == parse_statsbomb().competition


@pytest.mark.parametrize(
    ("format_name", "files"),
    [("opta", opta.build_opta_files([])), ("statsperform", build_statsperform_files([], "xml"))],
    ids=["opta", "statsperform"],
)
def test_details_are_read_from_the_files(format_name, files):
    match_file = parse_files(format_name, files)

    competition, match = match_file.competition, match_file.match
    assert (competition.name, competition.country, competition.season_label) == (
        "Coastal League",
        "Albion",
        "2025/2026",
    )
    assert (match.kickoff_utc, match.venue) == (opta.KICKOFF, "Harbour Park")


def test_statsperform_xml_and_json_give_the_same_match():
    actions = [Action(opta.PASS, qualifiers={opta.END_X: 60, opta.END_Y: 90}), Action(opta.GOAL, period=2)]

    from_xml = parse_files("statsperform", build_statsperform_files(actions, "xml"))
    from_json = parse_files("statsperform", build_statsperform_files(actions, "json"))

    assert (from_xml, len(from_xml.events)) == (from_json, 2)


def test_form_fields_take_precedence_over_the_files():
    match_file = parse_files("opta", opta.build_opta_files([]), competitionName="Cup", awayColour="#000000")

    assert match_file.competition.name == "Cup"
    assert [team.colour_hex for team in match_file.teams] == ["#FF3300", "#000000"]


def test_missing_form_fields_are_all_named():
    with pytest.raises(InvalidImportError, match=r"form fields: competitionCountry, seasonLabel, kickoffUtc$"):
        parse_files("statsbomb", statsbomb.build_statsbomb_files([]), competitionName="Cup")


@pytest.mark.parametrize(
    ("format_name", "files"),
    [
        pytest.param("opta", opta.build_opta_files(SUBSTITUTION), id="opta"),
        pytest.param("statsperform", build_statsperform_files(SUBSTITUTION, "xml"), id="statsperform xml"),
        pytest.param("statsperform", build_statsperform_files(SUBSTITUTION, "json"), id="statsperform json"),
    ],
)
def test_lineup_has_the_starters_then_the_whole_bench(format_name, files):
    match_file = parse_files(format_name, files)

    home_players = [player for player in match_file.players if player.team_id == match_file.match.home_team_id]
    assert [(player.shirt_number, player.position, player.is_starter) for player in home_players] == [
        (1, "GK", True),
        (3, "DF", True),
        (8, "MF", True),
        (9, "FW", True),
        (13, "GK", False),
        (12, "FW", False),
    ]


def test_name_is_joined_from_its_parts():
    assert parse_opta().players[0].name == "Home Player 1"


def test_nickname_replaces_the_full_name():
    assert {player.name for player in parse_statsbomb().players if player.shirt_number == 9} == {"Nine"}


def test_every_position_of_kloppy_is_mapped():
    assert {map_position(position_type) for position_type in PositionType} == {"GK", "DF", "MF", "FW"}


def test_possession_is_the_home_share_of_each_minute():
    actions = [Action(opta.PASS, team_id, seconds=seconds) for seconds, team_id in enumerate("1112", start=1)]

    samples = parse_opta(*actions, Action(opta.PASS, opta.AWAY, seconds=130)).possession

    assert [(sample.minute, sample.home_share) for sample in samples] == [(1, 0.75), (3, 0)]


def test_stoppage_time_possession_stays_in_its_half():
    samples = parse_opta(
        Action(opta.PASS, seconds=47 * 60), Action(opta.PASS, opta.AWAY, period=2, seconds=5)
    ).possession

    assert [(sample.minute, sample.home_share) for sample in samples] == [(45, 1), (46, 0)]
