"""`python -m chalkline.openapi` writes openapi.json, from which the app's client is generated."""

import json
from pathlib import Path

from chalkline.main import app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
