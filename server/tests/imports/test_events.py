import pytest

from tests.imports import opta_files as opta
from tests.imports import statsbomb_files as statsbomb
from tests.imports.opta_files import Action
from tests.imports.parsing import parse_files, parse_opta, parse_statsbomb
from tests.imports.statsperform_files import build_statsperform_files

OWN_GOAL = Action(opta.GOAL, team_id=opta.HOME, x=4, y=60, qualifiers={opta.OWN_GOAL: ""})


@pytest.mark.parametrize(
    ("action", "expected"),
    [
        (Action(opta.PASS), ("pass", "success")),
        (Action(opta.PASS, outcome=0), ("pass", "fail")),
        (Action(opta.PASS, qualifiers={opta.CROSS: ""}), ("cross", "success")),
        (Action(opta.TAKE_ON, outcome=0), ("take_on", "fail")),
        (Action(opta.TACKLE), ("tackle", "success")),
        (Action(opta.INTERCEPTION), ("interception", "success")),
        (Action(opta.CLEARANCE), ("clearance", "none")),
        (Action(opta.FOUL, outcome=0), ("foul", "fail")),
        (Action(opta.GOAL), ("goal", "success")),
        (Action(opta.SHOT_SAVED), ("shot", "success")),
        (Action(opta.SHOT_SAVED, qualifiers={opta.BLOCKED: ""}), ("shot", "fail")),
        (Action(opta.SHOT_MISSED), ("shot", "fail")),
        (Action(opta.SHOT_SAVED, qualifiers={opta.PENALTY: ""}), ("missed_penalty", "success")),
    ],
)
def test_type_and_outcome(action, expected):
    [event] = parse_opta(action).events

    assert (event.type, event.outcome) == expected


@pytest.mark.parametrize(
    "type_id", [opta.AERIAL_DUEL, opta.FIFTY_FIFTY, opta.BALL_OUT, opta.FOUL], ids=["aerial", "50/50", "out", "fouled"]
)
def test_type_that_the_contract_lacks_is_skipped(type_id):
    assert parse_opta(Action(type_id)).events == []


def test_set_piece_is_kept():
    [event] = parse_opta(Action(opta.PASS, qualifiers={opta.CORNER: ""})).events

    assert event.set_piece == "corner"


def test_header_is_kept():
    [event] = parse_opta(Action(opta.GOAL, qualifiers={opta.HEADER: ""})).events

    assert event.is_header


@pytest.mark.parametrize(
    ("qualifier", "expected"), [(opta.YELLOW, "yellow"), (opta.SECOND_YELLOW, "second_yellow"), (opta.RED, "red")]
)
def test_card_colour(qualifier, expected):
    [event] = parse_opta(Action(opta.CARD, qualifiers={qualifier: ""})).events

    assert event.card_colour == expected


def test_substitution_names_the_leaving_then_the_entering_player():
    [event] = parse_opta(Action(opta.PLAYER_OFF, shirt_number=9), Action(opta.PLAYER_ON, shirt_number=12)).events

    assert (event.player_id, event.related_player_id) == ("opta-109", "opta-112")


@pytest.mark.parametrize(("period", "expected"), [(1, (2, 5)), (2, (47, 5)), (3, (92, 5)), (4, (107, 5))])
def test_clock_continues_across_periods(period, expected):
    [event] = parse_opta(Action(opta.PASS, period=period, seconds=125), period_count=4).events

    assert (event.minute, event.second) == expected


def test_card_during_half_time_opens_the_second_half():
    [event] = parse_opta(Action(opta.CARD, period=2, seconds=-90, qualifiers={opta.RED: ""})).events

    assert (event.minute, event.second) == (45, 0)


def test_opta_left_back_passes_along_the_left():
    action = Action(opta.PASS, shirt_number=3, x=30, y=85, qualifiers={opta.END_X: 60, opta.END_Y: 90})

    [event] = parse_opta(action).events

    assert (event.x, event.y, event.end_x, event.end_y) == (30, 15, 60, 10)


def test_statsbomb_left_back_passes_along_the_left():
    [event] = parse_statsbomb(statsbomb.build_pass(shirt_number=3, location=[30.0, 8.0])).events

    assert event.y < 15


def test_away_team_attacks_toward_x_100_in_the_second_half():
    [event] = parse_opta(Action(opta.GOAL, team_id=opta.AWAY, period=2, x=90)).events

    assert event.x == 90


def test_coordinates_off_the_pitch_are_clamped():
    [event] = parse_opta(Action(opta.PASS, x=101.5, y=-1.2)).events

    assert (event.x, event.y) == (100, 100)


@pytest.mark.parametrize(
    ("format_name", "files"),
    [("opta", opta.build_opta_files([OWN_GOAL])), ("statsperform", build_statsperform_files([OWN_GOAL], "json"))],
    ids=["opta", "statsperform"],
)
def test_mirrored_own_goal_is_at_the_conceding_end(format_name, files):
    [event] = parse_files(format_name, files).events

    assert (event.is_own_goal, event.team_id, event.x, event.y) == (True, f"{format_name}-1", 4, 40)


def test_statsbomb_own_goal_is_one_event_at_the_conceding_end():
    against = statsbomb.build_event(statsbomb.OWN_GOAL_AGAINST, statsbomb.HOME, location=[5.0, 40.0])
    credited = statsbomb.build_event(statsbomb.OWN_GOAL_FOR, statsbomb.AWAY, location=[115.0, 40.0])

    [event] = parse_statsbomb(against, credited).events

    assert (event.is_own_goal, event.team_id, event.x < 10) == (True, "statsbomb-1", True)


def test_statsbomb_foul_and_its_card_get_separate_ids():
    foul = statsbomb.build_event(statsbomb.FOUL, id="shared", foul_committed={"card": {"id": statsbomb.YELLOW_CARD}})

    events = parse_statsbomb(foul).events

    assert [(event.id, event.type) for event in events] == [("shared", "foul"), ("shared-card", "card")]
