"""Who can see an imported booking."""

from tests.support.booking_emails import (
    build_hotel_email,
)
from tests.support.parsed_plans import list_plans


def test_joining_a_shared_trip_says_who_can_see_it(forward_email, traveler, trip_id, add_companion):
    add_companion(trip_id)

    forward_email(build_hotel_email())

    assert list_plans(traveler)[0]["tripId"] == trip_id
    [notice] = traveler.list_records("notices")
    assert notice["body"] == "Mia Tanaka can see Casa do Miradouro."


def test_booking_never_joins_another_users_trip(forward_email, traveler, trip_id, add_companion):
    companion = add_companion(trip_id)

    forward_email(build_hotel_email(), user=companion)

    assert list_plans(traveler) == []
    [notice] = companion.list_records("notices")
    assert (notice["kind"], notice["subjectId"]) == ("move_suggestion", trip_id)
    assert notice["tripId"] == list_plans(companion)[0]["tripId"]
