"""Chalkline's own format: one JSON object that holds a whole match."""

from dataclasses import dataclass
from typing import Any

from pydantic import ValidationError

from chalkline.imports.documents import parse_json
from chalkline.imports.errors import InvalidImportError
from chalkline.matches.enums import MatchStatus
from chalkline.matches.parsing import parse_events, parse_records
from chalkline.matches.records import (
    CompetitionRecord,
    EventRecord,
    MatchFile,
    MatchRecord,
    PlayerRecord,
    PossessionRecord,
    TeamRecord,
)
from chalkline.schemas import ApiModel


@dataclass(frozen=True)
class ParsedMatch:
    match_file: MatchFile
    skipped_event_count: int


class RawMatchFile(ApiModel):
    """The lists are validated record by record, so that an invalid record costs only itself."""

    competition: CompetitionRecord
    teams: tuple[TeamRecord, TeamRecord]
    match: MatchRecord
    events: list[Any]
    players: list[Any] | None = None
    possession: list[Any] | None = None


def parse_match_file(content: bytes) -> ParsedMatch:
    try:
        raw_file = RawMatchFile.model_validate(parse_json(content, "eventsFile"), from_attributes=False)
    except ValidationError as error:
        first_error = error.errors()[0]
        field_path = ".".join(map(str, first_error["loc"])) or "top level"
        raise InvalidImportError(f"eventsFile is not a valid match file: {field_path}: {first_error['msg']}") from error

    if raw_file.match.status is None:
        raise InvalidImportError(
            f"eventsFile is not a valid match file: match.status must be {' or '.join(MatchStatus)}"
        )

    context = f"match {raw_file.match.id}"
    team_ids = [team.id for team in raw_file.teams]
    events = [
        event
        for event in parse_events(raw_file.events, context)
        if not isinstance(event, EventRecord) or event.team_id in team_ids
    ]
    if raw_file.events and not events:
        raise InvalidImportError("eventsFile has no valid event of either team")
    match_file = MatchFile(
        competition=raw_file.competition,
        teams=raw_file.teams,
        match=raw_file.match,
        players=parse_records(PlayerRecord, raw_file.players or [], context),
        events=events,
        possession=parse_records(PossessionRecord, raw_file.possession or [], context),
    )
    return ParsedMatch(match_file, skipped_event_count=len(raw_file.events) - len(events))
