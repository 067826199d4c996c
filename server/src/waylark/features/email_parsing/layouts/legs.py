"""What flights and trains share: a leg's times, and the places that go with them."""

from bisect import bisect_left
from collections.abc import Callable, Hashable, Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum, auto
from itertools import combinations, pairwise
from typing import Generic, TypeVar

from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import (
    Span,
    SpanT,
    get_start,
    list_between,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_TIME_GAP = 520
MAX_PLACE_DISTANCE = 600
PLACE_WINDOW_SIZE = 6
MAX_SKIPPED_PLACES = 2
# Costs are in the unit of TextGrid.measure_distance.
SKIPPED_PLACE_COST = 20
SAME_ROW_BONUS = 120
MIRRORED_STYLE_COST = 60
OTHER_STYLE_COST = 700
SEQUENCE_BREAK_COST = 300

ValueT = TypeVar("ValueT")


class Position(IntEnum):
    BEFORE_TIMES = auto()
    BETWEEN_TIMES = auto()
    AFTER_TIMES = auto()


# `place time time place` and `time place place time` are rarer than the repeating orders.
MIRRORED_STYLES = (
    (Position.BEFORE_TIMES, Position.AFTER_TIMES),
    (Position.BETWEEN_TIMES, Position.BETWEEN_TIMES),
)


@dataclass(frozen=True)
class LegTimes:
    departure: TimeToken
    arrival: TimeToken | None

    @property
    def span(self) -> Span:
        return Span(self.departure.start, (self.arrival or self.departure).end)


@dataclass(slots=True)
class Option(Generic[ValueT]):
    """One way to read a leg. `style` says where the value is in relation to the leg's times."""

    value: ValueT
    style: Hashable
    cost: float

    def calculate_cost(self, expected_style: Hashable) -> float:
        return self.cost + (0 if self.style == expected_style else OTHER_STYLE_COST)


def choose_consistent_options(
    options_by_leg: Sequence[Sequence[Option[ValueT]]],
    is_sequence: Callable[[ValueT, ValueT], bool] = lambda _previous, _value: True,
) -> list[ValueT | None]:
    """Choose one option for each leg, in the style that costs the least over all legs.

    A template prints every leg the same way, which settles whether a date or a place between two
    legs belongs to the one before or the one after. `is_sequence` says whether the value of one
    leg can follow that of the previous leg.
    """
    candidates_by_leg = [_list_cheapest_per_style(options) for options in options_by_leg]

    def choose_options(style: Hashable) -> list[Option[ValueT] | None]:
        return [
            min(options, key=lambda option: option.calculate_cost(style), default=None)
            for options in candidates_by_leg
        ]

    def calculate_total_cost(style: Hashable) -> float:
        chosen = list(filter(None, choose_options(style)))
        break_count = sum(
            not is_sequence(first.value, second.value) for first, second in pairwise(chosen)
        )
        return (
            sum(option.calculate_cost(style) for option in chosen)
            + SEQUENCE_BREAK_COST * break_count
        )

    styles = dict.fromkeys(option.style for options in options_by_leg for option in options)
    best_style = min(styles, key=calculate_total_cost, default=None)
    return [option.value if option else None for option in choose_options(best_style)]


def _list_cheapest_per_style(options: Sequence[Option[ValueT]]) -> list[Option[ValueT]]:
    cheapest: dict[Hashable, Option[ValueT]] = {}
    for option in options:
        if option.style not in cheapest or option.cost < cheapest[option.style].cost:
            cheapest[option.style] = option
    return list(cheapest.values())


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


def assign_places(
    grid: TextGrid,
    legs: Sequence[LegTimes],
    places: Sequence[SpanT],
    calculate_route_cost: Callable[[int, SpanT, SpanT], float],
    is_same_place: Callable[[SpanT, SpanT], bool],
) -> list[tuple[SpanT, SpanT] | None]:
    """Choose each leg's origin and destination among `places`.

    `calculate_route_cost` takes a leg's index and two places, and returns what to add to their
    distance from the leg's times.
    """
    options_by_leg = [
        [
            Option(route, style, cost + calculate_route_cost(index, *route))
            for route, style, cost in _iterate_routes(grid, leg, places)
            if not is_same_place(*route)
        ]
        for index, leg in enumerate(legs)
    ]
    return choose_consistent_options(
        options_by_leg, lambda previous, route: is_same_place(previous[1], route[0])
    )


def _iterate_routes(
    grid: TextGrid, leg: LegTimes, places: Sequence[SpanT]
) -> Iterator[tuple[tuple[SpanT, SpanT], Hashable, int]]:
    """Yield each possible origin and destination, with their style and their cost."""
    first_index = bisect_left(places, leg.span.start, key=get_start)
    window = places[max(first_index - PLACE_WINDOW_SIZE, 0) : first_index + PLACE_WINDOW_SIZE]
    origin_distances = [grid.measure_distance(place, leg.departure) for place in window]
    destination_distances = [
        grid.measure_distance(place, leg.arrival or leg.departure) for place in window
    ]
    positions = [_locate_span(place, leg) for place in window]
    for origin, destination in combinations(range(len(window)), 2):
        skipped_count = destination - origin - 1
        distances = origin_distances[origin], destination_distances[destination]
        if skipped_count > MAX_SKIPPED_PLACES or max(distances) > MAX_PLACE_DISTANCE:
            continue
        style = positions[origin], positions[destination]
        cost = sum(distances) + SKIPPED_PLACE_COST * skipped_count
        if style[0] == style[1] and grid.is_same_row(window[origin], window[destination]):
            cost -= SAME_ROW_BONUS
        if leg.arrival and style in MIRRORED_STYLES:
            cost += MIRRORED_STYLE_COST
        yield (window[origin], window[destination]), style, cost


def _locate_span(span: Span, leg: LegTimes) -> Position:
    if span.start < leg.departure.start:
        return Position.BEFORE_TIMES
    is_between = leg.arrival is not None and span.start < leg.arrival.end
    return Position.BETWEEN_TIMES if is_between else Position.AFTER_TIMES
