import pytest

from chalkline.matches.enums import MatchStatus
from chalkline.matches.lifecycle import MatchClock, resolve_period, resolve_status

SCHEDULED, LIVE, HALFTIME, FINISHED, POSTPONED = MatchStatus


@pytest.mark.parametrize(
    ("stored", "reported"),
    [
        (SCHEDULED, LIVE),
        (LIVE, HALFTIME),
        (HALFTIME, LIVE),
        (LIVE, FINISHED),
        (SCHEDULED, FINISHED),
        (SCHEDULED, POSTPONED),
        (POSTPONED, SCHEDULED),
        (POSTPONED, FINISHED),
    ],
)
def test_allowed_transition_applies(stored, reported):
    assert resolve_status(stored, reported, has_new_events=False) == reported


@pytest.mark.parametrize(
    ("stored", "reported"),
    [
        (LIVE, POSTPONED),
        (LIVE, SCHEDULED),
        (HALFTIME, POSTPONED),
        (FINISHED, SCHEDULED),
        (FINISHED, LIVE),
        (LIVE, None),
    ],
)
def test_forbidden_transition_keeps_the_stored_status(stored, reported):
    assert resolve_status(stored, reported, has_new_events=False) == stored


def test_finished_match_resumes_with_new_events():
    assert resolve_status(FINISHED, LIVE, has_new_events=True) == LIVE


def test_scheduled_match_goes_live_at_its_first_event():
    assert resolve_status(SCHEDULED, SCHEDULED, has_new_events=True) == LIVE


@pytest.mark.parametrize(
    ("previous", "status", "minute", "last_event", "expected"),
    [
        pytest.param(MatchClock(SCHEDULED, None), SCHEDULED, None, (0, 0), None, id="before kick-off"),
        pytest.param(MatchClock(SCHEDULED, None), LIVE, 0, (0, 0), 1, id="kick-off"),
        pytest.param(MatchClock(LIVE, 1), LIVE, 47, (1, 12), 1, id="first-half stoppage"),
        pytest.param(MatchClock(LIVE, 1), HALFTIME, 47, (1, 46), 1, id="half-time"),
        pytest.param(MatchClock(HALFTIME, 1), LIVE, 45, (1, 46), 2, id="restart before its first event"),
        pytest.param(MatchClock(LIVE, 2), LIVE, 50, (1, 12), 2, id="second half without events"),
        pytest.param(MatchClock(LIVE, 1), LIVE, 70, (1, 12), 2, id="half-time missed"),
        pytest.param(MatchClock(LIVE, None), LIVE, 52, (0, 0), 2, id="first seen in the second half"),
        pytest.param(MatchClock(LIVE, None), LIVE, 47, (1, 46), 1, id="first seen in stoppage"),
        pytest.param(MatchClock(LIVE, 2), LIVE, 91, (3, 90), 3, id="extra time"),
    ],
)
def test_period(previous, status, minute, last_event, expected):
    assert resolve_period(previous, status, minute, *last_event) == expected
