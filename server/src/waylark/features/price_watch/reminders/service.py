"""The reminder 48 hours before a booking's free cancellation ends."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from waylark.features.auth.sessions import AuthenticatedSession
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.notices.service import create_notice, delete_notices
from waylark.features.price_watch.booking import Booking, BookingKey
from waylark.features.price_watch.queries import list_pro_user_ids, load_bookings
from waylark.features.price_watch.reminders.schemas import LocalReminderList
from waylark.features.price_watch.wording import format_deadline
from waylark.features.push.service import PushMessage, PushTarget, queue_device_pushes
from waylark.models.notices import NoticeKind
from waylark.models.plans import Plan
from waylark.models.price_watch import CancellationReminder, LocalReminder
from waylark.models.push import PushCategory, PushRegistration
from waylark.models.users import User

# Not named price_watch.*, so that a backlog of price checks cannot delay a reminder.
SEND_TASK = "reminders.send_due"
LEAD_TIME = timedelta(hours=48)
BATCH_SIZE = 200
TITLE = "Free cancellation ends soon"
INSERT_REMINDERS = insert(CancellationReminder).on_conflict_do_nothing()


def schedule_reminders(transaction: Transaction, plans: list[Plan]) -> None:
    """A row is never created after its time, so a sent reminder cannot be scheduled again."""
    rows = [
        {
            "user_id": plan.created_by,
            "booking_id": plan.booking_id,
            "free_cancel_until": plan.free_cancel_until,
            "remind_at": plan.free_cancel_until - LEAD_TIME,
        }
        for plan in plans
        if plan.created_by
        and plan.free_cancel_until
        and plan.free_cancel_until - LEAD_TIME > transaction.now
    ]
    if rows:
        transaction.session.exec(INSERT_REMINDERS, params=rows)


def send_due_reminders(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        reminders = transaction.session.exec(
            select(CancellationReminder)
            .where(CancellationReminder.remind_at <= transaction.now)
            .order_by(col(CancellationReminder.remind_at))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        if not reminders:
            return
        keys = [BookingKey(reminder.user_id, reminder.booking_id) for reminder in reminders]
        bookings = load_bookings(transaction, keys)
        pro_user_ids = list_pro_user_ids(transaction, {key.user_id for key in keys})

        for key, reminder in zip(keys, reminders, strict=True):
            booking, deadline = bookings.get(key), reminder.free_cancel_until
            if (
                booking
                and not booking.is_suggestion
                and booking.free_cancel_until == deadline
                and deadline > transaction.now
                and key.user_id in pro_user_ids
            ):
                send_reminder(transaction, key, booking, deadline)
            transaction.session.delete(reminder)
        if len(reminders) == BATCH_SIZE:
            transaction.enqueue_task(SEND_TASK)


def send_reminder(
    transaction: Transaction, key: BookingKey, booking: Booking, deadline: datetime
) -> None:
    plan, kind = booking.first_leg, NoticeKind.CANCELLATION_REMINDER
    body = f"{plan.title} is free to cancel until {format_deadline(deadline, plan.timezone)}."
    # A reminder for an earlier deadline is obsolete, not a repetition to count.
    delete_notices(transaction, key.user_id, kind, str(key.booking_id))
    create_notice(
        transaction,
        key.user_id,
        kind,
        title=TITLE,
        body=body,
        trip_id=plan.trip_id,
        plan_id=plan.id,
        group_key=str(key.booking_id),
    )

    covered_session_ids = select(LocalReminder.session_id).where(
        LocalReminder.session_id == PushRegistration.session_id,
        LocalReminder.booking_id == key.booking_id,
        LocalReminder.free_cancel_until == deadline,
    )
    registrations = transaction.session.exec(
        select(PushRegistration)
        .join(User)
        .where(
            User.id == key.user_id,
            ~col(User.muted_push_categories).contains([PushCategory.REMINDERS]),
            ~covered_session_ids.exists(),
        )
    )
    message = PushMessage(TITLE, body, {"url": f"/plans/{plan.id}"})
    queue_device_pushes(
        transaction, [(PushTarget(row.session_id, row.push_id), message) for row in registrations]
    )


def set_local_reminders(
    transaction: Transaction, user_session: AuthenticatedSession, request: LocalReminderList
) -> None:
    """Replace the device's list. A reminder that it has already shown stays until its deadline."""
    deadline = col(LocalReminder.free_cancel_until)
    transaction.session.exec(
        delete(LocalReminder).where(
            col(LocalReminder.session_id) == user_session.id,
            ~deadline.between(transaction.now, transaction.now + LEAD_TIME),
        )
    )
    if rows := [{"session_id": user_session.id, **item.model_dump()} for item in request.reminders]:
        transaction.session.exec(insert(LocalReminder).on_conflict_do_nothing(), params=rows)
