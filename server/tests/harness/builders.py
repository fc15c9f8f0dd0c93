"""Raw records in the feed contract's format. A test names only the fields that it is about."""

COMPETITION = {
    "id": "c1",
    "name": "Test League",
    "country": "Testland",
    "seasonId": "s1",
    "seasonLabel": "2024/25",
    "coverageLevel": "full",
}
KICKOFF = "2024-09-14T14:00:00Z"


def build_team(team_id, **fields):
    return {"id": team_id, "name": f"{team_id} club", "shortName": team_id, "colourHex": "#336699", **fields}


def build_player(**fields):
    return {"id": "p1", "name": "First Player", "teamId": "home", "shirtNumber": 9, "position": "FW", **fields}


def build_match(**fields):
    return {
        "id": "m1",
        "competitionId": "c1",
        "kickoffUtc": KICKOFF,
        "homeTeamId": "home",
        "awayTeamId": "away",
        "status": "live",
        "minute": None,
        "homeScore": 0,
        "awayScore": 0,
        "venue": "Test Ground",
        "lastEventSeq": 0,
        **fields,
    }


def build_event(seq=1, **fields):
    return {
        "id": f"e{seq}",
        "seq": seq,
        "period": 1,
        "minute": 10,
        "second": 0,
        "teamId": "home",
        "playerId": "p1",
        "type": "pass",
        "outcome": "success",
        "x": 50,
        "y": 50,
        "endX": 60,
        "endY": 40,
        **fields,
    }


def build_match_file(events=(), players=(), competition=COMPETITION, teams=None, **match_fields):
    match = build_match(**{"status": "finished", "competitionId": competition["id"], **match_fields})
    return {
        "competition": competition,
        "teams": teams or [build_team(match["homeTeamId"]), build_team(match["awayTeamId"])],
        "match": match,
        "players": list(players),
        "events": list(events),
        "possession": [],
    }
