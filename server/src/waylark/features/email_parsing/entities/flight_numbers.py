"""Finds flight numbers: `TP 218`, `EZY2521`, `Delta 4567`, or `Flight 12` beside an airline."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from waylark.core.airlines import find_airline
from waylark.features.email_parsing.entities.airlines import AirlineMention
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.labels import find_label
from waylark.features.email_parsing.text.spans import (
    Span,
    find_nearest,
    find_previous,
    get_start,
    overlaps_any,
)
from waylark.features.email_parsing.text.words import iterate_matches
from waylark.features.email_parsing.vocabulary.concepts import Concept

NUMBER = r"(?P<number>\d{1,4})(?![\w%]|[:.,-]\d|/\d{4}| ?(?i:[ap]m|kg|of \d|x )\b)"
DESIGNATOR_PATTERN = re.compile(
    rf"(?<![\w#.-])(?P<carrier>[A-Z]{{2,3}}|[A-Z]\d|\d[A-Z])(?P<gap>[ \t\v-]?| - ){NUMBER}"
)
DESIGNATOR_START_PATTERN = re.compile("[A-Z0-9][A-Z0-9]+")
NUMBER_AFTER_NAME_PATTERN = re.compile(
    rf"(?:,? (?:inc|ltd|ag)\.?)?(?: \(\w\w\))?[ ,:-]{{0,3}}(?:#|no\.? )?{NUMBER}"
)
NUMBER_AFTER_LABEL_PATTERN = re.compile(rf"(?:\(s\))?[.:]? ?(?:\s?# ?)?{NUMBER}")
BARE_NUMBER_PATTERN = re.compile(r"#? ?\d{2,4}")
# Aircraft types, the passenger rights regulation and carbon dioxide.
LOOKALIKE_PATTERN = re.compile(r"A[23][0-8]\d|B7[0-8]7|B73\d|E1[79]\d|Q400|E[CU] ?261|CO2")
# These codes are also words or parts of addresses, so they need a label or the airline's name.
WORD_CODE_PATTERN = re.compile(
    "AD|AM|AS|AT|BY|CA|DE|ID|IT|KM|LA|LO|MM|ME|MS|NO|NT|OH|OR|PC|PD|PG|SA|SC|TO|VA|WY"
)
# Some airlines print their ICAO designator.
IATA_CODES_BY_ICAO = {
    **{"EZY": "U2", "EJU": "U2", "EZS": "U2", "RYR": "FR", "TOM": "BY", "EXS": "LS", "WZZ": "W6"},
    **{"TRA": "HV", "VLG": "VY", "CFG": "DE", "SWA": "WN", "JBU": "B6", "WJA": "WS", "VOE": "V7"},
}
DESIGNATOR_LABELS = frozenset({Concept.FLIGHT, Concept.SEAT, Concept.CONFIRMATION_CODE})
MAX_LABEL_GAP = 3
MAX_AIRLINE_DISTANCE = 60

FlightKey = tuple[str | None, str]


@dataclass(slots=True, eq=False)
class FlightMention(Span):
    carrier_code: str | None
    number: str
    is_certain: bool
    """True when a label or the airline's name shows that this is a flight number."""

    @property
    def key(self) -> FlightKey:
        return self.carrier_code, self.number

    @property
    def has_known_carrier(self) -> bool:
        return find_airline(self.carrier_code or "") is not None


def find_flight_mentions(
    grid: TextGrid, airlines: Sequence[AirlineMention], excluded: Sequence[Span]
) -> list[FlightMention]:
    """Return the flights outside the `excluded` spans, by the numbers that they were sold under."""
    designators = list(_find_designators(grid, airlines))
    sellers = [airline for airline in airlines if not _follows_operated_by(grid, airline)]
    candidates = [
        *designators,
        *_find_named_flights(grid, airlines),
        *_find_labelled_flights(grid, sellers, designators),
    ]
    mentions: list[FlightMention] = []
    for mention in sorted(candidates, key=get_start):
        if not any(
            overlaps_any(spans, mention.start, mention.end) for spans in (mentions, excluded)
        ):
            mentions.append(mention)
    return [mention for mention in mentions if not _follows_operated_by(grid, mention)] or mentions


