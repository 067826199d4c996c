"""Purges deleted rows once no device is expected to need their tombstones."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, func, select, update

from waylark.features.attachments.tasks import queue_file_deletions
from waylark.features.common.runtime import Runtime, Transaction
from waylark.features.sync.user_collections import USER_COLLECTION_TABLES
from waylark.models.attachments import Attachment
from waylark.models.base import UserRecord
from waylark.models.plans import Plan
from waylark.models.sync import AppliedMutation, Tombstone, UserVersion
from waylark.models.trips import Trip

DELETED_RECORD_RETENTION = timedelta(days=90)
# A mutation can be replayed for as long as its session lasts.
MUTATION_ID_RETENTION = timedelta(days=366)


def purge_expired_data(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        trip_ids = list_trips_with_expired_rows(transaction)
    for trip_id in trip_ids:
        with runtime.begin_transaction() as transaction:
            purge_trip(transaction, trip_id)
    for table in USER_COLLECTION_TABLES.values():
        with runtime.begin_transaction() as transaction:
            purge_user_records(transaction, table)
    with runtime.begin_transaction() as transaction:
        cutoff = transaction.now - MUTATION_ID_RETENTION
        transaction.session.exec(
            delete(AppliedMutation).where(col(AppliedMutation.applied_at) < cutoff)
        )


def list_trips_with_expired_rows(transaction: Transaction) -> set[UUID]:
    cutoff = transaction.now - DELETED_RECORD_RETENTION
    queries = (
        select(Trip.id).where(col(Trip.deleted_at) < cutoff),
        select(Plan.trip_id).where(col(Plan.deleted_at) < cutoff),
        select(Attachment.trip_id).where(col(Attachment.deleted_at) < cutoff),
        select(Tombstone.trip_id).where(Tombstone.created_at < cutoff),
    )
    return {trip_id for query in queries for trip_id in transaction.session.exec(query.distinct())}


def purge_trip(transaction: Transaction, trip_id: UUID) -> None:
    session = transaction.session
    cutoff = transaction.now - DELETED_RECORD_RETENTION
    trip = session.get(Trip, trip_id, with_for_update={"key_share": True})
    if trip is None:
        return
    is_trip_expired = trip.deleted_at is not None and trip.deleted_at < cutoff

    expired_attachments = select(Attachment).join(Plan).where(Attachment.trip_id == trip_id)
    if not is_trip_expired:
        expired_attachments = expired_attachments.where(
            func.least(Attachment.deleted_at, Plan.deleted_at) < cutoff
        )
    attachments = session.exec(expired_attachments).all()
    attachment_ids = [attachment.id for attachment in attachments]
    queue_file_deletions(transaction, attachment_ids)
    if is_trip_expired:
        session.delete(trip)
        return

    session.exec(delete(Attachment).where(col(Attachment.id).in_(attachment_ids)))
    plan_versions = session.scalars(
        delete(Plan)
        .where(col(Plan.trip_id) == trip_id, col(Plan.deleted_at) < cutoff)
        .returning(col(Plan.version))
    ).all()
    tombstone_versions = session.scalars(
        delete(Tombstone)
        .where(col(Tombstone.trip_id) == trip_id, col(Tombstone.created_at) < cutoff)
        .returning(col(Tombstone.version))
    ).all()
    attachment_versions = [attachment.version for attachment in attachments]
    trip.purged_version = max(
        [trip.purged_version, *plan_versions, *tombstone_versions, *attachment_versions]
    )


def purge_user_records(transaction: Transaction, table: type[UserRecord]) -> None:
    cutoff = transaction.now - DELETED_RECORD_RETENTION
    purged_rows = transaction.session.exec(
        delete(table)
        .where(col(table.deleted_at) < cutoff)
        .returning(col(table.user_id), col(table.version))
    )
    # Sorting locks users in id order and leaves each user's highest version in the dict.
    for user_id, version in dict(sorted(map(tuple, purged_rows))).items():
        transaction.session.exec(
            update(UserVersion)
            .where(col(UserVersion.user_id) == user_id)
            .values(purged_version=func.greatest(UserVersion.purged_version, version))
        )
