"""The legs of one booking share a `booking_id` and one total price."""

from sqlalchemy import bindparam
from sqlmodel import col, select

from waylark.features.common.runtime import Transaction
from waylark.models.plans import Plan
from waylark.models.trips import Trip

LEGS_QUERY = (
    select(Plan)
    .where(Plan.booking_id == bindparam("booking_id"), Plan.trip_id == bindparam("trip_id"))
    .order_by(col(Plan.starts_at), col(Plan.id))
)


def move_price_to_first_leg(transaction: Transaction, trip: Trip, plan: Plan) -> None:
    """Keep the total of `plan`'s booking on its earliest confirmed leg in the locked `trip`."""
    parameters = {"booking_id": plan.booking_id, "trip_id": trip.id}
    legs = transaction.session.exec(LEGS_QUERY, params=parameters).all()
    first_leg = next((leg for leg in legs if leg.is_active), None)
    priced_legs = [leg for leg in legs if leg.price_paid is not None]
    if first_leg is None or priced_legs in ([], [first_leg]):
        return

    # A price on the leg that was just edited replaces the one that another leg holds.
    price_holder = plan if plan.price_paid is not None else priced_legs[0]
    price_paid, currency = price_holder.price_paid, price_holder.currency
    for leg in priced_legs:
        leg.price_paid, leg.version = None, trip.version
    first_leg.price_paid, first_leg.currency, first_leg.version = price_paid, currency, trip.version
    transaction.mark_plans_changed([first_leg, *priced_legs])
