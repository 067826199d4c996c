from datetime import UTC, datetime, timedelta

from dev.fakes.store import FakeStore

OFFSET_KEY = "clock_offset_seconds"


class AdjustableClock:
    """The system time plus an offset that all processes share."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def get_current_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._store.get_value(OFFSET_KEY, 0))

    def advance_time(self, duration: timedelta) -> None:
        offset_seconds = self._store.get_value(OFFSET_KEY, 0) + duration.total_seconds()
        self._store.set_value(OFFSET_KEY, offset_seconds)

    def reset_time(self) -> None:
        self._store.delete_key(OFFSET_KEY)
