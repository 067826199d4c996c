"""Queues, reads and deletes the entries of a user's import inbox."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, select

from waylark.core.errors import NotFoundError
from waylark.features.accounts.service import lock_user
from waylark.features.common.runtime import Transaction
from waylark.features.common.user_records import lock_user_record
from waylark.features.email_import.delivery import Delivery
from waylark.features.email_import.notices import delete_failure_notice
from waylark.features.email_import.text import sanitize_line
from waylark.models.inbound_emails import InboundEmail, ParseStatus, StoredMessage

IMPORT_TASK = "email_import.import_message"
IMPORT_RATE_LIMIT = "200/hour"
MAX_SUBJECT_LENGTH = 200
# After this delay, the recovery scan assumes that the task was never enqueued.
ENQUEUE_TIMEOUT = timedelta(seconds=15)


def queue_delivery(
    transaction: Transaction, user_id: UUID, delivery: Delivery, from_address: str
) -> None:
    """Store a message for import, unless an earlier delivery attempt already stored it."""
    lock_user(transaction, user_id)
    duplicate_query = select(StoredMessage.email_id).where(
        StoredMessage.user_id == user_id, StoredMessage.digest == delivery.digest
    )
    if transaction.session.exec(duplicate_query).first() is None:
        message = StoredMessage(
            email_id=uuid4(), user_id=user_id, digest=delivery.digest, content=delivery.content
        )
        queue_message(transaction, message, from_address, delivery.subject)


def queue_pasted_text(transaction: Transaction, user_id: UUID, text: str) -> InboundEmail:
    message = StoredMessage(email_id=uuid4(), user_id=user_id, text=text)
    return queue_message(transaction, message, from_address=None, subject=text.partition("\n")[0])


def queue_message(
    transaction: Transaction, message: StoredMessage, from_address: str | None, subject: str
) -> InboundEmail:
    transaction.runtime.rate_limiter.record_attempt(
        IMPORT_RATE_LIMIT, "import", str(message.user_id)
    )
    email = InboundEmail(
        id=message.email_id,
        user_id=message.user_id,
        from_address=from_address,
        subject=sanitize_line(subject, MAX_SUBJECT_LENGTH),
        received_at=transaction.now,
        parse_status=ParseStatus.QUEUED,
    )
    transaction.save_user_record(email)
    transaction.session.flush()
    message.next_attempt_at = transaction.now + ENQUEUE_TIMEOUT
    transaction.session.add(message)
    transaction.enqueue_task(IMPORT_TASK, str(email.id))
    return email


def get_message_text(transaction: Transaction, user_id: UUID, email_id: UUID) -> str:
    query = select(StoredMessage.text).where(
        StoredMessage.email_id == email_id, StoredMessage.user_id == user_id
    )
    text = transaction.session.exec(query).one_or_none()
    if text is None:
        raise NotFoundError(f"inbound email {email_id} not found")
    return text


def delete_email(transaction: Transaction, user_id: UUID, email_id: UUID) -> None:
    """Delete the entry and its content. The plans that it created stay."""
    lock_user(transaction, user_id)
    email = lock_user_record(transaction, InboundEmail, email_id, user_id)
    email.deleted_at, email.subject = transaction.now, ""
    transaction.save_user_record(email)
    transaction.session.exec(delete(StoredMessage).where(col(StoredMessage.email_id) == email_id))
    delete_failure_notice(transaction, email)
