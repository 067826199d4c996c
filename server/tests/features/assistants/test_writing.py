from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event

from tests.support.assistant import Assistant
from tests.support.traveler import HOTEL_FIELDS, PLAN_DEFAULTS, TRIP_DEFAULTS

FLIGHT = {
    "type": "flight",
    "title": "Tokyo to Seattle",
    "depAirport": "NRT",
    "arrAirport": "SEA",
    "date": "2027-05-13",
    "startTime": "17:30",
    "endTime": "09:25",
}


def create_plan(assistant, fields, **arguments):
    trip = assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=[fields], **arguments)
    return trip["plans"][0]


def test_trip_and_plans_have_the_assistant_source(traveler, saved_trip):
    records = traveler.pull_changes()

    assert [item["source"] for item in records["trips"] + records["plans"]] == ["assistant"] * 2


def test_airports_supply_the_zones(traveler, assistant):
    plan = create_plan(assistant, FLIGHT, timezone="Europe/Lisbon")

    record = traveler.get_record("plans", plan["id"])
    assert record["startsAt"] == "2027-05-13T08:30:00Z"
    assert record["endsAt"] == "2027-05-13T16:25:00Z"


def test_default_zone_does_not_stand_in_for_an_unknown_airport(assistant):
    plans = [FLIGHT | {"depAirport": "QQQ"}]

    error = assistant.get_tool_error("create_trip", trip=TRIP_DEFAULTS, plans=plans, timezone="UTC")

    assert "plans.0.depAirport" in error


def test_default_zone_applies_to_a_plan_without_one(assistant):
    plan = create_plan(assistant, HOTEL_FIELDS, timezone="Europe/Lisbon")

    assert plan["timezone"] == "Europe/Lisbon"


@pytest.mark.parametrize(
    "fields",
    [
        {"flightNumber": "tp 0217"},
        {"flightNumber": "TP217", "carrierCode": "TP"},
        {"flightNumber": 217, "carrierCode": "TP"},
    ],
)
def test_flight_number_is_accepted_as_assistants_write_it(assistant, fields):
    plan = create_plan(assistant, FLIGHT | fields)

    assert (plan["carrierCode"], plan["flightNumber"]) == ("TP", "217")


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        (HOTEL_FIELDS, "plans.1.timezone: a value is required"),
        (FLIGHT | {"arrAirport": "QQQ"}, "plans.1.arrAirport: QQQ is not a known airport"),
        (FLIGHT | {"endTime": "00:10"}, "set endDate"),
        (FLIGHT | {"date": "2027-02-31"}, "plans.1.date"),
        (FLIGHT | {"pricePaid": 300}, "plans.1.currency"),
        (FLIGHT | {"gate": "12"}, "plans.1.gate"),
    ],
)
def test_invalid_plan_is_named_and_nothing_is_saved(traveler, assistant, fields, expected_text):
    error = assistant.get_tool_error(
        "create_trip", trip=TRIP_DEFAULTS, plans=[PLAN_DEFAULTS, fields]
    )

    assert expected_text in error
    assert traveler.list_records("trips") == []


def test_legs_with_one_code_are_one_booking(traveler, assistant):
    outbound = FLIGHT | {"confirmationCode": "K7Q2PL", "pricePaid": "900", "currency": "USD"}

    assistant.call_tool(
        "create_trip", trip=TRIP_DEFAULTS, plans=[outbound, outbound | {"date": "2027-05-20"}]
    )

    legs = traveler.list_records("plans")
    assert legs[0]["bookingId"] == legs[1]["bookingId"]
    assert [leg["pricePaid"] for leg in legs if "pricePaid" in leg] == ["900.00"]


def test_call_that_exceeds_a_trip_limit_saves_nothing(traveler, assistant, saved_trip):
    plans = [FLIGHT, PLAN_DEFAULTS | {"date": "2030-01-01"}]

    error = assistant.get_tool_error("add_plans", tripId=saved_trip["id"], plans=plans)

    assert "limited to 2 years" in error
    assert len(traveler.list_records("plans")) == 1


def test_too_many_plans_in_one_call_are_refused_with_the_limit(assistant):
    error = assistant.get_tool_error("create_trip", trip=TRIP_DEFAULTS, plans=[FLIGHT] * 101)

    assert "at most 100" in error


def test_long_trip_is_read_in_pages(assistant, saved_trip):
    plans = [PLAN_DEFAULTS | {"title": f"Stop {index}"} for index in range(100)]
    assistant.call_tool("add_plans", tripId=saved_trip["id"], plans=plans)

    first_page = assistant.call_tool("get_trip", tripId=saved_trip["id"])
    last_page = assistant.call_tool(
        "get_trip", tripId=saved_trip["id"], offset=first_page["nextOffset"]
    )

    assert len(first_page["plans"]) == 100
    assert [plan["title"] for plan in last_page["plans"]] == ["Stop 99"]
    assert "nextOffset" not in last_page


