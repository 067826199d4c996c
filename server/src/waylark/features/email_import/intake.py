"""What happens to a delivery before the SMTP listener answers."""

from contextlib import suppress

from waylark.core.errors import RateLimitError
from waylark.features.accounts.service import lock_user
from waylark.features.common.runtime import Runtime
from waylark.features.email_import import notices
from waylark.features.email_import.delivery import Delivery
from waylark.features.email_import.forwarding import find_user_by_forwarding_address
from waylark.features.email_import.inbox import queue_delivery
from waylark.features.email_import.senders.gmail_setup import (
    GMAIL_SETUP_SENDER,
    parse_setup_request,
)
from waylark.features.email_import.senders.rules import SenderCheck, Verdict, check_sender
from waylark.models.users import User

PEER_RATE_LIMIT = "600/minute"
NOTICE_RATE_LIMIT = "20/hour"


def check_recipient(runtime: Runtime, address: str, peer_ip: str) -> bool:
    """Return whether `address` is a user's forwarding address, or raise RateLimitError."""
    runtime.rate_limiter.record_attempt(PEER_RATE_LIMIT, "inbound_mail", peer_ip)
    return find_recipient(runtime, address) is not None


def find_recipient(runtime: Runtime, address: str) -> User | None:
    with runtime.begin_transaction() as transaction:
        return find_user_by_forwarding_address(transaction, address)


def receive_delivery(runtime: Runtime, delivery: Delivery, recipient: str) -> None:
    """Queue the message, or drop it with a notice. The sender must retry when this raises."""
    user = find_recipient(runtime, recipient)
    if user is None:
        return
    is_gmail_setup = delivery.from_address == GMAIL_SETUP_SENDER
    listed_addresses = [GMAIL_SETUP_SENDER] if is_gmail_setup else [user.email, *user.sender_emails]
    sender = check_sender(runtime.integrations.dns_resolver, delivery, recipient, listed_addresses)

    if sender.verdict is not Verdict.ACCEPTED:
        report_dropped_message(runtime, user, sender)
    elif is_gmail_setup:
        request = parse_setup_request(delivery)
        with runtime.begin_transaction() as transaction:
            notices.create_gmail_setup_notice(transaction, user.id, request)
    else:
        with runtime.begin_transaction() as transaction:
            queue_delivery(transaction, user.id, delivery, sender.address)


def report_dropped_message(runtime: Runtime, user: User, sender: SenderCheck) -> None:
    # Past the limit the notice is omitted, so that spam to a leaked address cannot fill the feed.
    with suppress(RateLimitError), runtime.begin_transaction() as transaction:
        runtime.rate_limiter.record_attempt(NOTICE_RATE_LIMIT, "sender_notice", str(user.id))
        lock_user(transaction, user.id)
        if sender.verdict is Verdict.UNLISTED:
            notices.create_unlisted_sender_notice(transaction, user.id, sender.address)
        else:
            notices.create_unverified_sender_notice(transaction, user.id, sender.address)
