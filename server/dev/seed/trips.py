from datetime import timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from dev.seed.builders import add_flight, add_stay, get_day, get_instant
from dev.seed.context import SeedContext

LISBON = "Europe/Lisbon"
CHICAGO = "America/Chicago"
TOKYO = "Asia/Tokyo"
MEXICO_CITY = "America/Mexico_City"
COPENHAGEN = "Europe/Copenhagen"
BOSTON = "America/New_York"


def seed_trips(context: SeedContext) -> None:
    seed_lisbon(context)
    seed_chicago(context)
    seed_japan(context)
    seed_mexico_city(context)
    seed_copenhagen(context)


def seed_lisbon(context: SeedContext) -> None:
    departure = context.now + timedelta(hours=2, minutes=10 - context.now.minute % 5)
    landing = (departure + timedelta(minutes=390)).astimezone(ZoneInfo(LISBON))
    start_date = departure.astimezone(ZoneInfo(BOSTON)).date()
    trip = context.add_trip(context.pro_user, "Lisbon", start_date, day_count=8)
    booking = {
        "booking_id": uuid4(),
        "confirmation_code": "K7Q2PL",
        "provider": "TAP Air Portugal",
        "traveler_count": 2,
        "fare_class": "Classic",
    }
    price = {"price_paid": "1284.40", "currency": "USD"}
    add_flight(context, trip, "TP 218 BOS LIS", departure, 390, seat="14A, 14B", **booking, **price)
    add_flight(
        context, trip, "TP 217 LIS BOS", get_instant(trip, 7, "11:40", LISBON), 460, **booking
    )
    pickup = landing + timedelta(minutes=45)
    context.add_plan(
        trip,
        "car",
        "Sixt",
        company="Sixt",
        provider="Sixt",
        car_class="Compact automatic",
        pickup_location="Lisbon Airport, Terminal 1",
        dropoff_location="Lisbon Airport, Terminal 1",
        confirmation_code="9928471035",
        phone_number="+351 210 000 000",
        date=pickup.date(),
        start_time=pickup.time(),
        end_date=get_day(trip, 7),
        end_time="09:00",
        timezone=LISBON,
    )
    add_stay(
        context,
        trip,
        "Casa do Miradouro",
        get_day(trip, 2),
        night_count=5,
        timezone=LISBON,
        provider="Booking.com",
        confirmation_code="88213",
        room_type="Double, river view",
        rate_name="Flexible, with breakfast",
        price_paid="612",
        currency="EUR",
        refundable=True,
        free_cancel_until=get_instant(trip, 1, "23:59", LISBON),
        address="Rua das Flores 12, Lisbon",
        latitude=38.7089,
        longitude=-9.1441,
    )
    context.add_plan(
        trip,
        "activity",
        "Ride tram 28",
        date=get_day(trip, 2),
        timezone=LISBON,
        address="Martim Moniz",
    )
    context.add_plan(
        trip,
        "restaurant",
        "Dinner in Alfama",
        date=get_day(trip, 2),
        start_time="20:00",
        timezone=LISBON,
        traveler_count=2,
        latitude=38.7117,
        longitude=-9.1303,
    )
    context.add_plan(
        trip,
        "train",
        "Rossio to Sintra",
        date=get_day(trip, 3),
        start_time="09:11",
        end_time="09:51",
        timezone=LISBON,
        operator_name="CP",
        dep_station="Lisboa Rossio",
        arr_station="Sintra",
        seat="41",
        review_fields=["startTime"],
    )
    context.add_plan(
        trip,
        "activity",
        "Pena Palace",
        date=get_day(trip, 3),
        start_time="11:00",
        end_time="13:00",
        timezone=LISBON,
        confirmation_code="PP-20417",
        latitude=38.7876,
        longitude=-9.3906,
    )
    context.add_plan(
        trip, "activity", "Beach day in Cascais", date=get_day(trip, 5), timezone=LISBON
    )


