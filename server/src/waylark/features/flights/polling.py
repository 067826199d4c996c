from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlmodel import col, select, update
from sqlmodel.sql.expression import SelectOfScalar

from waylark.features.common.due_rows import select_due_ids
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.flights.messages import FlightMessage, merge_messages, parse_messages
from waylark.features.flights.queries import select_locked_flights
from waylark.features.flights.schedule import CONFIRMATION_INTERVAL
from waylark.features.flights.statuses import sync_flights
from waylark.integrations.flight_status_feed import FlightStatusFeed
from waylark.models.flights import FlightFacts, FlightPhase, TrackedFlight

logger = structlog.get_logger()

POLL_DUE_TASK = "flights.poll_due"
POLL_TASK = "flights.poll"
FETCH_TIMEOUT_SECONDS = 10.0
# A claimed flight is due again after this long, in case the worker dies.
CLAIM_DURATION = timedelta(seconds=30)
BATCH_SIZE = 50


def poll_due_flights(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        due_ids = select_due_ids(
            col(TrackedFlight.id), col(TrackedFlight.next_poll_at), transaction.now, BATCH_SIZE
        )
        flights = claim_flights(transaction, due_ids)
        if len(flights) == BATCH_SIZE:
            transaction.enqueue_task(POLL_DUE_TASK)
    poll_claimed_flights(runtime, flights)


def poll_flight(runtime: Runtime, flight_id: str) -> None:
    """Poll one flight now, for a feed that signals its changes."""
    with runtime.begin_transaction() as transaction:
        query = select(TrackedFlight.id).where(TrackedFlight.id == UUID(flight_id))
        flights = claim_flights(transaction, query)
    poll_claimed_flights(runtime, flights)


def claim_flights(
    transaction: Transaction, flight_ids: SelectOfScalar[UUID]
) -> Sequence[TrackedFlight]:
    claim = (
        update(TrackedFlight)
        .where(col(TrackedFlight.id).in_(flight_ids))
        .values(
            started_poll_index=TrackedFlight.started_poll_index + 1,
            next_poll_at=transaction.now + CLAIM_DURATION,
        )
        .returning(TrackedFlight)
    )
    return transaction.session.scalars(claim).all()


def poll_claimed_flights(runtime: Runtime, flights: Sequence[TrackedFlight]) -> None:
    """Fetch in one thread per flight and apply each result as it arrives, so none waits."""
    if not flights:
        return
    feed = runtime.integrations.flight_status_feed
    executor = ThreadPoolExecutor(len(flights))
    pending = {executor.submit(fetch_messages, feed, flight): flight for flight in flights}
    executor.shutdown(wait=False)
    try:
        for future in as_completed(list(pending), timeout=FETCH_TIMEOUT_SECONDS):
            apply_poll(runtime, pending.pop(future), future.result())
    except TimeoutError:
        logger.warning("flight_feed_timeout", flight_count=len(pending))
        for future, flight in pending.items():
            apply_poll(runtime, flight, future.result() if future.done() else [])


def fetch_messages(feed: FlightStatusFeed | None, flight: TrackedFlight) -> list[FlightMessage]:
    """Without a feed a poll still opens free members' windows, and so their live activities."""
    if feed is None:
        return []
    try:
        raw_messages = feed.fetch_messages(flight.designator, flight.date, flight.dep_airport)
        return parse_messages(raw_messages, flight)
    except Exception as error:  # A feed is third-party code with exception types of its own.
        error_type = type(error).__name__
        logger.warning("flight_feed_failed", flight_id=str(flight.id), error_type=error_type)
        return []


def apply_poll(runtime: Runtime, claim: TrackedFlight, messages: Sequence[FlightMessage]) -> None:
    with runtime.begin_transaction() as transaction:
        query = select_locked_flights(col(TrackedFlight.id) == claim.id)
        flight = transaction.session.exec(query).one()
        # A later poll that found a gap does not supersede this one's messages.
        if messages and claim.started_poll_index > flight.applied_poll_index:
            flight.applied_poll_index = claim.started_poll_index
            store_facts(flight, merge_messages(flight, messages), transaction.now)
        flight.polled_at = transaction.now
        sync_flights(transaction, [flight])


def store_facts(flight: TrackedFlight, facts: FlightFacts, now: datetime) -> None:
    changed_values = {name: value for name, value in facts if getattr(flight, name) != value}
    if "sched_dep" in changed_values or changed_values.get("status") is FlightPhase.CANCELLED:
        flight.announced_at = now
    flight.sqlmodel_update(changed_values)
    if changed_values or not flight.checked_at or now - flight.checked_at >= CONFIRMATION_INTERVAL:
        flight.checked_at = now
