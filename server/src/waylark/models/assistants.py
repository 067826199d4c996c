from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class AssistantScope(StrEnum):
    WRITE = "trips:write"
    READ = "trips:read"


class AssistantToken(SQLModel, table=True):
    """An AI connection. Revoking it deletes the row."""

    __tablename__ = "assistant_tokens"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    label: str
    token_hash: str = Field(unique=True)
    scopes: list[str] = Field(sa_type=JSONB)
    created_at: datetime
    last_used_at: datetime | None = None

    @property
    def can_read_trips(self) -> bool:
        return AssistantScope.READ in self.scopes


class AssistantRecord(SQLModel, table=True):
    """A trip or plan that a token created, which the token may therefore read and change."""

    __tablename__ = "assistant_records"

    token_id: UUID = Field(foreign_key="assistant_tokens.id", ondelete="CASCADE", primary_key=True)
    record_id: UUID = Field(primary_key=True)
    # What the token wrote, as JSON by field name. A retry is recognized by it, and a token without
    # the read scope sees no other details.
    written_fields: dict[str, Any] = Field(sa_type=JSONB)
