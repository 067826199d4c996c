"""A user's forwarding address, and the senders that may use it."""

from uuid import UUID

from sqlmodel import select

from waylark.core.errors import InvalidInputError
from waylark.features.accounts.service import generate_forwarding_alias, lock_user
from waylark.features.common.runtime import Transaction
from waylark.features.notices.service import delete_notices
from waylark.models.notices import NoticeKind
from waylark.models.users import User

MAX_SENDER_COUNT = 20


def find_user_by_forwarding_address(transaction: Transaction, address: str) -> User | None:
    alias, _, domain = address.lower().rpartition("@")
    if domain != transaction.runtime.settings.forwarding_domain.lower() or not alias.isprintable():
        return None
    query = select(User).where(User.forwarding_alias == alias)
    return transaction.session.exec(query).one_or_none()


def replace_forwarding_alias(transaction: Transaction, user_id: UUID) -> None:
    user = lock_user(transaction, user_id)
    user.forwarding_alias = generate_forwarding_alias(user.email)
    transaction.mark_user_changed(user_id)


def add_sender(transaction: Transaction, user_id: UUID, address: str) -> None:
    user = lock_user(transaction, user_id)
    if address not in (user.email, *user.sender_emails):
        if len(user.sender_emails) >= MAX_SENDER_COUNT:
            raise InvalidInputError(
                f"senderEmails is limited to {MAX_SENDER_COUNT} addresses", code="too_many_senders"
            )
        user.sender_emails = [*user.sender_emails, address]
    delete_notices(transaction, user_id, NoticeKind.UNLISTED_SENDER, address)
    transaction.mark_user_changed(user_id)


def remove_sender(transaction: Transaction, user_id: UUID, address: str) -> None:
    user = lock_user(transaction, user_id)
    user.sender_emails = [listed for listed in user.sender_emails if listed != address]
    transaction.mark_user_changed(user_id)
