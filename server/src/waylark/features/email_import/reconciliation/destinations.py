"""Names a trip, and guesses the zone of a plan whose place is unknown. Pure."""

import datetime as dt
from collections.abc import Sequence
from itertools import pairwise

from waylark.core.airports import find_airport
from waylark.features.email_import.reconciliation import identity
from waylark.features.email_import.reconciliation.incoming import IncomingPlan
from waylark.features.email_import.text import sanitize_line
from waylark.features.plans.schemas import PlanChanges
from waylark.models.plans import Plan, PlanType

MAX_TRIP_NAME_LENGTH = 80
# The stay at the end of a one-way journey has no known length. It outranks a connection.
OPEN_STAY_DURATION = dt.timedelta(days=1)


def name_trip(plans: Sequence[IncomingPlan]) -> str:
    """Return the place of the longest stay."""
    legs = [plan for plan in plans if plan.fields.type in identity.LEG_TYPES]
    hotels = [plan for plan in plans if plan.fields.type is PlanType.HOTEL]
    stays = [(get_end(hotel) - get_start(hotel), hotel.city) for hotel in hotels]
    stays += [
        (get_start(next_leg) - get_end(leg), get_arrival_place(leg))
        for leg, next_leg in pairwise(legs)
    ]
    if legs and not is_round_trip(legs):
        stays.append((OPEN_STAY_DURATION, get_arrival_place(legs[-1])))

    places = [place for _, place in sorted(stays, key=lambda stay: stay[0], reverse=True)]
    places += [plan.city for plan in plans] + [identity.get_name(plan.fields) for plan in plans]
    names = (sanitize_line(place, MAX_TRIP_NAME_LENGTH) for place in places if place)
    return next(filter(None, names), "New trip")


def is_round_trip(legs: Sequence[IncomingPlan]) -> bool:
    return identity.are_names_similar(
        identity.get_origin(legs[0].fields), identity.get_destination(legs[-1].fields)
    )


def get_arrival_place(leg: IncomingPlan) -> str | None:
    airport = find_airport(leg.fields.arr_airport or "")
    return leg.city or (airport.city if airport else identity.get_destination(leg.fields))


def get_start(plan: IncomingPlan) -> dt.datetime:
    return dt.datetime.combine(plan.date, plan.fields.start_time or dt.time.min)


def get_end(plan: IncomingPlan) -> dt.datetime:
    time = plan.fields.end_time or plan.fields.start_time or dt.time.min
    return dt.datetime.combine(plan.fields.end_date or plan.date, time)


def guess_timezone(plan: IncomingPlan, neighbors: Sequence[Plan | PlanChanges]) -> str:
    """Return the zone that the nearest of `neighbors` puts the traveler in, else UTC."""
    # A stay belongs after the day's transport, so a plan without a time counts as evening.
    start = dt.datetime.combine(plan.date, plan.fields.start_time or dt.time(20))
    if plan.fields.type is PlanType.HOTEL:
        start = dt.datetime.combine(plan.date, dt.time.max)

    candidates = []
    for neighbor in neighbors:
        if neighbor.date is None or neighbor.timezone is None:
            continue
        neighbor_start = dt.datetime.combine(neighbor.date, neighbor.start_time or dt.time.min)
        is_earlier = neighbor_start <= start
        timezone = neighbor.end_timezone if is_earlier else None
        candidates.append((abs(start - neighbor_start), timezone or neighbor.timezone))
    return min(candidates)[1] if candidates else plan.fields.end_timezone or "UTC"
