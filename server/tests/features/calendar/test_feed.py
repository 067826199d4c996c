"""The feed is read with vobject, which shares no code with the package that writes it."""

from datetime import UTC, date, datetime

import pytest
import vobject
from structlog.testing import capture_logs

from waylark.models.users import Tier, User


@pytest.fixture
def traveler(pro_traveler):
    return pro_traveler


def fetch_feed(traveler, **headers):
    return traveler.client.get(traveler.account["calendarUrl"], headers=headers)


def list_events(traveler):
    response = fetch_feed(traveler).raise_for_status()
    return vobject.readOne(response.text, validate=True).contents.get("vevent", [])


def get_period(event):
    return event.dtstart.value, event.dtend.value


def parse_instant(text):
    return datetime.fromisoformat(f"2027-{text}").replace(tzinfo=UTC)


def build_schedule(start, end):
    start_values = zip(("date", "startTime", "timezone"), f"2027-{start}".split(), strict=True)
    end_values = zip(("endDate", "endTime", "endTimezone"), f"2027-{end}".split(), strict=True)
    return dict([*start_values, *end_values])


@pytest.mark.parametrize(
    ("start", "end", "expected_start", "expected_end"),
    [
        (
            "05-04 10:00 Europe/Amsterdam",
            "05-04 12:00 America/Los_Angeles",
            "05-04 08:00",
            "05-04 19:00",
        ),
        ("06-10 00:30 Asia/Tokyo", "06-09 18:40 America/Los_Angeles", "06-09 15:30", "06-10 01:40"),
        ("10-30 21:40 Europe/Zurich", "10-31 07:55 Europe/Vienna", "10-30 19:40", "10-31 06:55"),
    ],
)
def test_journey_has_its_instants(traveler, trip_id, start, end, expected_start, expected_end):
    traveler.create_flight(trip_id, **build_schedule(start, end))

    [event] = list_events(traveler)

    assert get_period(event) == (parse_instant(expected_start), parse_instant(expected_end))


def test_plan_at_midnight_utc_is_a_timed_event(traveler, trip_id):
    traveler.create_plan(trip_id, date="2027-06-01", startTime="19:00", timezone="America/Chicago")

    [event] = list_events(traveler)

    assert get_period(event) == (parse_instant("06-02 00:00"), parse_instant("06-02 01:00"))


def test_untimed_plan_is_all_day_on_its_local_date(traveler, trip_id):
    traveler.create_plan(trip_id, date="2027-05-14", timezone="Pacific/Auckland")

    [event] = list_events(traveler)

    assert get_period(event) == (date(2027, 5, 14), date(2027, 5, 15))


def test_stay_is_two_short_events(traveler, trip_id):
    traveler.create_hotel(trip_id)

    check_in, check_out = list_events(traveler)

    assert check_in.summary.value == "Check in: Casa do Miradouro"
    assert get_period(check_in) == (parse_instant("05-14 14:00"), parse_instant("05-14 14:30"))
    assert get_period(check_out) == (parse_instant("05-18 10:00"), parse_instant("05-18 10:30"))
    assert check_in.uid.value != check_out.uid.value


def test_rental_without_a_return_time_ends_with_an_all_day_event(traveler, trip_id):
    traveler.create_plan(trip_id, type="car", endDate="2027-05-18", dropoffLocation="Porto")

    _, car_return = list_events(traveler)

    assert get_period(car_return) == (date(2027, 5, 18), date(2027, 5, 19))
    assert car_return.location.value == "Porto"


def test_flight_names_its_number_and_local_times(traveler, trip_id):
    traveler.create_flight(trip_id)

    [event] = list_events(traveler)

    assert event.summary.value == "Boston to Chicago (DL 2354)"
    assert "Arrives ORD at 11:50 local time" in event.description.value


