from sqlalchemy import event


def test_first_pull_returns_the_account_and_whole_trips(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)

    changes = traveler.pull_changes()

    assert changes["account"]["email"] == traveler.email
    assert changes["snapshotTripIds"] == [trip_id]
    assert [plan["id"] for plan in changes["plans"]] == [plan_id]


def test_pull_without_changes_returns_no_records(traveler, trip_id):
    traveler.create_plan(trip_id)

    changes = traveler.pull_changes(since=traveler.pull_changes())

    assert (changes["trips"], changes["plans"], changes.get("account")) == ([], [], None)


def test_pull_after_one_edit_returns_only_that_plan_within_2_kb(traveler, trip_id):
    plan_ids = [traveler.create_flight(trip_id) for _ in range(10)]
    first_pull = traveler.pull_changes()
    traveler.update_record("plans", plan_ids[3], seat="14A")

    response = traveler.send_pull(since=first_pull)

    assert [plan["id"] for plan in response.json()["plans"]] == [plan_ids[3]]
    assert len(response.content) <= 2048


def test_deleted_plan_is_pulled_as_a_removal(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    first_pull = traveler.pull_changes()
    traveler.delete_record("plans", plan_id)

    changes = traveler.pull_changes(since=first_pull)

    assert changes["removedRecords"] == [{"collection": "plans", "id": plan_id}]


def test_deleted_trip_is_pulled_as_a_removal(traveler, trip_id):
    first_pull = traveler.pull_changes()
    traveler.delete_record("trips", trip_id)

    assert traveler.pull_changes(since=first_pull)["removedTripIds"] == [trip_id]


def test_plan_moved_to_a_private_trip_is_removed_for_a_companion(traveler, trip_id, add_companion):
    plan_id = traveler.create_plan(trip_id)
    companion = add_companion(trip_id)
    first_pull = companion.pull_changes()
    traveler.update_record("plans", plan_id, tripId=traveler.create_trip())

    changes = companion.pull_changes(since=first_pull)

    assert changes["removedRecords"] == [{"collection": "plans", "id": plan_id}]
    assert changes["plans"] == []


def test_version_ahead_of_the_server_gets_a_snapshot(traveler, trip_id):
    since = {"trips": [{"id": trip_id, "version": 99}], "userVersion": 99}

    changes = traveler.pull_changes(since=since)

    assert (changes["snapshotTripIds"], changes["isUserSnapshot"]) == ([trip_id], True)


def test_stranger_who_names_a_trip_receives_none_of_it(traveler, trip_id, create_traveler):
    traveler.create_plan(trip_id)
    since = {"trips": [{"id": trip_id, "version": 0}], "userVersion": 0}

    changes = create_traveler().pull_changes(since=since)

    assert (changes["trips"], changes["plans"]) == ([], [])


def count_pull_queries(traveler, engine):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    traveler.pull_changes()
    event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_query_count_does_not_grow_with_trips_or_plans(traveler, trip_id, engine):
    traveler.upload_attachment(traveler.create_flight(trip_id))
    small_query_count = count_pull_queries(traveler, engine)
    for _ in range(5):
        traveler.upload_attachment(traveler.create_hotel(traveler.create_trip()))

    assert count_pull_queries(traveler, engine) == small_query_count
