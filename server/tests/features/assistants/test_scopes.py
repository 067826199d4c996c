from tests.support.assistant import Assistant
from tests.support.traveler import HOTEL_FIELDS, PLAN_DEFAULTS


def test_write_scope_lists_only_its_own_trips(assistant, saved_trip, trip_id):
    result = assistant.call_tool("list_trips")

    assert [trip["id"] for trip in result["trips"]] == [saved_trip["id"]]
    assert result["includesAllTrips"] is False


def test_write_scope_does_not_see_another_connections_trip(traveler, saved_trip):
    assert Assistant(traveler).call_tool("list_trips")["trips"] == []


def test_write_scope_cannot_reach_the_travelers_trip(traveler, assistant, trip_id):
    plan_id = traveler.create_plan(trip_id)

    errors = [
        assistant.get_tool_error("get_trip", tripId=trip_id),
        assistant.get_tool_error("add_plans", tripId=trip_id, plans=[PLAN_DEFAULTS]),
        assistant.get_tool_error("update_trip", tripId=trip_id, changes={"name": "Porto"}),
        assistant.get_tool_error("update_plan", planId=plan_id, changes={"title": "Porto"}),
    ]

    assert all("not found" in error for error in errors)


def test_write_scope_does_not_see_plans_that_others_added(traveler, assistant, saved_trip):
    traveler.create_hotel(saved_trip["id"])

    assert assistant.call_tool("get_trip", tripId=saved_trip["id"]) == saved_trip


def test_write_scope_sees_only_the_details_that_it_wrote(traveler, assistant, saved_plan_id):
    changes = {"confirmationCode": "GUESS", "pricePaid": 12.5, "currency": "eur"}
    assistant.call_tool("update_plan", planId=saved_plan_id, changes=changes)
    traveler.update_record("plans", saved_plan_id, confirmationCode="K7Q2PL", notes="PIN 4711")

    plan = assistant.call_tool("update_plan", planId=saved_plan_id, changes={"seat": "3"})

    assert (plan["pricePaid"], plan["currency"], plan["seat"]) == ("12.50", "EUR", "3")
    assert plan.keys().isdisjoint({"confirmationCode", "notes"})


def test_moved_plan_stays_listed_without_its_new_trips_name(
    traveler, assistant, saved_trip, saved_plan_id, trip_id
):
    traveler.create_hotel(trip_id)
    traveler.update_record("trips", saved_trip["id"], mergedIntoTripId=trip_id)

    assert assistant.call_tool("list_trips")["trips"] == [{"id": trip_id, "planCount": 1}]
    trip = assistant.call_tool("get_trip", tripId=saved_trip["id"])
    assert [plan["id"] for plan in trip["plans"]] == [saved_plan_id]


def test_deleted_plan_cannot_be_changed(traveler, assistant, saved_plan_id):
    traveler.delete_record("plans", saved_plan_id)

    error = assistant.get_tool_error("update_plan", planId=saved_plan_id, changes={"title": "X"})

    assert "not found" in error


def test_read_scope_reads_the_travelers_plans(traveler, reading_assistant, trip_id):
    traveler.create_hotel(trip_id, confirmationCode="K7Q2PL")

    [plan] = reading_assistant.call_tool("get_trip", tripId=trip_id)["plans"]

    assert (plan["confirmationCode"], plan["isEditable"]) == ("K7Q2PL", False)


def test_dates_narrow_a_trip_to_the_overlapping_plans(traveler, reading_assistant, trip_id):
    traveler.create_hotel(trip_id)
    traveler.create_plan(trip_id, date="2027-05-14")
    traveler.create_plan(trip_id, date="2027-05-19")

    trip = reading_assistant.call_tool(
        "get_trip", tripId=trip_id, fromDate="2027-05-16", toDate="2027-05-17"
    )

    assert [plan["title"] for plan in trip["plans"]] == [HOTEL_FIELDS["title"]]


def test_read_scope_adds_to_the_travelers_trip(traveler, reading_assistant, trip_id):
    reading_assistant.call_tool("add_plans", tripId=trip_id, plans=[PLAN_DEFAULTS])

    assert [plan["tripId"] for plan in traveler.list_records("plans")] == [trip_id]


def test_read_scope_cannot_change_what_it_did_not_create(traveler, reading_assistant, trip_id):
    plan_id = traveler.create_hotel(trip_id)

    errors = [
        reading_assistant.get_tool_error("update_trip", tripId=trip_id, changes={"name": "X"}),
        reading_assistant.get_tool_error("update_plan", planId=plan_id, changes={"title": "X"}),
    ]

    assert all("only the traveler can change it" in error for error in errors)


def test_read_scope_does_not_reach_a_strangers_trip(create_traveler, reading_assistant):
    trip_id = create_traveler().create_trip()

    assert "not found" in reading_assistant.get_tool_error("get_trip", tripId=trip_id)


def test_removed_members_assistant_loses_its_plans(traveler, trip_id, add_companion):
    companion = add_companion(trip_id)
    assistant = Assistant(companion, can_read_trips=True)
    [plan] = assistant.call_tool("add_plans", tripId=trip_id, plans=[PLAN_DEFAULTS])["plans"]

    traveler.send_request("DELETE", f"/trips/{trip_id}/members/{companion.id}")

    assert assistant.call_tool("list_trips")["trips"] == []
    error = assistant.get_tool_error("update_plan", planId=plan["id"], changes={"title": "X"})
    assert "not found" in error
