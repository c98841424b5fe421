from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.factories import create_order, create_user, fetch_all, sign_in
from tests.field_factories import create_message, create_photo, create_progress, end_assignment
from tests.images import build_exif, build_image, open_image
from waldtakt.media.models import Media
from waldtakt.media.routes import MAX_PHOTO_BYTES


async def upload_photo(client, user, content, media_id=None):
    return await client.post(
        "/media",
        data={"id": str(media_id or uuid4())},
        files={"file": ("photo.jpg", content, "image/jpeg")},
        headers=await sign_in(user),
    )


async def download_photo(client, user, url):
    return await client.get(url, headers=await sign_in(user))


async def test_upload_returns_the_url_of_the_client_id(client):
    media_id = uuid4()

    response = await upload_photo(client, await create_user(), build_image(), media_id)

    assert response.json() == {"url": f"/media/{media_id}"}


async def test_downloaded_photo_has_no_exif_location(client):
    user = await create_user()
    upload = await upload_photo(client, user, build_image(exif=build_exif()))

    response = await download_photo(client, user, upload.json()["url"])

    assert response.headers["content-type"] == "image/jpeg"
    assert not open_image(response.content).getexif()


async def test_replayed_upload_keeps_the_first_content(client):
    user, media_id = await create_user(), uuid4()
    await upload_photo(client, user, build_image((20, 10)), media_id)

    replay = await upload_photo(client, user, build_image((30, 30)), media_id)

    response = await download_photo(client, user, replay.json()["url"])
    assert open_image(response.content).size == (20, 10)


async def test_id_of_another_users_photo_is_a_conflict(client):
    media_id = uuid4()
    await upload_photo(client, await create_user(), build_image(), media_id)

    response = await upload_photo(client, await create_user(), build_image(), media_id)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_file_that_is_no_image_is_refused_and_not_recorded(client):
    response = await upload_photo(client, await create_user(), b"<html></html>")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")
    assert await fetch_all(select(Media)) == []


async def test_file_of_exactly_10_mb_is_accepted(client):
    content = build_image().ljust(MAX_PHOTO_BYTES, b"\0")

    response = await upload_photo(client, await create_user(), content)

    assert response.status_code == 200


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_file_over_10_mb_is_refused(client, excess_bytes):
    content = build_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    response = await upload_photo(client, await create_user(), content)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unused_photo_is_invisible_to_a_colleague(client):
    owner = await create_user()
    colleague = await create_user(team_id=owner.team_id)

    response = await download_photo(client, colleague, await create_photo(owner))

    assert response.status_code == 404


async def test_progress_photo_is_visible_to_the_current_crew_only(client):
    author, member, former_member, outsider = [await create_user() for _ in range(4)]
    order = await create_order(author, member, former_assignees=[former_member])
    await create_order(outsider)
    url = await create_photo(author)
    await create_progress(author, order, photoUrls=[url])

    responses = [
        await download_photo(client, user, url) for user in (member, former_member, outsider)
    ]

    assert [response.status_code for response in responses] == [200, 404, 404]


async def test_chat_photo_is_visible_to_current_members_only(client):
    sender, member, former_member, outsider = [await create_user() for _ in range(4)]
    order = await create_order(sender, member, former_member)
    url = await create_photo(sender)
    await create_message(sender, order.id, photoUrl=url)
    await end_assignment(former_member, order)

    responses = [
        await download_photo(client, user, url) for user in (member, former_member, outsider)
    ]

    assert [response.status_code for response in responses] == [200, 404, 404]
