from datetime import UTC, datetime

import pytest


def test_flight_drop_gives_an_alert_with_a_route_and_one_push(
    book_flight, quote_price, list_open_alerts, list_pushes
):
    quote_price(book_flight(), "250")

    [alert] = list_open_alerts()
    assert (alert["recoverable"], alert["route"], alert["isEstimate"]) == ("50.00", "credit", False)
    assert alert["steps"][0] == "Open your booking with Delta."
    [push] = list_pushes()
    assert (push["title"], push["body"]) == (
        "Get $50 as travel credit",
        "Boston to Chicago is now $250.",
    )
    assert push["data"] == {"url": f"/claims/{alert['id']}"}


def test_unknown_carrier_alerts_with_an_upper_bound(
    book_flight, quote_price, list_open_alerts, list_pushes
):
    quote_price(book_flight(carrierCode="Z9"), "250")

    [alert] = list_open_alerts()
    assert (alert["recoverable"], alert["route"], alert["isEstimate"]) == ("50.00", "credit", True)
    assert "fee" not in alert
    assert list_pushes()[0]["title"] == "Get up to $50 as travel credit"


@pytest.mark.parametrize(("price", "alert_count"), [("198", 0), ("195", 0), ("194", 1)])
def test_hotel_saving_must_reach_five_and_three_percent(
    book_hotel, quote_price, list_open_alerts, price, alert_count
):
    quote_price(book_hotel(), price)

    assert len(list_open_alerts()) == alert_count


@pytest.mark.parametrize(("price", "alert_count"), [("290.01", 0), ("290", 1)])
def test_flight_saving_must_reach_ten(
    book_flight, quote_price, list_open_alerts, price, alert_count
):
    quote_price(book_flight(), price)

    assert len(list_open_alerts()) == alert_count


@pytest.mark.parametrize(("price", "alert_count"), [("29001", 0), ("29000", 1)])
def test_threshold_scales_for_a_low_value_currency(
    book_flight, quote_price, list_open_alerts, price, alert_count
):
    quote_price(book_flight(pricePaid="30000", currency="JPY"), price)

    assert len(list_open_alerts()) == alert_count


def test_pay_later_car_alerts_when_the_same_class_is_cheaper(
    traveler, trip_id, quote_price, list_open_alerts
):
    car = {"type": "car", "company": "Sixt", "pricePaid": "180", "currency": "EUR"}
    plan_id = traveler.create_plan(trip_id, **car, freeCancelUntil="2027-05-13T10:00:00Z")

    quote_price(plan_id, "170")

    [alert] = list_open_alerts()
    assert (alert["recoverable"], alert["route"]) == ("10.00", "rebook")


def test_fee_above_the_saving_gives_no_alert(book_flight, quote_price, list_open_alerts, get_watch):
    quote_price(book_flight(carrierCode="B6", fareClass="Blue Basic", arrAirport="LHR"), "250")

    assert list_open_alerts() == []
    assert "$200" in get_watch()["noClaimReason"]


def test_known_fee_is_subtracted(book_flight, quote_price, list_open_alerts):
    quote_price(book_flight(carrierCode="B6", fareClass="Blue Basic"), "170.45")

    [alert] = list_open_alerts()
    assert (alert["fee"], alert["recoverable"]) == ("100", "29.55")


def test_inexact_match_gives_no_alert(book_flight, quote_price, list_open_alerts):
    quote_price(book_flight(), "199", matched_exactly=False)

    assert list_open_alerts() == []


def test_alert_repeats_only_after_a_further_drop_of_five(book_flight, quote_price, list_pushes):
    plan_id = book_flight()
    push_counts = []

    for price in ("250", "246", "245"):
        quote_price(plan_id, price)
        push_counts.append(len(list_pushes()))

    assert push_counts == [1, 1, 2]


