from datetime import date, datetime
from uuid import UUID

from waylark.core.field_types import EmailAddress
from waylark.core.schemas import ApiInput, ApiModel, SyncRecord


class InviteRecord(SyncRecord):
    invite_id: UUID
    trip_name: str
    start_date: date
    end_date: date | None = None
    inviter_name: str
    created_at: datetime


class InviteRequest(ApiInput):
    email: EmailAddress


class AcceptedInvite(ApiModel):
    trip_id: UUID
