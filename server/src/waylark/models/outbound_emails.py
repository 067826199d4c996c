from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel


class OutboundEmail(SQLModel, table=True):
    """A message that is kept until the relay accepts it or it expires."""

    __tablename__ = "outbound_emails"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The user whose action caused the message.
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    recipient: str
    subject: str
    body: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
