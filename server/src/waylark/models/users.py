from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from waylark.models.base import create_enum_type


class Tier(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    password_hash: str | None = None
    email_verified_at: datetime | None = None
    # When a password reset took over the unverified account, possibly from someone else.
    claimed_at: datetime | None = None
    forwarding_alias: str = Field(unique=True)
    sender_emails: list[str] = Field(default_factory=list, sa_type=JSONB)
    tier: Tier = Field(default=Tier.FREE, sa_type=create_enum_type(Tier))
    pro_expires_at: datetime | None = Field(default=None, index=True)
    subscription_product_id: str | None = None
    subscription_will_renew: bool | None = None
    calendar_token: str = Field(unique=True)
    muted_push_categories: list[str] = Field(default_factory=list, sa_type=JSONB)
    created_at: datetime

    def is_pro(self, now: datetime) -> bool:
        return self.tier is Tier.PRO and (self.pro_expires_at is None or self.pro_expires_at > now)


class UserSession(SQLModel, table=True):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
    last_used_at: datetime


class UserIdentity(SQLModel, table=True):
    """An Apple or Google account that signs in as a user. Its email can change, `subject` not."""

    __tablename__ = "user_identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    created_at: datetime
    # Apple only, to revoke at deletion. Using it takes APPLE_PRIVATE_KEY, which is not stored.
    refresh_token: str | None = None
