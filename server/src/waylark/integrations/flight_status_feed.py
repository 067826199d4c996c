from datetime import date
from typing import Any, Protocol


class FlightStatusFeed(Protocol):
    def fetch_messages(self, flight: str, local_date: date, dep_airport: str) -> list[Any]:
        """Return the flight's status messages, oldest first. The caller validates them."""
