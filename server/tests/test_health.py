async def test_get_health_returns_200_when_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
