from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from decimal import Decimal
from threading import Barrier, Event

import pytest
from sqlmodel import func, select

from waylark.features.price_watch import checks
from waylark.features.price_watch.checks import check_due_watches
from waylark.integrations.price_feed import PriceQuote
from waylark.models.price_watch import PriceCheck

QUOTE = PriceQuote(Decimal(250), "USD", matched_exactly=True)


@pytest.fixture
def count_checks(runtime):
    def count_rows():
        with runtime.begin_transaction() as transaction:
            return transaction.session.exec(select(func.count()).select_from(PriceCheck)).one()

    return count_rows


@pytest.fixture
def replace_feed(integrations, monkeypatch):
    return lambda check: monkeypatch.setattr(integrations.price_feed, "check", check)


@pytest.mark.parametrize(("book", "hours"), [("book_flight", 6), ("book_hotel", 12)])
def test_next_check_runs_after_the_interval(request, clock, run_scans, count_checks, book, hours):
    request.getfixturevalue(book)()
    run_scans()

    clock.advance_time(hours=hours, seconds=-1)
    run_scans()
    assert count_checks() == 1

    clock.advance_time(seconds=1)
    run_scans()
    assert count_checks() == 2


@pytest.mark.parametrize(
    "script", [{"failure": "down"}, {"price": "100", "currency": "EUR"}, {"price": "0"}]
)
def test_unusable_answer_writes_no_check_and_no_alert(
    book_flight, quote_price, count_checks, list_open_alerts, script
):
    quote_price(book_flight(), **script)

    assert (count_checks(), list_open_alerts()) == (0, [])


def test_failed_check_is_retried(book_flight, quote_price, list_open_alerts):
    plan_id = book_flight()
    quote_price(plan_id, failure="down")

    quote_price(plan_id, "250")

    assert len(list_open_alerts()) == 1


def test_slow_answer_is_dropped_and_other_checks_complete(
    book_flight, replace_feed, run_tasks, monkeypatch, count_checks, list_open_alerts
):
    monkeypatch.setattr(checks, "FEED_TIMEOUT_SECONDS", 2)
    release = Event()

    def check(plan):
        if plan.legs[0].flight_number == "1":
            release.wait()
        return QUOTE

    replace_feed(check)
    book_flight(flightNumber="1")
    fast_plan_id = book_flight(flightNumber="2")

    try:
        run_tasks()
    finally:
        release.set()

    assert count_checks() == 1
    assert [alert["planId"] for alert in list_open_alerts()] == [fast_plan_id]


def test_quote_for_a_booking_that_changed_meanwhile_is_dropped(
    runtime, traveler, book_flight, replace_feed, list_open_alerts
):
    plan_id = book_flight()

    def check(_plan):
        traveler.update_record("plans", plan_id, fareClass="First")
        return QUOTE

    replace_feed(check)

    check_due_watches(runtime)

    assert list_open_alerts() == []


def test_backlog_larger_than_a_batch_is_worked_off(
    runtime, book_flight, run_tasks, monkeypatch, count_checks
):
    monkeypatch.setattr(checks, "BATCH_SIZE", 2)
    for flight_number in "12345":
        book_flight(flightNumber=flight_number)
    runtime.task_queue.tasks.clear()

    check_due_watches(runtime)
    run_tasks()

    assert count_checks() == 5


def test_two_workers_and_a_redelivery_give_one_alert_and_one_push(
    runtime, traveler, book_flight, script_feed, run_tasks, list_pushes
):
    script_feed(book_flight(), "250")

    with ThreadPoolExecutor(2) as workers:
        list(workers.map(check_due_watches, [runtime, runtime]))
    check_due_watches(runtime)
    run_tasks()

    assert (len(traveler.list_records("priceAlerts")), len(list_pushes())) == (1, 1)


def test_two_workers_that_record_one_watch_at_once_give_one_alert_and_one_push(
    runtime, traveler, clock, book_flight, replace_feed, run_tasks, list_pushes, count_checks
):
    book_flight()
    first_call, both_calls = Event(), Barrier(2, timeout=8)

    def check(_plan):
        first_call.set()
        both_calls.wait()
        return QUOTE

    replace_feed(check)
    with ThreadPoolExecutor(1) as workers:
        first_run = workers.submit(check_due_watches, runtime)
        first_call.wait(timeout=8)
        # The first worker's claim lapses while it still waits for the feed.
        clock.advance_time(hours=1)
        check_due_watches(runtime)
        first_run.result()
    run_tasks()

    assert count_checks() == 2
    assert (len(traveler.list_records("priceAlerts")), len(list_pushes())) == (1, 1)


def test_watch_ends_on_a_server_without_a_feed(runtime, book_flight, clock, get_watch):
    book_flight()
    runtime = replace(runtime, integrations=replace(runtime.integrations, price_feed=None))

    clock.advance_time(days=60)
    check_due_watches(runtime)

    assert get_watch()["status"] == "ended"
