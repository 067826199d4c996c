from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from waylark.models.base import UserRecord, create_enum_type


class NoticeKind(StrEnum):
    UNLISTED_SENDER = "unlisted_sender"
    UNVERIFIED_SENDER = "unverified_sender"
    FORWARDING_SETUP = "forwarding_setup"
    IMPORT_FAILED = "import_failed"
    IMPORTED_TO_SHARED_TRIP = "imported_to_shared_trip"
    MOVE_SUGGESTION = "move_suggestion"
    AFFECTED_PLANS = "affected_plans"
    INVITE = "invite"
    MEMBERSHIP_CHANGED = "membership_changed"
    CANCELLATION_REMINDER = "cancellation_reminder"
    CREDIT_EXPIRY = "credit_expiry"
    DOUBLE_BOOKING = "double_booking"


class Notice(UserRecord, table=True):
    """A feed item that is neither a price alert nor a flight event."""

    __tablename__ = "notices"

    kind: NoticeKind = Field(sa_type=create_enum_type(NoticeKind))
    title: str
    body: str
    # These have no foreign key: a notice stays readable after its subject is deleted.
    trip_id: UUID | None = None
    plan_id: UUID | None = None
    # The inbound email, invite, travel credit or suggested trip, according to `kind`.
    subject_id: UUID | None = None
    sender_email: str | None = None
    link_url: str | None = None
    # Notices of one kind with the same key are shown as one, with a count.
    group_key: str | None = None
    occurrence_count: int = 1
    created_at: datetime
    read_at: datetime | None = None