def seed_chicago(context: SeedContext) -> None:
    start_date = context.now.date() + timedelta(days=41)
    trip = context.add_trip(context.pro_user, "Chicago", start_date, day_count=4)
    booking = {
        "booking_id": uuid4(),
        "confirmation_code": "GH4T9Z",
        "provider": "Delta",
        "fare_class": "Main Cabin",
        "refundable": False,
        "booked_at": context.now - timedelta(days=20),
    }
    outbound, inbound = (
        get_instant(trip, 0, "08:15", BOSTON),
        get_instant(trip, 3, "17:30", CHICAGO),
    )
    price = {"price_paid": "300", "currency": "USD"}
    add_flight(context, trip, "DL 2354 BOS ORD", outbound, 170, seat="21C", **booking, **price)
    add_flight(context, trip, "DL 2355 ORD BOS", inbound, 135, seat="19A", **booking)
    add_stay(
        context,
        trip,
        "The Langham",
        start_date,
        night_count=3,
        timezone=CHICAGO,
        confirmation_code="70455821",
        room_type="Grand king",
        rate_name="Best flexible",
        price_paid="1245",
        currency="USD",
        refundable=True,
        free_cancel_until=get_instant(trip, -2, "18:00", CHICAGO),
        address="330 N Wabash Ave, Chicago",
        latitude=41.8886,
        longitude=-87.6276,
    )
    context.add_plan(
        trip,
        "activity",
        "Architecture river cruise",
        date=get_day(trip, 1),
        start_time="14:00",
        end_time="15:30",
        timezone=CHICAGO,
    )


def seed_japan(context: SeedContext) -> None:
    start_date = context.now.date() + timedelta(days=94)
    trip = context.add_trip(context.pro_user, "Tokyo and Kyoto", start_date, day_count=11)
    booking = {"booking_id": uuid4(), "confirmation_code": "M3XW8R", "provider": "Delta"}
    pacific = "America/Los_Angeles"
    for route, departure, minutes in (
        ("DL 484 BOS SEA", get_instant(trip, 0, "06:30", BOSTON), 385),
        ("DL 167 SEA HND", get_instant(trip, 0, "11:45", pacific), 640),
        ("DL 8 HND LAX", get_instant(trip, 10, "17:30", TOKYO), 605),
    ):
        add_flight(context, trip, route, departure, minutes, **booking)
    add_stay(
        context,
        trip,
        "Hotel Kaminarimon",
        get_day(trip, 1),
        night_count=4,
        timezone=TOKYO,
        confirmation_code="HK-55102",
        price_paid="96000",
        currency="JPY",
        refundable=True,
        free_cancel_until=context.now + timedelta(days=5),
        address="Asakusa, Tokyo",
    )
    context.add_plan(
        trip,
        "train",
        "Tokyo to Kyoto",
        date=get_day(trip, 5),
        start_time="12:30",
        end_time="14:44",
        timezone=TOKYO,
        operator_name="JR Central",
        train_number="Nozomi 33",
        dep_station="Tokyo",
        arr_station="Kyoto",
        coach_number="7",
        seat="12E",
    )
    add_stay(context, trip, "Gion Ryokan", get_day(trip, 5), night_count=5, timezone=TOKYO)
    context.add_plan(
        trip, "activity", "Fushimi Inari at dawn", date=get_day(trip, 6), timezone=TOKYO
    )


def seed_mexico_city(context: SeedContext) -> None:
    start_date = context.now.date() - timedelta(days=63)
    trip = context.add_trip(context.pro_user, "Mexico City", start_date, day_count=5)
    departure = get_instant(trip, 0, "09:05", BOSTON)
    add_flight(context, trip, "AM 699 BOS MEX", departure, 355, confirmation_code="PZ6D2N")
    add_stay(
        context,
        trip,
        "Casa Jacaranda",
        start_date,
        night_count=4,
        timezone=MEXICO_CITY,
        confirmation_code="31877",
        price_paid="840",
        currency="USD",
    )


def seed_copenhagen(context: SeedContext) -> None:
    start_date = context.now.date() + timedelta(days=18)
    trip = context.add_trip(context.free_user, "Copenhagen", start_date, day_count=4)
    departure = get_instant(trip, 0, "10:20", "Europe/London")
    add_flight(
        context,
        trip,
        "SK 502 LHR CPH",
        departure,
        115,
        confirmation_code="R5VB7C",
        provider="SAS",
        price_paid="186.40",
        currency="GBP",
    )
    add_stay(
        context,
        trip,
        "Hotel Nyhavn 31",
        start_date,
        night_count=3,
        timezone=COPENHAGEN,
        confirmation_code="402118",
        price_paid="4350",
        currency="DKK",
    )
    context.add_plan(
        trip,
        "restaurant",
        "Lunch at the harbor",
        date=get_day(trip, 1),
        start_time="12:30",
        timezone=COPENHAGEN,
        traveler_count=2,
    )