def test_further_drop_replaces_the_open_alert(traveler, book_flight, quote_price, list_open_alerts):
    plan_id = book_flight()
    quote_price(plan_id, "250")
    [first_alert] = list_open_alerts()

    quote_price(plan_id, "245")

    [alert] = list_open_alerts()
    assert alert["recoverable"] == "55.00"
    assert traveler.get_record("priceAlerts", first_alert["id"])["replacedById"] == alert["id"]


def test_rise_lowers_the_amount_of_the_same_alert(book_flight, quote_price, list_open_alerts):
    plan_id = book_flight()
    quote_price(plan_id, "250")
    [first_alert] = list_open_alerts()

    quote_price(plan_id, "251")

    [alert] = list_open_alerts()
    assert (alert["id"], alert["recoverable"]) == (first_alert["id"], "49.00")


@pytest.mark.parametrize(
    "script", [{"price": "295"}, {"price": None}, {"price": "250", "matched_exactly": False}]
)
def test_alert_expires_when_the_saving_is_gone(traveler, book_flight, quote_price, script):
    plan_id = book_flight()
    quote_price(plan_id, "250")

    quote_price(plan_id, **script)

    assert [alert["status"] for alert in traveler.list_records("priceAlerts")] == ["expired"]


def test_alert_reopens_without_a_push(book_flight, quote_price, list_open_alerts, list_pushes):
    plan_id = book_flight()

    for price in ("250", "295", "250"):
        quote_price(plan_id, price)

    assert len(list_open_alerts()) == 1
    assert len(list_pushes()) == 1


def test_hotel_alert_expires_at_its_deadline_while_the_feed_is_down(
    traveler, book_hotel, quote_price, script_feed, clock, run_scans, get_watch
):
    plan_id = book_hotel(freeCancelUntil="2027-04-02T00:30:00Z")
    quote_price(plan_id, "150")
    script_feed(plan_id, failure="down")

    clock.advance_time(minutes=30)
    run_scans()

    [alert] = traveler.list_records("priceAlerts")
    assert (alert["status"], alert["expiresAt"]) == ("expired", "2027-04-02T00:30:00Z")
    assert get_watch()["noClaimReason"].startswith("Free cancellation has ended")


def test_refund_becomes_credit_when_the_24_hour_window_closes(
    book_flight, quote_price, list_open_alerts, list_pushes
):
    plan_id = book_flight(provider="Delta Air Lines", bookedAt="2027-04-01T11:00:00Z")
    quote_price(plan_id, "250")
    [refund_alert] = list_open_alerts()

    quote_price(plan_id, "250")

    [alert] = list_open_alerts()
    assert (refund_alert["route"], refund_alert["expiresAt"]) == ("refund", "2027-04-02T11:00:00Z")
    assert (alert["id"], alert["route"]) == (refund_alert["id"], "credit")
    assert len(list_pushes()) == 1


def test_alert_expires_and_watch_ends_at_departure(
    book_flight, quote_price, clock, run_scans, list_open_alerts, get_watch
):
    quote_price(book_flight(), "250")

    clock.now = datetime(2027, 5, 13, 14, tzinfo=UTC)
    run_scans()

    assert list_open_alerts() == []
    assert get_watch()["status"] == "ended"


def test_non_refundable_hotel_shows_the_price_and_the_reason(
    traveler, book_hotel, quote_price, get_watch
):
    quote_price(book_hotel(refundable=False, freeCancelUntil=None), "150")

    assert traveler.list_records("priceAlerts") == []
    assert get_watch()["currentPrice"] == "150.00"
    assert "non-refundable" in get_watch()["noClaimReason"]


def test_ryanair_fare_shows_the_price_and_the_reason(traveler, book_flight, quote_price, get_watch):
    quote_price(book_flight(carrierCode="FR"), "150")

    assert traveler.list_records("priceAlerts") == []
    assert get_watch()["currentPrice"] == "150.00"
    assert get_watch()["noClaimReason"].startswith("Ryanair doesn’t pay back")
