import pytest

from tests.support.accounts import create_invite, get_error_code, list_notice_titles
from waylark.models.users import Tier


@pytest.fixture
def companion(trip_id, add_companion):
    return add_companion(trip_id, tier=Tier.PRO)


def remove_member(actor, trip_id, member):
    return actor.send_request("DELETE", f"/trips/{trip_id}/members/{member.id}")


def test_removed_member_loses_the_trip_at_the_next_pull(traveler, trip_id, companion):
    before = companion.pull_changes()

    remove_member(traveler, trip_id, companion)

    assert companion.pull_changes(before)["removedTripIds"] == [trip_id]
    assert list_notice_titles(companion) == ["Lisbon is no longer shared with you"]


def test_removed_member_cannot_edit(traveler, trip_id, companion):
    plan_id = companion.create_plan(trip_id)

    remove_member(traveler, trip_id, companion)

    assert companion.send_mutation("plans", "update", plan_id, {"title": "New"}).status_code == 404


def test_removed_member_gets_no_further_change_events(runtime, traveler, trip_id, companion):
    remove_member(traveler, trip_id, companion)
    runtime.change_publisher.user_ids.clear()

    traveler.create_plan(trip_id)

    assert runtime.change_publisher.user_ids == [traveler.id]


def test_removal_ends_the_members_price_watch(traveler, trip_id, companion):
    companion.create_hotel(trip_id, pricePaid="200", currency="EUR", confirmationCode="88213")
    assert companion.list_records("priceWatches")[0]["status"] == "watching"

    remove_member(traveler, trip_id, companion)

    assert companion.list_records("priceWatches")[0]["status"] == "ended"


def test_removal_ends_the_members_flight_tracking(traveler, trip_id, companion, run_scans):
    traveler.create_flight(trip_id)
    run_scans()
    assert len(companion.list_records("flightStatuses")) == 1

    remove_member(traveler, trip_id, companion)

    assert companion.list_records("flightStatuses") == []


def test_removal_deletes_private_files_and_keeps_shared_ones(traveler, trip_id, companion):
    plan_id = companion.create_plan(trip_id)
    ticket_id = companion.upload_attachment(plan_id)
    companion.upload_attachment(plan_id, kind="visa")

    remove_member(traveler, trip_id, companion)
    invite_id = create_invite(traveler, trip_id, companion.email)
    companion.send_request("POST", f"/invites/{invite_id}/accept")

    assert [item["id"] for item in companion.list_records("attachments")] == [ticket_id]


def test_leaving_keeps_the_companions_plans_and_tells_the_owner(traveler, trip_id, companion):
    plan_id = companion.create_plan(trip_id)

    remove_member(companion, trip_id, companion)

    assert companion.list_records("trips") == []
    assert [plan["id"] for plan in traveler.list_records("plans")] == [plan_id]
    assert list_notice_titles(traveler) == ["Mia Tanaka left Lisbon"]


def test_used_invite_does_not_readmit_a_removed_member(traveler, trip_id, create_traveler):
    recipient = create_traveler()
    accept_path = f"/invites/{create_invite(traveler, trip_id, recipient.email)}/accept"
    recipient.send_request("POST", accept_path)

    remove_member(traveler, trip_id, recipient)

    assert recipient.send_request("POST", accept_path).status_code == 404


def test_companion_cannot_remove_another_member(trip_id, companion, add_companion):
    response = remove_member(companion, trip_id, add_companion(trip_id))

    assert get_error_code(response) == "owner_only"


def test_owner_cannot_leave(traveler, trip_id):
    assert get_error_code(remove_member(traveler, trip_id, traveler)) == "owner_cannot_leave"
