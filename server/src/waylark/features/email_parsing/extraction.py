"""Runs the stages on one source, and decides whether the result is a booking."""

from dataclasses import dataclass, field

from waylark.features.email_parsing.details.codes import choose_code, set_code
from waylark.features.email_parsing.details.payment import add_totals
from waylark.features.email_parsing.details.places import locate_plan
from waylark.features.email_parsing.details.providers import find_provider
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import DateReference
from waylark.features.email_parsing.intent import Intent, is_booking, read_intent
from waylark.features.email_parsing.layouts.plan_types import rank_plan_types
from waylark.features.email_parsing.layouts.sections import find_sections
from waylark.features.email_parsing.limits import MAX_PLANS, enforce_size_limit
from waylark.features.email_parsing.message.sources import Source
from waylark.features.email_parsing.printed_plans import read_printed_plans
from waylark.features.email_parsing.result import CancelledCode, ParsedPlan
from waylark.features.email_parsing.review_fields import is_schedule_flagged
from waylark.features.email_parsing.structured.merging import merge_plans
from waylark.features.email_parsing.structured.schema_org import read_reservations
from waylark.features.email_parsing.unread_bookings import flag_unread_bookings
from waylark.features.email_parsing.validation import sort_plans, validate_plans
from waylark.features.email_parsing.vocabulary.concepts import Concept

UNCERTAIN_READING_WEIGHT = 0.6


@dataclass(frozen=True)
class Extraction:
    source: Source
    plans: list[ParsedPlan] = field(default_factory=list)
    cancelled_codes: list[CancelledCode] = field(default_factory=list)
    is_change: bool = False

    @property
    def is_booking(self) -> bool:
        return bool(self.plans or self.cancelled_codes)

    @property
    def is_certain(self) -> bool:
        return self.is_booking and not any(map(is_schedule_flagged, self.plans))


def extract_booking(source: Source) -> Extraction:
    reference = DateReference(
        (source.sent_at or source.forwarded_at).date(), source.sent_at is not None
    )
    documents = [
        Document(source.sender, source.subject, text, reference)
        for text in [source.body, *source.attachment_texts]
    ]
    intent = read_intent(documents[0])
    sections = {document: find_sections(document) for document in documents}
    printed_plans = max(
        (read_printed_plans(document, sections[document], intent) for document in documents),
        key=_score_plans,
    )
    markup_plans = read_reservations(source.markup_items)
    enforce_size_limit(len(markup_plans), MAX_PLANS)
    plans = sort_plans(merge_plans(markup_plans, printed_plans))
    if not plans:
        return Extraction(source, cancelled_codes=_read_cancelled_codes(documents[0], intent))
    _add_missing_codes(documents, plans)
    if not markup_plans and not is_booking(documents, plans, intent):
        return Extraction(source)
    is_change = _apply_intent(documents[0], plans, intent)
    _complete_plans(documents, plans, is_change)
    if not is_change and not intent.is_cancellation:
        _add_booking_time(source, plans)
    for document in documents:
        flag_unread_bookings(document, sections[document], plans)
    validate_plans(plans, reference.day if reference.is_sent_date else None)
    return Extraction(source, plans, is_change=is_change)


def _apply_intent(document: Document, plans: list[ParsedPlan], intent: Intent) -> bool:
    """Cancel `plans` if the message says so, and return whether it is a change instead."""
    has_replacement = len({plan.status for plan in plans}) > 1
    if has_replacement or (intent.is_change and _has_new_itinerary(document)):
        return True
    if intent.is_cancellation:
        for plan in plans:
            plan.status = "cancelled"
    return intent.is_change and not intent.is_cancellation


def _complete_plans(documents: list[Document], plans: list[ParsedPlan], is_change: bool) -> None:
    if not all(plan.provider for plan in plans):
        provider = find_provider(documents[0])
        for plan in plans:
            plan.provider = plan.provider or provider
    first_location, *_ = [locate_plan(plan) for plan in plans]
    add_totals(documents, plans, first_location.country if first_location else None, is_change)


def _score_plans(plans: list[ParsedPlan]) -> float:
    """Score a reading by its complete schedules, to choose between the body and an attachment."""
    score = sum(
        1
        + bool(plan.start_time)
        + bool(plan.end_date)
        + 2 * bool(plan.flight_number or plan.dep_station)
        for plan in plans
    )
    return score * (UNCERTAIN_READING_WEIGHT if any(map(is_schedule_flagged, plans)) else 1)


def _add_missing_codes(documents: list[Document], plans: list[ParsedPlan]) -> None:
    """The code may be in the body when the itinerary is in an attachment, or the reverse."""
    if all(plan.confirmation_code for plan in plans):
        return
    mentions = [mention for document in documents for mention in document.codes]
    for plan in plans:
        if plan.confirmation_code is None and (mention := choose_code(mentions, plan.type)):
            set_code(plan, mention)


def _has_new_itinerary(document: Document) -> bool:
    grid = document.grid
    return any(" " in grid.get_text(term) for term in grid.list_terms(Concept.NEW_ITINERARY))


def _add_booking_time(source: Source, plans: list[ParsedPlan]) -> None:
    """A confirmation is sent at once, so its header is more exact than a printed purchase date."""
    if source.sent_at is None:
        return
    for plan in plans:
        if plan.booked_at is None or abs(source.sent_at - plan.booked_at).days < 1:
            plan.booked_at = source.sent_at


def _read_cancelled_codes(document: Document, intent: Intent) -> list[CancelledCode]:
    if not intent.is_cancellation or intent.has_other_subject:
        return []
    plan_type = next(iter(rank_plan_types(document)), None)
    mention = choose_code(document.codes, plan_type)
    # Shops and subscriptions are cancelled too, so the message needs travel vocabulary.
    if mention is None or not (plan_type or intent.has_reservation_subject):
        return []
    provider = find_provider(document)
    return [CancelledCode(confirmation_code=mention.code, type=plan_type, provider=provider)]
