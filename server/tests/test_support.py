import pytest

pytestmark = pytest.mark.anyio


async def test_support_page_is_public_html(client):
    response = await client.get("/support")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "Independent and fan-made" in response.text
