from fastapi import APIRouter, Response

from chalkline.schemas import Health

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def get_health(response: Response) -> Health:
    """Answers while the process serves requests, whatever the state of the feed."""
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
