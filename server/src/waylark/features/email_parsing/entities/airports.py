"""Finds airports, whether they are printed as a code, by name or by their city."""

import re
import tomllib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cache

from waylark.core.airports import Airport, calculate_distance_km, find_airport
from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.phrases import PhraseTrie
from waylark.features.email_parsing.text.spans import Span, get_start, list_between, overlaps_any
from waylark.features.email_parsing.text.words import iterate_matches
from waylark.features.email_parsing.vocabulary.tables import VOCABULARY_DIRECTORY

# The last two alternatives are the halves of an agency's route, as in `FRAJFK HK1`.
CODE_PATTERN = re.compile(
    r"\b[A-Z]{3}\b|\b[A-Z]{3}(?=[A-Z]{3} HK\d)|(?<=\b[A-Z]{3})[A-Z]{3}(?= HK\d)"
)
CAPITALS_PATTERN = re.compile("[A-Z][A-Z][A-Z]")
ROUTE_SEPARATOR = r" ?(?:[-–—>→➔➝✈/]{1,2}|to) ?"
ROUTE_BEFORE_PATTERN = re.compile(rf"\b[A-Z]{{3}}{ROUTE_SEPARATOR}\Z")
ROUTE_AFTER_PATTERN = re.compile(rf"{ROUTE_SEPARATOR}[A-Z]{{3}}\b")
CAPITALS_BEFORE_PATTERN = re.compile(r"\b([A-Z]{3,19}|TO|IN|OF|EL|WE) \Z")
CAPITALS_AFTER_PATTERN = re.compile(r" ([A-Z]{3,19}|TO|BE|A)\b")
CLOCK_TIME_PATTERN = re.compile(r"\d:\d")
CODE_OPENING_PATTERN = re.compile(r"(?:(?! to )[^\n\t\v→>-]){0,25}\(")
GENERIC_NAME_PATTERN = re.compile(r"\b(?:airport|international|intl|regional|municipal|field)\b")
GENERIC_SHORT_NAMES = {"capital", "county", "island", "metropolitan", "national", "north", "south"}
MIN_NAME_LENGTH = 5
MAX_MERGE_DISTANCE = 45
MAX_SERVED_DISTANCE_KM = 130


@dataclass(slots=True, eq=False)
class AirportMention(Span):
    airports: tuple[Airport, ...]
    """Several for a city with more than one airport, the main one first."""
    has_code: bool


@dataclass(frozen=True)
class _AirportTable:
    names: PhraseTrie[Airport]
    major_codes: frozenset[str]
    word_codes: frozenset[str]
    abbreviations: frozenset[str]


def find_airport_mentions(grid: TextGrid, excluded: Sequence[Span]) -> list[AirportMention]:
    """Return the airports outside the `excluded` spans. `London Heathrow (LHR)` is one mention."""
    names = [
        AirportMention(start, end, airports, has_code=False)
        for start, end, airports in _load_table().names.match_phrases(grid.words)
        if grid.text[start].isupper()
    ]
    codes = (
        code for code in _find_codes(grid, names) if not overlaps_any(names, code.start, code.end)
    )
    mentions: list[AirportMention] = []
    for mention in sorted([*names, *codes], key=get_start):
        if overlaps_any(excluded, mention.start, mention.end):
            continue
        if mentions and (merged := _merge_mentions(grid, mentions[-1], mention)):
            mentions[-1] = merged
        else:
            mentions.append(mention)
    return _resolve_cities(mentions)


@cache
def load_airport_cities() -> frozenset[tuple[str, str]]:
    """Return the folded name and the country of each city that has a major airport."""
    airports = filter(None, map(find_airport, _load_table().major_codes))
    return frozenset((fold_text(airport.city), airport.country) for airport in airports)


def _find_codes(grid: TextGrid, names: list[AirportMention]) -> Iterator[AirportMention]:
    starts = (capitals.start() for capitals in CAPITALS_PATTERN.finditer(grid.text))
    for match in iterate_matches(CODE_PATTERN, grid.text, starts):
        airport = find_airport(match[0])
        if airport is None or match[0] in _load_table().abbreviations:
            continue
        start, end = match.span()
        is_beside_name = any(
            airport in name.airports for name in list_between(names, start - 25, end + 3)
        )
        if (
            is_beside_name
            or _is_major_code(grid.text, start, end)
            or _is_marked_as_code(grid, start, end)
        ):
            yield AirportMention(start, end, (airport,), has_code=True)


