import time
from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from dev.fakes.store import FakeStore
from waylark.core.field_types import Amount
from waylark.core.schemas import ApiInput
from waylark.integrations.price_feed import PriceQuote, WatchedPlan

SLOW_RESPONSE_SECONDS = 12


class PriceScript(ApiInput):
    """What the fake answers for one booking."""

    # None means that the booking is not on sale.
    price: Amount | None = None
    # Defaults to the currency paid.
    currency: str | None = None
    matched_exactly: bool = True
    failure: Literal["slow", "down"] | None = None


class FakePriceFeed:
    """Returns the price scripted for any of a booking's plans, else the price paid."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def set_script(self, plan_id: UUID | str, script: PriceScript) -> None:
        self._store.set_value(f"price:{plan_id}", script.model_dump(mode="json"))

    def check(self, plan: WatchedPlan) -> PriceQuote | None:
        script = self._find_script(leg.id for leg in plan.legs)
        if script is None:
            price_paid = next((leg.price_paid for leg in plan.legs if leg.price_paid), None)
            script = PriceScript(price=price_paid)
        if script.failure == "down":
            raise ConnectionError("the price feed is scripted to be down")
        if script.failure == "slow":
            time.sleep(SLOW_RESPONSE_SECONDS)
        if script.price is None:
            return None
        return PriceQuote(script.price, script.currency or plan.currency, script.matched_exactly)

    def _find_script(self, plan_ids: Iterable[UUID]) -> PriceScript | None:
        for plan_id in plan_ids:
            if value := self._store.get_value(f"price:{plan_id}"):
                return PriceScript.model_validate(value)
        return None
