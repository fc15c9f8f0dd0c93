from enum import StrEnum, auto


class CoverageLevel(StrEnum):
    FULL = auto()
    BASIC = auto()


class MatchStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    HALFTIME = auto()
    FINISHED = auto()
    POSTPONED = auto()


IN_PLAY_STATUSES = (MatchStatus.LIVE, MatchStatus.HALFTIME)
STARTED_STATUSES = (*IN_PLAY_STATUSES, MatchStatus.FINISHED)


class Position(StrEnum):
    GK = "GK"
    DF = "DF"
    MF = "MF"
    FW = "FW"


class EventType(StrEnum):
    PASS = auto()
    SHOT = auto()
    CROSS = auto()
    TAKE_ON = auto()
    TACKLE = auto()
    INTERCEPTION = auto()
    CLEARANCE = auto()
    FOUL = auto()
    GOAL = auto()
    CARD = auto()
    SUBSTITUTION = auto()
    MISSED_PENALTY = auto()
    CHANCE_CREATED = auto()


class EventOutcome(StrEnum):
    SUCCESS = auto()
    FAIL = auto()
    NONE = auto()


class CardColour(StrEnum):
    YELLOW = auto()
    SECOND_YELLOW = auto()
    RED = auto()


class SetPiece(StrEnum):
    CORNER = auto()
    FREE_KICK = auto()
    THROW_IN = auto()
    GOAL_KICK = auto()
    PENALTY = auto()


class DataSource(StrEnum):
    FEED = auto()
    IMPORT = auto()
