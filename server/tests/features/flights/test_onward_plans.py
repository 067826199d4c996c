import pytest

from dev.flight_messages import deliver_message

CHICAGO = {"date": "2027-05-13", "timezone": "America/Chicago"}
CONNECTION = CHICAGO | {
    "title": "Chicago to Denver",
    "flightNumber": "88",
    "depAirport": "ORD",
    "arrAirport": "DEN",
    "startTime": "13:00",
    "endTime": "14:40",
    "endTimezone": "America/Denver",
}


def list_affected_ids(status):
    return [affected["planId"] for affected in status["affectedPlans"]]


@pytest.mark.parametrize(
    ("plan_type", "start_time", "is_affected"),
    [
        ("car", "12:45", True),
        ("car", "13:05", False),
        ("train", "13:30", True),
        ("restaurant", "14:00", True),
        ("restaurant", "19:00", False),
        ("restaurant", "08:00", False),
        ("hotel", "12:45", False),
        ("activity", None, False),
    ],
)
def test_delay_affects_a_plan_without_enough_transfer_time(
    traveler, trip_id, get_status, send_message, plan_type, start_time, is_affected
):
    onward_id = traveler.create_plan(trip_id, type=plan_type, startTime=start_time, **CHICAGO)

    send_message("delayed", delay=45)

    assert (onward_id in list_affected_ids(get_status())) is is_affected


def test_punctual_flight_affects_nothing(traveler, trip_id, get_status, send_message):
    traveler.create_plan(trip_id, type="car", startTime="12:00", **CHICAGO)

    send_message(delay=5)

    assert get_status()["affectedPlans"] == []


def test_margin_is_the_time_from_landing(traveler, trip_id, get_status, send_message):
    traveler.create_flight(trip_id, **CONNECTION)

    send_message("delayed", delay=80)

    assert get_status()["affectedPlans"][0]["marginMinutes"] == -10


def test_connection_that_is_also_delayed_is_not_at_risk(
    traveler, trip_id, get_status, send_message, fake_store, runtime, run_tasks
):
    traveler.create_flight(trip_id, **CONNECTION)
    departure = {"iata": "ORD", "est": "2027-05-13T15:00"}
    deliver_message(runtime, fake_store, {"flight": "DL88", "date": "2027-05-13", "dep": departure})
    run_tasks()

    send_message("delayed", delay=80)

    assert get_status()["affectedPlans"] == []


def test_companions_flight_from_another_city_is_not_affected(
    traveler, trip_id, get_status, send_message
):
    traveler.create_flight(trip_id, **CONNECTION | {"depAirport": "DFW"})

    send_message("delayed", delay=80)

    assert get_status()["affectedPlans"] == []


def test_cancellation_affects_every_plan_that_follows(traveler, trip_id, get_status, send_message):
    dinner_id = traveler.create_plan(trip_id, type="restaurant", startTime="19:00", **CHICAGO)

    send_message("cancelled")

    assert list_affected_ids(get_status()) == [dinner_id]


def test_push_names_the_plan_without_its_code_or_phone(
    traveler, trip_id, plan_id, send_message, list_pushes
):
    fields = {"title": "Hertz {time}", "confirmationCode": "H123", "phoneNumber": "+1 555 0100"}
    traveler.create_plan(trip_id, type="car", startTime="12:45", **CHICAGO, **fields)

    send_message("delayed", delay=45)

    assert list_pushes() == [
        ("Delayed 45m", "DL 2354 now departs at 10:45 AM. At risk: Hertz {time}.")
    ]


def test_next_leg_is_the_connection(traveler, trip_id, get_status, send_message):
    connection_id = traveler.create_flight(trip_id, **CONNECTION)

    send_message("landed")

    assert get_status()["connectionPlanId"] == connection_id


def test_return_leg_of_a_day_trip_is_not_a_connection(traveler, trip_id, get_status, send_message):
    traveler.create_flight(trip_id, **CONNECTION | {"arrAirport": "BOS"})

    send_message("landed")

    assert "connectionPlanId" not in get_status()
