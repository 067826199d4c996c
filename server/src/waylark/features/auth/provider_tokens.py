"""Apple requires that deleting an account revokes its refresh token, so sign-in fetches one."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import structlog
from joserfc.errors import JoseError
from sqlmodel import select

from waylark.features.auth.id_tokens import decode_token
from waylark.features.common.runtime import Runtime, Transaction
from waylark.integrations.identity_provider import IdentityProvider
from waylark.models.users import UserIdentity

logger = structlog.get_logger()


def fetch_refresh_token(
    provider: IdentityProvider, code: str | None, subject: str, now: datetime
) -> str | None:
    """Exchange `code`, and return the refresh token if the provider issued it for `subject`."""
    if provider.token_client is None or code is None:
        return None
    tokens = provider.token_client.exchange_code(code, now)
    if tokens is None:
        return None
    try:
        token_subject = decode_token(provider, tokens.id_token, now).claims.get("sub")
    except (JoseError, ValueError) as error:
        logger.warning("exchanged_id_token_refused", error_type=type(error).__name__)
        return None
    return tokens.refresh_token if token_subject == subject else None


def list_identities(transaction: Transaction, user_id: UUID) -> Sequence[UserIdentity]:
    query = select(UserIdentity).where(UserIdentity.user_id == user_id)
    return transaction.session.exec(query).all()


def revoke_refresh_tokens(runtime: Runtime, identities: Sequence[UserIdentity]) -> None:
    for identity in identities:
        provider = runtime.integrations.identity_providers.get(identity.provider)
        if provider and provider.token_client and identity.refresh_token:
            now = runtime.clock.get_current_time()
            provider.token_client.revoke_token(identity.refresh_token, now)
