import pytest

from tests.support.accounts import create_invite, get_error_code, list_notice_titles, send_invite

RECIPIENT_EMAIL = "mia@example.com"


@pytest.fixture
def recipient(create_traveler):
    return create_traveler(RECIPIENT_EMAIL, name="Mia Tanaka")


@pytest.fixture
def invite_id(traveler, trip_id, recipient):
    return create_invite(traveler, trip_id, recipient.email)


def answer_invite(traveler, invite_id, answer="accept"):
    return traveler.send_request("POST", f"/invites/{invite_id}/{answer}")


def list_offered_trips(traveler):
    return [offer["tripName"] for offer in traveler.list_records("invites")]


def list_pending_emails(owner, trip_id):
    return [invite["email"] for invite in owner.get_record("trips", trip_id)["pendingInvites"]]


def test_invite_is_offered_without_access_to_the_trip(recipient, invite_id):
    records = recipient.pull_changes()

    assert [offer["inviteId"] for offer in records["invites"]] == [invite_id]
    assert records["trips"] == []


def test_invite_sends_an_email_a_notice_and_a_push(
    traveler, trip_id, recipient, list_sent_emails, integrations
):
    push_id = recipient.register_device()

    create_invite(traveler, trip_id, " Mia@Example.com")

    expected = ["Sam Okafor invited you to Lisbon"]
    assert [email["subject"] for email in list_sent_emails(RECIPIENT_EMAIL)] == expected
    assert list_notice_titles(recipient) == expected
    assert [push["title"] for push in integrations.push_sender.list_pushes(push_id)] == expected


@pytest.mark.parametrize("is_verified", [True, False])
def test_email_names_the_inviters_address_only_when_it_is_verified(
    create_traveler, list_sent_emails, is_verified
):
    owner = create_traveler(is_verified=is_verified)

    create_invite(owner, owner.create_trip(), RECIPIENT_EMAIL)

    assert (owner.email in list_sent_emails(RECIPIENT_EMAIL)[0]["body"]) is is_verified


@pytest.mark.parametrize("email", ["mia", "a@example.com, b@example.com", "=?utf-8?q?b?=@a.com"])
def test_malformed_address_is_refused(traveler, trip_id, email):
    assert send_invite(traveler, trip_id, email).json()["fields"][0]["path"] == "email"


def test_accepting_shares_the_trip_and_closes_the_invite(traveler, trip_id, recipient, invite_id):
    plan_id = traveler.create_plan(trip_id)

    response = answer_invite(recipient, invite_id)

    assert response.json() == {"tripId": trip_id}
    assert [plan["id"] for plan in recipient.list_records("plans")] == [plan_id]
    assert list_offered_trips(recipient) == list_notice_titles(recipient) == []
    assert list_pending_emails(traveler, trip_id) == []
    assert list_notice_titles(traveler) == ["Mia Tanaka joined Lisbon"]


def test_declining_closes_the_invite(traveler, trip_id, recipient, invite_id):
    answer_invite(recipient, invite_id, "decline")

    assert list_offered_trips(recipient) == []
    assert list_notice_titles(traveler) == ["Your invite to Lisbon was declined"]
    assert answer_invite(recipient, invite_id).status_code == 404


def test_revoking_withdraws_the_offer(traveler, trip_id, recipient, invite_id):
    traveler.send_request("DELETE", f"/trips/{trip_id}/invites/{invite_id}")

    assert list_offered_trips(recipient) == list_notice_titles(recipient) == []
    assert answer_invite(recipient, invite_id).status_code == 404


def test_invite_cannot_be_revoked_through_another_trip(create_traveler, recipient, invite_id):
    stranger = create_traveler()

    path = f"/trips/{stranger.create_trip()}/invites/{invite_id}"

    assert stranger.send_request("DELETE", path).status_code == 404
    assert list_offered_trips(recipient) == ["Lisbon"]


def test_signing_up_with_the_address_does_not_give_the_invite(traveler, trip_id, sign_up):
    invite_id = create_invite(traveler, trip_id, RECIPIENT_EMAIL)

    registrant = sign_up(RECIPIENT_EMAIL)

    assert list_offered_trips(registrant) == []
    assert answer_invite(registrant, invite_id).status_code == 404


