from tests.support.accounts import create_invite


def send_rename(traveler, display_name):
    return traveler.send_request("PATCH", "/account", json={"displayName": display_name})


def test_new_name_reaches_the_users_devices(traveler):
    before = traveler.pull_changes()

    send_rename(traveler, "  Sam O. ")

    assert traveler.pull_changes(before)["account"]["displayName"] == "Sam O."


def test_new_name_reaches_companions(traveler, trip_id, add_companion):
    companion = add_companion(trip_id)
    before = companion.pull_changes()

    send_rename(traveler, "Sam O.")

    [trip] = companion.pull_changes(before)["trips"]
    assert {member["displayName"] for member in trip["members"]} == {"Sam O.", "Mia Tanaka"}


def test_new_name_reaches_open_offers(traveler, trip_id, create_traveler):
    recipient = create_traveler()
    create_invite(traveler, trip_id, recipient.email)

    send_rename(traveler, "Sam O.")

    assert recipient.list_records("invites")[0]["inviterName"] == "Sam O."


def test_blank_name_is_refused(traveler):
    assert send_rename(traveler, "   ").status_code == 422
