"""Files as people save them, and files that are wrong."""

import codecs
import gzip
import json

import pytest

from chalkline.imports.errors import InvalidImportError
from tests.harness.builders import build_event, build_match_file
from tests.imports import opta_files as opta
from tests.imports import statsbomb_files as statsbomb
from tests.imports.opta_files import Action
from tests.imports.parsing import parse_files
from tests.imports.statsperform_files import MA_PERIODS, build_statsperform_files

ACTIONS = [Action(opta.PASS), Action(opta.GOAL, period=2)]
SAMPLES = {
    "chalkline": ("chalkline", {"eventsFile": json.dumps(build_match_file([build_event()]), indent=1).encode()}),
    "opta": ("opta", opta.build_opta_files(ACTIONS)),
    "statsperform xml": ("statsperform", build_statsperform_files(ACTIONS, "xml")),
    "statsperform json": ("statsperform", build_statsperform_files(ACTIONS, "json")),
    "statsbomb": ("statsbomb", statsbomb.build_statsbomb_files([statsbomb.build_pass()])),
}
PROVIDER_SAMPLES = [name for name in SAMPLES if name != "chalkline"]
VARIANTS = {
    "byte-order mark": lambda content: codecs.BOM_UTF8 + content,
    "Windows line ends": lambda content: content.replace(b"\n", b"\r\n"),
    "UTF-16": lambda content: content.decode().replace("utf-8", "utf-16").encode("utf-16"),
}


def get_files(sample_name):
    return SAMPLES[sample_name][1]


def parse_sample(sample_name, **replaced_files):
    format_name, files = SAMPLES[sample_name]
    return parse_files(format_name, {**files, **replaced_files}, **statsbomb.FORM_FIELDS)


@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("sample_name", SAMPLES)
def test_saved_variant_imports_the_same(sample_name, variant):
    files = {name: VARIANTS[variant](content) for name, content in get_files(sample_name).items()}

    assert parse_sample(sample_name, **files) == parse_sample(sample_name)


def test_statsbomb_locations_saved_as_integers_import_the_same():
    content = get_files("statsbomb")["eventsFile"].replace(b"60.0", b"60").replace(b"40.0", b"40")

    assert parse_sample("statsbomb", eventsFile=content) == parse_sample("statsbomb")


def test_statsperform_numbers_saved_as_strings_import_the_same():
    files = {
        name: json.dumps(json.loads(content, parse_int=str)).encode()
        for name, content in get_files("statsperform json").items()
    }

    assert parse_sample("statsperform json", **files) == parse_sample("statsperform json")


@pytest.mark.parametrize("sample_name", SAMPLES)
def test_truncated_file_is_named(sample_name):
    with pytest.raises(InvalidImportError, match=r"^eventsFile is not complete, valid (XML|JSON): .*line \d+"):
        parse_sample(sample_name, eventsFile=get_files(sample_name)["eventsFile"][:-40])


@pytest.mark.parametrize("sample_name", PROVIDER_SAMPLES)
def test_swapped_files_are_named(sample_name):
    files = get_files(sample_name)

    with pytest.raises(InvalidImportError, match=r"^eventsFile is not an? (Opta|Stats)"):
        parse_sample(sample_name, eventsFile=files["lineupsFile"], lineupsFile=files["eventsFile"])


@pytest.mark.parametrize("sample_name", PROVIDER_SAMPLES)
def test_events_file_sent_twice_is_named(sample_name):
    with pytest.raises(InvalidImportError, match=r"^lineupsFile is not an? (Opta|Stats)"):
        parse_sample(sample_name, lineupsFile=get_files(sample_name)["eventsFile"])


@pytest.mark.parametrize("sample_name", SAMPLES)
def test_file_of_another_format_is_named(sample_name):
    for format_name, files in SAMPLES.values():
        if format_name != SAMPLES[sample_name][0]:
            with pytest.raises(InvalidImportError, match=r"^eventsFile is not "):
                parse_sample(sample_name, eventsFile=files["eventsFile"])


@pytest.mark.parametrize("sample_name", ["opta", "statsperform xml", "statsperform json"])
def test_lineups_of_another_match_are_refused(sample_name):
    content = get_files(sample_name)["lineupsFile"].replace(b"7001", b"7002")

    with pytest.raises(InvalidImportError, match="eventsFile is of match '7001', but lineupsFile is of match '7002'"):
        parse_sample(sample_name, lineupsFile=content)


