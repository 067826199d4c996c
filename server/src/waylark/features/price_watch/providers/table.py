import tomllib
from functools import cache, lru_cache
from pathlib import Path
from typing import Any

from waylark.features.price_watch.names import contains_phrase
from waylark.features.price_watch.providers.schemas import Provider, RuleTable, StepsKey

PROVIDER_FILE_NAMES = ("airlines.toml", "stays.toml", "cars.toml")


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / file_name).read_text(encoding="utf-8"))


@cache
def load_rule_table() -> RuleTable:
    providers = [row for name in PROVIDER_FILE_NAMES for row in read_toml(name)["providers"]]
    return RuleTable.model_validate({"providers": providers, "steps": read_toml("steps.toml")})


def find_airline_rules(carrier_code: str | None) -> Provider | None:
    providers = load_rule_table().providers
    return next((row for row in providers if carrier_code in row.carrier_codes), None)


@lru_cache(maxsize=4096)
def find_provider(text: str | None, *kinds: str) -> Provider | None:
    """Return the provider of one of `kinds` with the longest name or alias in `text`."""
    matches = [
        (len(name), provider)
        for provider in load_rule_table().providers
        if provider.kind in kinds
        for name in (provider.name, *provider.aliases)
        if contains_phrase(text, name)
    ]
    return max(matches, key=lambda match: match[0])[1] if matches else None


def render_steps(key: StepsKey, provider_name: str) -> list[str]:
    return [step.replace("{provider}", provider_name) for step in load_rule_table().steps[key]]
