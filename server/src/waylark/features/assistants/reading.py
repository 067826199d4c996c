"""What a token sees: all of its user's trips with the read scope, else only what it created."""

import datetime as dt
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from waylark.features.assistants.schemas import PlanView, TripList, TripSummary, TripView
from waylark.features.common.runtime import Transaction
from waylark.features.plans.queries import select_visible_plans
from waylark.features.trips.access import (
    create_trip_not_found_error,
    resolve_merged_trip_id,
    select_visible_trips,
)
from waylark.models.assistants import AssistantRecord, AssistantToken
from waylark.models.plans import Plan, PlanDetails
from waylark.models.trips import Trip

# Bounds both the assistant's context and the memory of one call.
PAGE_SIZE = 100
DETAIL_FIELD_NAMES = frozenset(PlanDetails.model_fields)


def select_created_ids(token: AssistantToken) -> SelectOfScalar[UUID]:
    return select(AssistantRecord.record_id).where(AssistantRecord.token_id == token.id)


def select_token_plans(token: AssistantToken) -> SelectOfScalar[Plan]:
    query = select_visible_plans(token.user_id)
    if token.can_read_trips:
        return query
    return query.where(col(Plan.id).in_(select_created_ids(token)))


def select_token_trips(token: AssistantToken) -> SelectOfScalar[Trip]:
    """Includes a trip into which the traveler has moved one of the token's plans."""
    query = select_visible_trips(token.user_id)
    if token.can_read_trips:
        return query
    created_ids = select_created_ids(token)
    host_trip_ids = select(Plan.trip_id).where(
        col(Plan.id).in_(created_ids), col(Plan.deleted_at).is_(None)
    )
    return query.where(or_(col(Trip.id).in_(created_ids), col(Trip.id).in_(host_trip_ids)))


def get_token_trip(transaction: Transaction, token: AssistantToken, trip_id: UUID) -> Trip:
    query = select_token_trips(token).where(Trip.id == resolve_merged_trip_id(transaction, trip_id))
    trip = transaction.session.exec(query).one_or_none()
    if trip is None:
        raise create_trip_not_found_error(trip_id)
    return trip


def list_trips(transaction: Transaction, token: AssistantToken) -> TripList:
    query = select_token_trips(token).order_by(col(Trip.start_date).desc())
    summaries = summarize_trips(transaction, token, transaction.session.exec(query).all())
    return TripList(trips=summaries, includes_all_trips=token.can_read_trips)


def read_trip(
    transaction: Transaction,
    token: AssistantToken,
    trip_id: UUID,
    from_date: dt.date | None = None,
    to_date: dt.date | None = None,
    offset: int = 0,
) -> TripView:
    trip = get_token_trip(transaction, token, trip_id)
    query = select_token_plans(token).where(Plan.trip_id == trip.id)
    if from_date:
        query = query.where(func.greatest(Plan.date, Plan.end_date) >= from_date)
    if to_date:
        query = query.where(Plan.date <= to_date)
    query = query.order_by(col(Plan.starts_at), col(Plan.sort_index), col(Plan.id))
    plans = transaction.session.exec(query.offset(offset).limit(PAGE_SIZE + 1)).all()
    [summary] = summarize_trips(transaction, token, [trip])
    return TripView(
        **summary.model_dump(),
        plans=build_plan_views(transaction, token, plans[:PAGE_SIZE]),
        next_offset=offset + PAGE_SIZE if len(plans) > PAGE_SIZE else None,
    )


def summarize_trips(
    transaction: Transaction, token: AssistantToken, trips: Sequence[Trip]
) -> list[TripSummary]:
    trip_ids = [trip.id for trip in trips]
    plans = select_token_plans(token).where(col(Plan.trip_id).in_(trip_ids)).subquery()
    count_query = select(plans.c.trip_id, func.count()).group_by(plans.c.trip_id)
    plan_counts = dict(transaction.session.exec(count_query).all())
    records = get_records(transaction, token, trip_ids)

    summaries = []
    for trip in trips:
        is_readable = token.can_read_trips or trip.id in records
        fields = trip.model_dump(include={"name", "start_date", "end_date"}) if is_readable else {}
        summaries.append(TripSummary(id=trip.id, plan_count=plan_counts.get(trip.id, 0), **fields))
    return summaries


def get_records(
    transaction: Transaction, token: AssistantToken, record_ids: Sequence[UUID]
) -> dict[UUID, AssistantRecord]:
    query = select(AssistantRecord).where(
        AssistantRecord.token_id == token.id, col(AssistantRecord.record_id).in_(record_ids)
    )
    return {record.record_id: record for record in transaction.session.exec(query)}


def build_plan_views(
    transaction: Transaction, token: AssistantToken, plans: Sequence[Plan]
) -> list[PlanView]:
    records = get_records(transaction, token, [plan.id for plan in plans])
    views = []
    for plan in plans:
        view = PlanView.model_validate(plan)
        view.is_editable = plan.id in records
        views.append(view if token.can_read_trips else hide_added_details(view, records[plan.id]))
    return views


def hide_added_details(view: PlanView, record: AssistantRecord) -> PlanView:
    """Hide what a traveler or a forwarded email has added since, such as a confirmation code."""
    details = view.model_dump(mode="json", include=set(DETAIL_FIELD_NAMES), exclude_none=True)
    added_names = [name for name in details if details[name] != record.written_fields.get(name)]
    return view.model_copy(update=dict.fromkeys(added_names))