def test_query_count_does_not_grow_with_the_plan_count(assistant, saved_trip, engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    def count_statements(plan_count):
        statements.clear()
        plans = [PLAN_DEFAULTS | {"title": f"{index}/{plan_count}"} for index in range(plan_count)]
        assistant.call_tool("add_plans", tripId=saved_trip["id"], plans=plans)
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    statement_counts = count_statements(2), count_statements(40)
    event.remove(engine, "before_cursor_execute", record_statement)

    assert statement_counts[0] == statement_counts[1]


def test_untimed_plans_keep_the_order_given(assistant):
    titles = ["Tram 28", "Castle", "Alfama"]
    plans = [PLAN_DEFAULTS | {"title": title} for title in titles]

    trip = assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=plans)

    assert [plan["title"] for plan in trip["plans"]] == titles


@pytest.mark.parametrize(("code", "watch_count"), [(None, 0), ("K7Q2PL", 1)])
def test_only_a_plan_with_a_code_is_watched(pro_traveler, code, watch_count):
    fields = {"confirmationCode": code, "pricePaid": "200", "currency": "EUR"}

    create_plan(Assistant(pro_traveler), HOTEL_FIELDS | fields, timezone="Europe/Lisbon")

    watches = pro_traveler.list_records("priceWatches")
    assert [watch["status"] for watch in watches].count("watching") == watch_count


def test_repeated_create_trip_returns_the_same_records(assistant, saved_trip):
    trip = assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=[PLAN_DEFAULTS])

    assert trip == saved_trip


def test_concurrent_retries_create_one_trip(traveler, assistant):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: create_plan(assistant, FLIGHT), range(4)))

    records = traveler.pull_changes()
    assert (len(records["trips"]), len(records["plans"])) == (1, 1)


def test_repeated_add_plans_creates_no_duplicate(traveler, assistant, saved_trip):
    for _ in range(2):
        assistant.call_tool("add_plans", tripId=saved_trip["id"], plans=[FLIGHT])

    assert len(traveler.list_records("plans")) == 2


def test_retry_keeps_the_travelers_edit(traveler, assistant, saved_plan_id):
    traveler.update_record("plans", saved_plan_id, title="Tram 12")

    create_plan(assistant, PLAN_DEFAULTS)

    assert [plan["title"] for plan in traveler.list_records("plans")] == ["Tram 12"]


def test_deleted_trip_can_be_created_again(traveler, assistant, saved_trip):
    traveler.delete_record("trips", saved_trip["id"])

    trip = assistant.call_tool("create_trip", trip=TRIP_DEFAULTS, plans=[PLAN_DEFAULTS])

    assert [record["id"] for record in traveler.list_records("trips")] == [trip["id"]]


def test_update_trip_changes_only_the_given_fields(assistant, saved_trip):
    trip = assistant.call_tool("update_trip", tripId=saved_trip["id"], changes={"name": "Porto"})

    assert (trip["name"], trip["endDate"]) == ("Porto", "2027-05-20")


def test_new_date_keeps_the_duration(assistant):
    stay = create_plan(assistant, HOTEL_FIELDS, timezone="Europe/Lisbon")

    plan = assistant.call_tool("update_plan", planId=stay["id"], changes={"date": "2027-05-12"})

    assert plan["endDate"] == "2027-05-16"


def test_new_airport_changes_the_zone(assistant):
    flight = create_plan(assistant, FLIGHT)

    plan = assistant.call_tool("update_plan", planId=flight["id"], changes={"arrAirport": "DEN"})

    assert plan["endTimezone"] == "America/Denver"


@pytest.mark.parametrize("empty_value", [None, "", "  "])
def test_empty_value_clears_nothing(traveler, assistant, saved_plan_id, empty_value):
    traveler.update_record("plans", saved_plan_id, notes="Board at Martim Moniz")

    assistant.call_tool("update_plan", planId=saved_plan_id, changes={"notes": empty_value})

    assert traveler.get_record("plans", saved_plan_id)["notes"] == "Board at Martim Moniz"


@pytest.mark.parametrize("field_name", ["deletedAt", "deleted_at", "tripId", "mergedIntoTripId"])
def test_fields_that_remove_a_record_are_refused(assistant, saved_trip, saved_plan_id, field_name):
    changes = {field_name: "2027-04-01T12:00:00Z"}

    plan_error = assistant.get_tool_error("update_plan", planId=saved_plan_id, changes=changes)
    trip_error = assistant.get_tool_error("update_trip", tripId=saved_trip["id"], changes=changes)

    assert "Extra inputs are not permitted" in plan_error
    assert "Extra inputs are not permitted" in trip_error
