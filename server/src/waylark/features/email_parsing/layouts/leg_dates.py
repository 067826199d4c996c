"""Decides which printed dates belong to which leg."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import Enum, auto
from itertools import pairwise

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateToken
from waylark.features.email_parsing.layouts.legs import MAX_TIME_GAP, LegTimes
from waylark.features.email_parsing.layouts.options import Option, choose_consistent_options
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import find_next, find_previous, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_OWN_DATE_DISTANCE = 15
MAX_DATE_PAIR_GAP = 24
LATEST_NIGHT_CONNECTION = time(9)
# Across time zones, the arrival's clock time can be this far before or after the departure's.
MIN_CLOCK_DIFFERENCE = timedelta(hours=-22)
MAX_CLOCK_DIFFERENCE = timedelta(hours=40)
# Costs are in the unit of TextGrid.measure_distance.
BOTH_DATES_BONUS = 60
ARRIVAL_AS_DEPARTURE_COST = 150
TRAILING_ROW_COST = 40
UNUSUAL_DURATION_COST = 90


class DateStyle(Enum):
    BEFORE_TIME = auto()
    AFTER_TIME = auto()


@dataclass(frozen=True)
class LegDates:
    departure: DateToken
    arrival: DateToken | None


def assign_dates(document: Document, legs: Sequence[LegTimes]) -> list[LegDates | None]:
    dates = [token for token in document.schedule_dates if not token.is_bare_day]
    subject_dates = list_between(document.dates, 0, document.body.start)
    chosen = choose_consistent_options(
        [_list_date_options(document.grid, dates, leg) for leg in legs],
        lambda previous, current: (previous.departure.value - current.departure.value).days <= 1,
    )
    fallback = LegDates(subject_dates[0], None) if subject_dates and not dates else None
    return [leg_dates or fallback for leg_dates in chosen]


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
        is_same_heading = plan_dates.departure == previous_dates.arrival or (
            plan_dates.departure.value == previous_dates.departure.value
        )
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


def _list_date_options(
    grid: TextGrid, dates: Sequence[DateToken], leg: LegTimes
) -> list[Option[LegDates]]:
    options = []
    for departure, arrival, style in _iterate_candidates(grid, dates, leg):
        if departure and (arrival is None or _is_possible_duration(grid, leg, departure, arrival)):
            leg_dates = LegDates(departure, arrival)
            options.append(Option(leg_dates, style, _calculate_cost(grid, leg, leg_dates, style)))
    return options


def _iterate_candidates(
    grid: TextGrid, dates: Sequence[DateToken], leg: LegTimes
) -> Iterator[tuple[DateToken | None, DateToken | None, DateStyle]]:
    """Yield a departure date, an arrival date and where they are in relation to their times."""
    previous = find_previous(dates, leg.span.start)
    following = find_next(dates, leg.span.end)
    if between := list_between(dates, leg.span.start, leg.span.end):
        yield previous, between[-1], DateStyle.BEFORE_TIME
        yield between[0], following, DateStyle.AFTER_TIME
        if len(between) > 1:
            yield between[0], between[-1], DateStyle.AFTER_TIME
        elif not previous or grid.measure_distance(previous, leg.departure) > MAX_OWN_DATE_DISTANCE:
            yield between[0], None, DateStyle.AFTER_TIME
        return
    earlier = find_previous(dates, previous.start) if previous else None
    later = find_next(dates, following.end) if following else None
    if leg.arrival and earlier and previous and _is_date_pair(grid, earlier, previous):
        yield earlier, previous, DateStyle.BEFORE_TIME
    if leg.arrival and following and later and _is_date_pair(grid, following, later):
        yield following, later, DateStyle.AFTER_TIME
    if following and Concept.ARRIVAL in following.labels:
        yield previous, following, DateStyle.BEFORE_TIME
    yield previous, None, DateStyle.BEFORE_TIME
    yield following, None, DateStyle.AFTER_TIME


def _calculate_cost(grid: TextGrid, leg: LegTimes, dates: LegDates, style: DateStyle) -> int:
    cost = grid.measure_distance(dates.departure, leg.departure)
    if dates.arrival and leg.arrival:
        arrival_distance = grid.measure_distance(dates.arrival, leg.arrival)
        cost = min(cost, arrival_distance) + (cost + arrival_distance) // 8 - BOTH_DATES_BONUS
        difference = _calculate_clock_difference(leg, dates.departure.value, dates.arrival.value)
        is_usual = timedelta(hours=-1) <= difference <= timedelta(hours=24)
        if not is_usual and not _is_date_pair(grid, dates.departure, dates.arrival):
            cost += UNUSUAL_DURATION_COST
    if leg.arrival and Concept.ARRIVAL in dates.departure.labels:
        cost += ARRIVAL_AS_DEPARTURE_COST
    if style is DateStyle.AFTER_TIME and not grid.is_same_row(dates.departure, leg.departure):
        cost += TRAILING_ROW_COST
    return cost


def _is_date_pair(grid: TextGrid, first: DateToken, second: DateToken) -> bool:
    """Return True for the dates of `date date / time time`."""
    is_near = second.start - first.end <= MAX_DATE_PAIR_GAP
    return is_near and ":" not in grid.text[first.end : second.start - 2]


def _is_possible_duration(
    grid: TextGrid, leg: LegTimes, departure: DateToken, arrival: DateToken
) -> bool:
    difference = _calculate_clock_difference(leg, departure.value, arrival.value)
    is_near = grid.measure_distance(arrival, leg.arrival or leg.departure) <= MAX_TIME_GAP
    return is_near and MIN_CLOCK_DIFFERENCE <= difference <= MAX_CLOCK_DIFFERENCE


def _calculate_clock_difference(leg: LegTimes, departure: date, arrival: date) -> timedelta:
    start = datetime.combine(departure, leg.departure.value)
    return datetime.combine(arrival, (leg.arrival or leg.departure).value) - start
