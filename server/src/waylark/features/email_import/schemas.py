from datetime import datetime
from uuid import UUID

from waylark.core.schemas import SyncRecord
from waylark.models.inbound_emails import ParseStatus


class InboundEmailRecord(SyncRecord):
    from_address: str
    subject: str
    received_at: datetime
    parse_status: ParseStatus
    plan_ids: list[UUID]
