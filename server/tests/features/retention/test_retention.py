from uuid import UUID

import pytest

from waylark.features.attachments.storage import get_content_path
from waylark.features.attachments.tasks import delete_files
from waylark.features.notices.service import create_notice
from waylark.features.retention.service import purge_expired_data
from waylark.models.notices import NoticeKind


@pytest.fixture
def record_ids(traveler, trip_id):
    plan_id = traveler.create_plan(trip_id)
    return {"trips": trip_id, "plans": plan_id, "attachments": traveler.upload_attachment(plan_id)}


@pytest.mark.parametrize("collection", ["trips", "plans", "attachments"])
@pytest.mark.parametrize(("day_count", "is_file_kept"), [(89, True), (91, False)])
def test_file_is_kept_for_90_days_after_a_deletion(
    traveler, record_ids, runtime, run_tasks, clock, collection, day_count, is_file_kept
):
    traveler.delete_record(collection, record_ids[collection])
    clock.advance_time(days=day_count)

    purge_expired_data(runtime)
    run_tasks()

    content_path = get_content_path(runtime.settings, UUID(record_ids["attachments"]))
    assert content_path.exists() is is_file_kept


def test_scan_removes_a_purged_file_whose_task_was_lost(traveler, record_ids, runtime, clock):
    traveler.delete_record("attachments", record_ids["attachments"])
    clock.advance_time(days=91)
    purge_expired_data(runtime)
    runtime.task_queue.tasks.clear()

    delete_files(runtime)

    assert not get_content_path(runtime.settings, UUID(record_ids["attachments"])).exists()


def test_device_older_than_a_purged_plan_gets_the_whole_trip(traveler, trip_id, runtime, clock):
    kept_plan_id, deleted_plan_id = traveler.create_plan(trip_id), traveler.create_plan(trip_id)
    old_pull = traveler.pull_changes()
    traveler.delete_record("plans", deleted_plan_id)
    clock.advance_time(days=91)
    purge_expired_data(runtime)

    changes = traveler.pull_changes(since=old_pull)

    assert changes["snapshotTripIds"] == [trip_id]
    assert [plan["id"] for plan in changes["plans"]] == [kept_plan_id]


def test_device_older_than_a_purged_notice_gets_a_user_snapshot(traveler, runtime, clock):
    with runtime.begin_transaction() as transaction:
        notice = create_notice(transaction, traveler.id, NoticeKind.INVITE, title="A", body="B")
    old_pull = traveler.pull_changes()
    traveler.delete_record("notices", notice.id)
    clock.advance_time(days=91)
    purge_expired_data(runtime)

    assert traveler.pull_changes(since=old_pull)["isUserSnapshot"]
