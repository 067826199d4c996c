"""Finds amounts of money."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import Decimal

from waylark.features.email_parsing.text.spans import Span

# The ISO 4217 codes that travelers meet. The full list has many words, such as ALL and TOP.
CURRENCY_CODES = (
    "USD|EUR|GBP|CHF|SEK|NOK|DKK|ISK|CAD|AUD|NZD|JPY|CNY|HKD|SGD|TWD|KRW|INR|THB|MYR|IDR|PHP|VND"
    "|AED|SAR|QAR|KWD|BHD|OMR|JOD|ILS|TRY|EGP|MAD|TND|ZAR|KES|NGN|MUR|BRL|MXN|ARS|CLP|COP|PEN|UYU"
    "|CRC|DOP|PLN|CZK|HUF|RON|BGN|RSD|HRK|UAH|RUB|GEL|KZT|LKR|PKR|NPR|FJD|XPF|XOF"
)
CURRENCIES_BY_SYMBOL = {
    **{"€": "EUR", "£": "GBP", "₹": "INR", "₩": "KRW", "฿": "THB", "₪": "ILS", "₺": "TRY"},
    **{"₱": "PHP", "₫": "VND", "zł": "PLN", "Kč": "CZK", "Ft": "HUF", "RM": "MYR", "Rp": "IDR"},
    **{"US$": "USD", "US $": "USD", "R$": "BRL", "AU$": "AUD", "A$": "AUD", "CA$": "CAD"},
    **{"C$": "CAD", "CA $": "CAD", "NZ$": "NZD", "HK$": "HKD", "S$": "SGD", "MX$": "MXN"},
    **{"NT$": "TWD", "RMB": "CNY", "CN¥": "CNY", "JP¥": "JPY", "円": "JPY", "元": "CNY"},
    **{"Euro": "EUR", "Euros": "EUR", "euro": "EUR", "euros": "EUR", "Rs.": "INR", "Fr.": "CHF"},
    **{"Kr": "kr", "KR": "kr"},
}
SHARED_SYMBOLS = ("$", "¥", "kr")
# These are also airports, or a weekday as in `Fr. 14.05.`, so their amount must have decimals.
AMBIGUOUS_SYMBOLS = ("MAD", "PEN", "CRC", "Fr.")
SYMBOLS = sorted([*CURRENCIES_BY_SYMBOL, *SHARED_SYMBOLS], key=len, reverse=True)
CURRENCY_PATTERN = re.compile(
    rf"(?:{CURRENCY_CODES}|{'|'.join(map(re.escape, SYMBOLS))})(?![A-Za-z])"
)
# As a lookbehind in CURRENCY_PATTERN, this would stop `re` from skipping to the first letter.
WORD_START_PATTERN = re.compile(r"(?<![A-Za-z])(?<![A-Z]\d)")
NON_DIGIT_PATTERN = re.compile(r"\D")
# Groups of three digits, or of two in India, then optional decimals.
GROUPED_DIGITS = r"\d{1,3}(?:[ .,'’]\d{3}|,\d\d(?=,\d{3})){1,4}"
AMOUNT = rf"(?P<amount>(?:{GROUPED_DIGITS}|\d{{1,9}})(?:[.,]\d\d?)?)"
AMOUNT_AFTER_PATTERN = re.compile(
    rf"\)?[.:]?\s?[$€£¥]?\s?{AMOUNT}(?![\d:]|[.,/]\d|(?<!\d\d)[A-Z])"
    rf"(?: ?(?P<code>{CURRENCY_CODES})\b(?! ?\d))?"
)
AMOUNT_BEFORE_PATTERN = re.compile(rf"(?=\d)(?<![\w.,:/]){AMOUNT}(?:[,.:]-)?\s?\Z")
THREE_DECIMAL_CURRENCIES = frozenset({"KWD", "BHD", "OMR", "JOD", "TND"})


@dataclass(slots=True, eq=False)
class PriceToken(Span):
    amount: Decimal
    currency: str
    """An ISO 4217 code, or one of SHARED_SYMBOLS."""


def find_prices(text: str) -> list[PriceToken]:
    tokens: list[PriceToken] = []
    for symbol in iterate_currencies(text, Span(0, len(text))):
        previous_end = tokens[-1].end if tokens else 0
        if symbol.start() < previous_end or _is_inside_code(text, symbol):
            continue
        search_start = max(previous_end, symbol.start() - 24)
        before = AMOUNT_BEFORE_PATTERN.search(text, search_start, symbol.start())
        after = AMOUNT_AFTER_PATTERN.match(text, symbol.end())
        match = _choose_amount(before, after)
        if match is None or (symbol[0] in AMBIGUOUS_SYMBOLS and not _is_exact_amount(text, match)):
            continue
        currency = parse_currency(match.groupdict().get("code") or symbol[0])
        start, end = min(match.start(), symbol.start()), max(match.end(), symbol.end())
        tokens.append(PriceToken(start, end, parse_amount(match["amount"], currency), currency))
    return tokens


def iterate_currencies(text: str, region: Span) -> Iterator[re.Match[str]]:
    symbols = CURRENCY_PATTERN.finditer(text, region.start, region.end)
    return (symbol for symbol in symbols if WORD_START_PATTERN.match(text, symbol.start()))


def parse_currency(printed: str) -> str:
    return CURRENCIES_BY_SYMBOL.get(printed, printed)


def parse_amount(printed: str, currency: str) -> Decimal:
    """Parse digits with any group separators; the last separator may be the decimal mark."""
    groups = NON_DIGIT_PATTERN.split(printed)
    decimal_places = 3 if currency in THREE_DECIMAL_CURRENCIES else 2
    if len(groups) > 1 and len(groups[-1]) <= decimal_places:
        return Decimal(f"{''.join(groups[:-1])}.{groups[-1]}")
    return Decimal("".join(groups))


def _is_inside_code(text: str, symbol: re.Match[str]) -> bool:
    """Return True for letters with a digit on each side, such as `RM` in `4RM27B`."""
    neighbors = text[symbol.start() - 1 : symbol.start()], text[symbol.end() : symbol.end() + 1]
    return symbol[0].isupper() and all(map(str.isdigit, neighbors))


def _is_exact_amount(text: str, match: re.Match[str]) -> bool:
    has_decimals = match["amount"][-3:-2] in (".", ",")
    return has_decimals and not text.startswith(".", match.end("amount"))


def _choose_amount(
    before: re.Match[str] | None, after: re.Match[str] | None
) -> re.Match[str] | None:
    """Prefer the amount in the symbol's own cell, then the one with decimals, then the latter."""
    if before is None or after is None:
        return before or after

    def rank_amount(match: re.Match[str]) -> tuple[bool, bool, bool]:
        is_same_cell = not any(separator in match[0] for separator in "\n\t\v")
        return is_same_cell, not match["amount"].isdigit(), match is after

    return max(before, after, key=rank_amount)
