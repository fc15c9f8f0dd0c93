"""Validates lists of raw records one by one, so that an invalid record costs only itself."""

import logging
from collections.abc import Iterable
from typing import TypeVar

from pydantic import ValidationError

from chalkline.matches.records import EventRecord, Record, RetractionRecord

logger = logging.getLogger(__name__)

RecordType = TypeVar("RecordType", bound=Record)


def parse_record(model: type[RecordType], raw_record: object, context: str) -> RecordType | None:
    """Return the record, or log why it is invalid. `context` names its origin in the log."""
    try:
        return model.model_validate(raw_record)
    except ValidationError as error:
        first_error = error.errors()[0]
        record_id = raw_record.get("id") if isinstance(raw_record, dict) else None
        field_path = ".".join(map(str, first_error["loc"]))
        logger.warning(
            "Skipped %s id=%.130r of %s: %s: %s", model.__name__, record_id, context, field_path, first_error["msg"]
        )
        return None


def parse_records(model: type[RecordType], raw_records: Iterable[object], context: str) -> list[RecordType]:
    return [record for raw_record in raw_records if (record := parse_record(model, raw_record, context))]


def parse_events(raw_records: Iterable[object], context: str) -> list[EventRecord | RetractionRecord]:
    events: list[EventRecord | RetractionRecord] = []
    for raw_record in raw_records:
        event: EventRecord | RetractionRecord | None
        if isinstance(raw_record, dict) and raw_record.get("isDeleted") is True:
            event = parse_record(RetractionRecord, raw_record, context)
        else:
            event = parse_record(EventRecord, raw_record, context)
        if event:
            events.append(event)
    return events
