from datetime import datetime
from uuid import UUID

from waylark.core.schemas import ApiModel
from waylark.models.users import Tier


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
    calendar_url: str
    muted_push_categories: list[str]
