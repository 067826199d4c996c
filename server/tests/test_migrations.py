from alembic import command
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from waylark.core.database import create_database_engine
from waylark.core.migrations import create_alembic_config, migrate_database
from waylark.core.settings import DatabaseSettings


def test_migrations_produce_the_schema_of_the_models(engine):
    """`check` raises, naming the difference, when a model has changed without a migration."""
    assert command.check(create_alembic_config(engine)) is None


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        migrate_database(engine)

        command.downgrade(create_alembic_config(engine), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
