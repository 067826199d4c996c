import pytest

from waylark.models.users import Tier

# 50 hours after the test clock's start.
DEADLINE = "2027-04-03T14:00:00Z"


@pytest.fixture
def advance_hours(clock, run_scans):
    def advance_and_scan(hours):
        clock.advance_time(hours=hours)
        run_scans()

    return advance_and_scan


def report_local_reminders(traveler, reminders):
    items = [{"bookingId": key, "freeCancelUntil": value} for key, value in reminders.items()]
    response = traveler.send_request("PUT", "/reminders/local", json={"reminders": items})
    assert response.status_code == 204, response.text


def test_reminder_arrives_once_48_hours_before_the_deadline(
    traveler, book_hotel, advance_hours, list_pushes
):
    plan_id = book_hotel(freeCancelUntil=DEADLINE)
    advance_hours(1)
    assert list_pushes() == []

    advance_hours(1)
    traveler.update_record("plans", plan_id, notes="Late arrival")
    advance_hours(1)

    [push] = list_pushes()
    [notice] = traveler.list_records("notices")
    assert push["data"] == {"url": f"/plans/{plan_id}"}
    assert notice["body"] == (
        "Casa do Miradouro is free to cancel until Sat, Apr 3, 3:00 PM local time."
    )


def test_plan_of_any_type_and_without_a_price_gets_a_reminder(
    traveler, trip_id, advance_hours, list_pushes
):
    traveler.create_plan(trip_id, freeCancelUntil=DEADLINE)

    advance_hours(2)

    assert len(list_pushes()) == 1


def test_legs_of_one_booking_share_one_reminder(book_flight, advance_hours, list_pushes):
    outbound_id = book_flight(freeCancelUntil=DEADLINE)
    book_flight(freeCancelUntil=DEADLINE, bookingId=outbound_id, pricePaid=None)

    advance_hours(2)

    assert len(list_pushes()) == 1


@pytest.mark.parametrize(("downtime_hours", "push_count"), [(40, 1), (50, 0)])
def test_late_reminder_is_sent_only_while_the_window_is_open(
    book_hotel, advance_hours, list_pushes, downtime_hours, push_count
):
    book_hotel(freeCancelUntil=DEADLINE)

    advance_hours(downtime_hours)

    assert len(list_pushes()) == push_count


def test_booking_added_30_hours_before_its_deadline_gets_none(
    book_hotel, advance_hours, list_pushes
):
    book_hotel(freeCancelUntil="2027-04-02T18:00:00Z")

    advance_hours(1)

    assert list_pushes() == []


def test_new_deadline_reschedules_the_reminder(traveler, book_hotel, advance_hours, list_pushes):
    plan_id = book_hotel(freeCancelUntil=DEADLINE)
    traveler.update_record("plans", plan_id, freeCancelUntil="2027-04-04T14:00:00Z")

    advance_hours(2)
    assert list_pushes() == []

    advance_hours(24)
    assert len(list_pushes()) == 1


def test_new_deadline_removes_the_obsolete_notice(traveler, book_hotel, advance_hours):
    plan_id = book_hotel(freeCancelUntil=DEADLINE)
    advance_hours(2)

    traveler.update_record("plans", plan_id, freeCancelUntil="2027-04-10T14:00:00Z")

    assert traveler.list_records("notices") == []


def test_cancelled_booking_gets_none(traveler, book_hotel, advance_hours, list_pushes):
    traveler.update_record("plans", book_hotel(freeCancelUntil=DEADLINE), status="cancelled")

    advance_hours(2)

    assert list_pushes() == []


def test_free_traveler_gets_none(traveler, set_tier, book_hotel, advance_hours):
    book_hotel(freeCancelUntil=DEADLINE)
    set_tier(Tier.FREE)

    advance_hours(2)

    assert traveler.list_records("notices") == []


def test_muted_reminder_reaches_the_feed_only(traveler, book_hotel, advance_hours, list_pushes):
    traveler.send_request("PUT", "/push/preferences", json={"mutedCategories": ["reminders"]})
    book_hotel(freeCancelUntil=DEADLINE)

    advance_hours(2)

    assert (len(traveler.list_records("notices")), list_pushes()) == (1, [])


def test_device_with_a_local_reminder_gets_no_push(
    traveler, book_hotel, advance_hours, list_pushes
):
    report_local_reminders(traveler, {book_hotel(freeCancelUntil=DEADLINE): DEADLINE})

    advance_hours(2)

    assert (len(traveler.list_records("notices")), list_pushes()) == (1, [])


def test_local_reminder_already_shown_suppresses_a_late_push(
    traveler, book_hotel, clock, run_scans, list_pushes
):
    report_local_reminders(traveler, {book_hotel(freeCancelUntil=DEADLINE): DEADLINE})
    clock.advance_time(hours=3)

    report_local_reminders(traveler, {})
    run_scans()

    assert list_pushes() == []


def test_local_reminder_for_another_deadline_does_not_suppress_the_push(
    traveler, book_hotel, advance_hours, list_pushes
):
    report_local_reminders(traveler, {book_hotel(freeCancelUntil=DEADLINE): "2027-04-09T14:00:00Z"})

    advance_hours(2)

    assert len(list_pushes()) == 1


def test_withdrawn_local_reminder_restores_the_push(
    traveler, book_hotel, advance_hours, list_pushes
):
    report_local_reminders(traveler, {book_hotel(freeCancelUntil=DEADLINE): DEADLINE})
    report_local_reminders(traveler, {})

    advance_hours(2)

    assert len(list_pushes()) == 1
