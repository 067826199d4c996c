from alembic import context
from sqlmodel import SQLModel

import waylark.models  # noqa: F401
from waylark.core.database import create_database_engine
from waylark.core.settings import DatabaseSettings

# `waylark migrate` passes an engine. The `alembic` command reads DATABASE_URL.
engine = context.config.attributes.get("engine") or create_database_engine(DatabaseSettings())

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
