from uuid import UUID

from waylark.features.common.runtime import Transaction
from waylark.features.sync.conflicts import Edit
from waylark.features.travel_credits.schemas import TravelCreditChanges


def create_travel_credit(
    transaction: Transaction, edit: Edit, record_id: UUID, changes: TravelCreditChanges
) -> None:
    raise NotImplementedError


def update_travel_credit(
    transaction: Transaction, edit: Edit, record_id: UUID, changes: TravelCreditChanges
) -> None:
    raise NotImplementedError
