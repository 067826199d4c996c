"""Stands in for Apple and Google. Its tokens go through the real verification."""

from datetime import datetime
from functools import cache
from typing import Any

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from waylark.integrations.identity_provider import IdentityProvider

CLIENT_ID = "waylark-dev"
TOKEN_LIFETIME_SECONDS = 600


@cache
def get_signing_key() -> RSAKey:
    """The dev API is one process, and it both signs and verifies."""
    return RSAKey.generate_key(2048, auto_kid=True)


def get_issuer(provider_name: str) -> str:
    return f"https://{provider_name}.waylark.example"


class FakeKeySource:
    def get_key_set(self, now: datetime, *, refresh: bool = False) -> KeySet:
        return KeySet([get_signing_key()])


def create_id_token(provider_name: str, now: datetime, **claims: Any) -> str:
    issued_at = int(now.timestamp())
    default_claims = {
        "iss": get_issuer(provider_name),
        "aud": CLIENT_ID,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        "email_verified": True,
    }
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, default_claims | claims, key)


def create_fake_identity_providers() -> dict[str, IdentityProvider]:
    return {
        name: IdentityProvider([get_issuer(name)], [CLIENT_ID], FakeKeySource())
        for name in ("apple", "google")
    }
