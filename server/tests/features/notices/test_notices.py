from waylark.features.notices.service import create_notice
from waylark.models.notices import NoticeKind


def add_notice(runtime, user_id, group_key=None):
    with runtime.begin_transaction() as transaction:
        kind = NoticeKind.UNLISTED_SENDER
        return create_notice(transaction, user_id, kind, title="A", body="B", group_key=group_key)


def test_notices_with_one_group_key_are_counted_together(traveler, runtime):
    add_notice(runtime, traveler.id, "sam@work.example")
    add_notice(runtime, traveler.id, "sam@work.example")

    assert [notice["occurrenceCount"] for notice in traveler.list_records("notices")] == [2]


def test_read_state_reaches_the_next_pull(traveler, runtime):
    notice = add_notice(runtime, traveler.id)
    first_pull = traveler.pull_changes()

    traveler.update_record("notices", notice.id, readAt="2027-04-01T12:00:00Z")

    assert traveler.pull_changes(since=first_pull)["notices"][0]["readAt"] == "2027-04-01T12:00:00Z"


def test_another_users_notice_is_not_found(traveler, create_traveler, runtime):
    notice = add_notice(runtime, traveler.id)

    response = create_traveler().send_mutation("notices", "update", notice.id, {"readAt": None})

    assert response.status_code == 404
