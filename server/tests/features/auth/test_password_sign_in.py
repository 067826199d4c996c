import jwt
import pytest
from sqlmodel import select

from tests.support.accounts import EMAIL, PASSWORD, get_error_code
from tests.support.traveler import Traveler
from waylark.models.users import User, UserSession

SIGN_UP_FIELDS = {"email": EMAIL, "password": PASSWORD, "displayName": "Sam"}


def test_email_ignores_case_and_surrounding_spaces(sign_up, send_sign_in):
    traveler = sign_up(" Sam@Example.com ")

    response = send_sign_in("SAM@example.COM  ")

    assert response.json()["account"]["id"] == str(traveler.id)
    assert response.json()["account"]["email"] == EMAIL


def test_registered_email_is_refused_in_any_case(client, sign_up):
    sign_up()

    response = client.post("/auth/sign-up", json=SIGN_UP_FIELDS | {"email": EMAIL.upper()})

    assert (response.status_code, get_error_code(response)) == (409, "email_taken")


def test_wrong_password_and_unknown_email_get_the_same_response(sign_up, send_sign_in):
    sign_up()

    wrong_password = send_sign_in(password="another password")
    unknown_email = send_sign_in("nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 403
    assert wrong_password.json() == unknown_email.json()


@pytest.mark.parametrize("password", ["", "any password"])
def test_account_without_a_password_refuses_password_sign_in(traveler, send_sign_in, password):
    assert get_error_code(send_sign_in(traveler.email, password)) == "invalid_credentials"


def test_sign_in_is_rate_limited_per_email(sign_up, send_sign_in):
    sign_up()
    sign_up("mia@example.com")
    for _ in range(10):
        send_sign_in(EMAIL.upper(), "wrong password")

    assert send_sign_in().status_code == 429
    assert send_sign_in("mia@example.com").status_code == 200


@pytest.mark.parametrize("password", ["hunter2", "hunter2" * 100])
def test_refused_password_is_not_echoed(client, password):
    response = client.post("/auth/sign-up", json=SIGN_UP_FIELDS | {"password": password})

    assert response.json()["fields"][0]["path"] == "password"
    assert "hunter2" not in response.text


def test_password_is_not_truncated_at_a_nul_character(client, send_sign_in):
    client.post("/auth/sign-up", json=SIGN_UP_FIELDS | {"password": "pass\0word123"})

    assert send_sign_in(password="pass").status_code == 403
    assert send_sign_in(password="pass\0word123").status_code == 200


def test_password_is_stored_as_an_argon2_hash(runtime, sign_up):
    traveler = sign_up()

    with runtime.begin_transaction() as transaction:
        assert transaction.session.get(User, traveler.id).password_hash.startswith("$argon2id$")


def test_sign_out_revokes_only_its_own_session(client, clock, sign_up, send_sign_in):
    phone = sign_up()
    tablet = Traveler(client, clock, **send_sign_in().json())

    phone.send_request("POST", "/auth/sign-out")

    assert phone.send_pull().status_code == 401
    assert tablet.send_pull().status_code == 200


def test_session_lasts_while_it_is_used_once_a_year(traveler, clock, run_scans):
    for _ in range(2):
        clock.advance_time(days=360)
        run_scans()

        assert traveler.send_pull().status_code == 200


def test_session_expires_after_a_year_without_use(traveler, clock):
    clock.advance_time(days=366)

    assert traveler.send_pull().status_code == 401


def test_expired_session_is_purged(runtime, traveler, clock, run_scans):
    clock.advance_time(days=366)

    run_scans()

    with runtime.begin_transaction() as transaction:
        assert transaction.session.exec(select(UserSession)).all() == []


def test_token_signed_with_another_key_is_refused(traveler):
    claims = jwt.decode(traveler.token, options={"verify_signature": False})
    traveler.token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert traveler.send_pull().status_code == 401
