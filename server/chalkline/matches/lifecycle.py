"""The rules for a match's status and period."""

from dataclasses import dataclass

from chalkline.matches.enums import IN_PLAY_STATUSES, STARTED_STATUSES, MatchStatus

SHOOTOUT_PERIOD = 5
FIRST_HALF_END_MINUTE = 45
# No first half runs this long, so a clock at this minute is in a later period.
FIRST_HALF_LIMIT_MINUTE = 65

ALLOWED_TRANSITIONS: dict[MatchStatus, tuple[MatchStatus, ...]] = {
    MatchStatus.SCHEDULED: (*STARTED_STATUSES, MatchStatus.POSTPONED),
    MatchStatus.POSTPONED: (*STARTED_STATUSES, MatchStatus.SCHEDULED),
    MatchStatus.LIVE: (MatchStatus.HALFTIME, MatchStatus.FINISHED),
    MatchStatus.HALFTIME: (MatchStatus.LIVE, MatchStatus.FINISHED),
    MatchStatus.FINISHED: (),
}


@dataclass(frozen=True)
class MatchClock:
    status: MatchStatus
    period: int | None


def resolve_status(stored: MatchStatus, reported: MatchStatus | None, has_new_events: bool) -> MatchStatus:
    """Return the status after a record that reports `reported`, which is None when it is unknown."""
    is_resumed = stored == MatchStatus.FINISHED and reported in IN_PLAY_STATUSES and has_new_events
    status = reported if reported and (reported in ALLOWED_TRANSITIONS[stored] or is_resumed) else stored
    return MatchStatus.LIVE if status == MatchStatus.SCHEDULED and has_new_events else status


def has_second_half_started(previous: MatchClock, status: MatchStatus, minute: int, last_event_minute: int) -> bool:
    """Infer the second half without an event of it, as basic coverage needs."""
    if status == MatchStatus.FINISHED or minute >= FIRST_HALF_LIMIT_MINUTE or (previous.period or 1) > 1:
        return True
    if status == MatchStatus.HALFTIME:
        return False
    if previous.period is None:
        return minute > FIRST_HALF_END_MINUTE > last_event_minute
    return previous.status == MatchStatus.HALFTIME


def resolve_period(
    previous: MatchClock, status: MatchStatus, minute: int | None, last_event_period: int, last_event_minute: int
) -> int | None:
    """Return the current period. `last_event_period` and `last_event_minute` are 0 for a match without events."""
    if status not in STARTED_STATUSES:
        return None
    return max(last_event_period, 2 if has_second_half_started(previous, status, minute or 0, last_event_minute) else 1)
