from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from waldtakt.database import Base, get_engine


async def test_migrations_match_the_models():
    async with get_engine().connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(
                MigrationContext.configure(sync_connection), Base.metadata
            )
        )

    assert differences == []
