from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Enum
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def create_enum_type(enum_class: type[StrEnum]) -> Any:
    """Store an enum's values as text, so that a new member needs no migration."""
    values = [member.value for member in enum_class]
    return Enum(enum_class, native_enum=False, length=32, values_callable=lambda _: values)


class EditableRecord(SQLModel):
    """A row that several devices can edit. See `features/sync/conflicts.py`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    version: int = 0
    field_edits: dict[str, dict[str, str | None]] = Field(default_factory=dict, sa_type=JSONB)
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None = None


class UserRecord(SQLModel):
    """A row that syncs to one user only. Write it with `Transaction.save_user_record`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    version: int = 0
    deleted_at: datetime | None = None
