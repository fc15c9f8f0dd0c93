import json
from uuid import UUID, uuid4

import pytest
from sqlmodel import select

from chalkline.imports.models import ImportRow, UploadRow
from chalkline.imports.router import MAX_UPLOAD_BYTES
from chalkline.imports.tasks import MAX_ATTEMPT_COUNT, run_import
from chalkline.jobs.leases import claim_job
from tests.harness.builders import build_event, build_match_file
from tests.harness.viewers import get_json, get_update, open_socket, receive_events, receive_update
from tests.imports import opta_files as opta
from tests.imports import statsbomb_files as statsbomb
from tests.imports.opta_files import Action, build_opta_files

pytestmark = pytest.mark.anyio

MATCH_ID = "opta-7001"
PASS = Action(opta.PASS, seconds=10)
GOAL = Action(opta.GOAL, seconds=20)


@pytest.fixture
def post_files(operator_client):
    async def post_files(files, format_name="opta", **form_fields):
        return await operator_client.post("/imports", data={"format": format_name, **form_fields}, files=files)

    return post_files


@pytest.fixture
def import_files(post_files, operator_client, run_queued_tasks):
    async def import_files(files, format_name="opta", **form_fields):
        import_id = (await post_files(files, format_name, **form_fields)).raise_for_status().json()["id"]
        await run_queued_tasks()
        return await get_json(operator_client, f"/imports/{import_id}")

    return import_files


async def test_upload_is_accepted_as_pending(post_files):
    response = await post_files(build_opta_files([]))

    assert (response.status_code, response.json()["state"]) == (202, "pending")


async def test_import_reports_its_match_and_counts(import_files):
    result = await import_files(build_opta_files([PASS, GOAL, Action(opta.BALL_OUT)]))

    assert (result["state"], result["matchId"]) == ("succeeded", MATCH_ID)
    assert (result["keptEventCount"], result["skippedEventCount"], result["changedEventCount"]) == (2, 1, 2)


async def test_fans_can_browse_to_an_imported_match(import_files, client):
    await import_files(build_opta_files([PASS, GOAL]))

    [competition] = await get_json(client, "/competitions")
    dates = {"from": "2026-01-10T00:00:00Z", "to": "2026-01-11T00:00:00Z"}
    [match] = await get_json(client, f"/competitions/{competition['id']}/matches", **dates)
    assert (match["awayTeam"]["name"], match["homeScore"], match["status"]) == ("Atlético Ribera", 1, "finished")


async def test_match_file_skips_its_invalid_events(import_files):
    events = [build_event(1), build_event(2, type="throw"), build_event(3, teamId="other")]

    result = await import_files({"eventsFile": json.dumps(build_match_file(events)).encode()}, "chalkline")

    assert (result["matchId"], result["keptEventCount"], result["skippedEventCount"]) == ("m1", 1, 2)


async def test_same_copy_changes_nothing(import_files, client):
    await import_files(build_opta_files([PASS, GOAL]))
    expected = await get_update(client, MATCH_ID)

    result = await import_files(build_opta_files([PASS, GOAL]))

    assert (result["changedEventCount"], await get_update(client, MATCH_ID)) == (0, expected)


async def test_viewer_receives_only_the_difference_of_a_newer_copy(import_files, port):
    unchanged, added = Action(opta.TACKLE, seconds=30), Action(opta.FOUL, seconds=5, outcome=0)
    await import_files(build_opta_files([PASS, GOAL, unchanged]))

    async with open_socket(port, "afterSeq=3", MATCH_ID) as socket:
        await receive_update(socket)
        await import_files(build_opta_files([added, Action(opta.PASS, seconds=10, outcome=0), unchanged]))
        events = await receive_events(socket, last_seq=6)

    summary = [(event["id"], event["outcome"], event.get("isDeleted", False)) for event in events]
    assert summary == [(added.id, "fail", False), (PASS.id, "fail", False), (GOAL.id, "success", True)]


