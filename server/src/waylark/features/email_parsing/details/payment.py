"""Puts each booking's total on its first plan."""

from waylark.features.email_parsing.details.totals import choose_total, find_totals, resolve_currency
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.layouts.drafts import flag_field
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.vocabulary.concepts import Concept


def add_totals(
    documents: list[Document], plans: list[ParsedPlan], country: str | None, is_change: bool
) -> None:
    """`plans` are in travel order, and `country` is where the first one starts."""
    first_plans = list({(plan.type, plan.confirmation_code): plan for plan in reversed(plans)}.values())
    # The total of a changed ticket is what the change cost, not the new value of the ticket.
    is_fee = is_change and (
        plans[0].type in ("flight", "train")
        or any(document.grid.list_terms(Concept.CHANGE_FEE) for document in documents)
    )
    for plan in plans:
        if is_fee or not any(plan is first_plan for first_plan in first_plans):
            plan.price_paid = plan.currency = None
    if is_fee or plans[0].status == "cancelled" or any(plan.price_paid for plan in plans):
        return
    for document in documents:
        price = choose_total(document, find_totals(document))
        if price and price.amount:
            plan = plans[0]
            plan.price_paid = price.amount
            plan.currency, is_certain = resolve_currency(document, price, country)
            if not is_certain:
                flag_field(plan, "currency")
            if len(first_plans) > 1:
                # The total of a package cannot be divided among its bookings.
                flag_field(plan, "price_paid")
            return
