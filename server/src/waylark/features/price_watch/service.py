"""What the traveler does with an alert."""

from uuid import UUID

from sqlmodel import select

from waylark.core.errors import InvalidFieldError, NotFoundError
from waylark.features.common.runtime import Transaction
from waylark.features.price_watch.queries import lock_watches
from waylark.features.price_watch.schemas import PriceAlertChanges
from waylark.features.price_watch.watches import reconcile_watches
from waylark.features.sync.conflicts import Edit, apply_winning_fields
from waylark.models.price_watch import AlertStatus, PriceAlert

FIELD_GROUPS = {"resolution": ("status", "claimed_amount", "resolved_at")}


def update_price_alert(
    transaction: Transaction, edit: Edit, alert_id: UUID, changes: PriceAlertChanges
) -> None:
    """A claim can arrive long after it was made, so an expired or replaced alert accepts one."""
    watch_ids = transaction.session.exec(
        select(PriceAlert.watch_id).where(
            PriceAlert.id == alert_id, PriceAlert.user_id == edit.user_id
        )
    ).all()
    if not watch_ids:
        raise NotFoundError(f"price alert {alert_id} not found")
    watches = lock_watches(transaction, watch_ids)
    alert = transaction.session.get_one(PriceAlert, alert_id, populate_existing=True)

    alert.was_viewed = True
    status = AlertStatus(changes.status)
    if status is not AlertStatus.VIEWED or "resolved_at" in changes.model_fields_set:
        is_claimed = status is AlertStatus.CLAIMED
        if is_claimed:
            validate_claimed_amount(alert, changes)
        resolution = {
            "status": status,
            "claimed_amount": changes.claimed_amount if is_claimed else None,
            "resolved_at": None if status is AlertStatus.VIEWED else edit.edited_at,
        }
        apply_winning_fields(alert, resolution, edit, FIELD_GROUPS)
    transaction.save_user_record(alert)
    reconcile_watches(transaction, watches)


def validate_claimed_amount(alert: PriceAlert, changes: PriceAlertChanges) -> None:
    if not changes.claimed_amount:
        raise InvalidFieldError("claimedAmount", "a positive amount is required", code="required")
    if changes.claimed_amount > alert.price_paid:
        raise InvalidFieldError(
            "claimedAmount", f"exceeds pricePaid, {alert.price_paid}", code="amount_too_large"
        )
