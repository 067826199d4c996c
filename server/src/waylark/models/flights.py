from datetime import datetime
from uuid import UUID

from waylark.models.base import UserRecord


class FlightStatus(UserRecord, table=True):
    __tablename__ = "flight_statuses"

    plan_id: UUID


class FlightEvent(UserRecord, table=True):
    __tablename__ = "flight_events"

    plan_id: UUID
    at: datetime
    read_at: datetime | None = None
