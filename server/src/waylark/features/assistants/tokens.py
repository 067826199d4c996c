import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update

from waylark.core.errors import InvalidInputError, NotFoundError
from waylark.features.common.runtime import Runtime, Transaction
from waylark.models.assistants import AssistantScope, AssistantToken

# The prefix lets people and secret scanners recognize a leaked token.
TOKEN_PREFIX = "wlk_"
MAX_TOKEN_COUNT = 20
LAST_USE_RESOLUTION = timedelta(minutes=1)


def hash_secret(secret: str) -> str:
    """A secret has 256 random bits, so a fast hash without salt is enough."""
    return hashlib.sha256(secret.encode()).hexdigest()


def create_token(
    transaction: Transaction, user_id: UUID, label: str, *, can_read_trips: bool
) -> tuple[AssistantToken, str]:
    """Return the new token and its secret, which is not stored."""
    if len(list_tokens(transaction, user_id)) >= MAX_TOKEN_COUNT:
        raise InvalidInputError(
            f"an account is limited to {MAX_TOKEN_COUNT} assistant tokens", code="too_many_tokens"
        )
    secret = TOKEN_PREFIX + secrets.token_urlsafe(32)
    token = AssistantToken(
        user_id=user_id,
        label=label,
        token_hash=hash_secret(secret),
        scopes=list(AssistantScope) if can_read_trips else [AssistantScope.WRITE],
        created_at=transaction.now,
    )
    transaction.session.add(token)
    return token, secret


def list_tokens(transaction: Transaction, user_id: UUID) -> list[AssistantToken]:
    query = (
        select(AssistantToken)
        .where(AssistantToken.user_id == user_id)
        .order_by(col(AssistantToken.created_at).desc())
    )
    return list(transaction.session.exec(query))


def revoke_token(transaction: Transaction, user_id: UUID, token_id: UUID) -> None:
    token = transaction.session.get(AssistantToken, token_id, with_for_update=True)
    if token is None or token.user_id != user_id:
        raise NotFoundError(f"assistant token {token_id} not found")
    transaction.session.delete(token)


def authenticate_token(runtime: Runtime, secret: str) -> AssistantToken | None:
    """Return the token of `secret` and record its use, or None when it is unknown or revoked."""
    with runtime.begin_transaction() as transaction:
        query = select(AssistantToken).where(AssistantToken.token_hash == hash_secret(secret))
        token = transaction.session.exec(query).one_or_none()
        if token is None:
            return None
        if not token.last_used_at or transaction.now - token.last_used_at >= LAST_USE_RESOLUTION:
            transaction.session.exec(
                update(AssistantToken)
                .where(col(AssistantToken.id) == token.id)
                .values(last_used_at=transaction.now)
            )
        return token
