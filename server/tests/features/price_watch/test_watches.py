from uuid import uuid4

import pytest
from sqlalchemy import event

from waylark.features.plans.schemas import PlanChanges
from waylark.features.plans.service import create_plan
from waylark.features.price_watch.listener import refresh_price_watches
from waylark.features.sync.conflicts import Edit
from waylark.models.plans import Plan
from waylark.models.trips import Source
from waylark.models.users import Tier

RETURN_LEG = {
    "date": "2027-05-20",
    "endDate": "2027-05-20",
    "depAirport": "ORD",
    "arrAirport": "BOS",
}


def test_first_check_runs_right_after_the_booking_is_added(book_flight, run_tasks, get_watch):
    book_flight()

    run_tasks()

    assert (get_watch()["status"], get_watch()["currentPrice"]) == ("watching", "300.00")


def test_free_traveler_has_no_watch(traveler, set_tier, book_flight, quote_price):
    set_tier(Tier.FREE)

    quote_price(book_flight(), "250")

    assert traveler.list_records("priceWatches") == []


@pytest.mark.parametrize(
    "fields",
    [{"pricePaid": None}, {"type": "train"}, {"date": "2027-03-01", "endDate": "2027-03-01"}],
)
def test_ineligible_plan_has_no_watch(traveler, book_flight, fields):
    book_flight(**fields)

    assert traveler.list_records("priceWatches") == []


@pytest.mark.parametrize(("confirmation_code", "watch_count"), [(None, 0), ("K7Q2PL", 1)])
def test_assistant_plan_is_watched_only_with_a_confirmation_code(
    runtime, traveler, trip_id, confirmation_code, watch_count
):
    changes = PlanChanges(
        trip_id=trip_id,
        type="hotel",
        title="Casa do Miradouro",
        date="2027-05-14",
        timezone="Europe/Lisbon",
        price_paid="200",
        currency="EUR",
        confirmation_code=confirmation_code,
    )

    with runtime.begin_transaction() as transaction:
        edit = Edit(traveler.id, transaction.now)
        create_plan(transaction, edit, uuid4(), changes, Source.ASSISTANT)

    assert len(traveler.list_records("priceWatches")) == watch_count


def test_legs_in_two_trips_are_priced_once_as_a_whole(
    traveler, book_flight, run_tasks, integrations, monkeypatch, get_watch
):
    requests = []
    monkeypatch.setattr(integrations.price_feed, "check", requests.append)
    outbound_id = book_flight(travelerCount=2)
    traveler.create_flight(traveler.create_trip(), bookingId=outbound_id, **RETURN_LEG)

    run_tasks()

    [plan] = requests
    assert [leg.dep_airport for leg in plan.legs] == ["BOS", "ORD"]
    assert (plan.fare_class, plan.traveler_count) == ("Main Cabin", 2)
    assert get_watch()["planId"] == outbound_id


@pytest.mark.parametrize(
    ("second_leg", "expected_title"),
    [
        ({}, "Round trip to Chicago"),
        ({"arrAirport": "JFK"}, "Ticket to Chicago"),
        (
            {"arrAirport": "DEN", "date": "2027-05-13", "endDate": "2027-05-13"}
            | {"startTime": "20:00", "endTime": "23:30"},
            "Ticket to Denver",
        ),
    ],
    ids=["round trip", "open jaw", "connection"],
)
def test_alert_for_several_legs_is_named_after_their_destination(
    traveler, trip_id, book_flight, quote_price, list_open_alerts, second_leg, expected_title
):
    outbound_id = book_flight()
    traveler.create_flight(trip_id, bookingId=outbound_id, **RETURN_LEG | second_leg)

    quote_price(outbound_id, "250")

    assert list_open_alerts()[0]["title"] == expected_title


def test_companions_plan_with_the_same_booking_id_is_not_a_leg(
    trip_id, book_flight, quote_price, add_companion, list_open_alerts
):
    plan_id = book_flight()
    quote_price(plan_id, "250")

    add_companion(trip_id).create_flight(trip_id, bookingId=plan_id, **RETURN_LEG)

    assert len(list_open_alerts()) == 1


def test_saving_after_one_leg_is_cancelled_is_not_promised(
    traveler, trip_id, book_flight, quote_price, list_open_alerts
):
    outbound_id = book_flight()
    return_id = traveler.create_flight(
        trip_id, bookingId=outbound_id, fareClass="Main Cabin", **RETURN_LEG
    )
    traveler.update_record("plans", outbound_id, status="cancelled")

    quote_price(return_id, "150")

    [alert] = list_open_alerts()
    assert (alert["planId"], alert["isEstimate"]) == (return_id, True)
    assert alert["note"].startswith("Part of this booking is gone.")


