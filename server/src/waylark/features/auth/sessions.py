from datetime import timedelta
from uuid import UUID

import jwt
from sqlmodel import col, delete

from waylark.core.errors import AuthenticationError
from waylark.core.settings import Settings
from waylark.features.common.runtime import Runtime, Transaction
from waylark.models.users import UserSession

ALGORITHM = "HS256"
# Measured from the last use, so that a session outlasts any offline trip.
SESSION_IDLE_TIMEOUT = timedelta(days=365)
LAST_USE_RESOLUTION = timedelta(days=1)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def create_session_token(transaction: Transaction, user_id: UUID) -> str:
    now = transaction.now
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    transaction.session.add(user_session)
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(transaction.runtime.settings), ALGORITHM)


def authenticate_session(runtime: Runtime, token: str) -> UserSession:
    try:
        claims = jwt.decode(
            token, load_signing_key(runtime.settings), [ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError("session token is invalid") from error

    with runtime.begin_transaction() as transaction:
        user_session = transaction.session.get(UserSession, UUID(claims["sid"]))
        if user_session is None:
            raise AuthenticationError("session was revoked")
        idle_duration = transaction.now - user_session.last_used_at
        if idle_duration > SESSION_IDLE_TIMEOUT:
            raise AuthenticationError("session has expired")
        if idle_duration > LAST_USE_RESOLUTION:
            user_session.last_used_at = transaction.now
        return user_session


def revoke_session(transaction: Transaction, session_id: UUID) -> None:
    transaction.session.exec(delete(UserSession).where(col(UserSession.id) == session_id))


def revoke_user_sessions(
    transaction: Transaction, user_id: UUID, *, kept_session_id: UUID | None
) -> None:
    transaction.session.exec(
        delete(UserSession).where(
            col(UserSession.user_id) == user_id, col(UserSession.id) != kept_session_id
        )
    )
