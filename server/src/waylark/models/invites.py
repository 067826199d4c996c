from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from waylark.models.base import UserRecord, create_enum_type


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"


class Invite(SQLModel, table=True):
    __tablename__ = "invites"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    trip_id: UUID = Field(foreign_key="trips.id", ondelete="CASCADE", index=True)
    email: str = Field(index=True)
    status: InviteStatus = Field(sa_type=create_enum_type(InviteStatus))
    created_at: datetime


class InviteOffer(UserRecord, table=True):
    """A pending invite as its recipient sees it, before they have access to the trip."""

    __tablename__ = "invite_offers"

    invite_id: UUID = Field(index=True)
    trip_name: str
    start_date: date
    end_date: date | None = None
    inviter_name: str
    created_at: datetime
