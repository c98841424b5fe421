import pytest
from sqlalchemy import select

from tests.factories import create_order, fetch_all
from waldtakt.documents.models import Document


@pytest.fixture
def import_files(run_cli, tmp_path):
    async def run_import(contents_by_path):
        for path, content in contents_by_path.items():
            (tmp_path / path).parent.mkdir(parents=True, exist_ok=True)
            (tmp_path / path).write_text(content)
        return await run_cli("import", "documents", tmp_path)

    return run_import


async def test_second_import_counts_new_changed_and_same_files(import_files):
    await create_order(number="1")
    await import_files({"1/a.pdf": "a", "1/b.pdf": "b"})

    result = await import_files({"1/b.pdf": "changed", "1/Karten/c.pdf": "c"})

    assert result.stdout == "Documents: 1 created, 1 updated, 1 unchanged\n"


async def test_system_files_are_skipped(import_files):
    await create_order(number="1")

    await import_files({"1/a.pdf": "a", "1/Thumbs.db": "", "1/~$a.docx": "", ".DS_Store": ""})

    assert await fetch_all(select(Document.name)) == ["a.pdf"]


async def test_underscore_stands_for_the_slash_of_an_order_number(import_files):
    order = await create_order(number="2027/14")

    await import_files({"2027_14/a.pdf": "a"})

    assert await fetch_all(select(Document.order_id)) == [order.id]


@pytest.mark.parametrize(
    ("path", "cause"),
    [
        ("2/b.pdf", "no order has the number '2'"),
        ("b.pdf", "not in an order's subdirectory"),
        ("1/alt/a.pdf", "already has this name"),
    ],
)
async def test_misplaced_file_refuses_the_whole_directory(import_files, path, cause):
    await create_order(number="1")

    result = await import_files({"1/a.pdf": "a", path: "b"})

    assert cause in result.stderr
    assert await fetch_all(select(Document)) == []
