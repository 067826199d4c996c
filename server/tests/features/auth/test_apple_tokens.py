from dataclasses import dataclass, field, replace
from urllib.parse import parse_qsl

import httpx2
import pytest
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import SecretStr

from dev.fakes.identity_provider import CLIENT_ID, create_id_token
from tests.support.accounts import EMAIL
from tests.support.traveler import Traveler
from waylark.integrations.apple_tokens import create_apple_token_client
from waylark.integrations.identity_provider import create_identity_providers

PRIVATE_KEY = ECKey.generate_key("P-256")
SUBJECT = "subject-1"


def refuse_request(_request):
    return httpx2.Response(400, json={"error": "invalid_grant"})


def raise_timeout(request):
    raise httpx2.ReadTimeout("timed out", request=request)


def respond_with_html(_request):
    return httpx2.Response(200, text="<html>")


def respond_with_malformed_id_token(_request):
    return httpx2.Response(200, json={"id_token": "a.b.c", "refresh_token": "refresh"})


@dataclass
class MockAppleServer:
    id_token: str
    engine: object
    failure_handler: object = None
    requests: list = field(default_factory=list)
    open_connection_counts: list = field(default_factory=list)

    def handle_request(self, request):
        form = dict(parse_qsl(request.content.decode()))
        self.requests.append((str(request.url), form))
        self.open_connection_counts.append(self.engine.pool.checkedout())
        if self.failure_handler:
            return self.failure_handler(request)
        if request.url.path == "/auth/revoke":
            return httpx2.Response(200)
        body = {"id_token": self.id_token, "refresh_token": f"refresh-for-{form['code']}"}
        return httpx2.Response(200, json=body)

    def list_revoked_tokens(self):
        return [form["token"] for url, form in self.requests if url.endswith("/auth/revoke")]


@pytest.fixture
def apple_settings(settings):
    settings.apple_client_ids = [CLIENT_ID]
    settings.apple_team_id = "TEAM123456"
    settings.apple_key_id = "KEY1234567"
    settings.apple_private_key = SecretStr(PRIVATE_KEY.as_pem(private=True).decode())
    return settings


@pytest.fixture
def apple_server(apple_settings, integrations, engine, clock):
    server = MockAppleServer(create_id_token("apple", clock.now, sub=SUBJECT), engine)
    http_client = httpx2.Client(transport=httpx2.MockTransport(server.handle_request))
    providers = integrations.identity_providers
    token_client = create_apple_token_client(apple_settings, http_client)
    providers["apple"] = replace(providers["apple"], token_client=token_client)
    return server


@pytest.fixture
def sign_in(apple_server, client, clock):
    def send_sign_in(code="code-1", provider="apple"):
        nonce = client.post("/auth/nonce").json()
        claims = {"sub": SUBJECT, "email": EMAIL, "nonce": nonce["nonce"]}
        request = {
            "provider": provider,
            "idToken": create_id_token(provider, clock.now, **claims),
            "nonceVerifier": nonce["nonceVerifier"],
            "authorizationCode": code,
        }
        response = client.post("/auth/provider-sign-in", json=request)
        assert response.status_code == 200
        return Traveler(client, clock, **response.json())

    return send_sign_in


def delete_account(traveler, **body):
    return traveler.send_request("POST", "/account/delete", json=body)


def test_sign_in_exchanges_the_code(sign_in, apple_server):
    sign_in()

    [(url, form)] = apple_server.requests
    del form["client_secret"]
    assert url == "https://appleid.apple.com/auth/token"
    assert form == {
        "client_id": CLIENT_ID,
        "grant_type": "authorization_code",
        "code": "code-1",
        "redirect_uri": "http://testserver/auth/apple/callback",
    }


def test_client_secret_is_signed_with_the_private_key(sign_in, apple_server, clock):
    sign_in()

    [(_, form)] = apple_server.requests
    secret = jwt.decode(form["client_secret"], PRIVATE_KEY, ["ES256"])
    issued_at = int(clock.now.timestamp())
    assert secret.header["kid"] == "KEY1234567"
    assert secret.claims == {
        "iss": "TEAM123456",
        "sub": CLIENT_ID,
        "aud": "https://appleid.apple.com",
        "iat": issued_at,
        "exp": issued_at + 300,
    }


def test_deletion_revokes_the_refresh_token(sign_in, apple_server):
    delete_account(sign_in())

    url, form = apple_server.requests[-1]
    del form["client_secret"]
    assert url == "https://appleid.apple.com/auth/revoke"
    assert form == {
        "client_id": CLIENT_ID,
        "token": "refresh-for-code-1",
        "token_type_hint": "refresh_token",
    }


def test_deletion_revokes_the_token_of_the_latest_sign_in(sign_in, apple_server):
    sign_in("code-1")

    delete_account(sign_in("code-2"))

    assert apple_server.list_revoked_tokens() == ["refresh-for-code-2"]


def test_no_database_connection_is_held_during_a_request(sign_in, apple_server):
    delete_account(sign_in())

    assert apple_server.open_connection_counts == [0, 0]


@pytest.mark.parametrize(
    "failure_handler",
    [refuse_request, raise_timeout, respond_with_html, respond_with_malformed_id_token],
)
def test_failed_exchange_signs_in_and_keeps_the_stored_token(
    sign_in, apple_server, failure_handler
):
    sign_in("code-1")
    apple_server.failure_handler = failure_handler

    delete_account(sign_in("code-2"))

    assert apple_server.list_revoked_tokens() == ["refresh-for-code-1"]


@pytest.mark.parametrize("failure_handler", [refuse_request, raise_timeout])
def test_failed_revocation_does_not_block_the_deletion(sign_in, apple_server, failure_handler):
    traveler = sign_in()
    apple_server.failure_handler = failure_handler

    assert delete_account(traveler).status_code == 204
    assert traveler.send_request("GET", "/account/export").status_code == 401


def test_refused_deletion_revokes_nothing(sign_in, apple_server):
    traveler = sign_in()
    traveler.send_request("POST", "/auth/change-password", json={"newPassword": "long enough"})

    assert delete_account(traveler, password="wrong password").status_code == 403
    assert apple_server.list_revoked_tokens() == []


def test_token_of_another_subject_is_not_stored(sign_in, apple_server, clock):
    apple_server.id_token = create_id_token("apple", clock.now, sub="subject-2")

    delete_account(sign_in())

    assert apple_server.list_revoked_tokens() == []


@pytest.mark.parametrize(("provider", "code"), [("google", "code-1"), ("apple", None)])
def test_apple_is_not_called_without_an_apple_code(sign_in, apple_server, provider, code):
    delete_account(sign_in(code, provider))

    assert apple_server.requests == []


def test_export_leaves_out_the_refresh_token(sign_in):
    export = sign_in().send_request("GET", "/account/export")

    assert export.json()["signInProviders"] == ["apple"]
    assert "refresh-for" not in export.text


def test_configured_apple_provider_has_a_token_client(apple_settings):
    assert create_identity_providers(apple_settings)["apple"].token_client.client_id == CLIENT_ID


def test_apple_client_id_without_a_private_key_is_refused(apple_settings):
    apple_settings.apple_private_key = None

    with pytest.raises(ValueError, match="APPLE_PRIVATE_KEY"):
        create_identity_providers(apple_settings)
