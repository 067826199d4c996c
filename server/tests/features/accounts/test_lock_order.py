from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.live_api import wait_until
from waylark.features.accounts.service import lock_user
from waylark.features.trips.access import lock_trip

BLOCKED_QUERY_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def count_blocked_queries(engine):
    with engine.connect() as connection:
        return connection.scalar(BLOCKED_QUERY_COUNT)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [("PATCH", "/account", {"displayName": "Sam O."}), ("POST", "/account/delete", {})],
)
def test_account_change_does_not_deadlock_with_an_import(
    traveler, trip_id, runtime, method, path, body
):
    # The transaction takes the locks of an import: the user, then the trip.
    with ThreadPoolExecutor(1) as executor, runtime.begin_transaction() as transaction:
        lock_user(transaction, traveler.id)
        request = executor.submit(traveler.send_request, method, path, json=body)
        wait_until(lambda: count_blocked_queries(runtime.engine))
        lock_trip(transaction, UUID(trip_id), traveler.id)

    assert request.result().status_code == 204
