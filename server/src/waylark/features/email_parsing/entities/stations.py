"""Finds the phrases that have the form of a station's name."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from waylark.core.cities import City
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.cities import find_likely_city
from waylark.features.email_parsing.entities.dates import SCHEDULE_LABELS
from waylark.features.email_parsing.entities.train_numbers import TrainMention
from waylark.features.email_parsing.text.grid import Segment, TextGrid
from waylark.features.email_parsing.text.spans import Span, list_between, mask_spans
from waylark.features.email_parsing.vocabulary.concepts import Concept

# Up to eight words without digits, the first of them capitalized.
NAME_PATTERN = re.compile(r"[^\W\d_a-zß-ÿ][^\W\d]*(?:[ ,.'’()&-]{1,3}[^\W\d]+){0,7}[.)]?")
ROUTE_SEPARATOR_PATTERN = re.compile(
    r" (?:/|to|TO|nach|naar|till|vers|à|a|para) | ?(?:-?>|[→➔–—]) ?| - ?"
)
# The `de` of `Gare de Lyon` is part of the name, although it is also the French for "from".
NAME_PARTICLE_PATTERN = re.compile(r"\w[ -](?:de|da|an|van|DE|DA)[ -][^\W\d]")
LABEL_CONCEPTS = SCHEDULE_LABELS | (
    {Concept.ORIGIN, Concept.DESTINATION, Concept.OUTBOUND, Concept.INBOUND, Concept.OTHER_TIME}
    | {Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.SEAT, Concept.COACH}
    | {Concept.CABIN, Concept.TRAVELERS, Concept.BOOKING, Concept.CONFIRMATION_CODE, Concept.TOTAL}
    | {Concept.ORDER_CODE}
)
TRAILING_WORD_PATTERN = re.compile(r" (?:at|on|am|um|le|à|el|a las|alle|om|op|kl)$")
# A postal code and a city, in the address below a stop.
ADDRESS_PATTERN = re.compile(r", \d[\d -]{2,7}\d [A-Z]")
MASK = "\x03"
MAX_LINE_LENGTH = 130
MIN_SENTENCE_LENGTH = 30


@dataclass(slots=True, eq=False)
class StationMention(Span):
    name: str
    city: City | None
    is_certain: bool
    """True for a name with a city or a word for "station" in it."""


def find_station_mentions(
    document: Document, trains: list[TrainMention], region: Span
) -> list[StationMention]:
    """Return the capitalized phrases in `region` that are not labels, dates or other values."""
    grid = document.grid
    labels = [
        term
        for term in list_between(grid.terms, region.start, region.end)
        if term.concepts & LABEL_CONCEPTS
        and not NAME_PARTICLE_PATTERN.fullmatch(grid.text, term.start - 2, term.end + 2)
    ]
    text = mask_spans(
        grid.text, [*labels, *document.dates, *document.times, *document.prices, *trains], MASK
    )
    text = ROUTE_SEPARATOR_PATTERN.sub(lambda match: MASK * len(match[0]), text)
    return [
        mention
        for line in list_between(grid.segments, region.start, region.end)
        if len(line.text) <= MAX_LINE_LENGTH
        and not ADDRESS_PATTERN.search(text, line.start, line.end)
        for mention in _iterate_names(grid, text, line)
    ]


def find_station_city(station_name: str, country: str | None = None) -> City | None:
    """Return the city that `station_name` starts with, as in `Paris Gare de Lyon`."""
    words = re.split(r"[ ,(/-]+", station_name)
    cities = (find_likely_city(" ".join(words[:count]), country) for count in (3, 2, 1))
    return next(filter(None, cities), None)


def _iterate_names(grid: TextGrid, masked_text: str, line: Segment) -> Iterator[StationMention]:
    is_sentence = len(line.text) > MIN_SENTENCE_LENGTH and line.text.endswith((".", "!"))
    for match in NAME_PATTERN.finditer(masked_text, line.start, line.end):
        name = _trim_name(match[0])
        lowercase_word_count = sum(len(word) > 3 and word.islower() for word in name.split())
        if len(name) <= 2 or lowercase_word_count > 1:
            continue
        station_words = list_between(grid.list_terms(Concept.STATION), *match.span())
        city = find_station_city(name)
        is_certain = bool(station_words or city)
        if is_certain or not is_sentence:
            yield StationMention(*match.span(), name, city, is_certain)


def _trim_name(name: str) -> str:
    """Remove a trailing preposition, and the half of a parenthesis that the name was cut in."""
    name = TRAILING_WORD_PATTERN.sub("", name.strip(" ,-"))
    if name.count("(") > name.count(")"):
        return name.rpartition("(")[0].strip()
    return name.rstrip(")") if name.count(")") > name.count("(") else name
