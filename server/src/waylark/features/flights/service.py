from uuid import UUID

from waylark.features.common.runtime import Transaction
from waylark.features.flights.schemas import FlightEventChanges
from waylark.features.sync.conflicts import Edit


def update_flight_event(
    transaction: Transaction, edit: Edit, record_id: UUID, changes: FlightEventChanges
) -> None:
    raise NotImplementedError
