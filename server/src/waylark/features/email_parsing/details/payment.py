"""Puts each booking's total on its first plan."""

from itertools import pairwise

from waylark.features.email_parsing.details.totals import (
    choose_total,
    find_totals,
    resolve_currency,
)
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.prices import PriceToken
from waylark.features.email_parsing.layouts.drafts import Draft
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.review_fields import flag_field
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept


def add_totals(
    documents: list[Document], plans: list[ParsedPlan], country: str | None, is_change: bool
) -> None:
    """`plans` are in travel order, and `country` is where the first one starts."""
    first_plans = {_get_booking_key(plan): plan for plan in reversed(plans)}
    # The total of a changed ticket is what the change cost, not the new value of the ticket.
    is_fee = is_change and (
        plans[0].type in ("flight", "train")
        or any(document.grid.list_terms(Concept.CHANGE_FEE) for document in documents)
    )
    for plan in plans:
        if is_fee or plan is not first_plans[_get_booking_key(plan)]:
            plan.price_paid = plan.currency = None
    if is_fee or plans[0].status == "cancelled" or any(plan.price_paid for plan in plans):
        return
    for document in documents:
        price = choose_total(document, find_totals(document))
        if price and price.amount:
            plan = plans[0]
            _set_price(document, plan, price, country)
            if any(other.type != plan.type for other in plans):
                # The total of a package cannot be divided among its bookings.
                flag_field(plan, "price_paid")
            return


def add_section_totals(document: Document, drafts: list[Draft]) -> None:
    """Price each of several bookings in `document`, if each has its own total below it."""
    first_drafts = {_get_booking_key(draft.plan): draft for draft in reversed(drafts)}
    bookings = sorted(first_drafts.values(), key=lambda draft: draft.span.start)
    if len(bookings) < 2:
        return
    totals = [total for total in find_totals(document) if total.rank == 0]
    boundaries = [*(draft.span.start for draft in bookings), len(document.grid.text)]
    sections = [list_between(totals, start, end) for start, end in pairwise(boundaries)]
    if all(sections):
        for draft, section in zip(bookings, sections, strict=True):
            _set_price(document, draft.plan, section[0].price, country=None)


def _get_booking_key(plan: ParsedPlan) -> tuple[str, str | None]:
    return plan.type, plan.confirmation_code


def _set_price(
    document: Document, plan: ParsedPlan, price: PriceToken, country: str | None
) -> None:
    plan.price_paid = price.amount
    plan.currency, is_certain = resolve_currency(document, price, country)
    if not is_certain:
        flag_field(plan, "currency")
