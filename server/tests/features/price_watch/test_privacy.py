import pytest

from waylark.models.users import Tier


@pytest.fixture
def companion(trip_id, add_companion):
    return add_companion(trip_id, tier=Tier.PRO)


def test_companion_pulls_the_price_paid_but_no_watch_or_alert(companion, book_flight, quote_price):
    quote_price(book_flight(), "250")

    changes = companion.pull_changes()

    [plan] = changes["plans"]
    assert plan["pricePaid"] == "300.00"
    assert "watchStatus" not in plan
    assert (changes["priceWatches"], changes["priceAlerts"]) == ([], [])


def test_check_sends_a_socket_event_and_a_push_to_the_creator_only(
    runtime, integrations, traveler, companion, book_hotel, quote_price, list_pushes
):
    companion_push_id = companion.register_device()
    plan_id = book_hotel(freeCancelUntil="2027-04-03T20:00:00Z")
    runtime.change_publisher.user_ids.clear()

    quote_price(plan_id, "150")

    assert set(runtime.change_publisher.user_ids) == {traveler.id}
    assert [push["title"] for push in list_pushes()].count("Get €50 back") == 1
    assert integrations.push_sender.list_pushes(companion_push_id) == []


def test_companion_cannot_change_the_alert(companion, book_flight, quote_price, list_open_alerts):
    quote_price(book_flight(), "250")
    [alert] = list_open_alerts()

    response = companion.send_mutation(
        "priceAlerts", "update", alert["id"], {"status": "dismissed"}
    )

    assert response.status_code == 404


def test_free_companions_booking_is_not_watched_on_a_pro_owners_trip(
    traveler, trip_id, add_companion, quote_price
):
    companion = add_companion(trip_id)

    quote_price(companion.create_flight(trip_id, pricePaid="300", currency="USD"), "250")

    assert traveler.list_records("priceWatches") == companion.list_records("priceWatches") == []
