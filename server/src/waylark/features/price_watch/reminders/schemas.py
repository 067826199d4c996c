from uuid import UUID

from pydantic import Field

from waylark.core.field_types import Instant
from waylark.core.schemas import ApiInput

# iOS keeps at most 64 scheduled notifications for an app.
MAX_LOCAL_REMINDER_COUNT = 64


class LocalReminderItem(ApiInput):
    booking_id: UUID
    free_cancel_until: Instant


class LocalReminderList(ApiInput):
    reminders: list[LocalReminderItem] = Field(max_length=MAX_LOCAL_REMINDER_COUNT)
