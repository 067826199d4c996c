import pytest

pytestmark = pytest.mark.usefixtures("plan_id")


def list_titles(pushes):
    return [title for title, _ in pushes]


def test_first_gate_is_announced_as_an_assignment(send_message, list_pushes):
    send_message(dep={"gate": "A5", "terminal": "A"})

    assert list_pushes() == [("Gate A5 assigned", "DL 2354 to Chicago, Terminal A.")]


def test_gate_change_updates_the_status_and_pushes(send_message, list_pushes, get_status):
    send_message(dep={"gate": "A5"})

    send_message(dep={"gate": "A12"})

    assert list_pushes()[-1] == ("Gate changed to A12", "DL 2354 to Chicago. It was A5.")
    assert (get_status()["gate"], get_status()["previousGate"]) == ("A12", "A5")


def test_event_records_the_old_and_new_value(send_message, traveler, plan_id):
    send_message("delayed", delay=45)

    [event] = traveler.list_records("flightEvents")
    assert (event["kind"], event["planId"], event["localTime"]) == ("delay", plan_id, "10:45")
    assert event["oldValue"] == "2027-05-13T14:00:00+00:00"
    assert event["newValue"] == "2027-05-13T14:45:00+00:00"


def test_push_leads_with_the_new_fact_and_has_no_code(send_message, list_pushes):
    send_message("delayed", delay=45)

    assert list_pushes() == [("Delayed 45m", "DL 2354 now departs at 10:45 AM.")]


def test_push_opens_the_plan(send_message, traveler, integrations, plan_id):
    push_id = traveler.register_device()

    send_message("cancelled")

    assert integrations.push_sender.list_pushes(push_id)[0]["data"] == {"url": f"/plans/{plan_id}"}


def test_three_delays_of_ten_minutes_give_one_alert_at_twenty(send_message, list_pushes):
    for delay in (10, 20, 30):
        send_message("delayed", delay=delay)

    assert list_titles(list_pushes()) == ["Delayed 20m"]


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "delayed", "delay": 30},
        {"status": "delayed"},
        {"status": "cancelled"},
        {"status": "diverted", "arr": {"iata": "DTW"}},
        {"shift": 60},
        {"dep": {"gate": "A5"}},
    ],
)
def test_repeated_message_gives_no_second_alert(send_message, list_pushes, fields):
    send_message(**fields)

    send_message(**fields)

    assert len(list_pushes()) == 1


@pytest.mark.parametrize(("delay", "title"), [(0, "Back on time"), (20, "Delay down to 20m")])
def test_recovery_is_announced(send_message, list_pushes, delay, title):
    send_message("delayed", delay=45)

    send_message(delay=delay)

    assert list_titles(list_pushes()) == ["Delayed 45m", title]


def test_delay_without_a_time_is_announced_and_withdrawn(send_message, list_pushes):
    send_message("delayed")
    send_message("scheduled")

    assert list_titles(list_pushes()) == ["Delayed", "Back on time"]


def test_arrival_delay_is_announced_after_takeoff(send_message, list_pushes):
    send_message("departed", arr={"est": "2027-05-13T17:20:00Z"})

    assert list_pushes() == [("Landing 30m late", "DL 2354 now lands at 12:20 PM.")]


def test_takeoff_does_not_repeat_an_announced_delay(send_message, list_pushes):
    send_message("delayed", delay=45)

    send_message("departed", delay=45)

    assert len(list_pushes()) == 1


@pytest.mark.parametrize(
    ("shift", "titles"),
    [(14, []), (15, ["Now departs 15m later"]), (-90, ["Now departs 1h 30m earlier"])],
)
def test_schedule_change_needs_fifteen_minutes(send_message, list_pushes, shift, titles):
    send_message(shift=shift)

    assert list_titles(list_pushes()) == titles


def test_small_schedule_changes_add_up(send_message, list_pushes):
    send_message(shift=10)
    send_message(shift=20)

    assert list_pushes() == [
        ("Now departs 20m later", "DL 2354 to Chicago departs May 13 at 10:20 AM.")
    ]


def test_schedule_change_of_the_arrival_alone_is_announced(send_message, list_pushes):
    send_message(arr={"sched": "2027-05-13T17:30:00Z"})

    assert list_titles(list_pushes()) == ["Now lands 40m later"]


def test_diversion_names_the_new_city_and_drops_the_arrival_gate(
    send_message, list_pushes, get_status
):
    send_message("departed", arr={"gate": "M4"})

    send_message("diverted", arr={"iata": "DTW"})

    assert list_titles(list_pushes()) == ["Diverted to Detroit"]
    assert get_status()["arrAirport"] == "DTW"
    assert "arrGate" not in get_status()


def test_diverted_flight_stays_diverted_after_it_lands(send_message, get_status):
    send_message("diverted", arr={"iata": "DTW"})

    send_message("landed", arr={"iata": "DTW"})

    assert get_status()["isDiverted"] is True


def test_reinstated_flight_is_announced(send_message, list_pushes):
    send_message("cancelled")
    send_message("scheduled")

    assert list_titles(list_pushes()) == ["Flight cancelled", "No longer cancelled"]


def test_two_plans_for_one_flight_give_one_alert(send_message, list_pushes, traveler, trip_id):
    traveler.create_flight(trip_id, confirmationCode="OTHER1")

    send_message("cancelled")

    assert len(list_pushes()) == 1


def test_read_state_is_per_user(send_message, traveler, trip_id, add_companion, clock):
    companion = add_companion(trip_id)
    send_message("cancelled")
    [event] = traveler.list_records("flightEvents")

    traveler.update_record("flightEvents", event["id"], readAt=clock.now.isoformat())

    assert "readAt" in traveler.list_records("flightEvents")[0]
    assert "readAt" not in companion.list_records("flightEvents")[0]


def test_another_users_event_is_not_found(send_message, traveler, create_traveler, clock):
    send_message("cancelled")
    [event] = traveler.list_records("flightEvents")

    response = create_traveler().send_mutation(
        "flightEvents", "update", event["id"], {"readAt": clock.now.isoformat()}
    )

    assert response.status_code == 404
