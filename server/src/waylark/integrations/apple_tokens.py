"""The token and revocation endpoints of the Sign in with Apple REST API."""

from dataclasses import dataclass
from datetime import datetime

import httpx2
import structlog
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import BaseModel, ValidationError

from waylark.core.settings import Settings

logger = structlog.get_logger()

APPLE_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str


@dataclass(frozen=True)
class AppleTokenClient:
    """Logs a failure instead of raising it, since neither sign-in nor deletion depends on it."""

    client_id: str
    team_id: str
    key_id: str
    private_key: ECKey
    redirect_uri: str
    http_client: httpx2.Client

    def exchange_code(self, code: str, now: datetime) -> TokenResponse | None:
        form = {"grant_type": "authorization_code", "code": code, "redirect_uri": self.redirect_uri}
        try:
            return TokenResponse.model_validate_json(self._post_form("/auth/token", form, now))
        except (httpx2.HTTPError, ValidationError) as error:
            log_failure("apple_code_exchange_failed", error)
            return None

    def revoke_token(self, refresh_token: str, now: datetime) -> None:
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        try:
            self._post_form("/auth/revoke", form, now)
        except httpx2.HTTPError as error:
            log_failure("apple_token_revocation_failed", error)

    def _post_form(self, path: str, form: dict[str, str], now: datetime) -> bytes:
        credentials = {"client_id": self.client_id, "client_secret": self._create_secret(now)}
        response = self.http_client.post(APPLE_URL + path, data=credentials | form)
        return response.raise_for_status().content

    def _create_secret(self, now: datetime) -> str:
        issued_at = int(now.timestamp())
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_URL,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode({"alg": "ES256", "kid": self.key_id}, claims, self.private_key)


def log_failure(event: str, error: Exception) -> None:
    """Leave out the error's message, which can quote a token."""
    status_code = error.response.status_code if isinstance(error, httpx2.HTTPStatusError) else None
    logger.warning(event, error_type=type(error).__name__, status_code=status_code)


def create_apple_token_client(settings: Settings, http_client: httpx2.Client) -> AppleTokenClient:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise ValueError(
            "APPLE_CLIENT_IDS requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
        )
    return AppleTokenClient(
        client_id=settings.apple_client_ids[0],
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=ECKey.import_key(settings.apple_private_key.get_secret_value()),
        redirect_uri=f"{settings.public_url}/auth/apple/callback",
        http_client=http_client,
    )
