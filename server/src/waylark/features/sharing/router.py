from uuid import UUID

from fastapi import APIRouter

from waylark.features.auth.dependencies import CurrentUserId
from waylark.features.common.dependencies import RuntimeDependency
from waylark.features.sharing import invites, members
from waylark.features.sharing.schemas import AcceptedInvite, InviteRequest
from waylark.features.trips.schemas import PendingInviteSummary

router = APIRouter(tags=["sharing"])


@router.post("/trips/{trip_id}/invites", status_code=201)
def create_invite(
    trip_id: UUID, request: InviteRequest, user_id: CurrentUserId, runtime: RuntimeDependency
) -> PendingInviteSummary:
    """Invites an address. Repeating the request sends the email again."""
    with runtime.begin_transaction() as transaction:
        invite = invites.create_invite(transaction, user_id, trip_id, request.email)
        return PendingInviteSummary.model_validate(invite)


@router.delete("/trips/{trip_id}/invites/{invite_id}", status_code=204)
def revoke_invite(
    trip_id: UUID, invite_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    with runtime.begin_transaction() as transaction:
        invites.revoke_invite(transaction, user_id, trip_id, invite_id)


@router.post("/invites/{invite_id}/accept")
def accept_invite(
    invite_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> AcceptedInvite:
    with runtime.begin_transaction() as transaction:
        return AcceptedInvite(trip_id=invites.accept_invite(transaction, user_id, invite_id).id)


@router.post("/invites/{invite_id}/decline", status_code=204)
def decline_invite(invite_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency) -> None:
    with runtime.begin_transaction() as transaction:
        invites.decline_invite(transaction, user_id, invite_id)


@router.delete("/trips/{trip_id}/members/{member_id}", status_code=204)
def remove_member(
    trip_id: UUID, member_id: UUID, user_id: CurrentUserId, runtime: RuntimeDependency
) -> None:
    """The owner removes a companion. A companion leaves by passing their own id."""
    with runtime.begin_transaction() as transaction:
        members.remove_member(transaction, user_id, trip_id, member_id)
