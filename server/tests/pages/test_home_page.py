async def test_home_page_shows_the_server_address(client, settings):
    response = await client.get("/")

    assert response.status_code == 200
    assert settings.public_url in response.text
