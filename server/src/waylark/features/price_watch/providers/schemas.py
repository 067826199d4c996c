"""The shape of the rule table in this directory's TOML files."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator

from waylark.core.field_types import CurrencyCode

CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]


class StepsKey(StrEnum):
    REPRICE = "reprice"
    CANCEL_FOR_CREDIT = "cancel_for_credit"
    CANCEL_FOR_REFUND = "cancel_for_refund"
    ASK_SELLER = "ask_seller"
    BOOK_THEN_CANCEL = "book_then_cancel"
    BOOK_THEN_CANCEL_WITH_FEE = "book_then_cancel_with_fee"
    ASK_HOST = "ask_host"


class RuleModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class Fee(RuleModel):
    """One tier of a fee. The first tier whose conditions hold applies; with none, it is unknown."""

    amount: Decimal = Field(ge=0)
    currency: CurrencyCode | None = None
    unit: Literal["booking", "traveler", "traveler_and_direction"] = "booking"
    # False when the amount is unconfirmed or a minimum. It is subtracted, and the rest is "up to".
    is_exact: bool = True
    min_hours_before_start: int = Field(0, ge=0)
    # The first airport must be in one of these countries.
    origin_countries: frozenset[CountryCode] | None = None
    # Every airport must be in one of these countries.
    countries: frozenset[CountryCode] | None = None

    @model_validator(mode="after")
    def require_currency(self) -> Self:
        if self.amount and self.currency is None:
            raise ValueError(f"a fee with amount={self.amount} needs a currency")
        return self


NO_FEE = Fee(amount=Decimal(0))


class GracePeriod(RuleModel):
    """The right to cancel a direct booking for a refund within 24 hours of making it."""

    min_advance_hours: int = Field(ge=0)
    min_hours_before_start: int = Field(0, ge=0)
    is_us_only: bool = False
    fees: tuple[Fee, ...] = (NO_FEE,)


class CreditPolicy(RuleModel):
    steps: Literal[StepsKey.REPRICE, StepsKey.CANCEL_FOR_CREDIT]
    fees: tuple[Fee, ...]
    validity_months: int | None = Field(None, gt=0)
    max_booking_age_days: int | None = Field(None, gt=0)
    note: str | None = None


class Provider(RuleModel):
    kind: Literal["airline", "hotel_chain", "booking_site", "rental_platform", "car_firm"]
    name: str
    aliases: tuple[str, ...] = ()
    url: Annotated[str, StringConstraints(pattern=r"^https://\S+$")]
    # Who supports the row's main rule: the provider's own text, a third party, or no source.
    evidence: Literal["primary", "secondary", "unverified"]
    reviewed_on: date
    grace_period: GracePeriod | None = None

    carrier_codes: tuple[str, ...] = ()
    refundable_fares: tuple[str, ...] = ()
    # None when the airline does not return a price difference.
    credit: CreditPolicy | None = None
    # Fare brands that `credit` does not cover, and the policy that covers them instead, if any.
    excluded_fares: tuple[str, ...] = ()
    excluded_fare_credit: CreditPolicy | None = None

    # What a car firm charges to cancel a prepaid booking.
    prepaid_fees: tuple[Fee, ...] = ()

    @model_validator(mode="after")
    def require_airline_codes(self) -> Self:
        if (self.kind == "airline") != bool(self.carrier_codes):
            raise ValueError(f"{self.name}: carrier_codes is for airlines, and required for them")
        return self

    @property
    def is_verified(self) -> bool:
        return self.evidence != "unverified"


class RuleTable(RuleModel):
    providers: tuple[Provider, ...]
    steps: dict[StepsKey, tuple[str, ...]]

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        if missing_keys := [key.value for key in StepsKey if not self.steps.get(key)]:
            raise ValueError(f"steps are missing for {missing_keys}")
        names = [
            name.casefold()
            for provider in self.providers
            for name in (provider.name, *provider.aliases, *provider.carrier_codes)
        ]
        if duplicate_names := {name for name in names if names.count(name) > 1}:
            raise ValueError(f"names or carrier codes occur twice: {sorted(duplicate_names)}")
        return self
