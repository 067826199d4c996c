from sqlmodel import col, delete, select

from waylark.features.accounts.deletion import DELETE_FILES_TASK
from waylark.features.auth.sessions import SESSION_IDLE_TIMEOUT
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.models.credentials import EmailCode, SignInNonce
from waylark.models.file_deletions import FileDeletion
from waylark.models.users import UserSession

BATCH_SIZE = 500


def delete_files(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        query = select(FileDeletion).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        deletions = transaction.session.exec(query).all()
        for deletion in deletions:
            (runtime.settings.storage_directory / deletion.path).unlink(missing_ok=True)
            transaction.session.delete(deletion)
        if len(deletions) == BATCH_SIZE:
            transaction.enqueue_task(DELETE_FILES_TASK)


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        for table in (EmailCode, SignInNonce):
            session.exec(delete(table).where(col(table.expires_at) <= now))
        idle_cutoff = now - SESSION_IDLE_TIMEOUT
        session.exec(delete(UserSession).where(col(UserSession.last_used_at) < idle_cutoff))


TASKS = [
    TaskDefinition(DELETE_FILES_TASK, delete_files, interval_seconds=600),
    TaskDefinition(
        "accounts.delete_expired_credentials", delete_expired_credentials, interval_seconds=3600
    ),
]
