import time
from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select

from waylark.core.errors import InvalidInputError
from waylark.core.field_types import list_timezones
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.email_import.inbox import IMPORT_TASK, delete_email
from waylark.features.email_import.processing import claim_message, complete_import, fail_import
from waylark.features.email_parsing.pipeline import (
    load_reference_tables,
    parse_email,
    parse_pasted_text,
)
from waylark.models.inbound_emails import ImportFailure, InboundEmail, StoredMessage
from waylark.models.provider_states import ProviderCancellation

logger = structlog.get_logger()

PARSE_TIMEOUT_SECONDS = 30
# A parse that times out with less CPU time than this was starved by other processes.
MAX_RETRIED_CPU_SECONDS = 10
# With the doubling delay, these attempts span three hours.
MAX_ATTEMPT_COUNT = 8
BATCH_SIZE = 500
MESSAGE_RETENTION = timedelta(days=30)
CANCELLATION_RETENTION = timedelta(days=366)
PURGE_TASK = "email_import.purge_messages"
TRIP_LIMIT_CODES = ("too_many_plans", "trip_too_long")


def load_import_tables() -> None:
    """Load the lazy tables, which would otherwise delay each worker process's first import."""
    load_reference_tables()
    list_timezones()


def import_message(runtime: Runtime, email_id: str) -> None:
    """An unexpected exception leaves the message queued, and the recovery scan retries it."""
    deadline = time.monotonic() + PARSE_TIMEOUT_SECONDS
    with runtime.begin_transaction() as transaction:
        message = claim_message(transaction, UUID(email_id))
        if message is None:
            return
        received_at = transaction.session.get_one(InboundEmail, message.email_id).received_at
    if message.attempt_count > MAX_ATTEMPT_COUNT:
        abandon_import(runtime, message, ImportFailure.UNREADABLE)
        return

    cpu_deadline = time.thread_time() + MAX_RETRIED_CPU_SECONDS
    if message.content is None:
        parsed_email = parse_pasted_text(message.text, received_at)
    else:
        parsed_email = parse_email(message.content, received_at)
    # The parser never raises, so it reports Celery's interruption as an unreadable message.
    if time.monotonic() >= deadline:
        if time.thread_time() >= cpu_deadline:
            abandon_import(runtime, message, ImportFailure.TIMED_OUT)
        return

    try:
        with runtime.begin_transaction() as transaction:
            complete_import(transaction, message, parsed_email)
    except InvalidInputError as error:
        if error.code not in TRIP_LIMIT_CODES:
            raise
        abandon_import(runtime, message, ImportFailure.TRIP_LIMIT, parsed_email.text)


def abandon_import(
    runtime: Runtime, message: StoredMessage, failure: ImportFailure, text: str = ""
) -> None:
    logger.warning("import_abandoned", email_id=str(message.email_id), failure=failure)
    with runtime.begin_transaction() as transaction:
        fail_import(transaction, message, failure, text)


def requeue_due_messages(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        query = (
            select(StoredMessage.email_id)
            .where(col(StoredMessage.next_attempt_at) <= transaction.now)
            .order_by(col(StoredMessage.next_attempt_at))
            .limit(BATCH_SIZE)
        )
        for email_id in transaction.session.exec(query):
            transaction.enqueue_task(IMPORT_TASK, str(email_id))


def purge_expired_messages(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        transaction.session.exec(
            delete(ProviderCancellation).where(
                col(ProviderCancellation.received_at) < transaction.now - CANCELLATION_RETENTION
            )
        )
        expired_emails = transaction.session.exec(
            select(InboundEmail.user_id, InboundEmail.id)
            .where(
                InboundEmail.received_at < transaction.now - MESSAGE_RETENTION,
                col(InboundEmail.deleted_at).is_(None),
            )
            .limit(BATCH_SIZE)
        ).all()
    for user_id, email_id in expired_emails:
        with runtime.begin_transaction() as transaction:
            delete_email(transaction, user_id, email_id)
    if len(expired_emails) == BATCH_SIZE:
        runtime.task_queue.enqueue_task(PURGE_TASK)


TASKS = [
    TaskDefinition(IMPORT_TASK, import_message, time_limit_seconds=PARSE_TIMEOUT_SECONDS + 1),
    TaskDefinition("email_import.requeue_messages", requeue_due_messages, interval_seconds=15),
    TaskDefinition(PURGE_TASK, purge_expired_messages, interval_seconds=3600),
]
