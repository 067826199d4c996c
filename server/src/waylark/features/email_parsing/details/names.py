"""Finds the name of a hotel, restaurant or event, and of the company that sold the booking."""

import re
from collections import Counter
from collections.abc import Iterator
from email.utils import parseaddr

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.flight_numbers import find_airline_mentions
from waylark.features.email_parsing.text.labels import read_text_value
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import BRAND_CONCEPTS, Concept
from waylark.features.email_parsing.vocabulary.tables import get_brand_name

SENTENCE_CONCEPTS = frozenset(
    {Concept.BOOKING, Concept.CONFIRMATION_CODE, Concept.GENERIC_CODE, Concept.NAME_PREFIX}
    | {
        Concept.NAME_SUFFIX,
        Concept.CHECK_IN,
        Concept.CHECK_OUT,
        Concept.TOTAL,
        Concept.GRAND_TOTAL,
        Concept.PHONE,
    }
)
NAME_END_PATTERN = re.compile(r" [|(#–-]|[!,]| on \w{3}|(?<=\w{3})\.(?: |$)| No\.| for \d")
GREETING_PATTERN = re.compile(
    r"^(?:dear|hi|hello|hey|hallo|bonjour|hola|ola|ciao|hej|thanks?|mr|mrs|ms|your|you|we)\b| team$"
)
CODE_PATTERN = re.compile(r"#?[A-Z0-9_-]{6,30}")
SENDER_NOISE_PATTERN = re.compile(
    r"\b(?:no-?reply|reservations?|bookings?|confirmations?|customer (?:services?|care)|team|via .*)\b",
    re.IGNORECASE,
)
MAX_NAME_LENGTH = 90
MAX_SEARCHED_LINES = 120
MAX_SUBJECT_LENGTH = 200


def find_venue_name(
    document: Document, address: Span | None, is_lodging: bool, start: int
) -> str | None:
    """Return the name that the most independent clues agree on."""
    scores: Counter[str] = Counter()
    for clue in dict.fromkeys(_iterate_clues(document, address, is_lodging, start)):
        name, weight = clue
        scores[name] += weight
    return scores.most_common(1)[0][0] if scores else None


def find_provider(document: Document) -> str | None:
    """Return the seller: the brand or the name in the sender, else a brand in the text."""
    grid, sender = document.grid, document.sender
    display_name, address = parseaddr(sender.text)
    brands = [
        *(
            (term.start, get_brand_name(grid.get_text(term)))
            for term in grid.list_terms(*BRAND_CONCEPTS)
        ),
        *((mention.start, mention.airline.name) for mention in find_airline_mentions(grid)),
    ]
    domain = re.sub(r"[^a-z0-9]", "", address.partition("@")[2].lower())
    for start, name in sorted(brands):
        if start < sender.end or re.sub(r"[^a-z0-9]", "", name.lower()) in domain:
            return name
    if name := " ".join(SENDER_NOISE_PATTERN.sub("", display_name).split()).strip(" -|,"):
        return name[:MAX_NAME_LENGTH]
    return next((name for start, name in sorted(brands) if start < document.body.start + 400), None)


def find_brand(document: Document, concept: Concept) -> str | None:
    """Return the most often printed brand of one kind."""
    grid = document.grid
    printed_names = (grid.get_text(term) for term in grid.list_terms(concept))
    counts = Counter(get_brand_name(name) for name in printed_names if not name.islower())
    return counts.most_common(1)[0][0] if counts else None


def _iterate_clues(
    document: Document, address: Span | None, is_lodging: bool, start: int
) -> Iterator[tuple[str, float]]:
    grid = document.grid
    labelled = read_text_value(grid, Concept.NAME_LABEL, start=start)
    if labelled and _is_name(document, labelled):
        yield grid.get_text(labelled), 3.5
    for prefix in grid.list_terms(Concept.NAME_PREFIX):
        name = _read_introduced_name(document, prefix)
        if name and _is_name(document, name):
            yield grid.get_text(name), 3 if prefix.start < document.body.start else 2
    lines = [
        line
        for line in list_between(grid.segments, start, len(grid.text))[:MAX_SEARCHED_LINES]
        if _is_name(document, line) and not (address and address.start <= line.start < address.end)
    ]
    lodging_terms = grid.list_terms(Concept.PROPERTY_KIND, Concept.HOTEL_BRAND)
    subject = grid.folded[document.subject.start : document.subject.end][:MAX_SUBJECT_LENGTH]
    for line in lines:
        if len(line.text) > 5 and grid.folded[line.start : line.end] in subject:
            yield line.text, 2 + len(line.text) / 100
        if is_lodging and " " in line.text and list_between(lodging_terms, line.start, line.end):
            yield line.text, 1.4
        if address and line.end + 1 == grid.get_segment(address.start).start:
            yield line.text, 2.1 if is_lodging else 1.2
    if lines:
        yield lines[0].text, 0.5
    sender_name = parseaddr(document.sender.text)[0]
    has_brand = list_between(grid.list_terms(*BRAND_CONCEPTS), 0, document.sender.end)
    if sender_name and not has_brand:
        yield sender_name[:MAX_NAME_LENGTH], 1


def _read_introduced_name(document: Document, prefix: Span) -> Span | None:
    """Read the name in "Your reservation at ... is confirmed"."""
    grid = document.grid
    start = prefix.end + (2 if grid.text.startswith(": ", prefix.end) else 1)
    end = min(grid.get_segment(prefix.start).end, start + MAX_NAME_LENGTH + 1)
    if punctuation := NAME_END_PATTERN.search(grid.text, start, end):
        end = punctuation.start()
    for spans in (grid.list_terms(Concept.NAME_SUFFIX), document.dates):
        if (stop := find_next(spans, start)) and stop.start < end:
            end = stop.start - 1
    return Span(start, end) if end > start else None


def _is_name(document: Document, span: Span) -> bool:
    grid = document.grid
    text = grid.get_text(span)
    if not 2 < len(text) <= MAX_NAME_LENGTH or "@" in text or text.endswith((".", ":", ",", "?")):
        return False
    terms = list_between(grid.terms, span.start, span.end)
    words = text.split()
    is_sentence = sum(word.islower() and len(word) > 3 for word in words) > max(len(words) * 0.7, 2)
    is_seller = any(
        term.concepts & BRAND_CONCEPTS and term.end - term.start == len(text) for term in terms
    )
    is_generic = sum(term.end - term.start + 1 for term in terms) >= len(text) and not any(
        Concept.HOTEL_BRAND in term.concepts for term in terms
    )
    return not (
        is_sentence
        or is_seller
        or is_generic
        or (text.islower() or sum(map(str.isalpha, text)) < len(text) / 2)
        or GREETING_PATTERN.search(grid.folded[span.start : span.end])
        or CODE_PATTERN.fullmatch(text)
        or any(term.concepts & SENTENCE_CONCEPTS for term in terms)
        or any(
            list_between(spans, span.start, span.end)
            for spans in (document.dates, document.times, document.prices)
        )
    )
