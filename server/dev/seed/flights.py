from sqlmodel import select

from dev.fakes.flight_status_feed import FakeFlightStatusFeed
from dev.fakes.store import FakeStore
from dev.flight_messages import build_message
from dev.seed.context import SeedContext
from waylark.features.flights.polling import poll_flight
from waylark.features.flights.queries import PLAN_MATCHES_FLIGHT
from waylark.models.flights import TrackedFlight
from waylark.models.plans import Plan


def seed_flights(context: SeedContext) -> None:
    """Delay the flight to Lisbon and change its gate. Each poll here produces one alert."""
    runtime, plan = context.runtime, context.plans["Boston to Lisbon"]
    feed = FakeFlightStatusFeed(FakeStore(runtime.settings))
    with runtime.begin_transaction() as transaction:
        query = select(TrackedFlight).join(Plan, PLAN_MATCHES_FLIGHT).where(Plan.id == plan.id)
        flight = transaction.session.exec(query).one()
    for message in (
        build_message(plan, "scheduled", gate="E8", terminal="E"),
        build_message(plan, "delayed", delay_minutes=(45, 35)),
        build_message(plan, "delayed", delay_minutes=(45, 35), gate="E11"),
    ):
        feed.add_message(flight.designator, flight.date, flight.dep_airport, message)
        poll_flight(runtime, str(flight.id))
