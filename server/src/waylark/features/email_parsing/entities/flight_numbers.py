"""Finds flight numbers: `TP 218`, `EZY2521`, `Delta 4567`, or `Flight 12` beside an airline."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache

from waylark.core.airlines import Airline, find_airline, list_airlines
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.labels import find_label
from waylark.features.email_parsing.text.phrases import PhraseIndex
from waylark.features.email_parsing.text.spans import (
    Span,
    find_nearest,
    find_previous,
    get_start,
    overlaps_any,
)
from waylark.features.email_parsing.vocabulary.concepts import Concept

NUMBER = r"(?P<number>\d{1,4})(?![\w%]|[:.,/-]\d| ?(?:[AP]M|kg|KG|of \d|x )\b)"
DESIGNATOR_PATTERN = re.compile(
    rf"(?<![\w#/.-])(?P<carrier>[A-Z]{{2,3}}|[A-Z]\d|\d[A-Z])(?P<gap>[ \t\v-]?| - ){NUMBER}"
)
NUMBER_AFTER_NAME_PATTERN = re.compile(
    rf"(?:,? (?:inc|ltd|ag)\.?)?(?: \(\w\w\))?[ ,:-]{{0,3}}(?:#|no\.? )?{NUMBER}"
)
NUMBER_AFTER_LABEL_PATTERN = re.compile(rf"(?:\(s\))?[.:]? ?\s?#? ?{NUMBER}")
BARE_NUMBER_PATTERN = re.compile(r"#? ?(\d{2,4})")
AIRCRAFT_PATTERN = re.compile(r"A[23][0-8]\d|B7[0-8]7|B73\d|E1[79]\d|Q400|E[CU] ?261|CO2")
# Some airlines print their ICAO designator.
IATA_CODES_BY_ICAO = {
    **{"EZY": "U2", "EJU": "U2", "EZS": "U2", "RYR": "FR", "TOM": "BY", "EXS": "LS", "WZZ": "W6"},
    **{"TRA": "HV", "VLG": "VY", "CFG": "DE", "SWA": "WN", "JBU": "B6", "WJA": "WS", "VOE": "V7"},
}
# These codes are also words or parts of addresses, so they need a label or the airline's name.
WORD_CODES = frozenset(
    "AD AM AS AT BY CA DE ID IT KM LA LO MM ME MS NO NT OH OR PC PD PG SA SC TO VA WY".split()
)
MAX_CODESHARE_DISTANCE = 60


@dataclass(frozen=True, slots=True)
class AirlineMention(Span):
    airline: Airline


@dataclass(frozen=True, slots=True)
class FlightMention(Span):
    carrier_code: str | None
    number: str
    is_certain: bool
    """True when a label or the airline's name shows that this is a flight number."""

    @property
    def key(self) -> tuple[str | None, str]:
        return self.carrier_code, self.number

    @property
    def is_known(self) -> bool:
        return find_airline(self.carrier_code or "") is not None


def find_airline_mentions(grid: TextGrid) -> list[AirlineMention]:
    return [
        AirlineMention(start, end, airlines[0])
        for start, end, airlines in _load_airline_names().match_phrases(grid.words)
        if grid.text[start].isupper()
        or len(airlines[0].name) > 5
        and start < grid.segments[0].end
        or grid.text[start:end] == airlines[0].name
        if not grid.folded.startswith((" states", " kingdom", " arab", " express c"), end)
    ]


def find_flight_mentions(document: Document) -> list[FlightMention]:
    grid = document.grid
    airlines = find_airline_mentions(grid)
    designators = list(_find_designators(grid, airlines))
    carriers_by_number = {mention.number: mention.carrier_code for mention in designators}
    sellers = [airline for airline in airlines if not _is_operating_carrier(grid, airline)]
    candidates = [
        *designators,
        *_find_named_flights(grid, airlines),
        *_find_labelled_numbers(grid, sellers, carriers_by_number),
    ]
    mentions: list[FlightMention] = []
    for mention in sorted(candidates, key=get_start):
        other_entities = (mentions, document.dates, document.prices)
        is_taken = any(overlaps_any(spans, mention.start, mention.end) for spans in other_entities)
        if mention.start >= document.body.start and not is_taken:
            mentions.append(mention)
    marketed = [mention for mention in mentions if not _is_operating_carrier(grid, mention)]
    return marketed or mentions


