from datetime import datetime
from uuid import UUID

from waylark.core.field_types import Instant
from waylark.core.schemas import ApiInput, SyncRecord


class FlightStatusRecord(SyncRecord):
    plan_id: UUID


class FlightEventRecord(SyncRecord):
    plan_id: UUID
    at: datetime
    read_at: datetime | None = None


class FlightEventChanges(ApiInput):
    read_at: Instant | None = None
