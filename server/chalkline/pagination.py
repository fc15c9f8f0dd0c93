from typing import Annotated

from fastapi import Query

from chalkline.database import MAX_INTEGER

Limit = Annotated[int, Query(ge=1, le=200)]
Offset = Annotated[int, Query(ge=0, le=MAX_INTEGER)]
DEFAULT_LIMIT = 50
