"""One body or attachment, with the entities that every layout needs."""

from functools import cached_property

from waylark.features.email_parsing.entities.airlines import AirlineMention, find_airline_mentions
from waylark.features.email_parsing.entities.airports import AirportMention, find_airport_mentions
from waylark.features.email_parsing.entities.codes import CodeMention, find_codes
from waylark.features.email_parsing.entities.dates import DateReference, DateToken, find_dates
from waylark.features.email_parsing.entities.flight_numbers import (
    FlightMention,
    find_flight_mentions,
)
from waylark.features.email_parsing.entities.prices import find_prices
from waylark.features.email_parsing.entities.time_columns import label_time_columns
from waylark.features.email_parsing.entities.times import TimeToken, find_times
from waylark.features.email_parsing.text.columns import serialize_columns
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, get_start, overlaps_any
from waylark.features.email_parsing.vocabulary.tables import detect_language


class Document:
    """The text starts with the sender and the subject, which often hold a name, year or code."""

    def __init__(self, sender: str, subject: str, body: str, reference: DateReference) -> None:
        sender_line, subject_line = (" ".join(line.split()) or "-" for line in (sender, subject))
        grid = TextGrid(f"{sender_line}\n{subject_line}\n{body}")
        serialized_text = serialize_columns(grid)
        self.grid = grid if serialized_text == grid.text.rstrip() else TextGrid(serialized_text)
        self.sender, self.subject = self.grid.segments[:2]
        self.body = Span(self.subject.end + 1, len(self.grid.text))
        self.reference = reference
        self.language = detect_language(self.grid.words)
        self.prices = find_prices(self.grid.text)
        self.dates = find_dates(self.grid, reference, self.language)
        times = find_times(self.grid, self.dates, self.prices, self.language)
        self.times = label_time_columns(self.grid, times)

    @cached_property
    def schedule_dates(self) -> list[DateToken]:
        """The dates in the body, without deadlines, purchase dates and the like."""
        return [
            date for date in self.dates if date.start >= self.body.start and not date.is_unrelated
        ]

    @cached_property
    def schedule_times(self) -> list[TimeToken]:
        return [
            time for time in self.times if time.start >= self.body.start and not time.is_unrelated
        ]

    @cached_property
    def airlines(self) -> list[AirlineMention]:
        return find_airline_mentions(self.grid)

    @cached_property
    def flights(self) -> list[FlightMention]:
        mentions = find_flight_mentions(self.grid, self.airlines, self._dates_and_prices)
        return [flight for flight in mentions if flight.start >= self.body.start]

    @cached_property
    def airports(self) -> list[AirportMention]:
        return find_airport_mentions(self.grid, self._dates_and_prices)

    @cached_property
    def codes(self) -> list[CodeMention]:
        return find_codes(self)

    @cached_property
    def _dates_and_prices(self) -> list[Span]:
        return sorted([*self.dates, *self.prices], key=get_start)

    def list_plan_dates(self) -> list[DateToken]:
        """Return the schedule dates of the body, else those of the subject."""
        return self.schedule_dates or [date for date in self.dates if not date.is_unrelated]

    def has_entity(self, span: Span) -> bool:
        """Return True when `span` overlaps a date, a time or a price."""
        return any(
            overlaps_any(spans, span.start, span.end)
            for spans in (self.dates, self.times, self.prices)
        )
