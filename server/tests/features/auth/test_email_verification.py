from dataclasses import replace

import pytest
from sqlmodel import select

from tests.support.accounts import get_error_code
from waylark.models.credentials import EmailCode


@pytest.fixture
def traveler(sign_up):
    return sign_up()


def request_code(traveler):
    return traveler.send_request("POST", "/auth/verification-code")


def submit_code(traveler, code):
    return traveler.send_request("POST", "/auth/verify-email", json={"code": code})


def test_mailed_code_verifies_the_email(traveler, read_code):
    before = traveler.pull_changes()
    request_code(traveler)

    submit_code(traveler, read_code())

    assert before["account"]["isEmailVerified"] is False
    assert traveler.pull_changes(before)["account"]["isEmailVerified"] is True


def test_code_is_accepted_with_spaces(traveler, read_code):
    request_code(traveler)
    code = read_code()

    assert submit_code(traveler, f" {code[:4]} {code[4:]}\n").status_code == 204


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 204), (30, 403)])
def test_code_expires_after_30_minutes(traveler, read_code, clock, minutes, expected_status):
    request_code(traveler)
    code = read_code()
    clock.advance_time(minutes=minutes)

    assert submit_code(traveler, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 204), (5, 403)])
def test_code_allows_five_attempts(traveler, read_code, wrong_count, expected_status):
    request_code(traveler)
    for _ in range(wrong_count):
        assert get_error_code(submit_code(traveler, "1")) == "invalid_code"

    assert submit_code(traveler, read_code()).status_code == expected_status


def test_new_code_replaces_the_previous_one(traveler, read_code):
    request_code(traveler)
    first_code = read_code()
    request_code(traveler)

    assert submit_code(traveler, first_code).status_code == 403
    assert submit_code(traveler, read_code()).status_code == 204


def test_code_does_not_verify_another_account(traveler, sign_up, read_code):
    other_traveler = sign_up("mia@example.com")
    request_code(other_traveler)
    request_code(traveler)

    assert submit_code(other_traveler, read_code()).status_code == 403


def test_code_is_stored_hashed(runtime, traveler, read_code):
    request_code(traveler)

    with runtime.begin_transaction() as transaction:
        stored_code = transaction.session.exec(select(EmailCode)).one()
    assert read_code() not in stored_code.model_dump_json()


def test_code_requests_are_rate_limited(traveler):
    statuses = [request_code(traveler).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_verification_is_unavailable_without_a_mail_relay(client, runtime, traveler):
    integrations = replace(runtime.integrations, mail_sender=None)
    client.app.state.runtime = replace(runtime, integrations=integrations)

    assert get_error_code(request_code(traveler)) == "capability_unavailable"
