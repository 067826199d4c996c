from dataclasses import asdict, replace
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from dev.fakes.store import FakeStore
from waylark.integrations.receipt_validator import Purchase

PRODUCT_PERIODS = {"pro_monthly": timedelta(days=30), "pro_yearly": timedelta(days=365)}


class FakeReceiptValidator:
    """A store that issues receipts and confirms only its own."""

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def validate_receipt(self, receipt: str) -> Purchase | None:
        if self._store.get_value("billing:outage"):
            raise ConnectionError("the fake store is set to be unreachable")
        fields = self._store.get_value(f"billing:receipt:{receipt}")
        if fields is None:
            return None
        return Purchase(**fields | {"expires_at": datetime.fromisoformat(fields["expires_at"])})

    def issue_receipt(self, product_id: str, now: datetime) -> str:
        receipt = f"receipt-{uuid4().hex}"
        purchase = Purchase(uuid4().hex, product_id, now + PRODUCT_PERIODS[product_id])
        self._save_purchase(receipt, purchase)
        return receipt

    def update_purchase(self, receipt: str, **changes: Any) -> None:
        if purchase := self.validate_receipt(receipt):
            self._save_purchase(receipt, replace(purchase, **changes))

    def refund_purchase(self, receipt: str) -> None:
        self._store.delete_key(f"billing:receipt:{receipt}")

    def set_outage(self, is_unreachable: bool) -> None:
        self._store.set_value("billing:outage", is_unreachable)

    def _save_purchase(self, receipt: str, purchase: Purchase) -> None:
        fields = asdict(purchase) | {"expires_at": purchase.expires_at.isoformat()}
        self._store.set_value(f"billing:receipt:{receipt}", fields)
