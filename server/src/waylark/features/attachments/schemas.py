from datetime import datetime
from uuid import UUID

from waylark.core.field_types import Instant
from waylark.core.schemas import ApiInput, SyncRecord
from waylark.models.attachments import AttachmentKind


class AttachmentRecord(SyncRecord):
    plan_id: UUID
    trip_id: UUID
    owner_id: UUID | None = None
    kind: AttachmentKind
    is_private: bool
    file_name: str
    mime_type: str
    size_bytes: int
    created_at: datetime


class AttachmentChanges(ApiInput):
    kind: AttachmentKind | None = None
    is_private: bool | None = None
    deleted_at: Instant | None = None
