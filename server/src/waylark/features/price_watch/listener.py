from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.booking import WATCHED_TYPES, BookingKey
from waylark.features.price_watch.double_bookings import refresh_double_bookings
from waylark.features.price_watch.queries import list_watching_user_ids, lock_watches
from waylark.features.price_watch.reminders.service import schedule_reminders
from waylark.features.price_watch.watches import reconcile_watches
from waylark.models.plans import Plan


def refresh_price_watches(transaction: Transaction, plans: list[Plan]) -> None:
    schedule_reminders(transaction, plans)
    # A plan whose type was edited can have a watch from before the edit.
    plans = [plan for plan in plans if plan.type in WATCHED_TYPES or "type" in plan.field_edits]
    creator_ids = {plan.created_by for plan in plans if plan.created_by}
    if not creator_ids or not (user_ids := list_watching_user_ids(transaction, creator_ids)):
        return

    plans = [plan for plan in plans if plan.created_by in user_ids]
    keys = {BookingKey(plan.created_by, plan.booking_id) for plan in plans if plan.created_by}
    # `plan_ids` finds the watch of a booking that a plan has left.
    watches = lock_watches(
        transaction, [key.watch_id for key in keys], plan_ids=[plan.id for plan in plans]
    )
    reconcile_watches(transaction, watches, unwatched_keys=keys)
    refresh_double_bookings(transaction, plans)
