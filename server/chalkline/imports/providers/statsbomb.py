"""StatsBomb events and lineups, as JSON."""

import json
from io import BytesIO
from typing import Any

from kloppy import statsbomb

from chalkline.imports.documents import parse_json
from chalkline.imports.errors import InvalidImportError
from chalkline.imports.providers.source import MatchHeader, ProviderMatch, require_kickoff

HALF_START_TYPE_ID = 18
HALF_END_TYPE_ID = 34
PLACEHOLDER_END_ID = "placeholder-half-end"


def load_statsbomb_match(events_content: bytes, lineups_content: bytes) -> ProviderMatch:
    events = parse_json(events_content, "eventsFile")
    lineups = parse_json(lineups_content, "lineupsFile")
    if not _starts_with_two_records(events, key="tactics"):
        raise InvalidImportError(
            "eventsFile is not a StatsBomb events file: it does not start with two Starting XI events"
        )
    if not _starts_with_two_records(lineups, key="lineup"):
        raise InvalidImportError("lineupsFile is not a StatsBomb lineups file: it does not list two lineups")
    _require_same_teams(events, lineups)
    require_kickoff({event["period"] for event in events if event["type"]["id"] == HALF_START_TYPE_ID})

    # kloppy calls float methods on locations, and JSON tools rewrite 60.0 as 60.
    for event in events:
        if "location" in event:
            event["location"] = [float(value) for value in event["location"]]

    placeholder_ends = _build_placeholder_ends(events)
    dataset = statsbomb.load(
        event_data=BytesIO(json.dumps([*events, *placeholder_ends]).encode()),
        lineup_data=BytesIO(json.dumps(lineups).encode()),
        coordinates="opta",
    )
    if placeholder_ends:
        dataset.records = [event for event in dataset.records if event.event_id != PLACEHOLDER_END_ID]
        dataset.metadata.periods[-1].end_timestamp = None
    header = MatchHeader(
        # Neither file holds a match id, so the UUID of the first event identifies the match.
        match_id=events[0]["id"],
        player_names={
            str(player["player_id"]): player["player_nickname"]
            for team in lineups
            for player in team["lineup"]
            if player.get("player_nickname")
        },
    )
    return ProviderMatch(header, dataset)


def _build_placeholder_ends(events: list[dict[str, Any]]) -> list[dict[str, Any]]:
    """Return a Half End event if the last period is in play, because kloppy cannot read a period without one."""
    markers = [event for event in events if event["type"]["id"] in (HALF_START_TYPE_ID, HALF_END_TYPE_ID)]
    if markers[-1]["type"]["id"] == HALF_END_TYPE_ID:
        return []
    half_end = {"id": HALF_END_TYPE_ID, "name": "Half End"}
    return [{**markers[-1], "id": PLACEHOLDER_END_ID, "type": half_end, "timestamp": events[-1]["timestamp"]}]


def _starts_with_two_records(document: object, key: str) -> bool:
    return (
        isinstance(document, list)
        and len(document) >= 2
        and all(isinstance(record, dict) and key in record for record in document[:2])
    )


def _require_same_teams(events: list[dict[str, Any]], lineups: list[dict[str, Any]]) -> None:
    event_team_ids = sorted(event["team"]["id"] for event in events[:2])
    lineup_team_ids = sorted(team["team_id"] for team in lineups)
    if event_team_ids != lineup_team_ids:
        raise InvalidImportError(
            f"eventsFile is of teams {event_team_ids}, but lineupsFile is of teams {lineup_team_ids}"
        )
