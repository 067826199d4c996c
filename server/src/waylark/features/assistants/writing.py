"""A token adds to the trips that it sees, changes only what it created, and deletes nothing."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlmodel import col, func, select

from waylark.core.errors import (
    AuthenticationError,
    InvalidFieldError,
    InvalidInputError,
    PermissionDeniedError,
)
from waylark.features.assistants import rules
from waylark.features.assistants.reading import get_token_trip, select_token_plans
from waylark.features.assistants.schemas import NewPlan, NewTrip, PlanCorrection, TripCorrection
from waylark.features.common.runtime import Transaction
from waylark.features.plans import service as plan_service
from waylark.features.plans.bookings import move_price_to_first_leg
from waylark.features.plans.queries import create_plan_not_found_error
from waylark.features.plans.schemas import PlanChanges
from waylark.features.sync.conflicts import Edit
from waylark.features.trips import service as trip_service
from waylark.features.trips.access import lock_trip, select_visible_trips
from waylark.features.trips.limits import check_trip_limits
from waylark.features.trips.schemas import TripChanges
from waylark.models.assistants import AssistantRecord, AssistantToken
from waylark.models.plans import Plan, PlanType
from waylark.models.trips import Source, Trip


def begin_edit(transaction: Transaction, token: AssistantToken) -> Edit:
    """Lock the token, so that a retry waits for the call that it repeats."""
    query = select(AssistantToken.id).where(AssistantToken.id == token.id).with_for_update()
    if transaction.session.exec(query).one_or_none() is None:
        raise AuthenticationError("the traveler has revoked this connection")
    return Edit(token.user_id, transaction.now)


def create_trip(transaction: Transaction, token: AssistantToken, new_trip: NewTrip) -> Trip:
    """Returns the existing trip when the token has already created the same one."""
    edit = begin_edit(transaction, token)
    fields = new_trip.get_given_fields()
    same_trips = (
        select_visible_trips(token.user_id)
        .join(AssistantRecord, col(AssistantRecord.record_id) == Trip.id)
        .where(AssistantRecord.token_id == token.id, AssistantRecord.written_fields == fields)
    )
    if trip := transaction.session.exec(same_trips).first():
        return trip
    changes = TripChanges(**fields)
    trip = trip_service.create_trip(transaction, edit, uuid4(), changes, Source.ASSISTANT)
    record_creation(transaction, token, trip.id, fields)
    return trip


def add_plans(
    transaction: Transaction,
    token: AssistantToken,
    trip_id: UUID,
    new_plans: Sequence[NewPlan],
    default_timezone: str | None,
) -> list[Plan]:
    """Returns the existing plan for each one that the token has already added to the trip."""
    edit = begin_edit(transaction, token)
    trip = lock_trip(transaction, get_token_trip(transaction, token, trip_id).id, token.user_id)
    known_plans = list_created_plans(transaction, token, trip)
    next_sort_index = transaction.session.exec(
        select(func.coalesce(func.max(Plan.sort_index), 0) + 1).where(Plan.trip_id == trip.id)
    ).one()

    plans = []
    for index, new_plan in enumerate(new_plans):
        fields = new_plan.get_given_fields()
        try:
            fields = {"timezone": default_timezone} | fields | rules.derive_timezones(fields)
            fingerprint = frozenset(fields.items())
            if fingerprint not in known_plans:
                known_plans[fingerprint] = insert_plan(
                    transaction, edit, token, trip, fields, next_sort_index + index
                )
        except InvalidFieldError as error:
            raise InvalidInputError(f"plans.{index}.{error.message}", code=error.code) from error
        plans.append(known_plans[fingerprint])

    check_trip_limits(transaction, trip)
    for leg in {plan.booking_id: plan for plan in plans if plan.booking_id != plan.id}.values():
        move_price_to_first_leg(transaction, trip, leg)
    return plans


def insert_plan(
    transaction: Transaction,
    edit: Edit,
    token: AssistantToken,
    trip: Trip,
    fields: rules.Fields,
    sort_index: int,
) -> Plan:
    booking = rules.derive_booking_id(token.id, PlanType(fields["type"]), fields)
    changes = PlanChanges(**fields, **booking, sort_index=sort_index)
    plan = plan_service.insert_plan(transaction, edit, trip, uuid4(), changes, Source.ASSISTANT)
    record_creation(transaction, token, plan.id, fields)
    return plan


def update_trip(
    transaction: Transaction, token: AssistantToken, trip_id: UUID, correction: TripCorrection
) -> Trip:
    edit = begin_edit(transaction, token)
    trip = get_token_trip(transaction, token, trip_id)
    fields = correction.get_given_fields()
    record_correction(transaction, token, trip.id, fields)
    return trip_service.update_trip(transaction, edit, trip.id, TripChanges(**fields))


def update_plan(
    transaction: Transaction, token: AssistantToken, plan_id: UUID, correction: PlanCorrection
) -> Plan:
    edit = begin_edit(transaction, token)
    query = select_token_plans(token).where(Plan.id == plan_id)
    plan = transaction.session.exec(query).one_or_none()
    if plan is None:
        raise create_plan_not_found_error(plan_id)
    fields = correction.get_given_fields()
    fields |= rules.derive_timezones(fields)
    record_correction(transaction, token, plan.id, fields)
    changes = PlanChanges(
        **fields,
        **rules.derive_end_date(plan, fields),
        **rules.derive_booking_id(token.id, correction.type or plan.type, fields),
    )
    return plan_service.update_plan(transaction, edit, plan.id, changes)


def list_created_plans(
    transaction: Transaction, token: AssistantToken, trip: Trip
) -> dict[frozenset[tuple[str, object]], Plan]:
    """Return the token's plans in `trip` by the fields that it wrote."""
    rows = transaction.session.exec(
        select(AssistantRecord.written_fields, Plan)
        .join(Plan, col(Plan.id) == AssistantRecord.record_id)
        .where(AssistantRecord.token_id == token.id, Plan.trip_id == trip.id)
        .where(col(Plan.deleted_at).is_(None))
    )
    return {frozenset(fields.items()): plan for fields, plan in rows}


def record_creation(
    transaction: Transaction, token: AssistantToken, record_id: UUID, fields: rules.Fields
) -> None:
    record = AssistantRecord(token_id=token.id, record_id=record_id, written_fields=fields)
    transaction.session.add(record)


def record_correction(
    transaction: Transaction, token: AssistantToken, record_id: UUID, fields: rules.Fields
) -> None:
    record = transaction.session.get(AssistantRecord, (token.id, record_id))
    if record is None:
        raise PermissionDeniedError(
            f"this connection did not create {record_id}, so only the traveler can change it"
        )
    record.written_fields = record.written_fields | fields
