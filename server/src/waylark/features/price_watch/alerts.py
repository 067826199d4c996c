"""Keeps a watch's alerts in step with its current price: at most one is open."""

from datetime import datetime
from decimal import Decimal
from typing import Any

from waylark.features.price_watch.booking import Booking
from waylark.features.price_watch.claim_options import ClaimOption, NoClaim
from waylark.features.price_watch.claim_routes import choose_claim_option
from waylark.features.price_watch.providers.table import render_steps
from waylark.features.price_watch.rules import (
    calculate_recoverable,
    is_further_drop,
    is_saving_significant,
)
from waylark.features.price_watch.wording import format_money
from waylark.models.price_watch import AlertStatus, PriceAlert, PriceWatch


def calculate_baseline(booking: Booking, alerts: list[PriceAlert]) -> Decimal:
    # A repriced booking comes with a new total, which already excludes the earlier claims.
    return booking.price_paid - sum(
        alert.claimed_amount or 0
        for alert in alerts
        if (alert.price_paid, alert.currency) == (booking.price_paid, booking.currency)
    )


def evaluate_saving(
    watch: PriceWatch, booking: Booking, alerts: list[PriceAlert], now: datetime
) -> dict[str, Any] | None:
    """Set the watch's baseline and reason, and return the alert fields of a claimable saving."""
    baseline_price = watch.baseline_price = calculate_baseline(booking, alerts)
    option = choose_claim_option(booking, now)
    watch.no_claim_reason = option.reason if isinstance(option, NoClaim) else None
    price = watch.current_price
    if isinstance(option, NoClaim) or price is None:
        return None
    if not is_saving_significant(booking.first_leg.type, baseline_price, price, booking.currency):
        return None

    recoverable = calculate_recoverable(baseline_price, price, option.fee)
    if option.fee and recoverable <= 0:
        fee = format_money(option.fee, booking.currency)
        watch.no_claim_reason = f"The fee to rebook, about {fee}, would use up the saving."
        return None
    return {
        "original_price": baseline_price,
        "new_price": price,
        "recoverable": recoverable,
        "checked_at": watch.checked_at,
        **build_claim_fields(booking, option),
    }


def build_claim_fields(booking: Booking, option: ClaimOption) -> dict[str, Any]:
    plan, seller = booking.first_leg, option.seller
    return {
        "plan_id": plan.id,
        "trip_id": plan.trip_id,
        "title": booking.title,
        "timezone": plan.timezone,
        "price_paid": booking.price_paid,
        "currency": booking.currency,
        "fee": option.fee,
        "is_estimate": option.is_estimate,
        "route": option.route,
        "steps": render_steps(option.steps, seller.name or "the company you booked with"),
        "note": option.note,
        "provider_name": seller.name,
        "provider_url": seller.rules.url if seller.rules else None,
        "rules_reviewed_on": seller.rules.reviewed_on if seller.rules else None,
        "credit_validity_months": option.credit_validity_months,
        "expires_at": option.deadline,
    }


def apply_saving(
    watch: PriceWatch, alerts: list[PriceAlert], saving: dict[str, Any] | None, now: datetime
) -> PriceAlert | None:
    """Update, reopen, replace or expire `alerts`. Return the new alert, if one is due."""
    latest_alert = next((alert for alert in alerts if alert.id == watch.latest_alert_id), None)
    current_alert = new_alert = None

    if saving and (
        latest_alert is None
        or is_further_drop(latest_alert.notified_price, saving["new_price"], saving["currency"])
    ):
        new_alert = PriceAlert(
            user_id=watch.user_id,
            watch_id=watch.id,
            notified_price=saving["new_price"],
            created_at=now,
            updated_at=now,
            **saving,
        )
        watch.latest_alert_id = new_alert.id
        if latest_alert:
            latest_alert.replaced_by_id = new_alert.id
    elif saving and latest_alert and latest_alert.resolved_at is None:
        current_alert = latest_alert.sqlmodel_update(saving)
        current_alert.status = AlertStatus.VIEWED if current_alert.was_viewed else AlertStatus.NEW

    for alert in alerts:
        if alert.is_open and alert is not current_alert:
            alert.status = AlertStatus.EXPIRED
    return new_alert
