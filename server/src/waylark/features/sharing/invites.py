from uuid import UUID

from waylark.core.errors import ConflictError, NotFoundError
from waylark.features.accounts.service import get_user
from waylark.features.common.runtime import Transaction
from waylark.features.outbound_mail.service import EmailContent, queue_email
from waylark.features.sharing.members import add_member, announce_membership_change
from waylark.features.sharing.offers import list_member_emails, list_pending_invites, refresh_offer
from waylark.features.trips.access import lock_trip, require_owner
from waylark.features.trips.limits import check_member_count
from waylark.models.invites import Invite, InviteStatus
from waylark.models.trips import Trip
from waylark.models.users import User

INVITE_LIMIT_PER_USER = "100/day"
INVITE_LIMIT_PER_RECIPIENT = "5/day"


def create_invite(transaction: Transaction, user_id: UUID, trip_id: UUID, email: str) -> Invite:
    """Invite `email`, or send a pending invite's email again.

    The result does not depend on whether `email` has an account.
    """
    trip = lock_trip(transaction, trip_id, user_id)
    require_owner(trip, user_id)
    member_emails = list_member_emails(transaction, trip)
    if email in member_emails:
        raise ConflictError("email belongs to a member of the trip", code="already_member")

    pending_invites = {invite.email: invite for invite in list_pending_invites(transaction, trip)}
    invite = pending_invites.get(email)
    if invite is None:
        check_member_count(len(member_emails) + len(pending_invites) + 1)
        invite = Invite(
            trip_id=trip.id, email=email, status=InviteStatus.PENDING, created_at=transaction.now
        )
        transaction.session.add(invite)
    rate_limiter = transaction.runtime.rate_limiter
    rate_limiter.record_attempt(INVITE_LIMIT_PER_RECIPIENT, "invite", f"{user_id}:{email}")
    rate_limiter.record_attempt(INVITE_LIMIT_PER_USER, "invite", str(user_id))

    refresh_offer(transaction, invite, trip)
    content = build_invite_email(get_user(transaction, user_id), trip, email)
    queue_email(transaction, user_id, email, content)
    return invite


def revoke_invite(transaction: Transaction, user_id: UUID, trip_id: UUID, invite_id: UUID) -> None:
    trip = lock_trip(transaction, trip_id, user_id)
    require_owner(trip, user_id)
    close_invite(transaction, trip, invite_id, InviteStatus.REVOKED)


def accept_invite(transaction: Transaction, user_id: UUID, invite_id: UUID) -> Trip:
    user = get_user(transaction, user_id)
    trip = lock_invited_trip(transaction, user, invite_id)
    close_invite(transaction, trip, invite_id, InviteStatus.ACCEPTED)
    add_member(transaction, trip, user.id)
    title, body = f"{user.display_name} joined {trip.name}", "They can see and edit its plans."
    announce_membership_change(transaction, [trip.owner_id], title, body, trip_id=trip.id)
    return trip


def decline_invite(transaction: Transaction, user_id: UUID, invite_id: UUID) -> None:
    user = get_user(transaction, user_id)
    trip = lock_invited_trip(transaction, user, invite_id)
    close_invite(transaction, trip, invite_id, InviteStatus.DECLINED)
    # The owner knows only the address, and declining must not reveal the name.
    title, body = f"Your invite to {trip.name} was declined", f"{user.email} won’t be joining."
    announce_membership_change(transaction, [trip.owner_id], title, body, trip_id=trip.id)


def lock_invited_trip(transaction: Transaction, user: User, invite_id: UUID) -> Trip:
    invite = transaction.session.get(Invite, invite_id)
    if invite is None or invite.email != user.email or user.email_verified_at is None:
        raise create_invite_not_found_error(invite_id)
    trip = transaction.session.get_one(Trip, invite.trip_id)
    return lock_trip(transaction, trip.id, trip.owner_id)


def close_invite(
    transaction: Transaction, trip: Trip, invite_id: UUID, status: InviteStatus
) -> None:
    invite = transaction.session.get(
        Invite, invite_id, populate_existing=True, with_for_update=True
    )
    if invite is None or invite.trip_id != trip.id or invite.status is not InviteStatus.PENDING:
        raise create_invite_not_found_error(invite_id)
    invite.status = status
    refresh_offer(transaction, invite, trip)


def build_invite_email(inviter: User, trip: Trip, recipient: str) -> EmailContent:
    # Anyone can sign up with any address, so an unverified one is not presented as the sender.
    sender = inviter.display_name + (f" ({inviter.email})" if inviter.email_verified_at else "")
    return EmailContent(
        subject=f"{inviter.display_name} invited you to {trip.name}",
        body=(
            f"{sender} invited you to the trip “{trip.name}” on Waylark.\n\n"
            f"To join, open the Waylark app and sign in or create an account with {recipient}. "
            "Once your email is verified, the invite is at the top of Trips.\n\n"
            "If you don’t know the sender, you can ignore this email.\n"
        ),
    )


def create_invite_not_found_error(invite_id: UUID) -> NotFoundError:
    return NotFoundError(f"pending invite {invite_id} not found", code="invite_not_found")
