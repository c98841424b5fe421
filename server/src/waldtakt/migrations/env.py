from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from waldtakt.config import get_settings
from waldtakt.database import Base, build_driver_url

# The routes import every model, which registers its table in `Base.metadata`.
import_module("waldtakt.main")

engine = create_engine(build_driver_url(get_settings().database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
