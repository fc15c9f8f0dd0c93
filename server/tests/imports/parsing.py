from chalkline.imports.formats import parse_upload
from chalkline.imports.schemas import MatchOverrides
from tests.imports.opta_files import build_opta_files
from tests.imports.statsbomb_files import FORM_FIELDS, build_statsbomb_files


def parse_files(format_name, files, **form_fields):
    overrides = MatchOverrides.model_validate(form_fields)
    return parse_upload(format_name, files["eventsFile"], files.get("lineupsFile", b""), overrides).match_file


def parse_opta(*actions, **options):
    return parse_files("opta", build_opta_files(actions, **options))


def parse_statsbomb(*events):
    return parse_files("statsbomb", build_statsbomb_files(events), **FORM_FIELDS)