def _find_designators(
    grid: TextGrid, airlines: Sequence[AirlineMention]
) -> Iterator[FlightMention]:
    named_codes = {mention.airline.code for mention in airlines}
    starts = (match.start() for match in DESIGNATOR_START_PATTERN.finditer(grid.text))
    for match in iterate_matches(DESIGNATOR_PATTERN, grid.text, starts):
        carrier = IATA_CODES_BY_ICAO.get(match["carrier"], match["carrier"])
        number = match["number"].lstrip("0")
        if len(carrier) > 2 or not number or LOOKALIKE_PATTERN.fullmatch(match[0]):
            continue
        labels = _read_adjacent_labels(grid, Span(*match.span()))
        is_labelled = Concept.FLIGHT in labels
        # A gate or a postcode, such as B61 or W6 7, looks like a flight of a carrier with a digit.
        is_gate = not carrier.isalpha() and len(match["number"]) == 1
        if (labels or is_gate) and not (is_labelled and (match["gap"] or not is_gate)):
            continue
        is_certain = is_labelled or (carrier in named_codes and match["gap"] != "\t")
        if is_certain or _resembles_flight(carrier, match):
            yield FlightMention(*match.span(), carrier, number, is_certain)


def _resembles_flight(carrier: str, match: re.Match[str]) -> bool:
    if WORD_CODE_PATTERN.fullmatch(carrier):
        return False
    if find_airline(carrier):
        return len(match["number"]) >= (2 if carrier.isalpha() else 3)
    return len(match["number"]) >= 3 and match["gap"] in ("", " ")


def _read_adjacent_labels(grid: TextGrid, span: Span) -> frozenset[Concept]:
    label = find_label(grid, span, DESIGNATOR_LABELS)
    if label is None:
        return frozenset()
    is_distant = grid.is_same_line(label, span) and span.start - label.end > MAX_LABEL_GAP
    return frozenset() if is_distant else label.concepts


def _find_named_flights(
    grid: TextGrid, airlines: Sequence[AirlineMention]
) -> Iterator[FlightMention]:
    for mention in airlines:
        match = NUMBER_AFTER_NAME_PATTERN.match(grid.folded, mention.end)
        number = match["number"].lstrip("0") if match else ""
        is_copyright = "©" in grid.text[max(mention.start - 20, 0) : mention.start]
        if match and number and not is_copyright:
            is_certain = len(number) > 1
            yield FlightMention(
                mention.start, match.end(), mention.airline.code, number, is_certain
            )


def _find_labelled_flights(
    grid: TextGrid, airlines: Sequence[AirlineMention], designators: list[FlightMention]
) -> Iterator[FlightMention]:
    """Give each bare number the carrier of the airline beside it, else of the first one named."""
    carriers_by_number = {mention.number: mention.carrier_code for mention in designators}
    for span in _find_labelled_numbers(grid):
        number = grid.get_text(span).lstrip("# 0")
        airline = find_nearest(airlines, span.start)
        if airline and grid.measure_distance(airline, span) > MAX_AIRLINE_DISTANCE:
            airline = airlines[0]
        carrier = carriers_by_number.get(number) or (airline.airline.code if airline else None)
        if number:
            yield FlightMention(span.start, span.end, carrier, number, is_certain=True)


def _find_labelled_numbers(grid: TextGrid) -> Iterator[Span]:
    for label in grid.list_terms(Concept.FLIGHT):
        match = NUMBER_AFTER_LABEL_PATTERN.match(grid.folded, label.end)
        # `Flight 1` and `Flight 2` number the legs.
        if match and (len(match["number"]) > 1 or "#" in grid.text[label.start : match.end()]):
            yield Span(*match.span("number"))
    for line in grid.segments:
        if BARE_NUMBER_PATTERN.fullmatch(line.text) and find_label(grid, line, {Concept.FLIGHT}):
            yield line


def _follows_operated_by(grid: TextGrid, mention: Span) -> bool:
    term = find_previous(grid.list_terms(Concept.OPERATED_BY), mention.start)
    if term is None or mention.start - term.end > MAX_AIRLINE_DISTANCE:
        return False
    label_line, line = grid.get_segment(term.start), grid.get_segment(mention.start)
    is_next_cell = line.row == label_line.row and line.index == label_line.index + 1
    return line is label_line or (is_next_cell and label_line.text.endswith(":"))
