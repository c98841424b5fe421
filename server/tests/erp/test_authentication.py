async def test_body_is_not_read_without_a_key(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"[]")
        yield b"[]"

    await client.put("/erp/orders", content=stream_body())

    assert read_chunks == []
