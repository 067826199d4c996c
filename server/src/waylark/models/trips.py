from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from waylark.models.base import EditableRecord, create_enum_type


class Source(StrEnum):
    EMAIL = "email"
    MANUAL = "manual"
    ASSISTANT = "assistant"


class Trip(EditableRecord, table=True):
    __tablename__ = "trips"

    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    start_date: date
    end_date: date | None = None
    source: Source = Field(sa_type=create_enum_type(Source))
    merged_into_trip_id: UUID | None = None
    # Deletions up to this version are purged, so a device that is older needs a snapshot.
    purged_version: int = 0


class TripMember(SQLModel, table=True):
    """A user who can see and edit a trip. The owner is a member too."""

    __tablename__ = "trip_members"

    trip_id: UUID = Field(foreign_key="trips.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    joined_at: datetime
