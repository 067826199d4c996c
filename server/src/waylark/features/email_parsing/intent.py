"""Decides what a message is for: a booking, a change, a cancellation or something else."""

import re
from dataclasses import dataclass

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

# A message states its purpose at the top; further down are the terms and conditions.
OPENING_LENGTH = 900
MAX_SENTENCE_LENGTH = 160
TIME_LIMIT_PATTERN = re.compile(r"\?| (?:within|after|before|less|up to|by \d)")
SENTENCE_START_PATTERN = re.compile(r"[.!?] ")


@dataclass(frozen=True)
class Intent:
    is_cancellation: bool
    is_change: bool
    has_booking_subject: bool
    has_booking_opening: bool
    has_reservation_subject: bool
    has_event_header: bool
    has_other_subject: bool
    """The subject announces something else, such as an offer, a survey or a delivery."""
    has_other_terms: bool

    @property
    def is_announced(self) -> bool:
        return self.has_booking_opening or self.is_cancellation or self.is_change


def read_intent(document: Document) -> Intent:
    grid, subject = document.grid, document.subject
    opening_end = document.body.start + OPENING_LENGTH

    def is_in_subject(concept: Concept) -> bool:
        return bool(list_between(grid.list_terms(concept), subject.start, subject.end))

    def is_stated(concept: Concept) -> bool:
        terms = list_between(grid.list_terms(concept), subject.start, opening_end)
        return any(not _is_conditional(grid, term) for term in terms)

    return Intent(
        is_cancellation=is_in_subject(Concept.CANCELLATION_TITLE) or is_stated(Concept.CANCELLED),
        is_change=is_in_subject(Concept.CHANGE_TITLE) or is_stated(Concept.CHANGED),
        has_booking_subject=is_in_subject(Concept.BOOKING),
        has_booking_opening=bool(list_between(grid.list_terms(Concept.BOOKING), 0, opening_end)),
        has_event_header=any(
            term.start < subject.end
            for term in grid.list_terms(Concept.EVENT, Concept.EVENT_BRAND, Concept.RESERVATION)
        ),
        has_reservation_subject=is_in_subject(Concept.RESERVATION),
        has_other_subject=is_in_subject(Concept.NOT_A_BOOKING),
        has_other_terms=any(
            Concept.BUTTON not in term.concepts
            for term in list_between(grid.list_terms(Concept.NOT_A_BOOKING), 0, opening_end)
        ),
    )


def is_booking(documents: list[Document], plans: list[ParsedPlan], intent: Intent) -> bool:
    """Tell a booking from an offer, a survey or a receipt that also has dates and places."""
    plan = plans[0]
    if intent.has_other_subject or _is_sent_after_trip(documents[0], plans, intent):
        return False
    if plan.type == "restaurant":
        return _is_table_booking(documents[0], plan, intent)
    # A real confirmation may carry an offer at the top, but then it also has a code.
    has_booking_evidence = (_has_certain_code(plan) and plan.end_date) or (
        plan.confirmation_code and intent.has_booking_subject
    )
    if intent.has_other_terms and not has_booking_evidence:
        return False
    has_attachment = len(documents) > 1
    if plan.type == "activity":
        return _is_event_booking(plan, intent, has_attachment)
    return _has_certain_code(plan) or intent.is_announced or has_attachment


def _has_certain_code(plan: ParsedPlan) -> bool:
    return plan.confirmation_code is not None and "confirmationCode" not in plan.review_fields


def _is_sent_after_trip(document: Document, plans: list[ParsedPlan], intent: Intent) -> bool:
    """Return True for a statement or a review request, which is sent after the trip."""
    last_day = max(filter(None, (plan.end_date or plan.date for plan in plans)))
    is_over = document.reference.is_sent_date and (document.reference.day - last_day).days > 1
    return is_over and (intent.has_other_terms or not _has_certain_code(plans[0]))


def _is_table_booking(document: Document, plan: ParsedPlan, intent: Intent) -> bool:
    if intent.has_reservation_subject:
        return True
    # A food order also has a restaurant and a time, but no party.
    has_party = bool(plan.traveler_count or document.grid.list_terms(Concept.DINING_BRAND))
    is_confirmed = intent.is_announced or plan.confirmation_code is not None
    return has_party and is_confirmed and not intent.has_other_terms


def _is_event_booking(plan: ParsedPlan, intent: Intent, has_attachment: bool) -> bool:
    # A shop order also has a code and a date, but no time and no tickets in its subject.
    if plan.start_time is None and not intent.has_event_header:
        return False
    has_ticket = plan.confirmation_code is not None or has_attachment
    return (
        _has_certain_code(plan)
        or intent.has_booking_subject
        or (intent.is_announced and has_ticket)
    )


def _is_conditional(grid: TextGrid, term: Term) -> bool:
    """Return True for a policy, such as "If your flight is cancelled"."""
    search_start = max(grid.get_segment(term.start).start, term.start - MAX_SENTENCE_LENGTH)
    boundaries = SENTENCE_START_PATTERN.finditer(grid.text, search_start, term.start)
    sentence_start = max((match.end() for match in boundaries), default=search_start)
    conditions = list_between(grid.list_terms(Concept.CONDITION), sentence_start, term.start)
    return bool(conditions or TIME_LIMIT_PATTERN.match(grid.folded, term.end))
