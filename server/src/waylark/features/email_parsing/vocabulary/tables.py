"""Loads the vocabulary tables.

A table maps a concept to comma-separated phrases. Matching ignores case, accents and
punctuation. `{a|b}` stands for either word, and `{a|}` for an optional one.
"""

import itertools
import re
import tomllib
from collections.abc import Iterator
from functools import cache
from pathlib import Path

from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.phrases import PhraseTrie
from waylark.features.email_parsing.text.words import Words
from waylark.features.email_parsing.vocabulary.concepts import Concept

VOCABULARY_DIRECTORY = Path(__file__).parent
LANGUAGE_PATHS = sorted((VOCABULARY_DIRECTORY / "languages").glob("*.toml"))
LANGUAGES = [path.stem for path in LANGUAGE_PATHS]
ALTERNATIVES_PATTERN = re.compile(r"\{([^{}]*)\}")

Table = dict[Concept, list[str]]


@cache
def load_term_trie() -> PhraseTrie[Concept]:
    trie: PhraseTrie[Concept] = PhraseTrie()
    for path in [*LANGUAGE_PATHS, VOCABULARY_DIRECTORY / "brands.toml"]:
        table = _load_table(path)
        reservation_words = set(table.get(Concept.RESERVATION, []))
        for concept in table.keys() - {Concept.FUNCTION_WORD}:
            for phrase in table[concept]:
                trie.add_phrase(phrase, concept)
                # A phrase hides the words inside it, but "your table" is still a reservation.
                if reservation_words.intersection(phrase.split()):
                    trie.add_phrase(phrase, Concept.RESERVATION)
    return trie


def get_brand_name(printed_name: str) -> str:
    """Return the spelling in `brands.toml` of a brand that is printed as `printed_name`."""
    return _load_brand_names().get(_create_brand_key(printed_name), printed_name)


def detect_language(words: Words) -> str:
    counts = {
        language: len(words.indexes_by_text.keys() & function_words)
        for language, function_words in _load_function_words().items()
    }
    return max(counts, key=lambda language: (counts[language], language == "en"))


@cache
def _load_table(path: Path) -> Table:
    return {
        Concept(key): [
            phrase for pattern in patterns.split(",") for phrase in _expand_pattern(pattern)
        ]
        for key, patterns in tomllib.loads(path.read_text(encoding="utf-8")).items()
    }


def _expand_pattern(pattern: str) -> Iterator[str]:
    # Splitting on a pattern with one group alternates literal text and alternatives.
    choices = [part.split("|") for part in ALTERNATIVES_PATTERN.split(pattern)]
    phrases = (" ".join("".join(parts).split()) for parts in itertools.product(*choices))
    return filter(None, phrases)


@cache
def _load_function_words() -> dict[str, set[str]]:
    return {
        path.stem: set(map(fold_text, _load_table(path)[Concept.FUNCTION_WORD]))
        for path in LANGUAGE_PATHS
    }


@cache
def _load_brand_names() -> dict[str, str]:
    table = _load_table(VOCABULARY_DIRECTORY / "brands.toml")
    return {_create_brand_key(name): name for names in table.values() for name in names}


def _create_brand_key(name: str) -> str:
    return "".join(Words(fold_text(name)).texts)
