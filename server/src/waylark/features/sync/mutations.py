from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from waylark.features.attachments.service import update_attachment
from waylark.features.auth.sessions import AuthenticatedSession
from waylark.features.common.runtime import Transaction
from waylark.features.flights.service import update_flight_event
from waylark.features.notices.service import update_notice
from waylark.features.plans.service import create_plan, update_plan
from waylark.features.price_watch.service import update_price_alert
from waylark.features.sync import schemas
from waylark.features.sync.conflicts import Edit, correct_edit_time
from waylark.features.travel_credits.service import create_travel_credit, update_travel_credit
from waylark.features.trips.service import create_trip, update_trip
from waylark.models.sync import AppliedMutation
from waylark.models.trips import Source

INSERT_MUTATION_ID = (
    insert(AppliedMutation).on_conflict_do_nothing().returning(col(AppliedMutation.id))
)


def apply_mutation(
    transaction: Transaction, user_session: AuthenticatedSession, mutation: schemas.Mutation
) -> None:
    if not record_mutation_id(transaction, user_session.user_id, mutation.id):
        return
    edit = Edit(
        user_id=user_session.user_id,
        session_id=user_session.id,
        edited_at=correct_edit_time(mutation.edited_at, mutation.sent_at, transaction.now),
    )
    apply_change(transaction, edit, mutation.change)


def record_mutation_id(transaction: Transaction, user_id: UUID, mutation_id: UUID) -> bool:
    """Return False for a replay. A concurrent replay waits here for the first attempt."""
    row = {"user_id": user_id, "id": mutation_id, "applied_at": transaction.now}
    return transaction.session.connection().scalar(INSERT_MUTATION_ID, row) is not None


def apply_change(transaction: Transaction, edit: Edit, change: schemas.Change) -> None:
    record_id = change.record_id
    match change:
        case schemas.TripChange(operation="create"):
            create_trip(transaction, edit, record_id, change.fields, Source.MANUAL)
        case schemas.TripChange():
            update_trip(transaction, edit, record_id, change.fields)
        case schemas.PlanChange(operation="create"):
            create_plan(transaction, edit, record_id, change.fields, Source.MANUAL)
        case schemas.PlanChange():
            update_plan(transaction, edit, record_id, change.fields)
        case schemas.AttachmentChange():
            update_attachment(transaction, edit, record_id, change.fields)
        case schemas.NoticeChange():
            update_notice(transaction, edit, record_id, change.fields)
        case schemas.PriceAlertChange():
            update_price_alert(transaction, edit, record_id, change.fields)
        case schemas.TravelCreditChange(operation="create"):
            create_travel_credit(transaction, edit, record_id, change.fields)
        case schemas.TravelCreditChange():
            update_travel_credit(transaction, edit, record_id, change.fields)
        case schemas.FlightEventChange():
            update_flight_event(transaction, edit, record_id, change.fields)
