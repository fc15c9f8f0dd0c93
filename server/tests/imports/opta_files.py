"""Builds small Opta files of a fictional match."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from xml.etree.ElementTree import Element, SubElement, tostring

MATCH_ID = "7001"
HOME, AWAY = "1", "2"
TEAM_NAMES = {HOME: "Northgate Rovers", AWAY: "Atlético Ribera"}
# A winter date, when the London time of an F24 file equals UTC.
KICKOFF = datetime(2026, 1, 10, 15, tzinfo=UTC)

PASS, TAKE_ON, FOUL, BALL_OUT, TACKLE, INTERCEPTION, CLEARANCE = 1, 3, 4, 5, 7, 8, 12
SHOT_MISSED, SHOT_SAVED, GOAL, CARD, PLAYER_OFF, PLAYER_ON = 13, 15, 16, 17, 18, 19
PERIOD_END, PERIOD_START, AERIAL_DUEL, FIFTY_FIFTY = 30, 32, 44, 67

CROSS, CORNER, PENALTY, HEADER, OWN_GOAL, YELLOW, SECOND_YELLOW, RED = 2, 6, 9, 15, 28, 31, 32, 33
BLOCKED, END_X, END_Y = 82, 140, 141

# Shirt number to formation place in a 4-4-2. Place 0 is the bench.
FORMATION_PLACES = {1: 1, 3: 3, 8: 8, 9: 9, 12: 0, 13: 0}
SUBSTITUTE_POSITIONS = {12: "Striker", 13: "Goalkeeper"}
PERIOD_STAT_NAMES = ["first_half", "second_half", "first_half_extra", "second_half_extra"]


@dataclass
class Action:
    type_id: int
    team_id: str = HOME
    shirt_number: int = 9
    period: int = 1
    seconds: int = 60
    x: float = 50
    y: float = 50
    outcome: int = 1
    qualifiers: dict = field(default_factory=dict)

    @property
    def id(self):
        return f"{self.period}{self.seconds:04}{self.type_id:02}"

    @property
    def player_id(self):
        return f"{self.team_id}{self.shirt_number:02}"

    def format_time(self, time_format):
        time = KICKOFF + timedelta(hours=self.period - 1, seconds=self.seconds)
        return time.strftime(time_format)


def add_period_markers(actions, period_count, is_in_play=False):
    marked_actions = []
    for period in range(1, period_count + 1):
        marked_actions.append(Action(PERIOD_START, period=period, seconds=0))
        marked_actions += [action for action in actions if action.period == period]
        marked_actions.append(Action(PERIOD_END, period=period, seconds=3000))
    return marked_actions[:-1] if is_in_play else marked_actions


def add_element(parent, tag, text=None, **attributes):
    element = SubElement(parent, tag, {name: str(value) for name, value in attributes.items()})
    element.text = text
    return element


def serialize_xml(root):
    return tostring(root, encoding="utf-8", xml_declaration=True).replace(b"><", b">\n<")


def build_opta_files(actions, period_count=2, is_in_play=False, score=(0, 0)):
    return {
        "eventsFile": build_f24(add_period_markers(actions, period_count, is_in_play)),
        "lineupsFile": build_f7(period_count, score),
    }


def build_f24(actions):
    root = Element("Games")
    game = add_element(root, "Game", id=MATCH_ID)
    for index, action in enumerate(actions):
        time = action.format_time("%Y-%m-%dT%H:%M:%S")
        event = add_element(
            game,
            "Event",
            id=action.id,
            event_id=index,
            type_id=action.type_id,
            period_id=action.period,
            min=0,
            sec=0,
            team_id=action.team_id,
            player_id=action.player_id,
            outcome=action.outcome,
            x=action.x,
            y=action.y,
            timestamp=time,
            last_modified=time,
        )
        for qualifier_id, value in action.qualifiers.items():
            add_element(event, "Q", qualifier_id=qualifier_id, value=value)
    return serialize_xml(root)


def build_f7(period_count, score):
    root = Element("SoccerFeed")
    document = add_element(root, "SoccerDocument", uID=f"f{MATCH_ID}")
    competition = add_element(document, "Competition")
    add_element(competition, "Country", "Albion")
    add_element(competition, "Name", "Coastal League")
    add_element(competition, "Stat", "Season 2025/2026", Type="season_name")
    add_element(add_element(document, "Venue"), "Name", "Harbour Park")

    match_data = add_element(document, "MatchData")
    match_info = add_element(match_data, "MatchInfo")
    add_element(match_info, "Date", KICKOFF.strftime("%Y%m%dT%H%M%S%z"))
    for period, name in enumerate(PERIOD_STAT_NAMES[:period_count], start=1):
        start = Action(PERIOD_START, period=period, seconds=0).format_time("%Y%m%dT%H%M%S%z")
        add_element(match_data, "Stat", start, Type=f"{name}_start")

    for team_id, side, goal_count in zip(TEAM_NAMES, ["Home", "Away"], score, strict=True):
        team_data = add_element(
            match_data, "TeamData", Formation=442, Score=goal_count, Side=side, TeamRef=f"t{team_id}"
        )
        lineup = add_element(team_data, "PlayerLineUp")
        team = add_element(document, "Team", uID=f"t{team_id}")
        add_element(team, "Name", TEAM_NAMES[team_id])
        add_element(team, "Kit", type="home", colour1="#FF3300" if team_id == HOME else "#3333FF")
        for shirt_number, formation_place in FORMATION_PLACES.items():
            player_id = f"p{team_id}{shirt_number:02}"
            add_element(
                lineup,
                "MatchPlayer",
                Formation_Place=formation_place,
                PlayerRef=player_id,
                ShirtNumber=shirt_number,
                Status="Start" if formation_place else "Sub",
                **({} if formation_place else {"SubPosition": SUBSTITUTE_POSITIONS[shirt_number]}),
            )
            name = add_element(add_element(team, "Player", uID=player_id), "PersonName")
            add_element(name, "First", side)
            add_element(name, "Last", f"Player {shirt_number}")
    return serialize_xml(root)
