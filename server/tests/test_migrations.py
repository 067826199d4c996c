from alembic import command
from sqlalchemy import inspect, text

from dev.databases import create_temporary_database
from waylark.core.database import create_database_engine
from waylark.core.migrations import create_alembic_config, migrate_database
from waylark.core.settings import DatabaseSettings

INSERT_USER = """
    INSERT INTO users (id, email, display_name, forwarding_alias, sender_emails, tier,
                       calendar_token, muted_push_categories, created_at)
    VALUES (gen_random_uuid(), 'sam@example.com', 'Sam', 'sam', '[]', 'free', 'token', '[]', now())
"""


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


def test_refresh_token_migration_keeps_linked_identities():
    with create_temporary_database() as database_url:
        engine = create_database_engine(DatabaseSettings(database_url=database_url))
        command.upgrade(create_alembic_config(engine), "0001")
        with engine.begin() as connection:
            connection.execute(text(INSERT_USER))
            connection.execute(
                text("INSERT INTO user_identities SELECT 'apple', 'sub-1', id, now() FROM users")
            )

        migrate_database(engine)

        with engine.connect() as connection:
            rows = connection.execute(text("SELECT subject, refresh_token FROM user_identities"))
            assert rows.all() == [("sub-1", None)]
        engine.dispose()
