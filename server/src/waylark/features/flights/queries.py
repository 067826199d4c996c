from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import and_, col, select
from sqlmodel.sql.expression import SelectOfScalar

from waylark.features.common.runtime import Transaction
from waylark.features.flights.flight_view import FlightView, build_flight_view
from waylark.features.flights.onward_plans import TRANSFER_TIMES, OnwardPlan, get_onward_period
from waylark.features.flights.schedule import FREE_WINDOW
from waylark.models.flights import TrackedFlight
from waylark.models.plans import Plan, PlanStatus, PlanType
from waylark.models.trips import Trip, TripMember
from waylark.models.users import User

PLAN_MATCHES_FLIGHT = and_(
    Plan.type == PlanType.FLIGHT,
    Plan.carrier_code == TrackedFlight.carrier_code,
    Plan.flight_number == TrackedFlight.flight_number,
    Plan.date == TrackedFlight.date,
    Plan.dep_airport == TrackedFlight.dep_airport,
)
PLAN_IS_ACTIVE = and_(col(Plan.deleted_at).is_(None), Plan.status == PlanStatus.CONFIRMED)
# Every edit of a flight runs this query, so it is built once.
TRAVELERS_QUERY = (
    select(TrackedFlight.id, Plan, User)
    .select_from(TrackedFlight)
    .join(Plan, PLAN_MATCHES_FLIGHT)
    .join(Trip, col(Trip.id) == Plan.trip_id)
    .join(TripMember)
    .join(User, col(User.id) == TripMember.user_id)
    .where(
        col(TrackedFlight.id).in_(bindparam("flight_ids")),
        PLAN_IS_ACTIVE,
        col(Trip.deleted_at).is_(None),
    )
    .order_by(col(Plan.created_at), col(Plan.id))
)

TravelerKey = tuple[UUID, UUID, UUID]


@dataclass(frozen=True)
class Traveler:
    """A member of a trip that has a plan for a tracked flight."""

    user_id: UUID
    is_pro: bool
    view: FlightView

    @property
    def key(self) -> TravelerKey:
        return self.view.flight.id, self.view.plan.id, self.user_id


def select_locked_flights(condition: ColumnElement[bool]) -> SelectOfScalar[TrackedFlight]:
    """Every write to a flight's statuses takes this lock first, in id order."""
    query = select(TrackedFlight).where(condition).order_by(col(TrackedFlight.id))
    return query.with_for_update(key_share=True)


def list_travelers(transaction: Transaction, flights: Sequence[TrackedFlight]) -> list[Traveler]:
    flights_by_id = {flight.id: flight for flight in flights}
    rows = transaction.session.exec(TRAVELERS_QUERY, params={"flight_ids": list(flights_by_id)})
    return [
        Traveler(
            user.id, user.is_pro(transaction.now), build_flight_view(plan, flights_by_id[flight_id])
        )
        for flight_id, plan, user in rows
    ]


def list_onward_plans(
    transaction: Transaction, views: Sequence[FlightView]
) -> dict[UUID, list[OnwardPlan]]:
    """Return, by trip id and in order of start, the plans that can depend on any of `views`."""
    plans_by_trip: dict[UUID, list[OnwardPlan]] = defaultdict(list)
    if not views:
        return plans_by_trip
    period_starts, period_ends = zip(*map(get_onward_period, views), strict=True)
    query = (
        select(Plan, TrackedFlight)
        .outerjoin(TrackedFlight, PLAN_MATCHES_FLIGHT)
        .where(
            col(Plan.trip_id).in_({view.plan.trip_id for view in views}),
            col(Plan.starts_at).between(min(period_starts), max(period_ends)),
            col(Plan.start_time).is_not(None),
            col(Plan.type).in_(TRANSFER_TIMES),
            PLAN_IS_ACTIVE,
        )
        .order_by(col(Plan.starts_at), col(Plan.id))
    )
    for plan, flight in transaction.session.exec(query):
        expected_start = get_expected_start(plan, flight, transaction.now)
        plans_by_trip[plan.trip_id].append(OnwardPlan(plan, expected_start))
    return plans_by_trip


def get_expected_start(plan: Plan, flight: TrackedFlight | None, now: datetime) -> datetime:
    """Live data counts only once every member may see it."""
    if flight is None or now < plan.starts_at - FREE_WINDOW:
        return plan.starts_at
    return flight.est_dep or flight.sched_dep or plan.starts_at
