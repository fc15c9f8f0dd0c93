"""Maps kloppy's teams and players to the feed contract's."""

from kloppy.domain import Player, Provider, Team
from kloppy.domain.models.position import PositionType

from chalkline.imports.providers.events import qualify_id
from chalkline.imports.providers.source import MatchHeader
from chalkline.matches.enums import Position
from chalkline.matches.records import PlayerRecord, TeamRecord

# kloppy groups wingers with midfielders, and raises KeyError when asked for a wing-back's group.
POSITION_EXCEPTIONS = {
    PositionType.LeftWingBack: Position.DF,
    PositionType.RightWingBack: Position.DF,
    PositionType.LeftWing: Position.FW,
    PositionType.RightWing: Position.FW,
}
POSITIONS_BY_GROUP = {
    PositionType.Goalkeeper: Position.GK,
    PositionType.Defender: Position.DF,
    PositionType.Midfielder: Position.MF,
    PositionType.Attacker: Position.FW,
    PositionType.Unknown: Position.MF,
}
POSITIONS_BY_NAME = {
    "Goalkeeper": Position.GK,
    "Defender": Position.DF,
    "Wing Back": Position.DF,
    "Defensive Midfielder": Position.MF,
    "Midfielder": Position.MF,
    "Attacking Midfielder": Position.MF,
    "Attacker": Position.FW,
    "Forward": Position.FW,
    "Striker": Position.FW,
}


def map_position(position_type: PositionType) -> Position:
    return POSITION_EXCEPTIONS.get(position_type) or POSITIONS_BY_GROUP[position_type.position_group]


def map_team(team: Team, provider: Provider, header: MatchHeader, colour_hex: str | None) -> TeamRecord:
    """`colour_hex` stays empty when neither the form nor the files state one."""
    return TeamRecord(
        id=qualify_id(provider, team.team_id),
        name=team.name,
        short_name=header.team_short_names.get(team.team_id, team.name),
        colour_hex=colour_hex or header.team_colours.get(team.team_id, ""),
    )


def map_players(team: Team, provider: Provider, header: MatchHeader) -> list[PlayerRecord]:
    """Return the players whose position is known, starters first. StatsBomb states none for an unused substitute."""
    records = [
        PlayerRecord(
            id=qualify_id(provider, player.player_id),
            name=header.player_names.get(player.player_id, player.full_name),
            team_id=qualify_id(provider, team.team_id),
            shirt_number=player.jersey_no,
            position=position,
            is_starter=player.starting,
        )
        for player in team.players
        if (position := _find_position(player, header))
    ]
    return sorted(records, key=lambda record: (not record.is_starter, list(Position).index(record.position)))


def _find_position(player: Player, header: MatchHeader) -> Position | None:
    """The file's position comes first, because kloppy gives a substitute that of the replaced player."""
    stated_position = POSITIONS_BY_NAME.get(header.substitute_positions.get(player.player_id, ""))
    played_positions = map(map_position, filter(None, player.positions.items.values()))
    return stated_position or next(played_positions, None)
