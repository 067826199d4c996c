"""Splits folded text into words and numbers."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Set
from functools import cached_property
from itertools import accumulate, chain

# A cell or line break is a token, so that no phrase matches across it.
WORD_PATTERN = re.compile(r"([a-z]+|[0-9]+|[#\n\t\v])")


class Words:
    """The tokens of `folded`, each with its start and end offset. Punctuation is ignored."""

    def __init__(self, folded: str) -> None:
        self.folded = folded
        # The parts alternate between punctuation and tokens.
        parts = WORD_PATTERN.split(folded)
        offsets = list(accumulate(map(len, parts)))
        self.texts = parts[1::2]
        self.starts = offsets[0:-1:2]
        self.ends = offsets[1::2]
        self.indexes_by_text: defaultdict[str, list[int]] = defaultdict(list)
        for index, text in enumerate(self.texts):
            self.indexes_by_text[text].append(index)

    @cached_property
    def number_starts(self) -> list[int]:
        return self.list_starts(set(filter(str.isdigit, self.indexes_by_text)))

    def list_indexes(self, texts: Set[str]) -> list[int]:
        """Return the index of each token that is one of `texts`, in order."""
        present = self.indexes_by_text.keys() & texts
        return sorted(chain.from_iterable(self.indexes_by_text[text] for text in present))

    def list_starts(self, texts: Set[str]) -> list[int]:
        return [self.starts[index] for index in self.list_indexes(texts)]


def iterate_matches(
    pattern: re.Pattern[str], text: str, starts: Iterable[int]
) -> Iterator[re.Match[str]]:
    """Act as `pattern.finditer(text)`, but try only the ascending offsets in `starts`."""
    end = 0
    for start in starts:
        if start >= end and (match := pattern.match(text, start)):
            end = match.end()
            yield match