def test_unverified_account_is_not_offered_a_new_invite(traveler, trip_id, sign_up):
    registrant = sign_up(RECIPIENT_EMAIL)

    create_invite(traveler, trip_id, RECIPIENT_EMAIL)

    assert list_offered_trips(registrant) == list_notice_titles(registrant) == []


def test_waiting_invite_is_offered_once_the_address_is_verified(
    traveler, trip_id, sign_up, verify_email
):
    create_invite(traveler, trip_id, RECIPIENT_EMAIL)
    registrant = sign_up(RECIPIENT_EMAIL)

    verify_email(registrant)

    assert list_offered_trips(registrant) == ["Lisbon"]


def test_another_account_cannot_accept(create_traveler, invite_id):
    assert answer_invite(create_traveler(), invite_id).status_code == 404


def test_repeated_invite_sends_the_email_again_and_adds_nothing(
    traveler, trip_id, recipient, invite_id, list_sent_emails
):
    assert create_invite(traveler, trip_id, recipient.email) == invite_id
    assert list_offered_trips(recipient) == ["Lisbon"]
    assert len(list_sent_emails(recipient.email)) == 2


def test_member_cannot_be_invited(traveler, trip_id):
    assert get_error_code(send_invite(traveler, trip_id, traveler.email)) == "already_member"


def test_companion_cannot_invite(trip_id, add_companion):
    response = send_invite(add_companion(trip_id), trip_id, RECIPIENT_EMAIL)

    assert get_error_code(response) == "owner_only"


def test_invites_to_one_address_are_rate_limited(traveler, trip_id):
    statuses = [send_invite(traveler, trip_id, RECIPIENT_EMAIL).status_code for _ in range(6)]

    assert statuses == [201] * 5 + [429]


def test_pending_invites_count_toward_the_member_limit(traveler, trip_id):
    for index in range(49):
        create_invite(traveler, trip_id, f"friend{index}@example.com")

    assert get_error_code(send_invite(traveler, trip_id, RECIPIENT_EMAIL)) == "too_many_members"


def test_offer_follows_a_rename(traveler, trip_id, recipient, invite_id):
    traveler.update_record("trips", trip_id, name="Porto")

    assert list_offered_trips(recipient) == ["Porto"]


def test_deleting_the_trip_withdraws_the_offer(traveler, trip_id, recipient, invite_id):
    traveler.delete_record("trips", trip_id)

    assert list_offered_trips(recipient) == []
    assert answer_invite(recipient, invite_id).status_code == 404


def test_restoring_the_trip_restores_the_offer(traveler, trip_id, recipient, invite_id):
    traveler.delete_record("trips", trip_id)

    traveler.update_record("trips", trip_id, deletedAt=None)

    assert list_offered_trips(recipient) == ["Lisbon"]


def test_invite_follows_a_merge(traveler, trip_id, recipient, invite_id):
    target_id = traveler.create_trip(name="Portugal")

    traveler.update_record("trips", trip_id, mergedIntoTripId=target_id)

    assert list_offered_trips(recipient) == ["Portugal"]
    assert answer_invite(recipient, invite_id).json() == {"tripId": target_id}


def test_merge_keeps_one_invite_per_address(traveler, trip_id, recipient, invite_id):
    target_id = traveler.create_trip(name="Portugal")
    create_invite(traveler, target_id, recipient.email)

    traveler.update_record("trips", trip_id, mergedIntoTripId=target_id)

    assert list_offered_trips(recipient) == ["Portugal"]
    assert list_pending_emails(traveler, target_id) == [recipient.email]


def test_merge_closes_the_invite_of_someone_who_becomes_a_member(
    traveler, trip_id, recipient, invite_id
):
    source_id = traveler.create_trip(name="Porto")
    answer_invite(recipient, create_invite(traveler, source_id, recipient.email))

    traveler.update_record("trips", source_id, mergedIntoTripId=trip_id)

    assert list_offered_trips(recipient) == list_pending_emails(traveler, trip_id) == []
