from waylark.features.common.runtime import Transaction
from waylark.models.plans import Plan


def refresh_price_watches(transaction: Transaction, plans: list[Plan]) -> None:
    pass
