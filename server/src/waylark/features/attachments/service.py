import asyncio
import os
import re
from dataclasses import dataclass
from pathlib import PureWindowsPath
from typing import BinaryIO
from uuid import UUID

from sqlmodel import col, select

from waylark.core.errors import (
    ConflictError,
    NotFoundError,
    PayloadTooLargeError,
    PermissionDeniedError,
)
from waylark.features.attachments.access import match_visible_attachments
from waylark.features.attachments.schemas import AttachmentChanges
from waylark.features.attachments.storage import write_content
from waylark.features.common.runtime import Transaction
from waylark.features.common.validation import (
    correct_deletion_time,
    get_changed_fields,
    refuse_cleared_fields,
)
from waylark.features.plans.locking import lock_plan
from waylark.features.sync.conflicts import Edit, apply_winning_fields
from waylark.features.trips.access import select_visible_trips
from waylark.models.attachments import Attachment, AttachmentKind
from waylark.models.plans import Plan
from waylark.models.trips import Trip

MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024
MIME_TYPE_PATTERN = re.compile(r"[\w.+-]{1,60}/[\w.+-]{1,100}", re.ASCII)


@dataclass(frozen=True)
class NewAttachment:
    id: UUID
    plan_id: UUID
    kind: AttachmentKind
    file_name: str
    mime_type: str
    content: BinaryIO
    # None makes a visa private and every other kind shared.
    is_private: bool | None = None


def create_attachment(transaction: Transaction, user_id: UUID, new: NewAttachment) -> Attachment:
    """Store a file on a plan. Repeating the call with the same id changes nothing."""
    size_bytes = new.content.seek(0, os.SEEK_END)
    if size_bytes > MAX_ATTACHMENT_BYTES:
        raise PayloadTooLargeError("an attachment is limited to 10 MB", code="file_too_large")
    plan, trips, _ = lock_plan(transaction, new.plan_id, user_id)
    if existing := transaction.session.get(Attachment, new.id):
        if existing.owner_id != user_id:
            raise ConflictError(f"attachment id {new.id} is already in use")
        return existing

    is_valid_mime_type = MIME_TYPE_PATTERN.fullmatch(new.mime_type)
    attachment = Attachment(
        id=new.id,
        plan_id=plan.id,
        trip_id=plan.trip_id,
        owner_id=user_id,
        kind=new.kind,
        is_private=new.kind is AttachmentKind.VISA if new.is_private is None else new.is_private,
        file_name=sanitize_file_name(new.file_name),
        mime_type=new.mime_type.lower() if is_valid_mime_type else "application/octet-stream",
        size_bytes=size_bytes,
        version=trips[plan.trip_id].version,
        created_at=transaction.now,
        updated_at=transaction.now,
    )
    transaction.session.add(attachment)
    # The insert reserves the id, and the content is on disk before the row is committed.
    transaction.session.flush()
    asyncio.run(write_content(transaction.runtime.settings, new.id, new.content))
    return attachment


def update_attachment(
    transaction: Transaction, edit: Edit, attachment_id: UUID, changes: AttachmentChanges
) -> None:
    fields = get_changed_fields(changes)
    refuse_cleared_fields(fields, ("kind", "is_private"))
    attachment = transaction.session.get(Attachment, attachment_id)
    if attachment is None:
        raise create_attachment_not_found_error(attachment_id)
    plan, trips, _ = lock_plan(transaction, attachment.plan_id, edit.user_id)
    transaction.session.refresh(attachment)
    if attachment.owner_id != edit.user_id:
        if attachment.is_private:
            raise create_attachment_not_found_error(attachment_id)
        if "is_private" in fields:
            raise PermissionDeniedError("only its owner sets isPrivate", code="owner_only")
    correct_deletion_time(fields, transaction.now)
    apply_winning_fields(attachment, fields, edit, groups={})
    attachment.version = trips[plan.trip_id].version


def get_visible_attachment(
    transaction: Transaction, attachment_id: UUID, user_id: UUID
) -> Attachment:
    query = (
        select(Attachment)
        .join(Plan)
        .where(
            Attachment.id == attachment_id,
            col(Plan.trip_id).in_(select_visible_trips(user_id).with_only_columns(col(Trip.id))),
            match_visible_attachments(user_id),
        )
    )
    attachment = transaction.session.exec(query).one_or_none()
    if attachment is None:
        raise create_attachment_not_found_error(attachment_id)
    return attachment


def sanitize_file_name(file_name: str) -> str:
    """Reduce a name to a printable label without directories, keeping its extension."""
    base_name = PureWindowsPath(file_name).name
    return "".join(filter(str.isprintable, base_name)).strip()[-200:] or "Document"


def create_attachment_not_found_error(attachment_id: UUID) -> NotFoundError:
    return NotFoundError(f"attachment {attachment_id} not found", code="attachment_not_found")
