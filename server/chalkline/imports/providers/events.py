"""Maps kloppy's events to the feed contract's, the same way for every provider."""

from typing import Any

from kloppy import domain

from chalkline.matches.enums import CardColour, EventOutcome, EventType, SetPiece
from chalkline.matches.lifecycle import SHOOTOUT_PERIOD

Fields = dict[str, Any]

PERIOD_START_MINUTES = {1: 0, 2: 45, 3: 90, 4: 105, 5: 120}
# kloppy turns these providers' own goals toward the far goal, away from where the player stood.
PROVIDERS_WITH_MIRRORED_OWN_GOALS = (domain.Provider.OPTA, domain.Provider.STATSPERFORM)

SET_PIECES = {
    domain.SetPieceType.CORNER_KICK: SetPiece.CORNER,
    domain.SetPieceType.FREE_KICK: SetPiece.FREE_KICK,
    domain.SetPieceType.THROW_IN: SetPiece.THROW_IN,
    domain.SetPieceType.GOAL_KICK: SetPiece.GOAL_KICK,
    domain.SetPieceType.PENALTY: SetPiece.PENALTY,
}
CARD_COLOURS = {
    domain.CardType.FIRST_YELLOW: CardColour.YELLOW,
    domain.CardType.SECOND_YELLOW: CardColour.SECOND_YELLOW,
    domain.CardType.RED: CardColour.RED,
}


def qualify_id(provider: domain.Provider, provider_id: str) -> str:
    """Prefix a match, team or player id, because two providers use the same numbers."""
    return f"{provider.value}-{provider_id}"


def map_event(event: domain.Event, provider: domain.Provider) -> Fields | None:
    """Return the fields of an `EventRecord` except `seq`, or None for a type that the contract lacks."""
    type_fields = _map_type_fields(event, provider)
    if type_fields is None:
        return None
    # kloppy's clock restarts each period, and is negative for a card shown during the break before it.
    minute, second = divmod(max(0, int(event.timestamp.total_seconds())), 60)
    x, y = _map_point(event.coordinates)
    return {
        # StatsBomb gives a foul and its card the same id.
        "id": f"{event.event_id}-card" if isinstance(event, domain.CardEvent) else event.event_id,
        "period": event.period.id,
        "minute": PERIOD_START_MINUTES[event.period.id] + minute,
        "second": second,
        "team_id": qualify_id(provider, event.team.team_id),
        "player_id": _map_player_id(event.player, provider),
        "outcome": EventOutcome.NONE,
        "x": x,
        "y": y,
        **type_fields,
    }


def _map_type_fields(event: domain.Event, provider: domain.Provider) -> Fields | None:
    match event:
        case domain.PassEvent():
            return _map_pass(event)
        case domain.ShotEvent(result=domain.ShotResult.OWN_GOAL):
            return _map_own_goal(event, provider)
        case domain.ShotEvent():
            return _map_shot(event)
        case domain.TakeOnEvent():
            return {"type": EventType.TAKE_ON, "outcome": _map_result(event.result)}
        case domain.DuelEvent() if _is_tackle(event):
            return {"type": EventType.TACKLE, "outcome": _map_result(event.result)}
        case domain.InterceptionEvent():
            return {"type": EventType.INTERCEPTION, "outcome": _map_result(event.result)}
        case domain.ClearanceEvent():
            return {"type": EventType.CLEARANCE}
        case domain.FoulCommittedEvent():
            return {"type": EventType.FOUL, "outcome": EventOutcome.FAIL}
        case domain.CardEvent() if event.card_type in CARD_COLOURS:
            return {"type": EventType.CARD, "card_colour": CARD_COLOURS[event.card_type]}
        case domain.SubstitutionEvent():
            replacement_id = _map_player_id(event.replacement_player, provider)
            return {"type": EventType.SUBSTITUTION, "related_player_id": replacement_id}
    return None


def _map_pass(event: domain.PassEvent) -> Fields:
    end_x, end_y = _map_point(event.receiver_coordinates)
    is_cross = domain.PassType.CROSS in _get_qualifier_values(event)
    return {
        "type": EventType.CROSS if is_cross else EventType.PASS,
        "outcome": _map_result(event.result),
        "end_x": end_x,
        "end_y": end_y,
        "set_piece": _map_set_piece(event),
    }


def _map_shot(event: domain.ShotEvent) -> Fields:
    end_x, end_y = _map_point(event.result_coordinates)
    set_piece = SetPiece.PENALTY if event.period.id == SHOOTOUT_PERIOD else _map_set_piece(event)
    miss_type = EventType.MISSED_PENALTY if set_piece == SetPiece.PENALTY else EventType.SHOT
    is_on_target = event.result in (domain.ShotResult.GOAL, domain.ShotResult.SAVED)
    return {
        "type": EventType.GOAL if event.result == domain.ShotResult.GOAL else miss_type,
        "outcome": EventOutcome.SUCCESS if is_on_target else EventOutcome.FAIL,
        "end_x": end_x,
        "end_y": end_y,
        "set_piece": set_piece,
        "is_header": domain.BodyPart.HEAD in _get_qualifier_values(event),
    }


def _map_own_goal(event: domain.ShotEvent, provider: domain.Provider) -> Fields:
    """The event stays with the conceding team, as in the contract, and ends in that team's goal."""
    point = event.coordinates
    if provider in PROVIDERS_WITH_MIRRORED_OWN_GOALS:
        point = domain.Point(x=100 - point.x, y=100 - point.y)
    x, y = _map_point(point)
    return {"type": EventType.GOAL, "is_own_goal": True, "x": x, "y": y, "end_x": 0, "end_y": 50}


def _is_tackle(event: domain.DuelEvent) -> bool:
    duel_types = _get_qualifier_values(event)
    return domain.DuelType.GROUND in duel_types and domain.DuelType.LOOSE_BALL not in duel_types


def _map_point(point: domain.Point | None) -> tuple[float | None, float | None]:
    """Opta's y = 0 is the right touchline, and the contract's is the left."""
    if point is None:
        return None, None
    return round(point.x, 1), round(100 - point.y, 1)


def _map_result(result: domain.ResultType | None) -> EventOutcome:
    if result is None:
        return EventOutcome.NONE
    return EventOutcome.SUCCESS if result.is_success else EventOutcome.FAIL


def _map_set_piece(event: domain.PassEvent | domain.ShotEvent) -> SetPiece | None:
    return next((SET_PIECES[value] for value in _get_qualifier_values(event) if value in SET_PIECES), None)


def _map_player_id(player: domain.Player | None, provider: domain.Provider) -> str | None:
    return qualify_id(provider, player.player_id) if player else None


def _get_qualifier_values(event: domain.PassEvent | domain.ShotEvent | domain.DuelEvent) -> list[Any]:
    return [qualifier.value for qualifier in event.qualifiers or []]
