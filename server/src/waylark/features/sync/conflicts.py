"""Last-write-wins conflict resolution, per field."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from waylark.models.base import EditableRecord

# Fields that are valid only together, by the name under which their last edit is recorded.
FieldGroups = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class Edit:
    """Who makes a change, and when by the server's clock."""

    user_id: UUID
    edited_at: datetime
    # The device's session. None for an email import or an assistant.
    session_id: UUID | None = None


def correct_edit_time(edited_at: datetime, sent_at: datetime, now: datetime) -> datetime:
    """Convert `edited_at` from the device's clock, which read `sent_at` at server time `now`."""
    return min(now, now - (sent_at - edited_at))


def apply_winning_fields(
    record: EditableRecord, fields: Mapping[str, Any], edit: Edit, groups: FieldGroups
) -> None:
    """Assign those of `fields` that no later edit has changed."""
    group_names = {name: group_name for group_name, names in groups.items() for name in names}
    field_edits = dict(record.field_edits)
    session_id = str(edit.session_id) if edit.session_id else None

    for field_name, value in fields.items():
        group_name = group_names.get(field_name, field_name)
        edited_at = edit.edited_at
        if last_edit := record.field_edits.get(group_name):
            last_edited_at = datetime.fromisoformat(str(last_edit["at"]))
            # A device sends its edits in order, but network latency can swap their corrected
            # times. Against the same device, arrival order therefore decides.
            is_same_device = last_edit["session_id"] == session_id
            if edited_at < last_edited_at and not is_same_device:
                continue
            edited_at = max(edited_at, last_edited_at)
        setattr(record, field_name, value)
        field_edits[group_name] = {"at": edited_at.isoformat(), "session_id": session_id}

    record.field_edits = field_edits
    record.updated_at = max(record.updated_at, edit.edited_at)
