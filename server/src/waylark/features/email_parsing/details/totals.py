"""Finds what a booking cost."""

import re
from dataclasses import dataclass

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.prices import (
    AMOUNT,
    CURRENCIES_BY_SYMBOL,
    CURRENCY_PATTERN,
    SHARED_SYMBOLS,
    PriceToken,
    parse_amount,
)
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.labels import iterate_values
from waylark.features.email_parsing.text.spans import Span, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

LABEL_RANKS = {Concept.GRAND_TOTAL: 0, Concept.TOTAL: 0, Concept.PRICE: 1}
MAX_LINES_TO_AMOUNT = 3
MAX_LABEL_LINE_LENGTH = 130
BARE_AMOUNT_PATTERN = re.compile(rf"{AMOUNT}(?<=[.,]\d\d)")
CURRENCIES_BY_COUNTRY = {
    "$": {"US": "USD", "CA": "CAD", "AU": "AUD", "NZ": "NZD", "MX": "MXN", "SG": "SGD"}
    | {"HK": "HKD", "AR": "ARS", "CL": "CLP", "CO": "COP"},
    "kr": {"SE": "SEK", "NO": "NOK", "DK": "DKK", "IS": "ISK"},
    "¥": {"JP": "JPY", "CN": "CNY"},
}


@dataclass(frozen=True, slots=True)
class TotalMention(Span):
    price: PriceToken
    rank: int


def find_totals(document: Document) -> list[TotalMention]:
    mentions = []
    for label in document.grid.list_terms(*LABEL_RANKS):
        rank = min(rank for concept, rank in LABEL_RANKS.items() if concept in label.concepts)
        if price := _find_label_price(document, label):
            mentions.append(TotalMention(label.start, label.end, price, rank))
    return mentions


def choose_total(document: Document, mentions: list[TotalMention]) -> PriceToken | None:
    """Return the largest of the best-labelled amounts, since the others are parts of it."""
    if not mentions:
        amounts = {price.amount for price in document.prices}
        line = document.grid.get_segment(document.prices[0].start) if len(amounts) == 1 else None
        is_alone = line is not None and line.text == document.grid.get_text(document.prices[0])
        return document.prices[0] if is_alone else None
    best_rank = min(mention.rank for mention in mentions)
    prices = [mention.price for mention in mentions if mention.rank == best_rank]
    # A later amount in another currency is a conversion of the first.
    same_currency = [price for price in prices if price.currency == prices[0].currency]
    return max(same_currency, key=lambda price: price.amount)


def resolve_currency(
    document: Document, price: PriceToken, country: str | None
) -> tuple[str, bool]:
    """Return the ISO 4217 code of `price`, and whether it is certain. `country` is the plan's."""
    if price.currency not in SHARED_SYMBOLS:
        return price.currency, True
    currencies = CURRENCIES_BY_COUNTRY[price.currency]
    stated = [code for code in currencies.values() if code in document.grid.text]
    if stated:
        return stated[0], len(stated) == 1
    default = next(iter(currencies.values()))
    if price.currency == "kr" and document.language == "sv":
        return default, True
    # An American seller also prices a trip to Canada or Mexico in a bare `$`.
    currency = currencies.get(country or "", default)
    return currency, currency == "USD" or (price.currency != "$" and country in currencies)


def _find_label_price(document: Document, label: Term) -> PriceToken | None:
    grid = document.grid
    segment = grid.get_segment(label.start)
    if len(segment.text) > MAX_LABEL_LINE_LENGTH:
        adjacent = list_between(document.prices, label.end, label.end + 12)
        return adjacent[0] if adjacent and Concept.PRICE not in label.concepts else None
    row = grid.rows[segment.row]
    if own_line := list_between(document.prices, label.end, segment.end):
        if Concept.PRICE not in label.concepts or own_line[0].start - label.end <= 12:
            return own_line[0]
        return None
    # A row may have an amount for each passenger, and then their sum.
    if own_row := list_between(document.prices, label.end, row[-1][-1].end):
        same_cell = list_between(own_row, label.end, grid.get_cell(segment)[-1].end)
        return (
            same_cell[0]
            if same_cell
            else max(
                own_row, key=lambda price: price.amount * (price.currency == own_row[0].currency)
            )
        )
    if list_between(document.prices, segment.start, label.start):
        return list_between(document.prices, segment.start, label.start)[-1]
    values = list(iterate_values(grid, label))
    if Concept.PRICE not in label.concepts and len(row) == 1:
        values += grid.segments[segment.index + 1 : segment.index + 1 + MAX_LINES_TO_AMOUNT]
    for value in values:
        prices = list_between(document.prices, value.start, value.end)
        if prices and prices[0].start - value.start <= 12:
            return prices[0]
        if (match := BARE_AMOUNT_PATTERN.fullmatch(grid.text, value.start, value.end)) and (
            currency := _find_only_currency(document, segment)
        ):
            return PriceToken(value.start, value.end, parse_amount(match[0], currency), currency)
        if value.start >= segment.end and grid.get_text(value)[:1].isdigit():
            break
    return None


def _find_only_currency(document: Document, label_line: Span) -> str | None:
    stated = CURRENCY_PATTERN.search(document.grid.text, label_line.start, label_line.end)
    if stated:
        return CURRENCIES_BY_SYMBOL.get(stated[0], stated[0].replace("Kr", "kr"))
    return document.prices[0].currency if document.prices else None
