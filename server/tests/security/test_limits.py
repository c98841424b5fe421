"""The limits of docs/limits.md that bound the server's memory."""

import asyncio
import struct
from dataclasses import replace
from urllib.parse import urlparse
from uuid import uuid4

import pytest

from tests.assertions import assert_error
from tests.factories import build_headers
from tests.images import build_image
from tests.security.sample_requests import build_sample_request, get_permitted_token, send_request
from tests.servers import TIMEOUT_SECONDS

KB = 1024
MB = 1024 * KB
MAX_BODY_BYTES_BY_ROUTE = {
    "POST /auth/login": 256 * KB,
    "POST /auth/reset/{token}": 256 * KB,
    "POST /time-entries": 256 * KB,
    "POST /erp/time-entries/approve": 256 * KB,
    "PUT /erp/users": 20 * MB,
    "PUT /erp/orders": 20 * MB,
    "POST /media": 10 * MB + 16 * KB,
    "POST /erp/orders/{order_id}/documents": 500 * MB + 16 * KB,
}
MULTIPART_START = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
WEBSOCKET_HANDSHAKE = (
    b"GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nHost: localhost\r\n"
    b"Connection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\n"
    b"Sec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\r\n\r\n"
)
WEBSOCKET_MESSAGE_TOO_BIG = 1009


class EndlessUpload:
    def __init__(self):
        self.read_bytes = 0

    async def __aiter__(self):
        yield MULTIPART_START
        while True:
            self.read_bytes += 64 * KB
            yield b" " * (64 * KB)


async def send_upload(client, scenario, route, upload, headers):
    method, path = route.split()
    return await client.request(
        method,
        path.format(**build_sample_request(scenario, route).path_parameters),
        content=upload,
        headers=build_headers(get_permitted_token(scenario, route))
        | {"Content-Type": "multipart/form-data; boundary=x"}
        | headers,
    )


async def send_changed_sample(client, scenario, route, **changes):
    request = replace(build_sample_request(scenario, route), **changes)
    return await send_request(client, route, request, get_permitted_token(scenario, route))


@pytest.mark.parametrize(("route", "max_bytes"), MAX_BODY_BYTES_BY_ROUTE.items())
async def test_declared_oversized_body_is_not_read(client, scenario, route, max_bytes):
    upload = EndlessUpload()

    headers = {"Content-Length": str(max_bytes + 1)}
    response = await send_upload(client, scenario, route, upload, headers)

    assert_error(response, 413, "payload_too_large")
    assert upload.read_bytes == 0


@pytest.mark.parametrize("route", ["POST /auth/login", "PUT /erp/orders", "POST /media"])
async def test_chunked_body_is_read_only_up_to_the_limit(client, scenario, route):
    upload = EndlessUpload()

    response = await send_upload(client, scenario, route, upload, {})

    assert_error(response, 413, "payload_too_large")
    assert upload.read_bytes == pytest.approx(MAX_BODY_BYTES_BY_ROUTE[route], abs=64 * KB)


@pytest.mark.parametrize(
    ("route", "field", "max_length"),
    [
        ("POST /orders", "assigneeIds", 1_000),
        ("POST /time-entries/submit-week", "entryIds", 1_000),
        ("POST /team/time/approve", "entryIds", 1_000),
        ("POST /erp/time-entries/return", "entryIds", 1_000),
        ("POST /progress", "photoUrls", 10),
    ],
)
async def test_list_over_its_limit_is_refused(client, scenario, route, field, max_length):
    body = build_sample_request(scenario, route).body
    body[field] = [uuid4() for _ in range(max_length + 1)]

    response = await send_changed_sample(client, scenario, route, body=body)

    assert f"at most {max_length} items" in response.json()["detail"]


@pytest.mark.parametrize(
    ("route", "max_count"),
    [
        ("PUT /erp/teams", 10_000),
        ("PUT /erp/users", 10_000),
        ("PUT /erp/machines", 10_000),
        ("PUT /erp/orders", 10_000),
        ("PUT /erp/rescue-points", 100_000),
    ],
)
async def test_too_many_records_are_refused_by_their_count(client, scenario, route, max_count):
    response = await send_changed_sample(client, scenario, route, body=[{}] * (max_count + 1))

    assert f"at most {max_count} items" in response.json()["detail"]


@pytest.mark.parametrize(
    "ring_lengths", [[20_001], [10_000, 10_001]], ids=["one ring", "sum of the rings"]
)
async def test_too_many_vertices_are_refused_before_any_is_validated(
    client, scenario, ring_lengths
):
    rings = [["not a position"] * length for length in ring_lengths]
    boundary = {"type": "MultiPolygon", "coordinates": [rings]}
    body = [{"number": scenario.order.number, "boundary": boundary}]

    response = await send_changed_sample(client, scenario, "PUT /erp/orders", body=body)

    assert "has 20001 vertices; the limit is 20000" in response.json()["detail"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_too_many_pixels_are_refused_by_the_image_header(client, scenario, image_format):
    header = build_image((5001, 5000), image_format, mode="L", color=0)[:1000]

    response = await send_changed_sample(client, scenario, "POST /media", files={"file": header})

    assert "more than 25000000 pixels" in response.json()["detail"]


async def read_close_code(reader):
    """Skips the frames before the close frame. Each is shorter than 126 bytes."""
    while True:
        first_byte, length = await reader.readexactly(2)
        payload = await reader.readexactly(length)
        if first_byte == 0x88:
            return int.from_bytes(payload[:2])


async def test_socket_message_over_64_kb_is_refused_by_its_frame_header(server_url):
    address = urlparse(server_url)
    reader, writer = await asyncio.open_connection(address.hostname, address.port)
    writer.write(WEBSOCKET_HANDSHAKE)
    await reader.readuntil(b"\r\n\r\n")

    # A masked text frame with a 64-bit length, whose payload never follows.
    writer.write(struct.pack("!BBQI", 0x81, 0xFF, 64 * KB + 1, 0))

    close_code = await asyncio.wait_for(read_close_code(reader), TIMEOUT_SECONDS)
    writer.close()
    assert close_code == WEBSOCKET_MESSAGE_TOO_BIG
