from itertools import permutations

import pytest

from tests.support.parsed_plans import (
    FIRST_DATE,
    SECOND_DATE,
    THIRD_DATE,
    build_leg,
    build_stay,
    describe_legs,
    list_plans,
)
from waylark.features.email_parsing.result import CancelledCode

OUTBOUND = build_leg("BOS-LAX", 13, 100, price_paid="2400", currency="USD")
RETURN = build_leg("LAX-BOS", 20, 101)
CONNECTING_LEGS = [build_leg("BOS-ORD", 13, 1), build_leg("ORD-LAX", 13, 2, start_time="15:00")]


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_every_arrival_order_gives_the_same_booking(import_result, traveler, order):
    later_return = build_leg("LAX-BOS", 22, 205, price_paid="180", currency="USD")
    messages = [
        ([OUTBOUND, RETURN], {"sent_at": FIRST_DATE}),
        ([later_return], {"sent_at": SECOND_DATE, "is_change": True}),
        ([build_leg("LAX-BOS", 23, 307)], {"sent_at": THIRD_DATE, "is_change": True}),
    ]

    for plans, fields in (messages[index] for index in order):
        import_result(*plans, **fields)

    assert describe_legs(traveler) == ["BOS-LAX 13", "LAX-BOS 23"]
    assert [plan.get("pricePaid") for plan in list_plans(traveler)] == ["2400.00", None]
    [trip] = traveler.list_records("trips")
    assert (trip["startDate"], trip["endDate"]) == ("2027-05-13", "2027-05-23")


@pytest.mark.parametrize("order", [(0, 1), (1, 0), (0, 1, 0)], ids=str)
@pytest.mark.parametrize(
    ("new_legs", "expected"),
    [
        ([build_leg("BOS-LAX", 13, 9)], ["BOS-LAX 13"]),
        (
            [build_leg("BOS-DEN", 14, 7), build_leg("DEN-LAX", 14, 8, start_time="15:00")],
            ["BOS-DEN 14", "DEN-LAX 14"],
        ),
    ],
    ids=["nonstop", "other connection"],
)
def test_rerouting_replaces_the_journey(import_result, traveler, order, new_legs, expected):
    messages = [
        ([*CONNECTING_LEGS, RETURN], {"sent_at": FIRST_DATE}),
        (new_legs, {"sent_at": SECOND_DATE, "is_change": True}),
    ]

    for plans, fields in (messages[index] for index in order):
        import_result(*plans, **fields)

    assert describe_legs(traveler) == [*expected, "LAX-BOS 20"]


def test_change_to_one_connecting_leg_keeps_the_other(import_result, traveler):
    import_result(*CONNECTING_LEGS)

    import_result(build_leg("ORD-LAX", 13, 3, start_time="18:00"), is_change=True)

    assert describe_legs(traveler) == ["BOS-ORD 13", "ORD-LAX 13"]


def test_undated_original_does_not_replace_a_change(import_result, traveler):
    import_result(build_leg("BOS-LAX", 15, 100), is_change=True, sent_at=SECOND_DATE)

    import_result(OUTBOUND)

    assert describe_legs(traveler) == ["BOS-LAX 15"]


def test_code_matches_despite_case_and_separators(import_result, traveler):
    import_result(build_stay(confirmation_code="4012.345.ab"))

    import_result(build_stay(confirmation_code="4012 345 AB", end_date="2027-05-19"))

    assert [plan["endDate"] for plan in list_plans(traveler)] == ["2027-05-19"]


def test_same_code_at_another_provider_is_another_booking(import_result, traveler):
    import_result(build_stay())

    import_result(build_stay(title="The Langham", provider="Langham Hotels"))

    assert len(list_plans(traveler)) == 2


def test_airline_message_matches_a_booking_from_an_agency(import_result, traveler):
    import_result(build_leg("BOS-LAX", 13, 100, provider="Expedia"))

    import_result(build_leg("BOS-LAX", 14, 100), is_change=True)

    [plan] = list_plans(traveler)
    assert (plan["date"], plan["provider"]) == ("2027-05-14", "Expedia")


def test_two_hotels_under_one_itinerary_number_keep_their_prices(import_result, traveler):
    import_result(build_stay())

    import_result(
        build_stay(title="Porto Inn", date="2027-05-18", end_date="2027-05-20", price_paid="200")
    )

    assert [plan["pricePaid"] for plan in list_plans(traveler)] == ["600.00", "200.00"]


def test_booking_without_a_code_matches_on_name_and_start(import_result, traveler):
    import_result(build_stay(confirmation_code=None))

    email = import_result(build_stay(confirmation_code=None))

    assert (email["outcome"], len(list_plans(traveler))) == ("unchanged", 1)


def test_companion_plan_with_the_same_code_is_not_matched(
    import_result, traveler, trip_id, add_companion
):
    plan_id = add_companion(trip_id).create_hotel(trip_id, confirmationCode="88213")

    import_result(build_stay())

    assert "pricePaid" not in traveler.get_record("plans", plan_id)


def test_deleted_plan_is_imported_again(import_result, traveler):
    [plan_id] = import_result(build_stay())["planIds"]
    traveler.delete_record("plans", plan_id)

    assert import_result(build_stay())["outcome"] == "added"


def test_legs_added_by_hand_become_one_booking(import_result, traveler, trip_id):
    for route, date, number in (("BOS-LAX", "2027-05-13", "100"), ("LAX-BOS", "2027-05-20", "101")):
        airports = {"depAirport": route[:3], "arrAirport": route[4:]}
        traveler.create_flight(trip_id, date=date, endDate=date, flightNumber=number, **airports)

    import_result(OUTBOUND, RETURN)

    outbound, inbound = list_plans(traveler)
    assert outbound["bookingId"] == inbound["bookingId"]


def test_cancelled_leg_passes_the_price_to_the_remaining_one(import_result, traveler):
    import_result(OUTBOUND, RETURN)

    import_result(build_leg("BOS-LAX", 13, 100, status="cancelled"))

    assert describe_legs(traveler) == ["LAX-BOS 20"]
    assert list_plans(traveler)[1]["pricePaid"] == "2400.00"


def test_cancellation_of_a_flight_spares_its_replacement(import_result, traveler):
    import_result(OUTBOUND, sent_at=FIRST_DATE)
    import_result(build_leg("BOS-LAX", 13, 200), is_change=True, sent_at=SECOND_DATE)

    import_result(build_leg("BOS-LAX", 13, 100, status="cancelled"), sent_at=THIRD_DATE)

    assert describe_legs(traveler) == ["BOS-LAX 13"]


def test_leg_cancellation_applies_to_a_later_forward(import_result, traveler):
    import_result(build_leg("LAX-BOS", 20, 101, status="cancelled"), sent_at=SECOND_DATE)

    import_result(OUTBOUND, RETURN, sent_at=FIRST_DATE)

    assert describe_legs(traveler) == ["BOS-LAX 13"]


def test_unmatched_cancellation_creates_no_trip(import_result, traveler):
    email = import_result(build_stay(status="cancelled"))

    assert email["outcome"] == "unmatched_cancellation"
    assert traveler.list_records("trips") == []


def test_booking_reinstated_after_a_cancellation_is_flagged(import_result, traveler):
    import_result(OUTBOUND, sent_at=FIRST_DATE)
    import_result(cancelled_codes=[CancelledCode(confirmation_code="K7Q2PL")], sent_at=SECOND_DATE)

    import_result(OUTBOUND, sent_at=THIRD_DATE)

    [plan] = list_plans(traveler)
    assert (plan["status"], plan["reviewFields"]) == ("confirmed", ["status"])
