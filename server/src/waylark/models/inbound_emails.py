from datetime import datetime
from enum import StrEnum

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from waylark.models.base import UserRecord, create_enum_type


class ParseStatus(StrEnum):
    QUEUED = "queued"
    PARSED = "parsed"
    PARTIAL = "partial"
    FAILED = "failed"


class InboundEmail(UserRecord, table=True):
    __tablename__ = "inbound_emails"

    from_address: str
    subject: str
    received_at: datetime
    parse_status: ParseStatus = Field(sa_type=create_enum_type(ParseStatus))
    plan_ids: list[str] = Field(default_factory=list, sa_type=JSONB)
