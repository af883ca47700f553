import re


async def test_page_follows_accept_language(client):
    response = await client.get("/auth/open", headers={"Accept-Language": "es"})

    assert '<html lang="es">' in response.text
    assert "Abrir Jobroll" in response.text


async def test_page_has_privacy_headers(client):
    response = await client.get("/auth/open")

    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'")


async def test_every_static_file_of_page_is_served(client):
    page = await client.get("/auth/open")
    paths = re.findall(r'"(/static/[^"]+)"', page.text)

    assert {(await client.get(path)).status_code for path in paths} == {200}
