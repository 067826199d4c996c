"""Short-lived, single-use credentials."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from waylark.models.base import create_enum_type


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class EmailCode(SQLModel, table=True):
    """The last code that was mailed to a user for one purpose."""

    __tablename__ = "email_codes"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    purpose: CodePurpose = Field(sa_type=create_enum_type(CodePurpose), primary_key=True)
    code_hash: str
    attempt_count: int
    expires_at: datetime


class SignInNonce(SQLModel, table=True):
    """A nonce that one ID token may carry."""

    __tablename__ = "sign_in_nonces"

    nonce: str = Field(primary_key=True)
    expires_at: datetime
