from datetime import date, datetime
from uuid import UUID

from waylark.core.field_types import Instant, LocalDate, Name
from waylark.core.schemas import ApiInput, ApiModel, SyncRecord
from waylark.models.trips import Source


class TripChanges(ApiInput):
    """The fields to set. A new trip needs `name` and `startDate`."""

    name: Name | None = None
    start_date: LocalDate | None = None
    end_date: LocalDate | None = None
    deleted_at: Instant | None = None
    merged_into_trip_id: UUID | None = None


class TripMemberSummary(ApiModel):
    user_id: UUID
    display_name: str
    email: str


class PendingInviteSummary(ApiModel):
    id: UUID
    email: str


class TripRecord(SyncRecord):
    version: int
    owner_id: UUID
    name: str
    start_date: date
    end_date: date | None = None
    source: Source
    members: list[TripMemberSummary]
    pending_invites: list[PendingInviteSummary]
    updated_at: datetime
