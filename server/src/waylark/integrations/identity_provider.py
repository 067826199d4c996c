from dataclasses import dataclass
from datetime import datetime, timedelta
from threading import Lock
from typing import Protocol

import httpx2
import structlog
from joserfc.jwk import KeySet

from waylark.core.errors import WaylarkError
from waylark.core.settings import Settings
from waylark.integrations.apple_tokens import AppleTokenClient, create_apple_token_client

logger = structlog.get_logger()

APPLE_ISSUERS = ["https://appleid.apple.com"]
APPLE_KEY_SET_URL = "https://appleid.apple.com/auth/keys"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"

KEY_SET_MAX_AGE = timedelta(hours=1)
# Bounds the requests that tokens with invented key ids can cause.
MIN_FETCH_INTERVAL = timedelta(minutes=1)
REQUEST_TIMEOUT_SECONDS = 5


class IdentityProviderUnavailableError(WaylarkError):
    status_code = 503
    code = "identity_provider_unavailable"


class KeySource(Protocol):
    def get_key_set(self, now: datetime, *, refresh: bool = False) -> KeySet:
        """Return the provider's public keys. Pass `refresh` after meeting an unknown key id."""


@dataclass(frozen=True)
class IdentityProvider:
    issuers: list[str]
    client_ids: list[str]
    key_source: KeySource
    token_client: AppleTokenClient | None = None


class RemoteKeySource:
    """Caches the JSON Web Key Set at `url`. The cached keys stay in use while it is unreachable."""

    def __init__(self, url: str, http_client: httpx2.Client) -> None:
        self._url = url
        self._http_client = http_client
        self._lock = Lock()
        self._key_set: KeySet | None = None
        self._last_fetch_at: datetime | None = None

    def get_key_set(self, now: datetime, *, refresh: bool = False) -> KeySet:
        with self._lock:
            max_age = MIN_FETCH_INTERVAL if refresh or not self._key_set else KEY_SET_MAX_AGE
            if self._last_fetch_at is None or now - self._last_fetch_at >= max_age:
                self._last_fetch_at = now
                self._key_set = self._fetch_key_set() or self._key_set
            if self._key_set is None:
                raise IdentityProviderUnavailableError(f"key set {self._url} is unavailable")
            return self._key_set

    def _fetch_key_set(self) -> KeySet | None:
        try:
            response = self._http_client.get(self._url).raise_for_status()
            return KeySet.import_key_set(response.json())
        except (httpx2.HTTPError, ValueError) as error:
            logger.warning("key_set_fetch_failed", url=self._url, error_type=type(error).__name__)
            return None


def create_identity_providers(settings: Settings) -> dict[str, IdentityProvider]:
    """Return the providers that have client ids, by name."""
    providers = {}
    if settings.apple_client_ids:
        http_client = httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)
        providers["apple"] = IdentityProvider(
            APPLE_ISSUERS,
            settings.apple_client_ids,
            RemoteKeySource(APPLE_KEY_SET_URL, http_client),
            create_apple_token_client(settings, http_client),
        )
    if settings.google_client_ids:
        http_client = httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)
        providers["google"] = IdentityProvider(
            GOOGLE_ISSUERS,
            settings.google_client_ids,
            RemoteKeySource(GOOGLE_KEY_SET_URL, http_client),
        )
    return providers
