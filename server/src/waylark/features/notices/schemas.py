from datetime import datetime
from uuid import UUID

from waylark.core.field_types import Instant
from waylark.core.schemas import ApiInput, SyncRecord
from waylark.models.notices import NoticeKind


class NoticeRecord(SyncRecord):
    kind: NoticeKind
    title: str
    body: str
    trip_id: UUID | None = None
    plan_id: UUID | None = None
    subject_id: UUID | None = None
    sender_email: str | None = None
    link_url: str | None = None
    occurrence_count: int
    created_at: datetime
    read_at: datetime | None = None


class NoticeChanges(ApiInput):
    read_at: Instant | None = None
    deleted_at: Instant | None = None