def test_cancellation_ends_the_watch_and_its_alert(
    traveler, book_flight, quote_price, get_watch, list_open_alerts
):
    plan_id = book_flight()
    quote_price(plan_id, "250")

    traveler.update_record("plans", plan_id, status="cancelled")

    assert (get_watch()["status"], list_open_alerts()) == ("ended", [])


def test_trip_deletion_ends_the_watch(traveler, trip_id, book_flight, get_watch):
    book_flight()

    traveler.delete_record("trips", trip_id)

    assert get_watch()["status"] == "ended"


def test_undoing_a_deletion_reopens_the_alert_without_a_push(
    traveler, book_flight, quote_price, run_tasks, list_open_alerts, list_pushes
):
    plan_id = book_flight()
    quote_price(plan_id, "250")
    traveler.delete_record("plans", plan_id)

    traveler.update_record("plans", plan_id, deletedAt=None)
    run_tasks()

    assert (len(list_open_alerts()), len(list_pushes())) == (1, 1)


def test_new_dates_reset_the_watch(traveler, book_flight, quote_price, get_watch, list_open_alerts):
    plan_id = book_flight()
    quote_price(plan_id, "250")

    traveler.update_record("plans", plan_id, date="2027-05-20", endDate="2027-05-20")

    assert (get_watch()["history"], list_open_alerts()) == ([], [])


def test_note_edit_keeps_the_alert_and_sends_no_price_record(traveler, book_flight, quote_price):
    plan_id = book_flight()
    quote_price(plan_id, "250")
    before = traveler.pull_changes()

    traveler.update_record("plans", plan_id, notes="Window seat")

    changes = traveler.pull_changes(since=before)
    assert (changes["priceWatches"], changes["priceAlerts"]) == ([], [])


def test_corrected_price_updates_the_alert(traveler, book_flight, quote_price, list_open_alerts):
    plan_id = book_flight()
    quote_price(plan_id, "250")

    traveler.update_record("plans", plan_id, pricePaid="280", currency="USD")

    assert list_open_alerts()[0]["recoverable"] == "30.00"


@pytest.mark.parametrize("fields", [{"pricePaid": None}, {"type": "activity"}])
def test_watch_turns_off_when_the_plan_stops_being_eligible(
    traveler, book_flight, get_watch, fields
):
    traveler.update_record("plans", book_flight(), **fields)

    assert get_watch()["status"] == "off"


def test_plan_that_joins_another_booking_leaves_one_active_watch(traveler, book_flight):
    traveler.update_record("plans", book_flight(), bookingId=str(uuid4()))

    statuses = sorted(watch["status"] for watch in traveler.list_records("priceWatches"))
    assert statuses == ["ended", "watching"]


def test_downgrade_pauses_and_upgrade_resumes_while_claims_stay(
    traveler, book_flight, quote_price, set_tier, run_tasks, get_watch, list_open_alerts
):
    plan_id = book_flight()
    quote_price(plan_id, "250")
    alert_id = list_open_alerts()[0]["id"]
    traveler.update_record("priceAlerts", alert_id, status="claimed", claimedAmount="50")

    set_tier(Tier.FREE)
    quote_price(plan_id, "200")
    assert (get_watch()["status"], list_open_alerts()) == ("paused", [])
    assert traveler.get_record("priceAlerts", alert_id)["status"] == "claimed"

    set_tier(Tier.PRO)
    run_tasks()
    assert get_watch()["status"] == "watching"
    assert list_open_alerts()[0]["recoverable"] == "50.00"


def test_history_keeps_the_first_price_and_the_last_of_each_day(
    book_flight, run_tasks, quote_price, get_watch
):
    plan_id = book_flight()
    run_tasks()

    for price in ("310", "320", "330"):
        quote_price(plan_id, price)

    assert [point["price"] for point in get_watch()["history"]] == ["300.00", "320.00", "330.00"]


def test_listener_runs_no_query_for_an_activity(runtime, traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    statements = []

    with runtime.begin_transaction() as transaction:
        plan = transaction.session.get_one(Plan, plan_id)
        connection = transaction.session.connection()
        event.listen(connection, "before_cursor_execute", lambda *call: statements.append(call))
        refresh_price_watches(transaction, [plan])

    assert statements == []
