from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from tests.support.locks import wait_for_blocked_query
from waylark.features.accounts.service import lock_user
from waylark.features.trips.access import lock_trip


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
        wait_for_blocked_query(runtime.engine)
        lock_trip(transaction, UUID(trip_id), traveler.id)

    assert request.result().status_code == 204
