"""Finds the names that may be railway stations. There is no table of them, so this goes by form."""

import re
from dataclasses import dataclass

from waylark.core.cities import City, find_city
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.dates import SCHEDULE_LABELS
from waylark.features.email_parsing.text.spans import Span, get_start, list_between, mask_spans
from waylark.features.email_parsing.vocabulary.concepts import Concept

TRAIN_NUMBER_PATTERN = re.compile(
    r"(?<![\w-])(?P<kind>ICE|IC|EC|ECE|EN|NJ|RJX?|RE|RB|IRE?|TGV(?: INOUI| inOui| Lyria)?|TER|OUIGO|Ouigo|AVE|ALVIA|Alvia|AVLO|Avlo|FLX"
    r"|AP|ES|EST|THA|FR|Frecciarossa(?: 1000)?|FRECCIAROSSA|Frecciargento|Italo|ITALO|Regionale|Intercity|Intercités|Acela|Eurostar|Iryo|iryo"
    r"|Alfa Pendular|Intercidades|Northeast Regional)[ \t]?(?:[nN][o°.]{1,2} ?|#)?(?P<number>\d{1,5})(?![\w:]|[.,]\d)"
)
LABELLED_NUMBER_PATTERN = re.compile(
    r"[.°: #]{0,4}\s?(?P<number>[A-Z]{0,2}\d{1,5})(?![\w:]|[.,]\d)"
)
NAME_PATTERN = re.compile(r"[^\W\d_a-zß-ÿ][^\W\d]*(?:[ ,.'’()&-]{1,3}[^\W\d]+){0,7}[.)]?")
ROUTE_SEPARATOR_PATTERN = re.compile(
    r" (?:/|to|TO|nach|naar|till|vers|à|a|para) | ?(?:-?>|[→➔–—]) ?| - ?"
)
LABEL_CONCEPTS = SCHEDULE_LABELS | (
    {Concept.ORIGIN, Concept.DESTINATION, Concept.OUTBOUND, Concept.INBOUND, Concept.OTHER_TIME}
    | {Concept.TRAIN, Concept.RAIL_TRAVEL, Concept.RAIL_BRAND, Concept.SEAT, Concept.COACH}
    | {Concept.CABIN, Concept.TRAVELERS, Concept.BOOKING, Concept.CONFIRMATION_CODE, Concept.TOTAL}
)
NAME_PARTICLE_PATTERN = re.compile(r"\w[ -](?:de|da|an|van|DE|DA)[ -][^\W\d]")
MASK = "\x03"
MAX_LINE_LENGTH = 130
UNKNOWN_NAME_COST = 110


@dataclass(frozen=True, slots=True)
class TrainMention(Span):
    number: str


@dataclass(frozen=True, slots=True)
class StationMention(Span):
    name: str
    cost: int
    """Zero for a name with a city or a word for "station" in it."""


def find_train_mentions(document: Document) -> list[TrainMention]:
    grid = document.grid
    mentions = [
        TrainMention(*match.span(), f"{match['kind']} {match['number']}")
        for match in TRAIN_NUMBER_PATTERN.finditer(grid.text, document.body.start)
    ]
    mentions += [
        TrainMention(label.start, match.end(), match["number"])
        for label in grid.list_terms(Concept.TRAIN)
        if (match := LABELLED_NUMBER_PATTERN.match(grid.text, label.end))
        if not list_between(document.dates, label.end, match.end())
    ]
    return sorted(mentions, key=get_start)


def find_station_mentions(document: Document, trains: list[TrainMention]) -> list[StationMention]:
    grid = document.grid
    labels = [
        term
        for term in grid.terms
        if term.concepts & LABEL_CONCEPTS and not _is_inside_name(grid.text, term)
    ]
    entities = [*labels, *document.dates, *document.times, *document.prices, *trains]
    text = mask_spans(grid.text, entities, MASK)
    text = ROUTE_SEPARATOR_PATTERN.sub(lambda match: MASK * len(match[0]), text)
    mentions = []
    for segment in grid.segments[2:]:
        if len(segment.text) > MAX_LINE_LENGTH:
            continue
        for match in NAME_PATTERN.finditer(text, segment.start, segment.end):
            name = _trim_name(match[0])
            lowercase_word_count = sum(len(word) > 3 and word.islower() for word in name.split())
            if len(name) > 2 and lowercase_word_count < 2:
                has_station_word = list_between(grid.list_terms(Concept.STATION), *match.span())
                is_place = bool(has_station_word) or find_station_city(name) is not None
                mentions.append(
                    StationMention(*match.span(), name, 0 if is_place else UNKNOWN_NAME_COST)
                )
    return mentions


def find_station_city(station_name: str) -> City | None:
    """Return the city that `station_name` starts with, as in `Paris Gare de Lyon`."""
    words = re.split(r"[ ,(/-]+", station_name)
    prefixes = (" ".join(words[:count]) for count in (3, 2, 1))
    return next(filter(None, map(find_city, prefixes)), None)


def _is_inside_name(text: str, term: Span) -> bool:
    """Return True for a short word between two names, such as the `de` of `Gare de Lyon`."""
    return NAME_PARTICLE_PATTERN.fullmatch(text, term.start - 2, term.end + 2) is not None


def _trim_name(name: str) -> str:
    name = name.strip(" ,-")
    if name.count("(") > name.count(")"):
        return name.rpartition("(")[0].strip()
    return name.rstrip(")") if name.count(")") > name.count("(") else name
