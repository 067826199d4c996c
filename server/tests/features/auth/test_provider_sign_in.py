from dataclasses import replace
from urllib.parse import parse_qs, urlsplit

import pytest
from joserfc import jws, jwt
from joserfc.jwk import OctKey, RSAKey

from dev.fakes.identity_provider import create_id_token, get_issuer, get_signing_key
from tests.support.accounts import EMAIL, create_invite, get_error_code
from tests.support.traveler import Traveler


@pytest.fixture
def build_request(client, clock):
    def build_body(provider="google", **claims):
        nonce = client.post("/auth/nonce").json()
        claims = {"sub": "subject-1", "email": EMAIL, "nonce": nonce["nonce"]} | claims
        id_token = create_id_token(provider, clock.now, **claims)
        return {"provider": provider, "idToken": id_token, "nonceVerifier": nonce["nonceVerifier"]}

    return build_body


@pytest.fixture
def send_request(client):
    return lambda request: client.post("/auth/provider-sign-in", json=request)


def test_first_sign_in_creates_a_verified_account(build_request, send_request):
    account = send_request(build_request(email="Sam@Example.com", name="Sam O")).json()["account"]

    assert (account["email"], account["displayName"]) == (EMAIL, "Sam O")
    assert (account["isEmailVerified"], account["hasPassword"]) == (True, False)


def test_apple_sign_in_takes_the_name_from_the_request(build_request, send_request):
    request = build_request("apple", email_verified="true") | {"displayName": "Sam Okafor"}

    assert send_request(request).json()["account"]["displayName"] == "Sam Okafor"


def test_subject_identifies_the_account_after_its_email_changes(build_request, send_request):
    first_account = send_request(build_request()).json()["account"]

    second_account = send_request(build_request(email="new@example.com")).json()["account"]

    assert second_account["id"] == first_account["id"]


def test_sign_in_joins_a_verified_account(create_traveler, build_request, send_request):
    traveler = create_traveler(EMAIL)

    assert send_request(build_request()).json()["account"]["id"] == str(traveler.id)


def test_sign_in_never_joins_an_unverified_password_account(sign_up, build_request, send_request):
    sign_up()

    response = send_request(build_request())

    assert (response.status_code, get_error_code(response)) == (409, "account_unverified")


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_email_that_the_provider_did_not_verify_is_refused(
    build_request, send_request, email_verified
):
    response = send_request(build_request(email_verified=email_verified))

    assert get_error_code(response) == "provider_email_unverified"


def test_new_account_is_offered_its_waiting_invite(
    client, clock, traveler, trip_id, build_request, send_request
):
    create_invite(traveler, trip_id, EMAIL)

    recipient = Traveler(client, clock, **send_request(build_request()).json())

    assert [offer["tripName"] for offer in recipient.list_records("invites")] == ["Lisbon"]


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": get_issuer("apple")},
        {"aud": "another-app"},
        {"aud": []},
        {"exp": 1_700_000_000},
        {"nonce": "another-nonce"},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_a_wrong_claim_is_refused(build_request, send_request, claims):
    response = send_request(build_request(**claims))

    assert (response.status_code, get_error_code(response)) == (403, "invalid_id_token")


@pytest.mark.parametrize(("algorithm", "key_type"), [("RS256", RSAKey), ("HS256", OctKey)])
def test_token_signed_with_another_key_is_refused(build_request, send_request, algorithm, key_type):
    request = build_request()
    claims = jwt.decode(request["idToken"], get_signing_key()).claims
    header = jws.extract_compact(request["idToken"].encode()).headers() | {"alg": algorithm}
    request["idToken"] = jwt.encode(header, claims, key_type.generate_key(2048))

    assert get_error_code(send_request(request)) == "invalid_id_token"


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "e30.e30.", "W10.e30.e30"])
def test_malformed_token_is_refused(build_request, send_request, id_token):
    response = send_request(build_request() | {"idToken": id_token})

    assert get_error_code(response) == "invalid_id_token"


def test_token_works_once(build_request, send_request):
    request = build_request()
    send_request(request)

    assert get_error_code(send_request(request)) == "invalid_id_token"


def test_token_is_useless_without_the_nonce_verifier(build_request, send_request):
    request = build_request()
    request["nonceVerifier"] = jwt.decode(request["idToken"], get_signing_key()).claims["nonce"]

    assert get_error_code(send_request(request)) == "invalid_id_token"


def test_expired_nonce_is_refused(build_request, send_request, clock):
    request = build_request(exp=4_000_000_000)
    clock.advance_time(minutes=15)

    assert get_error_code(send_request(request)) == "invalid_id_token"


def test_unconfigured_provider_is_unavailable(client, runtime, build_request, send_request):
    integrations = replace(runtime.integrations, identity_providers={})
    client.app.state.runtime = replace(runtime, integrations=integrations)

    assert get_error_code(send_request(build_request())) == "capability_unavailable"


def test_apple_response_is_relayed_to_the_app(client):
    form = {"state": "s&1", "id_token": "a.b.c", "code": "code-1"}

    response = client.post("/auth/apple/callback", data=form, follow_redirects=False)

    location = urlsplit(response.headers["location"])
    assert (response.status_code, location.scheme) == (303, "waylark")
    assert parse_qs(location.query) == {"state": ["s&1"], "code": ["code-1"], "id_token": ["a.b.c"]}
