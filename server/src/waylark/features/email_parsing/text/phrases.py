"""Dictionary matching of multi-word phrases, in time linear in the length of the text."""

import re
from collections.abc import Iterator
from typing import Generic, TypeVar

from waylark.features.email_parsing.text.folding import fold_text

# A cell or line break is a token, so that no phrase matches across it.
WORD_PATTERN = re.compile(r"[a-z]+|[0-9]+|[#\n\t\v]")

ValueT = TypeVar("ValueT")


class Words:
    """The tokens of folded text. Punctuation is ignored."""

    def __init__(self, folded_text: str) -> None:
        self.matches = list(WORD_PATTERN.finditer(folded_text))
        self.texts = [match[0] for match in self.matches]


class PhraseIndex(Generic[ValueT]):
    def __init__(self) -> None:
        self._values: dict[str, list[ValueT]] = {}
        self._prefixes: set[str] = set()

    def add_phrase(self, phrase: str, value: ValueT) -> None:
        words = Words(fold_text(phrase)).texts
        values = self._values.setdefault(" ".join(words), [])
        if value not in values:
            values.append(value)
        self._prefixes.update(" ".join(words[:count]) for count in range(1, len(words) + 1))

    def match_phrases(self, words: Words) -> Iterator[tuple[int, int, list[ValueT]]]:
        """Yield the start, end and values of each match that is not inside a longer one.

        Matches may overlap: `your booking` and `booking reference` share a word.
        """
        texts = words.texts
        covered_count = 0
        first_indexes = [index for index, word in enumerate(texts) if word in self._prefixes]
        for index in first_indexes:
            phrase, word_count, values = texts[index], index + 1, None
            while phrase in self._prefixes:
                if word_count > covered_count and phrase in self._values:
                    values, covered_count = self._values[phrase], word_count
                if word_count == len(texts):
                    break
                phrase = f"{phrase} {texts[word_count]}"
                word_count += 1
            if values:
                yield words.matches[index].start(), words.matches[covered_count - 1].end(), values
