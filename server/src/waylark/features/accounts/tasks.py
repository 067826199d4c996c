from sqlmodel import col, delete

from waylark.features.auth.sessions import SESSION_IDLE_TIMEOUT
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.models.credentials import EmailCode, SignInNonce
from waylark.models.users import UserSession


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        for table in (EmailCode, SignInNonce):
            session.exec(delete(table).where(col(table.expires_at) <= now))
        idle_cutoff = now - SESSION_IDLE_TIMEOUT
        session.exec(delete(UserSession).where(col(UserSession.last_used_at) < idle_cutoff))


TASKS = [
    TaskDefinition(
        "accounts.delete_expired_credentials", delete_expired_credentials, interval_seconds=3600
    ),
]
