"""Sample accounts and trips, dated from today."""

from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.documents import seed_documents
from dev.seed.flights import seed_flights
from dev.seed.imports import seed_imports
from dev.seed.prices import seed_prices
from dev.seed.sharing import seed_sharing
from dev.seed.trips import seed_trips
from waylark.features.accounts.service import create_user, find_user_by_email
from waylark.features.auth.passwords import hash_password
from waylark.features.common.runtime import Runtime
from waylark.models.users import Tier

PASSWORD = "waylark-dev"
FREE_EMAIL = "free@waylark.example"
PRO_EMAIL = "pro@waylark.example"
EMPTY_EMAIL = "empty@waylark.example"
DISPLAY_NAMES = {FREE_EMAIL: "Mia Tanaka", PRO_EMAIL: "Sam Okafor", EMPTY_EMAIL: "Alex Rivera"}


def seed_database(runtime: Runtime) -> None:
    """Does nothing when the database is already seeded."""
    password_hash = hash_password(PASSWORD)
    with runtime.begin_transaction() as transaction:
        if find_user_by_email(transaction, PRO_EMAIL):
            return
        users = {
            email: create_user(
                transaction, email=email, display_name=display_name, password_hash=password_hash
            )
            for email, display_name in DISPLAY_NAMES.items()
        }
        for user in users.values():
            user.email_verified_at = transaction.now
        pro_user = users[PRO_EMAIL]
        pro_user.tier = Tier.PRO
        pro_user.pro_expires_at = transaction.now + timedelta(days=300)
        pro_user.subscription_product_id = "pro_yearly"

    context = SeedContext(runtime, transaction.now, users[FREE_EMAIL], pro_user)
    for seed in (seed_trips, seed_sharing, seed_documents, seed_imports, seed_prices, seed_flights):
        seed(context)
