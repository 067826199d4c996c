from datetime import timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam
from sqlmodel import col, delete, select, update

from waylark.core.errors import AuthenticationError
from waylark.features.common.runtime import Runtime, Transaction
from waylark.models.users import UserSession

ALGORITHM = "HS256"
# Measured from the last use, so that a session outlasts any offline trip.
SESSION_IDLE_TIMEOUT = timedelta(days=365)
LAST_USE_RESOLUTION = timedelta(days=1)

SESSION_QUERY = select(UserSession.user_id, UserSession.last_used_at).where(
    UserSession.id == bindparam("session_id")
)


class AuthenticatedSession(NamedTuple):
    id: UUID
    user_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_session_token(transaction: Transaction, user_id: UUID) -> str:
    now = transaction.now
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    transaction.session.add(user_session)
    claims = {"sub": str(user_id), "sid": str(user_session.id)}
    return jwt.encode(claims, load_signing_key(transaction.runtime.settings.secret_key), ALGORITHM)


def authenticate_session(runtime: Runtime, token: str) -> AuthenticatedSession:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(runtime.settings.secret_key),
            [ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError("session token is invalid") from error

    session_id = UUID(claims["sid"])
    now = runtime.clock.get_current_time()
    with runtime.connect_without_transaction() as connection:
        row = connection.execute(SESSION_QUERY, {"session_id": session_id}).first()
        if row is None:
            raise AuthenticationError("session was revoked")
        if now - row.last_used_at > SESSION_IDLE_TIMEOUT:
            raise AuthenticationError("session has expired")
        if now - row.last_used_at > LAST_USE_RESOLUTION:
            connection.execute(
                update(UserSession)
                .where(col(UserSession.id) == session_id)
                .values(last_used_at=now)
            )
    return AuthenticatedSession(session_id, row.user_id)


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
