"""Finds the companies that sold and that operate a booking."""

import re
from collections import Counter
from email.utils import parseaddr

from waylark.features.email_parsing.details.names import MAX_NAME_LENGTH
from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.text.spans import list_between
from waylark.features.email_parsing.vocabulary.concepts import BRAND_CONCEPTS, Concept
from waylark.features.email_parsing.vocabulary.tables import get_brand_name

SENDER_NOISE_PATTERN = re.compile(
    r"\b(?:no-?reply|reservations?|bookings?|confirmations?|customer (?:services?|care)|team"
    r"|via .*)\b",
    re.IGNORECASE,
)
MAX_PROVIDER_OFFSET = 400


def find_provider(document: Document) -> str | None:
    """Return the seller: the brand or the name in the sender, else a brand in the text."""
    grid, sender = document.grid, document.sender
    display_name, address = parseaddr(sender.text)
    brands = sorted(
        [
            (term.start, get_brand_name(grid.get_text(term)))
            for term in grid.list_terms(*BRAND_CONCEPTS)
        ]
        + [(mention.start, mention.airline.name) for mention in document.airlines]
    )
    domain = _remove_punctuation(address.partition("@")[2])
    for start, name in brands:
        if start < sender.end or _remove_punctuation(name) in domain:
            return name
    if name := " ".join(SENDER_NOISE_PATTERN.sub("", display_name).split()).strip(" -|,"):
        return name[:MAX_NAME_LENGTH]
    opening_end = document.body.start + MAX_PROVIDER_OFFSET
    return next((name for start, name in brands if start < opening_end), None)


def find_brand(document: Document, concept: Concept, seller: str | None) -> str | None:
    """Return the most often printed brand of one kind, preferring any other to the `seller`."""
    grid = document.grid
    printed_names = (grid.get_text(term) for term in grid.list_terms(concept))
    counts = Counter(get_brand_name(name) for name in printed_names if not name.islower())
    is_agency = any(
        Concept.SELLER_BRAND in term.concepts
        for term in list_between(grid.terms, 0, document.sender.end)
    )
    return max(
        counts, key=lambda name: (not is_agency or name != seller, counts[name]), default=None
    )


def _remove_punctuation(name: str) -> str:
    return re.sub(r"[^a-z0-9]", "", name.lower())
