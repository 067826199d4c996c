"""Amounts and times as travelers read them in pushes and notices."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel.numbers import format_currency

from waylark.models.price_watch import ClaimRoute, PriceAlert


def format_money(amount: Decimal, currency: str) -> str:
    if amount % 1:
        return format_currency(amount, currency, locale="en_US")
    return format_currency(amount, currency, "¤#,##0", locale="en_US", currency_digits=False)


def format_deadline(deadline: datetime, timezone: str) -> str:
    return f"{deadline.astimezone(ZoneInfo(timezone)):%a, %b %-d, %-I:%M %p} local time"


def format_alert_title(alert: PriceAlert) -> str:
    amount = format_money(alert.recoverable, alert.currency)
    if alert.is_estimate:
        amount = f"up to {amount}"
    match alert.route:
        case ClaimRoute.REFUND:
            return f"Get {amount} back"
        case ClaimRoute.CREDIT:
            return f"Get {amount} as travel credit"
        case ClaimRoute.REBOOK:
            return f"Save {amount} by rebooking"
