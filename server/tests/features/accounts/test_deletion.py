from uuid import UUID

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from tests.support.accounts import PASSWORD, create_invite, get_error_code, list_notice_titles
from waylark.features.assistants.tokens import create_token
from waylark.features.attachments.storage import get_content_path
from waylark.models.users import Tier

PRICED_BOOKING = {"pricePaid": "300", "currency": "USD", "confirmationCode": "K7Q2PL"}


def delete_account(traveler, **fields):
    return traveler.send_request("POST", "/account/delete", json=fields)


def has_content(settings, attachment_id):
    return get_content_path(settings, UUID(attachment_id)).exists()


def list_tables_containing(engine, value):
    with engine.connect() as connection:
        return [
            name
            for name in SQLModel.metadata.tables
            if connection.scalar(
                text(f"SELECT count(*) FROM {name} item WHERE strpos(item::text, :value) > 0"),
                {"value": str(value)},
            )
        ]


def test_deletion_ends_the_session_and_frees_the_email(sign_up):
    traveler = sign_up()

    assert delete_account(traveler, password=PASSWORD).status_code == 204

    assert traveler.send_pull().status_code == 401
    assert sign_up().id != traveler.id


@pytest.mark.parametrize("fields", [{}, {"password": "wrong password"}])
def test_deletion_requires_the_password(sign_up, fields):
    traveler = sign_up()

    assert get_error_code(delete_account(traveler, **fields)) == "wrong_password"
    assert traveler.send_pull().status_code == 200


def test_deletion_leaves_no_row_that_holds_the_users_data(pro_traveler, runtime, run_scans):
    trip_id = pro_traveler.create_trip()
    plan_id = pro_traveler.create_flight(trip_id, **PRICED_BOOKING)
    pro_traveler.upload_attachment(plan_id)
    pro_traveler.register_device()
    run_scans()
    with runtime.begin_transaction() as transaction:
        create_token(transaction, pro_traveler.id, "Laptop", can_read_trips=True)
    pasted_email = {"text": "Confirmation 88213 for Casa do Miradouro"}
    assert pro_traveler.send_request("POST", "/imports", json=pasted_email).is_success
    create_invite(pro_traveler, trip_id, "mia@example.com")

    assert delete_account(pro_traveler).status_code == 204

    for value in (pro_traveler.id, pro_traveler.email, trip_id, plan_id, "Miradouro"):
        assert list_tables_containing(runtime.engine, value) == []


def test_deletion_removes_the_files_of_owned_trips(
    settings, traveler, trip_id, add_companion, run_tasks
):
    plan_id = traveler.create_plan(trip_id)
    deleted_trip_id = traveler.create_trip()
    attachment_ids = [
        traveler.upload_attachment(plan_id),
        add_companion(trip_id).upload_attachment(plan_id),
        traveler.upload_attachment(traveler.create_plan(deleted_trip_id)),
    ]
    traveler.delete_record("trips", deleted_trip_id)

    delete_account(traveler)
    run_tasks()

    assert [has_content(settings, item) for item in attachment_ids] == [False] * 3


def test_scan_removes_files_when_the_task_was_lost(runtime, traveler, trip_id, run_scans):
    attachment_id = traveler.upload_attachment(traveler.create_plan(trip_id))
    delete_account(traveler)
    runtime.task_queue.tasks.clear()

    run_scans()

    assert not has_content(runtime.settings, attachment_id)


def test_members_lose_an_owned_trip_and_are_told(traveler, trip_id, add_companion):
    companion = add_companion(trip_id)
    before = companion.pull_changes()

    delete_account(traveler)

    assert companion.pull_changes(before)["removedTripIds"] == [trip_id]
    assert list_notice_titles(companion) == ["Lisbon was deleted"]


def test_members_tracking_and_watches_of_an_owned_trip_end(
    traveler, trip_id, add_companion, run_scans
):
    companion = add_companion(trip_id, tier=Tier.PRO)
    companion.create_flight(trip_id, **PRICED_BOOKING)
    run_scans()
    before = companion.pull_changes()

    delete_account(traveler)

    changes = companion.pull_changes(before)
    removal = {"collection": "flightStatuses", "id": before["flightStatuses"][0]["id"]}
    assert removal in changes["removedRecords"]
    assert [watch["status"] for watch in changes["priceWatches"]] == ["ended"]


def test_offers_of_an_owned_trip_are_withdrawn(traveler, trip_id, create_traveler):
    recipient = create_traveler()
    create_invite(traveler, trip_id, recipient.email)

    delete_account(traveler)

    assert recipient.list_records("invites") == []


def test_other_peoples_trips_keep_the_users_plans(traveler, trip_id, add_companion):
    companion = add_companion(trip_id, tier=Tier.PRO)
    plan_id = companion.create_flight(trip_id, **PRICED_BOOKING)
    before = traveler.pull_changes()

    assert delete_account(companion).status_code == 204

    [trip] = traveler.pull_changes(before)["trips"]
    assert [member["email"] for member in trip["members"]] == [traveler.email]
    assert [plan["id"] for plan in traveler.list_records("plans")] == [plan_id]
    assert list_notice_titles(traveler) == ["Mia Tanaka left Lisbon"]


def test_other_peoples_trips_lose_only_the_users_private_files(
    settings, traveler, trip_id, add_companion, run_tasks
):
    companion = add_companion(trip_id)
    plan_id = traveler.create_plan(trip_id)
    ticket_id = companion.upload_attachment(plan_id)
    visa_id = companion.upload_attachment(plan_id, kind="visa")

    delete_account(companion)
    run_tasks()

    assert traveler.send_request("GET", f"/attachments/{ticket_id}/content").status_code == 200
    assert not has_content(settings, visa_id)
