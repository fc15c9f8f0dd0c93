"""Turns the files of any import format into a match file."""

import logging

from chalkline.imports.errors import InvalidImportError
from chalkline.imports.match_file import ParsedMatch, parse_match_file
from chalkline.imports.possession import derive_possession
from chalkline.imports.providers.mapping import map_match
from chalkline.imports.providers.opta import load_opta_match
from chalkline.imports.providers.statsbomb import load_statsbomb_match
from chalkline.imports.providers.statsperform import load_statsperform_match
from chalkline.imports.schemas import MatchOverrides
from chalkline.matches.match_files import select_current_events

logger = logging.getLogger(__name__)

PROVIDER_LOADERS = {"opta": load_opta_match, "statsperform": load_statsperform_match, "statsbomb": load_statsbomb_match}


def parse_upload(
    format_name: str, events_content: bytes, lineups_content: bytes, overrides: MatchOverrides
) -> ParsedMatch:
    if format_name in PROVIDER_LOADERS:
        parsed_match = _parse_provider_files(format_name, events_content, lineups_content, overrides)
    else:
        parsed_match = parse_match_file(events_content)
    match_file = parsed_match.match_file
    if not match_file.possession:
        match_file.possession = derive_possession(select_current_events(match_file), match_file.match.home_team_id)
    return parsed_match


def _parse_provider_files(
    format_name: str, events_content: bytes, lineups_content: bytes, overrides: MatchOverrides
) -> ParsedMatch:
    try:
        return map_match(PROVIDER_LOADERS[format_name](events_content, lineups_content), overrides)
    except InvalidImportError:
        raise
    # kloppy does not validate its input: a malformed file raises whatever the failing line raises.
    except Exception as error:
        logger.warning("Reading %s files failed", format_name, exc_info=error)
        cause = f"the field or value {error} is missing" if isinstance(error, KeyError) else repr(error)
        raise InvalidImportError(f"The files are not valid {format_name} files: {cause:.500}") from error
