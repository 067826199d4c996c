from datetime import date
from typing import Any

from dev.fakes.store import FakeStore


class FakeFlightStatusFeed:
    """Replays the messages that were added for a flight, valid or not."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def fetch_messages(self, flight: str, local_date: date, dep_airport: str) -> list[Any]:
        return self._store.list_items(get_key(flight, local_date, dep_airport))

    def add_message(self, flight: str, local_date: date, dep_airport: str, message: Any) -> None:
        self._store.append_item(get_key(flight, local_date, dep_airport), message)

    def clear_messages(self, flight: str, local_date: date, dep_airport: str) -> None:
        self._store.delete_key(get_key(flight, local_date, dep_airport))


def get_key(flight: str, local_date: date, dep_airport: str) -> str:
    return f"flight_messages:{flight}:{local_date}:{dep_airport}"
