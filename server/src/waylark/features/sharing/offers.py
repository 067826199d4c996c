"""Keeps what recipients see of their invites in step with the invites and their trips."""

from typing import Any

from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.features.notices.service import create_notice, delete_notices
from waylark.features.push.service import PushMessage, queue_user_pushes
from waylark.models.invites import Invite, InviteOffer, InviteStatus
from waylark.models.notices import NoticeKind
from waylark.models.push import PushCategory
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User


def refresh_trip_offers(transaction: Transaction, trip: Trip) -> None:
    """Call with `trip` locked, after it is edited, deleted, restored or merged into."""
    invites = list_pending_invites(transaction, trip)
    known_emails = list_member_emails(transaction, trip) if invites else set()
    for invite in invites:
        # A merge can bring a second invite for an address, or an invite for a member.
        if invite.email in known_emails:
            invite.status = InviteStatus.REVOKED
        known_emails.add(invite.email)
        refresh_offer(transaction, invite, trip)


def offer_waiting_invites(transaction: Transaction, user: User) -> None:
    """Call once `user` has proved that the address is theirs."""
    query = (
        select(Invite, Trip)
        .join(Trip)
        .where(Invite.email == user.email, Invite.status == InviteStatus.PENDING)
        .with_for_update(of=Invite)
    )
    for invite, trip in transaction.session.exec(query).all():
        refresh_offer(transaction, invite, trip)


def refresh_offer(transaction: Transaction, invite: Invite, trip: Trip) -> None:
    offer = transaction.session.exec(
        select(InviteOffer).where(
            InviteOffer.invite_id == invite.id, col(InviteOffer.deleted_at).is_(None)
        )
    ).one_or_none()
    if invite.status is not InviteStatus.PENDING or trip.deleted_at:
        if offer:
            withdraw_offer(transaction, offer)
        return

    trip_fields: dict[str, Any] = {
        "trip_name": trip.name,
        "start_date": trip.start_date,
        "end_date": trip.end_date,
        "inviter_name": transaction.session.get_one(User, trip.owner_id).display_name,
    }
    if offer:
        transaction.save_user_record(offer.sqlmodel_update(trip_fields))
    elif recipient := find_verified_recipient(transaction, invite):
        offer = InviteOffer(
            user_id=recipient.id, invite_id=invite.id, created_at=transaction.now, **trip_fields
        )
        transaction.save_user_record(offer)
        announce_offer(transaction, offer)


def find_verified_recipient(transaction: Transaction, invite: Invite) -> User | None:
    # The shared lock orders this with a concurrent verification, so one of the two makes the offer.
    query = select(User).where(User.email == invite.email).with_for_update(read=True)
    user = transaction.session.exec(query).one_or_none()
    return user if user and user.email_verified_at else None


def announce_offer(transaction: Transaction, offer: InviteOffer) -> None:
    title = f"{offer.inviter_name} invited you to {offer.trip_name}"
    body = "Join to see the plans and add your own."
    create_notice(
        transaction,
        offer.user_id,
        NoticeKind.INVITE,
        title=title,
        body=body,
        subject_id=offer.invite_id,
        group_key=str(offer.invite_id),
    )
    message = PushMessage(title, body, {"url": "/"})
    queue_user_pushes(transaction, PushCategory.SHARING, [(offer.user_id, message)])


def withdraw_offer(transaction: Transaction, offer: InviteOffer) -> None:
    offer.deleted_at = transaction.now
    transaction.save_user_record(offer)
    delete_notices(transaction, offer.user_id, NoticeKind.INVITE, str(offer.invite_id))


def list_pending_invites(transaction: Transaction, trip: Trip) -> list[Invite]:
    query = (
        select(Invite)
        .where(Invite.trip_id == trip.id, Invite.status == InviteStatus.PENDING)
        .order_by(col(Invite.created_at))
        .with_for_update()
    )
    return list(transaction.session.exec(query))


def list_member_emails(transaction: Transaction, trip: Trip) -> set[str]:
    query = select(User.email).join(TripMember).where(TripMember.trip_id == trip.id)
    return set(transaction.session.exec(query))
