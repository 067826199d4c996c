import pytest

from tests.support.parsed_plans import build_leg, build_stay, describe_trips, list_plans
from waylark.features.accounts.service import get_user
from waylark.features.auth.password_changes import claim_unverified_account
from waylark.features.email_parsing.result import ParsedPlan

DINNER = ParsedPlan(type="restaurant", title="Taberna", date="2027-05-15", start_time="20:00")


@pytest.mark.parametrize(
    ("plans", "expected"),
    [
        ([build_leg("BOS-ORD", 13, 1), build_leg("ORD-SEA", 13, 2, start_time="15:00")], "Seattle"),
        ([build_leg("BOS-SEA", 13, 1), build_leg("SEA-BOS", 13, 2, start_time="20:00")], "Seattle"),
        (
            [build_leg("BOS-LIS", 1, 1), build_leg("LIS-MAD", 3, 2), build_leg("MAD-BOS", 9, 3)],
            "Madrid",
        ),
        ([DINNER], "Taberna"),
    ],
    ids=["one way", "day trip", "multi-city", "no place"],
)
def test_new_trip_is_named_after_the_longest_stay(import_result, traveler, plans, expected):
    import_result(*plans)

    assert [trip["name"] for trip in traveler.list_records("trips")] == [expected]


def test_booking_joins_and_extends_the_trip_that_it_overlaps_most(import_result, traveler):
    traveler.create_trip(name="Porto", startDate="2027-05-10", endDate="2027-05-14")
    trip_id = traveler.create_trip(name="Lisbon", startDate="2027-05-15", endDate="2027-05-17")

    import_result(build_stay())

    assert list_plans(traveler)[0]["tripId"] == trip_id
    assert describe_trips(traveler)[0] == ("Lisbon", "2027-05-14", "2027-05-18")


def test_trip_without_an_end_date_ends_with_its_last_plan(import_result, traveler):
    trip_id = traveler.create_trip(name="Spring", startDate="2027-04-10", endDate=None)
    traveler.create_plan(trip_id, date="2027-04-12")

    import_result(build_stay())

    assert len(describe_trips(traveler)) == 2


def test_moved_booking_keeps_the_dates_that_the_traveler_chose(import_result, traveler):
    traveler.create_trip(startDate="2027-05-10", endDate="2027-05-20")
    import_result(build_stay())

    import_result(build_stay(date="2027-05-19", end_date="2027-05-23"), is_change=True)

    assert describe_trips(traveler) == [("Lisbon", "2027-05-10", "2027-05-23")]


def test_change_follows_a_booking_into_another_users_trip(
    import_result, traveler, trip_id, add_companion
):
    companion = add_companion(trip_id)
    outbound = build_leg("BOS-LIS", 13, 1)
    [plan_id] = import_result(outbound, importer=companion)["planIds"]
    companion.update_record("plans", plan_id, tripId=trip_id)

    import_result(outbound, build_leg("LIS-BOS", 25, 2), importer=companion, is_change=True)

    assert len(traveler.list_records("plans")) == 2
    assert describe_trips(traveler) == [("Lisbon", "2027-05-13", "2027-05-20")]


def test_unknown_zone_comes_from_the_nearest_plan_and_is_flagged(import_result, traveler):
    import_result(build_leg("BOS-LIS", 13, 1), build_leg("LIS-BOS", 20, 2))

    import_result(DINNER)

    dinner = list_plans(traveler)[1]
    assert (dinner["timezone"], dinner["reviewFields"]) == ("Europe/Lisbon", ["timezone"])


def test_booking_past_a_trip_limit_fails_without_a_partial_trip(import_result, traveler):
    email = import_result(build_stay(end_date="2031-05-18"))

    assert email["failure"] == "trip_limit"
    assert traveler.list_records("trips") == []


def test_name_that_the_traveler_chose_is_never_replaced(import_result, traveler):
    import_result(build_leg("LIS-BOS", 20, 2))
    traveler.update_record("trips", traveler.list_records("trips")[0]["id"], name="Honeymoon")

    import_result(build_leg("BOS-LIS", 13, 1), build_leg("LIS-BOS", 20, 2))

    assert describe_trips(traveler) == [("Honeymoon", "2027-05-13", "2027-05-20")]


def test_booking_does_not_join_a_trip_shared_before_the_account_was_claimed(
    import_result, traveler, trip_id, add_companion, runtime, clock
):
    companion = add_companion(trip_id)
    clock.advance_time(days=1)
    with runtime.begin_transaction() as transaction:
        claim_unverified_account(transaction, get_user(transaction, traveler.id))

    import_result(build_leg("BOS-LIS", 13, 1))

    assert (len(traveler.list_records("plans")), companion.list_records("plans")) == (1, [])
