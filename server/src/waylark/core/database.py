from sqlalchemy import Engine, create_engine, make_url

from waylark.core.settings import DatabaseSettings


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # There is no ping before each use: after a restart of PostgreSQL, one request gets a 503
        # and the whole pool reconnects. Recycling avoids connections that a firewall has dropped.
        pool_recycle=240,
        # Statement parameters hold travelers' data, which must not reach logs in an exception.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC", "connect_timeout": 5},
    )
