"""Finds a venue's address and phone number."""

import re

from waylark.features.email_parsing.details.locations import ends_with_locality
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.labels import is_label, read_text_value
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

STREET_PATTERN = re.compile(
    r"\b\d{1,5}[a-z]?,? [\w .'-]{0,40}?\b(?:street|st|road|rd|avenue|ave|boulevard|blvd|drive|dr|lane|ln|way|row"
    r"|place|pl|square|sq|parkway|pkwy|highway|hwy|court|ct|circle|terrace|plaza|broadway|quay|trail"
    r"|rue|quai|chemin|allee|cours|chome)\b"
    r"|\b(?:rua|avenida|av|avda|calle|carrer|paseo|passeig|plaza|praca|largo|travessa|alameda|via|viale"
    r"|piazza|corso|rue|gran via)\b\.? [\w .,'-]{2,40}?\d{1,5}\b"
    r"|(?:strase|strasse|str\.|gasse|platz|weg|allee|damm|ufer|ring|straat|gracht|laan|plein|kade|gatan|vagen|torg|gade|gata|plan) \d{1,4}"
)
POSTAL_CODE_PATTERN = re.compile(
    r"\b(?:[A-Z]{2},? \d{5}|[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]\d[A-Z] \d[A-Z]\d|\d{3,5}-\d{3,4}(?![\d-]))\b"
    r"|(?:^|, )(?:\d{4,5}|\d{3} \d\d)(?: [A-Z]{2})?,? [^\W\d_a-z]"
)
HOUSE_NUMBER_PATTERN = re.compile(r"\d{1,5},? [^\d:#]{4,40}|[^\d:#]{4,40} \d{1,4} ?[a-zA-Z]?,?")
PHONE_PATTERN = re.compile(r"(?<![\w#-])(?:\+|\(?\d)[\d ().-]{7,20}\d(?!\w)")
MAX_ADDRESS_LINE_LENGTH = 140
MAX_CONTINUATION_LINES = 3
MAX_CONTINUATION_LENGTH = 50
PHONE_SEARCH_LENGTH = 250
# A company's own address is in the footer, after its copyright or legal form.
FOOTER_PATTERN = re.compile(
    r"©|copyright|\b(?:inc|llc|ltd|gmbh|b\.v|s\.a|registered|unsubscribe)\b"
)


def find_address(document: Document, start: int) -> Span | None:
    """Return the first street address after `start`, with the lines that continue it."""
    grid = document.grid
    labelled = read_text_value(grid, Concept.ADDRESS, start=start)
    candidates = list_between(grid.segments, start, len(grid.text))
    first = next((line for line in candidates if _is_address_line(document, line)), None)
    is_labelled_address = (
        labelled and "," in grid.get_text(labelled) and (first is None or first.end >= labelled.end)
    )
    if labelled and (is_labelled_address or first is None or first.end == labelled.end):
        first, address_start = grid.get_segment(labelled.start), labelled.start
    elif first:
        label = find_next(grid.list_terms(Concept.ADDRESS), first.start)
        address_start = label.end + 1 if label and label.start == first.start else first.start
    else:
        return None
    end = first.end
    for line in grid.segments[first.index + 1 : first.index + 1 + MAX_CONTINUATION_LINES]:
        is_locality = POSTAL_CODE_PATTERN.search(line.text) or ends_with_locality(line.text)
        is_other_value = line.text.startswith("+") or ":" in line.text
        if len(line.text) > MAX_CONTINUATION_LENGTH or not is_locality or is_other_value:
            break
        end = line.end
    return Span(address_start, end) if end - address_start <= 2 * MAX_ADDRESS_LINE_LENGTH else None


def format_address(document: Document, address: Span) -> str:
    lines = re.split(r"[\n\t\v]", document.grid.get_text(address))
    return re.sub(
        r"[ ,|·•-]{0,4}(?:(?:Tel|Phone)\w{0,5}[.:]{0,2} ?)?\+\d[\d ().-]{7,20}$",
        "",
        ", ".join(line.strip(" ,") for line in lines),
    )


def find_phone_number(document: Document, address: Span | None) -> str | None:
    """Return the number beside the address, else the first one that has a label."""
    grid = document.grid
    regions = [Span(label.end, label.end + 28) for label in grid.list_terms(Concept.PHONE)]
    if address:
        regions.insert(0, Span(address.start, address.end + PHONE_SEARCH_LENGTH))
    for region in regions:
        for match in PHONE_PATTERN.finditer(grid.text, region.start, region.end):
            has_phone_form = (
                match[0].startswith(("+", "("))
                or match[0].count("-") > 1
                or region is not regions[0]
                or not address
            )
            is_date = list_between(document.dates, match.start() - 6, match.end())
            if has_phone_form and not is_date and sum(map(str.isdigit, match[0])) >= 9:
                return match[0]
    return None


def _precedes_postal_line(grid: TextGrid, line: Segment) -> bool:
    """Recognize a street of any name by its house number and the `20099 Hamburg` below it."""
    following = grid.get_segment(line.end + 1)
    is_postal_line = len(following.text) <= MAX_CONTINUATION_LENGTH and POSTAL_CODE_PATTERN.search(
        following.text
    )
    return bool(is_postal_line and HOUSE_NUMBER_PATTERN.fullmatch(line.text))


def _is_address_line(document: Document, line: Segment) -> bool:
    grid = document.grid
    if len(line.text) > MAX_ADDRESS_LINE_LENGTH or is_label(grid, line):
        return False
    has_street = STREET_PATTERN.search(grid.folded, line.start, line.end)
    has_postal_code = "," in line.text and POSTAL_CODE_PATTERN.search(line.text)
    if not has_street and not has_postal_code and not _precedes_postal_line(grid, line):
        return False
    entities = (document.dates, document.times, document.prices)
    has_schedule = any(list_between(spans, line.start, line.end) for spans in entities)
    previous = grid.segments[line.index - 1]
    return not has_schedule and not FOOTER_PATTERN.search(
        grid.folded, max(previous.start, line.start - 80), line.end
    )
