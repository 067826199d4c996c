"""Decides what a message is for: a booking, a change, a cancellation or something else."""

import re
from dataclasses import dataclass
from datetime import timedelta

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.grid import Term, TextGrid
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

# A message states its purpose at the top; further down are the terms and conditions.
OPENING_LENGTH = 900
MAX_SENTENCE_LENGTH = 160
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
        has_other_terms=bool(list_between(grid.list_terms(Concept.NOT_A_BOOKING), 0, opening_end)),
    )


def is_booking(documents: list[Document], plans: list[ParsedPlan], intent: Intent) -> bool:
    """Tell a booking from an offer, a survey or a receipt that also has dates and places."""
    reference, plan = documents[0].reference, plans[0]
    last_day = max(filter(None, (plan.end_date or plan.date for plan in plans)))
    is_over = reference.is_sent_date and last_day < reference.day - timedelta(days=1)
    has_code = bool(plan.confirmation_code)
    has_certain_code = has_code and "confirmationCode" not in plan.review_fields
    if intent.has_other_subject or (is_over and (intent.has_other_terms or not has_certain_code)):
        return False
    if intent.has_other_terms and not (
        has_certain_code and (plan.end_date or intent.has_booking_subject)
    ):
        return plan.type == "restaurant" and intent.has_reservation_subject
    is_announced = intent.has_booking_opening or intent.is_cancellation or intent.is_change
    has_attachment = len(documents) > 1
    if plan.type == "restaurant":
        # A food order also has a restaurant and a time, but no party.
        has_platform = bool(documents[0].grid.list_terms(Concept.DINING_BRAND))
        has_party = bool(plan.traveler_count) or has_platform or intent.has_reservation_subject
        return has_party and (is_announced or has_code or intent.has_reservation_subject)
    if plan.type == "activity":
        if plan.start_time is None and not intent.has_event_header:
            return False
        return (
            has_certain_code
            or intent.has_booking_subject
            or (is_announced and (has_code or has_attachment))
        )
    return has_certain_code or is_announced or has_attachment


def _is_conditional(grid: TextGrid, term: Term) -> bool:
    """Return True for a policy, such as "If your flight is cancelled"."""
    search_start = max(grid.get_segment(term.start).start, term.start - MAX_SENTENCE_LENGTH)
    boundaries = SENTENCE_START_PATTERN.finditer(grid.text, search_start, term.start)
    sentence_start = max((match.end() for match in boundaries), default=search_start)
    is_followed_by_limit = grid.folded.startswith(
        (" within", " after", " before", " less", " up to", " free", " by ", "?"), term.end
    ) and not grid.folded.startswith((" by the ", " by you"), term.end)
    conditions = list_between(grid.list_terms(Concept.CONDITION), sentence_start, term.start)
    return is_followed_by_limit or bool(conditions)
