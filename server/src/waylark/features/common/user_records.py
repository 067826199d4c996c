from typing import TypeVar
from uuid import UUID

from waylark.core.errors import NotFoundError
from waylark.features.common.runtime import Transaction
from waylark.models.base import UserRecord

RecordT = TypeVar("RecordT", bound=UserRecord)


def lock_user_record(
    transaction: Transaction, table: type[RecordT], record_id: UUID, user_id: UUID
) -> RecordT:
    """Return the user's own record, deleted or not, locked for update."""
    record = transaction.session.get(table, record_id, with_for_update=True)
    if record is None or record.user_id != user_id:
        raise NotFoundError(f"{table.__name__} {record_id} not found")
    return record
