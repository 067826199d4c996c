"""Finds the name of a hotel, restaurant or event."""

import re
from collections import defaultdict
from collections.abc import Iterator
from email.utils import parseaddr

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.result import ParsedPlan
from waylark.features.email_parsing.text.labels import read_text_value
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import BRAND_CONCEPTS, Concept

SENTENCE_CONCEPTS = frozenset(
    {Concept.BOOKING, Concept.CONFIRMATION_CODE, Concept.GENERIC_CODE, Concept.NAME_PREFIX}
    | {Concept.NAME_SUFFIX, Concept.CHECK_IN, Concept.CHECK_OUT, Concept.TOTAL}
    | {Concept.GRAND_TOTAL, Concept.PHONE}
)
NAME_END_PATTERN = re.compile(r" [|(#–-]|[!,]| on \w{3}|(?<=\w{3})\.(?: |$)| No\.| for \d")
NOT_A_NAME_PATTERN = re.compile(
    r"@|[.:,?]$|^#?(?=\D*\d)[A-Z0-9_-]{6,30}$"
    r"|(?i:^(?:dear|hi|hello|hey|hallo|bonjour|hola|olá|ciao|hej|thanks?|mrs?|ms|your?|we)\b)"
    r"|(?i: team$)"
)
MAX_NAME_LENGTH = 90
MIN_REPEATED_LENGTH = 6
MAX_SEARCHED_LINES = 120

LABEL_WEIGHT = 3.5
SUBJECT_SENTENCE_WEIGHT = 3
ABOVE_LODGING_ADDRESS_WEIGHT = 2.1
SENTENCE_WEIGHT = 2
REPEATED_LINE_WEIGHT = 2
LODGING_WORD_WEIGHT = 1.4
ABOVE_ADDRESS_WEIGHT = 1.2
SENDER_WEIGHT = 1
FIRST_LINE_WEIGHT = 0.5


def find_venue_name(
    document: Document, plan: ParsedPlan, address: Span | None, start: int
) -> str | None:
    """Return the name that the most independent signals agree on."""
    scores: defaultdict[str, float] = defaultdict(float)
    for name, weight in dict.fromkeys(
        _iterate_candidates(document, address, plan.type == "hotel", start)
    ):
        if name != plan.confirmation_code:
            scores[name] += weight
    return max(scores, key=lambda name: scores[name], default=None)


def _iterate_candidates(
    document: Document, address: Span | None, is_lodging: bool, start: int
) -> Iterator[tuple[str, float]]:
    """Yield each candidate name with the weight of one signal for it."""
    grid = document.grid
    labelled = read_text_value(grid, Concept.NAME_LABEL, start=start)
    if labelled and is_name(document, labelled):
        yield grid.get_text(labelled), LABEL_WEIGHT
    for prefix in grid.list_terms(Concept.NAME_PREFIX)[:MAX_SEARCHED_LINES]:
        name = _read_introduced_name(document, prefix)
        if name and is_name(document, name):
            is_subject = prefix.start < document.body.start
            yield grid.get_text(name), SUBJECT_SENTENCE_WEIGHT if is_subject else SENTENCE_WEIGHT
            if is_lodging and list_between(
                grid.list_terms(Concept.PROPERTY_KIND), name.start, name.end
            ):
                yield grid.get_text(name), LODGING_WORD_WEIGHT
    yield from _iterate_line_candidates(document, address, is_lodging, start)
    sender_name = parseaddr(document.sender.text)[0]
    if sender_name and not list_between(grid.list_terms(*BRAND_CONCEPTS), 0, document.sender.end):
        yield sender_name[:MAX_NAME_LENGTH], SENDER_WEIGHT


def _iterate_line_candidates(
    document: Document, address: Span | None, is_lodging: bool, start: int
) -> Iterator[tuple[str, float]]:
    grid = document.grid
    lines = [
        line
        for line in list_between(grid.segments, start, len(grid.text))[:MAX_SEARCHED_LINES]
        if is_name(document, line) and not (address and address.start < line.end <= address.end)
    ]
    lodging_terms = (
        grid.list_terms(Concept.PROPERTY_KIND, Concept.HOTEL_BRAND) if is_lodging else []
    )
    subject = grid.folded[document.subject.start : document.subject.end]
    for line in lines:
        if len(line.text) >= MIN_REPEATED_LENGTH and grid.folded[line.start : line.end] in subject:
            # Of two lines that the subject repeats, the longer is the whole name.
            yield line.text, REPEATED_LINE_WEIGHT + len(line.text) / 100
        if " " in line.text and list_between(lodging_terms, line.start, line.end):
            yield line.text, LODGING_WORD_WEIGHT
        if address and line.end + 1 == grid.get_segment(address.start).start:
            # Above an event's address is its venue, which is not the name of the event.
            yield line.text, ABOVE_LODGING_ADDRESS_WEIGHT if is_lodging else ABOVE_ADDRESS_WEIGHT
    if lines:
        yield lines[0].text, FIRST_LINE_WEIGHT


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


def is_name(document: Document, span: Span) -> bool:
    grid = document.grid
    text = grid.get_text(span)
    if not 2 < len(text) <= MAX_NAME_LENGTH or text.islower() or NOT_A_NAME_PATTERN.search(text):
        return False
    terms = list_between(grid.terms, span.start, span.end)
    if any(
        term.concepts & SENTENCE_CONCEPTS or grid.text.startswith(":", term.end) for term in terms
    ):
        return False
    words = text.split()
    is_sentence = sum(word.islower() and len(word) > 3 for word in words) > max(len(words) * 0.7, 2)
    is_mostly_letters = sum(map(str.isalpha, text)) >= len(text) / 2
    # "Holiday Inn Airport" is a name made of vocabulary; "Airbnb" and "Room details" are not.
    is_vocabulary = sum(term.end - term.start + 1 for term in terms) >= len(text)
    is_branded = len(terms) > 1 and any(Concept.HOTEL_BRAND in term.concepts for term in terms)
    return (
        is_mostly_letters
        and not is_sentence
        and not document.has_entity(span)
        and (is_branded or not is_vocabulary)
    )
