"""The larger passenger airlines, by IATA code."""

import csv
from dataclasses import dataclass
from functools import cache
from pathlib import Path

AIRLINES_PATH = Path(__file__).parent / "data" / "airlines.csv"


@dataclass(frozen=True, slots=True)
class Airline:
    code: str
    name: str
    country: str
    aliases: tuple[str, ...]


@cache
def _load_airlines() -> dict[str, Airline]:
    with AIRLINES_PATH.open(encoding="utf-8") as file:
        return {
            row["code"]: Airline(
                code=row["code"],
                name=row["name"],
                country=row["country"],
                aliases=tuple(filter(None, row["aliases"].split("|"))),
            )
            for row in csv.DictReader(file)
        }


def find_airline(code: str) -> Airline | None:
    """Return None for a carrier outside the table, which does not make `code` invalid."""
    return _load_airlines().get(code.strip().upper())


def list_airlines() -> list[Airline]:
    return list(_load_airlines().values())
