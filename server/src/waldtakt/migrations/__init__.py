from alembic import command
from alembic.config import Config


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "waldtakt:migrations")
    return config


def upgrade_database() -> None:
    """Apply all pending migrations to the database of `DATABASE_URL`."""
    command.upgrade(build_alembic_config(), "head")
