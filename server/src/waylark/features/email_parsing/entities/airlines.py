"""Finds the names of airlines."""

from dataclasses import dataclass
from functools import cache

from waylark.core.airlines import Airline, list_airlines
from waylark.features.email_parsing.text.grid import TextGrid
from waylark.features.email_parsing.text.phrases import PhraseTrie
from waylark.features.email_parsing.text.spans import Span

# These follow "United" and "American" when the word is not the airline.
OTHER_NAME_ENDINGS = (" states", " kingdom", " arab", " express c")
MIN_DOMAIN_NAME_LENGTH = 6


@dataclass(slots=True, eq=False)
class AirlineMention(Span):
    airline: Airline


def find_airline_mentions(grid: TextGrid) -> list[AirlineMention]:
    return [
        AirlineMention(start, end, airlines[0])
        for start, end, airlines in _load_airline_names().match_phrases(grid.words)
        if _is_airline_name(grid, Span(start, end), airlines[0])
    ]


def _is_airline_name(grid: TextGrid, span: Span, airline: Airline) -> bool:
    """Many names are also words, so lowercase counts only in the sender or as in `easyJet`."""
    if grid.folded.startswith(OTHER_NAME_ENDINGS, span.end):
        return False
    name = grid.get_text(span)
    is_in_sender = span.end <= grid.segments[0].end and len(name) >= MIN_DOMAIN_NAME_LENGTH
    return name[0].isupper() or name == airline.name or is_in_sender


@cache
def _load_airline_names() -> PhraseTrie[Airline]:
    trie: PhraseTrie[Airline] = PhraseTrie()
    for airline in list_airlines():
        for name in (airline.name, *airline.aliases):
            trie.add_phrase(name, airline)
    return trie
