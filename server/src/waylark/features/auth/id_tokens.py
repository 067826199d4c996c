from dataclasses import dataclass
from datetime import datetime

from authlib.oauth2.claims import ClaimsOption
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError

from waylark.core.errors import PermissionDeniedError
from waylark.integrations.identity_provider import IdentityProvider

ALGORITHMS = ["RS256"]
CLOCK_LEEWAY_SECONDS = 60


@dataclass(frozen=True)
class ProviderIdentity:
    subject: str
    verified_email: str | None
    name: str | None


def verify_id_token(
    provider: IdentityProvider, id_token: str, nonce: str, now: datetime
) -> ProviderIdentity:
    """Check the signature, issuer, audience, expiry and nonce."""
    options: dict[str, ClaimsOption] = {
        "iss": {"essential": True, "values": provider.issuers},
        "aud": {"essential": True, "values": provider.client_ids},
    }
    try:
        token = decode_token(provider, id_token, now)
        claims = CodeIDToken(token.claims, token.header, options, {"nonce": nonce})
        claims.validate(int(now.timestamp()), CLOCK_LEEWAY_SECONDS)
    except (JoseError, ValueError) as error:
        raise create_invalid_token_error(type(error).__name__) from error

    # Apple can send the boolean as a string.
    has_verified_email = claims.get("email_verified") in (True, "true") and "email" in claims
    return ProviderIdentity(
        subject=claims["sub"],
        verified_email=claims["email"].lower() if has_verified_email else None,
        name=claims.get("name"),
    )


def decode_token(provider: IdentityProvider, id_token: str, now: datetime) -> jwt.Token:
    try:
        return jwt.decode(id_token, provider.key_source.get_key_set(now), ALGORITHMS)
    except InvalidKeyIdError:
        # The provider may have rotated its keys.
        return jwt.decode(id_token, provider.key_source.get_key_set(now, refresh=True), ALGORITHMS)


def create_invalid_token_error(reason: str) -> PermissionDeniedError:
    return PermissionDeniedError(f"idToken was refused: {reason}", code="invalid_id_token")
