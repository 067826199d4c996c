"""What providers last said about bookings, which later emails are reconciled against."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from waylark.models.base import create_enum_type


class MessageKind(StrEnum):
    """In the order in which a booking normally receives them."""

    CONFIRMATION = "confirmation"
    CHANGE = "change"
    CANCELLATION = "cancellation"


class ProviderState(SQLModel, table=True):
    """A plan as its provider last described it, without the traveler's corrections."""

    __tablename__ = "provider_states"

    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # `PlanChanges` as JSON, without the price.
    plan_fields: dict[str, Any] = Field(sa_type=JSONB)
    # Each total that a message has stated, such as "2400.00 USD".
    stated_totals: list[str] = Field(default_factory=list, sa_type=JSONB)
    # The kind and original date of the latest message.
    message_kind: MessageKind = Field(sa_type=create_enum_type(MessageKind))
    sent_at: datetime | None


class ProviderCancellation(SQLModel, table=True):
    """A cancellation, kept in case the booking's confirmation is forwarded after it."""

    __tablename__ = "provider_cancellations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # `PlanChanges` as JSON. It has no `date` when the message cancels a whole booking by code.
    plan_fields: dict[str, Any] = Field(sa_type=JSONB)
    sent_at: datetime | None
    received_at: datetime = Field(index=True)
