from datetime import date
from uuid import UUID

from sqlmodel import select

from waylark.features.common.runtime import Transaction
from waylark.features.common.user_records import lock_user_record
from waylark.features.flights.polling import POLL_TASK
from waylark.features.flights.schemas import FlightEventChanges
from waylark.features.sync.conflicts import Edit
from waylark.models.flights import FlightEvent, TrackedFlight


def update_flight_event(
    transaction: Transaction, edit: Edit, record_id: UUID, changes: FlightEventChanges
) -> None:
    event = lock_user_record(transaction, FlightEvent, record_id, edit.user_id)
    if "read_at" in changes.model_fields_set:
        event.read_at = changes.read_at and edit.edited_at
        transaction.save_user_record(event)


def request_poll(
    transaction: Transaction, designator: str, local_date: date, dep_airport: str
) -> None:
    """Poll a flight ahead of its schedule. Does nothing for a flight that no plan names."""
    query = select(TrackedFlight.id).where(
        TrackedFlight.carrier_code + TrackedFlight.flight_number == designator,
        TrackedFlight.date == local_date,
        TrackedFlight.dep_airport == dep_airport,
    )
    for flight_id in transaction.session.exec(query):
        transaction.enqueue_task(POLL_TASK, str(flight_id))
