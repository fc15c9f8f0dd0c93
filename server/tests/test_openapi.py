from chalkline.openapi import OPENAPI_PATH, render_openapi


def test_committed_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), "Run `npm run generate:api`."
