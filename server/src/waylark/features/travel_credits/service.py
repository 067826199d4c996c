from uuid import UUID

from waylark.core.errors import ConflictError, InvalidFieldError
from waylark.features.common.runtime import Transaction
from waylark.features.common.user_records import lock_user_record
from waylark.features.common.validation import (
    correct_deletion_time,
    get_changed_fields,
    get_initial_fields,
    refuse_cleared_fields,
    require_fields,
)
from waylark.features.notices.service import delete_notices
from waylark.features.sync.conflicts import Edit, apply_winning_fields
from waylark.features.travel_credits.rules import find_next_reminder_time
from waylark.features.travel_credits.schemas import TravelCreditChanges
from waylark.models.notices import NoticeKind
from waylark.models.travel_credits import TravelCredit

REQUIRED_FIELDS = ("airline_name", "amount", "currency")
NON_NULL_FIELDS = (*REQUIRED_FIELDS, "used_amount", "timezone")


def create_travel_credit(
    transaction: Transaction, edit: Edit, credit_id: UUID, changes: TravelCreditChanges
) -> None:
    fields = get_initial_fields(changes)
    require_fields(fields, REQUIRED_FIELDS)
    if transaction.session.get(TravelCredit, credit_id):
        raise ConflictError(f"travel credit id {credit_id} is already in use")
    credit = TravelCredit(
        id=credit_id,
        user_id=edit.user_id,
        created_at=transaction.now,
        updated_at=edit.edited_at,
        **fields,
    )
    validate_credit(credit)
    credit.remind_at = find_next_reminder_time(credit, transaction.now)
    transaction.save_user_record(credit)


def update_travel_credit(
    transaction: Transaction, edit: Edit, credit_id: UUID, changes: TravelCreditChanges
) -> None:
    fields = get_changed_fields(changes)
    refuse_cleared_fields(fields, NON_NULL_FIELDS)
    correct_deletion_time(fields, transaction.now)
    credit = lock_user_record(transaction, TravelCredit, credit_id, edit.user_id)
    previous_expires_on = credit.expires_on
    apply_winning_fields(credit, fields, edit, {})
    validate_credit(credit)

    is_obsolete = (
        credit.deleted_at or not credit.balance or credit.expires_on != previous_expires_on
    )
    if is_obsolete:
        delete_notices(transaction, credit.user_id, NoticeKind.CREDIT_EXPIRY, str(credit.id))
    # Otherwise a reminder that is due but not yet sent must stay due.
    if is_obsolete or credit.remind_at is None:
        credit.remind_at = find_next_reminder_time(credit, transaction.now)
    transaction.save_user_record(credit)


def validate_credit(credit: TravelCredit) -> None:
    if not credit.amount:
        raise InvalidFieldError("amount", "a positive amount is required", code="required")
    if credit.balance < 0:
        raise InvalidFieldError(
            "usedAmount", f"exceeds amount, {credit.amount}", code="amount_too_large"
        )
