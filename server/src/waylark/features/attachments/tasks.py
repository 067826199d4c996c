"""Removes attachment content from disk once its row is gone."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import select

from waylark.features.attachments.storage import get_content_path
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.common.tasks import TaskDefinition
from waylark.models.file_deletions import FileDeletion

DELETE_FILES_TASK = "attachments.delete_files"
BATCH_SIZE = 500


def queue_file_deletions(transaction: Transaction, attachment_ids: Collection[UUID]) -> None:
    """Call in the transaction that deletes the rows, so that a crash cannot orphan a file."""
    if not attachment_ids:
        return
    settings = transaction.runtime.settings
    paths = [get_content_path(settings, attachment_id) for attachment_id in attachment_ids]
    transaction.session.add_all(
        FileDeletion(path=path.relative_to(settings.storage_directory).as_posix()) for path in paths
    )
    transaction.enqueue_task(DELETE_FILES_TASK)


def delete_files(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        query = select(FileDeletion).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        deletions = transaction.session.exec(query).all()
        for deletion in deletions:
            (runtime.settings.storage_directory / deletion.path).unlink(missing_ok=True)
            transaction.session.delete(deletion)
        if len(deletions) == BATCH_SIZE:
            transaction.enqueue_task(DELETE_FILES_TASK)


TASKS = [TaskDefinition(DELETE_FILES_TASK, delete_files, interval_seconds=600)]
