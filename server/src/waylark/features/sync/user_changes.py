"""The changes to a user's private records."""

from collections import defaultdict
from dataclasses import dataclass, field
from itertools import compress
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Select, bindparam, select
from sqlmodel import col

from waylark.features.accounts.schemas import Account
from waylark.features.accounts.service import build_account, get_user
from waylark.features.common.runtime import Runtime
from waylark.features.sync.schemas import RemovedRecord
from waylark.features.sync.user_collections import USER_COLLECTION_TABLES
from waylark.features.sync.versions import SNAPSHOT, choose_base_version
from waylark.models.base import UserRecord
from waylark.models.sync import Collection, UserVersion


def _select_changed_records(
    table: type[UserRecord], base_version: ColumnElement[int]
) -> Select[UserRecord]:
    return select(table).where(
        col(table.user_id) == bindparam("user_id"), col(table.version) > base_version
    )


RECORD_QUERIES = {
    collection: _select_changed_records(table, bindparam("base_version"))
    for collection, table in USER_COLLECTION_TABLES.items()
}
_base_version = choose_base_version(bindparam("known_version", type_=Integer), UserVersion)
# The flags spare most of the record queries, which would return no row.
VERSIONS_AND_FLAGS_QUERY = select(
    col(UserVersion.version),
    _base_version,
    *(
        _select_changed_records(table, _base_version).exists()
        for table in USER_COLLECTION_TABLES.values()
    ),
).where(col(UserVersion.user_id) == bindparam("user_id"))


@dataclass
class UserChanges:
    version: int
    is_snapshot: bool = False
    account: Account | None = None
    upserts: dict[Collection, list[Any]] = field(default_factory=lambda: defaultdict(list))
    removals: list[RemovedRecord] = field(default_factory=list)


def read_user_changes(runtime: Runtime, user_id: UUID, known_version: int) -> UserChanges:
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        account = build_account(transaction, get_user(transaction, user_id))
        version, base_version, *flags = connection.execute(
            VERSIONS_AND_FLAGS_QUERY, {"user_id": user_id, "known_version": known_version}
        ).one()

        changes = UserChanges(version, base_version == SNAPSHOT, account)
        parameters = {"user_id": user_id, "base_version": base_version}
        for collection, query in compress(RECORD_QUERIES.items(), flags):
            for record in session.scalars(query, parameters):
                if record.deleted_at is None:
                    changes.upserts[collection].append(record)
                elif not changes.is_snapshot:
                    changes.removals.append(RemovedRecord(collection=collection, id=record.id))
    return changes
