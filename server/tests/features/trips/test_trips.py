import pytest


def test_changing_dates_leaves_plans_where_they_are(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)

    traveler.update_record("trips", trip_id, startDate="2027-08-01", endDate="2027-08-05")

    assert traveler.get_record("plans", plan_id)["date"] == "2027-05-14"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"endDate": "2027-05-01"}, "end_before_start"),
        ({"endDate": "2029-06-01"}, "trip_too_long"),
        ({"name": "x" * 81}, "invalid_input"),
        ({"name": None}, "required"),
    ],
)
def test_invalid_trip_is_refused(traveler, trip_id, fields, expected_code):
    assert (
        traveler.send_mutation("trips", "update", trip_id, fields).json()["code"] == expected_code
    )


def test_undo_restores_a_trip_with_its_plans(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    traveler.delete_record("trips", trip_id)

    traveler.update_record("trips", trip_id, deletedAt=None)

    assert [plan["id"] for plan in traveler.list_records("plans")] == [plan_id]


def test_merge_moves_plans_and_files(traveler, trip_id):
    source_id = traveler.create_trip()
    traveler.upload_attachment(traveler.create_plan(source_id))
    first_pull = traveler.pull_changes()

    traveler.update_record("trips", source_id, mergedIntoTripId=trip_id)

    changes = traveler.pull_changes(since=first_pull)
    assert changes["removedTripIds"] == [source_id]
    assert [item["tripId"] for item in changes["plans"] + changes["attachments"]] == [trip_id] * 2


def test_merge_covers_the_dates_of_both_trips(traveler, trip_id):
    source_id = traveler.create_trip(startDate="2027-05-19", endDate="2027-05-25")

    traveler.update_record("trips", source_id, mergedIntoTripId=trip_id)

    trip = traveler.get_record("trips", trip_id)
    assert (trip["startDate"], trip["endDate"]) == ("2027-05-13", "2027-05-25")


def test_plan_added_offline_to_a_merged_trip_reaches_its_successor(
    traveler, trip_id, add_companion
):
    source_id = traveler.create_trip()
    companion = add_companion(source_id)
    traveler.update_record("trips", source_id, mergedIntoTripId=trip_id)

    plan_id = companion.create_plan(source_id)

    assert traveler.get_record("plans", plan_id)["tripId"] == trip_id


def test_merge_requires_owning_both_trips(trip_id, add_companion):
    companion = add_companion(trip_id)

    response = companion.send_mutation(
        "trips", "update", companion.create_trip(), {"mergedIntoTripId": trip_id}
    )

    assert response.json()["code"] == "owner_only"
