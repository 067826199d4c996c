from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from waylark.features.common.runtime import Transaction
from waylark.models.outbound_emails import OutboundEmail

DELIVER_TASK = "outbound_mail.deliver"


@dataclass(frozen=True)
class EmailContent:
    """A plain-text message. Delivery is retried for `lifetime`."""

    subject: str
    body: str
    lifetime: timedelta = timedelta(days=2)


def queue_email(
    transaction: Transaction, user_id: UUID, recipient: str, content: EmailContent
) -> None:
    """Send `content` after the commit, on behalf of `user_id`. Does nothing without a relay."""
    if transaction.runtime.integrations.mail_sender is None:
        return
    transaction.session.add(
        OutboundEmail(
            user_id=user_id,
            recipient=recipient,
            subject=sanitize_subject(content.subject),
            body=content.body,
            next_attempt_at=transaction.now,
            expires_at=transaction.now + content.lifetime,
        )
    )
    transaction.enqueue_task(DELIVER_TASK)


def sanitize_subject(subject: str) -> str:
    """Keep users' text from adding a header.

    EmailMessage decodes an RFC 2047 encoded word ("=?...?=") and emits the line breaks in it.
    """
    return " ".join(subject.split()).replace("=?", "= ?")