def test_prices_and_codes_are_omitted(traveler, trip_id):
    traveler.create_flight(
        trip_id, confirmationCode="K7Q2PL", pricePaid="318.40", currency="USD", notes="PIN K7Q2PL"
    )

    text = fetch_feed(traveler).text

    assert "K7Q2PL" not in text
    assert "318.40" not in text


@pytest.mark.parametrize(
    "title",
    [
        "Dinner\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Injected",
        r'Fish, chips; "tea": C:\New\notes %2C',
        "東京タワー🗼" * 30,
    ],
)
def test_title_reads_back_unchanged(traveler, trip_id, title):
    traveler.create_plan(trip_id, title=title)

    [event] = list_events(traveler)

    assert event.summary.value == title
    assert max(map(len, fetch_feed(traveler).content.split(b"\r\n"))) <= 75


def test_control_characters_cannot_start_a_line(traveler, trip_id):
    traveler.create_plan(trip_id, address="a\rb\x0bc\u2028d")

    [event] = list_events(traveler)

    assert event.location.value == "a\nb c d"


def test_uid_stays_and_sequence_rises_across_edits_and_a_move(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    events = list_events(traveler)
    for changes in ({"title": "Tram 12"}, {"tripId": traveler.create_trip()}):
        traveler.update_record("plans", plan_id, **changes)
        events += list_events(traveler)

    assert len({event.uid.value for event in events}) == 1
    first, second, third = (int(event.sequence.value) for event in events)
    assert first < second < third


def test_cancelled_plan_is_marked(traveler, trip_id):
    traveler.create_hotel(trip_id, status="cancelled")

    assert [event.status.value for event in list_events(traveler)] == ["CANCELLED"] * 2


def test_deleted_plans_and_trips_are_omitted(traveler, trip_id):
    traveler.delete_record("plans", traveler.create_plan(trip_id))
    other_trip_id = traveler.create_trip()
    traveler.create_plan(other_trip_id)
    traveler.delete_record("trips", other_trip_id)

    assert list_events(traveler) == []


def test_shared_trip_is_included_until_the_member_is_removed(traveler, trip_id, add_companion):
    traveler.create_plan(trip_id)
    companion = add_companion(trip_id, tier=Tier.PRO)
    assert len(list_events(companion)) == 1

    traveler.send_request("DELETE", f"/trips/{trip_id}/members/{companion.id}")

    assert list_events(companion) == []


def test_unchanged_feed_returns_304(traveler, trip_id):
    etag = fetch_feed(traveler).headers["ETag"]

    response = fetch_feed(traveler, **{"If-None-Match": etag})

    assert (response.status_code, response.headers["ETag"]) == (304, etag)


def test_edit_changes_the_etag(traveler, trip_id):
    etag = fetch_feed(traveler).headers["ETag"]
    traveler.create_plan(trip_id)

    assert fetch_feed(traveler, **{"If-None-Match": etag}).status_code == 200


def test_downgrade_empties_a_cached_feed(runtime, traveler, trip_id):
    traveler.create_plan(trip_id)
    etag = fetch_feed(traveler).headers["ETag"]
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(User, traveler.id).pro_expires_at = transaction.now

    assert fetch_feed(traveler, **{"If-None-Match": etag}).status_code == 200
    assert list_events(traveler) == []


def test_regenerating_replaces_the_address(traveler):
    previous_pull = traveler.pull_changes()

    traveler.send_request("POST", "/calendar/regenerate")

    assert fetch_feed(traveler).status_code == 404
    traveler.account = traveler.pull_changes(previous_pull)["account"]
    assert fetch_feed(traveler).headers["Content-Type"] == "text/calendar; charset=utf-8"


def test_token_stays_out_of_the_log(traveler):
    token = traveler.account["calendarUrl"].rsplit("/", 1)[1].removesuffix(".ics")

    with capture_logs() as entries:
        fetch_feed(traveler)

    assert [entry["route"] for entry in entries] == ["/calendar/{token}.ics"]
    assert token not in str(entries)