def _find_designators(grid: TextGrid, airlines: list[AirlineMention]) -> Iterator[FlightMention]:
    named_codes = {mention.airline.code for mention in airlines}
    for match in DESIGNATOR_PATTERN.finditer(grid.text):
        carrier = IATA_CODES_BY_ICAO.get(match["carrier"], match["carrier"])
        number = match["number"].lstrip("0")
        if len(carrier) > 2 or not number or AIRCRAFT_PATTERN.fullmatch(match[0]):
            continue
        span = Span(*match.span())
        label = find_label(grid, span, {Concept.FLIGHT, Concept.SEAT, Concept.CONFIRMATION_CODE})
        is_adjacent = label and (
            grid.get_segment(label.start) is not grid.get_segment(span.start)
            or span.start - label.end <= 3
        )
        if label and is_adjacent and Concept.FLIGHT not in label.concepts:
            continue
        has_digit = not carrier.isalpha()
        # A gate or a postcode, such as B61 or W6 7, looks like a flight of a carrier with a digit.
        if has_digit and len(match["number"]) < 2 and not (is_adjacent and match["gap"]):
            continue
        is_named = carrier in named_codes and match["gap"] != "\t" or bool(is_adjacent)
        is_known = find_airline(carrier) is not None and carrier not in WORD_CODES
        if is_named or (is_known and len(match["number"]) > 1 + has_digit):
            yield FlightMention(span.start, span.end, carrier, number, is_certain=is_named)
        elif len(number) > 2 and carrier not in WORD_CODES and match["gap"] in ("", " "):
            yield FlightMention(span.start, span.end, carrier, number, is_certain=False)


def _find_named_flights(grid: TextGrid, airlines: list[AirlineMention]) -> Iterator[FlightMention]:
    for mention in airlines:
        match = NUMBER_AFTER_NAME_PATTERN.match(grid.folded, mention.end)
        is_copyright = "©" in grid.get_segment(mention.start).text
        if match and not is_copyright and int(match["number"]):
            number = match["number"].lstrip("0")
            is_certain = len(number) > 1
            yield FlightMention(
                mention.start, match.end(), mention.airline.code, number, is_certain
            )


def _find_labelled_numbers(
    grid: TextGrid, airlines: Sequence[AirlineMention], carriers_by_number: dict[str, str | None]
) -> Iterator[FlightMention]:
    labels = grid.list_terms(Concept.FLIGHT)
    spans = [
        Span(*match.span("number"))
        for label in labels
        if (match := NUMBER_AFTER_LABEL_PATTERN.match(grid.folded, label.end))
        # `Flight 1` and `Flight 2` number the legs.
        if len(match["number"]) > 1 or "#" in grid.text[label.start : match.end()]
        if "#" in match[0]
        or match[0][0] not in "\n\t\v"
        or grid.get_segment(match.end() - 1).end == match.end()
    ]
    spans += [
        segment
        for segment in (grid.segments if labels else [])
        if BARE_NUMBER_PATTERN.fullmatch(segment.text)
        and find_label(grid, segment, {Concept.FLIGHT})
    ]
    for span in spans:
        number = grid.get_text(span).lstrip("# 0")
        airline = find_nearest(airlines, span.start)
        if airline and grid.measure_distance(airline, span) > MAX_CODESHARE_DISTANCE:
            airline = airlines[0]
        carrier = carriers_by_number.get(number) or (airline.airline.code if airline else None)
        if number:
            yield FlightMention(span.start, span.end, carrier, number, is_certain=True)


def _is_operating_carrier(grid: TextGrid, mention: Span) -> bool:
    term = find_previous(grid.list_terms(Concept.OPERATED_BY), mention.start)
    return (
        term is not None
        and mention.start - term.end <= MAX_CODESHARE_DISTANCE
        and grid.get_segment(term.start).row == grid.get_segment(mention.start).row
        and grid.get_segment(mention.start).index - grid.get_segment(term.start).index
        <= grid.get_segment(term.start).text.endswith(":")
    )


@cache
def _load_airline_names() -> PhraseIndex[Airline]:
    index: PhraseIndex[Airline] = PhraseIndex()
    for airline in list_airlines():
        for name in (airline.name, *airline.aliases):
            index.add_phrase(name, airline)
    return index
