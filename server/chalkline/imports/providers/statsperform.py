"""Stats Perform MA3 (events) and MA1 (lineups), each as XML or JSON."""

import json
from datetime import datetime
from io import BytesIO
from typing import Any
from xml.etree.ElementTree import Element, tostring

from kloppy import statsperform

from chalkline.imports.documents import parse_json, parse_xml
from chalkline.imports.errors import InvalidImportError
from chalkline.imports.providers.source import (
    PERIOD_START_TYPE_ID,
    MatchHeader,
    ProviderMatch,
    require_kickoff,
    require_periods,
    require_same_match,
)

Document = Element | dict[str, Any]

EVENT_NUMBER_TYPES = {"id": int, "typeId": int, "periodId": int, "outcome": int, "x": float, "y": float}
PLACEHOLDER_END = "2200-01-01T00:00:00Z"


def load_statsperform_match(events_content: bytes, lineups_content: bytes) -> ProviderMatch:
    ma3 = _parse_document(events_content, "eventsFile")
    ma1 = _parse_document(lineups_content, "lineupsFile")
    if not _has_live_data(ma3, xml_tag="events", json_key="event"):
        raise InvalidImportError("eventsFile is not a Stats Perform MA3 file: it has no events")
    if not _has_live_data(ma1, xml_tag="lineUp", json_key="lineUp"):
        raise InvalidImportError("lineupsFile is not a Stats Perform MA1 file: it has no lineUp")

    header = _read_header(ma1)
    require_same_match(_read_header(ma3).match_id, header.match_id)
    started_periods = _find_started_periods(ma3)
    require_kickoff(started_periods)
    _add_placeholder_ends(ma1)
    dataset = statsperform.load_event(
        ma1_data=_serialize_document(ma1), ma3_data=_serialize_document(ma3), coordinates="opta"
    )
    for period in dataset.metadata.periods:
        if period.end_timestamp == datetime.fromisoformat(PLACEHOLDER_END):
            period.end_timestamp = None
    require_periods(started_periods, dataset)
    return ProviderMatch(header, dataset)


def _parse_document(content: bytes, field_name: str) -> Document:
    # The first four bytes cover a byte-order mark and the first character.
    if b"<" in content[:4]:
        return parse_xml(content, field_name)
    document = parse_json(content, field_name)
    if not isinstance(document, dict):
        raise InvalidImportError(f"{field_name} is not a Stats Perform file: it is not an object")
    _convert_numbers(document.get("liveData", {}))
    return document


def _convert_numbers(live_data: dict[str, Any]) -> None:
    """kloppy compares these values with numbers, so it would silently drop an event that has them as strings."""
    for period in live_data.get("matchDetails", {}).get("period", []):
        period["id"] = int(period["id"])
    for event in live_data.get("event", []):
        event.update({key: convert(event[key]) for key, convert in EVENT_NUMBER_TYPES.items() if key in event})
        for qualifier in event.setdefault("qualifier", []):
            qualifier["qualifierId"] = int(qualifier["qualifierId"])


def _serialize_document(document: Document) -> BytesIO:
    if isinstance(document, Element):
        return BytesIO(tostring(document))
    return BytesIO(json.dumps(document).encode())


def _has_live_data(document: Document, xml_tag: str, json_key: str) -> bool:
    if isinstance(document, Element):
        return document.find(f"liveData/{xml_tag}") is not None
    return json_key in document.get("liveData", {})


def _add_placeholder_ends(ma1: Document) -> None:
    """kloppy cannot read a period without an end, unless a JSON file says that the match ended early."""
    if isinstance(ma1, Element):
        for element in ma1.findall("liveData/matchDetails/periods/period"):
            element.attrib.setdefault("end", PLACEHOLDER_END)
        return
    for period in ma1["liveData"]["matchDetails"]["period"]:
        if all(suspension.get("reason") != "early end" for suspension in period.get("suspension", [])):
            period.setdefault("end", PLACEHOLDER_END)


def _find_started_periods(ma3: Document) -> set[int]:
    if isinstance(ma3, Element):
        events = [event.attrib for event in ma3.findall("liveData/events/event")]
    else:
        events = ma3["liveData"]["event"]
    return {int(event["periodId"]) for event in events if int(event["typeId"]) == PERIOD_START_TYPE_ID}


def _read_header(document: Document) -> MatchHeader:
    if isinstance(document, Element):
        return _read_xml_header(document)
    return _read_json_header(document)


def _read_xml_header(document: Element) -> MatchHeader:
    match_info = _get_attributes(document, "matchInfo")
    return MatchHeader(
        match_id=match_info["id"],
        kickoff_utc=_read_kickoff(match_info),
        competition_name=_get_attributes(document, "matchInfo/competition").get("name"),
        competition_country=document.findtext("matchInfo/competition/country"),
        season_label=document.findtext("matchInfo/tournamentCalendar"),
        venue=_get_attributes(document, "matchInfo/venue").get("longName"),
        team_short_names=_read_short_names(
            [team.attrib for team in document.findall("matchInfo/contestants/contestant")]
        ),
        substitute_positions=_read_substitute_positions(
            [player.attrib for player in document.findall("liveData/lineUp/player")]
        ),
    )


def _read_json_header(document: dict[str, Any]) -> MatchHeader:
    match_info = document["matchInfo"]
    competition = match_info.get("competition", {})
    return MatchHeader(
        match_id=match_info["id"],
        kickoff_utc=_read_kickoff(match_info),
        competition_name=competition.get("name"),
        competition_country=competition.get("country", {}).get("name"),
        season_label=match_info.get("tournamentCalendar", {}).get("name"),
        venue=match_info.get("venue", {}).get("longName"),
        team_short_names=_read_short_names(match_info["contestant"]),
        substitute_positions=_read_substitute_positions(
            [player for lineup in document["liveData"].get("lineUp", []) for player in lineup["player"]]
        ),
    )


def _get_attributes(document: Element, path: str) -> dict[str, str]:
    element = document.find(path)
    return {} if element is None else element.attrib


def _read_kickoff(match_info: dict[str, str]) -> datetime | None:
    date, time = match_info.get("date"), match_info.get("time")
    return datetime.fromisoformat(f"{date.removesuffix('Z')}T{time}") if date and time else None


def _read_short_names(contestants: list[dict[str, str]]) -> dict[str, str]:
    return {team["id"]: team["shortName"] for team in contestants if "shortName" in team}


def _read_substitute_positions(players: list[dict[str, str]]) -> dict[str, str]:
    return {player["playerId"]: player["subPosition"] for player in players if "subPosition" in player}
