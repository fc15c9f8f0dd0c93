"""Builds small Stats Perform files of the match of `opta_files`, whose event model they share."""

import json
from xml.etree.ElementTree import Element

from tests.imports.opta_files import (
    AWAY,
    FORMATION_PLACES,
    HOME,
    MATCH_ID,
    SUBSTITUTE_POSITIONS,
    TEAM_NAMES,
    add_element,
    add_period_markers,
    serialize_xml,
)

MA_TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"
MA_MATCH = {"id": MATCH_ID, "date": "2026-01-10Z", "time": "15:00:00Z"}
MA_CONTESTANTS = [
    {"id": HOME, "name": TEAM_NAMES[HOME], "shortName": "Northgate", "position": "home"},
    {"id": AWAY, "name": TEAM_NAMES[AWAY], "shortName": "Ribera", "position": "away"},
]
MA_PERIODS = [
    {"id": 1, "start": "2026-01-10T15:00:00Z", "end": "2026-01-10T15:50:00Z"},
    {"id": 2, "start": "2026-01-10T16:00:00Z", "end": "2026-01-10T16:50:00Z"},
]
MA_MATCH_INFO = {
    **MA_MATCH,
    "competition": {"name": "Coastal League", "country": {"name": "Albion"}},
    "tournamentCalendar": {"name": "2025/2026"},
    "venue": {"longName": "Harbour Park"},
    "contestant": MA_CONTESTANTS,
}


def build_statsperform_files(actions, syntax, is_in_play=False):
    events = [build_ma3_event(action) for action in add_period_markers(actions, period_count=2, is_in_play=is_in_play)]
    periods = [MA_PERIODS[0], {"id": 2, "start": MA_PERIODS[1]["start"]}] if is_in_play else MA_PERIODS
    if syntax == "json":
        return {"eventsFile": build_ma3_json(events), "lineupsFile": build_ma1_json(periods)}
    return {"eventsFile": build_ma3_xml(events), "lineupsFile": build_ma1_xml(periods)}


def build_ma3_event(action):
    return {
        "id": int(action.id),
        "eventId": 1,
        "typeId": action.type_id,
        "periodId": action.period,
        "timeMin": 0,
        "timeSec": 0,
        "contestantId": action.team_id,
        "playerId": action.player_id,
        "outcome": action.outcome,
        "x": action.x,
        "y": action.y,
        "timeStamp": action.format_time(MA_TIME_FORMAT),
        "lastModified": action.format_time(MA_TIME_FORMAT),
        "qualifier": [
            {"qualifierId": qualifier_id, "value": str(value)} for qualifier_id, value in action.qualifiers.items()
        ],
    }


def build_ma1_players(team_id):
    return [
        {
            "playerId": f"{team_id}{shirt_number:02}",
            "shirtNumber": shirt_number,
            "matchName": f"Player {shirt_number}",
            "firstName": "Player",
            "lastName": str(shirt_number),
            **(
                {"formationPlace": formation_place}
                if formation_place
                else {"subPosition": SUBSTITUTE_POSITIONS[shirt_number]}
            ),
        }
        for shirt_number, formation_place in FORMATION_PLACES.items()
    ]


def build_ma3_json(events):
    return json.dumps({"matchInfo": MA_MATCH_INFO, "liveData": {"event": events}}).encode()


def build_ma1_json(periods):
    live_data = {
        "matchDetails": {"period": periods, "scores": {"total": {"home": 0, "away": 0}}},
        "lineUp": [
            {"contestantId": team_id, "formationUsed": "442", "player": build_ma1_players(team_id)}
            for team_id in TEAM_NAMES
        ],
    }
    return json.dumps({"matchInfo": MA_MATCH_INFO, "liveData": live_data}).encode()


def build_ma_xml_root(tag):
    root = Element(tag)
    match_info = add_element(root, "matchInfo", **MA_MATCH)
    add_element(add_element(match_info, "competition", name="Coastal League"), "country", "Albion")
    add_element(match_info, "tournamentCalendar", "2025/2026")
    add_element(match_info, "venue", longName="Harbour Park")
    contestants = add_element(match_info, "contestants")
    for contestant in MA_CONTESTANTS:
        add_element(contestants, "contestant", **contestant)
    return root


def build_ma3_xml(events):
    root = build_ma_xml_root("matchEvents")
    parent = add_element(add_element(root, "liveData"), "events")
    for event in events:
        qualifiers = event.pop("qualifier")
        element = add_element(parent, "event", **event)
        for qualifier in qualifiers:
            add_element(element, "qualifier", **qualifier)
    return serialize_xml(root)


def build_ma1_xml(periods):
    root = build_ma_xml_root("match")
    live_data = add_element(root, "liveData")
    parent = add_element(add_element(live_data, "matchDetails"), "periods")
    for period in periods:
        add_element(parent, "period", **period)
    for team_id in TEAM_NAMES:
        lineup = add_element(live_data, "lineUp", contestantId=team_id, formationUsed=442)
        for player in build_ma1_players(team_id):
            add_element(lineup, "player", **player)
    return serialize_xml(root)
