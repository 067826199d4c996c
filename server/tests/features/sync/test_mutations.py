from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.traveler import PLAN_DEFAULTS


@pytest.fixture
def plan_id(traveler, trip_id):
    return traveler.create_plan(trip_id, startTime="19:00")


@pytest.fixture
def companion(trip_id, add_companion):
    return add_companion(trip_id)


def send_delayed_edit(device, plan_id, fields, *, age, clock_offset=timedelta()):
    sent_at = device.clock.get_current_time() + clock_offset
    times = {"editedAt": (sent_at - age).isoformat(), "sentAt": sent_at.isoformat()}
    assert device.send_mutation("plans", "update", plan_id, fields, **times).status_code == 204


def test_concurrent_replays_create_one_plan(traveler, trip_id):
    mutation_id, plan_id = str(uuid4()), uuid4()

    def send_creation(_attempt):
        fields = PLAN_DEFAULTS | {"tripId": trip_id}
        return traveler.send_mutation("plans", "create", plan_id, fields, id=mutation_id)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(send_creation, range(4)))

    assert {response.status_code for response in responses} == {204}
    assert len(traveler.list_records("plans")) == 1


def test_replay_does_not_revert_a_later_edit(traveler, plan_id):
    mutation_id = str(uuid4())
    traveler.send_mutation("plans", "update", plan_id, {"title": "First"}, id=mutation_id)
    traveler.update_record("plans", plan_id, title="Second")

    traveler.send_mutation("plans", "update", plan_id, {"title": "First"}, id=mutation_id)

    assert traveler.get_record("plans", plan_id)["title"] == "Second"


def test_edits_to_different_fields_both_stay(traveler, companion, plan_id):
    companion.update_record("plans", plan_id, startTime="20:30")

    send_delayed_edit(traveler, plan_id, {"notes": "Window table"}, age=timedelta(hours=1))

    plan = traveler.get_record("plans", plan_id)
    assert (plan["startTime"], plan["notes"]) == ("20:30", "Window table")


@pytest.mark.parametrize("offset_hours", [-5, 0, 5])
def test_older_edit_loses_whatever_the_device_clock(traveler, companion, plan_id, offset_hours):
    companion.update_record("plans", plan_id, title="Newer")

    send_delayed_edit(
        traveler,
        plan_id,
        {"title": "Older"},
        age=timedelta(minutes=1),
        clock_offset=timedelta(hours=offset_hours),
    )

    assert traveler.get_record("plans", plan_id)["title"] == "Newer"


def test_newer_edit_from_a_slow_clock_wins(traveler, companion, plan_id, clock):
    companion.update_record("plans", plan_id, title="Older")
    clock.advance_time(minutes=5)

    send_delayed_edit(
        traveler,
        plan_id,
        {"title": "Newer"},
        age=timedelta(minutes=1),
        clock_offset=timedelta(hours=-5),
    )

    assert traveler.get_record("plans", plan_id)["title"] == "Newer"


def test_one_device_keeps_its_order_when_latency_swaps_corrected_times(traveler, plan_id):
    traveler.update_record("plans", plan_id, title="First")

    send_delayed_edit(traveler, plan_id, {"title": "Second"}, age=timedelta(seconds=2))

    assert traveler.get_record("plans", plan_id)["title"] == "Second"


def test_date_and_time_count_as_one_field(traveler, companion, plan_id):
    companion.update_record("plans", plan_id, startTime="20:30")

    send_delayed_edit(traveler, plan_id, {"date": "2027-05-16"}, age=timedelta(hours=1))

    assert traveler.get_record("plans", plan_id)["date"] == "2027-05-14"


def test_edit_to_a_deleted_plan_leaves_it_deleted(traveler, companion, plan_id):
    traveler.delete_record("plans", plan_id)

    companion.update_record("plans", plan_id, notes="Bring cash")

    assert traveler.list_records("plans") == []


def test_undo_restores_a_plan_with_edits_made_while_it_was_deleted(traveler, companion, plan_id):
    traveler.delete_record("plans", plan_id)
    companion.update_record("plans", plan_id, notes="Bring cash")

    traveler.update_record("plans", plan_id, deletedAt=None)

    assert traveler.get_record("plans", plan_id)["notes"] == "Bring cash"


def test_edit_notifies_exactly_the_members(traveler, companion, plan_id, create_traveler, runtime):
    create_traveler()
    runtime.change_publisher.user_ids.clear()

    traveler.update_record("plans", plan_id, notes="Bring cash")

    assert set(runtime.change_publisher.user_ids) == {traveler.id, companion.id}
