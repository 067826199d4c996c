"""Finds airports, whether they are printed as a code, by name or by their city."""

import re
import tomllib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cache

from waylark.core.airports import Airport, find_airport
from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.phrases import PhraseIndex
from waylark.features.email_parsing.text.spans import Span, get_start, list_between, overlaps_any
from waylark.features.email_parsing.vocabulary.tables import VOCABULARY_DIRECTORY

CODE_PATTERN = re.compile(r"(?<![\w/])[A-Z]{3}(?!\w)|(?<=[A-Z]{3}/)[A-Z]{3}(?!\w)")
ROUTE_SEPARATOR = r" ?(?:[-–—>→➔➝✈/]{1,2}|to) ?"
ROUTE_BEFORE_PATTERN = re.compile(rf"\b[A-Z]{{3}}{ROUTE_SEPARATOR}\Z")
ROUTE_AFTER_PATTERN = re.compile(rf"{ROUTE_SEPARATOR}[A-Z]{{3}}\b")
TIME_BEFORE_PATTERN = re.compile(r"\d:\d\d(?: ?[AP]M)? \Z")
TIME_AFTER_PATTERN = re.compile(r" \d\d?:\d\d")
GENERIC_NAME_PATTERN = re.compile(r"\b(?:airport|international|intl|regional|municipal|field)\b")
# These are the codes of small airfields, and far more often something else in a booking.
ABBREVIATIONS = frozenset(
    "ADT CHD INF CET GMT UTC BST EST EDT CST CDT MST MDT PST PDT SAS TAP KLM LOT ANA GOL ITA JAL"
    " VAT TAX USA PDF FAQ APP NEW OLD YES ECO BAG DEP ARR MRS EUR USD GBP CHF SEK NOK DKK CAD AUD"
    " API PIN ETA SMS MON TUE WED THU FRI SUN JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC".split()
)
GENERIC_SHORT_NAMES = {"capital", "county", "island", "metropolitan", "national", "north", "south"}
MIN_NAME_LENGTH = 5
MAX_MERGE_DISTANCE = 45


@dataclass(frozen=True, slots=True)
class AirportMention(Span):
    airports: tuple[Airport, ...]
    """Several for a city with more than one airport, the main one first."""
    has_code: bool


@dataclass(frozen=True)
class _AirportTable:
    names: PhraseIndex[Airport]
    bare_codes: frozenset[str]


def find_airport_mentions(grid: TextGrid, excluded: Sequence[Span]) -> list[AirportMention]:
    """Return the airports outside the `excluded` spans. `London Heathrow (LHR)` is one mention."""
    names = [
        AirportMention(start, end, tuple(airports), has_code=False)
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


def _find_codes(grid: TextGrid, names: list[AirportMention]) -> Iterator[AirportMention]:
    text = grid.text
    for match in CODE_PATTERN.finditer(text):
        start, end = match.span()
        airport = find_airport(match[0])
        if airport is None or match[0] in ABBREVIATIONS:
            continue
        is_code = (
            match[0] in _load_table().bare_codes
            or (text[start - 1] in "([" and text[end : end + 1] in (")", "]"))
            or (text[start - 1] == "(" and text[end : end + 2] in (" -", "-"))
            or grid.get_segment(start).text == match[0]
            or ROUTE_BEFORE_PATTERN.search(text, max(start - 8, 0), start)
            or ROUTE_AFTER_PATTERN.match(text, end)
            or _is_beside_time(text, start, end)
            or any(airport in name.airports for name in list_between(names, start - 25, end + 3))
        )
        if is_code:
            yield AirportMention(start, end, (airport,), has_code=True)


def _is_beside_time(text: str, start: int, end: int) -> bool:
    """Return True for `DEN 09:35` and `09:35 DEN`, but not for `09:35 DEN HAAG`."""
    before, after = text[max(start - 10, 0) : start], text[end : end + 6]
    if TIME_AFTER_PATTERN.match(after):
        return not before[-2:].isupper()
    return TIME_BEFORE_PATTERN.search(before) is not None and not after[:3].isupper()


def _merge_mentions(
    grid: TextGrid, first: AirportMention, second: AirportMention
) -> AirportMention | None:
    gap = grid.text[first.end : second.start]
    if grid.measure_distance(first, second) > MAX_MERGE_DISTANCE or re.search(r"\d:\d", gap):
        return None
    shared = tuple(airport for airport in first.airports if airport in second.airports)
    if first.has_code and second.has_code or (shared and "\n" in gap and first.has_code):
        return None
    # In `Portland, ME (PWM)`, the code overrides the name.
    if not shared and second.has_code and re.fullmatch(r"[^\n\t\v→>-]{0,25}\(", gap):
        shared = second.airports if " to " not in gap else ()
    if not shared:
        return None
    return AirportMention(first.start, second.end, shared, first.has_code or second.has_code)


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
    names: PhraseIndex[Airport] = PhraseIndex()
    airports = list(filter(None, map(find_airport, major_codes)))
    reserved_names = GENERIC_SHORT_NAMES | {fold_text(airport.city) for airport in airports}
    for airport in airports:
        aliases = [table["city_names"].get(airport.city), table["airport_names"].get(airport.code)]
        for name in [airport.city, *",".join(filter(None, aliases)).split(",")]:
            names.add_phrase(name, airport)
        short_name = _shorten_name(airport)
        if len(short_name) >= MIN_NAME_LENGTH and short_name not in reserved_names:
            names.add_phrase(short_name, airport)
    return _AirportTable(names, frozenset(major_codes) - set(table["word_codes"].split()))


def _shorten_name(airport: Airport) -> str:
    """Return `heathrow` for London Heathrow Airport."""
    name = fold_text(airport.name).replace(fold_text(airport.city), " ")
    return GENERIC_NAME_PATTERN.sub(" ", name).strip(" -/()")
