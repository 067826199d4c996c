from uuid import uuid4

import pytest

from waylark.features.attachments.service import MAX_ATTACHMENT_BYTES


@pytest.fixture
def plan_id(traveler, trip_id):
    return traveler.create_flight(trip_id)


def send_download(device, attachment_id):
    return device.send_request("GET", f"/attachments/{attachment_id}/content")


def test_companion_downloads_a_shared_file(traveler, trip_id, plan_id, add_companion):
    attachment_id = traveler.upload_attachment(plan_id, content=b"boarding pass")

    assert send_download(add_companion(trip_id), attachment_id).content == b"boarding pass"


def test_visa_is_hidden_from_companions_by_default(traveler, trip_id, plan_id, add_companion):
    attachment_id = traveler.upload_attachment(plan_id, kind="visa")
    companion = add_companion(trip_id)

    assert companion.list_records("attachments") == []
    assert send_download(companion, attachment_id).status_code == 404


def test_file_made_private_is_removed_for_companions(traveler, trip_id, plan_id, add_companion):
    attachment_id = traveler.upload_attachment(plan_id)
    companion = add_companion(trip_id)
    first_pull = companion.pull_changes()

    traveler.update_record("attachments", attachment_id, isPrivate=True)

    removals = companion.pull_changes(since=first_pull)["removedRecords"]
    assert removals == [{"collection": "attachments", "id": attachment_id}]


def test_repeated_upload_keeps_the_first_file(traveler, plan_id):
    attachment_id = traveler.upload_attachment(plan_id, content=b"first")

    response = traveler.send_upload(attachment_id, plan_id, content=b"second")

    assert response.status_code == 204
    assert send_download(traveler, attachment_id).content == b"first"


def test_another_user_cannot_overwrite_a_file_by_its_id(traveler, plan_id, create_traveler):
    attachment_id = traveler.upload_attachment(plan_id, content=b"mine")
    stranger = create_traveler()

    stranger.send_upload(attachment_id, stranger.create_plan(stranger.create_trip()))

    assert send_download(traveler, attachment_id).content == b"mine"


def test_file_of_exactly_10_mb_is_accepted(traveler, plan_id):
    response = traveler.send_upload(uuid4(), plan_id, content=bytes(MAX_ATTACHMENT_BYTES))

    assert response.status_code == 204


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
def test_file_over_10_mb_is_refused_with_the_limit(traveler, plan_id, excess_bytes):
    content = bytes(MAX_ATTACHMENT_BYTES + excess_bytes)

    response = traveler.send_upload(uuid4(), plan_id, content=content)

    assert response.status_code == 413
    assert "10 MB" in response.json()["message"]


def test_percent_encoded_file_name_is_decoded(traveler, plan_id):
    traveler.upload_attachment(plan_id, file_name="Cart%C3%A3o%20de%20embarque.pdf")

    assert traveler.list_records("attachments")[0]["fileName"] == "Cartão de embarque.pdf"


def test_file_name_is_only_a_label(traveler, plan_id, settings):
    attachment_id = traveler.upload_attachment(plan_id, file_name="../../pass.pdf")

    assert traveler.get_record("attachments", attachment_id)["fileName"] == "pass.pdf"
    assert list(settings.storage_directory.parent.rglob("pass.pdf")) == []


def test_files_follow_a_moved_plan(traveler, plan_id):
    attachment_id = traveler.upload_attachment(plan_id)
    other_trip_id = traveler.create_trip()

    traveler.update_record("plans", plan_id, tripId=other_trip_id)

    assert traveler.get_record("attachments", attachment_id)["tripId"] == other_trip_id


def test_files_return_when_a_plans_deletion_is_undone(traveler, plan_id):
    attachment_id = traveler.upload_attachment(plan_id)
    traveler.delete_record("plans", plan_id)
    pull_after_deletion = traveler.pull_changes()

    traveler.update_record("plans", plan_id, deletedAt=None)

    assert pull_after_deletion["attachments"] == []
    attachments = traveler.pull_changes(since=pull_after_deletion)["attachments"]
    assert [attachment["id"] for attachment in attachments] == [attachment_id]


def test_file_of_a_deleted_plan_cannot_be_downloaded(traveler, plan_id):
    attachment_id = traveler.upload_attachment(plan_id)

    traveler.delete_record("plans", plan_id)

    assert send_download(traveler, attachment_id).status_code == 404


def test_file_of_a_deleted_trip_cannot_be_downloaded(traveler, trip_id, plan_id):
    attachment_id = traveler.upload_attachment(plan_id)

    traveler.delete_record("trips", trip_id)

    assert send_download(traveler, attachment_id).status_code == 404


def test_first_pull_does_not_reveal_the_id_of_a_private_file(
    traveler, trip_id, plan_id, add_companion
):
    traveler.upload_attachment(plan_id, kind="visa")

    assert add_companion(trip_id).pull_changes()["removedRecords"] == []
