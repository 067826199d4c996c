from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Purchase:
    subscription_id: str
    product_id: str
    expires_at: datetime


class ReceiptValidator(Protocol):
    def validate_receipt(self, receipt: str) -> Purchase | None:
        """Return the purchase that the store confirms, or None when it refuses the receipt."""
