from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, update

from waylark.core.errors import CapabilityUnavailableError
from waylark.features.accounts.service import find_locked_user
from waylark.features.common.due_rows import select_due_ids
from waylark.features.common.runtime import Runtime
from waylark.features.common.tasks import TaskDefinition
from waylark.features.subscriptions.service import (
    StoreUnavailableError,
    apply_purchase,
    fetch_purchase,
    list_subscriptions,
    refresh_tier,
)
from waylark.integrations.receipt_validator import Purchase
from waylark.models.subscriptions import Subscription
from waylark.models.users import Tier, User

REFRESH_TASK = "subscriptions.refresh"
BATCH_SIZE = 500
RETRY_DELAY = timedelta(minutes=15)
# How long a renewing subscription stays pro past its expiry while the store does not answer.
OUTAGE_GRACE_PERIOD = timedelta(days=1)


def scan_subscriptions(runtime: Runtime) -> None:
    """Schedule the retry before the attempt, so that a lost task is recovered."""
    with runtime.begin_transaction() as transaction:
        due_ids = select_due_ids(
            col(Subscription.id), col(Subscription.next_check_at), transaction.now, BATCH_SIZE
        )
        due_user_ids = transaction.session.scalars(
            update(Subscription)
            .where(col(Subscription.id).in_(due_ids))
            .values(next_check_at=transaction.now + RETRY_DELAY)
            .returning(col(Subscription.user_id))
        ).all()
        expired_user_ids = transaction.session.exec(
            select(User.id)
            .where(User.tier == Tier.PRO, col(User.pro_expires_at) <= transaction.now)
            .limit(BATCH_SIZE)
        ).all()
        for user_id in {*due_user_ids, *expired_user_ids}:
            transaction.enqueue_task(REFRESH_TASK, str(user_id))


def refresh_subscriptions(runtime: Runtime, user_id: str) -> None:
    """Validate the user's stored receipts again, then renew or downgrade."""
    with runtime.begin_transaction() as transaction:
        subscriptions = list_subscriptions(transaction, UUID(user_id))

    purchases: dict[str, Purchase | None] = {}
    grace_period = timedelta()
    for subscription in subscriptions:
        if subscription.next_check_at is not None:
            try:
                purchases[subscription.receipt] = fetch_purchase(runtime, subscription.receipt)
            except (StoreUnavailableError, CapabilityUnavailableError):
                grace_period = OUTAGE_GRACE_PERIOD

    with runtime.begin_transaction() as transaction:
        user = find_locked_user(transaction, UUID(user_id))
        if user is None:
            return
        for subscription in list_subscriptions(transaction, user.id):
            # A receipt that was replaced in the meantime is newer than the store's answer.
            if subscription.receipt in purchases:
                apply_purchase(subscription, purchases[subscription.receipt], transaction.now)
        refresh_tier(transaction, user, grace_period)


TASKS = [
    TaskDefinition("subscriptions.scan", scan_subscriptions, interval_seconds=60),
    TaskDefinition(REFRESH_TASK, refresh_subscriptions),
]
