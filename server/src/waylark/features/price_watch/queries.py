"""Every edit of a booking runs these statements, so they are built once."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, or_
from sqlmodel import col, select, update

from waylark.features.common.due_rows import select_due_ids
from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.booking import Booking, BookingKey, build_booking
from waylark.models.plans import Plan
from waylark.models.price_watch import PriceAlert, PriceWatch
from waylark.models.trips import Trip, TripMember
from waylark.models.users import Tier, User

# How long a claimed watch waits for its next attempt when the feed or the worker fails.
RETRY_DELAY = timedelta(hours=1)

# The plans, deleted ones included, in trips that their creator can still see.
OWN_PLANS_QUERY = (
    select(Plan)
    .join(Trip)
    .join(
        TripMember,
        and_(col(TripMember.trip_id) == Trip.id, col(TripMember.user_id) == Plan.created_by),
    )
    .where(col(Trip.deleted_at).is_(None))
)
LEGS_QUERY = OWN_PLANS_QUERY.where(col(Plan.booking_id).in_(bindparam("booking_ids")))
USERS_QUERY = select(User).where(col(User.id).in_(bindparam("user_ids")))
WATCHING_USER_IDS_QUERY = select(User.id).where(
    col(User.id).in_(bindparam("user_ids")),
    or_(
        col(User.tier) == Tier.PRO,
        select(PriceWatch.id).where(PriceWatch.user_id == User.id).exists(),
    ),
)
# Locks in id order, so that concurrent callers cannot deadlock.
LOCK_WATCHES_QUERY = (
    select(PriceWatch)
    .where(
        or_(
            col(PriceWatch.id).in_(bindparam("watch_ids")),
            col(PriceWatch.plan_id).in_(bindparam("plan_ids")),
        )
    )
    .order_by(col(PriceWatch.id))
    .with_for_update()
    .execution_options(populate_existing=True)
)
ALERTS_QUERY = select(PriceAlert).where(col(PriceAlert.watch_id).in_(bindparam("watch_ids")))


def load_bookings(
    transaction: Transaction, keys: Collection[BookingKey]
) -> dict[BookingKey, Booking]:
    """A booking that is cancelled, deleted or no longer visible to its creator is absent."""
    parameters = {"booking_ids": [key.booking_id for key in keys]}
    plans_by_key: dict[tuple[UUID | None, UUID], list[Plan]] = defaultdict(list)
    for plan in transaction.session.exec(LEGS_QUERY, params=parameters):
        plans_by_key[plan.created_by, plan.booking_id].append(plan)
    return {key: booking for key in keys if (booking := build_booking(plans_by_key[key]))}


def list_pro_user_ids(transaction: Transaction, user_ids: Collection[UUID]) -> set[UUID]:
    users = transaction.session.exec(USERS_QUERY, params={"user_ids": list(user_ids)})
    return {user.id for user in users if user.is_pro(transaction.now)}


def list_watching_user_ids(transaction: Transaction, user_ids: Collection[UUID]) -> set[UUID]:
    """Return those of `user_ids` who have the paid tier, or a watch from when they had it."""
    parameters = {"user_ids": list(user_ids)}
    return set(transaction.session.exec(WATCHING_USER_IDS_QUERY, params=parameters))


def lock_watches(
    transaction: Transaction, watch_ids: Collection[UUID], *, plan_ids: Collection[UUID] = ()
) -> list[PriceWatch]:
    """Lock the watches with one of `watch_ids`, and those whose first leg is in `plan_ids`."""
    parameters = {"watch_ids": list(watch_ids), "plan_ids": list(plan_ids)}
    return list(transaction.session.exec(LOCK_WATCHES_QUERY, params=parameters))


def load_alerts(
    transaction: Transaction, watch_ids: Collection[UUID]
) -> dict[UUID, list[PriceAlert]]:
    alerts_by_watch_id: dict[UUID, list[PriceAlert]] = defaultdict(list)
    for alert in transaction.session.exec(ALERTS_QUERY, params={"watch_ids": list(watch_ids)}):
        alerts_by_watch_id[alert.watch_id].append(alert)
    return alerts_by_watch_id


def claim_due_watches(transaction: Transaction, limit: int) -> list[PriceWatch]:
    """Schedule the retry before the attempt, so that no other worker takes the same watches."""
    due_ids = select_due_ids(
        col(PriceWatch.id), col(PriceWatch.next_check_at), transaction.now, limit
    )
    claim = (
        update(PriceWatch)
        .where(col(PriceWatch.id).in_(due_ids))
        .values(next_check_at=transaction.now + RETRY_DELAY)
        .returning(PriceWatch)
    )
    return list(transaction.session.scalars(claim))
