from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from waylark.models.base import UserRecord, create_enum_type


class ParseStatus(StrEnum):
    QUEUED = "queued"
    PARSED = "parsed"
    PARTIAL = "partial"
    FAILED = "failed"


class ImportOutcome(StrEnum):
    """What an import did to the user's plans."""

    ADDED = "added"
    UPDATED = "updated"
    CANCELLED = "cancelled"
    UNCHANGED = "unchanged"
    UNMATCHED_CANCELLATION = "unmatched_cancellation"


class ImportFailure(StrEnum):
    NOT_A_BOOKING = "not_a_booking"
    TOO_LARGE = "too_large"
    TOO_MANY_PARTS = "too_many_parts"
    NESTED_TOO_DEEP = "nested_too_deep"
    UNREADABLE = "unreadable"
    TIMED_OUT = "timed_out"
    TRIP_LIMIT = "trip_limit"


class InboundEmail(UserRecord, table=True):
    """One entry in the import inbox: a forwarded email or a pasted text."""

    __tablename__ = "inbound_emails"

    # None for pasted text.
    from_address: str | None
    subject: str
    received_at: datetime = Field(index=True)
    parse_status: ParseStatus = Field(sa_type=create_enum_type(ParseStatus))
    outcome: ImportOutcome | None = Field(default=None, sa_type=create_enum_type(ImportOutcome))
    failure: ImportFailure | None = Field(default=None, sa_type=create_enum_type(ImportFailure))
    plan_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
    # Attachments that exceeded the size limit.
    skipped_file_names: list[str] = Field(default_factory=list, sa_type=JSONB)


class StoredMessage(SQLModel, table=True):
    """The content of an `InboundEmail`, apart from it so that a pull never loads it."""

    __tablename__ = "stored_messages"
    __table_args__ = (UniqueConstraint("user_id", "digest"),)

    email_id: UUID = Field(foreign_key="inbound_emails.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    # Equal for each delivery attempt of one message. None for pasted text.
    digest: str | None = None
    # The message as received. None for pasted text.
    content: bytes | None = None
    text: str = ""
    attempt_count: int = 0
    # None once the import has finished.
    next_attempt_at: datetime | None = Field(default=None, index=True)
