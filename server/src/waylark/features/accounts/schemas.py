from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from waylark.core.field_types import Name
from waylark.core.schemas import ApiInput, ApiModel
from waylark.models.users import Tier

Password = Annotated[str, Field(max_length=256)]


class Account(ApiModel):
    id: UUID
    email: str
    display_name: str
    is_email_verified: bool
    has_password: bool
    forwarding_address: str
    sender_emails: list[str]
    tier: Tier
    pro_expires_at: datetime | None = None
    subscription_product_id: str | None = None
    subscription_will_renew: bool | None = None
    calendar_url: str
    muted_push_categories: list[str]


class AccountChanges(ApiInput):
    display_name: Name


class AccountDeletionRequest(ApiInput):
    """`password` is required when the account has one."""

    password: Password | None = None
