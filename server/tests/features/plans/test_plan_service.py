from uuid import uuid4

import pytest

from waylark.models.plans import PlanType


@pytest.fixture
def leg_ids(traveler, trip_id):
    booking_id = str(uuid4())
    return (
        traveler.create_flight(trip_id, bookingId=booking_id, pricePaid="300", currency="USD"),
        traveler.create_flight(
            trip_id, bookingId=booking_id, date="2027-05-20", endDate="2027-05-20"
        ),
    )


def get_prices(traveler):
    return {
        plan["id"]: plan["pricePaid"]
        for plan in traveler.list_records("plans")
        if "pricePaid" in plan
    }


@pytest.mark.parametrize("fields", [{"status": "cancelled"}, {"deletedAt": "2027-04-01T12:00:00Z"}])
def test_price_moves_to_the_next_leg_when_the_first_ends(traveler, leg_ids, fields):
    traveler.update_record("plans", leg_ids[0], **fields)

    assert get_prices(traveler) == {leg_ids[1]: "300.00"}


def test_price_returns_to_the_first_leg_after_undo(traveler, leg_ids):
    traveler.delete_record("plans", leg_ids[0])

    traveler.update_record("plans", leg_ids[0], deletedAt=None)

    assert get_prices(traveler) == {leg_ids[0]: "300.00"}


def test_price_entered_on_a_later_leg_replaces_the_total(traveler, leg_ids):
    traveler.update_record("plans", leg_ids[1], pricePaid="420", currency="USD")

    assert get_prices(traveler) == {leg_ids[0]: "420.00"}


@pytest.mark.parametrize("plan_type", list(PlanType))
def test_companion_adds_a_plan_of_each_type(traveler, trip_id, add_companion, plan_type):
    plan_id = add_companion(trip_id).create_plan(trip_id, type=plan_type)

    assert traveler.get_record("plans", plan_id)["type"] == plan_type


def test_companion_cannot_move_the_owners_plan(traveler, trip_id, add_companion):
    plan_id = traveler.create_plan(trip_id)
    companion = add_companion(trip_id)

    response = companion.send_mutation(
        "plans", "update", plan_id, {"tripId": companion.create_trip()}
    )

    assert response.json()["code"] == "move_not_allowed"


def test_companion_moves_their_own_plan(traveler, trip_id, add_companion):
    companion = add_companion(trip_id)
    plan_id = companion.create_plan(trip_id)

    companion.update_record("plans", plan_id, tripId=companion.create_trip())

    assert traveler.list_records("plans") == []


def test_plan_cannot_move_into_a_strangers_trip(traveler, trip_id, create_traveler):
    plan_id = traveler.create_plan(trip_id)
    other_trip_id = create_traveler().create_trip()

    response = traveler.send_mutation("plans", "update", plan_id, {"tripId": other_trip_id})

    assert response.status_code == 404


def test_move_cannot_take_a_private_file_from_its_owner(traveler, trip_id, add_companion):
    plan_id = traveler.create_plan(trip_id)
    add_companion(trip_id).upload_attachment(plan_id, kind="visa")

    response = traveler.send_mutation(
        "plans", "update", plan_id, {"tripId": traveler.create_trip()}
    )

    assert response.json()["code"] == "has_private_files"
