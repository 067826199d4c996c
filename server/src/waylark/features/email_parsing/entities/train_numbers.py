"""Finds train numbers: `ICE 579`, `TGV INOUI 6611` or `Train 133`."""

import re
from dataclasses import dataclass

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.text.spans import Span, get_start
from waylark.features.email_parsing.vocabulary.concepts import Concept

TRAIN_CATEGORIES = (
    "ICE|IC|EC|ECE|EN|NJ|RJX?|RE|RB|IRE?|TER|AVE|FLX|AP|ES|EST|THA|FR"
    "|(?i:TGV(?: inoui| lyria)?|ouigo|alvia|avlo|iryo|italo|frecciarossa(?: 1000)?|frecciargento"
    "|regionale|intercity|intercités|intercidades|alfa pendular|eurostar|acela|northeast regional)"
)
NUMBER_END = r"(?![\w:]|[.,]\d)"
TRAIN_NUMBER_PATTERN = re.compile(
    rf"(?<![\w-])(?P<category>{TRAIN_CATEGORIES})[ \t]?(?:[nN][o°.]{{1,2}} ?|#)?"
    rf"(?P<number>\d{{1,5}}){NUMBER_END}"
)
LABELLED_NUMBER_PATTERN = re.compile(rf"[.°: #]{{0,4}}\s?([A-Z]{{0,2}}\d{{1,5}}){NUMBER_END}")


@dataclass(slots=True, eq=False)
class TrainMention(Span):
    number: str


def find_train_mentions(document: Document) -> list[TrainMention]:
    grid = document.grid
    mentions = [
        TrainMention(*match.span(), f"{match['category']} {match['number']}")
        for match in TRAIN_NUMBER_PATTERN.finditer(grid.text, document.body.start)
    ]
    for label in grid.list_terms(Concept.TRAIN):
        match = LABELLED_NUMBER_PATTERN.match(grid.text, label.end)
        if match and not document.has_entity(Span(*match.span(1))):
            mentions.append(TrainMention(label.start, match.end(), match[1]))
    return sorted(mentions, key=get_start)
