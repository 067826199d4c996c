from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

import httpx2
import pytest
from joserfc.jwk import KeySet, RSAKey

from dev.fakes.identity_provider import CLIENT_ID, create_id_token, get_issuer, get_signing_key
from waylark.features.auth.id_tokens import verify_id_token
from waylark.integrations.identity_provider import (
    IdentityProvider,
    IdentityProviderUnavailableError,
    RemoteKeySource,
    create_identity_providers,
)

NOW = datetime(2027, 4, 1, 12, tzinfo=UTC)


@dataclass
class MockKeyServer:
    key: RSAKey = field(default_factory=get_signing_key)
    status_code: int = 200
    request_count: int = 0

    def handle_request(self, _request):
        self.request_count += 1
        return httpx2.Response(self.status_code, json=KeySet([self.key]).as_dict(private=False))


@pytest.fixture
def key_server():
    return MockKeyServer()


@pytest.fixture
def key_source(key_server):
    http_client = httpx2.Client(transport=httpx2.MockTransport(key_server.handle_request))
    return RemoteKeySource("https://provider.example/keys", http_client)


@pytest.mark.parametrize(
    ("seconds", "refresh", "expected_count"),
    [(3599, False, 1), (3600, False, 2), (59, True, 1), (60, True, 2)],
)
def test_keys_are_cached_for_an_hour_and_refreshed_at_most_once_a_minute(
    key_source, key_server, seconds, refresh, expected_count
):
    key_source.get_key_set(NOW)

    key_source.get_key_set(NOW + timedelta(seconds=seconds), refresh=refresh)

    assert key_server.request_count == expected_count


def test_token_signed_with_a_rotated_key_is_accepted(key_source, key_server):
    key_server.key = RSAKey.generate_key(2048, auto_kid=True)
    key_source.get_key_set(NOW - timedelta(minutes=5))
    key_server.key = get_signing_key()
    provider = IdentityProvider([get_issuer("google")], [CLIENT_ID], key_source)
    id_token = create_id_token("google", NOW, sub="subject-1", nonce="nonce-1")

    assert verify_id_token(provider, id_token, "nonce-1", NOW).subject == "subject-1"


def test_cached_keys_outlast_an_outage(key_source, key_server):
    key_set = key_source.get_key_set(NOW)
    key_server.status_code = 500

    assert key_source.get_key_set(NOW + timedelta(hours=2)) is key_set


def test_outage_without_cached_keys_is_reported(key_source, key_server):
    key_server.status_code = 500

    with pytest.raises(IdentityProviderUnavailableError):
        key_source.get_key_set(NOW)


def test_only_providers_with_client_ids_are_offered(settings):
    settings.google_client_ids = ["ios-client"]

    assert list(create_identity_providers(settings)) == ["google"]
