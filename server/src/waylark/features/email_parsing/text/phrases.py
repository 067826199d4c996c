"""Dictionary matching of multi-word phrases, in time linear in the length of the text."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.text.words import Words

ValueT = TypeVar("ValueT")


@dataclass(slots=True)
class PhraseTrie(Generic[ValueT]):
    """A node for one phrase: its values, and a child for each word that can follow it."""

    values: tuple[ValueT, ...] = ()
    children: dict[str, "PhraseTrie[ValueT]"] = field(default_factory=dict)

    def add_phrase(self, phrase: str, value: ValueT) -> None:
        node = self
        for word in Words(fold_text(phrase)).texts:
            node = node.children.setdefault(word, PhraseTrie())
        if value not in node.values:
            node.values += (value,)

    def match_phrases(self, words: Words) -> Iterator[tuple[int, int, tuple[ValueT, ...]]]:
        """Yield the start, end and values of each match that is not inside a longer one.

        Matches may overlap: `your booking` and `booking reference` share a word.
        """
        # The empty word ends a phrase that runs to the end of the text.
        texts = [*words.texts, ""]
        last_index = -1
        for first_index in words.list_indexes(self.children.keys()):
            index, values = first_index, None
            node = self.children.get(texts[index])
            while node is not None:
                if node.values and index > last_index:
                    values, last_index = node.values, index
                index += 1
                node = node.children.get(texts[index])
            if values:
                yield words.starts[first_index], words.ends[last_index], values
