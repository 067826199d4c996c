"""Finds a venue's address and phone number."""

import re
from itertools import takewhile

from waylark.features.email_parsing.details.locations import ends_with_locality
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.cities import find_likely_city, has_major_airport
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.labels import DIGIT_PATTERN, read_text_value
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

# `12 Main Street`, `Rua Augusta 12` and `Hauptstraße 12`, in folded text.
WORDS_AFTER_NUMBER = (
    "street|st|road|rd|avenue|ave|boulevard|blvd|drive|dr|lane|ln|way|row|place|pl|square|sq|parkway"
    "|pkwy|highway|hwy|court|ct|circle|terrace|plaza|broadway|quay|trail|rue|quai|chemin|allee|cours"
)
WORDS_BEFORE_NAME = (
    "rua|avenida|av|avda|calle|carrer|paseo|passeig|plaza|praca|largo|travessa|alameda|via|viale"
    "|piazza|corso|rue"
)
NAME_ENDINGS = (
    r"strase|strasse|str\.|gasse|platz|weg|allee|damm|ufer|straat|gracht|laan|plein|kade|gatan"
    "|vagen|torg|gade|gata"
)
STREET_PATTERN = re.compile(
    rf"\b\d{{1,5}}[a-z]?,? [\w .'-]{{0,40}}?\b(?:{WORDS_AFTER_NUMBER})\b"
    rf"|\b(?:{WORDS_BEFORE_NAME})\b\.? [\w .,'-]{{2,40}}?\d{{1,5}}\b"
    rf"|(?:{NAME_ENDINGS}) \d{{1,4}}"
)
POSTAL_CODE_PATTERN = re.compile(
    r"\b[A-Z]{2},? \d{5}\b"  # United States
    r"|\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z][A-Z\d]\b"  # United Kingdom, Canada
    r"|\b(?<!-)\d{3,5}-\d{3,4}(?![\d-])"  # Portugal, Brazil, Japan
    r"|(?:^|, )(?:\d{4,5}|\d{3} \d\d)(?: [A-Z]{2})?,? [^\W\d_a-z]"  # A number before the city
)
HOUSE_NUMBER_PATTERN = re.compile(r"\d{1,5},? [^\d:#]{4,40}|[^\d:#]{4,40} \d{1,4} ?[a-zA-Z]?,?")
VENUE_PATTERN = re.compile(
    r"[A-Z][\w'&.-]* [\w '&.-]{2,40}, (?P<city>[A-Z][\w .-]{2,25})(?:, [A-Z]{2})?"
)
PHONE_PATTERN = re.compile(r"(?<![\w#-])(?:\+|\(?\d)[\d ().-]{7,20}\d(?!\w)")
TRAILING_PHONE_PATTERN = re.compile(
    r"[ ,|·•-]{0,4}(?:(?:Tel|Phone)[\w.: ]{0,8})?\+[\d ().-]{8,21}$"
)
# A company's own address is in the footer, after its copyright or legal form.
FOOTER_PATTERN = re.compile(
    r"©|copyright|\b(?:inc|llc|ltd|gmbh|b\.v|s\.a|registered|unsubscribe)\b"
)
MAX_FOOTER_MARK_OFFSET = 80
MAX_ADDRESS_LINE_LENGTH = 140
MAX_VENUE_LINE_INDEX = 30
MAX_CONTINUATION_LINES = 3
MAX_CONTINUATION_LENGTH = 50
MAX_PHONE_OFFSET = 250
MAX_LABELLED_PHONE_LENGTH = 28
MIN_PHONE_DIGITS = 9


def find_address(document: Document, start: int) -> Span | None:
    """Return the first address after `start`, with the lines that continue it."""
    first_line = _find_first_line(document, start)
    if first_line is None or first_line.end - first_line.start > MAX_ADDRESS_LINE_LENGTH:
        return None
    next_index = document.grid.get_segment(first_line.start).index + 1
    following = document.grid.segments[next_index : next_index + MAX_CONTINUATION_LINES]
    lines = [first_line, *takewhile(_is_continuation, following)]
    return Span(first_line.start, lines[-1].end)


