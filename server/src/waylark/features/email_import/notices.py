"""The notices and pushes that imports send."""

from uuid import UUID

from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.email_import.senders.gmail_setup import GmailSetupRequest
from waylark.features.notices.service import create_notice
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.inbound_emails import ImportOutcome, InboundEmail
from waylark.models.notices import Notice, NoticeKind
from waylark.models.plans import Plan
from waylark.models.push import PushCategory
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User

MAX_LISTED_NAME_COUNT = 3
PUSH_TITLES = {
    ImportOutcome.ADDED: "Added to {trip_name}",
    ImportOutcome.UPDATED: "Booking updated",
    ImportOutcome.CANCELLED: "Booking cancelled",
}


def push_import_result(transaction: Transaction, email: InboundEmail, plans: list[Plan]) -> None:
    """Confirm a forward to a traveler who is still in their mail app."""
    if email.from_address and email.outcome in PUSH_TITLES:
        plan = plans[0]
        trip_name = transaction.session.get_one(Trip, plan.trip_id).name
        message = PushMessage(
            title=PUSH_TITLES[email.outcome].format(trip_name=trip_name),
            body=plan.title if len(plans) == 1 else f"{plan.title} and {len(plans) - 1} more",
            data={"url": f"/trips/{plan.trip_id}"},
        )
        queue_user_pushes(transaction, PushCategory.IMPORTS, [(email.user_id, message)])


def push_notice(transaction: Transaction, notice: Notice) -> None:
    """Only the first notice of a group is pushed."""
    if notice.occurrence_count == 1:
        message = PushMessage(notice.title, notice.body, data={"url": "/alerts"})
        queue_user_pushes(transaction, PushCategory.IMPORTS, [(notice.user_id, message)])


def create_unlisted_sender_notice(transaction: Transaction, user_id: UUID, address: str) -> None:
    notice = create_notice(
        transaction,
        user_id,
        NoticeKind.UNLISTED_SENDER,
        title="Email not added",
        body=f"{address} isn’t an allowed sender." if address else "It didn’t say who sent it.",
        sender_email=address or None,
        group_key=address or "unknown",
    )
    push_notice(transaction, notice)


def create_unverified_sender_notice(transaction: Transaction, user_id: UUID, address: str) -> None:
    notice = create_notice(
        transaction,
        user_id,
        NoticeKind.UNVERIFIED_SENDER,
        title="We couldn’t verify that this came from you",
        body=f"It claimed to be from {address}. If it was, paste its text.",
        sender_email=address,
        group_key=address,
    )
    push_notice(transaction, notice)


def create_gmail_setup_notice(
    transaction: Transaction, user_id: UUID, request: GmailSetupRequest
) -> None:
    body = f"{request.mailbox_address or 'A Gmail account'} wants to forward emails to Waylark."
    if request.confirmation_code:
        body += f" The confirmation code is {request.confirmation_code}."
    notice = create_notice(
        transaction,
        user_id,
        NoticeKind.FORWARDING_SETUP,
        title="Finish setting up Gmail",
        body=f"{body} Confirm only if this was you.",
        sender_email=request.mailbox_address,
        link_url=request.confirmation_url,
        group_key=request.mailbox_address,
    )
    push_notice(transaction, notice)


def create_failure_notice(transaction: Transaction, email: InboundEmail) -> None:
    description = f"“{email.subject}”" if email.subject else "An email you forwarded"
    notice = create_notice(
        transaction,
        email.user_id,
        NoticeKind.IMPORT_FAILED,
        title="Couldn’t add a booking",
        body=f"{description} didn’t become a plan. You can add it by hand.",
        subject_id=email.id,
        # One group, because a broad automatic forward sends many messages that are not bookings.
        group_key="all",
    )
    push_notice(transaction, notice)


def delete_failure_notice(transaction: Transaction, email: InboundEmail) -> None:
    query = select(Notice).where(Notice.user_id == email.user_id, Notice.subject_id == email.id)
    for notice in transaction.session.exec(query):
        notice.deleted_at = notice.deleted_at or transaction.now
        transaction.save_user_record(notice)


def create_shared_trip_notice(transaction: Transaction, trip: Trip, plan: Plan) -> None:
    """Tell the trip's owner who else can see `plan`. Does nothing for a trip without companions."""
    names = transaction.session.exec(
        select(User.display_name)
        .join(TripMember)
        .where(TripMember.trip_id == trip.id, User.id != trip.owner_id)
        .order_by(col(TripMember.joined_at), col(User.display_name))
    ).all()
    if names:
        create_notice(
            transaction,
            trip.owner_id,
            NoticeKind.IMPORTED_TO_SHARED_TRIP,
            title=f"Added to {trip.name}",
            body=f"{join_names(list(names))} can see {plan.title}.",
            trip_id=trip.id,
            plan_id=plan.id,
        )


def create_move_suggestion(
    transaction: Transaction, trip: Trip, plan: Plan, suggested_trip: Trip
) -> None:
    create_notice(
        transaction,
        trip.owner_id,
        NoticeKind.MOVE_SUGGESTION,
        title=f"Part of {suggested_trip.name}?",
        body=f"{plan.title} has the same dates. For now it’s in your own trip.",
        trip_id=trip.id,
        plan_id=plan.id,
        subject_id=suggested_trip.id,
    )


def create_affected_plans_notice(
    transaction: Transaction, user_id: UUID, leg: Plan, plans: list[Plan], *, is_cancelled: bool
) -> None:
    titles = join_names([plan.title for plan in plans])
    create_notice(
        transaction,
        user_id,
        NoticeKind.AFFECTED_PLANS,
        title=f"Your {leg.type} {'is cancelled' if is_cancelled else 'dates changed'}",
        body=f"Check your plans for {'those' if is_cancelled else 'the old'} dates: {titles}.",
        trip_id=leg.trip_id,
        group_key=str(leg.booking_id),
    )


def join_names(names: list[str]) -> str:
    if len(names) > MAX_LISTED_NAME_COUNT + 1:
        names = [*names[:MAX_LISTED_NAME_COUNT], f"{len(names) - MAX_LISTED_NAME_COUNT} others"]
    return " and ".join(filter(None, [", ".join(names[:-1]), names[-1]]))