@pytest.mark.parametrize(
    ("sample_name", "second_half", "replacement"),
    [
        ("opta", b"second_half_start", b"other"),
        ("statsperform xml", b'<period id="2"', b'<other id="2"'),
        ("statsperform json", b", " + json.dumps(MA_PERIODS[1]).encode(), b""),
    ],
    ids=["opta", "statsperform xml", "statsperform json"],
)
def test_lineups_file_from_before_the_second_half_is_refused(sample_name, second_half, replacement):
    content = get_files(sample_name)["lineupsFile"].replace(second_half, replacement)

    with pytest.raises(InvalidImportError, match="eventsFile has period 2, but lineupsFile does not"):
        parse_sample(sample_name, lineupsFile=content)


def test_statsbomb_lineups_of_other_teams_are_refused():
    content = get_files("statsbomb")["lineupsFile"].replace(b'"team_id": 2', b'"team_id": 3')

    with pytest.raises(InvalidImportError, match=r"lineupsFile is of teams \[1, 3\]"):
        parse_sample("statsbomb", lineupsFile=content)


@pytest.mark.parametrize(
    ("sample_name", "period_start", "lineup_event"),
    [
        ("opta", b'type_id="32"', b'type_id="34"'),
        ("statsperform xml", b'typeId="32"', b'typeId="34"'),
        ("statsperform json", b'"typeId": 32', b'"typeId": 34'),
        ("statsbomb", b'"id": 18', b'"id": 35'),
    ],
)
def test_file_from_before_kickoff_is_named(sample_name, period_start, lineup_event):
    content = get_files(sample_name)["eventsFile"].replace(period_start, lineup_event)

    with pytest.raises(InvalidImportError, match="Upload it after kick-off"):
        parse_sample(sample_name, eventsFile=content)


def test_missing_attribute_is_named():
    content = get_files("opta")["eventsFile"].replace(b"type_id=", b"kind=")

    with pytest.raises(InvalidImportError, match="'type_id' is missing"):
        parse_sample("opta", eventsFile=content)


@pytest.mark.parametrize("sample_name", ["opta", "statsperform xml"])
def test_xml_entity_is_refused_unresolved(sample_name, tmp_path):
    entity_path = tmp_path / "entity.txt"
    entity_path.write_text("Local text")
    doctype = f'?><!DOCTYPE root [<!ENTITY name SYSTEM "{entity_path.as_uri()}">]>'.encode()
    content = get_files(sample_name)["lineupsFile"].replace(b"?>", doctype).replace(b"Albion", b"&name;")

    with pytest.raises(InvalidImportError, match="DOCTYPE declarations are not allowed"):
        parse_sample(sample_name, lineupsFile=content)


@pytest.mark.parametrize("sample_name", PROVIDER_SAMPLES)
def test_content_is_never_used_as_a_path(sample_name, tmp_path):
    events_path = tmp_path / "events"
    events_path.write_bytes(get_files(sample_name)["eventsFile"])

    with pytest.raises(InvalidImportError, match="eventsFile is not complete"):
        parse_sample(sample_name, eventsFile=bytes(events_path))


@pytest.mark.parametrize("sample_name", SAMPLES)
def test_compressed_file_is_refused(sample_name):
    with pytest.raises(InvalidImportError, match="eventsFile is not complete"):
        parse_sample(sample_name, eventsFile=gzip.compress(get_files(sample_name)["eventsFile"], mtime=0))


def test_invalid_field_of_a_match_file_is_named():
    content = json.dumps(build_match_file(kickoffUtc="Saturday")).encode()

    with pytest.raises(InvalidImportError, match=r"not a valid match file: match\.kickoffUtc: "):
        parse_sample("chalkline", eventsFile=content)


def test_unknown_status_of_a_match_file_is_named():
    content = json.dumps(build_match_file(status="FT")).encode()

    with pytest.raises(InvalidImportError, match=r"match\.status must be scheduled or "):
        parse_sample("chalkline", eventsFile=content)


def test_match_file_with_only_invalid_events_is_refused():
    content = json.dumps(build_match_file([build_event(type="Pass")])).encode()

    with pytest.raises(InvalidImportError, match="no valid event"):
        parse_sample("chalkline", eventsFile=content)


def test_possession_of_a_match_file_is_kept():
    content = json.dumps({**build_match_file([build_event()]), "possession": [{"minute": 7, "homeShare": 0.2}]})

    [sample] = parse_sample("chalkline", eventsFile=content.encode()).possession

    assert (sample.minute, sample.home_share) == (7, 0.2)
