"""Creates and removes a stack's PostgreSQL database and Redis keys."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import redis
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from dev.stack_settings import StackError, StackSettings
from waylark.core.database import create_database_engine
from waylark.core.migrations import migrate_database
from waylark.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


def get_database_url(database_name: str) -> str:
    url = make_url(StackSettings().database_url).set(database=database_name)
    return url.render_as_string(hide_password=False)


def has_database(database_name: str) -> bool:
    with _connect_to_postgresql() as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        return rows.fetchone() is not None


def create_database(database_name: str) -> None:
    statement = SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    with _connect_to_postgresql() as connection:
        connection.execute(statement.format(Identifier(database_name)))


def drop_database(database_name: str) -> None:
    statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_postgresql() as connection:
        connection.execute(statement.format(Identifier(database_name)))


def apply_migrations(database_url: str) -> None:
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    migrate_database(engine)
    engine.dispose()


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database, and drop it afterwards."""
    database_name = f"waylark_test_{uuid4().hex}"
    create_database(database_name)
    try:
        yield get_database_url(database_name)
    finally:
        drop_database(database_name)


def check_redis() -> None:
    try:
        with _connect_to_redis() as client:
            client.ping()
    except redis.RedisError as error:
        raise StackError(f"Start Redis, or set REDIS_URL in .env: {error}") from error


def delete_redis_keys(key_prefix: str) -> None:
    with _connect_to_redis() as client:
        for key in client.scan_iter(f"{key_prefix}:*", count=1000):
            client.delete(key)


def _connect_to_redis() -> redis.Redis:
    return redis.Redis.from_url(
        StackSettings().redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def _connect_to_postgresql() -> psycopg.Connection:
    url = make_url(StackSettings().database_url).set(drivername="postgresql")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise StackError(f"Start PostgreSQL, or set DATABASE_URL in .env: {cause}") from error
