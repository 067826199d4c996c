"""Recognizes a title with a date and no code, which is either a booking or an advertisement."""

import re

from waylark.features.email_parsing.details.attributes import match_count_before
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import SCHEDULE_LABELS, DateToken
from waylark.features.email_parsing.text.labels import is_field_label
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

OTHER_PLAN_LABELS = SCHEDULE_LABELS - {Concept.EVENT_START}
MAX_TRAILING_LINES = 5
# The lines above a title that may introduce it, as "You may also like" does.
MAX_LEADING_LINES = 2
# Such a heading may also introduce a list of several offers.
MAX_OFFER_HEADING_DISTANCE = 600
STARTING_PRICE_PATTERN = re.compile(r"\b(?:from|ab|des|desde|a partir de|da|vanaf|fran) \Z")


def find_listing(document: Document, start: int, date: DateToken) -> Span | None:
    """Return the text from `start` to the lines below `date`, unless it is a leg or a stay."""
    grid = document.grid
    if date.is_bare_day or date.labels & OTHER_PLAN_LABELS:
        return None
    last_index = min(
        grid.get_segment(date.start).index + MAX_TRAILING_LINES, len(grid.segments) - 1
    )
    next_date = find_next(document.schedule_dates, date.end)
    end = min(grid.segments[last_index].end, next_date.start if next_date else len(grid.text))
    date_line_end = grid.get_segment(date.end - 1).end
    return None if list_between(document.flights, start, date_line_end) else Span(start, end)


def has_event_term(document: Document, span: Span) -> bool:
    """Return True for a word such as "tour", or a label such as "Activity:"."""
    grid = document.grid
    return any(
        term.concepts.isdisjoint({Concept.WEAK_EVIDENCE, Concept.BOOKING})
        or (Concept.NAME_LABEL in term.concepts and is_field_label(grid, term))
        for term in list_between(grid.list_terms(Concept.EVENT), span.start, span.end)
    )


def has_booking_term(document: Document, listing: Span) -> bool:
    """Return True when `listing` mentions travelers, or has words such as "is confirmed"."""
    terms = document.grid.list_terms(Concept.TRAVELERS, Concept.BOOKING, Concept.NAME_SUFFIX)
    return bool(list_between(terms, listing.start, listing.end))


def is_advertisement(document: Document, listing: Span) -> bool:
    """Return True when nothing in `listing` suggests a booking, and something suggests an offer."""
    grid = document.grid
    first_line = grid.segments[max(grid.get_segment(listing.start).index - MAX_LEADING_LINES, 0)]
    region = Span(first_line.start, listing.end)
    return _has_offer_term(document, region) and not has_booking_term(document, listing)


def is_booked(document: Document, listing: Span) -> bool:
    """Return True when `listing` states its party size, and nothing near it suggests an offer."""
    region = Span(listing.start - MAX_OFFER_HEADING_DISTANCE, listing.end)
    return _has_party_size(document, listing) and not _has_offer_term(document, region)


def _has_party_size(document: Document, listing: Span) -> bool:
    """Accept `2 adults` and `Guests: 2` as a line, but not `groups of up to 8 people`."""
    grid = document.grid
    for term in list_between(grid.list_terms(Concept.TRAVELERS), listing.start, listing.end):
        count = match_count_before(grid, term)
        if is_field_label(grid, term) or (
            count and count.start() == grid.get_segment(term.start).start
        ):
            return True
    return False


def _has_offer_term(document: Document, region: Span) -> bool:
    """Return True for a phrase such as "Book now", or a price such as "from $29"."""
    grid = document.grid
    return bool(list_between(grid.list_terms(Concept.OFFER), region.start, region.end)) or any(
        STARTING_PRICE_PATTERN.search(grid.folded, max(price.start - 12, 0), price.start)
        for price in list_between(document.prices, region.start, region.end)
    )
