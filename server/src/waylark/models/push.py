from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class PushCategory(StrEnum):
    """What a notification toggle in Settings mutes."""

    FLIGHTS = "flights"
    SAVINGS = "savings"
    REMINDERS = "reminders"
    SHARING = "sharing"
    IMPORTS = "imports"


class PushRegistration(SQLModel, table=True):
    """A device's push address. It ends with the device's session."""

    __tablename__ = "push_registrations"

    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    push_id: str = Field(unique=True)


class PendingPush(SQLModel, table=True):
    """A message for one device, kept until it is delivered or its retries are used up."""

    __tablename__ = "pending_pushes"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    session_id: UUID = Field(foreign_key="user_sessions.id", ondelete="CASCADE", index=True)
    push_id: str
    title: str
    body: str
    data: dict[str, Any] = Field(sa_type=JSONB)
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
