from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

PAGE_PATH = Path(__file__).with_name("page.html")

router = APIRouter()


@router.get("/support", include_in_schema=False)
async def get_support_page() -> FileResponse:
    return FileResponse(PAGE_PATH, headers={"Cache-Control": "public, max-age=3600"})
