from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from waylark.models.base import EditableRecord, create_enum_type


class AttachmentKind(StrEnum):
    BOARDING_PASS = "boarding_pass"
    TICKET = "ticket"
    VISA = "visa"
    OTHER = "other"


class Attachment(EditableRecord, table=True):
    __tablename__ = "attachments"

    plan_id: UUID = Field(foreign_key="plans.id", ondelete="CASCADE", index=True)
    trip_id: UUID = Field(foreign_key="trips.id", ondelete="CASCADE", index=True)
    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    kind: AttachmentKind = Field(sa_type=create_enum_type(AttachmentKind))
    is_private: bool
    file_name: str
    mime_type: str
    size_bytes: int
