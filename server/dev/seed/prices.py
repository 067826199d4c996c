from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.fakes.price_feed import FakePriceFeed, PriceScript
from dev.fakes.store import FakeStore
from dev.seed.context import SeedContext
from waylark.features.price_watch.booking import BookingKey
from waylark.features.price_watch.queries import lock_watches
from waylark.features.price_watch.schemas import PriceAlertChanges
from waylark.features.price_watch.service import update_price_alert
from waylark.features.price_watch.watches import CheckResult, reconcile_watches
from waylark.features.sync.conflicts import Edit
from waylark.features.travel_credits.schemas import TravelCreditChanges
from waylark.features.travel_credits.service import create_travel_credit
from waylark.integrations.price_feed import PriceQuote

CHECK_SPACING = timedelta(days=2)


def seed_prices(context: SeedContext) -> None:
    casa_prices = [612, 614, 627, 622, 608, 606, 597, 595, 564]
    seed_history(context, "Casa do Miradouro", casa_prices, timedelta(minutes=20))
    seed_history(
        context, "Boston to Chicago", [300, 318, 312, 326, 304, 296, 250], timedelta(hours=5)
    )
    seed_history(context, "The Langham", [1245, 1230, 1262, 1290, 1281, 1310], timedelta(hours=3))
    seed_history(context, "Hotel Kaminarimon", [96_000, 97_500, 96_000, 95_200], timedelta(hours=7))
    past_alert_id = seed_history(context, "Casa Jacaranda", [840, 832, 712], timedelta(days=75))

    with context.runtime.begin_transaction() as transaction:
        user_id = context.pro_user.id
        assert past_alert_id is not None
        claim = PriceAlertChanges(status="claimed", claimed_amount="128")
        update_price_alert(
            transaction, Edit(user_id, context.now - timedelta(days=74)), past_alert_id, claim
        )
        credit = TravelCreditChanges(
            airline_name="JetBlue",
            amount="126",
            used_amount="40",
            currency="USD",
            code="TB-48201937",
            expires_on=context.now.date() + timedelta(days=52),
            timezone="America/New_York",
        )
        create_travel_credit(transaction, Edit(user_id, context.now), uuid4(), credit)


def seed_history(
    context: SeedContext, title: str, prices: Sequence[int], last_check_age: timedelta
) -> UUID | None:
    """Replay past checks of the plan named `title`. Return the id of its latest alert."""
    plan = context.plans[title]
    assert plan.currency is not None
    key = BookingKey(context.pro_user.id, plan.booking_id)
    feed = FakePriceFeed(FakeStore(context.runtime.settings))
    feed.set_script(plan.id, PriceScript(price=prices[-1]))

    with context.runtime.begin_transaction() as transaction:
        transaction.now = context.now - last_check_age - CHECK_SPACING * len(prices)
        reconcile_watches(
            transaction, lock_watches(transaction, [key.watch_id]), unwatched_keys=[key]
        )
        [watch] = lock_watches(transaction, [key.watch_id])
        # The worker may have made the first check already.
        watch.history = []
        for price in prices:
            transaction.now += CHECK_SPACING
            quote = PriceQuote(Decimal(price), plan.currency, matched_exactly=True)
            results = {watch.id: CheckResult(watch.fingerprint, quote)}
            reconcile_watches(transaction, [watch], results=results)
    return watch.latest_alert_id
