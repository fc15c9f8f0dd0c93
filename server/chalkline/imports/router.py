from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Path, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core.core_schema import NullableSchema
from sqlmodel import col, select
from starlette.datastructures import FormData

from chalkline.accounts.authentication import require_operator
from chalkline.body_limit import limit_request_body
from chalkline.database import SessionDependency
from chalkline.errors import ApiError
from chalkline.imports.models import ImportRow, UploadRow
from chalkline.imports.schemas import ImportForm, MatchImport
from chalkline.jobs.queue import JobQueueDependency
from chalkline.pagination import DEFAULT_LIMIT, Limit, Offset

MAX_UPLOAD_BYTES = 20_000_000


class FormSchemaGenerator(GenerateJsonSchema):
    """A form cannot send null, and the interactive docs show a file input only for a field with a single type."""

    def nullable_schema(self, schema: NullableSchema) -> JsonSchemaValue:
        return self.generate_inner(schema["schema"])


# FastAPI reads a declared form before it runs the dependencies. This one is only documented, and
# the route reads it, so that an anonymous upload is refused unread.
FORM_SCHEMA = ImportForm.model_json_schema(schema_generator=FormSchemaGenerator)
FORM_DOCUMENTATION = {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}}

router = APIRouter(tags=["imports"], dependencies=[Depends(require_operator)])


def parse_form(form_data: FormData) -> ImportForm:
    # The interactive docs send an empty string for each field that is left blank.
    fields = {name: value for name, value in form_data.items() if value != ""}
    try:
        return ImportForm.model_validate(fields)
    except ValidationError as error:
        errors = [{**entry, "loc": ("body", *entry["loc"])} for entry in error.errors()]
        raise RequestValidationError(errors) from error


@router.post("/imports", status_code=HTTPStatus.ACCEPTED, openapi_extra=FORM_DOCUMENTATION)
async def create_import(
    request: Request, session: SessionDependency, job_queue: JobQueueDependency, background_tasks: BackgroundTasks
) -> MatchImport:
    """Queues one match's files, of at most 20 MB together. A newer copy of a match replaces the stored one."""
    async with limit_request_body(request, MAX_UPLOAD_BYTES).form(max_files=2, max_fields=20) as form_data:
        form = parse_form(form_data)
        events_content = await form.events_file.read()
        lineups_content = await form.lineups_file.read() if form.lineups_file else b""

    job = ImportRow(format=form.format, overrides=form.dump_overrides())
    session.add(job)
    await session.flush()
    session.add(UploadRow(import_id=job.id, events_content=events_content, lineups_content=lineups_content))
    await session.commit()
    background_tasks.add_task(job_queue.enqueue_due_jobs)
    return MatchImport.model_validate(job)


@router.get("/imports")
async def list_imports(
    session: SessionDependency, limit: Limit = DEFAULT_LIMIT, offset: Offset = 0
) -> list[MatchImport]:
    """Newest first."""
    statement = select(ImportRow).order_by(col(ImportRow.received_at).desc()).limit(limit).offset(offset)
    return [MatchImport.model_validate(row) for row in await session.exec(statement)]


@router.get("/imports/{importId}")
async def get_import(import_id: Annotated[UUID, Path(alias="importId")], session: SessionDependency) -> MatchImport:
    job = await session.get(ImportRow, import_id)
    if job is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "import_not_found", f"No import has id {import_id}.")
    return MatchImport.model_validate(job)
