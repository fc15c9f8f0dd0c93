from collections import defaultdict
from collections.abc import Iterable
from statistics import fmean

from chalkline.matches.enums import EventType
from chalkline.matches.records import EventRecord, PossessionRecord

PERIOD_END_MINUTES = {1: 45, 2: 90, 3: 105, 4: 120}
POSSESSION_EVENT_TYPES = (EventType.PASS, EventType.CROSS, EventType.TAKE_ON)


def derive_possession(events: Iterable[EventRecord], home_team_id: str) -> list[PossessionRecord]:
    """Return the home team's share of each range minute's passes, crosses and take-ons."""
    home_flags_by_minute: defaultdict[int, list[bool]] = defaultdict(list)
    for event in events:
        if event.type in POSSESSION_EVENT_TYPES and event.period in PERIOD_END_MINUTES:
            range_minute = min(event.minute + 1, PERIOD_END_MINUTES[event.period])
            home_flags_by_minute[range_minute].append(event.team_id == home_team_id)
    return [
        PossessionRecord(minute=minute, home_share=round(fmean(home_flags), 3))
        for minute, home_flags in sorted(home_flags_by_minute.items())
    ]
