import hashlib
from collections.abc import Sequence
from io import BytesIO
from uuid import UUID, uuid5

from waylark.features.attachments.service import (
    MAX_ATTACHMENT_BYTES,
    NewAttachment,
    create_attachment,
    sanitize_file_name,
)
from waylark.features.common.runtime import Transaction
from waylark.features.email_parsing.result import ParsedDocument
from waylark.models.attachments import AttachmentKind
from waylark.models.plans import Plan, PlanType

PASS_MIME_TYPE = "application/vnd.apple.pkpass"
TICKETED_TYPES = (PlanType.FLIGHT, PlanType.TRAIN, PlanType.ACTIVITY)


def attach_documents(
    transaction: Transaction, user_id: UUID, plan: Plan, documents: Sequence[ParsedDocument]
) -> list[str]:
    """Attach each document once per booking. Return the names of those that are too large."""
    skipped_file_names = []
    for document in documents:
        if len(document.content) > MAX_ATTACHMENT_BYTES:
            skipped_file_names.append(sanitize_file_name(document.file_name))
            continue
        attachment = NewAttachment(
            id=uuid5(plan.booking_id, f"{user_id}:{hashlib.sha256(document.content).hexdigest()}"),
            plan_id=plan.id,
            kind=choose_attachment_kind(plan, document),
            file_name=document.file_name,
            mime_type=document.mime_type,
            content=BytesIO(document.content),
        )
        create_attachment(transaction, user_id, attachment)
    return skipped_file_names


def choose_attachment_kind(plan: Plan, document: ParsedDocument) -> AttachmentKind:
    if plan.type is PlanType.FLIGHT and document.mime_type == PASS_MIME_TYPE:
        return AttachmentKind.BOARDING_PASS
    return AttachmentKind.TICKET if plan.type in TICKETED_TYPES else AttachmentKind.OTHER
