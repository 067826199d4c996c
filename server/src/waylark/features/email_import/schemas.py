from datetime import datetime
from typing import Annotated
from uuid import UUID

from waylark.core.field_types import EmailAddress, constrain_text
from waylark.core.schemas import ApiInput, ApiModel, SyncRecord
from waylark.models.inbound_emails import ImportFailure, ImportOutcome, ParseStatus

MAX_TEXT_LENGTH = 100_000


class InboundEmailRecord(SyncRecord):
    from_address: str | None = None
    subject: str
    received_at: datetime
    parse_status: ParseStatus
    outcome: ImportOutcome | None = None
    failure: ImportFailure | None = None
    plan_ids: list[UUID]
    skipped_file_names: list[str]


class PastedConfirmation(ApiInput):
    text: Annotated[str, constrain_text(MAX_TEXT_LENGTH, min_length=1)]


class ImportText(ApiModel):
    text: str


class AllowedSender(ApiInput):
    email: EmailAddress