def _is_major_code(text: str, start: int, end: int) -> bool:
    table, code = _load_table(), text[start:end]
    return code in table.major_codes and not (
        code in table.word_codes and _is_among_capitals(text, start, end)
    )


def _is_marked_as_code(grid: TextGrid, start: int, end: int) -> bool:
    """Return True for three letters in parentheses, in a route, or alone on a line."""
    text = grid.text
    return bool(
        (text[start - 1] in "([" and text.startswith((")", "]", " -"), end))
        or grid.get_segment(start).text == text[start:end]
        or ROUTE_BEFORE_PATTERN.search(text, max(start - 8, 0), start)
        or ROUTE_AFTER_PATTERN.match(text, end)
    )


def _is_among_capitals(text: str, start: int, end: int) -> bool:
    """Return True for the DEN of `DEN HAAG`, but not for that of `DEN LAX` or `9:35 AM DEN`."""
    neighbors = [
        CAPITALS_BEFORE_PATTERN.search(text, max(start - 20, 0), start),
        CAPITALS_AFTER_PATTERN.match(text, end),
    ]
    return any(word and word[1] not in _load_table().major_codes for word in neighbors)


def _merge_mentions(
    grid: TextGrid, first: AirportMention, second: AirportMention
) -> AirportMention | None:
    """Return the two as one mention, if they are neighboring names of the same airport."""
    if grid.measure_distance(first, second) > MAX_MERGE_DISTANCE:
        return None
    gap = grid.text[first.end : second.start]
    if CLOCK_TIME_PATTERN.search(gap) or (first.has_code and (second.has_code or "\n" in gap)):
        return None
    shared = tuple(airport for airport in first.airports if airport in second.airports)
    # In `Portland, ME (PWM)` and `Milan BGY`, the code overrides the name.
    if not shared and second.has_code:
        distance_km = calculate_distance_km(first.airports[0], second.airports[0])
        if CODE_OPENING_PATTERN.fullmatch(gap) or (
            gap.strip() in ("", "·", ",")
            and "\t" not in gap
            and distance_km <= MAX_SERVED_DISTANCE_KM
        ):
            shared = second.airports
    has_code = first.has_code or second.has_code
    return AirportMention(first.start, second.end, shared, has_code) if shared else None


def _resolve_cities(mentions: list[AirportMention]) -> list[AirportMention]:
    """Narrow a city to the airports that the text names elsewhere."""
    named = {mention.airports[0] for mention in mentions if len(mention.airports) == 1}
    return [
        replace(mention, airports=narrowed)
        if (narrowed := tuple(airport for airport in mention.airports if airport in named))
        else mention
        for mention in mentions
    ]


@cache
def _load_table() -> _AirportTable:
    table = tomllib.loads((VOCABULARY_DIRECTORY / "airports.toml").read_text(encoding="utf-8"))
    major_codes = table["major_codes"].split()
    names: PhraseTrie[Airport] = PhraseTrie()
    airports = list(filter(None, map(find_airport, major_codes)))
    reserved_names = GENERIC_SHORT_NAMES | {fold_text(airport.city) for airport in airports}
    for airport in airports:
        aliases = [table["city_names"].get(airport.city), table["airport_names"].get(airport.code)]
        for name in [airport.city, airport.name, *",".join(filter(None, aliases)).split(",")]:
            names.add_phrase(name, airport)
        short_name = _shorten_name(airport)
        if len(short_name) >= MIN_NAME_LENGTH and short_name not in reserved_names:
            names.add_phrase(short_name, airport)
    return _AirportTable(
        names,
        frozenset(major_codes),
        frozenset(table["word_codes"].split()),
        frozenset(table["abbreviations"].split()),
    )


def _shorten_name(airport: Airport) -> str:
    """Return `heathrow` for London Heathrow Airport."""
    name = fold_text(airport.name).replace(fold_text(airport.city), " ")
    return GENERIC_NAME_PATTERN.sub(" ", name).strip(" -/()")
