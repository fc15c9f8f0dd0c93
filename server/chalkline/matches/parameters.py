"""Request parameters that several routes share."""

from typing import Annotated

from fastapi import Path, Query

from chalkline.database import MAX_INTEGER
from chalkline.matches.records import MAX_ID_LENGTH, PATH_ID_PATTERN

MAX_DELAY_SECONDS = 120

MatchId = Annotated[str, Path(alias="matchId", max_length=MAX_ID_LENGTH, pattern=PATH_ID_PATTERN)]
CompetitionId = Annotated[str, Path(alias="competitionId", max_length=MAX_ID_LENGTH, pattern=PATH_ID_PATTERN)]
AfterSeq = Annotated[
    int, Query(alias="afterSeq", ge=0, le=MAX_INTEGER, description="Return only events with a higher seq.")
]
DelaySeconds = Annotated[
    int, Query(alias="delaySeconds", ge=0, le=MAX_DELAY_SECONDS, description="Answer as of this many seconds ago.")
]
