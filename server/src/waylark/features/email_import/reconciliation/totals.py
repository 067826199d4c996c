"""Decides what a booking cost when its messages state different totals. Pure."""

from dataclasses import dataclass
from decimal import Decimal

from waylark.features.email_import.reconciliation.identity import LEG_TYPES
from waylark.features.email_import.reconciliation.incoming import IncomingPlan
from waylark.features.email_import.reconciliation.known_plans import KnownPlan
from waylark.models.provider_states import MessageKind


@dataclass(frozen=True)
class Total:
    amount: Decimal
    currency: str

    def __str__(self) -> str:
        return f"{self.amount} {self.currency}"


@dataclass(frozen=True)
class TotalDecision:
    # The booking's total from now on.
    total: Total
    needs_review: bool
    stated_total: Total


def decide_total(
    incoming_plans: list[IncomingPlan], known_plans: list[KnownPlan]
) -> TotalDecision | None:
    """Return None when the message says nothing new about the price."""
    # The amount in a cancellation is a refund or a fee.
    priced_plans = (
        (plan, Total(plan.fields.price_paid, plan.fields.currency))
        for plan in incoming_plans
        if plan.fields.price_paid is not None and plan.fields.currency and not plan.is_cancelled
    )
    incoming, stated = next(priced_plans, (None, None))
    earlier_totals = list_stated_totals(known_plans)
    if incoming is None or stated is None or str(stated) in earlier_totals:
        return None

    is_change = incoming.revision.kind is MessageKind.CHANGE
    is_uncertain = not incoming.review_fields.isdisjoint({"pricePaid", "currency"})
    current = find_current_total(known_plans)
    if current == stated:
        return TotalDecision(stated, needs_review=False, stated_total=stated)
    if current is None or not (earlier_totals or is_change):
        return TotalDecision(stated, needs_review=is_change or is_uncertain, stated_total=stated)

    is_leg = incoming.fields.type in LEG_TYPES
    if all(incoming.revision.supersedes(known.revision) for known in known_plans):
        total = choose_total(current, stated, is_fare_change=is_leg and is_change)
    elif not is_change and str(current) in earlier_totals:
        total = choose_total(stated, current, is_fare_change=is_leg)
    else:
        # A later message, or the traveler's correction, has already replaced this total.
        return TotalDecision(current, needs_review=False, stated_total=stated)
    return TotalDecision(total, needs_review=True, stated_total=stated)


def choose_total(earlier: Total, later: Total, *, is_fare_change: bool) -> Total:
    """A later total often covers only a fare difference, a fee or an extra."""
    is_restated = later.currency == earlier.currency and later.amount * 2 >= earlier.amount
    return later if is_restated and not is_fare_change else earlier


def list_stated_totals(known_plans: list[KnownPlan]) -> set[str]:
    return {total for known in known_plans if known.state for total in known.state.stated_totals}


def find_current_total(known_plans: list[KnownPlan]) -> Total | None:
    for known in known_plans:
        if known.plan.price_paid is not None and known.plan.currency:
            return Total(known.plan.price_paid, known.plan.currency)
    return None
