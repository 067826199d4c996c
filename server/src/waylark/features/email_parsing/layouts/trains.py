"""Extracts train journeys. Many tickets print no train number, so legs are anchored on times."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.stations import (
    ROUTE_SEPARATOR_PATTERN,
    StationMention,
    find_station_mentions,
)
from waylark.features.email_parsing.entities.times import TimeToken
from waylark.features.email_parsing.entities.train_numbers import TrainMention, find_train_mentions
from waylark.features.email_parsing.layouts.changes import list_superseded
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.layouts.leg_dates import (
    LegDates,
    advance_connections,
    assign_dates,
    find_arrival_date,
)
from waylark.features.email_parsing.layouts.leg_routes import MAX_PLACE_DISTANCE, assign_places
from waylark.features.email_parsing.layouts.legs import PERIOD_LABELS, LegTimes, pair_times
from waylark.features.email_parsing.layouts.options import Option, choose_consistent_options
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import Span, find_next, find_previous
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_NUMBER_DISTANCE = 350
MAX_LINE_LENGTH = 170
# A group booking repeats each leg for each passenger.
MAX_TIME_COUNT = 20 * MAX_PLANS
UNCERTAIN_STATION_COST = 330
SAME_CITY_COST = 150


@dataclass(frozen=True)
class _TrainLeg:
    draft: Draft
    dates: LegDates


def extract_trains(document: Document) -> list[Draft]:
    times = [time for time in document.schedule_times if _is_train_time(document.grid, time)]
    enforce_size_limit(len(times), MAX_TIME_COUNT)
    if not times:
        return []
    legs = _drop_repeated_legs(_iterate_legs(document, pair_times(document.grid, times)))
    plans = [leg.draft.plan for leg in legs]
    advance_connections(plans, [leg.dates for leg in legs])
    read_times = {time for plan in plans for time in (plan.start_time, plan.end_time)}
    if plans and any(time.value not in read_times for time in times):
        flag_field(plans[0], "start_time")
    return [leg.draft for leg in legs]


def _is_train_time(grid: TextGrid, time: TimeToken) -> bool:
    is_prose = grid.get_line_length(time) > MAX_LINE_LENGTH
    return not time.labels & PERIOD_LABELS and (Concept.DEPARTURE in time.labels or not is_prose)


def _iterate_legs(document: Document, legs: list[LegTimes]) -> Iterator[_TrainLeg]:
    grid = document.grid
    trains = find_train_mentions(document)
    starts = [leg.span.start for leg in legs] or [0]
    region = Span(
        max(starts[0] - MAX_PLACE_DISTANCE, document.body.start), starts[-1] + MAX_PLACE_DISTANCE
    )
    stations = find_station_mentions(document, trains, region)
    routes = assign_places(
        grid, legs, stations, partial(_calculate_route_cost, grid), _is_same_station
    )
    numbers = choose_consistent_options([_list_number_options(grid, trains, leg) for leg in legs])
    superseded_flags = list_superseded(grid, [leg.span for leg in legs])
    has_arrivals = any(leg.arrival for leg in legs)
    for leg, dates, route, train, is_superseded in zip(
        legs, assign_dates(document, legs), routes, numbers, superseded_flags, strict=True
    ):
        # Among complete legs, a lone time needs a label or a train number to be a departure.
        is_leg = (
            leg.arrival or train or Concept.DEPARTURE in leg.departure.labels or not has_arrivals
        )
        if dates and route and is_leg and not is_superseded:
            yield _TrainLeg(Draft(_create_plan(leg, dates, route, train), leg.span), dates)


def _drop_repeated_legs(legs: Iterable[_TrainLeg]) -> list[_TrainLeg]:
    """Keep the shortest leg of each departure: a longer one is a summary of the whole journey."""
    legs_by_departure: defaultdict[object, list[_TrainLeg]] = defaultdict(list)
    for leg in legs:
        legs_by_departure[leg.draft.plan.date, leg.draft.plan.start_time].append(leg)
    return [min(repeats, key=_rank_leg) for repeats in legs_by_departure.values()]


def _is_same_station(first: StationMention, second: StationMention) -> bool:
    return first.name.casefold() == second.name.casefold()


def _calculate_route_cost(
    grid: TextGrid, _index: int, origin: StationMention, destination: StationMention
) -> int:
    cost = UNCERTAIN_STATION_COST * sum(not station.is_certain for station in (origin, destination))
    if origin.city and origin.city == destination.city:
        cost += SAME_CITY_COST
    is_route = ROUTE_SEPARATOR_PATTERN.fullmatch(grid.text, origin.end, destination.start)
    return cost // 3 if is_route else cost


def _list_number_options(
    grid: TextGrid, trains: list[TrainMention], leg: LegTimes
) -> list[Option[TrainMention]]:
    options = []
    for train in filter(
        None, [find_previous(trains, leg.span.start), find_next(trains, leg.span.start)]
    ):
        distance = grid.measure_distance(train, leg.span)
        is_inside = leg.span.start < train.start < leg.span.end
        if is_inside or distance <= MAX_NUMBER_DISTANCE:
            options.append(
                Option(train, train.start > leg.span.start, 0 if is_inside else distance)
            )
    return options


def _create_plan(
    leg: LegTimes,
    dates: LegDates,
    route: tuple[StationMention, StationMention],
    train: TrainMention | None,
) -> ParsedPlan:
    plan = ParsedPlan(
        type="train",
        date=dates.departure.value,
        start_time=leg.departure.value,
        dep_station=route[0].name,
        arr_station=route[1].name,
        train_number=train.number if train else None,
    )
    if leg.arrival:
        is_overnight = leg.arrival.value < leg.departure.value
        default_date = dates.departure.value + timedelta(days=is_overnight)
        plan.end_date = find_arrival_date(leg, dates) or default_date
        plan.end_time = leg.arrival.value
    if dates.departure.is_uncertain:
        flag_field(plan, "date")
    for field_name, station in zip(("dep_station", "arr_station"), route, strict=True):
        if not station.is_certain:
            flag_field(plan, field_name)
    return plan


def _rank_leg(leg: _TrainLeg) -> tuple[datetime, bool]:
    plan = leg.draft.plan
    end = (
        datetime.combine(plan.end_date, plan.end_time) if plan.end_date and plan.end_time else None
    )
    return end or datetime.max, plan.train_number is None
