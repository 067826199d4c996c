from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select

from waylark.core.errors import (
    CapabilityUnavailableError,
    ConflictError,
    InvalidInputError,
    WaylarkError,
)
from waylark.features.accounts.service import lock_user
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.plans.queries import select_visible_plans
from waylark.integrations.receipt_validator import Purchase
from waylark.models.plans import Plan
from waylark.models.subscriptions import Subscription
from waylark.models.users import Tier, User

logger = structlog.get_logger()

# A daily check finds cancellations, refunds and early renewals.
CHECK_INTERVAL = timedelta(days=1)
# Stores retry a failed renewal payment for up to this long.
BILLING_RETRY_PERIOD = timedelta(days=60)
# A delayed flight is still tracked after its booked arrival.
PLAN_LOOKBACK = timedelta(days=2)


class StoreUnavailableError(WaylarkError):
    status_code = 503
    code = "store_unavailable"


def fetch_purchase(runtime: Runtime, receipt: str) -> Purchase | None:
    """Ask the store about `receipt`. Call it outside a transaction."""
    validator = runtime.integrations.receipt_validator
    if validator is None:
        raise CapabilityUnavailableError("no receipt validator is configured")
    try:
        return validator.validate_receipt(receipt)
    except Exception as error:  # A validator is third-party code with exception types of its own.
        logger.warning("receipt_validation_failed", error_type=type(error).__name__)
        raise StoreUnavailableError("the store did not answer") from error


def redeem_receipt(runtime: Runtime, user_id: UUID, receipt: str) -> None:
    """Bind the subscription to the user and upgrade them. Repeating it changes nothing."""
    purchase = fetch_purchase(runtime, receipt)
    if purchase is None:
        raise InvalidInputError("the store refused the receipt", code="receipt_refused")
    with runtime.begin_transaction() as transaction:
        if purchase.expires_at <= transaction.now:
            raise InvalidInputError("the subscription has expired", code="subscription_expired")
        user = lock_user(transaction, user_id)
        subscription = claim_subscription(transaction, user_id, purchase, receipt)
        apply_purchase(subscription, purchase, transaction.now)
        refresh_tier(transaction, user)


def claim_subscription(
    transaction: Transaction, user_id: UUID, purchase: Purchase, receipt: str
) -> Subscription:
    subscription: Subscription = transaction.session.scalars(
        insert(Subscription)
        .values(
            id=purchase.subscription_id,
            user_id=user_id,
            receipt=receipt,
            product_id=purchase.product_id,
            expires_at=purchase.expires_at,
            will_renew=purchase.will_renew,
        )
        .on_conflict_do_update(index_elements=["id"], set_={"receipt": receipt})
        .returning(Subscription)
    ).one()
    if subscription.user_id != user_id:
        raise ConflictError("the subscription belongs to another account", code="receipt_in_use")
    return subscription


def apply_purchase(subscription: Subscription, purchase: Purchase | None, now: datetime) -> None:
    """Copy the store's answer and schedule the next check. None ends the subscription at once."""
    if purchase is None:
        subscription.expires_at = min(subscription.expires_at, now)
        subscription.will_renew = False
    else:
        subscription.product_id = purchase.product_id
        subscription.expires_at = purchase.expires_at
        subscription.will_renew = purchase.will_renew

    if subscription.expires_at > now:
        subscription.next_check_at = min(subscription.expires_at, now + CHECK_INTERVAL)
    elif subscription.will_renew and now < subscription.expires_at + BILLING_RETRY_PERIOD:
        subscription.next_check_at = now + CHECK_INTERVAL
    else:
        subscription.next_check_at = None


def list_subscriptions(transaction: Transaction, user_id: UUID) -> list[Subscription]:
    query = select(Subscription).where(Subscription.user_id == user_id)
    return list(transaction.session.exec(query))


def refresh_tier(
    transaction: Transaction, user: User, grace_period: timedelta = timedelta()
) -> None:
    """Derive the locked `user`'s tier from the subscription that lasts longest."""
    was_pro, previous_tier = user.is_pro(transaction.now), user.tier
    subscriptions = list_subscriptions(transaction, user.id)
    if latest := max(subscriptions, key=lambda item: item.expires_at, default=None):
        user.pro_expires_at = latest.expires_at
        if latest.will_renew and user.tier is Tier.PRO and latest.expires_at <= transaction.now:
            user.pro_expires_at += grace_period
        user.subscription_product_id = latest.product_id
        user.subscription_will_renew = latest.will_renew
    is_pro = user.pro_expires_at is not None and user.pro_expires_at > transaction.now
    user.tier = Tier.PRO if is_pro else Tier.FREE

    if transaction.session.is_modified(user):
        transaction.mark_user_changed(user.id)
    if is_pro != was_pro or user.tier is not previous_tier:
        upcoming_plans = select_visible_plans(user.id).where(
            Plan.ends_at > transaction.now - PLAN_LOOKBACK
        )
        transaction.mark_plans_changed(transaction.session.exec(upcoming_plans))
