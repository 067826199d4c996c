from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class Subscription(SQLModel, table=True):
    """A store subscription. Its id is the store's, so it can serve only one account."""

    __tablename__ = "subscriptions"

    id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    receipt: str
    product_id: str
    expires_at: datetime
    will_renew: bool
    # None once the store can no longer renew it.
    next_check_at: datetime | None = Field(default=None, index=True)
