"""Tasks are used through their module: collecting a task would read the settings too early."""

import asyncio
import os
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select, update

from tests.factories import create_order, create_user, fetch_all, save
from tests.field_factories import (
    create_document,
    create_message,
    create_password_link,
    create_photo,
    create_progress,
)
from waldtakt import cleanup
from waldtakt.accounts.models import LoginSession
from waldtakt.accounts.password_tokens import PasswordToken
from waldtakt.celery_app import app as celery_app
from waldtakt.database import create_session, get_current_time
from waldtakt.documents.models import Document
from waldtakt.documents.service import store_document
from waldtakt.media.models import Media
from waldtakt.mutations import Mutation
from waldtakt.storage import get_file_path, get_pending_directory
from waldtakt.transactions import begin_transaction


@pytest.fixture
async def user():
    return await create_user()


async def subtract_days(column, days):
    async with begin_transaction() as session:
        await session.execute(update(column.class_).values({column: column - timedelta(days=days)}))


def set_pending_age(**age):
    timestamp = (get_current_time() - timedelta(**age)).timestamp()
    for path in get_pending_directory("documents").iterdir():
        os.utime(path, (timestamp, timestamp))


def get_photo_path(url):
    return get_file_path("media", UUID(url.removeprefix("/media/")))


def test_beat_schedules_the_cleanup_task():
    assert celery_app.conf.beat_schedule["cleanup"]["task"] == cleanup.run_cleanup.name


async def test_only_expired_sessions_are_deleted(user):
    now = get_current_time()
    await save(LoginSession(user_id=user.id, expires_at=now - timedelta(minutes=1)))
    valid = await save(LoginSession(user_id=user.id, expires_at=now + timedelta(hours=1)))

    await asyncio.to_thread(cleanup.run_cleanup)

    assert await fetch_all(select(LoginSession.id)) == [valid.id]


async def test_only_expired_links_are_deleted(client, user):
    await create_password_link(user, lifetime=timedelta(minutes=-1))
    valid_link = await create_password_link(user)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert len(await fetch_all(select(PasswordToken))) == 1
    assert (await client.get(valid_link)).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
async def test_mutation_id_is_kept_for_90_days(user, age_days, expected_count):
    await save(Mutation(user_id=user.id, id=uuid4()))
    await subtract_days(Mutation.created_at, age_days)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert len(await fetch_all(select(Mutation))) == expected_count


@pytest.mark.parametrize(("age_days", "is_kept"), [(89, True), (91, False)])
async def test_unused_upload_is_kept_for_90_days(user, age_days, is_kept):
    url = await create_photo(user)
    await subtract_days(Media.created_at, age_days)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert bool(await fetch_all(select(Media))) == is_kept
    assert get_photo_path(url).exists() == is_kept


async def test_old_photos_survive_only_in_progress_and_chat(user):
    order = await create_order(user)
    urls = [await create_photo(user) for _ in range(3)]
    await create_progress(user, order, photoUrls=[urls[0]])
    await create_message(user, order.id, photoUrl=urls[1])
    await subtract_days(Media.created_at, 400)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert [get_photo_path(url).exists() for url in urls] == [True, True, False]


async def test_replaced_document_is_deleted_and_the_current_one_kept():
    order = await create_order()
    documents = [await create_document(order, content=content) for content in (b"old", b"new")]
    await subtract_days(Document.uploaded_at, 400)
    await subtract_days(Document.replaced_at, 91)

    await asyncio.to_thread(cleanup.run_cleanup)

    paths = [get_file_path("documents", document.id) for document in documents]
    assert [path.exists() for path in paths] == [False, True]


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
async def test_file_of_a_rolled_back_transaction_is_kept_for_a_day(age_hours, is_kept):
    order = await create_order()
    async with create_session() as session:
        stored = await store_document(session, order.id, "Hiebsplan.pdf", BytesIO(b"plan"))
        path = get_file_path("documents", stored.document.id)
    set_pending_age(hours=age_hours)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert path.exists() == is_kept


async def test_committed_file_outlives_the_pending_directorys_content():
    document = await create_document(await create_order())
    (get_pending_directory("documents") / "interrupted.tmp").write_bytes(b"%PDF")
    set_pending_age(days=2)

    await asyncio.to_thread(cleanup.run_cleanup)

    assert get_file_path("documents", document.id).exists()
    assert list(get_pending_directory("documents").iterdir()) == []


async def test_unmarked_file_survives_a_database_without_its_record():
    path = get_file_path("documents", uuid4())
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"plan")
    os.utime(path, (0, 0))

    await asyncio.to_thread(cleanup.run_cleanup)

    assert path.exists()
