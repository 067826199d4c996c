"""Compares names as people type them: without case, accents or punctuation."""

import re
import unicodedata


def split_words(text: str | None) -> list[str]:
    characters = unicodedata.normalize("NFKD", (text or "").casefold())
    return re.findall(r"\w+", "".join(c for c in characters if not unicodedata.combining(c)))


def contains_phrase(text: str | None, phrase: str) -> bool:
    return f" {' '.join(split_words(phrase))} " in f" {' '.join(split_words(text))} "


def is_same_name(left: str | None, right: str | None) -> bool:
    """True when one name has all words of the other, as "Hotel Avenida" has for "Avenida"."""
    left_words, right_words = set(split_words(left)), set(split_words(right))
    return bool(left_words and right_words) and (
        left_words <= right_words or right_words <= left_words
    )
