from uuid import UUID

from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.schemas import PriceAlertChanges
from waylark.features.sync.conflicts import Edit


def update_price_alert(
    transaction: Transaction, edit: Edit, record_id: UUID, changes: PriceAlertChanges
) -> None:
    raise NotImplementedError
