"""Opta F24 (events) and F7 (lineups), as XML."""

from datetime import datetime
from io import BytesIO
from xml.etree.ElementTree import Element, tostring

from kloppy import opta

from chalkline.imports.documents import parse_xml
from chalkline.imports.errors import InvalidImportError
from chalkline.imports.providers.source import (
    PERIOD_START_TYPE_ID,
    MatchHeader,
    ProviderMatch,
    require_kickoff,
    require_periods,
    require_same_match,
)
from chalkline.matches.lifecycle import SHOOTOUT_PERIOD


def load_opta_match(events_content: bytes, lineups_content: bytes) -> ProviderMatch:
    f24 = parse_xml(events_content, "eventsFile")
    f7 = parse_xml(lineups_content, "lineupsFile")
    game = f24.find("Game")
    if game is None:
        raise InvalidImportError("eventsFile is not an Opta F24 file: it has no Game element")
    document = f7.find("SoccerDocument")
    if document is None:
        raise InvalidImportError("lineupsFile is not an Opta F7 file: it has no SoccerDocument element")

    header = _read_header(document)
    require_same_match(game.attrib["id"], header.match_id)
    period_starts = [event for event in game.iter("Event") if int(event.attrib["type_id"]) == PERIOD_START_TYPE_ID]
    started_periods = {int(event.attrib["period_id"]) for event in period_starts}
    require_kickoff(started_periods)
    if SHOOTOUT_PERIOD in started_periods:
        _mark_shootout(document)
    dataset = opta.load(f7_data=BytesIO(tostring(f7)), f24_data=BytesIO(tostring(f24)), coordinates="opta")
    require_periods(started_periods, dataset)
    return ProviderMatch(header, dataset)


def _mark_shootout(document: Element) -> None:
    """kloppy reads a shoot-out only if the first Result has this type, which a match in play has not yet."""
    for match_info in document.findall("MatchData/MatchInfo"):
        match_info.insert(0, Element("Result", Type="PenaltyShootout"))


def _read_header(document: Element) -> MatchHeader:
    kickoff = document.findtext("MatchData/MatchInfo/Date")
    season_name = document.findtext("Competition/Stat[@Type='season_name']", "")
    return MatchHeader(
        match_id=document.attrib["uID"].removeprefix("f"),
        kickoff_utc=datetime.fromisoformat(kickoff) if kickoff else None,
        competition_name=document.findtext("Competition/Name"),
        competition_country=document.findtext("Competition/Country"),
        season_label=season_name.removeprefix("Season ") or None,
        venue=document.findtext("Venue/Name"),
        team_colours={
            team.attrib["uID"].removeprefix("t"): kit.attrib["colour1"]
            for team in document.findall("Team")
            for kit in team.findall("Kit[@type='home'][@colour1]")
        },
        player_names={
            player.attrib["uID"].removeprefix("p"): known_name
            for player in document.findall("Team/Player")
            if (known_name := player.findtext("PersonName/Known"))
        },
        substitute_positions={
            player.attrib["PlayerRef"].removeprefix("p"): player.attrib["SubPosition"]
            for player in document.findall("MatchData/TeamData/PlayerLineUp/MatchPlayer[@SubPosition]")
        },
    )
