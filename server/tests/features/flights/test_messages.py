from datetime import date

import pytest
from structlog.testing import capture_logs

FLIGHT_KEY = ("DL2354", date(2027, 5, 13), "BOS")


def test_status_is_absent_without_feed_data(get_status, run_polls):
    run_polls()

    assert "status" not in get_status()


@pytest.mark.parametrize(
    "fields",
    [{"flight": "DL2355"}, {"date": "2027-05-14"}, {"dep": {"iata": "JFK"}}],
    ids=["number", "date", "airport"],
)
def test_message_about_another_flight_is_ignored(get_status, send_message, fields):
    send_message("cancelled", **fields)

    assert "status" not in get_status()


def test_flight_is_matched_on_its_local_date(traveler, trip_id, feed, run_polls, build_message):
    traveler.create_flight(trip_id, startTime="22:30", endDate="2027-05-14", endTime="00:20")
    departure = {"sched": "2027-05-14T02:30:00Z", "gate": "A5"}
    feed.add_message(*FLIGHT_KEY, build_message(dep=departure))

    run_polls()

    assert traveler.list_records("flightStatuses")[0]["gate"] == "A5"


def test_null_field_keeps_the_last_known_value(get_status, send_message, feed):
    send_message("delayed", delay=30, dep={"gate": "A5", "terminal": "A"})
    feed.clear_messages(*FLIGHT_KEY)

    send_message(None, dep={"gate": None, "terminal": ""}, arr={"sched": None})

    status = get_status()
    assert (status["status"], status["gate"], status["terminal"]) == ("delayed", "A5", "A")
    assert status["estDep"] == "2027-05-13T14:30:00Z"


def test_arrival_terminal_and_gate_are_kept(get_status, send_message):
    send_message(arr={"terminal": "5", "gate": "M4"})

    assert (get_status()["arrTerminal"], get_status()["arrGate"]) == ("5", "M4")


def test_missing_arrival_estimate_follows_the_departure_delay(get_status, send_message):
    send_message("delayed", dep={"est": "2027-05-13T15:00:00Z"})

    assert get_status()["estArr"] == "2027-05-13T17:50:00Z"


def test_new_schedule_drops_the_old_estimate(get_status, send_message):
    send_message("delayed", delay=30)

    send_message(shift=240)

    assert "estDep" not in get_status()


def test_intermediate_stop_does_not_replace_the_arrival(get_status, send_message):
    send_message(arr={"iata": "DTW", "sched": "2027-05-13T15:30:00Z", "gate": "A1"})

    assert (get_status()["arrAirport"], get_status()["schedArr"]) == ("ORD", "2027-05-13T16:50:00Z")


def test_loosely_written_message_equals_a_clean_one(get_status, send_message):
    send_message("Canceled", flight="dl 02354", dep={"gate": 12, "est": "2027-05-13T10:30"})

    status = get_status()
    assert (status["status"], status["gate"]) == ("cancelled", "12")
    assert status["estDep"] == "2027-05-13T14:30:00Z"


@pytest.mark.parametrize(
    "malformed_message",
    [
        "not an object",
        {"flight": "DL2354"},
        {"flight": "DL2354", "date": "2027-05-13", "dep": {"iata": "BOS", "est": "soon"}},
        {"flight": "DL2354", "date": "2027-05-13", "dep": {"iata": "BOS", "gate": "A\x00"}},
        {"flight": "DL2354", "date": "2027-05-13", "dep": {"iata": "BOS"}, "status": "lost"},
    ],
)
def test_malformed_message_is_logged_and_skipped(get_status, send_message, feed, malformed_message):
    feed.add_message(*FLIGHT_KEY, malformed_message)

    with capture_logs() as logs:
        send_message(dep={"gate": "A5"})

    assert get_status()["gate"] == "A5"
    assert [log["event"] for log in logs] == ["flight_message_malformed"]


def test_gap_keeps_the_values_and_their_age(get_status, send_message, feed, clock, run_polls):
    send_message(dep={"gate": "A5"})
    feed.clear_messages(*FLIGHT_KEY)
    clock.advance_time(minutes=30)

    run_polls()

    status = get_status()
    assert (status["gate"], status["checkedAt"]) == ("A5", "2027-05-13T11:00:00Z")
    assert status["staleAt"] == "2027-05-13T11:20:00Z"
