"""Sign-in with an Apple or Google ID token."""

import secrets
from datetime import timedelta
from hashlib import sha256

from sqlmodel import col, delete

from waylark.core.errors import CapabilityUnavailableError, ConflictError, PermissionDeniedError
from waylark.features.accounts.service import create_user, find_user_by_email, get_user
from waylark.features.auth.id_tokens import (
    ProviderIdentity,
    create_invalid_token_error,
    verify_id_token,
)
from waylark.features.auth.provider_tokens import fetch_refresh_token
from waylark.features.auth.schemas import NonceResponse, ProviderSignInRequest, SessionResponse
from waylark.features.auth.service import SIGN_IN_LIMIT_PER_ADDRESS, start_session
from waylark.features.auth.verification import mark_email_verified
from waylark.features.common.runtime import Runtime, Transaction
from waylark.models.credentials import SignInNonce
from waylark.models.users import User, UserIdentity

NONCE_LIFETIME = timedelta(minutes=15)
MAX_NAME_LENGTH = 80


def derive_nonce(nonce_verifier: str) -> str:
    """The token holds only this hash, so an app that intercepts the redirect cannot use it."""
    return sha256(nonce_verifier.encode()).hexdigest()


def create_nonce(runtime: Runtime, client_address: str) -> NonceResponse:
    runtime.rate_limiter.record_attempt(SIGN_IN_LIMIT_PER_ADDRESS, "sign_in", client_address)
    nonce_verifier = secrets.token_urlsafe(32)
    nonce = derive_nonce(nonce_verifier)
    with runtime.begin_transaction() as transaction:
        expires_at = transaction.now + NONCE_LIFETIME
        transaction.session.add(SignInNonce(nonce=nonce, expires_at=expires_at))
    return NonceResponse(nonce=nonce, nonce_verifier=nonce_verifier)


def sign_in_with_provider(
    runtime: Runtime, request: ProviderSignInRequest, client_address: str
) -> SessionResponse:
    runtime.rate_limiter.record_attempt(SIGN_IN_LIMIT_PER_ADDRESS, "sign_in", client_address)
    provider = runtime.integrations.identity_providers.get(request.provider)
    if provider is None:
        raise CapabilityUnavailableError(f"provider {request.provider} is not configured")
    nonce = derive_nonce(request.nonce_verifier)
    now = runtime.clock.get_current_time()
    identity = verify_id_token(provider, request.id_token, nonce, now)
    refresh_token = fetch_refresh_token(provider, request.authorization_code, identity.subject, now)

    with runtime.begin_transaction() as transaction:
        redeem_nonce(transaction, nonce)
        link = transaction.session.get(UserIdentity, (request.provider, identity.subject))
        if link is None:
            link = UserIdentity(
                provider=request.provider,
                subject=identity.subject,
                user_id=find_or_create_user(transaction, identity, request.display_name).id,
                created_at=transaction.now,
            )
            transaction.session.add(link)
        link.refresh_token = refresh_token or link.refresh_token
        return start_session(transaction, get_user(transaction, link.user_id))


def redeem_nonce(transaction: Transaction, nonce: str) -> None:
    result = transaction.session.exec(
        delete(SignInNonce).where(
            col(SignInNonce.nonce) == nonce, col(SignInNonce.expires_at) > transaction.now
        )
    )
    if result.rowcount == 0:
        raise create_invalid_token_error("nonce is unknown, expired or used")


def find_or_create_user(
    transaction: Transaction, identity: ProviderIdentity, display_name: str | None
) -> User:
    email = identity.verified_email
    if email is None:
        raise PermissionDeniedError(
            "idToken has no verified email", code="provider_email_unverified"
        )
    if user := find_user_by_email(transaction, email):
        # Whoever chose that account's password has not proved that the address is theirs.
        if user.email_verified_at is None:
            raise ConflictError(
                "email belongs to an unverified password account", code="account_unverified"
            )
        return user
    name = display_name or identity.name or email.partition("@")[0]
    user = create_user(
        transaction, email=email, display_name=name[:MAX_NAME_LENGTH], password_hash=None
    )
    mark_email_verified(transaction, user)
    return user
