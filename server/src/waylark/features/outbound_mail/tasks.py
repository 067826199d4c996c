from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime

import structlog
from sqlmodel import col, delete, select

from waylark.core.settings import Settings
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.outbound_mail.service import DELIVER_TASK
from waylark.models.outbound_emails import OutboundEmail

logger = structlog.get_logger()

# Longer than the send timeout, so that a retry never overlaps the attempt before it.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_BACKOFF_EXPONENT = 6


def deliver_next_email(runtime: Runtime) -> None:
    """Send one due message, then enqueue itself for the next."""
    sender = runtime.integrations.mail_sender
    if sender is None or (email := claim_due_email(runtime)) is None:
        return
    try:
        sender.send_message(
            build_message(runtime.settings, email, runtime.clock.get_current_time())
        )
    except Exception as error:  # The exception's text can contain the recipient's address.
        logger.warning("email_failed", attempt=email.attempt_count, error_type=type(error).__name__)
        return
    with runtime.begin_transaction() as transaction:
        transaction.session.exec(delete(OutboundEmail).where(col(OutboundEmail.id) == email.id))
        transaction.enqueue_task(DELIVER_TASK)


def claim_due_email(runtime: Runtime) -> OutboundEmail | None:
    """Schedule the retry before the attempt, so that a crash during it loses nothing."""
    with runtime.begin_transaction() as transaction:
        session, now = transaction.session, transaction.now
        session.exec(delete(OutboundEmail).where(col(OutboundEmail.expires_at) <= now))
        email = session.exec(
            select(OutboundEmail)
            .where(OutboundEmail.next_attempt_at <= now)
            # Fewest attempts first, so that refused recipients cannot delay a new message.
            .order_by(col(OutboundEmail.attempt_count), col(OutboundEmail.next_attempt_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        ).first()
        if email:
            exponent = min(email.attempt_count, MAX_BACKOFF_EXPONENT)
            email.next_attempt_at = now + FIRST_RETRY_DELAY * 2**exponent
            email.attempt_count += 1
        return email


def build_message(settings: Settings, email: OutboundEmail, now: datetime) -> EmailMessage:
    message = EmailMessage()
    message["From"] = (
        settings.outbound_from_address or f"Waylark <no-reply@{settings.forwarding_domain}>"
    )
    message["To"] = email.recipient
    message["Subject"] = email.subject
    message["Date"] = format_datetime(now)
    # The same on each attempt, so that mailboxes drop a duplicate delivery.
    message["Message-ID"] = f"<{email.id}@{settings.forwarding_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(email.body)
    return message


TASKS = [TaskDefinition(DELIVER_TASK, deliver_next_email, interval_seconds=30)]
