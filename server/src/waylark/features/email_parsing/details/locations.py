"""Resolves an address or a place name to a city and a time zone."""

import re
from dataclasses import dataclass
from functools import cache

from babel import Locale
from babel.core import get_global

from waylark.core.airports import find_airport
from waylark.core.cities import City, list_cities, normalize_place_name
from waylark.features.email_parsing.vocabulary.tables import LANGUAGES

PART_SEPARATOR_PATTERN = re.compile(r"[,|·•()]| [-–] |/")
POSTAL_WORD_PATTERN = re.compile(r"\S{0,12}\d\S{0,12}")
US_STATE_PATTERN = re.compile(r"\b([A-Z]{2}),? \d{5}\b|, ([A-Z]{2})(?:,|$)")
AIRPORT_CODE_PATTERN = re.compile(r"\(([A-Z]{3})\)")
COUNTRY_ALIASES = {"usa": "US", "us": "US", "united states of america": "US", "uk": "GB"} | {
    "england": "GB",
    "scotland": "GB",
    "wales": "GB",
    "the netherlands": "NL",
    "czech republic": "CZ",
    "turkey": "TR",
    "uae": "AE",
}
MAX_CITY_WORDS = 3
MAX_TEXT_LENGTH = 300
# Inside a longer name, only a city this large is more likely than a coincidence.
MIN_EMBEDDED_CITY_POPULATION = 100_000


@dataclass(frozen=True)
class Location:
    city: str | None
    country: str | None
    timezone: str | None


def locate_place(text: str) -> Location | None:
    """Return the location that `text`, an address or a venue's name, mentions."""
    text = text[:MAX_TEXT_LENGTH]
    code = AIRPORT_CODE_PATTERN.search(text)
    if code and (airport := find_airport(code[1])):
        return Location(airport.city, airport.country, airport.timezone)
    parts = _split_parts(text)
    country = _find_country(parts[-1]) if len(parts) > 1 else None
    state = US_STATE_PATTERN.search(text)
    region = (state[1] or state[2]) if state and country in (None, "US") else None
    country = "US" if region in _load_us_timezones() else country
    if city := _find_city(parts, country, region if country == "US" else None):
        return create_location(city)
    if country is None:
        return None
    zones = [_load_us_timezones()[region]] if region and country == "US" else get_global("territory_zones").get(country, [])
    names = [part for part in parts[1:] if len(part) > 2 and not _find_country(part)]
    return Location(names[-1].title() if names else None, country, zones[0] if len(zones) == 1 else None)


def create_location(city: City) -> Location:
    return Location(city.name.removesuffix(" City") if city.name == "New York City" else city.name, city.country, city.timezone)


def ends_with_locality(line: str) -> bool:
    """Return True when `line` ends with the name of a country or a city."""
    parts = _split_parts(line)
    return bool(parts and (_find_country(parts[-1]) or list_cities(parts[-1]) or list_cities(parts[0])))


def _split_parts(text: str) -> list[str]:
    parts = PART_SEPARATOR_PATTERN.split(POSTAL_WORD_PATTERN.sub(lambda match: "," if match[0].endswith(",") else " ", text))
    return [name for part in parts if (name := " ".join(part.split()))]


def _find_city(parts: list[str], country: str | None, region: str | None) -> City | None:
    def list_matches(name: str) -> list[City]:
        return [city for city in list_cities(name, country) if region in (None, city.region)]

    # The first part of an address is the street, which is often named after another city.
    localities = parts[1:] or parts
    for part in localities:
        if cities := list_matches(re.sub(r"^[A-Z]{2} | [A-Z]{2,3}$", "", part)):
            return cities[0]
    for part in reversed(localities):
        words = part.replace("-", " ").split()
        for count in range(MAX_CITY_WORDS, 0, -1):
            for start in range(len(words) - count, -1, -1):
                cities = list_matches(" ".join(words[start : start + count])) if words[start][0].isupper() else []
                if cities and cities[0].population >= MIN_EMBEDDED_CITY_POPULATION and not _find_country(words[start]):
                    return cities[0]
    return None


def _find_country(name: str) -> str | None:
    return _load_country_codes().get(normalize_place_name(name))


@cache
def _load_country_codes() -> dict[str, str]:
    codes = dict(COUNTRY_ALIASES)
    for language in LANGUAGES:
        for code, name in Locale(language).territories.items():
            if code.isalpha():
                codes[normalize_place_name(name)] = codes[code.lower()] = code
    return codes


@cache
def _load_us_timezones() -> dict[str, str | None]:
    """Map each state to its time zone, or to None when it has several."""
    states_by_zone = {
        "America/New_York": "CT DC DE GA MA MD ME NC NH NJ NY OH PA RI SC VA VT WV",
        "America/Chicago": "AL AR IA IL LA MN MO MS OK WI",
        "America/Denver": "CO MT NM UT WY",
        "America/Phoenix": "AZ",
        "America/Los_Angeles": "CA NV WA",
        "America/Anchorage": "AK",
        "Pacific/Honolulu": "HI",
        None: "FL ID IN KS KY MI ND NE OR SD TN TX",
    }
    return {state: zone for zone, states in states_by_zone.items() for state in states.split()}
