"""Write the app's offline airport, airline and currency tables from the server's own data.

Run after updating `airportsdata`, `iso4217` or the CSV files in `waylark/core/data`.
"""

import json
from collections.abc import Iterable, Sequence
from pathlib import Path

from iso4217 import Currency

from waylark.core.airlines import list_airlines
from waylark.core.airports import Airport, list_airports
from waylark.core.cities import find_city

OUTPUT_DIRECTORY = Path(__file__).parents[2] / "libs" / "reference" / "data"
# `airportsdata` has no traffic figures, so the busiest airports are listed, roughly in order.
MAJOR_AIRPORT_CODES = """
    ATL DXB LHR HND DFW DEN IST ORD LAX DEL CDG JFK AMS MAD FRA SIN ICN PVG CAN PEK BKK LAS MCO
    MIA CLT SEA SFO EWR BCN BOM CGK HKG KUL DOH FCO YYZ MEX PHX IAH BOS MSP LGW MUC SYD MEL NRT
    GRU BOG MNL TPE SGN JED LGA FLL DTW PHL SLC BWI DCA IAD SAN BNA AUS TPA MDW HNL PDX SJC ORY
    DUB LIS ZRH VIE CPH PMI MAN STN OSL ATH MXP ARN BER BRU WAW HEL DUS GVA PRG BUD EDI NCE OPO
    LTN LCY VCE NAP KEF YVR YUL YYC CUN LIM SCL EZE GIG PTY SJO KIX AUH RUH CAI JNB CPT ADD NBO
    TLV DPS HAN BLR BNE PER AKL
""".split()  # noqa: SIM905
MAJOR_CURRENCY_CODES = ["USD", "EUR", "GBP", "JPY", "CAD", "AUD", "CHF", "CNY", "INR", "MXN"]


def get_rank(code: str, ranked_codes: list[str]) -> int:
    return ranked_codes.index(code) if code in ranked_codes else len(ranked_codes)


def get_airport_sort_key(airport: Airport) -> tuple[int, bool, int, str]:
    city = find_city(airport.city, airport.country)
    return (
        get_rank(airport.code, MAJOR_AIRPORT_CODES),
        "International" not in airport.name,
        -city.population if city else 0,
        airport.code,
    )


def write_table(name: str, rows: Iterable[Sequence[object]]) -> None:
    """Write one row per line, so that an update gives a readable diff."""
    lines = ",\n".join(json.dumps(row, ensure_ascii=False, separators=(",", ":")) for row in rows)
    (OUTPUT_DIRECTORY / f"{name}.json").write_text(f"[\n{lines}\n]\n", encoding="utf-8")


def export_reference_data() -> None:
    write_table(
        "airports",
        (
            (
                airport.code,
                airport.name,
                airport.city,
                airport.country,
                airport.timezone,
                round(airport.latitude, 3),
                round(airport.longitude, 3),
            )
            for airport in sorted(list_airports(), key=get_airport_sort_key)
        ),
    )
    write_table("airlines", sorted((airline.code, airline.name) for airline in list_airlines()))
    currencies = [
        (currency.code, currency.currency_name, currency.exponent)
        for currency in Currency
        if currency.exponent is not None
    ]
    currencies.sort(key=lambda row: (get_rank(row[0], MAJOR_CURRENCY_CODES), row[0]))
    write_table("currencies", currencies)


if __name__ == "__main__":
    export_reference_data()
