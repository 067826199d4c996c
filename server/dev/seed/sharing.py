from dev.seed.context import SeedContext
from waylark.features.sharing.invites import accept_invite, create_invite


def seed_sharing(context: SeedContext) -> None:
    """The free account is a companion on Lisbon, where one more invite is pending."""
    trip, companion = context.trips["Lisbon"], context.free_user
    with context.runtime.begin_transaction() as transaction:
        invite = create_invite(transaction, trip.owner_id, trip.id, companion.email)
        create_invite(transaction, trip.owner_id, trip.id, "jordan.lee@example.com")
    with context.runtime.begin_transaction() as transaction:
        accept_invite(transaction, companion.id, invite.id)
