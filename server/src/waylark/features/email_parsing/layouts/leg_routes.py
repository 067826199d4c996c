"""Decides which printed airports or stations are each leg's origin and destination."""

from bisect import bisect_left
from collections.abc import Callable, Hashable, Iterator, Sequence
from enum import IntEnum, auto
from itertools import combinations

from waylark.features.email_parsing.layouts.legs import LegTimes
from waylark.features.email_parsing.layouts.options import Option, choose_consistent_options
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, SpanT, get_start

MAX_PLACE_DISTANCE = 600
PLACE_WINDOW_SIZE = 6
MAX_SKIPPED_PLACES = 2
# Costs are in the unit of TextGrid.measure_distance.
SKIPPED_PLACE_COST = 20
SAME_ROW_BONUS = 120
MIRRORED_STYLE_COST = 60


class Position(IntEnum):
    BEFORE_TIMES = auto()
    BETWEEN_TIMES = auto()
    AFTER_TIMES = auto()


# `place time time place` and `time place place time` are rarer than the repeating orders.
MIRRORED_STYLES = (
    (Position.BEFORE_TIMES, Position.AFTER_TIMES),
    (Position.BETWEEN_TIMES, Position.BETWEEN_TIMES),
)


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
