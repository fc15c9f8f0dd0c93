"""Builds small StatsBomb files of a fictional match. The pitch is 120 by 80, with y = 0 on the left."""

import json

HOME, AWAY = 1, 2
TEAM_NAMES = {HOME: "Eastmoor Town", AWAY: "Sporting Valmar"}

SHOT, HALF_START, OWN_GOAL_AGAINST, FOUL, OWN_GOAL_FOR = 16, 18, 20, 22, 25
PASS, HALF_END, STARTING_XI = 30, 34, 35
YELLOW_CARD, GOAL_OUTCOME, OPEN_PLAY = 7, 97, 87

# Shirt number to position id: goalkeeper, left-back, left wing-back and centre-forward.
POSITION_IDS = {1: 1, 3: 6, 5: 8, 9: 23}

FORM_FIELDS = {
    "competitionName": "Coastal League",
    "competitionCountry": "Albion",
    "seasonLabel": "2025/2026",
    "kickoffUtc": "2026-01-17T15:00:00Z",
}


def build_event(type_id, team_id=HOME, shirt_number=9, period=1, seconds=60, **fields):
    return {
        "id": f"{period}-{seconds}-{type_id}-{team_id}",
        "period": period,
        "timestamp": f"00:{seconds // 60:02}:{seconds % 60:02}.000",
        "type": {"id": type_id, "name": str(type_id)},
        "team": {"id": team_id},
        "possession_team": {"id": team_id},
        "player": {"id": team_id * 100 + shirt_number},
        "location": [60.0, 40.0],
        **fields,
    }


def build_pass(**fields):
    details = {"recipient": {"id": 109}, "end_location": [70.0, 40.0]}
    return build_event(PASS, **fields, **{"pass": details})


def build_starting_xi(team_id):
    lineup = [
        {"player": {"id": team_id * 100 + shirt_number}, "position": {"id": position_id}}
        for shirt_number, position_id in POSITION_IDS.items()
    ]
    return build_event(STARTING_XI, team_id, seconds=0, tactics={"formation": 442, "lineup": lineup})


def build_lineup(team_id):
    players = [
        {
            "player_id": team_id * 100 + shirt_number,
            "player_name": f"Player {shirt_number}",
            "player_nickname": "Nine" if shirt_number == 9 else None,
            "jersey_number": shirt_number,
        }
        for shirt_number in POSITION_IDS
    ]
    return {"team_id": team_id, "team_name": TEAM_NAMES[team_id], "lineup": players}


def build_statsbomb_files(events, is_in_play=False):
    all_events = [build_starting_xi(HOME), build_starting_xi(AWAY)]
    for period in (1, 2):
        all_events.append(build_event(HALF_START, period=period, seconds=0))
        all_events += [event for event in events if event["period"] == period]
        all_events.append(build_event(HALF_END, period=period, seconds=3000))
    return {
        "eventsFile": json.dumps(all_events[:-1] if is_in_play else all_events, indent=1).encode(),
        "lineupsFile": json.dumps([build_lineup(AWAY), build_lineup(HOME)], indent=1).encode(),
    }
