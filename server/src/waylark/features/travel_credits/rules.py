from datetime import datetime, time, timedelta

from waylark.features.plans.rules import convert_to_instant
from waylark.models.travel_credits import TravelCredit

REMINDER_DAY_COUNTS = (30, 7)
REMINDER_TIME = time(10)


def find_next_reminder_time(credit: TravelCredit, now: datetime) -> datetime | None:
    if credit.expires_on is None or credit.deleted_at or credit.balance <= 0:
        return None
    reminder_times = (
        convert_to_instant(credit.expires_on - timedelta(day_count), REMINDER_TIME, credit.timezone)
        for day_count in REMINDER_DAY_COUNTS
    )
    return next((reminder_time for reminder_time in reminder_times if reminder_time > now), None)
