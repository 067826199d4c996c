import pytest

from tests.support.accounts import EMAIL, PASSWORD, get_error_code
from tests.support.traveler import Traveler
from waylark.features.assistants.tokens import authenticate_token, create_token

NEW_PASSWORD = "a brand new password"


def send_reset(client, code, email=EMAIL):
    fields = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=fields)


def send_change(traveler, current_password=PASSWORD):
    fields = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return traveler.send_request("POST", "/auth/change-password", json=fields)


@pytest.fixture
def request_reset_code(client, read_code):
    def request_code():
        client.post("/auth/reset-code", json={"email": EMAIL})
        return read_code()

    return request_code


def test_reset_replaces_the_password(client, sign_up, request_reset_code, send_sign_in):
    sign_up()

    send_reset(client, request_reset_code())

    assert send_sign_in(password=PASSWORD).status_code == 403
    assert send_sign_in(password=NEW_PASSWORD).status_code == 200


def test_reset_ends_other_sessions_and_starts_one(client, clock, sign_up, request_reset_code):
    old_device = sign_up()

    new_device = Traveler(client, clock, **send_reset(client, request_reset_code()).json())

    assert old_device.send_pull().status_code == 401
    assert new_device.send_pull().status_code == 200


def test_reset_code_works_once(client, sign_up, request_reset_code):
    sign_up()
    code = request_reset_code()
    send_reset(client, code)

    assert get_error_code(send_reset(client, code)) == "invalid_code"


def test_verification_code_cannot_reset_the_password(client, sign_up, read_code):
    sign_up().send_request("POST", "/auth/verification-code")

    assert get_error_code(send_reset(client, read_code())) == "invalid_code"


def test_reset_does_not_reveal_that_an_email_is_unknown(client, list_sent_emails):
    assert client.post("/auth/reset-code", json={"email": EMAIL}).status_code == 204
    assert get_error_code(send_reset(client, "12345678")) == "invalid_code"
    assert list_sent_emails(EMAIL) == []


def test_reset_requests_are_rate_limited(client):
    responses = [client.post("/auth/reset-code", json={"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_reset_of_an_unverified_account_verifies_it_and_replaces_its_calendar_url(
    client, sign_up, request_reset_code
):
    registrant = sign_up()

    account = send_reset(client, request_reset_code()).json()["account"]

    assert account["isEmailVerified"] is True
    assert account["calendarUrl"] != registrant.account["calendarUrl"]


def test_reset_of_an_unverified_account_revokes_its_assistant_tokens(
    client, runtime, sign_up, request_reset_code
):
    registrant = sign_up()
    with runtime.begin_transaction() as transaction:
        _, secret = create_token(transaction, registrant.id, "Laptop", can_read_trips=True)

    send_reset(client, request_reset_code())

    assert authenticate_token(runtime, secret) is None


def test_reset_of_an_unverified_account_removes_its_allowed_senders(
    client, sign_up, request_reset_code
):
    response = sign_up().send_request(
        "POST", "/forwarding/senders", json={"email": "registrant@example.com"}
    )
    assert response.status_code == 204

    account = send_reset(client, request_reset_code()).json()["account"]

    assert account["senderEmails"] == []


def test_reset_of_a_verified_account_keeps_its_calendar_url(
    client, create_traveler, request_reset_code
):
    traveler = create_traveler(EMAIL)

    account = send_reset(client, request_reset_code()).json()["account"]

    assert account["calendarUrl"] == traveler.account["calendarUrl"]


def test_change_ends_only_the_other_sessions(client, clock, sign_up, send_sign_in):
    phone = sign_up()
    tablet = Traveler(client, clock, **send_sign_in().json())

    send_change(phone)

    assert phone.send_pull().status_code == 200
    assert tablet.send_pull().status_code == 401


@pytest.mark.parametrize("current_password", ["wrong password", None])
def test_change_requires_the_current_password(sign_up, send_sign_in, current_password):
    response = send_change(sign_up(), current_password)

    assert (response.status_code, get_error_code(response)) == (403, "wrong_password")
    assert send_sign_in().status_code == 200


def test_change_invalidates_a_pending_reset_code(client, sign_up, request_reset_code):
    traveler = sign_up()
    code = request_reset_code()

    send_change(traveler)

    assert get_error_code(send_reset(client, code)) == "invalid_code"


def test_change_is_announced_by_email(sign_up, list_sent_emails):
    send_change(sign_up())

    assert list_sent_emails(EMAIL)[-1]["subject"] == "Your Waylark password was changed"


def test_account_without_a_password_can_set_one(traveler, send_sign_in):
    send_change(traveler, current_password=None)

    assert send_sign_in(traveler.email, NEW_PASSWORD).status_code == 200
