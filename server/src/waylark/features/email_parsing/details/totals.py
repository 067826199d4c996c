"""Finds what a booking cost."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from waylark.features.email_parsing.document import Document
from waylark.features.email_parsing.entities.prices import (
    AMOUNT,
    SHARED_SYMBOLS,
    PriceToken,
    iterate_currencies,
    parse_amount,
    parse_currency,
)
from waylark.features.email_parsing.text.grid import Term
from waylark.features.email_parsing.text.labels import iterate_values
from waylark.features.email_parsing.text.spans import Span, find_next, list_between
from waylark.features.email_parsing.vocabulary.concepts import Concept

LABEL_RANKS = {Concept.GRAND_TOTAL: 0, Concept.TOTAL: 0, Concept.PRICE: 1}
MAX_LINES_TO_AMOUNT = 3
MAX_VAGUE_LABEL_LINE_LENGTH = 70
MAX_ADJACENT_GAP = 12
MAX_ROW_AMOUNTS = 12
MAX_LABEL_LINE_LENGTH = 130
BARE_AMOUNT_PATTERN = re.compile(rf"{AMOUNT}(?<=[.,]\d\d)")
NEXT_AMOUNT_PATTERN = re.compile(rf"\s{BARE_AMOUNT_PATTERN.pattern}(?!\S)")
CURRENCIES_BY_COUNTRY = {
    "$": {"US": "USD", "CA": "CAD", "AU": "AUD", "NZ": "NZD", "MX": "MXN", "SG": "SGD"}
    | {"HK": "HKD", "AR": "ARS", "CL": "CLP", "CO": "COP"},
    "kr": {"SE": "SEK", "NO": "NOK", "DK": "DKK", "IS": "ISK"},
    "¥": {"JP": "JPY", "CN": "CNY"},
}


@dataclass(slots=True, eq=False)
class TotalMention(Span):
    price: PriceToken
    rank: int


def find_totals(document: Document) -> list[TotalMention]:
    mentions = []
    for label in document.grid.list_terms(*LABEL_RANKS):
        rank = min(rank for concept, rank in LABEL_RANKS.items() if concept in label.concepts)
        if price := _find_label_price(document, label):
            mentions.append(
                TotalMention(label.start, label.end, _read_row_total(document, price), rank)
            )
    return mentions


def choose_total(document: Document, mentions: list[TotalMention]) -> PriceToken | None:
    """Return the largest of the best-labelled amounts, since the others are parts of it."""
    if mentions:
        best_rank = min(mention.rank for mention in mentions)
        return _find_largest([mention.price for mention in mentions if mention.rank == best_rank])
    # The only amount on a line of its own needs no label.
    grid = document.grid
    prices = [
        price
        for price in document.prices
        if grid.get_segment(price.start).text == grid.get_text(price)
    ]
    is_first = prices and prices[0] is document.prices[0]
    return prices[0] if is_first and len({price.amount for price in prices}) == 1 else None


def resolve_currency(
    document: Document, price: PriceToken, country: str | None
) -> tuple[str, bool]:
    """Return the ISO 4217 code of `price`, and whether it is certain. `country` is the plan's."""
    if price.currency not in SHARED_SYMBOLS:
        return price.currency, True
    currencies = CURRENCIES_BY_COUNTRY[price.currency]
    stated = [code for code in currencies.values() if code.lower() in document.grid.words.texts]
    if stated:
        return stated[0], len(stated) == 1
    default = next(iter(currencies.values()))
    if price.currency == "kr" and document.language == "sv":
        return default, True
    # An American seller also prices a trip to Canada or Mexico in a bare `$`.
    currency = currencies.get(country or "", default)
    return currency, currency == "USD" or (price.currency != "$" and country in currencies)


def _find_label_price(document: Document, label: Term) -> PriceToken | None:
    grid, prices = document.grid, document.prices
    line = grid.get_segment(label.start)
    is_vague = Concept.PRICE in label.concepts
    is_prose = len(line.text) > MAX_LABEL_LINE_LENGTH
    following = find_next(prices, label.end)
    if is_vague and len(line.text) > MAX_VAGUE_LABEL_LINE_LENGTH:
        return None
    if is_prose or (following and following.start < line.end):
        max_gap = MAX_ADJACENT_GAP if is_prose or is_vague else MAX_LABEL_LINE_LENGTH
        return following if following and following.start - label.end <= max_gap else None
    if following and following.start < grid.get_cell(line)[-1].end:
        return following
    if in_row := list_between(prices, label.end, grid.rows[line.row][-1][-1].end)[:MAX_ROW_AMOUNTS]:
        # A row may have an amount for each passenger, and then their sum.
        return _find_largest(in_row)
    if preceding := list_between(prices, line.start, label.start):
        return preceding[-1]
    return _find_price_below(document, label)


def _find_price_below(document: Document, label: Term) -> PriceToken | None:
    grid = document.grid
    line = grid.get_segment(label.start)
    values = list(iterate_values(grid, label))
    if Concept.PRICE not in label.concepts and len(grid.rows[line.row]) == 1:
        values += grid.segments[line.index + 1 : line.index + 1 + MAX_LINES_TO_AMOUNT]
    for value in values:
        if prices := list_between(
            document.prices, value.start, min(value.end, value.start + MAX_ADJACENT_GAP)
        ):
            return prices[0]
        if amount := _read_bare_amount(document, value, line):
            return amount
        if value.start >= line.end and grid.text[value.start].isdigit():
            # The label has a value, in points or as a duration.
            return None
    return None


def _read_row_total(document: Document, price: PriceToken) -> PriceToken:
    """In a row of bare amounts, the columns before the largest are the parts of the total."""
    amounts = [price]
    while match := NEXT_AMOUNT_PATTERN.match(document.grid.text, amounts[-1].end):
        if document.has_entity(Span(*match.span("amount"))) or len(amounts) > MAX_ROW_AMOUNTS:
            break
        amount = parse_amount(match["amount"], price.currency)
        amounts.append(PriceToken(*match.span(), amount, price.currency))
    return _find_largest(amounts)


def _read_bare_amount(document: Document, value: Span, label_line: Span) -> PriceToken | None:
    match = BARE_AMOUNT_PATTERN.fullmatch(document.grid.text, value.start, value.end)
    if match is None or document.has_entity(value):
        return None
    currency = _find_currency(document, label_line)
    return (
        PriceToken(*match.span(), parse_amount(match[0], currency), currency) if currency else None
    )


def _find_largest(prices: Sequence[PriceToken]) -> PriceToken:
    # A later amount in another currency is a conversion of the first.
    same_currency = (
        price for price in prices if _is_same_currency(price.currency, prices[0].currency)
    )
    return max(same_currency, key=lambda price: price.amount)


def _is_same_currency(first: str, second: str) -> bool:
    """Return True also for a shared symbol and one of its currencies, such as `$` and NZD."""
    return first == second or any(
        code in CURRENCIES_BY_COUNTRY.get(symbol, {}).values()
        for symbol, code in ((first, second), (second, first))
    )


def _find_currency(document: Document, label_line: Span) -> str | None:
    """Return the currency in a label such as "Total (EUR)", else that of the first price."""
    if stated := next(iterate_currencies(document.grid.text, label_line), None):
        return parse_currency(stated[0])
    return document.prices[0].currency if document.prices else None
