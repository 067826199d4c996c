"""The steps of one import. Parsing runs between transactions, and is passed in by the task."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, or_, select, update

from waylark.features.accounts.service import lock_user
from waylark.features.common.runtime import Transaction
from waylark.features.email_import import notices
from waylark.features.email_import.reconciliation.documents import attach_documents
from waylark.features.email_import.reconciliation.service import reconcile_email
from waylark.features.email_import.schemas import MAX_TEXT_LENGTH
from waylark.features.email_import.text import sanitize_text
from waylark.features.email_parsing.result import FailureReason, ParsedEmail
from waylark.models.inbound_emails import ImportFailure, InboundEmail, ParseStatus, StoredMessage

# Longer than the task's time limit, so that a retry never overlaps the attempt before it.
FIRST_RETRY_DELAY = timedelta(seconds=45)


def claim_message(transaction: Transaction, email_id: UUID) -> StoredMessage | None:
    """Count the attempt before it starts, so that one that kills the worker counts too.

    The delay doubles with each attempt, so that an outage of the workers cannot use them all up.
    """
    query = select(StoredMessage).where(
        StoredMessage.email_id == email_id,
        col(StoredMessage.next_attempt_at).is_not(None),
        or_(
            StoredMessage.attempt_count == 0, col(StoredMessage.next_attempt_at) <= transaction.now
        ),
    )
    message = transaction.session.exec(query.with_for_update()).one_or_none()
    if message:
        message.next_attempt_at = transaction.now + FIRST_RETRY_DELAY * 2**message.attempt_count
        message.attempt_count += 1
    return message


def complete_import(
    transaction: Transaction, message: StoredMessage, parsed_email: ParsedEmail
) -> None:
    email = lock_queued_email(transaction, message)
    if email is None:
        return
    result = reconcile_email(transaction, email.user_id, parsed_email)
    if result is None:
        reason = parsed_email.failure_reason or FailureReason.UNREADABLE
        save_failure(transaction, email, ImportFailure(reason), parsed_email.text)
        return

    if active_plan := next((plan for plan in result.plans if plan.is_active), None):
        email.skipped_file_names = attach_documents(
            transaction, email.user_id, active_plan, parsed_email.documents
        )
    email.parse_status = ParseStatus.PARTIAL if result.is_partial else ParseStatus.PARSED
    email.outcome = result.outcome
    email.plan_ids = [str(plan.id) for plan in result.plans]
    save_finished_email(transaction, email, parsed_email.text)
    notices.push_import_result(transaction, email, result.plans)


def fail_import(
    transaction: Transaction, message: StoredMessage, failure: ImportFailure, text: str = ""
) -> None:
    if email := lock_queued_email(transaction, message):
        save_failure(transaction, email, failure, text)


def lock_queued_email(transaction: Transaction, message: StoredMessage) -> InboundEmail | None:
    """Return None when the email was deleted, or another attempt finished it."""
    lock_user(transaction, message.user_id)
    email = transaction.session.get(InboundEmail, message.email_id)
    if email is None or email.deleted_at or email.parse_status is not ParseStatus.QUEUED:
        return None
    return email


def save_failure(
    transaction: Transaction, email: InboundEmail, failure: ImportFailure, text: str
) -> None:
    email.parse_status, email.failure = ParseStatus.FAILED, failure
    save_finished_email(transaction, email, text)
    # A traveler who pasted the text is already looking at the result.
    if email.from_address:
        notices.create_failure_notice(transaction, email)


def save_finished_email(transaction: Transaction, email: InboundEmail, text: str) -> None:
    transaction.save_user_record(email)
    transaction.session.exec(
        update(StoredMessage)
        .where(col(StoredMessage.email_id) == email.id)
        .values(
            next_attempt_at=None, text=sanitize_text(text, MAX_TEXT_LENGTH) or StoredMessage.text
        )
    )
