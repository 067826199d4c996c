"""Case and accent folding that keeps every character at its index."""

import unicodedata

LAST_LATIN_CODE_POINT = 0x24F
SPECIAL_FOLDS = {"ß": "s", "ø": "o", "Ø": "o", "ł": "l", "Ł": "l", "æ": "a", "Æ": "a", "’": "'"}
DASHES = "‐‑‒–—―−"

FOLDING_TABLE = {
    code_point: unicodedata.normalize("NFD", chr(code_point))[0].lower()
    for code_point in range(LAST_LATIN_CODE_POINT + 1)
} | str.maketrans(SPECIAL_FOLDS | dict.fromkeys(DASHES, "-"))


def fold_text(text: str) -> str:
    """Return `text` in unaccented lowercase. An index into the result is valid in `text`."""
    return text.translate(FOLDING_TABLE)