async def test_failed_import_names_its_cause_and_changes_nothing(import_files, client):
    await import_files(build_opta_files([PASS, GOAL]))
    expected = await get_update(client, MATCH_ID)
    files = build_opta_files([PASS])

    result = await import_files({**files, "eventsFile": files["eventsFile"][:-20]})

    assert (result["state"], result["error"][:37]) == ("failed", "eventsFile is not complete, valid XML")
    assert await get_update(client, MATCH_ID) == expected


async def test_older_upload_that_finishes_last_changes_nothing(post_files, client, app, settings, run_queued_tasks):
    await post_files(build_opta_files([PASS]), venue="Old Ground")
    newer_id = (await post_files(build_opta_files([PASS, GOAL]))).json()["id"]
    await run_import(app.state.session_factory, settings, UUID(newer_id))

    await run_queued_tasks()

    match = (await get_update(client, MATCH_ID))["match"]
    assert (match["homeScore"], match["lastEventSeq"], match["venue"]) == (1, 2, "Harbour Park")


async def test_import_that_keeps_stopping_its_worker_fails(
    post_files, session_factory, run_queued_tasks, operator_client
):
    import_id = (await post_files(build_opta_files([]))).json()["id"]
    async with session_factory() as session:
        for _ in range(MAX_ATTEMPT_COUNT):
            await claim_job(session, ImportRow, UUID(import_id), lease_seconds=0)

    await run_queued_tasks()

    [result] = await get_json(operator_client, "/imports")
    assert (result["state"], result["error"]) == (
        "failed",
        "The worker stopped during each of 3 attempts. See its log.",
    )


async def test_team_keeps_its_colour_when_an_upload_states_none(import_files, client):
    files = statsbomb.build_statsbomb_files([])
    await import_files(files, "statsbomb", **statsbomb.FORM_FIELDS, homeColour="#123456")

    result = await import_files(files, "statsbomb", **statsbomb.FORM_FIELDS)

    assert (await get_update(client, result["matchId"]))["match"]["homeTeam"]["colourHex"] == "#123456"


async def test_files_are_deleted_when_the_import_ends(import_files, session_factory):
    await import_files(build_opta_files([]))
    await import_files({"eventsFile": b"{"}, "chalkline")

    async with session_factory() as session:
        assert (await session.exec(select(UploadRow))).all() == []


async def test_blank_form_fields_are_ignored(import_files):
    assert (await import_files(build_opta_files([]), kickoffUtc="", homeColour=""))["state"] == "succeeded"


@pytest.mark.parametrize(
    ("format_name", "files", "form_fields", "expected"),
    [
        ("wyscout", build_opta_files([]), {}, "body.format: "),
        ("opta", {"eventsFile": b"<Games/>"}, {}, "requires lineupsFile"),
        ("opta", {"lineupsFile": b"<SoccerFeed/>"}, {"eventsFile": "events.xml"}, "body.eventsFile: "),
        ("opta", build_opta_files([]), {"kickoffUtc": "2026-01-10T15:00"}, "body.kickoffUtc: "),
        ("opta", build_opta_files([]), {"homeColour": "red"}, "body.homeColour: "),
        ("opta", build_opta_files([]), {"competition": "Cup"}, "body.competition: "),
        ("chalkline", {"eventsFile": b"{}"}, {"venue": "Ground"}, "takes only eventsFile"),
    ],
    ids=["format", "no lineups", "text for a file", "no time zone", "colour", "unknown field", "unused field"],
)
async def test_invalid_form_is_refused(post_files, format_name, files, form_fields, expected):
    response = await post_files(files, format_name, **form_fields)

    assert response.status_code == 422
    assert expected in response.json()["message"]


async def test_upload_past_the_limit_is_refused(post_files):
    response = await post_files({"eventsFile": b" " * MAX_UPLOAD_BYTES}, "chalkline")

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_anonymous_upload_is_refused_before_its_body_is_read(client):
    sent_chunks = []

    async def generate_chunks():
        sent_chunks.append(b"--boundary\r\n")
        yield sent_chunks[-1]

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await client.post("/imports", content=generate_chunks(), headers=headers)

    assert (response.status_code, sent_chunks) == (401, [])


async def test_unknown_import_is_not_found(operator_client):
    assert (await operator_client.get(f"/imports/{uuid4()}")).json()["code"] == "import_not_found"
