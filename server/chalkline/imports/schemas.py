from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import ConfigDict, Field, StringConstraints, model_validator

from chalkline.jobs.models import JobState
from chalkline.matches.records import Instant, Text
from chalkline.schemas import ApiModel

ImportFormat = Literal["chalkline", "opta", "statsperform", "statsbomb"]
Colour = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class MatchOverrides(ApiModel):
    """Values that a provider's files lack. Each takes precedence over the files' own."""

    model_config = ConfigDict(str_strip_whitespace=True)

    competition_name: Text | None = None
    competition_country: Text | None = None
    season_label: Text | None = None
    kickoff_utc: Instant | None = None
    venue: Text | None = None
    home_colour: Colour | None = None
    away_colour: Colour | None = None


class UploadFields(ApiModel):
    format: ImportFormat
    events_file: UploadFile = Field(description="The match file, Opta F24, Stats Perform MA3 or StatsBomb events.")
    lineups_file: UploadFile | None = Field(None, description="Opta F7, Stats Perform MA1 or StatsBomb lineups.")


class ImportForm(MatchOverrides, UploadFields):
    model_config = ConfigDict(extra="forbid")

    def dump_overrides(self) -> dict[str, str]:
        return self.model_dump(mode="json", include=set(MatchOverrides.model_fields), exclude_none=True)

    @model_validator(mode="after")
    def check_fields_of_format(self) -> Self:
        if self.format != "chalkline" and self.lineups_file is None:
            raise ValueError(f"format {self.format!r} requires lineupsFile")
        if self.format == "chalkline" and (self.lineups_file or self.dump_overrides()):
            raise ValueError("format 'chalkline' takes only eventsFile, which holds the whole match")
        return self


class MatchImport(ApiModel):
    id: UUID
    format: ImportFormat
    state: JobState
    received_at: datetime
    finished_at: datetime | None
    match_id: str | None
    kept_event_count: int | None = Field(description="The file's events that the match now has.")
    skipped_event_count: int | None = Field(description="Invalid events, and those of a type that the app lacks.")
    changed_event_count: int | None = Field(description="The additions, corrections and retractions sent to viewers.")
    error: str | None = Field(description="The cause of failure.")
