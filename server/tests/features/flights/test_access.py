"""Who receives a flight's data, as plans, members and tiers change."""

from uuid import UUID

import pytest
from sqlmodel import delete

from waylark.features.plans.queries import list_trip_plans
from waylark.models.trips import TripMember
from waylark.models.users import Tier


def list_flight_records(traveler):
    changes = traveler.pull_changes()
    return changes["flightStatuses"] + changes["flightEvents"]


@pytest.fixture
def early_plan_id(set_time, request):
    set_time(days=-20)
    return request.getfixturevalue("plan_id")


def test_every_member_gets_day_of_travel_alerts(
    plan_id, traveler, trip_id, add_companion, send_message
):
    companion = add_companion(trip_id)

    send_message("cancelled")

    for member in (traveler, companion):
        assert [event["kind"] for event in member.list_records("flightEvents")] == ["cancellation"]


def test_earlier_events_reach_only_pro_members(
    early_plan_id, traveler, trip_id, add_companion, send_message, list_pushes
):
    companion = add_companion(trip_id, tier=Tier.PRO)

    send_message(shift=120)

    assert [event["kind"] for event in companion.list_records("flightEvents")] == [
        "schedule_change"
    ]
    assert list_flight_records(traveler) == []
    assert list_pushes() == []


def test_free_member_learns_the_current_schedule_when_the_window_opens(
    early_plan_id, trip_id, add_companion, send_message, set_time, run_polls, list_pushes
):
    add_companion(trip_id, tier=Tier.PRO)
    send_message(shift=60)
    send_message(shift=120)
    set_time(hours=-24)

    run_polls()

    assert [title for title, _ in list_pushes()] == ["Now departs 2h later"]


def test_delay_risk_reaches_only_pro_members(get_status, trip_id, add_companion):
    companion = add_companion(trip_id, tier=Tier.PRO)

    assert 0 < get_status(companion)["delayRiskPct"] < 100
    assert get_status().keys().isdisjoint({"delayRiskPct", "delayRiskReason"})


def test_upgrade_starts_tracking_at_once(early_plan_id, traveler, set_tier, get_status):
    set_tier(Tier.PRO)

    assert "delayRiskPct" in get_status()


def test_downgrade_withdraws_the_status_and_keeps_past_events(
    early_plan_id, traveler, set_tier, send_message
):
    set_tier(Tier.PRO)
    send_message(shift=120)

    set_tier(Tier.FREE)

    assert traveler.list_records("flightStatuses") == []
    assert len(traveler.list_records("flightEvents")) == 1


def test_removed_member_loses_the_status_and_events(
    plan_id, trip_id, add_companion, send_message, runtime
):
    companion = add_companion(trip_id)
    send_message("cancelled")

    with runtime.begin_transaction() as transaction:
        transaction.session.exec(delete(TripMember).where(TripMember.user_id == companion.id))
        transaction.mark_plans_changed(list_trip_plans(transaction, UUID(trip_id)))

    assert list_flight_records(companion) == []


def test_cancelled_booking_gets_no_more_alerts(plan_id, traveler, send_message, list_pushes):
    traveler.update_record("plans", plan_id, status="cancelled")

    send_message("delayed", delay=45)

    assert list_pushes() == []
    assert list_flight_records(traveler) == []


def test_deleted_trip_stops_tracking(plan_id, traveler, trip_id, send_message):
    send_message(dep={"gate": "A5"})

    traveler.delete_record("trips", trip_id)

    assert list_flight_records(traveler) == []


def test_moved_flight_drops_its_gate_estimates_and_alerts(
    plan_id, traveler, set_tier, send_message, get_status
):
    set_tier(Tier.PRO)
    send_message("delayed", delay=45, dep={"gate": "A5"})

    traveler.update_record("plans", plan_id, date="2027-05-20", endDate="2027-05-20")

    assert get_status().keys().isdisjoint({"status", "gate", "estDep", "estArr"})
    assert traveler.list_records("flightEvents") == []


def test_undo_restores_the_status_without_a_second_push(
    plan_id, traveler, send_message, get_status, list_pushes, run_tasks
):
    send_message(dep={"gate": "A5"})
    traveler.delete_record("plans", plan_id)

    traveler.update_record("plans", plan_id, deletedAt=None)
    run_tasks()

    assert get_status()["gate"] == "A5"
    assert len(list_pushes()) == 1


def test_unrelated_edit_changes_no_flight_record(plan_id, traveler, send_message):
    send_message("delayed", delay=45)
    before = traveler.pull_changes()

    traveler.update_record("plans", plan_id, notes="Aisle seat")

    changes = traveler.pull_changes(since=before)
    assert changes["flightStatuses"] == changes["flightEvents"] == []


def test_plan_that_is_no_longer_a_flight_loses_its_status_and_events(
    plan_id, traveler, send_message
):
    send_message("cancelled")

    traveler.update_record("plans", plan_id, type="train")

    assert list_flight_records(traveler) == []
