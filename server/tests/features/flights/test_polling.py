from datetime import timedelta
from threading import Event

import pytest
from sqlalchemy import event
from sqlmodel import select

from waylark.features.flights import polling
from waylark.features.flights.messages import parse_messages
from waylark.models.flights import TrackedFlight


@pytest.fixture
def fetched_flights(feed, monkeypatch):
    flights = []
    fetch_messages = feed.fetch_messages

    def record_fetch(flight, *arguments):
        flights.append(flight)
        return fetch_messages(flight, *arguments)

    monkeypatch.setattr(feed, "fetch_messages", record_fetch)
    return flights


def get_flight(runtime):
    with runtime.begin_transaction() as transaction:
        return transaction.session.exec(select(TrackedFlight)).one()


def add_travelers(create_traveler, traveler_count):
    for _ in range(traveler_count):
        traveler = create_traveler()
        traveler.register_device()
        traveler.create_flight(traveler.create_trip())


def test_flight_is_polled_once_for_all_travelers(create_traveler, fetched_flights, run_polls):
    add_travelers(create_traveler, 3)

    run_polls()
    run_polls()

    assert fetched_flights == ["DL2354"]


def test_query_count_does_not_grow_with_travelers(create_traveler, send_message, engine, run_tasks):
    statements = []

    def record_statement(*arguments):
        statements.append(arguments[2])

    def count_queries(gate):
        run_tasks()
        statements.clear()
        event.listen(engine, "before_cursor_execute", record_statement)
        send_message(dep={"gate": gate})
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    add_travelers(create_traveler, 2)
    send_message()
    count_for_two = count_queries("A5")
    add_travelers(create_traveler, 8)

    assert count_queries("A6") == count_for_two


@pytest.mark.parametrize(
    ("hours", "interval"),
    [
        (-24 * 30, timedelta(hours=6)),
        (-36, timedelta(hours=1)),
        (-12, timedelta(minutes=5)),
        (-4, timedelta(seconds=20)),
        (2, timedelta(seconds=20)),
    ],
)
def test_polls_get_more_frequent_toward_departure(
    pro_traveler, set_time, run_polls, runtime, clock, hours, interval
):
    set_time(hours=hours)
    pro_traveler.create_flight(pro_traveler.create_trip())

    run_polls()

    assert get_flight(runtime).next_poll_at == clock.now + interval


def test_free_travelers_flight_is_not_polled_before_the_window(
    traveler, trip_id, set_time, run_polls, fetched_flights
):
    set_time(hours=-24, minutes=-1)
    traveler.create_flight(trip_id)

    run_polls()

    assert fetched_flights == []


def test_tracking_ends_at_landing(plan_id, send_message, runtime):
    send_message("landed")

    assert get_flight(runtime).next_poll_at is None


def test_tracking_ends_when_the_feed_never_reports_a_landing(plan_id, set_time, run_polls, runtime):
    set_time(hours=15)

    run_polls()

    assert get_flight(runtime).next_poll_at is None


def test_unchanged_flight_does_not_make_phones_pull(plan_id, send_message, runtime, clock):
    send_message(dep={"gate": "A5"})
    runtime.change_publisher.user_ids.clear()
    clock.advance_time(minutes=1)

    send_message(dep={"gate": "A5"})

    assert runtime.change_publisher.user_ids == []


def test_unchanged_flight_is_confirmed_every_five_minutes(
    get_status, send_message, run_polls, clock
):
    send_message()
    clock.advance_time(minutes=5)

    run_polls()

    assert get_status()["checkedAt"] == "2027-05-13T11:05:00Z"


@pytest.mark.parametrize("failure", ["error", "hang"])
def test_failing_fetch_holds_up_no_other_flight(
    traveler, trip_id, get_status, feed, build_message, run_polls, monkeypatch, failure
):
    traveler.create_flight(trip_id, flightNumber="1")
    release = Event()

    def fetch_messages(flight, *_):
        if flight == "DL2354":
            return [build_message(dep={"gate": "A5"})]
        if failure == "hang":
            release.wait()
        raise ConnectionError

    monkeypatch.setattr(feed, "fetch_messages", fetch_messages)
    monkeypatch.setattr(polling, "FETCH_TIMEOUT_SECONDS", 1)

    run_polls()
    release.set()

    assert get_status()["gate"] == "A5"


def test_result_of_an_overtaken_poll_is_discarded(get_status, send_message, runtime, build_message):
    with runtime.begin_transaction() as transaction:
        [claim] = polling.claim_flights(transaction, select(TrackedFlight.id))
    send_message(dep={"gate": "A12"})

    polling.apply_poll(runtime, claim, parse_messages([build_message(dep={"gate": "A5"})], claim))

    assert get_status()["gate"] == "A12"


def test_flight_claimed_by_a_dead_worker_is_polled_again(
    plan_id, runtime, clock, run_polls, fetched_flights
):
    with runtime.begin_transaction() as transaction:
        polling.claim_flights(transaction, select(TrackedFlight.id))
    clock.advance_time(seconds=30)

    run_polls()

    assert fetched_flights == ["DL2354"]


def test_cancelled_booking_stops_polling(traveler, plan_id, run_polls, fetched_flights):
    traveler.update_record("plans", plan_id, status="cancelled")

    run_polls()

    assert fetched_flights == []


def test_train_and_past_flight_are_not_tracked(traveler, trip_id, run_polls, fetched_flights):
    traveler.create_flight(trip_id, type="train")
    traveler.create_flight(trip_id, date="2027-05-01", endDate="2027-05-01")

    run_polls()

    assert fetched_flights == []
    assert traveler.list_records("flightStatuses") == []


def test_scan_claims_one_batch_under_a_nested_loop_plan(traveler, trip_id, runtime, monkeypatch):
    for flight_number in ("1", "2", "3"):
        traveler.create_flight(trip_id, flightNumber=flight_number)
    claimed_flights = []
    monkeypatch.setattr(polling, "BATCH_SIZE", 1)
    monkeypatch.setattr(
        polling, "poll_claimed_flights", lambda _runtime, flights: claimed_flights.extend(flights)
    )

    def force_nested_loop(connection):
        # Such a plan runs a subquery again for each row of the table.
        for method in ("hashagg", "hashjoin", "material", "mergejoin", "sort"):
            connection.exec_driver_sql(f"SET LOCAL enable_{method} = off")

    event.listen(runtime.engine, "begin", force_nested_loop)
    try:
        polling.poll_due_flights(runtime)
    finally:
        event.remove(runtime.engine, "begin", force_nested_loop)

    assert len(claimed_flights) == 1
