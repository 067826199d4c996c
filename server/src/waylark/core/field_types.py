"""Validated scalar types for API input."""

import datetime as dt
from decimal import Decimal
from functools import cache
from typing import Annotated, Any
from zoneinfo import available_timezones

from iso4217 import Currency
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

MIN_YEAR = 1970
MAX_YEAR = 2100
CURRENCY_CODES = frozenset(currency.code for currency in Currency if currency.exponent is not None)


@cache
def list_timezones() -> frozenset[str]:
    return frozenset(available_timezones() - {"localtime", "Factory"})


def constrain_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Trim the text and bound its length. PostgreSQL cannot store the NUL character."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def normalize_code(value: Any) -> Any:
    return "".join(value.split()).upper() if isinstance(value, str) else value


def normalize_email(value: str) -> str:
    # In a To header, an RFC 2047 encoded word would be decoded into another address.
    if "=?" in value:
        raise ValueError('must not contain "=?"')
    return value.lower()


def validate_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def validate_local_time(value: dt.time) -> dt.time:
    if value.tzinfo is not None:
        raise ValueError("time must be local, without a UTC offset")
    return value.replace(second=0, microsecond=0)


def validate_timezone(value: str) -> str:
    if value not in list_timezones():
        raise ValueError("must be an IANA time zone, such as Europe/Lisbon")
    return value


def validate_currency(value: str) -> str:
    if value not in CURRENCY_CODES:
        raise ValueError("must be an ISO 4217 currency code, such as EUR")
    return value


Name = Annotated[str, constrain_text(80, min_length=1)]
ShortText = Annotated[str, constrain_text(200)]
LongText = Annotated[str, constrain_text(5000)]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]

LocalDate = Annotated[dt.date, AfterValidator(validate_year)]
LocalTime = Annotated[
    dt.time,
    AfterValidator(validate_local_time),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"}),
]
Instant = Annotated[
    AwareDatetime,
    AfterValidator(validate_year),
    AfterValidator(lambda value: value.astimezone(dt.UTC)),
]
Timezone = Annotated[str, AfterValidator(validate_timezone)]

CurrencyCode = Annotated[str, BeforeValidator(normalize_code), AfterValidator(validate_currency)]
Amount = Annotated[
    Decimal,
    Field(ge=0, lt=10**12, decimal_places=3),
    # Rounding bounds the exponent: PostgreSQL refuses a zero written as 0e-99999.
    AfterValidator(lambda value: round(value, 3 if value * 100 % 1 else 2)),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,12}(\.\d{1,3})?$"}),
]
