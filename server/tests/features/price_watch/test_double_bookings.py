import pytest

from waylark.models.users import Tier


@pytest.fixture
def first_id(book_hotel, clock):
    plan_id = book_hotel(confirmationCode="88213")
    clock.advance_time(minutes=5)
    return plan_id


def test_second_stay_at_the_same_hotel_names_the_first_deadline(
    traveler, first_id, book_hotel, run_tasks, list_pushes
):
    book_hotel(propertyName="Hotel CASA do Miradouro", freeCancelUntil="2027-05-10T10:00:00Z")
    run_tasks()

    [notice] = traveler.list_records("notices")
    assert (notice["title"], notice["planId"]) == ("You have two bookings", first_id)
    assert notice["body"].endswith("Cancel the first booking by Wed, May 12, 11:59 PM local time.")
    assert len(list_pushes()) == 1


def test_second_car_from_another_firm_at_the_same_place_is_announced(traveler, trip_id):
    car = {"type": "car", "endDate": "2027-05-18", "pricePaid": "180", "currency": "EUR"}
    traveler.create_plan(
        trip_id, **car, company="Sixt", pickupLocation="Lisbon Airport, Terminal 1"
    )

    traveler.create_plan(trip_id, **car, company="Avis", pickupLocation="Lisbon airport")

    assert len(traveler.list_records("notices")) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"propertyName": "Pensão Amor"},
        {"date": "2027-05-18", "startTime": None, "endDate": "2027-05-20"},
        {"confirmationCode": "88213"},
    ],
    ids=["another hotel", "an extension", "a second room"],
)
def test_unrelated_stay_is_not_announced(traveler, first_id, book_hotel, fields):
    book_hotel(**fields)

    assert traveler.list_records("notices") == []


def test_companions_room_in_the_same_hotel_is_not_announced(
    traveler, trip_id, first_id, add_companion
):
    companion = add_companion(trip_id, tier=Tier.PRO)

    companion.create_hotel(trip_id, pricePaid="200", currency="EUR")

    assert traveler.list_records("notices") == companion.list_records("notices") == []


def test_free_traveler_gets_no_notice(traveler, first_id, set_tier, book_hotel):
    set_tier(Tier.FREE)

    book_hotel()

    assert traveler.list_records("notices") == []


@pytest.mark.parametrize("plan_index", [0, 1])
def test_cancelling_either_booking_removes_the_notice(traveler, first_id, book_hotel, plan_index):
    plan_ids = [first_id, book_hotel()]

    traveler.update_record("plans", plan_ids[plan_index], status="cancelled")

    assert traveler.list_records("notices") == []


def test_dismissed_notice_does_not_return_after_an_edit(traveler, first_id, book_hotel):
    second_id = book_hotel()
    traveler.delete_record("notices", traveler.list_records("notices")[0]["id"])

    traveler.update_record("plans", second_id, notes="Second room")

    assert traveler.list_records("notices") == []
