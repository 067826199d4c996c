from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import col, select, update
from sqlmodel.sql.expression import SelectOfScalar

from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.booking import Booking, BookingKey, build_booking
from waylark.models.plans import Plan
from waylark.models.price_watch import PriceAlert, PriceWatch
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User

# How long a claimed watch waits for its next attempt when the feed or the worker fails.
RETRY_DELAY = timedelta(hours=1)


def select_own_plans() -> SelectOfScalar[Plan]:
    """Select the plans that their creator can still see."""
    is_creator = and_(
        col(TripMember.trip_id) == Trip.id, col(TripMember.user_id) == Plan.created_by
    )
    return (
        select(Plan)
        .join(Trip)
        .join(TripMember, is_creator)
        .where(col(Trip.deleted_at).is_(None), col(Plan.deleted_at).is_(None))
    )


def load_bookings(
    transaction: Transaction, keys: Collection[BookingKey]
) -> dict[BookingKey, Booking]:
    """A booking that is cancelled, deleted or no longer visible to its creator is absent."""
    query = select_own_plans().where(col(Plan.booking_id).in_({key.booking_id for key in keys}))
    plans_by_key: dict[tuple[UUID | None, UUID], list[Plan]] = defaultdict(list)
    for plan in transaction.session.exec(query):
        plans_by_key[plan.created_by, plan.booking_id].append(plan)
    return {key: booking for key in keys if (booking := build_booking(plans_by_key[key]))}


def list_pro_user_ids(transaction: Transaction, user_ids: Collection[UUID]) -> set[UUID]:
    users = transaction.session.exec(select(User).where(col(User.id).in_(user_ids)))
    return {user.id for user in users if user.is_pro(transaction.now)}


def select_watches_for_update() -> SelectOfScalar[PriceWatch]:
    """Lock in id order, so that concurrent callers cannot deadlock."""
    return (
        select(PriceWatch)
        .order_by(col(PriceWatch.id))
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def lock_watches(transaction: Transaction, watch_ids: Collection[UUID]) -> list[PriceWatch]:
    query = select_watches_for_update().where(col(PriceWatch.id).in_(watch_ids))
    return list(transaction.session.exec(query))


def load_alerts(
    transaction: Transaction, watch_ids: Collection[UUID]
) -> dict[UUID, list[PriceAlert]]:
    query = select(PriceAlert).where(col(PriceAlert.watch_id).in_(watch_ids))
    alerts_by_watch_id: dict[UUID, list[PriceAlert]] = defaultdict(list)
    for alert in transaction.session.exec(query):
        alerts_by_watch_id[alert.watch_id].append(alert)
    return alerts_by_watch_id


def claim_due_watches(transaction: Transaction, limit: int) -> list[PriceWatch]:
    """Schedule the retry before the attempt, so that no other worker takes the same watches."""
    due_ids = (
        select(PriceWatch.id)
        .where(col(PriceWatch.next_check_at) <= transaction.now)
        .order_by(col(PriceWatch.next_check_at))
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    claim = (
        update(PriceWatch)
        .where(col(PriceWatch.id).in_(due_ids))
        .values(next_check_at=transaction.now + RETRY_DELAY)
        .returning(PriceWatch)
    )
    return list(transaction.session.scalars(claim))
