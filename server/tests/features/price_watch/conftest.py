import pytest

from dev.fakes.price_feed import PriceScript

FLIGHT_TERMS = {"pricePaid": "300", "currency": "USD", "fareClass": "Main Cabin"}
HOTEL_TERMS = {
    "pricePaid": "200",
    "currency": "EUR",
    "provider": "Booking.com",
    "refundable": True,
    "freeCancelUntil": "2027-05-12T22:59:00Z",
}


@pytest.fixture
def traveler(pro_traveler):
    return pro_traveler


@pytest.fixture
def book_flight(traveler, trip_id):
    return lambda **fields: traveler.create_flight(trip_id, **FLIGHT_TERMS | fields)


@pytest.fixture
def book_hotel(traveler, trip_id):
    return lambda **fields: traveler.create_hotel(trip_id, **HOTEL_TERMS | fields)


@pytest.fixture
def script_feed(integrations):
    def apply_script(plan_id, price=None, **options):
        integrations.price_feed.set_script(plan_id, PriceScript(price=price, **options))

    return apply_script


@pytest.fixture
def quote_price(script_feed, clock, run_scans):
    """Script the feed, then let the booking's next check run."""

    def check_price(plan_id, price=None, **options):
        script_feed(plan_id, price, **options)
        clock.advance_time(hours=12)
        run_scans()

    return check_price


@pytest.fixture
def list_pushes(traveler, integrations):
    push_id = traveler.register_device()
    return lambda: integrations.push_sender.list_pushes(push_id)


@pytest.fixture
def list_open_alerts(traveler):
    def list_alerts():
        alerts = traveler.list_records("priceAlerts")
        return [alert for alert in alerts if alert["status"] in ("new", "viewed")]

    return list_alerts


@pytest.fixture
def get_watch(traveler):
    def pull_watch():
        [watch] = traveler.list_records("priceWatches")
        return watch

    return pull_watch
