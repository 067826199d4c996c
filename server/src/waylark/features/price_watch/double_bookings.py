"""Follows up a rebooking: two stays or cars at one place mean that one must be cancelled."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.notices.service import create_notice
from waylark.features.price_watch.booking import build_booking
from waylark.features.price_watch.names import is_same_name, split_words
from waylark.features.price_watch.queries import OWN_PLANS_QUERY, list_pro_user_ids
from waylark.features.price_watch.wording import format_deadline
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.notices import Notice, NoticeKind
from waylark.models.plans import Plan, PlanStatus, PlanType
from waylark.models.price_watch import DoubleBooking
from waylark.models.push import PushCategory

REBOOKED_TYPES = (PlanType.HOTEL, PlanType.CAR)
TITLE = "You have two bookings"

# The bounds are inclusive, because a plan with a start time and no end has no duration.
CANDIDATES_QUERY = OWN_PLANS_QUERY.where(
    col(Plan.created_by).in_(bindparam("user_ids")),
    col(Plan.type).in_(REBOOKED_TYPES),
    col(Plan.status) == PlanStatus.CONFIRMED,
    col(Plan.deleted_at).is_(None),
    col(Plan.ends_at) >= bindparam("range_start"),
    col(Plan.starts_at) <= bindparam("range_end"),
)
KNOWN_PAIRS_QUERY = (
    select(DoubleBooking, Notice)
    .outerjoin(Notice, col(Notice.id) == DoubleBooking.notice_id)
    .where(
        or_(
            col(DoubleBooking.first_plan_id).in_(bindparam("plan_ids")),
            col(DoubleBooking.second_plan_id).in_(bindparam("plan_ids")),
        )
    )
)


def refresh_double_bookings(transaction: Transaction, changed_plans: list[Plan]) -> None:
    plans = [plan for plan in changed_plans if plan.type in REBOOKED_TYPES and plan.created_by]
    if not plans:
        return
    pairs = {
        (first.id, second.id): (first, second) for first, second in find_pairs(transaction, plans)
    }
    known_rows = transaction.session.exec(
        KNOWN_PAIRS_QUERY, params={"plan_ids": [plan.id for plan in plans]}
    )
    for row, notice in known_rows.all():
        pair = pairs.pop((row.first_plan_id, row.second_plan_id), None)
        if pair is None:
            transaction.session.delete(row)
        if notice is None or notice.deleted_at:
            continue
        if pair is None:
            notice.deleted_at = transaction.now
            transaction.save_user_record(notice)
        elif (body := describe_double_booking(pair[0], transaction.now)) != notice.body:
            notice.body = body
            transaction.save_user_record(notice)
    for first, second in pairs.values():
        announce_double_booking(transaction, first, second)


def find_pairs(transaction: Transaction, changed_plans: list[Plan]) -> Iterator[tuple[Plan, Plan]]:
    """Yield the overlapping pairs with one of `changed_plans`, the earlier booking first."""
    parameters = {
        "user_ids": list({plan.created_by for plan in changed_plans}),
        "range_start": max(transaction.now, min(plan.starts_at for plan in changed_plans)),
        "range_end": max(plan.ends_at for plan in changed_plans),
    }
    candidates = transaction.session.exec(CANDIDATES_QUERY, params=parameters).all()
    changed_ids = {plan.id for plan in changed_plans}
    for plan in candidates:
        if plan.id in changed_ids:
            for other in candidates:
                if is_double_booking(plan, other):
                    first, second = sorted((plan, other), key=get_booking_order)
                    yield first, second


def get_booking_order(plan: Plan) -> tuple[datetime, datetime, UUID]:
    return plan.booked_at or plan.created_at, plan.created_at, plan.id


def is_double_booking(left: Plan, right: Plan) -> bool:
    if (left.type, left.created_by) != (right.type, right.created_by):
        return False
    # Two rooms under one confirmation are one booking.
    has_same_code = left.confirmation_code and left.confirmation_code == right.confirmation_code
    if left.booking_id == right.booking_id or has_same_code:
        return False
    # Dates, not instants: a stay that starts on the day that another ends is an extension.
    last_start = max(left.date, right.date)
    first_end = min(left.end_date or left.date, right.end_date or right.date)
    return (left.date == right.date or last_start < first_end) and is_same_place(left, right)


def is_same_place(left: Plan, right: Plan) -> bool:
    if left.address and split_words(left.address) == split_words(right.address):
        return True
    if left.type is PlanType.HOTEL:
        return is_same_name(left.property_name or left.title, right.property_name or right.title)
    return is_same_name(left.pickup_location or left.title, right.pickup_location or right.title)


def describe_double_booking(first: Plan, now: datetime) -> str:
    instruction = f"{first.title} is booked twice. Cancel the first booking"
    if first.free_cancel_until is None:
        return f"{instruction} if you no longer need it."
    if first.free_cancel_until <= now:
        return f"{first.title} is booked twice. The first booking is no longer free to cancel."
    return f"{instruction} by {format_deadline(first.free_cancel_until, first.timezone)}."


def announce_double_booking(transaction: Transaction, first: Plan, second: Plan) -> None:
    user_id = first.created_by
    first_booking, second_booking = build_booking([first]), build_booking([second])
    if not (user_id and first_booking and second_booking):
        return
    if not first_booking.is_watchable or second_booking.is_suggestion:
        return
    if first.starts_at <= transaction.now or not list_pro_user_ids(transaction, [user_id]):
        return

    notice = create_notice(
        transaction,
        user_id,
        NoticeKind.DOUBLE_BOOKING,
        title=TITLE,
        body=describe_double_booking(first, transaction.now),
        trip_id=first.trip_id,
        plan_id=first.id,
        subject_id=second.id,
    )
    transaction.session.exec(
        insert(DoubleBooking)
        .values(first_plan_id=first.id, second_plan_id=second.id, notice_id=notice.id)
        .on_conflict_do_nothing()
    )
    message = PushMessage(TITLE, notice.body, {"url": f"/plans/{first.id}"})
    queue_user_pushes(transaction, PushCategory.REMINDERS, [(user_id, message)])
