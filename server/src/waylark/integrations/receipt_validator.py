from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Purchase:
    # The same for every renewal: Apple's original transaction id, or Google's purchase token.
    subscription_id: str
    product_id: str
    # The end of the latest paid period, with a time zone.
    expires_at: datetime
    # False once the traveler has cancelled in the store.
    will_renew: bool = True


class ReceiptValidator(Protocol):
    def validate_receipt(self, receipt: str) -> Purchase | None:
        """Return the current state of the subscription, or None for a forged or refunded receipt.

        An exception means that the store did not answer, and the receipt is tried again.
        """
