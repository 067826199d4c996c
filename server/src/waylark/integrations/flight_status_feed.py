from datetime import date
from typing import Any, Protocol


class FlightStatusFeed(Protocol):
    def fetch_messages(self, flight: str, local_date: date, dep_airport: str) -> list[Any]:
        """Return the flight's latest message, or its messages oldest first, as decoded JSON.

        `flight` is a designator such as "TP218", and `local_date` is the scheduled day of
        departure at `dep_airport`. The caller validates the messages. An empty list or an
        exception is a gap. Several threads call this method at once.
        """