def format_address(document: Document, address: Span) -> str:
    lines = re.split(r"[\n\t\v]", document.grid.get_text(address))
    return TRAILING_PHONE_PATTERN.sub("", ", ".join(line.strip(" ,") for line in lines))


def find_phone_number(document: Document, address: Span | None) -> str | None:
    """Return the number beside the address, else the first one that has a label."""
    if address:
        for number in _list_numbers(document, Span(address.start, address.end + MAX_PHONE_OFFSET)):
            # Without a label, only its punctuation tells a phone number from a booking number.
            if number.startswith(("+", "(")) or number.count("-") > 1:
                return number
    for label in document.grid.list_terms(Concept.PHONE):
        if numbers := _list_numbers(
            document, Span(label.end, label.end + MAX_LABELLED_PHONE_LENGTH)
        ):
            return numbers[0]
    return None


def _list_numbers(document: Document, region: Span) -> list[str]:
    return [
        match[0]
        for match in PHONE_PATTERN.finditer(document.grid.text, region.start, region.end)
        if sum(map(str.isdigit, match[0])) >= MIN_PHONE_DIGITS
        and not document.has_entity(Span(*match.span()))
    ]


def _find_first_line(document: Document, start: int) -> Span | None:
    grid = document.grid
    labelled = read_text_value(grid, Concept.ADDRESS, start=start)
    lines = list_between(grid.segments, start, len(grid.text))
    street = next((line for line in lines if _is_street_line(document, line)), None)
    if street is None:
        return labelled or next(
            (line for line in lines[:MAX_VENUE_LINE_INDEX] if _is_venue_line(line)), None
        )
    # A labelled value without a comma is more often the venue's name, above its street.
    if labelled and labelled.end <= street.end and "," in grid.get_text(labelled):
        return labelled
    label = find_next(grid.list_terms(Concept.ADDRESS), street.start)
    if label and label.start == street.start:
        return Span(label.end + (2 if grid.text.startswith(": ", label.end) else 1), street.end)
    return street


def _is_venue_line(line: Segment) -> bool:
    """Return True for a place without a street, such as `Usher Hall, Edinburgh`."""
    match = VENUE_PATTERN.fullmatch(line.text)
    city = find_likely_city(match["city"]) if match else None
    return city is not None and has_major_airport(city)


def _is_continuation(line: Segment) -> bool:
    if len(line.text) > MAX_CONTINUATION_LENGTH or line.text.startswith("+") or ":" in line.text:
        return False
    return bool(POSTAL_CODE_PATTERN.search(line.text)) or ends_with_locality(line.text)


def _is_street_line(document: Document, line: Segment) -> bool:
    grid = document.grid
    if (
        len(line.text) > MAX_ADDRESS_LINE_LENGTH
        or not DIGIT_PATTERN.search(line.text)
        or document.has_entity(line)
    ):
        return False
    if list_between(grid.list_terms(Concept.TRAVELERS), line.start, line.end):
        return False
    has_address_form = (
        STREET_PATTERN.search(grid.folded, line.start, line.end)
        or ("," in line.text and POSTAL_CODE_PATTERN.search(line.text))
        or _precedes_postal_line(grid, line)
    )
    footer_start = max(grid.segments[line.index - 1].start, line.start - MAX_FOOTER_MARK_OFFSET)
    return bool(has_address_form) and not FOOTER_PATTERN.search(grid.folded, footer_start, line.end)


def _precedes_postal_line(grid: TextGrid, line: Segment) -> bool:
    """Recognize a street of any name by its house number and the `20099 Hamburg` below it."""
    following = grid.get_segment(line.end + 1).text[:MAX_CONTINUATION_LENGTH]
    return bool(HOUSE_NUMBER_PATTERN.fullmatch(line.text) and POSTAL_CODE_PATTERN.search(following))
