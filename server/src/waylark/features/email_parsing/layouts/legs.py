"""Pairs departure and arrival times, for flights and trains."""

from collections.abc import Sequence
from dataclasses import dataclass

from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_TIME_GAP = 520
# A time with one of these labels belongs to a stay or a rental in the same message.
PERIOD_LABELS = frozenset({Concept.CHECK_IN, Concept.CHECK_OUT, Concept.PICKUP})


@dataclass(frozen=True)
class LegTimes:
    departure: TimeToken
    arrival: TimeToken | None

    @property
    def span(self) -> Span:
        return Span(self.departure.start, (self.arrival or self.departure).end)


def can_be_one_leg(grid: TextGrid, departure: TimeToken, arrival: TimeToken) -> bool:
    terms = list_between(grid.list_terms(Concept.INBOUND), departure.end, arrival.start)
    has_return_heading = any(term.start == grid.get_segment(term.start).start for term in terms)
    return not has_return_heading and grid.measure_distance(departure, arrival) <= MAX_TIME_GAP


def pair_times(grid: TextGrid, tokens: Sequence[TimeToken]) -> list[LegTimes]:
    """Pair `tokens` in order, for legs that have no number to anchor them."""
    legs: list[LegTimes] = []
    for token in tokens:
        departure = legs[-1].departure if legs and legs[-1].arrival is None else None
        if (
            departure
            and Concept.DEPARTURE not in token.labels
            and can_be_one_leg(grid, departure, token)
        ):
            is_repeat = token.value == departure.value
            legs[-1] = LegTimes(token, None) if is_repeat else LegTimes(departure, token)
        elif Concept.ARRIVAL not in token.labels:
            legs.append(LegTimes(token, None))
    return legs
