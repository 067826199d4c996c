"""Parser results, for tests of what happens after extraction."""

from waylark.features.email_parsing.result import ParsedPlan

FIRST_DATE = "2027-03-01T10:00:00Z"
SECOND_DATE = "2027-03-10T10:00:00Z"
THIRD_DATE = "2027-03-20T10:00:00Z"


def build_leg(route, day, number, **fields):
    origin, destination = route.split("-")
    defaults = {
        "type": "flight",
        "title": f"{origin} to {destination}",
        "date": f"2027-05-{day:02}",
        "start_time": "10:00",
        "confirmation_code": "K7Q2PL",
        "provider": "Delta",
        "carrier_code": "DL",
        "flight_number": str(number),
        "dep_airport": origin,
        "arr_airport": destination,
    }
    return ParsedPlan(**defaults | fields)


def build_stay(**fields):
    defaults = {
        "type": "hotel",
        "title": "Casa do Miradouro",
        "date": "2027-05-14",
        "end_date": "2027-05-18",
        "timezone": "Europe/Lisbon",
        "city": "Lisbon",
        "confirmation_code": "88213",
        "provider": "Booking.com",
        "price_paid": "600",
        "currency": "EUR",
    }
    return ParsedPlan(**defaults | fields)


def list_plans(traveler):
    return sorted(traveler.list_records("plans"), key=lambda plan: plan["startsAt"])


def describe_legs(traveler):
    """Return the confirmed legs, each as "BOS-ORD 13" with its day of the month."""
    return [
        f"{plan['depAirport']}-{plan['arrAirport']} {int(plan['date'][-2:])}"
        for plan in list_plans(traveler)
        if plan["status"] == "confirmed"
    ]


def describe_trips(traveler):
    trips = traveler.list_records("trips")
    return sorted((trip["name"], trip["startDate"], trip.get("endDate")) for trip in trips)
