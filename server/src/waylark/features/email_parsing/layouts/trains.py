"""Extracts train journeys. Many tickets print no train number, so legs are anchored on times."""

from datetime import timedelta
from functools import partial

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.stations import (
    ROUTE_SEPARATOR_PATTERN,
    StationMention,
    TrainMention,
    find_station_mentions,
    find_train_mentions,
)
from waylark.features.email_parsing.layouts.drafts import Draft, flag_field
from waylark.features.email_parsing.layouts.legs import (
    LegDates,
    LegTimes,
    Option,
    advance_connections,
    assign_dates,
    assign_places,
    choose_consistent_options,
    find_arrival_date,
    list_superseded_legs,
    pair_times,
)
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.spans import find_next, find_previous
from waylark.features.email_parsing.vocabulary.concepts import Concept

MAX_NUMBER_DISTANCE = 350
MAX_LINE_LENGTH = 170
STAY_LABELS = frozenset({Concept.CHECK_IN, Concept.CHECK_OUT, Concept.PICKUP})


def extract_trains(document: Document) -> list[Draft]:
    grid = document.grid
    times = [
        time
        for time in document.schedule_times
        if not time.labels & STAY_LABELS
        and (
            Concept.DEPARTURE in time.labels
            or len(grid.get_segment(time.start).text) <= MAX_LINE_LENGTH
        )
    ]
    legs = pair_times(grid, times)
    enforce_size_limit(len(legs), 10 * MAX_PLANS)
    trains = find_train_mentions(document)
    stations = find_station_mentions(document, trains)
    has_arrivals = any(leg.arrival for leg in legs)
    drafts_by_departure: dict[object, tuple[Draft, LegDates]] = {}
    for leg, dates, route, train, is_superseded in zip(
        legs,
        assign_dates(document, legs),
        assign_places(grid, legs, stations, partial(_calculate_route_cost, grid)),
        choose_consistent_options([_list_number_options(grid, trains, leg) for leg in legs]),
        list_superseded_legs(grid, [leg.span for leg in legs]),
        strict=True,
    ):
        is_leg = (
            leg.arrival or train or Concept.DEPARTURE in leg.departure.labels or not has_arrivals
        )
        if dates and route and is_leg and not is_superseded:
            plan = _create_plan(leg, dates, route, train)
            kept = drafts_by_departure.get((plan.date, plan.start_time))
            # The shortest leg of a departure is the train; a longer one is the whole journey.
            if kept is None or _rank_leg(plan) < _rank_leg(kept[0].plan):
                drafts_by_departure[plan.date, plan.start_time] = Draft(plan, leg.span), dates
    drafts = [draft for draft, _ in drafts_by_departure.values()]
    advance_connections(
        [draft.plan for draft in drafts], [dates for _, dates in drafts_by_departure.values()]
    )
    read_times = {time for draft in drafts for time in (draft.plan.start_time, draft.plan.end_time)}
    if drafts and any(time.value not in read_times for time in times):
        flag_field(drafts[0].plan, "start_time")
    return drafts


def _calculate_route_cost(
    grid: TextGrid, _index: int, origin: StationMention, destination: StationMention
) -> int | None:
    if origin.name == destination.name:
        return None
    is_route = ROUTE_SEPARATOR_PATTERN.fullmatch(grid.text, origin.end, destination.start)
    return (origin.cost + destination.cost) * (1 if is_route else 3)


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
        if station.cost:
            flag_field(plan, field_name)
    return plan


def _rank_leg(plan: ParsedPlan) -> tuple[bool, str, bool]:
    return plan.end_time is None, f"{plan.end_date} {plan.end_time}", plan.train_number is None
