"""Looks up cities in the order in which travelers mean them."""

from waylark.core.cities import City, list_cities
from waylark.features.email_parsing.entities.airports import load_airport_cities
from waylark.features.email_parsing.text.folding import fold_text

# Each of these is also the name of some city.
GENERIC_NAMES = frozenset({"airport", "central", "centro", "downtown", "university", "union"})


def find_likely_city(
    name: str, country: str | None = None, region: str | None = None
) -> City | None:
    """Prefer a city with a major airport: Valencia in Spain, though Venezuela's is larger."""
    if name.lower() in GENERIC_NAMES:
        return None
    cities = [city for city in list_cities(name, country) if region in (None, city.region)]
    return next(filter(has_major_airport, cities), cities[0] if cities else None)


def has_major_airport(city: City) -> bool:
    return (fold_text(city.name), city.country) in load_airport_cities()
