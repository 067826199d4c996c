from sqlalchemy import text

from tests.support.live_api import wait_until

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def wait_for_blocked_query(engine):
    def count_blocked_queries():
        with engine.connect() as connection:
            return connection.scalar(BLOCKED_QUERY_COUNT)

    wait_until(count_blocked_queries)
