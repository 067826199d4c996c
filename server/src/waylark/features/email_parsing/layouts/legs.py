"""What flights and trains share: a leg's times, and the dates and places that go with them."""

from bisect import bisect_left
from collections.abc import Callable, Hashable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from typing import Generic, TypeVar

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.layouts.drafts import flag_field
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import (
    Span,
    SpanT,
    find_next,
    find_previous,
    get_start,
    list_between,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_TIME_GAP = 520
MAX_PLACE_DISTANCE = 600
PLACE_WINDOW_SIZE = 6
MISSING_OPTION_COST = 700
LATEST_NIGHT_CONNECTION = time(9)
# Across time zones, the arrival's clock time can be this far before or after the departure's.
MIN_CLOCK_DIFFERENCE = timedelta(hours=-22)
MAX_CLOCK_DIFFERENCE = timedelta(hours=40)

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class LegTimes:
    departure: TimeToken
    arrival: TimeToken | None

    @property
    def span(self) -> Span:
        return Span(self.departure.start, (self.arrival or self.departure).end)


@dataclass(frozen=True)
class LegDates:
    departure: DateToken
    arrival: DateToken | None


@dataclass(frozen=True)
class Option(Generic[ValueT]):
    """One way to read a leg. `style` says where the value is in relation to the leg's times."""

    value: ValueT
    style: Hashable
    cost: float


def choose_consistent_options(
    options_by_leg: Sequence[Sequence[Option[ValueT]]],
) -> list[ValueT | None]:
    """Choose one option for each leg, in the style that costs the least over all legs.

    A template prints every leg the same way, which settles whether a date or a place between two
    legs belongs to the one before or the one after.
    """

    def find_cheapest(options: Sequence[Option[ValueT]], style: Hashable) -> Option[ValueT] | None:
        def calculate_cost(option: Option[ValueT]) -> float:
            return option.cost + (0 if option.style == style else MISSING_OPTION_COST)

        return min(options, key=calculate_cost, default=None)

    def calculate_total(style: Hashable) -> float:
        chosen = filter(None, (find_cheapest(options, style) for options in options_by_leg))
        return sum(option.cost + MISSING_OPTION_COST * (option.style != style) for option in chosen)

    styles = dict.fromkeys(option.style for options in options_by_leg for option in options)
    best_style = min(styles, key=calculate_total, default=None)
    chosen = (find_cheapest(options, best_style) for options in options_by_leg)
    return [option.value if option else None for option in chosen]


def pair_times(grid: TextGrid, times: Sequence[TimeToken]) -> list[LegTimes]:
    """Pair `times` in order, for legs that have no number to anchor them."""
    legs: list[LegTimes] = []
    for token in times:
        last = legs[-1] if legs else None
        if (
            last
            and last.arrival is None
            and Concept.DEPARTURE not in token.labels
            and grid.measure_distance(last.departure, token) <= MAX_TIME_GAP
            and not _is_return_heading_between(grid, last.departure, token)
        ):
            is_repeat = token.value == last.departure.value
            legs[-1] = LegTimes(token, None) if is_repeat else LegTimes(last.departure, token)
        elif Concept.ARRIVAL not in token.labels:
            legs.append(LegTimes(token, None))
    return legs


def assign_dates(document: Document, legs: Sequence[LegTimes]) -> list[LegDates | None]:
    dates = [token for token in document.schedule_dates if not token.is_bare_day]
    subject_dates = list_between(document.dates, 0, document.body.start)
    chosen = choose_consistent_options(
        [list(_iterate_date_options(document.grid, dates, leg)) for leg in legs]
    )
    fallback = LegDates(subject_dates[0], None) if subject_dates else None
    return [leg_dates or fallback for leg_dates in chosen]


def assign_places(
    grid: TextGrid,
    legs: Sequence[LegTimes],
    places: Sequence[SpanT],
    calculate_route_cost: Callable[[int, SpanT, SpanT], float | None],
) -> list[tuple[SpanT, SpanT] | None]:
    """Choose each leg's origin and destination among `places`.

    `calculate_route_cost` takes the leg's index and two places. It returns what to add to their
    distance from the leg's times, or None when they cannot be its route.
    """
    options_by_leg = []
    for index, leg in enumerate(legs):
        first_index = bisect_left(places, leg.span.start, key=get_start)
        window = places[max(first_index - PLACE_WINDOW_SIZE, 0) : first_index + PLACE_WINDOW_SIZE]
        options = []
        for origin_index, origin in enumerate(window):
            origin_distance = grid.measure_distance(origin, leg.departure)
            for skipped_count, destination in enumerate(window[origin_index + 1 :][:3]):
                distance = grid.measure_distance(destination, leg.arrival or leg.departure)
                if max(distance, origin_distance) > MAX_PLACE_DISTANCE:
                    continue
                route_cost = calculate_route_cost(index, origin, destination)
                if route_cost is not None:
                    style = (_locate_span(origin, leg), _locate_span(destination, leg))
                    cost = origin_distance + distance + route_cost + 20 * skipped_count
                    cost += _calculate_style_cost(style, leg)
                    options.append(Option((origin, destination), style, cost))
        options_by_leg.append(options)
    return choose_consistent_options(options_by_leg)


def find_departure_date(times: LegTimes, dates: LegDates) -> date:
    return dates.departure.value + timedelta(days=times.departure.day_offset or 0)


def find_arrival_date(times: LegTimes, dates: LegDates) -> date | None:
    """Return the arrival date that is printed, as a date or as `+1`."""
    if dates.arrival:
        return dates.arrival.value
    if times.arrival and times.arrival.day_offset is not None:
        return dates.departure.value + timedelta(days=times.arrival.day_offset)
    return None


def advance_connections(plans: Sequence[ParsedPlan], dates: Sequence[LegDates]) -> None:
    """Move a connection to the next day when it leaves after midnight under one date heading."""
    for (previous, previous_dates), (plan, plan_dates) in pairwise(zip(plans, dates, strict=True)):
        is_same_heading = plan_dates.departure in (previous_dates.departure, previous_dates.arrival)
        if not (
            is_same_heading
            and previous.end_date
            and previous.end_time
            and plan.date
            and plan.start_time
        ):
            continue
        connection_date = previous.end_date + timedelta(days=plan.start_time < previous.end_time)
        if connection_date > plan.date:
            if plan.end_date:
                plan.end_date += connection_date - plan.date
            plan.date = connection_date
            if connection_date > previous.end_date and plan.start_time > LATEST_NIGHT_CONNECTION:
                flag_field(plan, "date")


def list_superseded_legs(grid: TextGrid, legs: Sequence[Span]) -> list[bool]:
    """Return, for each of `legs`, whether it is printed under a heading such as "Old flight"."""
    old_headings, new_headings = (
        [term for term in grid.list_terms(concept) if _is_section_heading(grid, term)]
        for concept in (Concept.OLD_ITINERARY, Concept.NEW_ITINERARY)
    )
    flags = []
    for index, leg in enumerate(legs):
        old = find_previous(old_headings, leg.start)
        new = find_previous(new_headings, leg.start)
        if old and new and max(old.start, new.start) < legs[0].start and len(legs) % 2 == 0:
            # The two headings are above two columns, so each is for half of the legs.
            is_beside = grid.measure_distance(old, new) < 60
            if is_beside:
                flags.append((index < len(legs) / 2) == (old.start < new.start))
                continue
        flags.append(old is not None and (new is None or old.start > new.start))
    return flags


def _is_return_heading_between(grid: TextGrid, first: Span, second: Span) -> bool:
    terms = list_between(grid.list_terms(Concept.INBOUND), first.end, second.start)
    return any(term.start == grid.get_segment(term.start).start for term in terms)


def _is_section_heading(grid: TextGrid, term: Span) -> bool:
    segment = grid.get_segment(term.start)
    is_phrase = " " in grid.get_text(term)
    has_colon = grid.text[term.end : term.end + 1] == ":" and term.start == segment.start
    max_length = term.end - term.start + (28 if is_phrase else 1)
    return segment.index > 1 and (has_colon or len(segment.text) <= max_length)


def _locate_span(span: Span, leg: LegTimes) -> int:
    """Return 0 before the leg's times, 1 between them and 2 after them."""
    return (span.start > leg.departure.start) + (span.start >= leg.span.end)


def _calculate_style_cost(style: tuple[int, int], leg: LegTimes) -> int:
    # With both places between the times, or one on each side, the leg mirrors around its middle.
    return 30 if leg.arrival and style in ((0, 2), (1, 1)) else 0


def _iterate_date_options(
    grid: TextGrid, dates: Sequence[DateToken], leg: LegTimes
) -> Iterator[Option[LegDates]]:
    previous = find_previous(dates, leg.span.start)
    following = find_next(dates, leg.span.end)
    between = list_between(dates, leg.span.start, leg.span.end)
    pairs: list[tuple[DateToken | None, DateToken | None, str]] = []
    if between:
        pairs += [(previous, between[-1], "leading"), (between[0], following, "trailing")]
        pairs += [(between[0], between[-1] if between[1:] else None, "trailing")]
    else:
        if previous and (earlier := find_previous(dates, previous.start)):
            if _is_date_pair(grid, earlier, previous) and leg.arrival:
                pairs.append((earlier, previous, "leading"))
        if following and (later := find_next(dates, following.end)):
            if _is_date_pair(grid, following, later) and leg.arrival:
                pairs.append((following, later, "trailing"))
        if following and Concept.ARRIVAL in following.labels:
            pairs.append((previous, following, "leading"))
        pairs += [(previous, None, "leading"), (following, None, "trailing")]
    for departure, arrival, style in pairs:
        if departure is None or not _is_possible(leg, departure, arrival):
            continue
        cost = grid.measure_distance(departure, leg.departure)
        if arrival and leg.arrival:
            arrival_distance = grid.measure_distance(arrival, leg.arrival)
            if arrival_distance > MAX_TIME_GAP:
                continue
            cost = min(cost, arrival_distance) + (cost + arrival_distance) // 8 - 60
        cost += 150 * (Concept.ARRIVAL in departure.labels and not leg.arrival is None)
        cost += 40 * (style == "trailing" and not _is_same_row(grid, departure, leg.departure))
        cost += _calculate_clock_cost(leg, departure, arrival)
        yield Option(LegDates(departure, arrival), style, cost)


def _is_same_row(grid: TextGrid, first: Span, second: Span) -> bool:
    return grid.get_segment(first.start).row == grid.get_segment(second.start).row


def _is_date_pair(grid: TextGrid, first: DateToken, second: DateToken) -> bool:
    """Return True for the dates of `date date / time time`."""
    return second.start - first.end <= 24 and ":" not in grid.text[first.end : second.start - 2]


def _calculate_clock_difference(leg: LegTimes, departure: date, arrival: date) -> timedelta:
    arrival_time = (leg.arrival or leg.departure).value
    return datetime.combine(arrival, arrival_time) - datetime.combine(
        departure, leg.departure.value
    )


def _is_possible(leg: LegTimes, departure: DateToken, arrival: DateToken | None) -> bool:
    if arrival is None:
        return True
    difference = _calculate_clock_difference(leg, departure.value, arrival.value)
    return MIN_CLOCK_DIFFERENCE <= difference <= MAX_CLOCK_DIFFERENCE


def _calculate_clock_cost(leg: LegTimes, departure: DateToken, arrival: DateToken | None) -> int:
    """Penalize the rare legs that take more than a day, or end hours before they start."""
    if arrival is None:
        return 0
    difference = _calculate_clock_difference(leg, departure.value, arrival.value)
    return 0 if timedelta(hours=-1) <= difference <= timedelta(hours=24) else 90
