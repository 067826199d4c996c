import json

import pytest

SECOND_LEG = {
    "flightNumber": "88",
    "depAirport": "ORD",
    "arrAirport": "DEN",
    "timezone": "America/Chicago",
    "startTime": "13:00",
    "endTime": "14:40",
    "endTimezone": "America/Denver",
}


@pytest.fixture
def register_token(traveler, run_tasks):
    def put_token(kind, token, device=traveler):
        response = device.send_request("PUT", f"/live-activity/{kind}-token", json={"token": token})
        assert response.status_code == 204, response.text
        run_tasks()

    return put_token


@pytest.fixture
def list_payloads(integrations):
    return lambda token: [
        push["data"]["liveActivity"] for push in integrations.push_sender.list_pushes(token)
    ]


@pytest.fixture
def wait_for_start_push(clock, run_polls):
    def advance_to_start():
        run_polls()
        clock.advance_time(seconds=30)
        run_polls()

    return advance_to_start


def get_props(payload):
    return json.loads(payload["content-state"]["props"])


def list_event_names(payloads):
    return [payload["event"] for payload in payloads]


@pytest.mark.parametrize(("minutes", "expected"), [(-241, []), (-240, ["start"])])
def test_activity_starts_four_hours_before_departure(
    set_time, plan_id, register_token, wait_for_start_push, list_payloads, minutes, expected
):
    set_time(hours=-5)
    register_token("start", "start-1")
    set_time(minutes=minutes)

    wait_for_start_push()

    assert list_event_names(list_payloads("start-1")) == expected


def test_start_push_is_an_activitykit_payload(
    plan_id, register_token, wait_for_start_push, list_payloads, get_status
):
    register_token("start", "start-1")

    wait_for_start_push()

    [payload] = list_payloads("start-1")
    assert payload["attributes-type"] == "LiveActivityAttributes"
    assert payload["alert"] == {"title": "DL 2354", "body": "BOS to ORD"}
    assert payload["stale-date"] * 1000 == get_props(payload)["departure"]["timeMs"]
    assert get_props(payload) == get_status()["liveActivity"]


def test_activity_that_the_app_started_is_not_started_again(
    plan_id, register_token, wait_for_start_push, list_payloads
):
    register_token("start", "start-1")
    register_token("activity", "activity-1")

    wait_for_start_push()

    assert list_payloads("start-1") == []


def test_gate_change_updates_the_activity(plan_id, register_token, send_message, list_payloads):
    register_token("activity", "activity-1")

    send_message(dep={"gate": "A12"})

    payload = list_payloads("activity-1")[-1]
    assert (payload["event"], get_props(payload)["stages"][0]["gate"]) == ("update", "A12")


def test_unchanged_content_is_not_sent_again(
    plan_id, register_token, send_message, list_payloads, clock
):
    send_message()
    register_token("activity", "activity-1")
    clock.advance_time(minutes=6)

    send_message()

    assert len(list_payloads("activity-1")) == 1


@pytest.mark.parametrize(("minutes", "last_event"), [(29, "update"), (30, "end")])
def test_activity_ends_thirty_minutes_after_landing(
    plan_id, register_token, send_message, set_time, run_polls, list_payloads, minutes, last_event
):
    register_token("activity", "activity-1")
    set_time(minutes=175)
    send_message("landed", delay=0)
    set_time(minutes=170 + minutes)

    run_polls()

    assert list_payloads("activity-1")[-1]["event"] == last_event


def test_cancelled_booking_ends_the_activity(
    plan_id, traveler, register_token, list_payloads, run_tasks
):
    register_token("activity", "activity-1")

    traveler.update_record("plans", plan_id, status="cancelled")
    run_tasks()

    assert list_payloads("activity-1")[-1]["event"] == "end"


@pytest.mark.parametrize(
    ("arrival", "last_event", "start_events"),
    [("2027-05-13T23:00:00Z", "end", ["start"]), ("2027-05-13T16:50:00Z", "update", [])],
    ids=["long flight", "short flight"],
)
def test_boarding_restarts_an_activity_that_would_pass_eight_hours(
    plan_id,
    register_token,
    send_message,
    set_time,
    wait_for_start_push,
    list_payloads,
    arrival,
    last_event,
    start_events,
):
    register_token("start", "start-1")
    register_token("activity", "activity-1")
    set_time(minutes=-40)

    send_message("boarding", arr={"sched": arrival})
    wait_for_start_push()

    assert list_payloads("activity-1")[-1]["event"] == last_event
    assert list_event_names(list_payloads("start-1")) == start_events


def test_activity_follows_the_current_leg(
    plan_id, traveler, trip_id, register_token, send_message, set_time, list_payloads
):
    traveler.create_flight(trip_id, **SECOND_LEG)
    set_time(hours=2)
    register_token("activity", "activity-1")

    send_message("departed")
    send_message("landed")

    flights = [get_props(payload)["flight"] for payload in list_payloads("activity-1")]
    assert flights == ["DL 2354", "DL 2354", "DL 88"]


def test_device_that_changed_hands_gets_no_start_push(
    plan_id, register_token, create_traveler, wait_for_start_push, list_payloads
):
    register_token("start", "start-1")
    register_token("start", "start-1", create_traveler())

    wait_for_start_push()

    assert list_payloads("start-1") == []


@pytest.mark.parametrize(
    ("messages", "departure_note", "label"),
    [
        ([], "Scheduled", "Departs in"),
        ([{"dep": {"terminal": "A"}}], "On time · Terminal A", "Departs in"),
        ([{"status": "delayed", "delay": 45}], "45m late", "Departs in"),
        ([{"dep": {"gate": "A5"}}, {"dep": {"gate": "A6"}}], "New gate", "Departs in"),
        ([{"status": "boarding"}], "On time", "Boarding · Departs in"),
        ([{"status": "departed"}], "Departed", "Lands in"),
        ([{"status": "landed"}], "Departed", "Landed in Chicago"),
        ([{"status": "cancelled"}], "Cancelled", "Flight cancelled"),
        ([{"status": "diverted", "arr": {"iata": "DTW"}}], "Departed", "Flight diverted"),
    ],
)
def test_content_of_each_state(get_status, send_message, messages, departure_note, label):
    for fields in messages:
        send_message(**fields)

    content = get_status()["liveActivity"]
    assert (content["departure"]["note"], content["stages"][0]["label"]) == (departure_note, label)


def test_content_names_the_connection(traveler, trip_id, get_status, send_message):
    traveler.create_flight(trip_id, **SECOND_LEG)

    send_message("landed")

    assert get_status()["liveActivity"]["stages"][0]["label"] == "Connect to DEN"


def test_content_says_when_the_data_is_stale(
    get_status, send_message, feed, clock, run_polls, monkeypatch
):
    send_message()
    monkeypatch.setattr(feed, "fetch_messages", lambda *_: [])
    clock.advance_time(minutes=20)

    run_polls()

    assert get_status()["liveActivity"]["caption"] == "No recent update"


def test_overdue_flight_on_the_ground_does_not_count_down_to_landing(
    get_status, send_message, set_time
):
    set_time(minutes=10)

    send_message("delayed")

    stage = get_status()["liveActivity"]["stages"][0]
    assert (stage["label"], stage["hasCountdown"]) == ("Waiting to depart", False)


def test_activity_continues_while_an_overdue_flight_is_still_flying(
    plan_id, register_token, send_message, set_time, list_payloads
):
    register_token("activity", "activity-1")
    set_time(hours=4)

    send_message("departed")

    assert list_payloads("activity-1")[-1]["event"] == "update"
