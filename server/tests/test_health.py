async def test_health_reports_both_services_without_a_token(client):
    response = await client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"database": "ok", "redis": "ok"}
