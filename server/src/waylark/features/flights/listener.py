from waylark.features.common.runtime import Transaction
from waylark.models.plans import Plan


def refresh_flight_tracking(transaction: Transaction, plans: list[Plan]) -> None:
    pass
