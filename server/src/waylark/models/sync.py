from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from waylark.models.base import create_enum_type


class Collection(StrEnum):
    """The name of a record type in the sync protocol."""

    TRIPS = "trips"
    PLANS = "plans"
    ATTACHMENTS = "attachments"
    NOTICES = "notices"
    INBOUND_EMAILS = "inboundEmails"
    INVITES = "invites"
    PRICE_WATCHES = "priceWatches"
    PRICE_ALERTS = "priceAlerts"
    TRAVEL_CREDITS = "travelCredits"
    FLIGHT_STATUSES = "flightStatuses"
    FLIGHT_EVENTS = "flightEvents"


class UserVersion(SQLModel, table=True):
    """The version of a user's private records.

    It is apart from `users` so that every transaction locks it last, which prevents deadlocks.
    """

    __tablename__ = "user_versions"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    version: int = 1
    purged_version: int = 0


class Tombstone(SQLModel, table=True):
    """Tells a trip's members that a record moved to another trip."""

    __tablename__ = "tombstones"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    trip_id: UUID = Field(foreign_key="trips.id", ondelete="CASCADE", index=True)
    collection: Collection = Field(sa_type=create_enum_type(Collection))
    record_id: UUID
    version: int
    created_at: datetime = Field(index=True)


class AppliedMutation(SQLModel, table=True):
    """Makes the replay of a mutation a no-op."""

    __tablename__ = "applied_mutations"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    id: UUID = Field(primary_key=True)
    applied_at: datetime = Field(index=True)
