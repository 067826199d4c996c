"""When to check a price, and which drop is worth an alert."""

from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal

from waylark.models.plans import PlanType

CHECK_INTERVALS = {
    PlanType.FLIGHT: timedelta(hours=6),
    PlanType.HOTEL: timedelta(hours=12),
    PlanType.CAR: timedelta(hours=6),
}
MIN_SAVINGS = {PlanType.FLIGHT: Decimal(10), PlanType.HOTEL: Decimal(5), PlanType.CAR: Decimal(10)}
MIN_HOTEL_SAVING_RATIO = Decimal("0.03")
MIN_FURTHER_DROP = Decimal(5)
MAX_HISTORY_LENGTH = 90

# Orders of magnitude, not exchange rates: they scale thresholds and never convert an amount.
CURRENCIES_BY_MULTIPLIER = {
    10: "CZK DKK EGP HKD MAD MXN NOK SEK THB TRY TWD UAH ZAR",
    100: "HUF INR ISK JPY KES LKR NPR PHP PKR RSD RUB",
    1_000: "ARS CLP COP CRC KRW KZT NGN TZS",
    10_000: "IDR UZS VND",
}
THRESHOLD_MULTIPLIERS = {
    currency: multiplier
    for multiplier, currencies in CURRENCIES_BY_MULTIPLIER.items()
    for currency in currencies.split()
}


def is_saving_significant(
    plan_type: PlanType, baseline_price: Decimal, price: Decimal, currency: str
) -> bool:
    threshold = MIN_SAVINGS[plan_type] * THRESHOLD_MULTIPLIERS.get(currency, 1)
    if plan_type is PlanType.HOTEL:
        threshold = max(threshold, baseline_price * MIN_HOTEL_SAVING_RATIO)
    return baseline_price - price >= threshold


def is_further_drop(notified_price: Decimal, price: Decimal, currency: str) -> bool:
    return notified_price - price >= MIN_FURTHER_DROP * THRESHOLD_MULTIPLIERS.get(currency, 1)


def calculate_recoverable(baseline_price: Decimal, price: Decimal, fee: Decimal | None) -> Decimal:
    return (baseline_price - price - (fee or 0)).quantize(Decimal("0.01"), ROUND_HALF_UP)


def append_price(history: list[dict[str, str]], day: date, price: Decimal) -> list[dict[str, str]]:
    """Keep the first price and then the last of each day, up to the latest MAX_HISTORY_LENGTH."""
    point = {"date": day.isoformat(), "price": str(price)}
    later_points = [earlier for earlier in history[1:] if earlier["date"] != point["date"]]
    return [*history[:1], *later_points, point][-MAX_HISTORY_LENGTH:]
