from sqlalchemy import or_
from sqlmodel import col

from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.booking import WATCHED_TYPES, BookingKey
from waylark.features.price_watch.double_bookings import refresh_double_bookings
from waylark.features.price_watch.queries import select_watches_for_update
from waylark.features.price_watch.reminders.service import schedule_reminders
from waylark.features.price_watch.watches import reconcile_watches
from waylark.models.plans import Plan
from waylark.models.price_watch import PriceWatch


def refresh_price_watches(transaction: Transaction, plans: list[Plan]) -> None:
    schedule_reminders(transaction, plans)
    # A plan whose type was edited can have a watch from before the edit.
    plans = [plan for plan in plans if plan.type in WATCHED_TYPES or "type" in plan.field_edits]
    keys = {BookingKey(plan.created_by, plan.booking_id) for plan in plans if plan.created_by}
    if not keys:
        return
    query = select_watches_for_update().where(
        or_(
            col(PriceWatch.id).in_([key.watch_id for key in keys]),
            # The watch of a booking that the plan has left.
            col(PriceWatch.plan_id).in_([plan.id for plan in plans]),
        )
    )
    reconcile_watches(transaction, list(transaction.session.exec(query)), unwatched_keys=keys)
    refresh_double_bookings(transaction, plans)
