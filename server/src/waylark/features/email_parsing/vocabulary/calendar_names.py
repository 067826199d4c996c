"""The names of months and weekdays, from the Unicode CLDR, in folded form."""

from collections import defaultdict
from functools import cache

from babel.dates import get_day_names, get_month_names

from waylark.features.email_parsing.text.folding import fold_text
from waylark.features.email_parsing.vocabulary.tables import LANGUAGES

EXTRA_MONTH_NAMES = {"sept": 9, "mrz": 3, "maerz": 3, "janner": 1, "setiembre": 9}
EXTRA_WEEKDAY_NAMES = {"tues": 1, "weds": 2, "thur": 3, "thurs": 3}
# These Czech abbreviations are also the airports of Dublin, Lisbon and St. Petersburg.
EXCLUDED_MONTH_NAMES = ("dub", "lis", "led", "pro")


@cache
def load_month_numbers() -> dict[str, int]:
    numbers = dict(EXTRA_MONTH_NAMES)
    for language in LANGUAGES:
        for width in ("wide", "abbreviated"):
            for number, name in get_month_names(width, locale=language).items():
                numbers[fold_text(name).rstrip(".")] = number
    return {name: number for name, number in numbers.items() if name not in EXCLUDED_MONTH_NAMES}


@cache
def load_weekday_numbers(language: str | None) -> dict[str, set[int]]:
    """Map each name to the weekdays that it can mean, with Monday as 0.

    Abbreviations are limited to English and `language`, or not at all when it is None: elsewhere,
    the Spanish `vie` and the Swedish `mån` are airports.
    """
    numbers = defaultdict(set, {name: {day} for name, day in EXTRA_WEEKDAY_NAMES.items()})
    for locale in LANGUAGES:
        names = list(get_day_names("wide", locale=locale).items())
        if language is None or locale in ("en", language):
            names += get_day_names("abbreviated", locale=locale).items()
        for number, name in names:
            numbers[fold_text(name).rstrip(".").removesuffix("-feira")].add(number)
    return dict(numbers)
