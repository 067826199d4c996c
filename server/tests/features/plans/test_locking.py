from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from tests.support.locks import wait_for_blocked_query
from waylark.features.plans.schemas import PlanChanges
from waylark.features.plans.service import update_plan
from waylark.features.sync.conflicts import Edit


def send_edit_while_locked(runtime, traveler, plan_id, *, first_changes, second_fields):
    """Send `second_fields` while the transaction of `first_changes` holds the trip's lock."""
    with ThreadPoolExecutor(1) as executor, runtime.begin_transaction() as transaction:
        update_plan(transaction, Edit(traveler.id, transaction.now), UUID(plan_id), first_changes)
        request = executor.submit(traveler.send_mutation, "plans", "update", plan_id, second_fields)
        wait_for_blocked_query(runtime.engine)
    return request.result()


def test_edit_that_waited_for_the_lock_builds_on_the_earlier_edit(runtime, traveler, trip_id):
    plan_id = traveler.create_plan(trip_id, date="2027-05-14", startTime="09:00")

    send_edit_while_locked(
        runtime,
        traveler,
        plan_id,
        first_changes=PlanChanges(date="2027-05-16"),
        second_fields={"startTime": "10:00"},
    )

    assert traveler.get_record("plans", plan_id)["startsAt"] == "2027-05-16T09:00:00Z"


def test_edit_that_waited_for_the_lock_follows_a_moved_plan(runtime, traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    other_trip_id = traveler.create_trip(name="Porto")
    # With the version of its first trip, the plan would be older than what the device knows.
    for _ in range(5):
        traveler.create_plan(other_trip_id)
    known_state = traveler.pull_changes()

    send_edit_while_locked(
        runtime,
        traveler,
        plan_id,
        first_changes=PlanChanges(trip_id=other_trip_id),
        second_fields={"title": "Port tasting"},
    )

    [plan] = traveler.pull_changes(known_state)["plans"]
    assert (plan["tripId"], plan["title"]) == (other_trip_id, "Port tasting")
